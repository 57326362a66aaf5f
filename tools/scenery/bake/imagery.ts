import { luminance } from '../../../src/utils/color';
import { CITY_TILE, type Grid } from '../tiles';
import { mosaic, type Reading } from './mosaic';
import type { Raster } from './openRaster';

/** Sources come in many units, so each is stretched to these reflectances of a town in summer. */
const DARKEST_ALBEDO = 0.015;
export const MEDIAN_ALBEDO = 0.085;
const DARKEST_SHARE = 0.005;
const SURVEY_GRID: Grid = { bounds: CITY_TILE.bounds, columns: 480, rows: 300 };

const SAMPLES: Reading = {
  bands: 3,
  isGap: (samples, at) => !(samples[at] + samples[at + 1] + samples[at + 2] > 0),
  convert: () => (sample) => sample,
};

function quantile(values: Float32Array, share: number): number {
  const sorted = values.filter((value) => !Number.isNaN(value)).sort();
  return sorted[Math.floor(share * sorted.length)];
}

/** Takes each band's darkest value for haze (dark-object subtraction), and sets the gain by the median. */
async function stretchFor(rasters: Raster[]) {
  const survey = await mosaic(rasters, SURVEY_GRID, SAMPLES);
  const bands = [0, 1, 2].map((band) => survey.filter((_, i) => i % 3 === band));
  const haze = bands.map((band) => quantile(band, DARKEST_SHARE));
  const [red, green, blue] = bands.map((band, i) => quantile(band, 0.5) - haze[i]);
  const gain = (MEDIAN_ALBEDO - DARKEST_ALBEDO) / luminance([red, green, blue]);
  if (!Number.isFinite(gain))
    throw new Error('The imagery shows nothing within 15 km of the airport, or only one colour');
  return (sample: number, band: number) =>
    Math.max(0, DARKEST_ALBEDO + gain * (sample - haze[band]));
}

/** How to read the rasters as reflectance. Those of one bit depth share a stretch, so no seam shows. */
export async function reflectanceReading(rasters: Raster[]): Promise<Reading> {
  const bitsOf = ({ levels }: Raster) => levels[0].getBitsPerSample();
  const stretches: ReturnType<Reading['convert']>[] = [];
  for (const bits of new Set(rasters.map(bitsOf))) {
    stretches[bits] = await stretchFor(rasters.filter((raster) => bitsOf(raster) === bits));
  }
  return { ...SAMPLES, convert: (raster) => stretches[bitsOf(raster)] };
}
