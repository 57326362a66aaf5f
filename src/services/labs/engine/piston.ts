import { SEA_LEVEL, standardAtmosphere } from '../../flight/atmosphere';
import { DesignFault } from '../designFault';
import type { EngineParams } from './engineDesign';

const AVGAS_HEAT_J_KG = 43.5e6;
/** The ratio of specific heats with which the Otto formula follows the fuel-air cycle. */
const CYCLE_GAMMA = 1.27;
/** Of that cycle's work, what is left after heat loss, slow burning and blow-down. */
const DIAGRAM_FACTOR = 0.8;
/** Friction as a share of rated power, which gives Gagg and Ferrar's lapse with height. */
const FRICTION_SHARE = 0.132;

/** Unsupercharged, at full throttle with the mixture leaned. */
export function pistonAt({ powerW, compressionRatio }: EngineParams['piston'], altM: number) {
  const densityRatio = standardAtmosphere(altM).densityKgM3 / SEA_LEVEL.densityKgM3;
  const indicatedW = powerW * (1 + FRICTION_SHARE) * densityRatio;
  const shaftW = indicatedW - powerW * FRICTION_SHARE;
  if (shaftW <= 0) throw new DesignFault('The air is too thin to overcome the friction.');
  const efficiency = DIAGRAM_FACTOR * (1 - compressionRatio ** (1 - CYCLE_GAMMA));
  return { shaftW, fuelKgS: indicatedW / (efficiency * AVGAS_HEAT_J_KG) };
}
