import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';
import { Text } from '../../../components/ui/Text';
import { colors, RADIUS, space } from '../../../components/ui/theme';
import type { Stages } from '../../../services/labs/jet/jetDesign';
import { CUTAWAY, cutawayShape } from './cutawayShape';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const COLD = colors.series[1];
/** Both dash patterns repeat in this length. */
const DASH_PERIOD = 14;
const PERIOD_MS = 450;
const VIEW_BOX = `0 ${-CUTAWAY.radius - 2} ${CUTAWAY.length} ${2 * CUTAWAY.radius + 4}`;

/** A schematic section. Moving dashes show the blades turning and the gas flowing. */
export function Cutaway({ stages, afterburner }: { stages: Stages; afterburner: boolean }) {
  const shape = cutawayShape(stages, afterburner);
  const focused = useIsFocused();
  const offset = useSharedValue(DASH_PERIOD);
  useEffect(() => {
    if (!focused) return;
    offset.set(DASH_PERIOD);
    offset.set(withRepeat(withTiming(0, { duration: PERIOD_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(offset);
  }, [focused, offset]);
  const moving = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));

  const half = (side: number) => (
    <G transform={`scale(1 ${side})`} fill="none">
      <Path d={shape.bypass} fill={COLD} fillOpacity={0.15} />
      <Path d={shape.compressed} fill={COLD} fillOpacity={0.3} />
      <Path d={shape.flame} fill={colors.accent} />
      <Path d={shape.exhaust} fill={colors.bad} fillOpacity={0.45} />
      <Path d={shape.shaft} fill={colors.line} />
      <Path d={shape.blades} stroke={colors.muted} strokeWidth={3} strokeOpacity={0.6} />
      <AnimatedPath
        d={shape.blades}
        stroke={colors.text}
        strokeWidth={3}
        strokeDasharray="3 4"
        animatedProps={moving}
      />
      <AnimatedPath
        d={shape.streamlines}
        stroke={colors.text}
        strokeDasharray="5 9"
        animatedProps={moving}
      />
      <Path
        d={shape.casing}
        stroke={colors.muted}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
  return (
    <View style={styles.card}>
      <View accessible role="img" aria-label="Cutaway">
        <Svg width="100%" height={120} viewBox={VIEW_BOX}>
          {half(-1)}
          {half(1)}
        </Svg>
      </View>
      <Text variant="caption" tone="muted" style={styles.summary}>
        {shape.summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.m, gap: space.s, borderRadius: RADIUS, backgroundColor: colors.panel },
  summary: { textAlign: 'center' },
});
