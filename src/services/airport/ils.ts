import { clamp } from '../../utils/math';
import { M_PER_NM, RAD_PER_DEG } from '../../utils/units';
import { airfieldElevationM, GLIDE_PATH_DEG, GLIDE_PATH_ORIGIN_X_M } from './runway';

/** The localizer stands on the centreline, beyond the far end. */
export const LOCALIZER_X_M = 3615;
/** Full-scale deflection, 150 µA, is two dots. */
export const FULL_SCALE_DOTS = 2;

/** The course is 700 ft wide at the threshold. */
const LOCALIZER_FULL_SCALE_RAD = Math.atan(106.7 / LOCALIZER_X_M);
/** ICAO puts half scale at 0.12 of the path's angle. */
const GLIDESLOPE_FULL_SCALE_RAD = 0.24 * GLIDE_PATH_DEG * RAD_PER_DEG;
export const LOCALIZER_RAD_PER_DOT = LOCALIZER_FULL_SCALE_RAD / FULL_SCALE_DOTS;
export const GLIDESLOPE_RAD_PER_DOT = GLIDESLOPE_FULL_SCALE_RAD / FULL_SCALE_DOTS;
export const GLIDE_PATH_RAD = GLIDE_PATH_DEG * RAD_PER_DEG;

const NEEDLE_STOP_DOTS = 2.5;
const COVERAGE_RAD = 35 * RAD_PER_DEG;
const COVERAGE_M = 30 * M_PER_NM;
const ORIGIN_ALT_M = airfieldElevationM(GLIDE_PATH_ORIGIN_X_M);

export interface IlsReading {
  /** Positive when the aircraft is right of the course, so the needle is left. Stops at ±2.5. */
  localizerDots: number;
  /** Positive when the aircraft is above the path, so the needle is low. Stops at ±2.5. */
  glideslopeDots: number;
  /** 1 with a signal, 0 when flagged. A flagged needle is centred. */
  localizerValid: number;
  glideslopeValid: number;
  /** Slant range from the glide path's origin, offset to read zero at the threshold. */
  dmeM: number;
}

/** Fills `reading` for an antenna at this place in the runway frame. */
export function receiveIls(xM: number, yM: number, altM: number, reading: IlsReading): void {
  const toLocalizerM = LOCALIZER_X_M - xM;
  const azimuthRad = Math.atan2(yM, toLocalizerM);
  const hasLocalizer =
    azimuthRad < COVERAGE_RAD && azimuthRad > -COVERAGE_RAD && toLocalizerM < COVERAGE_M;
  reading.localizerValid = hasLocalizer ? 1 : 0;
  reading.localizerDots = hasLocalizer
    ? clamp(azimuthRad / LOCALIZER_RAD_PER_DOT, -NEEDLE_STOP_DOTS, NEEDLE_STOP_DOTS)
    : 0;

  const toOriginM = GLIDE_PATH_ORIGIN_X_M - xM;
  const heightM = altM - ORIGIN_ALT_M;
  const rangeM = Math.sqrt(toOriginM * toOriginM + yM * yM);
  const hasGlideslope = hasLocalizer && toOriginM > 0;
  reading.glideslopeValid = hasGlideslope ? 1 : 0;
  reading.glideslopeDots = hasGlideslope
    ? clamp(
        (Math.atan2(heightM, rangeM) - GLIDE_PATH_RAD) / GLIDESLOPE_RAD_PER_DOT,
        -NEEDLE_STOP_DOTS,
        NEEDLE_STOP_DOTS,
      )
    : 0;

  const dmeM = Math.sqrt(rangeM * rangeM + heightM * heightM) - GLIDE_PATH_ORIGIN_X_M;
  reading.dmeM = dmeM > 0 ? dmeM : 0;
}

/** The altitude at which an antenna is seen `belowDeg` under the glide path. */
export const glidePathAltM = (xM: number, yM: number, belowDeg: number): number =>
  ORIGIN_ALT_M +
  Math.hypot(Math.max(GLIDE_PATH_ORIGIN_X_M - xM, 0), yM) *
    Math.tan(GLIDE_PATH_RAD - belowDeg * RAD_PER_DEG);
