import {
  closed,
  distanceM,
  encloses,
  inset,
  moved,
  segmentsOf,
  stationsAlong,
  type Point,
} from '../geometry';
import { DOWNTOWN } from '../montreal/districts';
import {
  BRICK,
  CLADDING,
  CURTAIN_WALL,
  FLAT_ROOFS,
  GARDENS,
  LAWNS,
  SHINGLES,
  YARDS,
} from './palette';
import { subdivide } from './parcels';
import { footprintIn, type Site } from './site';

/** The land between streets. `coarseness` is 1 where single houses show, and more farther out. */
export interface Block {
  outline: Point[];
  yawRad: number;
  coarseness: number;
}

const SUBURB = {
  lotM: 17,
  frontageShare: 0.7,
  depthM: 10,
  setbackM: 7,
  heightsM: [5, 8],
  roofRiseM: 2.2,
  roofs: SHINGLES,
  treeSpacingM: 23,
};
/** Montreal's flat-roofed duplexes and triplexes, wall to wall. */
const TERRACES = {
  lotM: 16,
  frontageShare: 0.93,
  depthM: 14,
  setbackM: 4,
  heightsM: [7, 11],
  roofRiseM: 0,
  roofs: FLAT_ROOFS,
  treeSpacingM: 30,
};

const houses =
  (style: typeof SUBURB) =>
  (site: Site, { outline, coarseness }: Block) => {
    const { dice } = site;
    const lotM = style.lotM * coarseness;
    site.paint(outline, dice.pick(GARDENS));
    const frontages = segmentsOf(closed(outline)).filter(([from, to]) => distanceM(from, to) > 85);
    for (const station of frontages.flatMap((frontage) => stationsAlong(frontage, lotM))) {
      const pose = moved(station, 0, style.setbackM + style.depthM / 2);
      if (!encloses(outline, pose.at)) continue;
      site.build({
        ...pose,
        lengthM: lotM * style.frontageShare * dice.range(0.85, 1.05),
        widthM: style.depthM * Math.sqrt(coarseness) * dice.range(0.85, 1.25),
        heightM: dice.range(style.heightsM[0], style.heightsM[1]),
        wall: dice.pick(BRICK),
        roofRiseM: style.roofRiseM,
        roof: dice.pick(style.roofs),
        glazing: 0.5,
      });
    }
    const leafiness = dice.range(0.75, 1.3);
    for (const at of site.scatter(outline, style.treeSpacingM * leafiness * coarseness))
      site.plant(at);
  };

export const buildSuburb = houses(SUBURB);
export const buildTerraces = houses(TERRACES);

export function buildApartments(site: Site, { outline, yawRad }: Block): void {
  const { dice } = site;
  site.paint(outline, dice.pick(dice.chance(0.5) ? LAWNS : YARDS));
  const storeys = dice.chance(0.14) ? dice.range(8, 18) : dice.range(3.5, 6);
  for (const lot of subdivide(dice, outline, yawRad, [75, 70])) {
    const footprint = footprintIn(lot, yawRad, 9);
    if (!footprint) continue;
    site.build({
      ...footprint,
      widthM: Math.min(footprint.widthM, dice.range(18, 30)),
      heightM: 3 * Math.round(storeys * dice.range(0.7, 1.15)),
      wall: dice.pick(dice.chance(0.6) ? BRICK : CLADDING),
      roof: dice.pick(FLAT_ROOFS),
      glazing: 0.8,
    });
  }
  for (const { at } of stationsAlong(closed(outline), 35)) site.plant(at);
}

export function buildDowntown(site: Site, { outline, yawRad }: Block): void {
  const { dice } = site;
  site.paint(outline, dice.pick(YARDS));
  for (const lot of subdivide(dice, inset(outline, 2), yawRad, [50, 45])) {
    const footprint = footprintIn(lot, yawRad, 5);
    const centrality = Math.exp(-((distanceM(lot[0], DOWNTOWN) / 800) ** 2));
    const heightM = 15 + (25 + 120 * centrality) * dice.next() ** 3;
    if (footprint)
      site.build({
        ...footprint,
        heightM,
        wall: dice.pick(CURTAIN_WALL),
        roof: dice.pick(FLAT_ROOFS),
        glazing: 1,
      });
  }
}
