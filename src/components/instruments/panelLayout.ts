import { clamp } from '../../utils/math';
import { space, TOUCH_PT } from '../ui/theme';

export interface WindowSize {
  width: number;
  height: number;
}

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
export type Insets = typeof NO_INSETS;

export const TOP_BAR_PT = TOUCH_PT + space.xs;
export const GLARESHIELD_PT = 22;
export const DIAL_GAP_PT = 3;

/** Below this width the keys of the top bar need two rows and the dials a row of their own. */
const LANDSCAPE_MIN_WIDTH_PT = 620;
const TWO_DIAL_ROWS_MIN_HEIGHT_PT = 740;
const TABLET_MIN_SIDE_PT = 600;
const DIALS_IN_ONE_ROW = 5;

export interface PanelLayout {
  /** The consoles stand beside the dials and rise into the view's corners; else they lie below. */
  landscape: boolean;
  /** From the top of the glareshield to the bottom of the window. */
  heightPt: number;
  dialPt: number;
  twoDialRows: boolean;
  consoleWidthPt: number;
  /** The height of the stick's pad and of the throttles. */
  leverPt: number;
}

const dialsFitting = (widthPt: number, count: number) =>
  Math.floor((widthPt - (count + 1) * DIAL_GAP_PT) / count);

export function panelLayoutFor({ width, height }: WindowSize, insets: Insets): PanelLayout {
  const usablePt = width - insets.left - insets.right;
  const landscape = width > height && usablePt >= LANDSCAPE_MIN_WIDTH_PT;
  const tablet = Math.min(width, height) >= TABLET_MIN_SIDE_PT;
  const edgesPt = GLARESHIELD_PT + space.xs + insets.bottom;

  if (landscape) {
    const leverPt = tablet ? 176 : 136;
    const roomPt = usablePt - 2 * (leverPt + 2 * space.xs);
    const dialPt = Math.min(dialsFitting(roomPt, DIALS_IN_ONE_ROW), Math.round(height * 0.22));
    const heightPt = edgesPt + Math.max(dialPt, tablet ? leverPt + TOP_BAR_PT + space.xs : 0);
    return { landscape, heightPt, dialPt, twoDialRows: false, consoleWidthPt: leverPt, leverPt };
  }

  const twoDialRows = !tablet && height >= TWO_DIAL_ROWS_MIN_HEIGHT_PT;
  const dialPt = twoDialRows
    ? Math.min(dialsFitting(usablePt, 3), Math.round(height * 0.118))
    : Math.min(dialsFitting(usablePt, DIALS_IN_ONE_ROW), Math.round(height * 0.15));
  const leverPt = tablet ? 176 : 136;
  const dialsPt = (twoDialRows ? 2 : 1) * (dialPt + DIAL_GAP_PT);
  return {
    landscape,
    heightPt: edgesPt + dialsPt + leverPt + TOP_BAR_PT + space.xs,
    dialPt,
    twoDialRows,
    consoleWidthPt: clamp((usablePt - space.xl) / 2, leverPt, leverPt + TOUCH_PT),
    leverPt,
  };
}
