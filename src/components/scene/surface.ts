import { exp, float, mix, positionWorld, reflect, vec3 } from 'three/tsl';
import { clearSkyCdM2 } from './clearSky';
import type { Environment, Float, Vec3 } from './Environment';
import { opticalDepth, rayTo, scatteredShare, throughAir } from './extinction';
import { landingLightLux } from './landingLight';

export interface Surface {
  /** Linear reflectance. */
  albedo: Vec3;
  /** Level ground unless given. */
  normal?: Vec3;
  /** The mesh's own position unless given. */
  positionM?: Vec3;
  /** Light of its own, or from lamps nearby. */
  glowCdM2?: Vec3;
  /** From 0 for matt to 1 for open water, which mirrors the sky at a low angle. */
  gloss?: Float;
}

/** Rough ground has facets that face a lamp however low it shines. */
const ROUGHNESS = 0.09;

function mirroredSkyCdM2(env: Environment, mirrored: Vec3): Vec3 {
  // Ripples tilt toward the eye, so water shows the sky some degrees higher than a mirror would.
  const clear = clearSkyCdM2(env, mirrored, mirrored.y.abs().mul(0.92).add(0.08));
  const glitter = env.sunOnGroundLux.mul(scatteredShare(mirrored.dot(env.sunDirection), 0.88));
  return mix(clear, env.murkCdM2, env.murk).add(glitter.mul(0.25));
}

/** Lights a surface and puts the air in front of it. Every opaque material ends in this. */
export function shadeSurface(env: Environment, surface: Surface): Vec3 {
  const { albedo, normal = vec3(0, 1, 0), positionM = positionWorld, glowCdM2, gloss } = surface;
  const ray = rayTo(env, positionM);
  const facing = normal.dot(ray.direction).negate().saturate();

  const sunLux = env.sunOnGroundLux.mul(normal.dot(env.sunDirection).max(0));
  const skyLux = env.diffuseLux.mul(normal.y.mul(0.35).add(0.65));
  const lampLux = landingLightLux(env, ray)
    .mul(facing.add(ROUGHNESS))
    .mul(exp(opticalDepth(env, ray).total.negate()));

  let cdM2: Vec3 = albedo.mul(sunLux.add(skyLux).add(lampLux)).div(Math.PI);
  if (glowCdM2) cdM2 = cdM2.add(glowCdM2);
  if (gloss) {
    // Schlick's approximation for water, held under 1 by the same ripples.
    const fresnel = float(0.02).add(facing.oneMinus().pow(5).mul(0.55));
    cdM2 = mix(cdM2, mirroredSkyCdM2(env, reflect(ray.direction, normal)), fresnel.mul(gloss));
  }
  return throughAir(env, ray, cdM2);
}
