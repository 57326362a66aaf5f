import { float, mix, smoothstep, vec3 } from 'three/tsl';
import type { Mesh } from 'three/webgpu';
import { RECORD_GROUPS } from '../../../services/airport/scenery/format';
import type { Environment } from '../Environment';
import { createLightSprites } from '../lightSprites';
import { linearColour, scenePositionM, Solids } from './Solids';

/** The city's mix of sodium and warm white lamps, at a luminance of 1. */
export const LAMPLIGHT_TINT = vec3(1.45, 0.92, 0.45);

/** The brightest lamps, as points. The rest show only as the light that they throw on the ground. */
export function createLamps(env: Environment, file: ArrayBuffer): Mesh {
  const solids = new Solids(file, RECORD_GROUPS.lamps);
  const [place, look] = solids.groups;
  const positionM = scenePositionM(place);
  // Near the horizon, trees and roofs that are not drawn stand in front of most lamps.
  const steepness = positionM.sub(env.eyeM).normalize().y.abs();
  const unhidden = mix(0.04, 1, smoothstep(0, 0.03, steepness));
  const mesh = createLightSprites(env, solids, {
    positionM,
    candela: place.w.mul(unhidden).mul(env.cityLights),
    color: linearColour(look),
    emphasis: float(1.1),
    halo: float(0.3),
    crowd: float(1),
  });
  return solids.drawnInSight(env, mesh, env.cityLights);
}
