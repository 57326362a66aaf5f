import { exp, luminance, normalize, sqrt, texture3D, vec3 } from 'three/tsl';
import type { Environment, Float, Vec3 } from './Environment';
import { SKY_VIEW_SIZE } from './skyView';

const NIGHT_ZENITH_CD_M2 = vec3(0.0022, 0.0034, 0.0085);
const CITY_GLOW_CD_M2 = vec3(0.034, 0.023, 0.016);

/** The sky above the haze, on the bearing of `direction`, where `up` is the elevation's sine. */
export function clearSkyCdM2(env: Environment, direction: Vec3, up: Float): Vec3 {
  const bearingCosine = normalize(direction.xz.add(1e-6)).dot(normalize(env.sunDirection.xz));
  const [columns, rows] = SKY_VIEW_SIZE;
  const cell = vec3(
    sqrt(sqrt(bearingCosine.oneMinus().max(0).mul(0.5))).mul(columns - 1),
    sqrt(up).mul(rows - 1),
    env.skyViewRow,
  );
  const perLux = texture3D(env.skyView, cell.add(0.5).div(vec3(...SKY_VIEW_SIZE))).rgb;
  const night = NIGHT_ZENITH_CD_M2.add(CITY_GLOW_CD_M2.mul(exp(up.mul(-19))));
  return perLux.mul(luminance(env.clearSkyLux)).add(night);
}
