import { createContext, useCallback, useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, type HostInstance, type ScrollViewInstance } from 'react-native';
import { CONTENT_MAX_WIDTH_PT, space } from './theme';

/** Scrolls the page until a part of it is at the top. */
export const ScrollToContext = createContext<((part: HostInstance) => void) | undefined>(undefined);

export function ScrollPage({ children }: PropsWithChildren) {
  const scroll = useRef<ScrollViewInstance>(null);
  const scrollTo = useCallback((part: HostInstance) => {
    const page = scroll.current?.getInnerViewRef();
    if (page) part.measureLayout(page, (_, yPt) => scroll.current?.scrollTo({ y: yPt - space.l }));
  }, []);
  return (
    <ScrollView ref={scroll} contentContainerStyle={pageStyle} keyboardShouldPersistTaps="handled">
      <ScrollToContext value={scrollTo}>{children}</ScrollToContext>
    </ScrollView>
  );
}

/** The column that a screen's content sits in. */
export const { pageStyle } = StyleSheet.create({
  pageStyle: {
    width: '100%',
    maxWidth: CONTENT_MAX_WIDTH_PT,
    alignSelf: 'center',
    padding: space.l,
    gap: space.l,
  },
});
