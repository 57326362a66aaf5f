import {
  CONCRETE,
  COOL_LED,
  COPPER,
  CURTAIN_WALL,
  FLAT_ROOFS,
  TAIL_LAMP,
  WARM_LED,
  WHITE_PAINT,
  type Rgb,
} from '../generate/palette';
import type { Plan } from '../generate/plan';
import { moved, place, yawOfBearing, type Point } from '../geometry';

interface Landmark {
  at: Point;
  wall: Rgb;
  glazing: number;
  /** From the ground up: length, width and height of the top. */
  tiers: number[][];
  /** How far each tier stands ahead of the one below. */
  leanM?: number;
  light: Rgb;
}

const tower = (latDeg: number, lonDeg: number, wall: Rgb, ...tiers: number[][]): Landmark => ({
  at: place(latDeg, lonDeg),
  wall,
  glazing: 1,
  tiers,
  light: TAIL_LAMP,
});

/** Heights are from Wikipedia's list of the tallest buildings in Montreal. Shapes are approximate. */
const LANDMARKS: Landmark[] = [
  tower(45.50132, -73.56913, CURTAIN_WALL[5], [90, 28, 188]), // Place Ville Marie, a cross in plan
  tower(45.50132, -73.56913, CURTAIN_WALL[5], [28, 90, 187]),
  tower(45.499, -73.567, CURTAIN_WALL[3], [50, 50, 180], [34, 50, 194], [16, 50, 205]), // 1000 de La Gauchetière
  tower(45.498, -73.572, CURTAIN_WALL[1], [38, 66, 199], [5, 12, 226.5]), // 1250 René-Lévesque
  tower(45.502, -73.563, CURTAIN_WALL[2], [46, 46, 190]), // Tour de la Bourse
  {
    // The Olympic tower
    at: place(45.56, -73.552),
    wall: WHITE_PAINT,
    glazing: 0,
    tiers: [
      [95, 80, 35],
      [70, 55, 70],
      [52, 40, 105],
      [44, 32, 135],
      [42, 30, 165],
    ],
    leanM: 15,
    light: COOL_LED,
  },
  {
    at: place(45.558, -73.552),
    wall: WHITE_PAINT,
    glazing: 0,
    tiers: [
      [280, 230, 35],
      [200, 150, 52],
    ],
    light: COOL_LED,
  },
  // Saint Joseph's Oratory and its dome
  {
    at: place(45.492, -73.617),
    wall: CONCRETE,
    glazing: 0,
    tiers: [
      [65, 105, 38],
      [40, 40, 58],
    ],
    light: WARM_LED,
  },
  {
    at: place(45.492, -73.617),
    wall: COPPER,
    glazing: 0,
    tiers: [
      [37, 37, 72],
      [28, 28, 81],
      [16, 16, 87],
      [5, 5, 97],
    ],
    light: WARM_LED,
  },
  // The mast on Mount Royal
  {
    at: place(45.5056, -73.5922),
    wall: CONCRETE,
    glazing: 0,
    tiers: [[5, 5, 110]],
    light: TAIL_LAMP,
  },
];

export function buildLandmarks(plan: Plan): void {
  for (const { at, wall, glazing, tiers, leanM = 0, light } of LANDMARKS) {
    const base = { at, yawRad: yawOfBearing(213) };
    let raisedM = 0;
    tiers.forEach(([lengthM, widthM, topM], tier) => {
      const roof = glazing > 0 ? FLAT_ROOFS[0] : wall;
      plan.landmarks.push({
        ...moved(base, tier * leanM, 0),
        lengthM,
        widthM,
        heightM: topM - raisedM,
        raisedM,
        wall,
        roof,
        glazing,
      });
      raisedM = topM;
    });
    plan.lamps.push({ at, heightM: raisedM + 4, colour: light, lumens: 0, candela: 2000 });
  }
}
