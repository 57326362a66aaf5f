import type { EyePose } from '../../src/components/scene/eyeCamera';
import type { ViewGeometry } from '../../src/components/scene/viewGeometry';
import {
  airfieldElevationM,
  GLIDE_PATH_DEG,
  GLIDE_PATH_ORIGIN_X_M,
} from '../../src/services/airport/runway';
import type { SimConditions } from '../../src/services/weather/conditions';
import { RAD_PER_DEG } from '../../src/utils/units';

/** One frame of the scene, without the cockpit. */
export interface Shot {
  eye: EyePose;
  conditions: SimConditions;
  view: ViewGeometry;
  pixelsPerPt: number;
  /** The frame spans these two times on the flight's clock. */
  fromS: number;
  toS: number;
}

export const LANDSCAPE: ViewGeometry = {
  widthPt: 844,
  heightPt: 335,
  focalPt: 731,
  boresightYPt: 114,
};

const APPROACH_PITCH_RAD = 2 * RAD_PER_DEG;
const EYE_ABOVE_ANTENNA_M = 1;
const LEVEL = { yM: 0, rollRad: 0, yawRad: 0 };

export function eyeOnFinal(xM: number, pathDeg = GLIDE_PATH_DEG): EyePose {
  const heightM = (GLIDE_PATH_ORIGIN_X_M - xM) * Math.tan(pathDeg * RAD_PER_DEG);
  const altM = airfieldElevationM(GLIDE_PATH_ORIGIN_X_M) + heightM + EYE_ABOVE_ANTENNA_M;
  return { ...LEVEL, xM, altM, pitchRad: APPROACH_PITCH_RAD };
}

export const eyeOnRunway = (xM: number): EyePose => ({
  ...LEVEL,
  xM,
  altM: airfieldElevationM(xM) + 2.2,
  pitchRad: APPROACH_PITCH_RAD,
});
