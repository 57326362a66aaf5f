import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { panelLayoutFor } from '../../components/instruments/panelLayout';
import { viewGeometryFor } from '../../components/scene/viewGeometry';
import { TOUCH_PT } from '../../components/ui/theme';
import { clamp } from '../../utils/math';

/** Its parts keep their identity until the window changes, which spares the scene a redraw. */
export function useCockpitLayout() {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  return useMemo(() => {
    const layout = panelLayoutFor({ width, height }, insets);
    const usablePt = width - insets.left - insets.right;
    return {
      insets,
      layout,
      view: viewGeometryFor({ width, height }, insets),
      /** Where the top bar's keys end. */
      keysBottomPt: insets.top + (layout.landscape ? 1 : 2) * TOUCH_PT,
      /** The instructor sheet's width, or 0 where it lies under the view. */
      sideSheetPt: layout.landscape ? clamp(usablePt / 2 - 60, 260, 340) : 0,
    };
  }, [width, height, insets]);
}

export type CockpitLayout = ReturnType<typeof useCockpitLayout>;
