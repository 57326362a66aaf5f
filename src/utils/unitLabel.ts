import type { DisplayUnit } from './displayUnits';

/** A display unit, for a value held in SI; or just a symbol, for a value shown as it is held. */
export type Unit = DisplayUnit | string;

export const scaleOf = (unit?: Unit): number => (typeof unit === 'object' ? unit.si : 1);

export const withUnit = (label: string, unit?: Unit): string =>
  unit ? `${label} (${typeof unit === 'object' ? unit.symbol : unit})` : label;
