import { FULL_LAMPLIGHT_LUX } from '../../../src/services/airport/scenery/format';
import { disc, moved, rectangle, type Point } from '../geometry';
import {
  colourGrid,
  distanceOutsideM,
  maskGrid,
  pixelSizeM,
  type Grid,
  type TileLayout,
  type TilePictures,
} from '../tiles';
import { srgbByte } from '../srgb';
import { Painter } from './Painter';
import { FIELDS, shaded, type Rgb } from './palette';
import type { Box, Lamp, Plan, Tree } from './plan';

const COVER_COLOURS: Record<string, Rgb> = {
  water: [255, 0, 0],
  builtUp: [0, 255, 0],
  open: [0, 0, 0],
};
const SHADOW: Rgb = [16, 20, 30];
/** Where the top of a 1 m post throws its shadow late on a November morning. */
const SHADOW_PER_M: Point = [-1.1, 1.45];
/**
 * From the final, the ground is seen at a grazing angle, and walls and trees hide much of it. So
 * what is too small to be a solid in the scene is painted leaning away from the pilot, by this
 * much for each metre of its height.
 */
const LEAN_PER_M: Point = [2.4, 0];
/** The walls that face the final are in shade. */
const SHADED_WALL_GAIN = 0.66;
const MAX_THING_REACH_M = 300;

const shifted = (outline: Point[], perM: Point, heightM: number): Point[] =>
  outline.map(([xM, yM]) => [xM + perM[0] * heightM, yM + perM[1] * heightM]);

/** The outline that a convex shape covers as it slides. */
function swept(outline: Point[], perM: Point, heightM: number): Point[] {
  const leads = (i: number) => {
    const [from, to] = [outline[i % outline.length], outline[(i + 1) % outline.length]];
    return (to[1] - from[1]) * perM[0] > (to[0] - from[0]) * perM[1];
  };
  const far = shifted(outline, perM, heightM);
  return outline.flatMap((near, i) => {
    const [before, after] = [leads(i + outline.length - 1), leads(i)].map((lead) =>
      lead ? far[i] : near,
    );
    return before === after ? [before] : [before, after];
  });
}

const footprintOf = (box: Box) => rectangle(box, box.lengthM, box.widthM);
const crownOf = ({ at, heightM, kind }: Tree) =>
  disc(at, heightM * (kind === 'conifer' ? 0.2 : 0.34), 6);
const opacityOf = ({ kind }: Tree) => (kind === 'conifer' || kind === 'leafy' ? 0.9 : 0.6);

function paintLeaning(painter: Painter, thing: Box | Tree): void {
  if ('kind' in thing) {
    const crown = swept(crownOf(thing), LEAN_PER_M, 0.8 * thing.heightM);
    return painter.fill(crown, shaded(thing.colour, 0.9), opacityOf(thing));
  }
  const footprint = footprintOf(thing);
  painter.fill(swept(footprint, LEAN_PER_M, thing.heightM), shaded(thing.wall, SHADED_WALL_GAIN));
  painter.fill(shifted(footprint, LEAN_PER_M, thing.heightM), thing.roof);
}

function paintColour(plan: Plan, solids: Set<Box | Tree>, grid: Grid): Uint8ClampedArray {
  const painter = new Painter(grid, FIELDS[2]);
  for (const { outline, colour, opacity } of plan.patches) painter.fill(outline, colour, opacity);

  const [pixelLengthM, pixelWidthM] = pixelSizeM(grid);
  const shows = (thing: Box | Tree) =>
    distanceOutsideM(grid.bounds, ...thing.at) < MAX_THING_REACH_M &&
    thing.heightM * ('kind' in thing ? thing.heightM : thing.lengthM) >
      (pixelLengthM * pixelWidthM) / 3;
  const things = [
    ...plan.structures.map(([main]) => main),
    ...plan.landmarks,
    ...plan.trees,
  ].filter(shows);
  for (const thing of things) {
    if ('kind' in thing) {
      const crown = crownOf({
        ...thing,
        at: moved({ at: thing.at, yawRad: 0 }, 0, 0.3 * thing.heightM).at,
      });
      if (solids.has(thing))
        painter.fill(
          swept(crown, SHADOW_PER_M, 0.6 * thing.heightM),
          SHADOW,
          0.3 * opacityOf(thing),
        );
    } else if (!thing.raisedM)
      painter.fill(swept(footprintOf(thing), SHADOW_PER_M, thing.heightM), SHADOW, 0.42);
  }
  const farthestFirst = things
    .filter((thing) => !solids.has(thing))
    .sort((a, b) => b.at[0] - a.at[0]);
  for (const thing of farthestFirst) paintLeaning(painter, thing);
  return painter.pixels();
}

/** Lux on the ground. Each lamp makes a Gaussian pool about as wide as it is high. */
function lamplight(lamps: Lamp[], grid: Grid): Float32Array {
  const { bounds, columns, rows } = grid;
  const [pixelLengthM, pixelWidthM] = pixelSizeM(grid);
  const lux = new Float32Array(columns * rows);
  for (const { at, heightM, lumens } of lamps) {
    const column = (at[0] - bounds.minXM) / pixelLengthM - 0.5;
    const row = (at[1] - bounds.minYM) / pixelWidthM - 0.5;
    const along = Math.max(0.45, (0.75 * heightM) / pixelLengthM);
    const across = Math.max(0.45, (0.75 * heightM) / pixelWidthM);
    const peakLux = lumens / (2 * Math.PI * along * pixelLengthM * across * pixelWidthM);
    for (
      let j = Math.max(0, Math.ceil(row - 3 * across));
      j < Math.min(rows, row + 3 * across);
      j++
    ) {
      for (
        let i = Math.max(0, Math.ceil(column - 3 * along));
        i < Math.min(columns, column + 3 * along);
        i++
      ) {
        lux[j * columns + i] +=
          peakLux * Math.exp(-(((i - column) / along) ** 2 + ((j - row) / across) ** 2) / 2);
      }
    }
  }
  return lux;
}

function paintMask(plan: Plan, grid: Grid): Uint8ClampedArray {
  const painter = new Painter(grid, COVER_COLOURS.open);
  for (const { outline, cover } of plan.patches)
    if (cover) painter.fill(outline, COVER_COLOURS[cover]);
  const pixels = painter.pixels();
  lamplight(plan.lamps, grid).forEach(
    (lux, i) => (pixels[4 * i + 2] = srgbByte(lux / FULL_LAMPLIGHT_LUX)),
  );
  return pixels;
}

/** `solids` will stand in the scene, so only their shadows are painted. */
export const paintTile = (plan: Plan, solids: Set<Box | Tree>, tile: TileLayout): TilePictures => ({
  tile,
  colour: paintColour(plan, solids, colourGrid(tile)),
  mask: paintMask(plan, maskGrid(tile)),
});
