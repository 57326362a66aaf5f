import type { Bounds } from '../../src/services/airport/scenery/format';
import { clamp } from '../../src/utils/math';
import type { Point } from './geometry';

export interface TileLayout {
  name: string;
  bounds: Bounds;
  /** The colour picture's width and height. */
  sizePx: number;
}

const tile = (
  name: string,
  [minXM, maxXM]: number[],
  [minYM, maxYM]: number[],
  sizePx = 2048,
): TileLayout => ({
  name,
  bounds: { minXM, maxXM, minYM, maxYM },
  sizePx,
});

// A pilot sees the ground at a grazing angle, so pixels are longer along the final than across it.
export const CITY_TILE = tile('city', [-24_000, 24_000], [-15_000, 15_000]);
export const REGION_TILE = tile('region', [-96_000, 120_000], [-96_000, 96_000], 1536);

/** Finest first. */
export const TILES = [
  tile('short-final', [-2700, 600], [-900, 900]),
  tile('inner-final', [-7800, 6000], [-2700, 2700]),
  tile('outer-final', [-18_600, -7800], [-3600, 3600]),
  CITY_TILE,
  REGION_TILE,
];

/** How far a point lies outside a rectangle. */
export const distanceOutsideM = (bounds: Bounds, xM: number, yM: number): number =>
  Math.sqrt(
    Math.max(bounds.minXM - xM, 0, xM - bounds.maxXM) ** 2 +
      Math.max(bounds.minYM - yM, 0, yM - bounds.maxYM) ** 2,
  );

const FLIGHT_PATH: Bounds = { minXM: -18_520, maxXM: 3000, minYM: 0, maxYM: 0 };

/** From the 10 NM final and the runway: what lies nearest them gets the most detail. */
export const distanceFromFinalM = (xM: number, yM: number): number =>
  distanceOutsideM(FLIGHT_PATH, xM, yM);

/** Pixels over a rectangle. Columns run along x and rows along y. */
export interface Grid {
  bounds: Bounds;
  columns: number;
  rows: number;
}

/** RGBA pixels, on `colourGrid` and `maskGrid`. */
export interface TilePictures {
  tile: TileLayout;
  colour: Uint8ClampedArray;
  mask: Uint8ClampedArray;
}

export const colourGrid = ({ bounds, sizePx }: TileLayout): Grid => ({
  bounds,
  columns: sizePx,
  rows: sizePx,
});
export const maskGrid = ({ bounds, sizePx }: TileLayout): Grid => ({
  bounds,
  columns: sizePx / 2,
  rows: sizePx * 0.75,
});

export const pixelSizeM = ({ bounds, columns, rows }: Grid): Point => [
  (bounds.maxXM - bounds.minXM) / columns,
  (bounds.maxYM - bounds.minYM) / rows,
];

/** Of the pixel that holds a point, or of the nearest. */
export function pixelIndexAt(grid: Grid, [xM, yM]: Point): number {
  const [lengthM, widthM] = pixelSizeM(grid);
  const column = clamp(Math.floor((xM - grid.bounds.minXM) / lengthM), 0, grid.columns - 1);
  const row = clamp(Math.floor((yM - grid.bounds.minYM) / widthM), 0, grid.rows - 1);
  return row * grid.columns + column;
}
