import { clamp, lerp, smoothstep, wrapRad } from '../../../utils/math';
import { RAD_PER_DEG } from '../../../utils/units';
import { GLIDE_PATH_RAD } from '../../airport/ils';
import { ALIGN_HEIGHT_M, FLARE_HEIGHT_M } from './modes';
import type { Sensors } from './plant';

// The outer loops. Each turns an error of position into the acceleration that removes it.
// Gains are per second.
const HEIGHT_GAIN = 0.22;
const CLIMB_GAIN = 0.9;
const FLARE_CLIMB_GAIN = 1.6;
const COURSE_GAIN = 0.18;
const TRACK_GAIN = 0.6;
const ROLLOUT_GAIN = 0.5;

const PATH_SLOPE = Math.tan(GLIDE_PATH_RAD);
const TOUCHDOWN_SLOPE = 0.011;
const MOST_CORRECTION_MS = 2.5;
const DIVE_MS_PER_M = 0.08;
const MOST_VERTICAL_MS2 = 1.5;
const INTERCEPT_RAD = 30 * RAD_PER_DEG;
/** The closing speed falls at this rate, so that an intercept does not overshoot. */
const CAPTURE_MS2 = 1;
const ALIGNED_HEIGHT_M = 3;
const MAINS_FIRST_PITCH_RAD = 1.2 * RAD_PER_DEG;

const climbAtMs2 = (state: Sensors, climbMs: number): number =>
  clamp(CLIMB_GAIN * (climbMs - state.climbMs), -MOST_VERTICAL_MS2, MOST_VERTICAL_MS2);

export const holdAltitudeMs2 = (state: Sensors, altM: number): number =>
  climbAtMs2(
    state,
    clamp(HEIGHT_GAIN * (altM - state.altM), -MOST_CORRECTION_MS, MOST_CORRECTION_MS),
  );

/** The beam counts for less near the ground, so that the nose never dives after it. */
export function followPathMs2(state: Sensors, abovePathM: number): number {
  const mostMs = clamp(
    DIVE_MS_PER_M * (state.radioHeightM - FLARE_HEIGHT_M),
    0,
    MOST_CORRECTION_MS,
  );
  const correctionMs = clamp(-HEIGHT_GAIN * abovePathM, -mostMs, MOST_CORRECTION_MS);
  return climbAtMs2(state, correctionMs - state.vxMs * PATH_SLOPE);
}

/**
 * The slope over the ground shallows in step with the height. That is one curve in space, so the
 * touchdown point holds in any wind.
 */
export function flareMs2({ radioHeightM, groundSpeedMs, climbMs }: Sensors): number {
  const shallowingPerM = (PATH_SLOPE - TOUCHDOWN_SLOPE) / FLARE_HEIGHT_M;
  const slope = Math.min(TOUCHDOWN_SLOPE + shallowingPerM * radioHeightM, PATH_SLOPE);
  const curveMs2 = -groundSpeedMs * shallowingPerM * climbMs;
  return clamp(
    curveMs2 + FLARE_CLIMB_GAIN * (-groundSpeedMs * slope - climbMs),
    -MOST_VERTICAL_MS2,
    3,
  );
}

/** The floor under the pitch rises as the ground nears, so that the mains touch first. */
export const leastFlarePitchRad = ({ radioHeightM }: Sensors): number =>
  MAINS_FIRST_PITCH_RAD - 0.03 * radioHeightM;

/** Full power goes into the climb, but for what it takes to keep this speed. */
export const goAroundMs2 = (state: Sensors, iasMs: number): number =>
  climbAtMs2(state, clamp(4 + 0.3 * (state.iasMs - iasMs), 0, 8));

/** Where a climb can gently end. */
export const levelOffAltM = ({ altM, climbMs }: Sensors): number =>
  altM + Math.max(climbMs, 0) / HEIGHT_GAIN;

/** The track, right of the runway's, that closes on the course. */
export function interceptTrackRad(state: Sensors, rightOfCourseM: number): number {
  const linearMs = -COURSE_GAIN * rightOfCourseM;
  const closingMs = linearMs / Math.sqrt(1 + Math.abs(COURSE_GAIN * linearMs) / (2 * CAPTURE_MS2));
  return clamp(closingMs / Math.max(state.groundSpeedMs, 5), -INTERCEPT_RAD, INTERCEPT_RAD);
}

export const holdTrackMs2 = (state: Sensors, trackRad: number): number =>
  TRACK_GAIN * state.groundSpeedMs * wrapRad(trackRad - Math.atan2(state.vyMs, state.vxMs));

export const mostBankRad = (state: Sensors): number =>
  lerp(5, 22, smoothstep(0, 60, state.radioHeightM)) * RAD_PER_DEG;

export const alignedShare = ({ radioHeightM }: Sensors): number =>
  smoothstep(ALIGN_HEIGHT_M, ALIGNED_HEIGHT_M, radioHeightM);

/** The heading, right of the runway's, that rolls back to the centreline. */
export const rolloutHeadingRad = (state: Sensors, rightOfCourseM: number): number =>
  clamp(
    -(ROLLOUT_GAIN * rightOfCourseM + 0.6 * state.vyMs) / Math.max(state.groundSpeedMs, 10),
    -0.1,
    0.1,
  );
