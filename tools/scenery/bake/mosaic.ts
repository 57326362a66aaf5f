import type { GeoTIFFImage } from 'geotiff';
import { clamp } from '../../../src/utils/math';
import { pixelSizeM, type Grid } from '../tiles';
import { naming } from './locations';
import type { Raster } from './openRaster';

/** Projections bend so slowly that only every so many pixels are projected. */
const LATTICE_PX = 32;
const MAX_WINDOW_PIXELS = 200e6;
const PHOTOMETRIC_YCBCR = 6;

/** What a source is read as. `isGap` finds missing data that the file does not declare. */
export interface Reading {
  bands: number;
  isGap(samples: ArrayLike<number>, at: number): boolean;
  /** From a raster's sample to the mosaic's value. */
  convert(raster: Raster): (sample: number, band: number) => number;
}

/** The source's pixel coordinates under every `LATTICE_PX`th pixel centre of a grid. */
function projectLattice(raster: Raster, level: GeoTIFFImage, grid: Grid) {
  const [lengthM, widthM] = pixelSizeM(grid);
  const [full] = raster.levels;
  const columns = Math.ceil(grid.columns / LATTICE_PX) + 1;
  const rows = Math.ceil(grid.rows / LATTICE_PX) + 1;
  const pixels = Array.from({ length: columns * rows }, (_, i) =>
    raster.toPixel([
      grid.bounds.minXM + lengthM * (LATTICE_PX * (i % columns) + 0.5),
      grid.bounds.minYM + widthM * (LATTICE_PX * Math.floor(i / columns) + 0.5),
    ]),
  );
  const xs = pixels.map(([x]) => (x * level.getWidth()) / full.getWidth());
  const ys = pixels.map(([, y]) => (y * level.getHeight()) / full.getHeight());
  const at = (values: number[], column: number, row: number) => {
    const node = Math.floor(row / LATTICE_PX) * columns + Math.floor(column / LATTICE_PX);
    const across = (column % LATTICE_PX) / LATTICE_PX;
    const down = (row % LATTICE_PX) / LATTICE_PX;
    // Each cell of the lattice is a parallelogram, very nearly.
    return (
      values[node] * (1 - across - down) + values[node + 1] * across + values[node + columns] * down
    );
  };
  return { xs, ys, at };
}

/** The coarsest overview that is still as fine as the grid. */
function levelFor({ levels, pixelM }: Raster, grid: Grid): GeoTIFFImage {
  const neededWidth = (levels[0].getWidth() * pixelM) / Math.min(...pixelSizeM(grid));
  return levels.findLast((level) => level.getWidth() >= neededWidth) ?? levels[0];
}

async function readWindow(
  level: GeoTIFFImage,
  window: number[],
  bands: number,
): Promise<ArrayLike<number>> {
  if (level.getSamplesPerPixel() < bands)
    throw new Error('imagery needs red, green and blue bands');
  if ((window[2] - window[0]) * (window[3] - window[1]) > MAX_WINDOW_PIXELS) {
    throw new Error(
      `over ${MAX_WINDOW_PIXELS / 1e6} million of its pixels fall in one tile: add overviews to it`,
    );
  }
  return level.fileDirectory.getValue('PhotometricInterpretation') === PHOTOMETRIC_YCBCR
    ? level.readRGB({ window, interleave: true })
    : level.readRasters({ window, interleave: true, samples: [0, 1, 2].slice(0, bands) });
}

const span = (values: number[], size: number) => [
  clamp(Math.floor(Math.min(...values)) - 1, 0, size),
  clamp(Math.ceil(Math.max(...values)) + 1, 0, size),
];

/** Interpolates between those of the four nearest samples that have data. Gives nothing in a gap. */
function bilinear(samples: ArrayLike<number>, hasData: Uint8Array, width: number, bands: number) {
  const result = new Float64Array(bands);
  return (x: number, y: number) => {
    if (x < 0 || x >= width || !hasData[Math.floor(y) * width + Math.floor(x)]) return undefined;
    let weights = 0;
    for (let band = 0; band < bands; band++) result[band] = 0;
    for (let corner = 0; corner < 4; corner++) {
      const cornerX = Math.floor(x - 0.5) + (corner & 1);
      const cornerY = Math.floor(y - 0.5) + (corner >> 1);
      const at = cornerY * width + cornerX;
      if (cornerX < 0 || cornerX >= width || !hasData[at]) continue;
      const weight = (1 - Math.abs(x - 0.5 - cornerX)) * (1 - Math.abs(y - 0.5 - cornerY));
      weights += weight;
      for (let band = 0; band < bands; band++) result[band] += weight * samples[bands * at + band];
    }
    for (let band = 0; band < bands; band++) result[band] /= weights;
    return result;
  };
}

/** Fills those pixels of `values` that are still NaN. */
async function fillFrom(raster: Raster, grid: Grid, reading: Reading, values: Float32Array) {
  const { bands } = reading;
  const level = levelFor(raster, grid);
  const { xs, ys, at } = projectLattice(raster, level, grid);
  const [left, right] = span(xs, level.getWidth());
  const [top, bottom] = span(ys, level.getHeight());
  if (!(right > left && bottom > top)) return;

  const samples = await readWindow(level, [left, top, right, bottom], bands);
  const hasData = new Uint8Array(samples.length / bands).map((_, i) => {
    const declaredGap =
      samples[bands * i] === raster.noData && samples[bands * i + bands - 1] === raster.noData;
    return Number(!declaredGap && !reading.isGap(samples, bands * i));
  });
  const sampleAt = bilinear(samples, hasData, right - left, bands);
  const convert = reading.convert(raster);
  for (let row = 0, start = 0; row < grid.rows; row++) {
    for (let column = 0; column < grid.columns; column++, start += bands) {
      if (!Number.isNaN(values[start])) continue;
      const sample = sampleAt(at(xs, column, row) - left, at(ys, column, row) - top);
      for (let band = 0; sample && band < bands; band++)
        values[start + band] = convert(sample[band], band);
    }
  }
}

/** Reprojects rasters onto a grid. The finest with data wins, then the first; the rest is NaN. */
export async function mosaic(
  rasters: Raster[],
  grid: Grid,
  reading: Reading,
): Promise<Float32Array> {
  const values = new Float32Array(reading.bands * grid.columns * grid.rows).fill(NaN);
  const coarseness = ({ pixelM }: Raster) => Math.round(Math.log2(pixelM));
  for (const raster of rasters.toSorted((a, b) => coarseness(a) - coarseness(b))) {
    await naming(raster.location, () => fillFrom(raster, grid, reading, values));
  }
  return values;
}
