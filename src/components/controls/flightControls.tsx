import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Stick } from '../../services/flight/pilot';
import { Moving } from '../instruments/live';
import { cockpitColors } from '../instruments/palette';
import { colors, TOUCH_PT } from '../ui/theme';
import { centred, parts, Placard, TouchPad } from './TouchPad';
import { deflectionAt, KNOB_PT, throwPt } from './touchMapping';

const YOKE =
  'M-25-15q0-4 4-4t4 4v9q0 5 5 5h4l2-4h12l2 4h4q5 0 5-5v-9q0-4 4-4t4 4v11q0 12-12 12h-5l-3 4h-10l-3-4h-5q-12 0-12-12Z';
const YOKE_TURN_DEG = 35;

interface StickProps {
  touch: Stick;
  widthPt: number;
  heightPt: number;
}

export function StickPad({ touch, widthPt, heightPt }: StickProps) {
  return (
    <TouchPad
      label="Stick"
      widthPt={widthPt}
      heightPt={heightPt}
      onTouch={(xPt, yPt) => {
        touch.roll = deflectionAt(xPt, widthPt);
        touch.pitch = deflectionAt(yPt, heightPt);
      }}
      onRelease={() => (touch.roll = touch.pitch = 0)}
    >
      <View style={[centred(widthPt - KNOB_PT, 1), styles.line]} />
      <View style={[centred(1, heightPt - KNOB_PT - 8), styles.line]} />
      <Placard style={styles.top}>Nose down</Placard>
      <Placard style={styles.bottom}>Nose up</Placard>
      <Moving
        testID="stick-knob"
        style={centred(66, 48)}
        xPt={({ stickRoll }) => stickRoll * throwPt(widthPt)}
        yPt={({ stickPitch }) => stickPitch * throwPt(heightPt)}
        turnDeg={({ stickRoll }) => stickRoll * YOKE_TURN_DEG}
      >
        <Svg width={66} height={48} viewBox="-27.5 -20 55 40">
          <Path d={YOKE} fill="#7a705f" stroke={cockpitColors.face} strokeWidth={1.2} />
          <Path d="M-3.5 0h7v6h-7Z" fill={colors.accent} />
        </Svg>
      </Moving>
    </TouchPad>
  );
}

export function RudderSlider({ touch, widthPt }: Omit<StickProps, 'heightPt'>) {
  return (
    <TouchPad
      label="Rudder"
      widthPt={widthPt}
      heightPt={TOUCH_PT}
      onTouch={(xPt) => (touch.yaw = deflectionAt(xPt, widthPt))}
      onRelease={() => (touch.yaw = 0)}
    >
      <View style={[centred(widthPt - 16, 6), parts.slot]} />
      <Placard style={styles.left}>Rudder</Placard>
      <Moving
        testID="rudder-knob"
        style={[centred(KNOB_PT - 6, 32), parts.grip]}
        xPt={({ pedals }) => pedals * throwPt(widthPt)}
      />
    </TouchPad>
  );
}

const styles = StyleSheet.create({
  line: { backgroundColor: colors.raised },
  top: { top: 3, alignSelf: 'center' },
  bottom: { bottom: 3, alignSelf: 'center' },
  left: { bottom: 3, left: 6 },
});
