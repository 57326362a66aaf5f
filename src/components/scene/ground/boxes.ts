import {
  cos,
  exp,
  fwidth,
  mix,
  sin,
  smoothstep,
  step,
  texture,
  varying,
  vec2,
  vec3,
  vec4,
} from 'three/tsl';
import type { Mesh, Texture } from 'three/webgpu';
import { FACADE_WINDOWS, RECORD_GROUPS } from '../../../services/airport/scenery/format';
import { BOX_FACES, boxFaces } from '../boxFaces';
import type { Environment, Float, Vec3 } from '../Environment';
import { createMesh, toClip } from '../materials';
import { shadeSurface } from '../surface';
import { LAMPLIGHT_TINT } from './lamps';
import { linearColour, scenePositionM, Solids } from './Solids';

const WINDOW_M = vec2(3.4, 3.3);
const GLASS_ALBEDO = vec3(0.035, 0.045, 0.055);
const LIT_WINDOW_CD_M2 = vec3(1.9, 1.45, 0.95);
const ROOF_GRAIN_M = 330;
/** The share of the sunlight on the ground that comes back onto a wall. */
const GROUND_BOUNCE = 0.16;

/** From a box's own axes (right, up, back) to the scene's. */
const turned = (local: Vec3, yawRad: Float): Vec3 =>
  vec3(
    local.x.mul(cos(yawRad)).sub(local.z.mul(sin(yawRad))),
    local.y,
    local.x.mul(sin(yawRad)).add(local.z.mul(cos(yawRad))),
  );

/** Buildings and vehicles. */
export function createBoxes(
  env: Environment,
  file: ArrayBuffer,
  pictures: { facades: Texture; grain: Texture },
): Mesh {
  const solids = new Solids(file, RECORD_GROUPS.boxes, BOX_FACES);
  const [place, size, wall, roof] = solids.groups;
  const yawRad = place.w.div(1000);
  const halfM = size.yzx.mul(0.05);
  const centreM = scenePositionM(place).add(vec3(0, halfM.y, 0));
  const { corner, normal } = boxFaces(solids, turned(env.eyeM.sub(centreM), yawRad.negate()));
  const localM = corner.mul(halfM);
  const cornerM = centreM.add(turned(localM, yawRad));
  const face = normal.abs();

  const seed = place.x.mul(7).add(place.y.mul(13)).mod(997);
  const aboveBaseM = localM.y.add(halfM.y);
  const bays = vec2(localM.dot(face.zyx), aboveBaseM)
    .div(WINDOW_M)
    .add(vec2(seed, seed.mul(0.37).floor()));
  const windows = texture(pictures.facades, varying(bays.div(FACADE_WINDOWS)));
  const grain = texture(
    pictures.grain,
    varying(localM.xz.div(ROOF_GRAIN_M).add(seed.mul(0.137))),
  ).g;

  // Multisampling shades a thin face at points outside it, where the height can be far below zero.
  const heightM = varying(aboveBaseM).max(0);
  // A pitched roof is drawn as the top of the walls, which is all that shows of it from the final.
  const eavesM = varying(halfM.y.mul(2).sub(roof.w.mul(0.1)));
  const isWall = varying(face.y.oneMinus()).mul(
    eavesM.sub(heightM).div(fwidth(heightM).max(1e-3)).add(0.5).saturate(),
  );
  // Sheds have windows on the ground floor alone.
  const glazing = varying(size.w.div(100)).mul(isWall);
  const glazed = smoothstep(0.1, 0.2, glazing)
    .mul(step(heightM, glazing.pow(4).mul(2000)))
    .mul(glazing.add(0.3).min(1));
  const paint = mix(varying(linearColour(roof)), varying(linearColour(wall)), isWall).mul(
    grain
      .sub(0.5)
      .mul(mix(1.6, 0.6, isWall))
      .add(1),
  );
  const albedo = mix(paint, GLASS_ALBEDO, windows.r.mul(glazed));

  const lampLux = varying(wall.w)
    .mul(mix(0.04, exp(heightM.div(-6)), isWall))
    .mul(env.cityLights);
  const bouncedLux = env.sunOnGroundLux.mul(
    env.sunDirection.y.max(0).mul(isWall).mul(GROUND_BOUNCE),
  );
  const nearbyLux = LAMPLIGHT_TINT.mul(lampLux).add(bouncedLux);
  const litWindows = LIT_WINDOW_CD_M2.mul(windows.g.mul(glazed).mul(env.cityLights));
  const color = shadeSurface(env, {
    albedo,
    normal: mix(vec3(0, 1, 0), varying(turned(normal, yawRad)), isWall.max(0.45)).normalize(),
    positionM: varying(cornerM),
    glowCdM2: albedo.mul(nearbyLux).div(Math.PI).add(litWindows),
  });
  return solids.drawnInSight(
    env,
    createMesh(solids.geometry, { color: vec4(color, 1), vertex: toClip(cornerM) }),
  );
}
