import { useImperativeHandle, type Ref } from 'react';
import { View } from 'react-native';
import type { SimConditions } from '../../services/weather/conditions';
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

export interface SceneHandle {
  /** Call on every animation frame, paused or not. `flightTimeS` stands still in a pause. */
  draw(eye: EyePose, flightTimeS: number): void;
}

interface Props {
  view: ViewGeometry;
  conditions: SimConditions;
  ref: Ref<SceneHandle>;
}

export function SceneView({ view, ref }: Props) {
  useImperativeHandle(ref, () => ({ draw() {} }));
  return <View style={{ width: view.widthPt, height: view.heightPt, backgroundColor: '#789' }} />;
}
