import { DesignFault } from '../designFault';
import { burn, changed, entropyOf, expandedTo, throatOf, type Stream } from './components';
import { STOICHIOMETRIC_FUEL_AIR_RATIO } from './gas';
import type { GasPath } from './gasPath';
import type { Stages } from './jetDesign';

const AFTERBURNER_PRESSURE_LOSS = 0.05;

export interface Station {
  /** As numbered in SAE AS755. */
  number: string;
  name: string;
  /** Total, except in the ambient air and the jets, where they are static. */
  temperatureK: number;
  pressurePa: number;
  entropyJKgK: number;
}

export interface JetPerformance {
  thrustN: number;
  fuelKgS: number;
  airflowKgS: number;
  specificThrustNsKg: number;
  overallPressureRatio: number;
  bypassRatio: number;
  turbineInletK: number;
  shaftPowerW: number;
}

export interface OperatingPoint {
  performance: JetPerformance;
  coreStations: Station[];
  bypassStations: Station[];
}

function checkBurner(inlet: Stream, exit: Stream, name: string): void {
  if (exit.totalK <= inlet.totalK) {
    throw new DesignFault(
      `The gas reaches the ${name} at ${inlet.totalK.toFixed(0)} K, so it cannot be heated to ` +
        `${exit.totalK.toFixed(0)} K. Raise that temperature, or compress or heat the gas less before it.`,
    );
  }
  if (exit.fuel / (exit.mass - exit.fuel) > STOICHIOMETRIC_FUEL_AIR_RATIO) {
    throw new DesignFault(
      `The ${name} has too little oxygen to reach ${exit.totalK.toFixed(0)} K. Lower that temperature.`,
    );
  }
}

function checkPressure(stream: Stream, ambient: Stream, fault: string): void {
  if (!(stream.totalPa > ambient.totalPa)) throw new DesignFault(fault);
}

/** Checks the gas generator, from the front. */
export function checkCore(
  path: Pick<GasPath, 'ambient' | 'compressorExit' | 'burnerExit' | 'exit'>,
): void {
  checkBurner(path.compressorExit, path.burnerExit, 'combustor');
  checkPressure(
    path.exit,
    path.ambient,
    'The turbine cannot drive its compressor. Raise the turbine inlet temperature or the ' +
      'efficiencies, or lower the pressure ratio, the bleeds or the power take-off.',
  );
}

/** The gross thrust of each kilogram a second, and the static state in which the jet leaves. */
function nozzle(inlet: Stream, ambientPa: number, stages: Stages) {
  const exit = (stages.nozzle === 'convergent' ? throatOf : expandedTo)(inlet, ambientPa);
  const pressureThrust = (exit.staticPa - ambientPa) / exit.fluxKgSM2;
  return {
    thrust: stages.nozzleCoefficient * exit.speedMs + pressureThrust,
    jet: changed(inlet, exit.staticK, exit.staticPa),
  };
}

const stationsOf = (rows: [string, string, Stream | undefined | false][]): Station[] =>
  rows.flatMap(([number, name, stream]) =>
    stream
      ? {
          number,
          name,
          temperatureK: stream.totalK,
          pressurePa: stream.totalPa,
          entropyJKgK: entropyOf(stream),
        }
      : [],
  );

function lightAfterburner({ jetPipe, ambient }: GasPath, stages: Stages, exitK: number): Stream {
  const reheated = burn(jetPipe, exitK, stages.fuelHeatJKg, AFTERBURNER_PRESSURE_LOSS);
  checkBurner(jetPipe, reheated, 'afterburner');
  checkPressure(reheated, ambient, 'The turbines leave too little pressure for an afterburner.');
  return reheated;
}

/** Sends a gas path through the afterburner, if that has a temperature, and the nozzles. */
export function exhaust(path: GasPath, stages: Stages, afterburnerK?: number): OperatingPoint {
  const { ambient, front, jetPipe, coreKgS, bypassRatio } = path;
  checkCore(path);
  checkPressure(
    jetPipe,
    ambient,
    'The low-pressure turbine cannot drive the fan. Lower the bypass ratio or the fan pressure ' +
      'ratio, or raise the turbine inlet temperature.',
  );
  if (front) {
    checkPressure(
      front.bypass,
      ambient,
      'The fan does not make up the inlet and bypass duct losses. Raise its pressure ratio.',
    );
  }
  const nozzleInlet = afterburnerK ? lightAfterburner(path, stages, afterburnerK) : jetPipe;
  const hot = nozzle(nozzleInlet, ambient.totalPa, stages);
  const cold = front && nozzle(front.bypass, ambient.totalPa, stages);
  const coldMass = bypassRatio * (1 - (stages.fan?.bypassBleed ?? 0));
  const grossN = coreKgS * (nozzleInlet.mass * hot.thrust + coldMass * (cold?.thrust ?? 0));
  const airflowKgS = coreKgS * (1 + bypassRatio);
  const thrustN = grossN - airflowKgS * path.speedMs;
  if (thrustN <= 0 && path.shaftJKg === 0) {
    throw new DesignFault(
      'The jets leave too slowly to overcome the ram drag. Lower the Mach number or the bypass ' +
        'ratio, or raise the turbine inlet temperature.',
    );
  }
  return {
    performance: {
      thrustN,
      fuelKgS: coreKgS * nozzleInlet.fuel,
      airflowKgS,
      specificThrustNsKg: thrustN / airflowKgS,
      overallPressureRatio: path.compressorExit.totalPa / path.face.totalPa,
      bypassRatio,
      turbineInletK: path.burnerExit.totalK,
      shaftPowerW: coreKgS * path.shaftJKg,
    },
    coreStations: stationsOf([
      ['0', 'Ambient', ambient],
      ['2', 'Inlet', path.face],
      ['21', 'Fan', front?.fanExit],
      ['25', 'Booster', front?.compressorInlet],
      ['3', 'Compressor', path.compressorExit],
      ['4', 'Combustor', path.burnerExit],
      ['45', 'HP turbine', front && path.turbineExit],
      ['5', front ? 'LP turbine' : 'Turbine', jetPipe],
      ['7', 'Afterburner', nozzleInlet !== jetPipe && nozzleInlet],
      ['9', 'Core jet', hot.jet],
    ]),
    bypassStations: stationsOf([
      ['17', 'Bypass duct', front?.bypass],
      ['19', 'Bypass jet', cold?.jet],
    ]),
  };
}
