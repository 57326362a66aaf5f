// From a finger's place on a control, in points from its top left corner, to the control's value.
import { FLAP_DETENTS } from '../../services/flight/controls';
import { clamp } from '../../utils/math';

export const KNOB_PT = 30;
/** A resting thumb is never quite on the centre. */
const DEAD_ZONE = 0.04;

/** How far a knob's centre moves from the middle of a control this long. */
export const throwPt = (lengthPt: number): number => (lengthPt - KNOB_PT) / 2;

const fromMiddle = (atPt: number, lengthPt: number) =>
  clamp((atPt - lengthPt / 2) / throwPt(lengthPt), -1, 1);

/** From -1 to 1, positive to the right or downward, which is a pull on the stick. */
export function deflectionAt(atPt: number, lengthPt: number): number {
  const share = fromMiddle(atPt, lengthPt);
  return (share - clamp(share, -DEAD_ZONE, DEAD_ZONE)) / (1 - DEAD_ZONE);
}

/** From idle at the bottom to full power at the top. */
export const throttleAt = (yPt: number, heightPt: number): number =>
  (1 - fromMiddle(yPt, heightPt)) / 2;

/** The detents are evenly spaced, with the flaps up at the top. */
export const flapsAt = (yPt: number, heightPt: number): number =>
  FLAP_DETENTS[Math.round(((fromMiddle(yPt, heightPt) + 1) / 2) * (FLAP_DETENTS.length - 1))];

/** The wheel's rim moves this far from neutral to full trim. Rolling it down raises the nose. */
export const TRIM_THROW_PT = 220;

export const trimAfter = (trim: number, rolledPt: number): number =>
  clamp(trim + rolledPt / TRIM_THROW_PT, -1, 1);
