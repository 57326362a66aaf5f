import { contains } from '../../../src/services/airport/scenery/format';
import type { Point } from '../geometry';
import { buildAirport } from '../montreal/airport';
import { buildLandmarks } from '../montreal/landmarks';
import { ISLANDS, WATERS } from '../montreal/water';
import { CITY_TILE, pixelIndexAt, REGION_TILE, type Grid } from '../tiles';
import { buildNeighbourhoods } from './neighbourhoods';
import { Painter } from './Painter';
import { LEAF_LITTER, WATER } from './palette';
import { Plan, type Patch } from './plan';
import { layRoads, layVerges } from './roads';
import { Site } from './site';

const TAKEN_MAP_PX = 4096;

function freeGroundAround(patches: Patch[]): (at: Point) => boolean {
  const [city, region] = [CITY_TILE, REGION_TILE].map(({ bounds }) => {
    const grid: Grid = { bounds, columns: TAKEN_MAP_PX, rows: TAKEN_MAP_PX };
    const painter = new Painter(grid, [0, 0, 0]);
    for (const { outline } of patches) painter.fill(outline, [255, 255, 255]);
    const pixels = painter.pixels();
    return (at: Point) => pixels[4 * pixelIndexAt(grid, at)] < 128;
  });
  return (at) => (contains(CITY_TILE.bounds, ...at) ? city(at) : region(at));
}

/** What has a known place comes first. The neighbourhoods then fill the ground that is left. */
export function planMontreal(): Plan {
  const plan = new Plan();
  const anywhere = new Site(plan);
  buildAirport(plan);
  buildLandmarks(plan);
  layVerges(anywhere);
  for (const water of WATERS) anywhere.paint(water, WATER, 'water');
  for (const island of ISLANDS) anywhere.paint(island, LEAF_LITTER[0], 'open');
  layRoads(anywhere);

  const known = plan.patches.splice(0);
  buildNeighbourhoods(new Site(plan, freeGroundAround(known)));
  for (const patch of known) plan.patches.push(patch);
  return plan;
}
