import { clamp, lerp, smoothstep, wrapRad } from '../../../utils/math';
import { RAD_PER_DEG } from '../../../utils/units';
import { GLIDE_PATH_RAD } from '../../airport/ils';
import { G } from './gains';
import type { Sensors } from './plant';

// The outer loops. Each turns an error of position into the acceleration that removes it.

const PATH_SLOPE = Math.tan(GLIDE_PATH_RAD);
const MOST_CORRECTION_MS = 2.5;
const MOST_VERTICAL_MS2 = 1.5;
const INTERCEPT_RAD = 30 * RAD_PER_DEG;
/** The closing speed falls at this rate, so that an intercept does not overshoot. */
const CAPTURE_MS2 = 1;

export const climbAtMs2 = (state: Sensors, climbMs: number): number =>
  clamp(G.climbGain * (climbMs - state.climbMs), -MOST_VERTICAL_MS2, MOST_VERTICAL_MS2);

export const holdAltitudeMs2 = (state: Sensors, altM: number): number =>
  climbAtMs2(
    state,
    clamp(G.pathGain * (altM - state.altM), -MOST_CORRECTION_MS, MOST_CORRECTION_MS),
  );

/** The beam counts for less near the ground, so that the nose never dives after it. */
export function followPathMs2(state: Sensors, abovePathM: number): number {
  const mostMs = clamp(G.fade * (state.radioHeightM - G.flareHeight), 0, MOST_CORRECTION_MS);
  const correctionMs = clamp(-G.pathGain * abovePathM, -mostMs, MOST_CORRECTION_MS);
  return climbAtMs2(state, correctionMs - state.vxMs * PATH_SLOPE);
}

/**
 * The slope over the ground shallows in step with the height. That is one curve in space, so the
 * touchdown point holds in any wind.
 */
export function flareMs2({ radioHeightM, groundSpeedMs, climbMs }: Sensors): number {
  const shallowingPerM = (PATH_SLOPE - G.touchSlope) / G.flareHeight;
  const slope = Math.min(G.touchSlope + shallowingPerM * radioHeightM, PATH_SLOPE);
  const curveMs2 = -groundSpeedMs * shallowingPerM * climbMs;
  return clamp(
    G.curve * curveMs2 + G.flareClimbGain * (-groundSpeedMs * slope - climbMs),
    -G.flareDown,
    3,
  );
}

/** The track, right of the runway's, that closes on the course. */
export function interceptTrackRad(state: Sensors, rightOfCourseM: number): number {
  const linearMs = -G.courseGain * rightOfCourseM;
  const closingMs = linearMs / Math.sqrt(1 + Math.abs(G.courseGain * linearMs) / (2 * CAPTURE_MS2));
  return clamp(closingMs / Math.max(state.groundSpeedMs, 5), -INTERCEPT_RAD, INTERCEPT_RAD);
}

export const holdTrackMs2 = (state: Sensors, trackRad: number): number =>
  G.driftGain * state.groundSpeedMs * wrapRad(trackRad - Math.atan2(state.vyMs, state.vxMs));

export const mostBankRad = (state: Sensors): number =>
  lerp(G.lowBank, 22, smoothstep(0, 60, state.radioHeightM)) * RAD_PER_DEG;

/** The heading, right of the runway's, that rolls back to the centreline. */
export const rolloutHeadingRad = (state: Sensors, rightOfCourseM: number): number =>
  clamp(-(0.5 * rightOfCourseM + 0.6 * state.vyMs) / Math.max(state.groundSpeedMs, 10), -0.1, 0.1);
