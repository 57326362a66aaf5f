import { patchiness } from '../generate/noise';
import { closed, places, ribbon, rounded, stationsAlong, type Point } from '../geometry';

// Banks are taken every 0.05° from Statistics Canada's boundary of the metropolitan area. What
// lies between those points, and beyond that area, is approximate.

const wobbleM = (xM: number, yM: number) => 420 * (patchiness(xM, yM, 1100) - 0.5);

/** Adds bays and points. Both banks of a narrow river move together. */
const shore = (outline: Point[]): Point[] =>
  stationsAlong(closed(outline), 70).map(({ at: [xM, yM] }) => [
    xM + wobbleM(xM, yM),
    yM + wobbleM(yM, xM),
  ]);

const area = (outline: string) => shore(places(outline));
const river = (widthM: number, course: string) => shore(ribbon(rounded(places(course)), widthM));

export const WATERS = [
  // Lac Saint-Louis, and the St Lawrence down to the east end of the island
  area(`45.411,-73.9 45.428,-73.85 45.43,-73.82 45.444,-73.8 45.4475,-73.783 45.44,-73.768
    45.437,-73.75 45.435,-73.7 45.428,-73.67 45.42,-73.65 45.414,-73.625 45.422,-73.6 45.44,-73.572
    45.449,-73.55 45.47,-73.538 45.5,-73.552 45.525,-73.542 45.55,-73.526 45.6,-73.509 45.65,-73.487
    45.7,-73.479 45.7,-73.437 45.65,-73.445 45.6,-73.471 45.55,-73.504 45.5,-73.517 45.45,-73.496
    45.415,-73.51 45.401,-73.55 45.406,-73.6 45.405,-73.65 45.416,-73.68 45.409,-73.7 45.401,-73.75
    45.375,-73.78 45.352,-73.8 45.325,-73.85 45.316,-73.9 45.322,-73.95 45.342,-73.95 45.35,-73.89
    45.366,-73.855 45.386,-73.9`),
  // Lac des Deux Montagnes
  area(`45.53,-73.9 45.517,-73.89 45.495,-73.93 45.47,-73.935 45.445,-73.94 45.415,-73.965
    45.405,-74.01 45.43,-74.03 45.452,-74.09 45.475,-74.17 45.5,-74.16 45.46,-74.08 45.47,-74.01
    45.5,-73.97`),
  river(
    480, // Rivière des Prairies
    `45.46,-73.94 45.4675,-73.9 45.485,-73.868 45.517,-73.852 45.5155,-73.8 45.511,-73.772
    45.5205,-73.75 45.5475,-73.7 45.57,-73.664 45.596,-73.65 45.647,-73.6 45.675,-73.55 45.702,-73.47`,
  ),
  river(380, '45.51,-73.92 45.522,-73.88 45.517,-73.845'), // North of Île Bizard
  river(
    520, // Rivière des Mille Îles
    `45.5235,-73.9 45.56,-73.883 45.5775,-73.85 45.6135,-73.8 45.665,-73.75 45.6825,-73.7
    45.6925,-73.65 45.6895,-73.6 45.7,-73.55 45.7,-73.49`,
  ),
  river(600, '45.43,-73.97 45.402,-73.955 45.398,-73.89'), // Either side of Île Perrot
  river(700, '45.42,-74 45.385,-74 45.35,-73.985 45.33,-73.94'),
  river(1500, '45.33,-73.94 45.3,-74.03 45.28,-74.15 45.24,-74.2'), // The St Lawrence upstream
  river(950, '45.32,-73.91 45.25,-73.95 45.21,-74.05 45.235,-74.19'), // The Beauharnois canal
  river(5000, '45.24,-74.18 45.16,-74.33 45.06,-74.55'), // Lac Saint-François
  river(1600, '45.06,-74.55 45,-74.75 44.92,-75.05'),
  river(1500, '45.487,-74.16 45.51,-74.3 45.58,-74.4 45.63,-74.65 45.6,-74.95'), // The Ottawa
  river(2400, '45.69,-73.46 45.8,-73.35 45.92,-73.22 46.06,-73.13'), // The St Lawrence downstream
  river(260, '45.05,-73.33 45.3,-73.25 45.46,-73.28 45.58,-73.19 45.85,-73.15'), // The Richelieu
];

export const ISLANDS = [
  area('45.435,-73.75 45.434,-73.735 45.431,-73.735 45.431,-73.747'), // Dorval
  area('45.473,-73.538 45.458,-73.535 45.445,-73.552 45.46,-73.553'), // Nuns' Island
  area('45.526,-73.535 45.512,-73.524 45.497,-73.522 45.508,-73.538'), // Sainte-Hélène, Notre-Dame
  area('45.645,-73.46 45.61,-73.466 45.585,-73.488 45.62,-73.485'), // Boucherville
  area('45.5195,-73.752 45.5225,-73.744 45.5213,-73.743 45.518,-73.751'), // Paton
  area('45.575,-73.6615 45.583,-73.657 45.5825,-73.6555 45.5745,-73.66'), // La Visitation
  area('45.425,-73.59 45.424,-73.572 45.42,-73.572 45.42,-73.587'), // Heron Island
];
