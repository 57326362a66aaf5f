import { StyleSheet, View } from 'react-native';
import { steps } from '../instruments/drawing';
import { LiveText, Moving } from '../instruments/live';
import { cockpitColors } from '../instruments/palette';
import type { Reading } from '../instruments/readings';
import { hudStyles, Stroke, textAt } from './Stroke';

export const TAPE_WIDTH_PT = 50;
export const TAPE_HALF_PT = 46;
const STEP_PT = 32;
const LABELS = steps(-1, 2, 1);

interface Props {
  /** -1 for the tape on the left, whose ticks are on its right. */
  side: -1 | 1;
  value: Reading<number>;
  /** Between labels. */
  step: number;
  text: Reading<string>;
}

/** An endless tape: a short strip slides by one step, then jumps back and is renumbered. */
export function Tape({ side, value, step, text }: Props) {
  const edgePt = (-side * TAPE_WIDTH_PT) / 2;
  const ticks = steps(-2.5, 1.5, 0.5)
    .map((place) => `M${edgePt} ${place * STEP_PT}h${side * (place % 1 ? 4 : 8)}`)
    .join('');
  const stepsPassed: Reading<number> = (readings) => Math.floor(value(readings) / step);
  const labelAt =
    (place: number): Reading<string> =>
    (readings) => {
      const label = (stepsPassed(readings) + place) * step;
      return label < 0 ? '' : String(label);
    };
  return (
    <View style={styles.window}>
      <View style={styles.centre}>
        <Moving
          style={hudStyles.anchor}
          yPt={(readings) => (value(readings) / step - stepsPassed(readings)) * STEP_PT}
        >
          <Stroke path={ticks} reachPt={[TAPE_WIDTH_PT / 2, 2.5 * STEP_PT]} />
          {LABELS.map((place) => (
            <LiveText
              key={place}
              text={labelAt(place)}
              style={textAt(side * 4, -place * STEP_PT, 42)}
            />
          ))}
        </Moving>
      </View>
      <View style={styles.box}>
        <LiveText text={text} style={styles.figure} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    left: -TAPE_WIDTH_PT / 2,
    top: -TAPE_HALF_PT,
    width: TAPE_WIDTH_PT,
    height: 2 * TAPE_HALF_PT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 2,
    backgroundColor: 'rgba(0, 22, 6, 0.34)',
  },
  centre: { ...hudStyles.anchor, left: TAPE_WIDTH_PT / 2, top: TAPE_HALF_PT },
  box: { borderWidth: 1, borderColor: cockpitColors.hud, backgroundColor: '#06200e' },
  figure: { fontSize: 15, lineHeight: 20, color: cockpitColors.hud },
});
