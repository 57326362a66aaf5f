import { centreOf, closed, rectangle, stationsAlong } from '../geometry';
import type { Block } from './housing';
import { patchiness } from './noise';
import {
  BARE_TWIGS,
  COOL_LED,
  FIELDS,
  LATE_LEAVES,
  LAWNS,
  LEAF_LITTER,
  NEEDLES,
  ROUGH_GRASS,
} from './palette';
import { subdivide } from './parcels';
import type { Site } from './site';

/** Beyond this coarseness a tree is far smaller than a pixel. */
const MAX_TREE_COARSENESS = 3;

export function growWoods(site: Site, { outline, coarseness }: Block): void {
  const { dice } = site;
  site.paint(outline, dice.pick(LEAF_LITTER), 'open');
  const standM = 6 * coarseness ** 2 + 12;
  for (const at of site.scatter(outline, standM)) {
    site.stain(at, 0.6 * standM, dice.pick(dice.pick([NEEDLES, BARE_TWIGS, LATE_LEAVES])));
  }
  if (coarseness > MAX_TREE_COARSENESS) return;
  for (const at of site.scatter(outline, 17 * coarseness ** 1.5))
    site.plant(at, dice.range(13, 23));
}

export function layPark(site: Site, { outline, yawRad, coarseness }: Block): void {
  const { dice } = site;
  site.paint(outline, dice.pick(LAWNS), 'open');
  if (coarseness > MAX_TREE_COARSENESS) return;
  for (const at of site.scatter(outline, 70 * coarseness))
    site.stain(at, 40 * coarseness, dice.pick(ROUGH_GRASS));
  for (const at of site.scatter(outline, 16 * coarseness)) {
    if (patchiness(...at, 110) > 0.54) site.plant(at, dice.range(10, 21));
  }
  if (!dice.chance(0.2)) return;
  const pitch = rectangle({ at: centreOf(outline), yawRad }, 100, 60);
  for (const at of pitch)
    site.light({ at, heightM: 18, colour: COOL_LED, lumens: 60_000, candela: 1800 });
}

/** Quebec's long, narrow farm lots. */
export function layFarms(site: Site, { outline, yawRad, coarseness }: Block): void {
  const { dice } = site;
  for (const field of subdivide(dice, outline, yawRad, [1500, 55 * coarseness]))
    site.paint(field, dice.pick(FIELDS));
  for (const { at } of stationsAlong(closed(outline), 1700)) {
    site.light({ at, heightM: 7, colour: COOL_LED, lumens: 9000, candela: 200 });
  }
}
