import { useRef } from 'react';
import type { LayoutChangeEvent, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ScrollViewInstance } from 'react-native';
import { clamp } from '../../utils/math';

/** Scrolls one ScrollView, along `axis`, just far enough to bring a stretch into view. */
export function useReveal(axis: 'x' | 'y') {
  const ref = useRef<ScrollViewInstance>(null);
  const viewport = useRef({ offsetPt: 0, sizePt: 0 }).current;
  return {
    ref,
    viewport,
    onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
      viewport.offsetPt = nativeEvent.contentOffset[axis];
    },
    onLayout({ nativeEvent }: LayoutChangeEvent) {
      viewport.sizePt = nativeEvent.layout[axis === 'x' ? 'width' : 'height'];
    },
    reveal(fromPt: number, toPt: number) {
      const { offsetPt, sizePt } = viewport;
      const wantedPt = Math.max(0, clamp(offsetPt, toPt - sizePt, fromPt));
      if (wantedPt !== offsetPt) ref.current?.scrollTo({ [axis]: wantedPt, animated: false });
    },
  };
}
