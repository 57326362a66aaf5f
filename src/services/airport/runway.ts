import { localFrame } from '../../utils/geodesy';
import { clamp } from '../../utils/math';

// Every position is in the runway frame: the origin is the 24R threshold, x runs along the
// landing direction (negative on final), y to the pilot's right, and altitude is above sea level.
// The earth is flat. Ends and elevations are from OurAirports (public domain).

export const THRESHOLD = { latDeg: 45.483276, lonDeg: -73.735924 };
export const THRESHOLD_ELEVATION_M = 32.3;
export const RUNWAY_HEADING_TRUE_DEG = 222.67;
/** As a tower gives it, with 14° of west variation. */
export const RUNWAY_HEADING_MAGNETIC_DEG = 237;
export const RUNWAY_LENGTH_M = 3353;
export const RUNWAY_WIDTH_M = 61;

export const GLIDE_PATH_DEG = 3;
/** Where the glide path meets the runway, for a threshold crossing height of 50 ft. */
export const GLIDE_PATH_ORIGIN_X_M = 291;

export const PARALLEL_RUNWAY_24L = { thresholdXM: -544, centreYM: -1616, lengthM: 2927 };

export const runwayFrame = localFrame(THRESHOLD, RUNWAY_HEADING_TRUE_DEG);

/** The far end lies 10 ft below the threshold. */
export const RUNWAY_SLOPE = -3.05 / RUNWAY_LENGTH_M;

/** The whole airfield is levelled to this profile. */
export const airfieldElevationM = (xM: number): number =>
  THRESHOLD_ELEVATION_M + RUNWAY_SLOPE * clamp(xM, 0, RUNWAY_LENGTH_M);

/** Ground height above sea level. */
export type GroundElevation = (xM: number, yM: number) => number;
