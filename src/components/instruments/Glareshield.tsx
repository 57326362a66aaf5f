import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useUnits } from '../../redux/hooks';
import { formatQuantity } from '../../utils/displayUnits';
import { Text } from '../ui/Text';
import { colors, space } from '../ui/theme';
import { LiveText, useReading } from './live';
import { cockpitColors } from './palette';
import { GLARESHIELD_PT } from './panelLayout';
import { radioHeightText } from './readouts';

function Lamp({ text, color }: { text: string; color: string }) {
  return (
    <Text
      variant="mono"
      allowFontScaling={false}
      numberOfLines={1}
      style={[styles.figure, { color }]}
    >
      {text}
    </Text>
  );
}

/** The padded edge under the view, with the autopilot's modes, the warnings and the radios. */
export function Glareshield({ paused, sides }: { paused: boolean; sides: ViewStyle }) {
  const { altitude, range } = useUnits();
  const modes = useReading(({ autopilot: { engaged, lateral, vertical, thrust } }) =>
    engaged ? [thrust, lateral, vertical].filter(Boolean).join(' ') : '',
  );
  const call = useReading((readings) => readings.call);
  const radioHeight = radioHeightText(altitude);
  return (
    <View style={[styles.padding, sides]}>
      <View style={styles.edge}>
        <View testID="autopilot-modes" style={styles.modes}>
          <Lamp text={modes || 'AP OFF'} color={modes ? colors.good : colors.muted} />
        </View>
        {call || paused ? (
          <View role="status" style={styles.call}>
            <Lamp text={paused ? 'PAUSED' : call} color={colors.onAccent} />
          </View>
        ) : null}
        <View style={styles.radios}>
          <LiveText
            testID="radio-height"
            text={(readings) => `RA ${radioHeight(readings)} ${altitude.symbol}`}
            style={[styles.figure, styles.radio]}
          />
          <LiveText
            testID="dme"
            text={({ dmeM }) => formatQuantity(dmeM, range)}
            style={[styles.figure, styles.dme]}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  padding: { backgroundColor: cockpitColors.glareshield },
  edge: {
    height: GLARESHIELD_PT,
    paddingHorizontal: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: 2,
  },
  modes: { flexGrow: 1, flexShrink: 1, flexBasis: 130 },
  call: { paddingHorizontal: space.xs, borderRadius: 2, backgroundColor: colors.accent },
  radios: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.s,
  },
  figure: { fontSize: 12, lineHeight: 16 },
  radio: { color: colors.accent },
  dme: { color: colors.text },
});
