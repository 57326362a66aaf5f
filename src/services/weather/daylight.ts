import table from '../../../assets/sky/daylight.json';
import { mapRgb, type Rgb } from '../../utils/color';
import { interpolate, lerp } from '../../utils/math';

/** The light of a clear sky above the haze, from the tables that `npm run sky` writes. */
export interface Daylight {
  /** On a surface that faces the sun. */
  sunLux: Rgb;
  /** On level ground. */
  skyLux: Rgb;
  cirrusLux: Rgb;
  /** Where the sun's height falls in the tables, as a fractional row. */
  row: number;
}

export const DAYLIGHT_ROWS = table.length;
/** Below this the city outshines the last of the twilight. */
export const NIGHT_SUN_ELEVATION_DEG = table[0].sunElevationDeg;

const ELEVATIONS_DEG = table.map(({ sunElevationDeg }) => sunElevationDeg);
const ROWS = table.map((_, row) => row);

export function daylightAt(sunElevationDeg: number): Daylight {
  const row = interpolate(ELEVATIONS_DEG, ROWS, sunElevationDeg);
  const lower = Math.min(Math.floor(row), DAYLIGHT_ROWS - 2);
  const [below, above, share] = [table[lower], table[lower + 1], row - lower];
  return {
    sunLux: mapRgb((i) => lerp(below.sunLux[i], above.sunLux[i], share)),
    // Twilight fades by a constant factor for each degree.
    skyLux: mapRgb((i) => below.skyLux[i] * (above.skyLux[i] / below.skyLux[i]) ** share),
    cirrusLux: mapRgb((i) => lerp(below.cirrusLux[i], above.cirrusLux[i], share)),
    row,
  };
}
