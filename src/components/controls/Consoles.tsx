import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Flight } from '../../services/flight/flight';
import { useReading } from '../instruments/live';
import {
  CONSOLE_GAP_PT as GAP_PT,
  type Insets,
  type PanelLayout,
} from '../instruments/panelLayout';
import { colors, space, TOUCH_PT } from '../ui/theme';
import { RudderSlider, StickPad } from './flightControls';
import { Key } from './Key';
import { FlapLever, Throttle, TrimWheel } from './levers';

interface Props {
  flight: Flight;
  layout: PanelLayout;
}

const thirdOf = (widthPt: number) => (widthPt - 2 * GAP_PT) / 3;

function PowerConsole({ flight: { controls, touch }, layout }: Props) {
  const [linked, setLinked] = useState(true);
  const { consoleWidthPt, leverPt } = layout;
  const lever = { controls, widthPt: thirdOf(consoleWidthPt), heightPt: leverPt };
  return (
    <>
      <View style={styles.row}>
        <Throttle {...lever} lever="throttleLeft" linked={linked} />
        <Throttle {...lever} lever="throttleRight" linked={linked} />
        <View style={styles.column}>
          <Key
            solid
            label="Link throttles"
            text="Link"
            selected={linked}
            onPress={() => setLinked(!linked)}
          />
          <FlapLever {...lever} heightPt={leverPt - TOUCH_PT - GAP_PT} />
        </View>
      </View>
      <RudderSlider touch={touch} widthPt={consoleWidthPt} />
    </>
  );
}

function StickConsole({ flight, layout: { consoleWidthPt, leverPt } }: Props) {
  const { controls } = flight;
  const gearDown = useReading((readings) => readings.controls.gear >= 0.5);
  const gearLocked = useReading(({ gearPosition }) => gearPosition === 1);
  const braking = useReading((readings) => readings.controls.brake > 0);
  const third = { width: thirdOf(consoleWidthPt) };
  return (
    <>
      <View style={styles.row}>
        <Key
          solid
          label="Gear"
          selected={gearDown}
          lamp={gearLocked ? colors.good : colors.bad}
          onPress={() => (controls.gear = gearDown ? 0 : 1)}
          style={third}
        />
        <TrimWheel controls={controls} widthPt={third.width} />
        <Key
          solid
          label="Brakes"
          text="Brake"
          selected={braking}
          onPress={() => (controls.brake = braking ? 0 : 1)}
          style={third}
        />
      </View>
      <StickPad touch={flight.touch} widthPt={consoleWidthPt} heightPt={leverPt} />
    </>
  );
}

/** Power and rudder under the left thumb, the stick under the right. */
export const Consoles = memo(function Consoles({ insets, ...props }: Props & { insets: Insets }) {
  const both = [styles.console, { paddingBottom: insets.bottom + space.xs }];

  return (
    <>
      <View style={[both, { left: 0, paddingLeft: insets.left + space.xs }]}>
        <PowerConsole {...props} />
      </View>
      <View style={[both, { right: 0, paddingRight: insets.right + space.xs }]}>
        <StickConsole {...props} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  console: {
    position: 'absolute',
    bottom: 0,
    padding: space.xs,
    gap: GAP_PT,
    borderTopLeftRadius: space.s,
    borderTopRightRadius: space.s,
    backgroundColor: colors.panel,
  },

  row: { flexDirection: 'row', gap: GAP_PT },
  column: { gap: GAP_PT },
});
