import { GasTurbine } from '../jet/GasTurbine';
import { DEFAULT_FAN, DEFAULT_JET, type FlightCondition } from '../jet/jetDesign';
import type { EngineParams } from './engineDesign';

type Params = EngineParams['turboprop' | 'turbojet' | 'turbofan'];

/** (γ - 1)/γ of air and of hot gas, which is close enough to convert an efficiency. */
const COLD_EXPONENT = 0.28;
const HOT_EXPONENT = 0.24;
const TYPICAL_TURBINE_RATIO = 3;
const TURBOPROP_NOZZLE_RATIO = 1.1;

const compressorEfficiency = (ratio: number, polytropic: number) =>
  (ratio ** COLD_EXPONENT - 1) / (ratio ** (COLD_EXPONENT / polytropic) - 1);

const turbineEfficiencyOf = (polytropic: number) =>
  (1 - TYPICAL_TURBINE_RATIO ** (-HOT_EXPONENT * polytropic)) /
  (1 - TYPICAL_TURBINE_RATIO ** -HOT_EXPONENT);

function cycleOf(params: Params): GasTurbine {
  const { efficiency, turbineInletK } = params;
  const turbineEfficiency = turbineEfficiencyOf(efficiency);
  const fan =
    'fanRatio' in params
      ? {
          ...DEFAULT_FAN,
          bypassRatio: params.bypassRatio,
          pressureRatio: params.fanRatio,
          efficiency: compressorEfficiency(params.fanRatio, efficiency),
          boosterRatio: 1,
          turbineEfficiency,
        }
      : null;
  const { ductLoss } = DEFAULT_JET.stages;
  const compressorRatio =
    params.pressureRatio / (fan ? fan.pressureRatio * (1 - ductLoss) ** 2 : 1);
  const stages = {
    ...DEFAULT_JET.stages,
    fan,
    compressorRatio,
    compressorEfficiency: compressorEfficiency(compressorRatio, efficiency),
    turbineInletK,
    turbineEfficiency,
  };
  const powerTurbine = {
    efficiency: turbineEfficiency,
    nozzlePressureRatio: TURBOPROP_NOZZLE_RATIO,
  };
  return new GasTurbine(
    { stages, afterburner: false, designPoint: { altM: 0, mach: 0 } },
    'powerW' in params ? powerTurbine : undefined,
  );
}

/** The Jet Designer's cycle with its default losses and cooling, scaled to the rating. */
export function turbineOf(params: Params) {
  const cycle = cycleOf(params);
  const rated = cycle.design.performance;
  const scale =
    'powerW' in params ? params.powerW / rated.shaftPowerW : params.thrustN / rated.thrustN;
  return (condition: FlightCondition) => {
    const { thrustN, fuelKgS, shaftPowerW } = cycle.at(condition).performance;
    return { thrustN: scale * thrustN, fuelKgS: scale * fuelKgS, shaftW: scale * shaftPowerW };
  };
}
