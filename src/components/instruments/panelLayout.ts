import { clamp } from '../../utils/math';
import { space, TOUCH_PT } from '../ui/theme';

export interface WindowSize {
  width: number;
  height: number;
}

export const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
export type Insets = typeof NO_INSETS;

export const GLARESHIELD_PT = 22;
export const DIAL_GAP_PT = 3;
export const CONSOLE_GAP_PT = 2;

/** Below this width the keys of the top bar need two rows and the dials a row of their own. */
const LANDSCAPE_MIN_WIDTH_PT = 540;
const TWO_DIAL_ROWS_MIN_HEIGHT_PT = 740;
const TABLET_MIN_SIDE_PT = 600;
const DIALS_IN_ONE_ROW = 5;

export interface PanelLayout {
  /** The consoles stand beside the dials and rise into the view's corners; else they lie below. */
  landscape: boolean;
  /** From the top of the glareshield to the bottom of the window. */
  heightPt: number;
  dialPt: number;
  /** The height of the part of the panel that holds the dials. */
  dialsPt: number;
  twoDialRows: boolean;
  consoleWidthPt: number;
  /** The height of the stick's pad and of the throttles. */
  leverPt: number;
  /** How far a console stands above the glareshield, and the width it takes beside the dials. */
  consoleRisePt: number;
  sidePt: number;
}

const dialsFitting = (widthPt: number, count: number) =>
  Math.floor((widthPt - (count + 1) * DIAL_GAP_PT) / count);

export function panelLayoutFor({ width, height }: WindowSize, insets: Insets): PanelLayout {
  const usablePt = width - insets.left - insets.right;
  const landscape = width > height && usablePt >= LANDSCAPE_MIN_WIDTH_PT;
  const tablet = Math.min(width, height) >= TABLET_MIN_SIDE_PT;
  const twoDialRows = !landscape && !tablet && height >= TWO_DIAL_ROWS_MIN_HEIGHT_PT;

  const leverPt = tablet ? 176 : 136;
  const consolePt = leverPt + CONSOLE_GAP_PT + TOUCH_PT + 2 * space.xs;
  const consoleWidthPt = landscape
    ? leverPt
    : clamp((usablePt - space.l) / 2, leverPt, leverPt + TOUCH_PT);
  const sidePt = landscape ? consoleWidthPt + 2 * space.xs : 0;

  const dialPt = Math.min(
    dialsFitting(usablePt - 2 * sidePt, twoDialRows ? 3 : DIALS_IN_ONE_ROW),
    Math.round(height * (landscape ? 0.205 : 0.118)),
  );
  const dialsPt = (twoDialRows ? 2 : 1) * (dialPt + DIAL_GAP_PT) + DIAL_GAP_PT;
  const beside = tablet ? Math.max(dialsPt, consolePt) : dialsPt;
  const panelPt = GLARESHIELD_PT + (landscape ? beside : dialsPt + consolePt);
  return {
    landscape,
    heightPt: panelPt + insets.bottom,
    dialPt,
    dialsPt: landscape ? beside : dialsPt,
    twoDialRows,
    consoleWidthPt,
    consoleRisePt: Math.max(consolePt - panelPt, 0),
    leverPt,
    sidePt,
  };
}
