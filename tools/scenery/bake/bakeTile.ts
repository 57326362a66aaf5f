import { RUNWAY_LENGTH_M } from '../../../src/services/airport/runway';
import type { Bounds } from '../../../src/services/airport/scenery/format';
import { luminance } from '../../../src/utils/color';
import { lerp, smoothstep } from '../../../src/utils/math';
import { WATER } from '../generate/palette';
import { srgbByte } from '../srgb';
import {
  colourGrid,
  distanceOutsideM,
  maskGrid,
  pixelSizeM,
  type Grid,
  type TilePictures,
} from '../tiles';
import { blur, coverage } from './blur';
import { MEDIAN_ALBEDO } from './imagery';

const FEATHER_M = 250;
/** Water and towns are wider than this, and shadows and single roofs are not. */
const LAND_COVER_RADIUS_M = 45;
/** Imagery would smear its own runway over the grass that is seen in the flare. */
const RUNWAY_STRIP: Bounds = { minXM: -450, maxXM: RUNWAY_LENGTH_M + 200, minYM: -280, maxYM: 200 };
const STRIP_FEATHER_M = 120;

/** Reads linear reflectance onto a grid, three numbers a pixel, with NaN in the gaps. */
type ReadAlbedo = (grid: Grid) => Promise<Float32Array>;

function shareOfImagery(albedo: Float32Array, grid: Grid): Float32Array {
  const { bounds, columns } = grid;
  const [lengthM, widthM] = pixelSizeM(grid);
  return coverage(albedo, grid, FEATHER_M).map((share, pixel) => {
    const xM = bounds.minXM + lengthM * (pixel % columns);
    const yM = bounds.minYM + widthM * Math.floor(pixel / columns);
    return share && share * smoothstep(0, STRIP_FEATHER_M, distanceOutsideM(RUNWAY_STRIP, xM, yM));
  });
}

/** Water is dark, and bluer than woods. A place that the generated scenery calls water needs less proof. */
function waterShare(red: number, green: number, blue: number, expected: number): number {
  const darkEnough = MEDIAN_ALBEDO * lerp(0.46, 0.76, expected);
  const dark = smoothstep(1.1 * darkEnough, 0.9 * darkEnough, luminance([red, green, blue]));
  // The Ottawa's water is as brown as bare soil.
  const blueEnough = lerp(0.55, 0.25, expected);
  return (
    dark *
    smoothstep(0.6, 0.72, blue / green) *
    smoothstep(blueEnough, blueEnough + 0.1, blue / red)
  );
}

/** Roofs and roads are grey, where plants and soil have little blue. */
const builtUpShare = (red: number, green: number, blue: number) =>
  smoothstep(0.5, 0.68, blue / Math.max(red, green));

async function bakeMask({ tile, mask }: TilePictures, readAlbedo: ReadAlbedo): Promise<void> {
  const grid = maskGrid(tile);
  const albedo = await readAlbedo(grid);
  const shares = shareOfImagery(albedo, grid);
  const [reds, greens, blues] = [0, 1, 2].map((band) =>
    blur(
      shares.map((_, pixel) => albedo[3 * pixel + band] || 0),
      grid,
      LAND_COVER_RADIUS_M,
    ),
  );
  shares.forEach((share, pixel) => {
    if (share === 0) return;
    const at = 4 * pixel;
    const water = waterShare(reds[pixel], greens[pixel], blues[pixel], mask[at] / 255);
    const builtUp = (1 - water) * builtUpShare(reds[pixel], greens[pixel], blues[pixel]);
    mask[at] = lerp(mask[at], 255 * water, share);
    mask[at + 1] = lerp(mask[at + 1], 255 * builtUp, share);
    mask[at + 2] *= 1 - share * water;
  });
}

async function bakeColour(
  { tile, colour, mask }: TilePictures,
  readAlbedo: ReadAlbedo,
  pixelM: number,
): Promise<void> {
  const grid = colourGrid(tile);
  const coverGrid = maskGrid(tile);
  const albedo = await readAlbedo(grid);
  // What is too small for the imagery to show is kept from the generated picture.
  const lightness = new Float32Array(colour.length / 4).map((_, pixel) => colour[4 * pixel + 1]);
  const broadLightness = blur(lightness, grid, pixelM / 2);
  shareOfImagery(albedo, grid).forEach((share, pixel) => {
    if (share === 0) return;
    // The scene adds the sky's reflection, which the satellite saw too.
    const coverRow = Math.floor((Math.floor(pixel / grid.columns) * coverGrid.rows) / grid.rows);
    const coverColumn = Math.floor(((pixel % grid.columns) * coverGrid.columns) / grid.columns);
    const water = mask[4 * (coverRow * coverGrid.columns + coverColumn)] / 255;
    for (let band = 0; band < 3; band++) {
      const land = srgbByte(albedo[3 * pixel + band]) + lightness[pixel] - broadLightness[pixel];
      const at = 4 * pixel + band;
      colour[at] = (1 - share) * colour[at] + share * ((1 - water) * land + water * WATER[band]);
    }
  });
}

/** Lays imagery with pixels of `pixelM` over a generated tile, in place. */
export async function bakeTile(
  pictures: TilePictures,
  readAlbedo: ReadAlbedo,
  pixelM: number,
): Promise<void> {
  await bakeMask(pictures, readAlbedo);
  await bakeColour(pictures, readAlbedo, pixelM);
}
