import { RAD_PER_DEG } from '../../../utils/units';

// One cambered section of about 10 % thickness, like a Clark Y or a NACA 4410, at any angle.
// Angles here are measured from its zero-lift line.

export const ZERO_LIFT_RAD = -4.2 * RAD_PER_DEG;
const LIFT_SLOPE_PER_RAD = 5.3;
const MAX_LIFT = 1.2;
const MIN_LIFT = -0.5;
const LEAST_DRAG_LIFT = 0.45;
const BROADSIDE_DRAG = 1.8;
/** The small-disturbance correction stops holding here. */
const MAX_CORRECTED_MACH = 0.7;
const CRITICAL_MACH = 0.72;

export function liftSlope(mach: number): number {
  return LIFT_SLOPE_PER_RAD / Math.sqrt(1 - Math.min(mach, MAX_CORRECTED_MACH) ** 2);
}

/** How far the angle lies beyond the stall, on either side. */
function pastStallRad(alphaRad: number, slope: number): number {
  return Math.max(0, alphaRad - MAX_LIFT / slope, MIN_LIFT / slope - alphaRad);
}

/** Rotation keeps a stalled blade lifting, so the lift fades only towards broadside. */
export function liftCoefficient(alphaRad: number, slope: number): number {
  const attached = slope * alphaRad;
  if (attached < MAX_LIFT && attached > MIN_LIFT) return attached;
  return (
    (attached > 0 ? MAX_LIFT : MIN_LIFT) * Math.max(0.05, Math.cos(pastStallRad(alphaRad, slope)))
  );
}

export function dragCoefficient(
  alphaRad: number,
  slope: number,
  reynolds: number,
  mach: number,
): number {
  const lift = liftCoefficient(alphaRad, slope);
  // Laminar friction and separation bubbles make a model's blade several times as draggy.
  const scaleEffect = 0.8 + Math.sqrt(2.5e5 / Math.max(reynolds, 5e3));
  const profile = (0.008 + 0.02 * (lift - LEAST_DRAG_LIFT) ** 2) * scaleEffect;
  const separated = BROADSIDE_DRAG * Math.sin(Math.min(pastStallRad(alphaRad, slope), Math.PI / 2));
  // Lock's fourth-power law for wave drag, held at a thin supersonic section's value.
  const wave = Math.min(0.1, 20 * Math.max(0, mach - CRITICAL_MACH + 0.1 * Math.abs(lift)) ** 4);
  return profile + separated + wave;
}
