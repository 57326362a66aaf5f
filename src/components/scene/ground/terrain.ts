import { attribute, float, mix, smoothstep, texture, userData, vec2, vec3, vec4 } from 'three/tsl';
import {
  BufferAttribute,
  BufferGeometry,
  InterleavedBuffer,
  InterleavedBufferAttribute,
  Vector4,
  type Mesh,
  type Texture,
} from 'three/webgpu';
import { FLOATS_PER_VERTEX, FULL_LAMPLIGHT_LUX } from '../../../services/airport/scenery/format';
import type { Scenery } from '../../../services/airport/scenery/readScenery';
import type { Environment, Vec3, Vec4 } from '../Environment';
import { createMesh, toClip } from '../materials';
import { shadeSurface } from '../surface';
import { LAMPLIGHT_TINT } from './lamps';

interface Pictures {
  colours: Texture[];
  masks: Texture[];
  grain: Texture;
}

/** The grain repeats at these sizes: tufts for the flare, and worn patches for short final. */
const TUFTS_M = 9;
const PATCHES_M = 135;
/** On a coarse tile the patches grow to this share of its width, and stand in for roofs. */
const PATCHES_PER_TILE = 1 / 40;
/** From the final, houses, hedges and trees hide most of the lamplit ground. */
const LIT_GROUND_IN_VIEW = 0.22;

/** A value from the `userData` of the mesh being drawn. three's types leave its kind open. */
const ofTile = (name: string, type: 'vec4' | 'texture') => userData(name, type) as unknown as Vec4;

function terrainColor(env: Environment, positionM: Vec3, normal: Vec3, grain: Texture) {
  const placeM = vec2(positionM.z.negate(), positionM.x);
  const frame = ofTile('frame', 'vec4');
  const getUV = () => placeM.sub(frame.xy).div(frame.zw);
  const colour = ofTile('colour', 'texture').context({ getUV }).rgb;
  const mask = ofTile('mask', 'texture').context({ getUV });
  const [water, builtUp, lamplight] = [smoothstep(0.1, 0.6, mask.r), mask.g, mask.b];

  const patchesM = frame.w.mul(PATCHES_PER_TILE).max(PATCHES_M);
  const [tufts, patches] = [float(TUFTS_M), patchesM].map((sizeM) =>
    texture(grain, placeM.div(sizeM)).rgb.sub(0.5),
  );
  const roughness = mix(2.6, patchesM.div(PATCHES_M).min(4), builtUp).mul(water.oneMinus());
  const albedo = colour.mul(tufts.add(patches.mul(0.7)).mul(roughness).add(1).max(0.2));

  // Far away, the lamps themselves merge into the glow.
  const farGlow = mix(1, 3, smoothstep(6000, 20_000, positionM.distance(env.eyeM)));
  const lampLux = lamplight
    .mul(FULL_LAMPLIGHT_LUX * LIT_GROUND_IN_VIEW)
    .mul(farGlow)
    .mul(env.cityLights);
  return shadeSurface(env, {
    albedo: albedo.mul(env.wetness.mul(-0.25).add(1)),
    normal: mix(normal, vec3(0, 1, 0), water).normalize(),
    positionM,
    glowCdM2: albedo.mul(LAMPLIGHT_TINT).mul(lampLux).div(Math.PI),
    // Cat's-paws of wind dull the water in patches.
    gloss: water.mul(patches.g.mul(2.5).add(0.95)).saturate(),
  });
}

/** One draw for each tile. They share a material, which takes its pictures from the mesh. */
export function createTerrain(
  env: Environment,
  { terrain, tiles }: Scenery,
  pictures: Pictures,
): Mesh[] {
  const vertices = new InterleavedBuffer(terrain.vertices, FLOATS_PER_VERTEX);
  const place = attribute<'vec3'>('position', 'vec3');
  const slope = attribute<'vec2'>('slope', 'vec2');
  const positionM = vec3(place.y, place.z, place.x.negate());
  const normal = vec3(slope.y.negate(), 1, slope.x);
  const template = createMesh(new BufferGeometry(), {
    color: vec4(terrainColor(env, positionM.toVarying(), normal.toVarying(), pictures.grain), 1),
    vertex: toClip(positionM),
  });

  let corner = 0;
  return tiles.map(({ bounds, triangleCount }, i) => {
    const mesh = template.clone();
    const corners = terrain.triangles.slice(corner, (corner += 3 * triangleCount));
    mesh.geometry = new BufferGeometry()
      .setIndex(new BufferAttribute(corners, 1))
      .setAttribute('position', new InterleavedBufferAttribute(vertices, 3, 0))
      .setAttribute('slope', new InterleavedBufferAttribute(vertices, 2, 3));
    const { minXM, maxXM, minYM, maxYM } = bounds;
    const frame = new Vector4(minXM, minYM, maxXM - minXM, maxYM - minYM);
    mesh.userData = { frame, colour: pictures.colours[i], mask: pictures.masks[i] };
    return mesh;
  });
}
