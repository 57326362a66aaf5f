import { getPosition } from 'suncalc';
import { RUNWAY_HEADING_TRUE_DEG, THRESHOLD } from '../airport/runway';

/** Midnight Eastern Standard Time on 10 November, when the sun sets within view on final. */
const MIDNIGHT_UTC_MS = Date.UTC(2026, 10, 10, 5);

export interface Sun {
  elevationDeg: number;
  /** To the right of the runway heading. */
  bearingDeg: number;
}

export function sunAt(timeOfDayMin: number): Sun {
  const date = new Date(MIDNIGHT_UTC_MS + timeOfDayMin * 60_000);
  const { altitude, azimuth } = getPosition(date, THRESHOLD.latDeg, THRESHOLD.lonDeg);
  return { elevationDeg: altitude, bearingDeg: azimuth - RUNWAY_HEADING_TRUE_DEG };
}
