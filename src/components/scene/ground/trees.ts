import { texture, varying, vec2, vec3, vec4 } from 'three/tsl';
import type { Mesh, Texture } from 'three/webgpu';
import { RECORD_GROUPS, TREE_KINDS } from '../../../services/airport/scenery/format';
import type { Environment } from '../Environment';
import { createMesh, LAYER, toClip } from '../materials';
import { shadeSurface } from '../surface';
import { linearColour, scenePositionM, Solids } from './Solids';

/** Twigs face every way, so a crown takes part of the sun from any side. */
const CROWN_NORMAL = vec3(0, 0.8, 0);

/** Each tree is a picture that faces the eye. It is small, so it is lit at its corners alone. */
export function createTrees(env: Environment, file: ArrayBuffer, crowns: Texture): Mesh {
  const solids = new Solids(file, RECORD_GROUPS.trees);
  const [place, look] = solids.groups;
  const footM = scenePositionM(place);
  const toEye = env.eyeM.sub(footM).xz.normalize();
  const up = solids.corner.y.mul(0.5).add(0.5);
  const across = solids.corner.x.mul(0.5);
  const cornerM = footM.add(
    vec3(toEye.y.mul(across), up, toEye.x.negate().mul(across)).mul(place.w.mul(0.1)),
  );

  const mirror = place.x.add(place.y).mod(2).mul(2).sub(1);
  const column = look.w.add(across.mul(mirror)).add(0.5).div(TREE_KINDS.length);
  const crown = texture(crowns, varying(vec2(column, up.oneMinus())));
  const albedo = linearColour(look).mul(up.mul(0.6).add(0.6));
  const color = shadeSurface(env, { albedo, normal: CROWN_NORMAL, positionM: cornerM });
  const mesh = createMesh(solids.geometry, {
    color: vec4(varying(color), crown.r),
    vertex: toClip(cornerM),
    // After the pavement, which trees can hide, and before the lights, which shine through them.
    layer: (LAYER.pavement + LAYER.lights) / 2,
    blend: 'over',
  });
  return solids.drawnInSight(env, mesh);
}
