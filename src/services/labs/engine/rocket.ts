import { bisect } from '../../../utils/math';
import { standardAtmosphere } from '../../flight/atmosphere';
import type { EngineOutput, EngineParams } from './engineDesign';

const MOLAR_GAS_CONSTANT_J_KMOL_K = 8314.46;

/** Typical chamber gas with liquid oxygen, and the share of the ideal impulse that engines reach. */
const CHAMBERS = {
  kerosene: { temperatureK: 3650, kgPerKmol: 23.3, gamma: 1.17, efficiency: 0.96 },
  methane: { temperatureK: 3550, kgPerKmol: 21.5, gamma: 1.17, efficiency: 0.97 },
  hydrogen: { temperatureK: 3600, kgPerKmol: 13.6, gamma: 1.18, efficiency: 0.98 },
};

/** One-dimensional isentropic flow through a fixed nozzle. Flight speed makes no difference. */
export function rocketOf(params: EngineParams['rocket']): (altM: number) => EngineOutput {
  const { temperatureK, kgPerKmol, gamma, efficiency } = CHAMBERS[params.propellant];
  const heating = (mach: number) => 1 + ((gamma - 1) / 2) * mach * mach;
  const pressureShare = (mach: number) => heating(mach) ** (-gamma / (gamma - 1));
  const areaRatio = (mach: number) =>
    (heating(mach) / heating(1)) ** ((gamma + 1) / (2 * (gamma - 1))) / mach;
  /** Thrust over chamber pressure and throat area, for a nozzle that ends at this Mach number. */
  const thrustCoefficient = (mach: number, ambientPa: number) =>
    areaRatio(mach) *
    (efficiency * pressureShare(mach) * (1 + gamma * mach * mach) - ambientPa / params.chamberPa);

  const exitMach = bisect((mach) => areaRatio(mach) - params.areaRatio, 1, 12);
  const throatN = params.thrustN / thrustCoefficient(exitMach, 0);
  const gasJKg = (MOLAR_GAS_CONSTANT_J_KMOL_K / kgPerKmol) * temperatureK;
  const fuelKgS = throatN * pressureShare(1) * Math.sqrt((gamma * heating(1)) / gasJKg);

  return (altM) => {
    const { pressurePa } = standardAtmosphere(altM);
    // Schmucker's criterion: an over-expanded jet leaves the wall, and the rest of the bell is idle.
    const separationMargin = (mach: number) =>
      pressureShare(mach) * params.chamberPa - pressurePa * (1.88 * mach - 1) ** -0.64;
    const mach = separationMargin(exitMach) > 0 ? exitMach : bisect(separationMargin, 1, exitMach);
    return { thrustN: throatN * thrustCoefficient(mach, pressurePa), fuelKgS };
  };
}
