// Each shape is mounted once, then follows its place in the list without a React render.
import { useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import type { OverlayColour, Shape } from '../../services/scripting/overlay';
import { clamp } from '../../utils/math';
import { steps, ticksPath } from '../instruments/drawing';
import { FeedContext, LiveText, Moving } from '../instruments/live';
import { colors } from '../ui/theme';

const PAINT: Record<OverlayColour, string> = {
  white: colors.text,
  green: colors.good,
  amber: colors.accent,
  red: colors.bad,
  cyan: colors.series[1],
};

const GAUGE_PT = 68;
const SWEEP_DEG = 120;
const LINE_PT = 2;
/** A line is this bar, stretched and turned. */
const BAR_PT = 100;

type Kind = Shape['kind'];
type ShapeOf<K extends Kind> = Extract<Shape, { kind: K }>;

interface Props<K extends Kind> {
  /** The shape as it is now. */
  shape(): ShapeOf<K>;
  widthPt: number;
  heightPt: number;
}

/** Far outside the view is as good as further, and keeps transforms finite. */
const pointOf = (share: number, sizePt: number) => clamp(share, -100, 100) * sizePt;

function OverlayText({ shape, widthPt, heightPt }: Props<'text'>) {
  return (
    <Moving xPt={() => pointOf(shape().x, widthPt)} yPt={() => pointOf(shape().y, heightPt)}>
      <LiveText text={() => shape().text} style={[styles.text, { color: PAINT[shape().colour] }]} />
    </Moving>
  );
}

function OverlayLine({ shape, widthPt, heightPt }: Props<'line'>) {
  const feed = useContext(FeedContext);
  const ends = useSharedValue([0, 0, 0, 0]);
  useEffect(() => {
    let last: number[] = [];
    return feed?.subscribe(() => {
      const { x, y, toX, toY } = shape();
      const next = [x, y, toX, toY].map((share, i) => pointOf(share, i % 2 ? heightPt : widthPt));
      if (next.some((value, i) => value !== last[i])) ends.set((last = next));
    });
  });
  const placed = useAnimatedStyle(() => {
    const [x, y, toX, toY] = ends.get();
    return {
      transform: [
        { translateX: (x + toX) / 2 },
        { translateY: (y + toY) / 2 },
        { rotate: `${Math.atan2(toY - y, toX - x).toFixed(4)}rad` },
        { scaleX: Math.hypot(toX - x, toY - y) / BAR_PT },
      ],
    };
  });
  return <Animated.View style={[styles.bar, { backgroundColor: PAINT[shape().colour] }, placed]} />;
}

function OverlayGauge({ shape, widthPt, heightPt }: Props<'gauge'>) {
  const color = PAINT[shape().colour];
  const needleDeg = () => {
    const { value, min, max } = shape();
    return SWEEP_DEG * (2 * clamp((value - min) / (max - min) || 0, 0, 1) - 1);
  };
  const reading = () => {
    const { value, min, max } = shape();
    return value.toFixed(max - min >= 100 ? 0 : max - min >= 10 ? 1 : 2);
  };
  return (
    <Moving
      style={styles.gauge}
      xPt={() => pointOf(shape().x, widthPt)}
      yPt={() => pointOf(shape().y, heightPt)}
    >
      <Svg width={GAUGE_PT} height={GAUGE_PT} viewBox="-50 -50 100 100">
        <Circle r={48} fill={colors.glass} stroke={color} strokeWidth={2} />
        <Path
          d={ticksPath(steps(-SWEEP_DEG, SWEEP_DEG, 30), 39, 47)}
          stroke={color}
          strokeWidth={2}
        />
      </Svg>
      <Moving turnDeg={needleDeg}>
        <View style={[styles.needle, { backgroundColor: color }]} />
      </Moving>
      <LiveText text={reading} style={[styles.reading, { color }]} />
      <LiveText text={() => shape().label} style={[styles.text, styles.label, { color }]} />
    </Moving>
  );
}

const VIEWS = { text: OverlayText, line: OverlayLine, gauge: OverlayGauge };

/** What must be the same in two lists of shapes for one to follow the other without a render. */
export const layoutOf = (shapes: readonly Shape[]): string =>
  shapes.map(({ kind, colour }) => kind + colour).join();

interface ListProps {
  /** The shapes of the latest frame. */
  latest(): readonly Shape[];
  widthPt: number;
  heightPt: number;
}

export function OverlayShapes({ latest, ...size }: ListProps) {
  return latest().map((mounted, index) => {
    const ShapeView = VIEWS[mounted.kind] as (props: Props<Kind>) => React.JSX.Element;
    // Between a change of layout and its render, the place may hold another kind or nothing.
    const shape = () => (latest()[index]?.kind === mounted.kind ? latest()[index] : mounted);
    return <ShapeView key={`${index} ${mounted.kind}`} shape={shape} {...size} />;
  });
}

const styles = StyleSheet.create({
  text: {
    alignSelf: 'flex-start',
    paddingHorizontal: 3,
    borderRadius: 2,
    fontSize: 14,
    textAlign: 'left',
    backgroundColor: colors.glass,
  },
  bar: {
    position: 'absolute',
    left: -BAR_PT / 2,
    top: -LINE_PT / 2,
    width: BAR_PT,
    height: LINE_PT,
  },
  gauge: {
    position: 'absolute',
    left: -GAUGE_PT / 2,
    top: -GAUGE_PT / 2,
    width: GAUGE_PT,
    height: GAUGE_PT,
  },
  needle: { alignSelf: 'center', marginTop: 6, width: LINE_PT, height: GAUGE_PT / 2 - 4 },
  reading: { position: 'absolute', left: 0, right: 0, bottom: 8, fontSize: 12 },
  label: { alignSelf: 'center', position: 'absolute', top: GAUGE_PT + 2, fontSize: 11 },
});
