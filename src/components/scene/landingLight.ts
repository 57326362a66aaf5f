import { exp, vec3 } from 'three/tsl';
import { RAD_PER_DEG } from '../../utils/units';
import type { Environment, Float, Vec3 } from './Environment';
import type { Ray } from './extinction';

/** Below the nose, so that it lights the aiming point on approach and the runway in the flare. */
export const LANDING_LIGHT_DIP_RAD = 4.5 * RAD_PER_DEG;

const CANDELA = 170_000;
const HALF_WIDTH_RAD = 9 * RAD_PER_DEG;
const COLOR = vec3(1.12, 0.98, 0.8);
/** The lamps are on the wings, so their beams cross the line of sight only from here on. */
const BEAM_ENTRY_M = 60;
const BACKSCATTER_PER_SR = 0.004;

function candelaToward(env: Environment, direction: Vec3): Vec3 {
  const offAxisSquared = direction
    .dot(env.beamDirection)
    .oneMinus()
    .mul(2 / HALF_WIDTH_RAD ** 2);
  const spill = offAxisSquared.mul(0.25).add(1).pow(-2).mul(0.05);
  return COLOR.mul(exp(offAxisSquared.negate()).add(spill).mul(CANDELA));
}

/** On a surface that faces the lamps, before the air takes its share. */
export const landingLightLux = (env: Environment, { direction, lengthM }: Ray): Vec3 =>
  candelaToward(env, direction).div(lengthM.mul(lengthM).add(BEAM_ENTRY_M ** 2));

/** The beam's own light, sent back by the droplets along a ray. */
export function landingLightGlowCdM2(env: Environment, ray: Ray, eyeAboveFog: Float): Vec3 {
  const dropletsPerM = env.hazePerM.add(env.fogExtraPerM.mul(eyeAboveFog.oneMinus()));
  const litPerM = ray.lengthM.div(ray.lengthM.add(BEAM_ENTRY_M)).div(BEAM_ENTRY_M);
  const returned = dropletsPerM.div(dropletsPerM.mul(2 * BEAM_ENTRY_M).add(1));
  return candelaToward(env, ray.direction).mul(returned.mul(litPerM).mul(BACKSCATTER_PER_SR));
}
