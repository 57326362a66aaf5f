import { patchiness } from '../generate/noise';
import { distanceToLineM, place, places, points, yawOfBearing, type Point } from '../geometry';
import { uplandShare } from './relief';

export type LandUse =
  'downtown' | 'terraces' | 'suburb' | 'industry' | 'railYard' | 'park' | 'woods' | 'farm';

export const DOWNTOWN = place(45.5, -73.57);

const grid = (latDeg: number, lonDeg: number, bearingDeg: number) => ({
  at: place(latDeg, lonDeg),
  yawRad: yawOfBearing(bearingDeg),
});

/** The bearing of the cross streets. The long blocks follow the old farm lots, square to the shore. */
export const STREET_GRIDS = [
  grid(45.495, -73.725, 41), // Saint-Laurent's industrial park
  grid(45.512, -73.7, 52),
  grid(45.5, -73.755, 62),
  grid(45.49, -73.69, 37),
  grid(45.53, -73.72, 56), // Cartierville
  grid(45.54, -73.665, 33), // Ahuntsic
  grid(45.515, -73.645, 78), // Town of Mount Royal
  grid(45.555, -73.625, 33), // Villeray
  grid(45.595, -73.635, 21), // Montréal-Nord
  grid(45.585, -73.595, 38), // Saint-Léonard
  grid(45.61, -73.555, 24), // Anjou
  grid(45.54, -73.58, 30), // Rosemont
  grid(45.5, -73.572, 38), // Downtown
  grid(45.48, -73.63, 33), // Notre-Dame-de-Grâce
  grid(45.47, -73.665, 58), // Côte-Saint-Luc
  grid(45.44, -73.69, 94), // Lachine
  grid(45.432, -73.62, 62), // LaSalle
  grid(45.447, -73.755, 88), // Dorval
  grid(45.46, -73.8, 66), // Pointe-Claire
  grid(45.495, -73.81, 73), // Dollard-des-Ormeaux
  grid(45.44, -73.88, 70), // Kirkland
  grid(45.545, -73.76, 64), // Chomedey
  grid(45.585, -73.69, 47), // Pont-Viau
  grid(45.64, -73.58, 42), // Rivière-des-Prairies
  grid(45.51, -73.48, 20), // Longueuil
  grid(45.37, -73.72, 48), // Châteauguay
  grid(45.63, -73.83, 50), // The north shore
  grid(45.38, -74.03, 12), // Vaudreuil
];

/** Everything within `radiusM` of a line. */
const zone = (use: LandUse, radiusM: number, line: Point[]) => ({ use, radiusM, line });

/** Approximate. The first that holds a place decides. */
const ZONES = [
  zone('woods', 420, points('350,760 1300,760')), // The Technoparc marshes
  zone('park', 380, points('1700,620 2700,620')), // Dorval's golf course
  zone('woods', 170, points('3000,480 4100,450 4150,-400 3900,-1300')), // The belt around the far end
  zone('woods', 650, places('45.503,-73.765 45.513,-73.745')), // Bois-de-Liesse and Saraguay
  zone('woods', 1700, places('45.435,-73.945 45.46,-73.92')), // The island's west end
  zone('woods', 3000, places('45.385,-73.68 45.375,-73.65')), // Kahnawake
  zone('park', 500, places('45.56,-73.625 45.566,-73.632')), // Frédéric-Back
  zone('park', 650, places('45.562,-73.56')), // Maisonneuve
  zone('park', 330, places('45.535,-73.628')), // Jarry
  zone('park', 280, places('45.512,-73.712')), // Marcel-Laurin
  zone('railYard', 520, places('45.456,-73.685 45.477,-73.683')), // Taschereau
  zone('railYard', 300, places('45.462,-73.672 45.48,-73.668')), // Saint-Luc
  zone('downtown', 750, places('45.495,-73.578 45.506,-73.564')),
  zone('industry', 1900, points('-1300,300 -1400,-2300')), // Saint-Laurent
  zone('industry', 800, places('45.455,-73.725 45.488,-73.688 45.505,-73.665 45.533,-73.655')),
  zone('industry', 900, places('45.49,-73.76 45.48,-73.785 45.46,-73.835')),
  zone('industry', 450, places('45.518,-73.705 45.527,-73.695')),
  zone('industry', 550, places('45.575,-73.62 45.605,-73.615')),
  zone('industry', 1600, places('45.62,-73.565 45.635,-73.525')),
  zone('industry', 600, places('45.44,-73.655 45.462,-73.605')),
  zone('industry', 1100, places('45.57,-73.76 45.595,-73.725')),
  zone('industry', 500, places('45.48,-73.548 45.52,-73.548 45.55,-73.532 45.6,-73.515')), // The port
  zone('terraces', 1800, places('45.46,-73.57 45.52,-73.56 45.56,-73.54')),
  zone('terraces', 3900, places('45.46,-73.61 45.52,-73.605 45.575,-73.595')),
  zone('terraces', 1600, places('45.515,-73.675 45.55,-73.66 45.6,-73.63')),
  zone('suburb', 2500, places('45.44,-73.68 45.43,-73.61')),
  zone('suburb', 7200, places('45.46,-73.86 45.48,-73.73 45.48,-73.62 45.56,-73.69 45.63,-73.56')),
  zone('suburb', 4500, places('45.54,-73.82 45.6,-73.75')), // Laval
  zone('suburb', 5000, places('45.39,-73.54 45.48,-73.45 45.59,-73.44')), // The south shore
  zone('suburb', 2800, places('45.54,-73.92 45.64,-73.84 45.7,-73.76 45.72,-73.62 45.76,-73.44')),
  zone('suburb', 2800, places('45.36,-73.74')), // Châteauguay
  zone('suburb', 2300, places('45.375,-73.95 45.39,-74.03 45.41,-74.13')), // Île Perrot, Vaudreuil
  zone('suburb', 1300, places('45.312,-73.875')), // Beauharnois
  zone('suburb', 2600, places('45.255,-74.13')), // Valleyfield
  zone('suburb', 3200, places('45.78,-74')), // Saint-Jérôme
  zone('suburb', 3000, places('45.31,-73.27')), // Saint-Jean
  zone('suburb', 3000, places('45.03,-74.74')), // Cornwall
];

export function landUseAt(at: Point): LandUse {
  const upland = uplandShare(...at);
  if (upland > 0.3) return 'woods';
  const raggedness = 0.6 + 0.8 * patchiness(...at, 2500);
  const found = ZONES.find(({ radiusM, line }) => distanceToLineM(line, at) < radiusM * raggedness);
  if (found) return found.use;
  if (patchiness(...at, 1300) > 0.83) return 'suburb';
  return patchiness(...at, 4200) > 0.56 ? 'woods' : 'farm';
}
