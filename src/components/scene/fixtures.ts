import { varying, vec4 } from 'three/tsl';
import type { Mesh } from 'three/webgpu';
import { airfieldFixtures } from '../../services/airport/fixtures';
import type { AirfieldLight } from '../../services/airport/lights';
import { airfieldElevationM } from '../../services/airport/runway';
import { BOX_FACES, boxFaces } from './boxFaces';
import type { Environment } from './Environment';
import { createMesh, toClip } from './materials';
import { Quads } from './Quads';
import { shadeSurface } from './surface';

/** Masts, housings and huts: small things of a known size, by which a pilot judges height. */
export function createFixtures(env: Environment, lights: AirfieldLight[]): Mesh {
  const quads = Quads.of(
    airfieldFixtures(lights),
    ({ xM, yM, baseM, sizeM: [alongM, acrossM, upM], albedo }) => [
      [yM, airfieldElevationM(xM) + baseM + upM / 2, -xM, 0],
      [acrossM / 2, upM / 2, alongM / 2, 0],
      [...albedo, 0],
    ],
    BOX_FACES,
  );
  const [centreM, halfM, paint] = quads.groups.map((group) => group.xyz);
  const { corner, normal } = boxFaces(quads, env.eyeM.sub(centreM));
  const positionM = centreM.add(corner.mul(halfM));
  const color = shadeSurface(env, {
    albedo: varying(paint),
    normal: varying(normal),
    positionM: varying(positionM),
  });
  return createMesh(quads.geometry, { color: vec4(color, 1), vertex: toClip(positionM) });
}
