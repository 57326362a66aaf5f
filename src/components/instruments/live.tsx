// Whatever changes with the flight is drawn once, then moved through Reanimated, which batches a
// frame's changes into one commit. React Native's setNativeProps commits the tree on every call.
import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { fonts } from '../ui/theme';
import type { Reading, Readings, ReadingsFeed } from './readings';

export const FeedContext = createContext<ReadingsFeed | undefined>(undefined);

function useFeed(): ReadingsFeed {
  const feed = useContext(FeedContext);
  if (!feed) throw new Error('An instrument needs a FeedContext above it.');
  return feed;
}

/** Calls `update` now and on every frame. Each render brings a new one. */
function useFrames(update: (readings: Readings) => void) {
  const feed = useFeed();
  useEffect(() => feed.subscribe(update));
}

function useChanges<Value>(reading: Reading<Value>, onChange: (value: Value) => void) {
  let last: Value | undefined;
  useFrames((readings) => {
    const value = reading(readings);
    if (value !== last) onChange((last = value));
  });
}

/** Renders on each change, so it is for what seldom changes, such as a mode. */
export function useReading<Value extends string | number | boolean>(reading: Reading<Value>) {
  const feed = useFeed();
  const [value, setValue] = useState(() => reading(feed.readings));
  useChanges(reading, setValue);
  return value;
}

interface MovingProps {
  xPt?: Reading<number>;
  yPt?: Reading<number>;
  /** Clockwise, about the centre. */
  turnDeg?: Reading<number>;
  /** It fills its parent unless this says otherwise. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A change too small to see is not sent to the UI thread. */
const visiblePart = (value: number, stepsPerUnit: number) =>
  Math.round(value * stepsPerUnit) / stepsPerUnit;

export function Moving(props: PropsWithChildren<MovingProps>) {
  const { xPt, yPt, turnDeg, style = StyleSheet.absoluteFill } = props;
  const pose = useSharedValue([0, 0, 0]);
  let last = [NaN, NaN, NaN];
  useFrames((readings) => {
    const x = xPt ? visiblePart(xPt(readings), 6) : 0;
    const y = yPt ? visiblePart(yPt(readings), 6) : 0;
    const turn = turnDeg ? visiblePart(turnDeg(readings), 20) : 0;
    if (x !== last[0] || y !== last[1] || turn !== last[2]) pose.set((last = [x, y, turn]));
  });
  const placed = useAnimatedStyle(() => {
    const [translateX, translateY, turn] = pose.get();
    return { transform: [{ translateX }, { translateY }, { rotate: `${turn}deg` }] };
  });
  return (
    <Animated.View testID={props.testID} style={[style, placed]}>
      {props.children}
    </Animated.View>
  );
}

interface LiveTextProps {
  text: Reading<string>;
  style: StyleProp<TextStyle>;
  testID?: string;
}

export function LiveText({ text, style, testID }: LiveTextProps) {
  const shown = useSharedValue(text(useFeed().readings));
  useChanges(text, (value) => shown.set(value));
  return (
    <Animated.Text testID={testID} allowFontScaling={false} style={[styles.text, style]}>
      {shown}
    </Animated.Text>
  );
}

const styles = StyleSheet.create({ text: { fontFamily: fonts.mono, textAlign: 'center' } });
