import { KG_PER_LB, M_PER_FT, M_PER_NM, MS_PER_FPM, MS_PER_KT, N_PER_LBF, W_PER_HP } from './units';

export const UNIT_SYSTEMS = ['aviation', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface DisplayUnit {
  symbol: string;
  /** The size of one unit in SI. */
  si: number;
  decimals: number;
}

const unit = (symbol: string, si: number, decimals = 0): DisplayUnit => ({ symbol, si, decimals });

const AVIATION = {
  speed: unit('kt', MS_PER_KT),
  verticalSpeed: unit('fpm', MS_PER_FPM),
  altitude: unit('ft', M_PER_FT),
  length: unit('ft', M_PER_FT, 1),
  range: unit('NM', M_PER_NM, 1),
  mass: unit('lb', KG_PER_LB),
  force: unit('lbf', N_PER_LBF),
  power: unit('hp', W_PER_HP),
  fuelFlow: unit('lb/h', KG_PER_LB / 3600),
};

export type DisplayUnits = typeof AVIATION;

export const DISPLAY_UNITS: Record<UnitSystem, DisplayUnits> = {
  aviation: AVIATION,
  metric: {
    speed: unit('km/h', 1 / 3.6),
    verticalSpeed: unit('m/s', 1, 1),
    altitude: unit('m', 1),
    length: unit('m', 1, 1),
    range: unit('km', 1000, 1),
    mass: unit('kg', 1),
    force: unit('N', 1),
    power: unit('kW', 1000),
    fuelFlow: unit('kg/h', 1 / 3600),
  },
};

/** An SI value as a number in the unit, without its symbol and never "-0". */
export const formatNumber = (valueSi: number, { si, decimals }: DisplayUnit): string =>
  (valueSi / si).toFixed(decimals).replace(/^-(?=[0.]+$)/, '');

export const formatQuantity = (valueSi: number, displayUnit: DisplayUnit): string =>
  `${formatNumber(valueSi, displayUnit)} ${displayUnit.symbol}`;
