import {
  asin,
  exp,
  float,
  mix,
  smoothstep,
  step,
  texture,
  varying,
  vec2,
  vec3,
  vec4,
} from 'three/tsl';
import type { Mesh } from 'three/webgpu';
import { PAPI_SPACING_M, type AirfieldLight } from '../../services/airport/lights';
import {
  BEAM,
  FLASH_PERIOD_S,
  LIGHT_COLORS,
  PAPI_WHITE_GAIN,
} from '../../services/airport/photometry';
import { airfieldElevationM, RUNWAY_WIDTH_M } from '../../services/airport/runway';
import { LIGHT_SYSTEMS, type LightSystem } from '../../services/weather/conditions';
import { RAD_PER_DEG } from '../../utils/units';
import type { Environment, Float, Vec3, Vec4 } from './Environment';
import { rayTo } from './extinction';
import { appearance, createLightSprites, spriteCorner, type Lamps } from './lightSprites';
import { createMesh, LAYER, toClip } from './materials';
import { Quads } from './Quads';

/** Closer together than this, the four PAPI units would merge on a phone. */
const PAPI_LEAST_GAP_PT = 3;
const PAPI_TRANSITION_RAD = (3 / 60) * RAD_PER_DEG;
const NOT_USED = -1;
const ALONE_M = 1e6;
/** Lamps nearer than this on screen run together. */
const MERGE_PT = 1.5;

type Look = [emphasis: number, halo: number, gapAcrossM: number, gapAlongM: number];

/** The gaps are to the nearest lamps of the same system. */
const LOOKS: Record<LightSystem, Look> = {
  approach: [0.85, 0.6, 1.07, 30],
  flashers: [7, 2.6, ALONE_M, ALONE_M],
  threshold: [0.9, 0.6, 2.5, ALONE_M],
  edge: [1, 1, ALONE_M, 61],
  centreline: [0.7, 0.5, ALONE_M, 15],
  touchdownZone: [0.6, 0.4, 1.5, 30],
  end: [1, 0.7, 6, ALONE_M],
  papi: [3.4, 0.25, ALONE_M, ALONE_M],
  taxiway: [0.8, 0.6, ALONE_M, 120],
};

const lightQuads = (lights: AirfieldLight[]) =>
  Quads.of(lights, (light) => {
    const { xM, yM, aimDeg, elevationDeg, halfWidthDeg, halfHeightDeg } = light;
    const { flashDelayS = NOT_USED, transitionDeg = NOT_USED } = light;
    return [
      [yM, airfieldElevationM(xM) + light.heightM, -xM, light.candela],
      [...LIGHT_COLORS[light.color], LIGHT_SYSTEMS.indexOf(light.system)],
      [aimDeg, elevationDeg, halfWidthDeg, halfHeightDeg].map((degrees) => degrees * RAD_PER_DEG),
      [light.allRound, flashDelayS, transitionDeg * RAD_PER_DEG, 0],
      LOOKS[light.system],
    ];
  });

function beamShare(beam: Vec4, toEye: Vec3, elevationRad: Float): Float {
  // Not atan, which some WebGPU drivers get wrong for a lamp dead ahead of the eye.
  const bearingRad = asin(toEye.x).add(step(toEye.z, 0).mul(Math.PI));
  const offAxis = vec2(bearingRad, elevationRad).sub(beam.xy).div(beam.zw);
  const rimsSquared = offAxis.dot(offAxis);
  const main = exp(rimsSquared.pow2().mul(-BEAM.falloff)).mul(BEAM.peak);
  const spill = exp(rimsSquared.mul(-0.12)).mul(BEAM.spill);
  return main.add(spill);
}

/** Lit if its flash fell anywhere in this frame, so none is missed at any frame rate. */
function flashShare(env: Environment, delayS: Float): Float {
  const sinceFlashS = env.timeS.sub(delayS).div(FLASH_PERIOD_S).fract().mul(FLASH_PERIOD_S);
  return mix(1, step(env.frameS, sinceFlashS).oneMinus(), step(0, delayS));
}

function airfieldLamps(env: Environment, quads: Quads): Lamps {
  const [place, tint, beam, role, look] = quads.groups;
  const { direction, lengthM } = rayTo(env, place.xyz);
  const toEye = direction.negate();
  const elevationRad = asin(toEye.y);

  const isPapi = step(0, role.z);
  const aboveRad = elevationRad.sub(role.z);
  const white = smoothstep(-PAPI_TRANSITION_RAD / 2, PAPI_TRANSITION_RAD / 2, aboveRad).mul(isPapi);
  const ptPerM = env.focalPt.div(lengthM);
  const gapPt = ptPerM.mul(PAPI_SPACING_M);
  const spread = float(PAPI_LEAST_GAP_PT).div(gapPt).sub(1).max(0).mul(isPapi);
  const outwardM = place.x.add(RUNWAY_WIDTH_M / 2).mul(spread);

  // A row's spacing shrinks with the angle between the row and the line of sight.
  const gapsPt = vec2(look.z, look.w.mul(toEye.xy.length())).mul(ptPerM);
  const merged = vec2(MERGE_PT).div(gapsPt).clamp(vec2(1), vec2(5, 12));

  return {
    positionM: place.xyz.add(vec3(outwardM, 0, 0)),
    candela: place.w
      .mul(env.lightShares.element(tint.a.round().toInt()))
      .mul(beamShare(beam, toEye, elevationRad).max(role.x))
      .mul(flashShare(env, role.y))
      .mul(mix(1, PAPI_WHITE_GAIN, white)),
    color: mix(tint.rgb, vec3(...LIGHT_COLORS.white), white),
    emphasis: look.x,
    halo: look.y,
    crowd: merged.x.mul(merged.y),
  };
}

/** Wet pavement draws each lamp out into a streak that runs toward the eye. */
function createWetStreaks(env: Environment, quads: Quads): Mesh {
  const lamps = airfieldLamps(env, quads);
  const { ray, peak } = appearance(env, lamps);
  const footM = mix(lamps.positionM, vec3(env.eyeM.x, lamps.positionM.y, env.eyeM.z), 0.05);
  const [lamp, foot] = [toClip(lamps.positionM), toClip(footM)];
  const down = foot.xy.div(foot.w).sub(lamp.xy.div(lamp.w)).mul(env.viewPt).add(1e-6).normalize();

  const strength = peak.mul(env.wetness).mul(0.05);
  const shown = step(0.002, strength);
  const lensPt = env.focalPt.mul(0.12).div(ray.lengthM);
  const halfWidthPt = lensPt.mul(2.4).add(2.4).mul(shown);
  const lengthPt = lensPt.mul(60).add(6).min(110).mul(shown);
  const { x: across, y: along } = quads.corner;
  const offsetPt = down
    .mul(along.add(1).mul(0.5).mul(lengthPt))
    .add(vec2(down.y.negate(), down.x).mul(across.mul(halfWidthPt)));

  const corner = varying(quads.corner);
  const reach = corner.y.add(1).mul(0.5).saturate();
  // The surface's texture breaks the streak up, and it widens as it nears the eye.
  const ripple = texture(
    env.noise,
    corner.mul(vec2(0.012, 0.16)).add(varying(lamps.positionM.xz.mul(0.037))),
  ).r;
  const aside = corner.x.div(reach.mul(0.5).add(0.5));
  const profile = exp(aside.pow2().mul(-5))
    .mul(smoothstep(0, 0.12, reach).mul(reach.oneMinus().pow2()))
    .mul(ripple.mul(2).pow2());
  const mesh = createMesh(quads.geometry, {
    color: vec4(varying(lamps.color.mul(strength)).mul(profile.max(0)), 1),
    vertex: spriteCorner(env, lamps.positionM, offsetPt, lengthPt),
    layer: LAYER.lights,
    blend: 'add',
  });
  mesh.onBeforeRender = () => quads.drawOnly(0, env.wetness.value > 0 ? quads.count : 0);
  return mesh;
}

export function createAirfieldLights(env: Environment, lights: AirfieldLight[]): Mesh[] {
  const overPavement = lights.filter(({ xM, system }) => xM > -50 && system !== 'papi');
  const quads = lightQuads(lights);
  return [
    createLightSprites(env, quads, airfieldLamps(env, quads)),
    createWetStreaks(env, lightQuads(overPavement)),
  ];
}
