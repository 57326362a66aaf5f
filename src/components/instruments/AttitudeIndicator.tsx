import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { clamp } from '../../utils/math';
import { RAD_PER_DEG } from '../../utils/units';
import { colors } from '../ui/theme';
import { Dial, Layer, Legend, type DialProps } from './Dial';
import { BANK_MARKS_DEG, steps, ticksPath } from './drawing';
import { Moving } from './live';
import { cockpitColors } from './palette';

const UNITS_PER_DEG = 1.7;
/** The card stops here, so that some sky and some earth always show. */
const PITCH_LIMIT_DEG = 22;

const PITCH_LINES = steps(-20, 20, 5)
  .map((deg) => {
    const half = deg % 10 ? 6 : 13;
    return `M${-half} ${deg * UNITS_PER_DEG}h${2 * half}`;
  })
  .join('');

export function AttitudeIndicator({ sizePt }: DialProps) {
  const cardYPt = (pitchRad: number) =>
    (clamp(pitchRad / RAD_PER_DEG, -PITCH_LIMIT_DEG, PITCH_LIMIT_DEG) * UNITS_PER_DEG * sizePt) /
    100;
  return (
    <Dial name="Attitude" sizePt={sizePt}>
      <Moving turnDeg={({ rollRad }) => -rollRad / RAD_PER_DEG}>
        <Moving yPt={({ pitchRad }) => cardYPt(pitchRad)}>
          <View style={styles.sky} />
          <View style={styles.earth} />
          <Layer>
            <Path d={`M-50 0h100${PITCH_LINES}`} stroke={colors.text} strokeWidth={1} />
            {[-10, 10].map((deg) => (
              <Legend key={deg} x={20} y={deg * UNITS_PER_DEG} color={colors.text}>
                10
              </Legend>
            ))}
          </Layer>
        </Moving>
        <Layer>
          <Path d={ticksPath(BANK_MARKS_DEG, 40, 47)} stroke={colors.text} strokeWidth={1.6} />
        </Layer>
      </Moving>
      <Layer>
        <Path
          d="M0-40l4 7h-8ZM-33-1.6h23v6.6h-3v-3.4h-20ZM33-1.6h-23v6.6h3v-3.4h20ZM-1.8-1.8h3.6v3.6h-3.6Z"
          fill={colors.accent}
          stroke={cockpitColors.face}
          strokeWidth={0.7}
        />
      </Layer>
    </Dial>
  );
}

const half = { position: 'absolute', width: '100%', height: '100%' } as const;

const styles = StyleSheet.create({
  sky: { ...half, bottom: '50%', backgroundColor: cockpitColors.sky },
  earth: { ...half, top: '50%', backgroundColor: cockpitColors.earth },
});
