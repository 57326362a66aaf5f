import { AIR, BURNT_FUEL, combustionGas, type Gas } from './gas';

/** The total state at a station. `mass` and `fuel` are per kilogram of air entering the core. */
export interface Stream {
  gas: Gas;
  mass: number;
  fuel: number;
  totalK: number;
  totalPa: number;
}

export const enthalpyOf = ({ gas, totalK }: Stream): number => gas.enthalpy(totalK);

/** The flow that a choked turbine holds constant, whatever its inlet's state. */
export const correctedFlow = ({ gas, mass, totalK, totalPa }: Stream): number =>
  (mass * Math.sqrt(gas.constantJKgK * totalK)) / totalPa;

// Spreading a stream would copy it key by key, which is slow without a JIT.
export const changed = (
  from: Stream,
  totalK: number,
  totalPa: number,
  mass = from.mass,
): Stream => ({
  gas: from.gas,
  mass,
  fuel: from.fuel,
  totalK,
  totalPa,
});

export const duct = (inlet: Stream, pressureLoss: number): Stream =>
  changed(inlet, inlet.totalK, inlet.totalPa * (1 - pressureLoss));

/** Work is positive into the gas, and `idealJKg` is its isentropic counterpart. */
function worked(inlet: Stream, workJKg: number, idealJKg: number): Stream {
  const { gas, totalK, totalPa } = inlet;
  const enthalpy = gas.enthalpy(totalK);
  const idealK = gas.temperatureAt(enthalpy + idealJKg, totalK);
  const exitK = gas.temperatureAt(enthalpy + workJKg, idealK);
  return changed(inlet, exitK, totalPa * gas.isentropicPressureRatio(totalK, idealK));
}

export const compress = (inlet: Stream, workJKg: number, efficiency: number): Stream =>
  worked(inlet, workJKg, workJKg * efficiency);

/** A turbine that delivers `work` for each kilogram of core air. */
export const expand = (inlet: Stream, work: number, efficiency: number): Stream =>
  worked(inlet, -work / inlet.mass, -work / inlet.mass / efficiency);

/** The enthalpy that an isentropic change of pressure adds to each kilogram. */
export function idealWork(inlet: Stream, pressureRatio: number): number {
  return inlet.gas.enthalpy(inlet.gas.isentropicK(inlet.totalK, pressureRatio)) - enthalpyOf(inlet);
}

/** Burns the fuel that reaches `exitK`. That is less than none if the inlet is hotter. */
export function burn(inlet: Stream, exitK: number, heatJKg: number, pressureLoss: number): Stream {
  const needed = inlet.mass * (inlet.gas.enthalpy(exitK) - enthalpyOf(inlet));
  const added = needed / (heatJKg - BURNT_FUEL.enthalpy(exitK));
  const mass = inlet.mass + added;
  const fuel = inlet.fuel + added;
  const totalPa = inlet.totalPa * (1 - pressureLoss);
  return { gas: combustionGas(fuel / mass), mass, fuel, totalK: exitK, totalPa };
}

/** Mixes cooling air into a stream, at the stream's pressure. */
export function cool(main: Stream, airMass: number, airJKg: number): Stream {
  if (airMass === 0) return main;
  const mass = main.mass + airMass;
  const gas = combustionGas(main.fuel / mass);
  const enthalpy = (main.mass * enthalpyOf(main) + airMass * airJKg) / mass;
  const totalK = gas.temperatureAt(enthalpy, main.totalK);
  return { gas, mass, fuel: main.fuel, totalK, totalPa: main.totalPa };
}

/** The static state at one section of a nozzle. */
interface NozzleSection {
  staticK: number;
  staticPa: number;
  speedMs: number;
  fluxKgSM2: number;
}

function sectionAt(inlet: Stream, staticK: number): NozzleSection {
  const { gas, totalK, totalPa } = inlet;
  const staticPa = totalPa * gas.isentropicPressureRatio(totalK, staticK);
  const drop = enthalpyOf(inlet) - gas.enthalpy(staticK);
  // Reversed flow has a negative speed, which leads a search back to pressures that work.
  const speedMs = Math.sign(drop) * Math.sqrt(2 * Math.abs(drop));
  const density = staticPa / (gas.constantJKgK * staticK);
  return { staticK, staticPa, speedMs, fluxKgSM2: density * speedMs };
}

export const expandedTo = (inlet: Stream, ambientPa: number): NozzleSection =>
  sectionAt(inlet, inlet.gas.isentropicK(inlet.totalK, ambientPa / inlet.totalPa));

/** A nozzle's narrowest section: sonic if the pressure allows, or else at ambient pressure. */
export function throatOf(inlet: Stream, ambientPa: number): NozzleSection {
  const { gas, totalK } = inlet;
  const nearK = (2 * totalK) / (gas.gamma(totalK) + 1);
  const halfGammaR = (gas.gamma(nearK) * gas.constantJKgK) / 2;
  const excess = enthalpyOf(inlet) - gas.enthalpy(nearK) - halfGammaR * nearK;
  const sonic = sectionAt(inlet, nearK + excess / (gas.heatCapacity(nearK) + halfGammaR));
  return sonic.staticPa > ambientPa ? sonic : expandedTo(inlet, ambientPa);
}

/** Entropy above that of air at 298.15 K and one standard atmosphere. */
export const entropyOf = ({ gas, totalK, totalPa }: Stream): number =>
  gas.entropy(totalK) - gas.constantJKgK * Math.log(totalPa / 101325);

export const airAt = (totalK: number, totalPa: number): Stream => ({
  gas: AIR,
  mass: 1,
  fuel: 0,
  totalK,
  totalPa,
});
