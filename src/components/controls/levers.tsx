import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLAP_DETENTS, FULL_FLAPS_DEG, type Controls } from '../../services/flight/controls';
import { interpolate, linspace } from '../../utils/math';
import { steps } from '../instruments/drawing';
import { LiveText, Moving } from '../instruments/live';
import { cockpitColors } from '../instruments/palette';
import { colors, TOUCH_PT } from '../ui/theme';
import { centred, parts, Placard, TouchPad } from './TouchPad';
import { flapsAt, KNOB_PT, throttleAt, throwPt, TRIM_THROW_PT, trimAfter } from './touchMapping';

interface LeverProps {
  controls: Controls;
  widthPt: number;
  heightPt: number;
}

const THROTTLES = { throttleLeft: 'Left throttle', throttleRight: 'Right throttle' };

export function Throttle(props: LeverProps & { lever: keyof typeof THROTTLES; linked: boolean }) {
  const { controls, lever, widthPt, heightPt } = props;
  const move = (_: number, yPt: number) => {
    controls[lever] = throttleAt(yPt, heightPt);
    if (props.linked) controls.throttleLeft = controls.throttleRight = controls[lever];
  };
  return (
    <TouchPad label={THROTTLES[lever]} widthPt={widthPt} heightPt={heightPt} onTouch={move}>
      <View style={[centred(6, heightPt - KNOB_PT - 4), parts.slot]} />
      <Placard style={styles.top}>Full</Placard>
      <Placard style={styles.bottom}>Idle</Placard>
      <Moving
        style={[centred(widthPt - 6, KNOB_PT), parts.grip, styles.knob]}
        yPt={(readings) => (1 - 2 * readings.controls[lever]) * throwPt(heightPt)}
      >
        <Placard style={styles.knobName}>Power</Placard>
        <LiveText
          testID={lever}
          text={(readings) => `${Math.round(100 * readings.controls[lever])}%`}
          style={styles.setting}
        />
      </Moving>
    </TouchPad>
  );
}

const DETENT_PLACES = linspace(-1, 1, FLAP_DETENTS.length);

/** The handle shows what is selected, and its figure where the flaps have got to. */
export function FlapLever({ controls, widthPt, heightPt }: LeverProps) {
  return (
    <TouchPad
      label="Flaps"
      widthPt={widthPt}
      heightPt={heightPt}
      onTouch={(_, yPt) => (controls.flaps = flapsAt(yPt, heightPt))}
    >
      <View style={[centred(6, heightPt - KNOB_PT - 4), parts.slot]} />
      <Placard style={styles.top}>Up</Placard>
      <Placard style={styles.bottom}>Land</Placard>
      <Moving
        style={[centred(widthPt - 6, KNOB_PT - 2), styles.flapHandle]}
        yPt={(readings) =>
          interpolate(FLAP_DETENTS, DETENT_PLACES, readings.controls.flaps) * throwPt(heightPt)
        }
      >
        <Placard style={styles.flapName}>Flaps</Placard>
        <LiveText
          testID="flaps"
          text={({ flapPosition }) => `${Math.round(flapPosition * FULL_FLAPS_DEG)}°`}
          style={[styles.setting, styles.onHandle]}
        />
      </Moving>
    </TouchPad>
  );
}

const RIB_PT = 7;
const WHEEL_PT = 28;

/** Rolled by dragging, on past its edges. The amber mark beside it shows the setting. */
export function TrimWheel({ controls, widthPt }: Omit<LeverProps, 'heightPt'>) {
  const lastYPt = useRef<number>(undefined);
  const roll = (_: number, yPt: number) => {
    controls.trim = trimAfter(controls.trim, yPt - (lastYPt.current ?? yPt));
    lastYPt.current = yPt;
  };
  return (
    <TouchPad
      label="Trim"
      widthPt={widthPt}
      heightPt={TOUCH_PT}
      onTouch={roll}
      onRelease={() => (lastYPt.current = undefined)}
    >
      <View style={styles.wheel}>
        <Moving yPt={(readings) => ((readings.controls.trim + 1) * TRIM_THROW_PT) % RIB_PT}>
          {steps(-RIB_PT, WHEEL_PT, RIB_PT).map((top) => (
            <View key={top} style={[styles.rib, { top }]} />
          ))}
        </Moving>
      </View>
      <Moving
        testID="trim-mark"
        style={styles.trimMark}
        yPt={(readings) => (readings.controls.trim * WHEEL_PT) / 2}
      />
      <Placard style={styles.trimName}>Trim</Placard>
    </TouchPad>
  );
}

const styles = StyleSheet.create({
  top: { top: 3, alignSelf: 'center' },
  bottom: { bottom: 3, alignSelf: 'center' },
  knob: { justifyContent: 'flex-end' },
  knobName: { top: 0, alignSelf: 'center', letterSpacing: 0, color: colors.text },
  setting: { fontSize: 11, lineHeight: 14, color: colors.text },
  flapHandle: { justifyContent: 'flex-end', borderRadius: 3, backgroundColor: '#d9d0bf' },
  flapName: { top: 2, alignSelf: 'center', color: colors.onAccent },
  onHandle: { color: colors.onAccent },
  wheel: {
    alignSelf: 'center',
    width: 20,
    height: WHEEL_PT,
    marginTop: 3,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: '#5f574a',
  },
  rib: { position: 'absolute', width: '100%', height: 2, backgroundColor: cockpitColors.face },
  trimMark: {
    ...centred(6, 2),
    marginLeft: 12,
    top: 3 + WHEEL_PT / 2,
    backgroundColor: colors.accent,
  },
  trimName: { bottom: 1, alignSelf: 'center' },
});
