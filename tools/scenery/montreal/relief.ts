import type { GroundElevation } from '../../../src/services/airport/runway';
import { smoothstep } from '../../../src/utils/math';
import { patchiness } from '../generate/noise';
import { place, type Point } from '../geometry';

const spot = (latDeg: number, lonDeg: number, altM: number) => ({
  at: place(latDeg, lonDeg),
  altM,
});

/** Approximate heights of the plain and its waters. */
const SPOT_HEIGHTS = [
  spot(45.475, -73.745, 32), // The airport
  spot(45.505, -73.705, 33), // Saint-Laurent
  spot(45.535, -73.665, 30), // Ahuntsic
  spot(45.57, -73.615, 42), // Saint-Michel
  spot(45.605, -73.57, 42), // Anjou
  spot(45.535, -73.6, 58), // The Plateau
  spot(45.478, -73.635, 55), // Notre-Dame-de-Grâce
  spot(45.5, -73.56, 22), // Downtown
  spot(45.52, -73.52, 8), // The harbour
  spot(45.45, -73.52, 10), // La Prairie basin
  spot(45.64, -73.46, 6), // Boucherville
  spot(45.42, -73.7, 21), // Lachine
  spot(45.425, -73.78, 21), // Lac Saint-Louis
  spot(45.37, -73.85, 21),
  spot(45.46, -74, 22), // Lac des Deux Montagnes
  spot(45.52, -73.78, 20), // Rivière des Prairies
  spot(45.6, -73.645, 12),
  spot(45.58, -73.76, 35), // Laval
];

interface Hill {
  at: Point;
  summitAltM: number;
  radiusM: number;
}

const hill = (latDeg: number, lonDeg: number, summitAltM: number, radiusM: number): Hill => ({
  at: place(latDeg, lonDeg),
  summitAltM,
  radiusM,
});

/** Mount Royal's three summits are from SRTM contours. The other hills are approximate. */
const HILLS = [
  hill(45.506, -73.5912, 232.5, 1500),
  hill(45.5078, -73.6059, 212, 1400),
  hill(45.4918, -73.6072, 202, 1400),
  hill(45.5, -74.04, 245, 3500), // The Oka hills
  hill(45.52, -74.1, 200, 3500),
  hill(45.45, -74.3, 220, 5000), // Rigaud
  hill(45.55, -73.32, 218, 2500), // Saint-Bruno
  hill(45.555, -73.16, 410, 3000), // Saint-Hilaire
  hill(45.48, -73.05, 380, 3000), // Rougemont
  hill(45.01, -73.79, 340, 11_000), // Covey Hill
  hill(44.75, -74.0, 800, 24_000), // The Adirondacks
];

function plainAltM(xM: number, yM: number): number {
  let sum = 0;
  let weights = 0;
  for (const { at, altM } of SPOT_HEIGHTS) {
    const weight = 1 / ((xM - at[0]) ** 2 + (yM - at[1]) ** 2 + 2000 ** 2) ** 2;
    sum += weight * altM;
    weights += weight;
  }
  return sum / weights;
}

/** How far up a hill a point is, from 0 at its foot to 1 at its summit. */
function climb({ at, radiusM }: Hill, xM: number, yM: number): number {
  const reach = ((xM - at[0]) ** 2 + (yM - at[1]) ** 2) / radiusM ** 2;
  if (reach >= 1) return 0;
  return (1 - reach) ** (1.2 + 2.4 * patchiness(xM, yM, radiusM / 2));
}

/** The Laurentians rise about 35 km to the north-west, which is the pilot's right. */
const laurentianShare = (xM: number, yM: number) =>
  smoothstep(33_000, 55_000, yM + 6000 * Math.sin(xM / 9000));

/** From 0 on the plain to 1 on the heights, which are wooded. */
export const uplandShare = (xM: number, yM: number): number =>
  HILLS.reduce((most, each) => Math.max(most, climb(each, xM, yM)), laurentianShare(xM, yM));

export const generatedElevationM: GroundElevation = (xM, yM) => {
  const plainM = plainAltM(xM, yM);
  const upland = laurentianShare(xM, yM);
  let riseM = upland > 0 ? upland * 520 * patchiness(xM, yM, 9000) : 0;
  for (const each of HILLS)
    riseM = Math.max(riseM, (each.summitAltM - plainM) * climb(each, xM, yM));
  return plainM + riseM;
};
