import { line } from 'd3-shape';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import {
  controlPolygons,
  MAX_CONTROL_HEIGHT,
  moveControlPoint,
} from '../../services/labs/airfoil/bezier';
import { distance, type Outline, type Point } from '../../services/labs/airfoil/outline';
import { colors, RADIUS, TOUCH_PT } from '../ui/theme';

interface Props {
  controlPoints: Point[];
  outline: Outline;
  onChange(controlPoints: Point[]): void;
}

const MARGIN_PT = TOUCH_PT / 2;
/** Any wider, and a phone on its side would have no room left to scroll by. */
const MAX_WIDTH_PT = 440;

/** A section whose control points follow a finger. A touch takes the nearest, as they can be close. */
export function BezierCanvas({ controlPoints, outline, onChange }: Props) {
  const [widthPt, setWidthPt] = useState(300);
  const [held, setHeld] = useState<number>();
  const grip = useRef<{ index: number; offset: Point }>(undefined);
  const chordPt = widthPt - 2 * MARGIN_PT;
  const heightPt = 2 * (MAX_CONTROL_HEIGHT * chordPt + MARGIN_PT);
  const xPt = ({ x }: Point) => MARGIN_PT + x * chordPt;
  const yPt = ({ y }: Point) => heightPt / 2 - y * chordPt;
  const inChords = ({ x, y }: Point) => ({
    x: (x - MARGIN_PT) / chordPt,
    y: (heightPt / 2 - y) / chordPt,
  });

  function take(touch: Point) {
    const reaches = controlPoints.map((point) => distance(point, touch) * chordPt);
    const index = reaches.indexOf(Math.min(...reaches));
    if (reaches[index] > TOUCH_PT) return;
    const { x, y } = controlPoints[index];
    grip.current = { index, offset: { x: x - touch.x, y: y - touch.y } };
    setHeld(index);
  }

  function drag({ x, y }: Point) {
    if (!grip.current) return;
    const { index, offset } = grip.current;
    onChange(moveControlPoint(controlPoints, index, { x: x + offset.x, y: y + offset.y }));
  }

  const gesture = usePanGesture({
    minDistance: 0,
    disableReanimated: true,
    onBegin: (event) => take(inChords(event)),
    onActivate: (event) => drag(inChords(event)),
    onUpdate: (event) => drag(inChords(event)),
    onFinalize: () => setHeld((grip.current = undefined)),
  });
  const pathOf = (points: Point[]) => line(xPt, yPt).digits(1)(points) ?? '';
  const polygons = controlPolygons(controlPoints).map(pathOf).join('');
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label="Bezier canvas"
        style={styles.canvas}
        // A hidden screen reports no width.
        onLayout={({ nativeEvent }) => setWidthPt(nativeEvent.layout.width || widthPt)}
      >
        <Svg width={widthPt} height={heightPt} pointerEvents="none">
          <Path d={pathOf(outline)} fill={colors.raised} stroke={colors.text} strokeWidth={1.5} />
          <Path d={polygons} fill="none" stroke={colors.muted} strokeDasharray="3 4" />
          {controlPoints.map((point, i) => (
            <Circle
              key={i}
              cx={xPt(point)}
              cy={yPt(point)}
              r={i === held ? 13 : 7}
              fill={colors.accent}
            />
          ))}
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: {
    width: '100%',
    maxWidth: MAX_WIDTH_PT,
    alignSelf: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
});
