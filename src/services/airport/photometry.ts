import type { Rgb } from '../../utils/color';
import type { LightSystem, SimConditions } from '../weather/conditions';

/** Aviation colours, at the brightest that a screen shows them. */
export const LIGHT_COLORS = {
  white: [1, 0.86, 0.64],
  flash: [0.8, 0.9, 1],
  yellow: [1, 0.55, 0.03],
  red: [1, 0.07, 0.04],
  green: [0.02, 1, 0.32],
  blue: [0.06, 0.18, 1],
} as const satisfies Record<string, Rgb>;
export type LightColor = keyof typeof LIGHT_COLORS;

export interface Lamp {
  color: LightColor;
  /** At the rim of the main beam, on step 5. */
  candela: number;
  halfWidthDeg: number;
  halfHeightDeg: number;
  elevationDeg: number;
  /** Turned toward the centreline. */
  toeInDeg: number;
  /** The share of `candela` that shows all round. */
  allRound: number;
}

const lamp = (
  color: LightColor,
  candela: number,
  [halfWidthDeg, halfHeightDeg]: [number, number],
  elevationDeg: number,
  toeInDeg = 0,
  allRound = 0,
): Lamp => ({ color, candela, halfWidthDeg, halfHeightDeg, elevationDeg, toeInDeg, allRound });

// After the isocandela diagrams of ICAO Annex 14, Appendix 2.
export const APPROACH_LIGHT = lamp('white', 20_000, [10, 5.5], 5.5);
export const SIDE_ROW_LIGHT = lamp('red', 5000, [7, 5], 5.5, 2);
export const FLASHER = lamp('flash', 15_000, [15, 5], 6);
export const THRESHOLD_LIGHT = lamp('green', 10_000, [5.5, 4.5], 5.5, 3.5);
export const EDGE_LIGHT = lamp('white', 10_000, [6.5, 3.5], 3.5, 4.5, 0.02);
export const YELLOW_EDGE_LIGHT: Lamp = { ...EDGE_LIGHT, color: 'yellow', candela: 4000 };
export const CENTRELINE_LIGHT = lamp('white', 5000, [5, 4.5], 4.5);
export const RED_CENTRELINE_LIGHT: Lamp = { ...CENTRELINE_LIGHT, color: 'red', candela: 750 };
export const TOUCHDOWN_ZONE_LIGHT = lamp('white', 5000, [5, 3.5], 5.5, 4);
export const END_LIGHT = lamp('red', 2500, [6, 2.25], 2.5);
/** The red sector. Without its filter, the white sector is `PAPI_WHITE_GAIN` times as bright. */
export const PAPI_LIGHT = lamp('red', 15_000, [8, 4], 3);
export const PAPI_WHITE_GAIN = 2;
export const TAXIWAY_EDGE_LIGHT = lamp('blue', 60, [90, 30], 15, 0, 1);
export const TAXIWAY_CENTRELINE_LIGHT = lamp('green', 25, [90, 8], 4, 0, 0.3);

/**
 * A beam is `peak * exp(-falloff * r ** 4)`, where r is 1 at the rim of the main beam. That
 * gives the rated intensity there and about a tenth of it at 1.4. Stray light fills `spill`.
 */
export const BEAM = { peak: Math.exp(0.8), falloff: 0.8, spill: 0.03 };

/** Each flasher fires twice a second, one sixtieth of a second after the one before it. */
export const FLASH_PERIOD_S = 0.5;
export const FLASH_STEP_S = 1 / 60;

const STEP_SHARES = [0.002, 0.01, 0.05, 0.25, 1];

/** A system's share of full intensity. */
export const stepShare = (
  system: LightSystem,
  { lightStep, failedLights }: Pick<SimConditions, 'lightStep' | 'failedLights'>,
): number => (failedLights.includes(system) ? 0 : STEP_SHARES[lightStep - 1]);
