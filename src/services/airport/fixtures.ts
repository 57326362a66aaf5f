import type { Rgb } from '../../utils/color';
import type { AirfieldLight } from './lights';
import { GLIDE_PATH_ORIGIN_X_M } from './runway';

/** A box on or above the airfield, square to the runway. */
export interface Fixture {
  xM: number;
  yM: number;
  baseM: number;
  /** Along the runway, across it, and up. */
  sizeM: readonly [number, number, number];
  albedo: Rgb;
}

const ORANGE: Rgb = [0.6, 0.13, 0.02];
const WHITE: Rgb = [0.7, 0.7, 0.68];
const YELLOW: Rgb = [0.65, 0.45, 0.03];
const STEEL: Rgb = [0.3, 0.3, 0.3];

/** Each lamp has its housing just behind it; an approach lamp also has its length of crossbar. */
function housing({ system, xM, yM, heightM }: AirfieldLight): Fixture[] {
  const place = { xM: xM + 0.5, yM, baseM: 0 };
  if (system === 'papi') return [{ ...place, baseM: 0.5, sizeM: [0.9, 1.1, 0.5], albedo: ORANGE }];
  if (system === 'edge') return [{ ...place, sizeM: [0.14, 0.14, heightM], albedo: YELLOW }];
  if (system !== 'approach') return [];
  const crossbar: Fixture = {
    ...place,
    baseM: heightM - 0.3,
    sizeM: [0.15, 1.55, 0.15],
    albedo: ORANGE,
  };
  if (yM !== 0) return [crossbar, { ...place, sizeM: [0.07, 0.07, heightM - 0.3], albedo: STEEL }];
  return [crossbar, { ...place, sizeM: [0.25, 0.25, heightM - 0.3], albedo: ORANGE }];
}

/** The glideslope transmitter's banded mast and hut, abeam the aiming point. */
function glideslopeSite(): Fixture[] {
  const [xM, yM] = [GLIDE_PATH_ORIGIN_X_M, 125];
  const banded = (count: number, fixture: (i: number) => Omit<Fixture, 'albedo'>) =>
    Array.from({ length: count }, (_, i) => ({ ...fixture(i), albedo: i % 2 ? WHITE : ORANGE }));
  return [
    ...banded(7, (i) => ({ xM, yM, baseM: 2 * i, sizeM: [0.6, 0.6, 2] })),
    ...banded(3, (i) => ({ xM: xM + 5, yM: yM + 2 + 1.3 * i, baseM: 0, sizeM: [3, 1.3, 2.6] })),
  ];
}

export const airfieldFixtures = (lights: AirfieldLight[]): Fixture[] => [
  ...lights.flatMap(housing),
  ...glideslopeSite(),
];
