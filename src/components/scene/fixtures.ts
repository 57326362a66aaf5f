import { attribute, normalGeometry, positionGeometry, varying, vec4 } from 'three/tsl';
import { BoxGeometry, type Mesh } from 'three/webgpu';
import { airfieldFixtures } from '../../services/airport/fixtures';
import type { AirfieldLight } from '../../services/airport/lights';
import { airfieldElevationM } from '../../services/airport/runway';
import type { Environment } from './Environment';
import { createMesh, instanced, packed, toClip } from './materials';
import { shadeSurface } from './surface';

/** Masts, housings and huts: small things of a known size, by which a pilot judges height. */
export function createFixtures(env: Environment, lights: AirfieldLight[]): Mesh {
  const fixtures = airfieldFixtures(lights);
  const geometry = instanced(new BoxGeometry().translate(0, 0.5, 0), {
    foot: packed(fixtures, ({ xM, yM, baseM }) => [yM, airfieldElevationM(xM) + baseM, -xM, 0]),
    size: packed(fixtures, ({ sizeM: [along, across, up] }) => [across, up, along, 0]),
    paint: packed(fixtures, ({ albedo }) => [...albedo, 0]),
  });
  const [foot, size, paint] = ['foot', 'size', 'paint'].map(
    (name) => attribute<'vec4'>(name, 'vec4').xyz,
  );
  const positionM = foot.add(positionGeometry.mul(size));
  const color = shadeSurface(env, {
    albedo: varying(paint),
    normal: varying(normalGeometry),
    positionM: varying(positionM),
  });
  return createMesh(geometry, { color: vec4(color, 1), vertex: toClip(positionM) });
}
