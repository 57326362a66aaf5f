import type { PerspectiveCamera } from 'three/webgpu';
import { THRESHOLD_ELEVATION_M } from '../../services/airport/runway';
import { clamp } from '../../utils/math';
import type { ViewGeometry } from './viewGeometry';

/** The pilot's eye in the runway frame. Yaw is to the right of the runway heading. */
export interface EyePose {
  xM: number;
  yM: number;
  altM: number;
  rollRad: number;
  pitchRad: number;
  yawRad: number;
}

const FAR_M = 300_000;

export function placeCamera(camera: PerspectiveCamera, eye: EyePose, view: ViewGeometry): void {
  camera.position.set(eye.yM, eye.altM, -eye.xM);
  camera.rotation.set(eye.pitchRad, -eye.yawRad, -eye.rollRad, 'YXZ');
  camera.updateMatrixWorld();

  // The near plane moves out with height, which keeps depth precise over the far city.
  const nearM = clamp((eye.altM - THRESHOLD_ELEVATION_M) / 100, 0.5, 3);
  const perPt = nearM / view.focalPt;
  const halfWidthM = (view.widthPt / 2) * perPt;
  const topM = view.boresightYPt * perPt;
  const bottomM = topM - view.heightPt * perPt;
  camera.projectionMatrix.makePerspective(
    -halfWidthM,
    halfWidthM,
    topM,
    bottomM,
    nearM,
    FAR_M,
    camera.coordinateSystem,
  );
  camera.projectionMatrixInverse.copy(camera.projectionMatrix).invert();
}
