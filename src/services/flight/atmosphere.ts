import { GRAVITY_MS2 } from '../../utils/units';

// The US Standard Atmosphere 1976, up to 71 km. It equals ICAO's over their common range.

export interface Air {
  temperatureK: number;
  pressurePa: number;
  densityKgM3: number;
  soundSpeedMs: number;
}

const GAS_CONSTANT_J_KG_K = 287.05287;
const HEAT_CAPACITY_RATIO = 1.4;
const EARTH_RADIUS_M = 6356766;

/** Heights here are geopotential. */
const LAYERS = [
  { baseM: 0, temperatureK: 288.15, pressurePa: 101325, lapseKM: -0.0065 },
  { baseM: 11000, temperatureK: 216.65, pressurePa: 22632.04, lapseKM: 0 },
  { baseM: 20000, temperatureK: 216.65, pressurePa: 5474.88, lapseKM: 0.001 },
  { baseM: 32000, temperatureK: 228.65, pressurePa: 868.016, lapseKM: 0.0028 },
  { baseM: 47000, temperatureK: 270.65, pressurePa: 110.906, lapseKM: 0 },
  { baseM: 51000, temperatureK: 270.65, pressurePa: 66.9385, lapseKM: -0.0028 },
  { baseM: 71000, temperatureK: 214.65, pressurePa: 3.95639, lapseKM: 0 },
];

/** Fills `air` for a geometric height above sea level, allocating nothing. */
export function sampleAtmosphere(altM: number, air: Air): Air {
  const geopotentialM = (EARTH_RADIUS_M * altM) / (EARTH_RADIUS_M + altM);
  let index = 0;
  while (index + 1 < LAYERS.length && geopotentialM >= LAYERS[index + 1].baseM) index++;
  const base = LAYERS[index];
  const riseM = geopotentialM - base.baseM;
  const temperatureK = base.temperatureK + base.lapseKM * riseM;
  const weightKM = GRAVITY_MS2 / GAS_CONSTANT_J_KG_K;
  const pressureRatio =
    base.lapseKM === 0
      ? Math.exp((-weightKM * riseM) / temperatureK)
      : Math.pow(temperatureK / base.temperatureK, -weightKM / base.lapseKM);

  air.temperatureK = temperatureK;
  air.pressurePa = base.pressurePa * pressureRatio;
  air.densityKgM3 = air.pressurePa / (GAS_CONSTANT_J_KG_K * temperatureK);
  air.soundSpeedMs = Math.sqrt(HEAT_CAPACITY_RATIO * GAS_CONSTANT_J_KG_K * temperatureK);
  return air;
}

/** The air at a geometric height above sea level. */
export const standardAtmosphere = (altM: number): Air =>
  sampleAtmosphere(altM, { temperatureK: 0, pressurePa: 0, densityKgM3: 0, soundSpeedMs: 0 });

export const SEA_LEVEL: Readonly<Air> = standardAtmosphere(0);
