import { bisect } from '../../utils/math';
import { EDGE_LIGHT, stepShare } from '../airport/photometry';
import { CLEAR_VISIBILITY_M, KOSCHMIEDER, type Air } from './air';
import { CONDITION_RANGES, type SimConditions } from './conditions';
import { illuminate } from './illumination';
import { sunAt } from './sun';

const CLOUD_DEPTH_BY_RAIN = [0, 14, 26, 44];

/** The faintest light that a pilot sees against a background, by ICAO's relation for RVR. */
export function thresholdLux(backgroundCdM2: number): number {
  const level = Math.log10(Math.max(1, backgroundCdM2));
  return Math.max(8e-7, 10 ** (0.57 * level + 0.05 * level ** 2 - 6.66));
}

/** Allard's law, solved for the extinction at which a light is just seen from a distance. */
const extinctionToHide = (candela: number, distanceM: number, limitLux: number) =>
  Math.log(candela / (limitLux * distanceM ** 2)) / distanceM;

/** Allard's law, solved for the distance at which a light is just seen. */
export const lightRangeM = (candela: number, extinctionPerM: number, limitLux: number): number =>
  bisect(
    (distanceM) => extinctionToHide(candela, distanceM, limitLux) - extinctionPerM,
    1,
    1e5,
    32,
  );

const thresholdIn = (air: Air) => thresholdLux(illuminate(air).backgroundCdM2);

/** The air for some conditions. Ground fog is as thick as hides the edge lights at the RVR. */
export function airFor(conditions: SimConditions): Air {
  const { visibilityM, rvrM } = conditions;
  const sun = sunAt(conditions.timeOfDay);
  const clear = visibilityM >= CONDITION_RANGES.visibilityM.max;
  const hazePerM = KOSCHMIEDER / (clear ? CLEAR_VISIBILITY_M : visibilityM);
  const air = {
    sunElevationDeg: sun.elevationDeg,
    sunBearingDeg: sun.bearingDeg,
    hazePerM,
    fogPerM: hazePerM,
    fogTopM: conditions.fogTopM,
    cloudDepth: CLOUD_DEPTH_BY_RAIN[conditions.rain],
  };
  // The fog dims its own background, which moves the threshold a little: a few rounds settle it.
  for (let round = 0; conditions.groundFog && round < 5; round++) {
    const hidingPerM = extinctionToHide(EDGE_LIGHT.candela, rvrM, thresholdIn(air));
    air.fogPerM = Math.max(hazePerM, KOSCHMIEDER / rvrM, hidingPerM);
  }
  return air;
}

/** How far down the runway its markings or its edge lights are seen, whichever is farther. */
export function runwayVisualRangeM(conditions: SimConditions): number {
  const air = airFor(conditions);
  const candela = EDGE_LIGHT.candela * stepShare('edge', conditions);
  const lightsM = candela > 0 ? lightRangeM(candela, air.fogPerM, thresholdIn(air)) : 0;
  return Math.round(Math.max(KOSCHMIEDER / air.fogPerM, lightsM));
}
