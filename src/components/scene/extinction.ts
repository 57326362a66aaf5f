import { exp, max, min, mix, smoothstep, texture, vec2, vec3 } from 'three/tsl';
import { THRESHOLD_ELEVATION_M } from '../../services/airport/runway';
import { HAZE_TOP_M } from '../../services/weather/air';
import { clearSkyCdM2 } from './clearSky';
import type { Environment, Float, Vec3 } from './Environment';
import { landingLightGlowCdM2 } from './landingLight';

/** A layer thins out over this share of its height, on each side of its top. */
const SOFT_TOP = 0.15;
/** Air scatters blue more than red, which tints far hills and vanishes beside any fog. */
const MOLECULAR_TINT_PER_M = vec3(-0.6e-5, 0, 1.3e-5);

/** A straight line from the eye. */
export interface Ray {
  direction: Vec3;
  lengthM: Float;
}

export function rayTo(env: Environment, positionM: Vec3): Ray {
  const offsetM = positionM.sub(env.eyeM);
  const lengthM = offsetM.length();
  return { direction: offsetM.div(lengthM), lengthM };
}

/** The metres of a ray that lie in a level layer, integrated exactly. */
function metresInLayer(env: Environment, { direction, lengthM }: Ray, topM: Float | number): Float {
  const eyeHeightM = env.eyeM.y.sub(THRESHOLD_ELEVATION_M);
  const endHeightM = eyeHeightM.add(direction.y.mul(lengthM));
  const lowM = min(eyeHeightM, endHeightM);
  const highM = max(max(eyeHeightM, endHeightM), lowM.add(0.25));
  const solidM = mix(0, topM, 1 - SOFT_TOP);
  const thinningM = mix(0, topM, 2 * SOFT_TOP);
  const columnBelowM = (heightM: Float) => {
    const intoM = heightM.sub(solidM).clamp(0, thinningM);
    return min(heightM, solidM)
      .add(intoM)
      .sub(intoM.mul(intoM).div(thinningM.mul(2)));
  };
  return columnBelowM(highM).sub(columnBelowM(lowM)).div(highM.sub(lowM)).mul(lengthM);
}

/** The one extinction model, which the sky, the ground and the lights all use. */
export function opticalDepth(env: Environment, ray: Ray) {
  const hazeM = metresInLayer(env, ray, HAZE_TOP_M);
  const haze = hazeM.mul(env.hazePerM);
  const fog = metresInLayer(env, ray, env.fogTopM).mul(env.fogExtraPerM);
  return { hazeM, haze, fog, total: haze.add(fog) };
}

/** Henyey and Greenstein's phase function, per steradian. */
export function scatteredShare(cosine: Float, asymmetry: number): Float {
  const spread = cosine.mul(-2 * asymmetry).add(1 + asymmetry ** 2);
  return spread.pow(-1.5).mul((1 - asymmetry ** 2) / (4 * Math.PI));
}

function hazeCdM2(env: Environment, direction: Vec3, opacity: Float): Vec3 {
  const lowSky = clearSkyCdM2(env, direction, direction.y.max(0).mul(0.8).add(0.02));
  // Near haze is lit by the whole sky over dark land; far haze becomes the horizon's own light.
  // After sunset it lies in the earth's shadow, and only what rises into the glow takes its colour.
  const inShadow = opacity
    .pow2()
    .mul(0.3)
    .add(smoothstep(-0.005, 0.05, direction.y).mul(0.65));
  const inSun = mix(0.3, 1, opacity.add(smoothstep(0, 0.02, direction.y)).min(1));
  const twilight = smoothstep(-0.2, -0.12, env.sunDirection.y).sub(
    smoothstep(-0.03, 0.15, env.sunDirection.y),
  );
  const skyShare = mix(inSun, inShadow, twilight);
  const clear = mix(env.diffuseLux.mul(0.5 / Math.PI), lowSky, skyShare);
  return mix(clear, env.murkCdM2.mul(direction.y.mul(0.35).add(1)), env.murk);
}

function fogCdM2(env: Environment, direction: Vec3): Vec3 {
  // From above, the layer's top shows broad billows, which flatten out toward the horizon.
  const aboveM = env.eyeM.y.sub(THRESHOLD_ELEVATION_M).sub(env.fogTopM.mul(0.7)).max(0);
  const toTopM = aboveM.div(direction.y.negate().max(0.01));
  const topM = env.eyeM.xz.add(direction.xz.mul(toTopM));
  const billow = texture(env.noise, topM.div(2600)).r.sub(0.5);
  const relief = smoothstep(0, 60, aboveM).mul(exp(toTopM.mul(env.hazePerM.add(1e-4)).negate()));
  // From inside, faint wisps drift past.
  const aheadM = env.eyeM.add(direction.mul(160));
  const wisp = texture(
    env.noise,
    vec2(aheadM.x, aheadM.y.mul(2.5)).add(aheadM.z.mul(0.2)).div(1500),
  ).r.sub(0.5);
  const even = env.fogCdM2.mul(direction.y.mul(0.35).add(wisp.mul(0.09)).add(1));
  const sunlit = env.sunOnFogLux.mul(scatteredShare(direction.dot(env.sunDirection), 0.55));
  return even.add(sunlit.mul(0.15)).mul(billow.mul(relief).mul(0.7).add(1));
}

/** What the eye gets from something at the end of a ray, as a share of the screen's white. */
export function throughAir(env: Environment, ray: Ray, sourceCdM2: Vec3): Vec3 {
  const depth = opticalDepth(env, ray);
  const hazePassed = exp(MOLECULAR_TINT_PER_M.mul(depth.hazeM).add(depth.haze).negate());
  const fogPassed = exp(depth.fog.negate());
  const passed = hazePassed.mul(fogPassed);

  // The nearer layer hides the farther: haze before fog from above, fog before haze from inside.
  const eyeAboveFog = smoothstep(
    env.fogTopM.mul(1 - SOFT_TOP),
    env.fogTopM.mul(1 + SOFT_TOP),
    env.eyeM.y.sub(THRESHOLD_ELEVATION_M),
  );
  const fogShare = mix(vec3(1), hazePassed, eyeAboveFog).mul(fogPassed.oneMinus());
  const hazeShare = passed.oneMinus().sub(fogShare);

  return sourceCdM2
    .mul(passed)
    .add(hazeCdM2(env, ray.direction, hazePassed.g.oneMinus()).mul(hazeShare))
    .add(fogCdM2(env, ray.direction).mul(fogShare))
    .add(landingLightGlowCdM2(env, ray, eyeAboveFog))
    .mul(env.exposurePerCdM2);
}
