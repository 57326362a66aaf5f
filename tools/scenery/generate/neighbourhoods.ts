import { contains } from '../../../src/services/airport/scenery/format';
import {
  centreOf,
  closed,
  cornersOf,
  distanceM,
  inset,
  moved,
  segmentsOf,
  stationsAlong,
  type Point,
  type Pose,
} from '../geometry';
import { landUseAt, STREET_GRIDS, type LandUse } from '../montreal/districts';
import { CITY_TILE, REGION_TILE, TILES } from '../tiles';
import { buildApartments, buildDowntown, buildSuburb, buildTerraces, type Block } from './housing';
import { buildIndustry, buildRailYard } from './industry';
import { patchiness } from './noise';
import { growWoods, layFarms, layPark } from './openLand';
import { SIGNS, SODIUM, STREET, WARM_LED, type Rgb } from './palette';
import { subdivide, territory } from './parcels';
import type { Site } from './site';

type Builder = (site: Site, block: Block) => void;

const NEIGHBOURHOOD_M = [820, 680];
const FINE_TILES = TILES.slice(0, TILES.indexOf(CITY_TILE));

const BUILDERS: Record<LandUse, Builder> = {
  downtown: buildDowntown,
  terraces: buildTerraces,
  suburb: buildSuburb,
  industry: buildIndustry,
  railYard: buildRailYard,
  park: layPark,
  woods: growWoods,
  farm: layFarms,
};

/** Land uses that have streets, with their blocks' length and width. */
const BLOCK_SIZES_M: Partial<Record<LandUse, number[]>> = {
  downtown: [160, 100],
  terraces: [250, 72],
  suburb: [230, 82],
  industry: [390, 200],
};

function coarsenessOf(outline: Point[]): number {
  if (FINE_TILES.some(({ bounds }) => outline.some((at) => contains(bounds, ...at)))) return 1;
  return outline.some((at) => contains(CITY_TILE.bounds, ...at)) ? 3 : 9;
}

/** Housing is broken up by parks, schools, shops and apartments. */
function builderOfBlock({ dice }: Site, use: LandUse, at: Point): Builder {
  const here = landUseAt(at);
  if (here === 'woods' || here === 'park') return BUILDERS[here];
  if (use !== 'suburb' && use !== 'terraces') return BUILDERS[use];
  const density = patchiness(...at, 600);
  if (density < 0.25 || dice.chance(0.03)) return layPark;
  if (density > (use === 'terraces' ? 0.7 : 0.76) || dice.chance(0.035)) return buildApartments;
  return dice.chance(0.045) ? buildIndustry : BUILDERS[use];
}

function lightMainStreets(site: Site, { outline, coarseness }: Block, colour: Rgb): void {
  const { dice } = site;
  // Each street borders two neighbourhoods, and is lit from one of them.
  for (const street of segmentsOf(closed(outline)).filter(
    ([from, to]) => from[0] + from[1] < to[0] + to[1],
  )) {
    const hasShops = dice.chance(0.3);
    for (const station of stationsAlong(street, 42)) {
      site.light({
        at: station.at,
        heightM: 10,
        colour,
        lumens: 20_000,
        candela: dice.range(300, 600),
      });
      if (!hasShops || coarseness > 1 || !dice.chance(0.25)) continue;
      site.light({
        at: moved(station, 9, 12).at,
        heightM: 6,
        colour: dice.pick(SIGNS),
        lumens: 12_000,
        candela: 250,
      });
    }
  }
}

function buildNeighbourhood(site: Site, outline: Point[], gridYawRad: number): void {
  const { dice } = site;
  const centre = centreOf(outline);
  const use = landUseAt(centre);
  const coarseness = coarsenessOf(outline);
  const blockSizeM = BLOCK_SIZES_M[use];
  if (!blockSizeM)
    return BUILDERS[use](site, { outline, yawRad: gridYawRad + Math.PI / 2, coarseness });

  const skewRad = use === 'suburb' && dice.chance(0.35) ? dice.range(-0.5, 0.5) : 0;
  const yawRad =
    gridYawRad + skewRad + (dice.chance(use === 'terraces' ? 0.8 : 0.55) ? Math.PI / 2 : 0);
  const colour = patchiness(...centre, 3000) > 0.5 ? SODIUM : WARM_LED;
  site.paint(outline, STREET, 'builtUp');
  lightMainStreets(site, { outline, yawRad, coarseness }, colour);
  for (const parcel of subdivide(dice, inset(outline, 6), yawRad, blockSizeM)) {
    const block = inset(parcel, 5.5);
    if (block.length < 3) continue;
    const build = builderOfBlock(site, use, centreOf(block));
    build(site, { outline: block, yawRad, coarseness });
    if (build === growWoods) continue;
    for (const { at } of stationsAlong(closed(block), 75 * coarseness)) {
      site.light({
        at,
        heightM: 8,
        colour,
        lumens: 5500 * coarseness,
        candela: dice.range(30, 140) * coarseness,
      });
    }
  }
}

/** Fills the whole region with fields, woods and streets. */
export function buildNeighbourhoods(site: Site): void {
  const region = cornersOf(REGION_TILE.bounds);
  const townships = site
    .scatter(region, 11_000)
    .filter((at) => STREET_GRIDS.every((grid) => distanceM(grid.at, at) > 9000))
    .map((at): Pose => ({ at, yawRad: site.dice.range(-0.7, 0.7) }));
  const grids = [...STREET_GRIDS, ...townships];
  for (const grid of grids) {
    const size = NEIGHBOURHOOD_M.map((sideM) => (townships.includes(grid) ? 1.7 * sideM : sideM));
    for (const outline of subdivide(site.dice, territory(region, grid, grids), grid.yawRad, size)) {
      buildNeighbourhood(site, outline, grid.yawRad);
    }
  }
}
