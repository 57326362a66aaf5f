import type { DisplayUnit, DisplayUnits } from '../../utils/displayUnits';

const unit = (symbol: string, si: number): DisplayUnit => ({ symbol, si, decimals: 0 });

export const PERCENT = unit('%', 0.01);
export const KILOPASCAL = unit('kPa', 1e3);
export const BAR = unit('bar', 1e5);
export const KILOWATT = unit('kW', 1e3);
export const MEGAJOULE_PER_KG = unit('MJ/kg', 1e6);
export const KILOJOULE_PER_KG_K = unit('kJ/kg·K', 1e3);

export const perSecond = ({ symbol, si }: DisplayUnit): DisplayUnit => unit(`${symbol}/s`, si);

export const specificThrustUnit = ({ force, mass }: DisplayUnits): DisplayUnit =>
  unit(`${force.symbol}·s/${mass.symbol}`, force.si / mass.si);

/** Fuel flow for each unit of thrust or power. */
export const consumptionUnit = (
  { mass, fuelFlow }: DisplayUnits,
  output: DisplayUnit,
): DisplayUnit => unit(`${mass.symbol}/${output.symbol}·h`, fuelFlow.si / output.si);

/** To at least three figures, since a design may be a model's or an airliner's. */
export function resultNumber(valueSi: number, { si }: DisplayUnit): string {
  const value = valueSi / si;
  return Math.abs(value) >= 100 ? value.toFixed(0) : value.toPrecision(3);
}

export const resultText = (valueSi: number, displayUnit: DisplayUnit): string =>
  `${resultNumber(valueSi, displayUnit)} ${displayUnit.symbol}`;
