import {
  atan,
  cameraProjectionMatrixInverse,
  cameraWorldMatrix,
  exp,
  hash,
  mix,
  positionGeometry,
  smoothstep,
  step,
  texture,
  varying,
  vec2,
  vec3,
  vec4,
} from 'three/tsl';
import { PlaneGeometry, type Mesh } from 'three/webgpu';
import { THRESHOLD_ELEVATION_M } from '../../services/airport/runway';
import { clearSkyCdM2 } from './clearSky';
import type { Environment, Vec3 } from './Environment';
import { scatteredShare, throughAir } from './extinction';
import { createMesh, LAYER } from './materials';

const SPACE_M = 400_000;
const SUN_RADIUS_RAD = 0.00465;
const FAR_LAND_ALBEDO = vec3(0.09, 0.085, 0.07);

/** Where a ray meets a cloud layer, in layer heights, allowing for the earth's curve. */
const overhead = (direction: Vec3) => direction.xz.div(direction.y.pow2().add(0.003).sqrt());

function cirrusCdM2(env: Environment, direction: Vec3, skyCdM2: Vec3): Vec3 {
  const place = overhead(direction);
  const combed = vec2(
    place.dot(vec2(0.9, 0.43)).mul(0.035),
    place.dot(vec2(-0.43, 0.9)).mul(0.085),
  );
  const banks = texture(env.noise, combed.mul(0.55).add(0.31)).r;
  const wisps = texture(env.noise, combed.mul(vec2(1.5, 3.7)).add(banks.mul(0.25))).r;
  const cover = smoothstep(0.5, 0.85, banks.mul(0.62).add(wisps.mul(0.38)))
    .mul(smoothstep(0.02, 0.1, direction.y))
    .mul(0.7);
  const lowSun = smoothstep(-0.06, 0.15, env.sunDirection.y);
  const phase = scatteredShare(direction.dot(env.sunDirection), 0.4);
  const lit = env.cirrusLux.mul(phase).mul(mix(0.25, 1, lowSun));
  return mix(skyCdM2, lit.add(skyCdM2.mul(0.7)), cover);
}

/** One star in each few square degrees, mostly faint. */
function starsCdM2(env: Environment, direction: Vec3): Vec3 {
  const cellRad = 0.022;
  const place = vec2(atan(direction.x.add(1e-6), direction.z.negate()), direction.y)
    .div(cellRad)
    .add(200);
  const cell = place.floor();
  const seed = cell.x.add(cell.y.mul(419));
  const centre = vec2(hash(seed), hash(seed.add(200_003)))
    .mul(0.6)
    .add(0.2);
  const missPt = place.fract().sub(centre).mul(cellRad).mul(env.focalPt);
  const peakCdM2 = hash(seed.add(400_009)).add(0.004).pow(-1).mul(0.0026);
  return vec3(0.95, 0.97, 1.1).mul(peakCdM2.mul(exp(missPt.dot(missPt).mul(-1.8))));
}

function sunCdM2(env: Environment, direction: Vec3): Vec3 {
  const offRad = direction.sub(env.sunDirection).length();
  const disc = smoothstep(SUN_RADIUS_RAD * 0.85, SUN_RADIUS_RAD * 1.15, offRad).oneMinus();
  const aureole = offRad.div(0.012).pow2().add(1).pow(-1.2).mul(6);
  return env.clearSunLux.mul(disc.mul(400).add(aureole));
}

function rainCloudCdM2(env: Environment, direction: Vec3): Vec3 {
  const rolls = texture(env.noise, overhead(direction).mul(0.05)).r.sub(0.5);
  return env.murkCdM2.mul(rolls.mul(1.5).add(direction.y.mul(0.35)).add(1));
}

/** The sky, and the land from the edge of the scenery out to the horizon. */
export function createSky(env: Environment): Mesh {
  const corner = vec4(positionGeometry.xy, 1, 1);
  const inView = cameraProjectionMatrixInverse.mul(vec4(positionGeometry.xy, 0, 1)).xyz;
  const direction = varying(cameraWorldMatrix.mul(vec4(inView, 0)).xyz).normalize();

  const clear = clearSkyCdM2(env, direction, direction.y.max(0))
    .add(starsCdM2(env, direction))
    .add(sunCdM2(env, direction));
  const sky = mix(
    rainCloudCdM2(env, direction),
    cirrusCdM2(env, direction, clear),
    exp(env.cloudDepth.negate()),
  );
  const landLux = env.sunOnGroundLux.mul(env.sunDirection.y.max(0)).add(env.diffuseLux);
  const land = FAR_LAND_ALBEDO.mul(landLux).div(Math.PI);

  const heightM = env.eyeM.y.sub(THRESHOLD_ELEVATION_M).max(1);
  const lengthM = heightM.div(direction.y.negate().max(heightM.div(SPACE_M)));
  const color = throughAir(env, { direction, lengthM }, mix(land, sky, step(0, direction.y)));
  return createMesh(new PlaneGeometry(2, 2), {
    color: vec4(color, 1),
    vertex: corner,
    layer: LAYER.sky,
  });
}
