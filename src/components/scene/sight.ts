import { THRESHOLD_ELEVATION_M } from '../../services/airport/runway';
import { HAZE_TOP_M } from '../../services/weather/air';
import type { Environment } from './Environment';
import type { EyePose } from './eyeCamera';
import type { ViewGeometry } from './viewGeometry';

/** Through this much haze, not even the city's brightest lamp is seen at night. */
const OPAQUE_DEPTH = 14;

/** Leaves out the ground that is behind the eye, or lost in the haze. */
export function limitSight(
  { sight, hazePerM }: Environment,
  eye: EyePose,
  view: ViewGeometry,
): void {
  const shareInHaze = HAZE_TOP_M / Math.max(HAZE_TOP_M, eye.altM - THRESHOLD_ELEVATION_M);
  const reachM = OPAQUE_DEPTH / (hazePerM.value * shareInHaze);
  const cornerPt = Math.hypot(view.widthPt / 2, view.heightPt);
  const sineToCorner = cornerPt / Math.hypot(cornerPt, view.focalPt);
  const noseAlongRunway = Math.cos(eye.yawRad) * Math.cos(eye.pitchRad);
  sight.minXM = eye.xM - (noseAlongRunway > sineToCorner ? 0 : reachM);
  sight.maxXM = eye.xM + (noseAlongRunway < -sineToCorner ? 0 : reachM);
}
