import { standardAtmosphere } from '../../flight/atmosphere';
import {
  airAt,
  burn,
  changed,
  compress,
  cool,
  duct,
  enthalpyOf,
  expand,
  type Stream,
} from './components';
import { AIR } from './gas';
import type { Fan, FlightCondition, Stages } from './jetDesign';

// Each function carries one kilogram of core air through a part of the engine.

export interface Intake {
  ambient: Stream;
  speedMs: number;
  face: Stream;
}

export function intake({ altM, mach }: FlightCondition, recovery: number): Intake {
  const { temperatureK, pressurePa, soundSpeedMs } = standardAtmosphere(altM);
  const speedMs = mach * soundSpeedMs;
  const totalK = AIR.temperatureAt(AIR.enthalpy(temperatureK) + speedMs ** 2 / 2, temperatureK);
  const totalPa = pressurePa * AIR.isentropicPressureRatio(temperatureK, totalK);
  // The customary allowance for an inlet's shocks, from MIL-E-5008B.
  const shockRecovery = 1 - 0.075 * Math.max(0, mach - 1) ** 1.35;
  const face = airAt(totalK, totalPa * recovery * shockRecovery);
  return { ambient: airAt(temperatureK, pressurePa), speedMs, face };
}

interface FanSection {
  fanExit: Stream;
  bypass: Stream;
  compressorInlet: Stream;
}

export function fanSection(
  face: Stream,
  fan: Fan,
  ductLoss: number,
  fanJKg: number,
  boosterJKg: number,
): FanSection {
  const fanExit = compress(face, fanJKg, fan.efficiency);
  const boosted = compress(duct(fanExit, ductLoss), boosterJKg, fan.boosterEfficiency);
  return {
    fanExit,
    bypass: duct(fanExit, fan.bypassLoss),
    compressorInlet: duct(boosted, ductLoss),
  };
}

export interface Core {
  compressorExit: Stream;
  burnerExit: Stream;
  turbineExit: Stream;
  /** What enters the next turbine or, without one, the jet pipe. */
  exit: Stream;
}

/** The high-pressure spool, whose turbine gives just the work that the spool takes. */
export function core(
  inlet: Stream,
  stages: Stages,
  compressorJKg: number,
  turbineInletK: number,
): Core {
  const { fan, vaneCooling, bladeCooling } = stages;
  const lowCooling = fan?.turbineCooling ?? 0;
  const midBleed = stages.overboardBleed + lowCooling;
  const delivered = 1 - midBleed;
  const inletJKg = enthalpyOf(inlet);
  const deliveredJKg = inletJKg + compressorJKg;

  const compressorExit = compress(inlet, compressorJKg, stages.compressorEfficiency);
  const { totalK, totalPa } = compressorExit;
  const burnerInlet = changed(inlet, totalK, totalPa, delivered * (1 - vaneCooling - bladeCooling));
  const burnerExit = burn(burnerInlet, turbineInletK, stages.fuelHeatJKg, stages.burnerLoss);

  const offtakeJKg = (stages.offtakeW * (1 + (fan?.bypassRatio ?? 0))) / stages.airflowKgS;
  const work = compressorJKg * (1 - midBleed / 2) + offtakeJKg;
  const rotorInlet = cool(burnerExit, delivered * vaneCooling, deliveredJKg);
  const rotorExit = expand(rotorInlet, work, stages.turbineEfficiency);
  const turbineExit = cool(rotorExit, delivered * bladeCooling, deliveredJKg);
  const exit = cool(duct(turbineExit, stages.ductLoss), lowCooling, inletJKg + compressorJKg / 2);
  return { compressorExit, burnerExit, turbineExit, exit };
}

/** One operating state of the whole engine, up to the nozzles. */
export interface GasPath extends Intake, Core {
  /** Absent without a fan. */
  front?: FanSection;
  /** Behind the last turbine. */
  jetPipe: Stream;
  coreKgS: number;
  bypassRatio: number;
  /** What a power turbine delivers for each kilogram of core air. */
  shaftJKg: number;
}
