import { RAD_PER_DEG } from '../../utils/units';
import { NO_INSETS, panelLayoutFor, type WindowSize } from '../instruments/panelLayout';
import { TOUCH_PT } from '../ui/theme';

/** A pinhole projection onto the window above the glareshield, shared by the scene and the HUD. */
export interface ViewGeometry {
  widthPt: number;
  heightPt: number;
  /** A ray at angle a from the boresight lands `focalPt * tan(a)` from the boresight point. */
  focalPt: number;
  /** Where the aircraft's nose points, from the window's top edge. It is centred sideways. */
  boresightYPt: number;
}

const LANDSCAPE_FIELD_DEG = 60;
/** Wide enough to keep the runway in view at the crab angle of a strong crosswind. */
const PORTRAIT_FIELD_DEG = 42;
/** The glareshield hides what is steeper than this below the horizon, at the approach pitch. */
const CUT_OFF_DEG = 15;
const APPROACH_PITCH_DEG = 0.8;

const tanDeg = (angleDeg: number) => Math.tan(angleDeg * RAD_PER_DEG);

export function viewGeometryFor(window: WindowSize, insets = NO_INSETS): ViewGeometry {
  const { landscape, heightPt: panelPt } = panelLayoutFor(window, insets);
  const keysPt = insets.top + TOUCH_PT;
  const heightPt = Math.max(window.height - panelPt, 2 * keysPt);
  const noseToGlareshield = tanDeg(CUT_OFF_DEG + APPROACH_PITCH_DEG);
  const fieldDeg = landscape ? LANDSCAPE_FIELD_DEG : PORTRAIT_FIELD_DEG;
  // A very low window widens the field, or the horizon would go behind the top bar.
  const focalPt = Math.min(
    window.width / 2 / tanDeg(fieldDeg / 2),
    (heightPt - keysPt) / noseToGlareshield,
  );
  return {
    widthPt: window.width,
    heightPt,
    focalPt,
    boresightYPt: heightPt - focalPt * noseToGlareshield,
  };
}
