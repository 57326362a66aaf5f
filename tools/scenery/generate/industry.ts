import { closed, encloses, inset, moved, rectangle, stationsAlong, type Point } from '../geometry';
import type { Block } from './housing';
import {
  BALLAST,
  BRICK,
  CLADDING,
  CONCRETE,
  COOL_LED,
  FLAT_ROOFS,
  LAWNS,
  LEAF_LITTER,
  ROUGH_GRASS,
  SODIUM,
  WARM_LED,
  YARDS,
} from './palette';
import { patchiness } from './noise';
import { subdivide } from './parcels';
import type { Box } from './plan';
import { footprintIn, type Site } from './site';

function rooftopUnits({ dice }: Site, shed: Box): Box[] {
  const length = Math.min(7, (shed.lengthM * shed.widthM) / 1100);
  return Array.from({ length }, () => {
    const colour = dice.pick(CLADDING);
    return {
      ...moved(shed, dice.range(-0.42, 0.42) * shed.lengthM, dice.range(-0.4, 0.4) * shed.widthM),
      lengthM: dice.range(2.5, 6),
      widthM: dice.range(2, 3),
      heightM: dice.range(1.3, 2.2),
      raisedM: shed.heightM,
      wall: colour,
      roof: colour,
      glazing: 0,
    };
  });
}

/** Trailers at the docks on one side of a shed, and rows of cars on the others. */
function parkAround(site: Site, shed: Box, yard: Point[]): void {
  const { dice } = site;
  const [first, ...others] = rectangle(shed, shed.lengthM, shed.widthM);
  const row = (wall: Point[], vehicle: 'car' | 'trailer', stepM: number, outM: number) => {
    let taken = false;
    for (const station of stationsAlong(wall, stepM)) {
      if (dice.chance(0.3)) taken = !taken;
      const { at } = moved(station, 0, -outM);
      if (taken && encloses(yard, at))
        site.park({ at, yawRad: station.yawRad + Math.PI / 2 }, vehicle);
    }
  };
  row([first, others[0]], 'trailer', 4.2, 8.5);
  row(others, 'car', 2.9, 4);
  row(others, 'car', 2.9, 14);
}

/** Patched and oil-stained asphalt around a shed. */
function weather(site: Site, shed: Box): void {
  const apron = closed(rectangle(shed, shed.lengthM + 14, shed.widthM + 14));
  for (const { at } of stationsAlong(apron, 40)) site.stain(at, 9, site.dice.pick(YARDS));
}

function buildLot(site: Site, lot: Point[], { yawRad, coarseness }: Block): void {
  const { dice } = site;
  const yard = inset(lot, dice.range(2, 6));
  const footprint = footprintIn(lot, yawRad + dice.pick([0, Math.PI]), dice.range(15, 25));
  if (!footprint || dice.chance(0.06)) {
    site.paint(lot, dice.pick(ROUGH_GRASS));
    for (const at of site.scatter(lot, 22 * coarseness))
      site.stain(at, 14 * coarseness, dice.pick(LEAF_LITTER));
    for (const at of site.scatter(lot, 10 * coarseness)) {
      if (patchiness(...at, 70) > 0.55) site.plant(at, dice.range(5, 15));
    }
    return;
  }
  const isOffice = footprint.lengthM < 70 && dice.chance(0.2);
  const shed: Box = {
    ...footprint,
    heightM: isOffice ? dice.range(9, 16) : dice.range(6, 11),
    wall: dice.pick(dice.chance(0.25) ? BRICK : CLADDING),
    roof: dice.pick(FLAT_ROOFS),
    glazing: isOffice ? 1 : 0.2,
  };
  if (!site.hasRoomFor(shed)) {
    if (shed.lengthM * shed.widthM > 1500) {
      for (const part of subdivide(dice, lot, yawRad, [0.7 * shed.lengthM, 0.7 * shed.widthM + 20]))
        buildLot(site, part, { outline: lot, yawRad, coarseness });
    }
    return;
  }
  site.paint(yard, dice.pick(YARDS));
  if (coarseness === 1) weather(site, shed);
  site.build(shed, ...(coarseness === 1 ? rooftopUnits(site, shed) : []));
  if (coarseness === 1) parkAround(site, shed, yard);
  const colour = dice.pick([SODIUM, SODIUM, COOL_LED, COOL_LED, WARM_LED]);
  for (const { at } of stationsAlong(
    closed(rectangle(shed, shed.lengthM + 12, shed.widthM + 12)),
    65,
  )) {
    site.light({ at, heightM: 7, colour, lumens: 9000, candela: dice.range(60, 400) });
  }
}

export function buildIndustry(site: Site, block: Block): void {
  const { dice } = site;
  site.paint(block.outline, dice.pick(LAWNS));
  const lotSize = dice.pick([
    [95, 90],
    [130, 95],
    [120, 180],
    [190, 180],
    [150, 90],
  ]);
  for (const lot of subdivide(dice, inset(block.outline, 4), block.yawRad, lotSize))
    buildLot(site, lot, block);
  for (const { at } of stationsAlong(closed(block.outline), 16 * block.coarseness)) {
    if (dice.chance(0.55)) site.plant(at, dice.range(7, 16));
  }
}

export function buildRailYard(site: Site, { outline, yawRad }: Block): void {
  const { dice } = site;
  site.paint(outline, BALLAST, 'builtUp');
  for (const track of subdivide(dice, outline, yawRad, [450, 14])) {
    if (dice.chance(0.45))
      site.paint(inset(track, 4), dice.chance(0.7) ? dice.pick(BRICK) : CONCRETE);
  }
  for (const at of site.scatter(outline, 170))
    site.light({ at, heightM: 30, colour: SODIUM, lumens: 150_000, candela: 2500 });
}
