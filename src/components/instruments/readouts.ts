// The words and scales that the panel and the HUD share.
import { useAppSelector } from '../../redux/hooks';
import { formatNumber, type DisplayUnit } from '../../utils/displayUnits';
import { M_PER_FT } from '../../utils/units';
import type { Readings } from './readings';

const SCALES = {
  aviation: {
    speedDial: { labelStep: 40, top: 240 },
    climbDial: { top: 2000, perLabel: 1000 },
    radioDial: { marks: [0, 100, 200, 500, 1000, 2500] },
    speedTapeStep: 10,
    altitudeTapeStep: 100,
  },
  metric: {
    speedDial: { labelStep: 80, top: 440 },
    climbDial: { top: 10, perLabel: 1 },
    radioDial: { marks: [0, 50, 100, 200, 400, 800] },
    speedTapeStep: 20,
    altitudeTapeStep: 50,
  },
};

export const useScales = () => useAppSelector((state) => SCALES[state.settings.units]);

const RADIO_RANGE_M = 2500 * M_PER_FT;

/** A last digit that changes on every frame cannot be read. */
const inSteps = (valueSi: number, unit: DisplayUnit, step: number) =>
  formatNumber(Math.round(valueSi / unit.si / step) * step * unit.si, unit);

export const speedText = (unit: DisplayUnit) => (readings: Readings) =>
  formatNumber(readings.iasMs, unit);

export const altitudeText = (unit: DisplayUnit) => (readings: Readings) =>
  inSteps(readings.altM, unit, unit.si < 1 ? 10 : 1);

export const climbText = (unit: DisplayUnit) => (readings: Readings) =>
  inSteps(readings.climbMs, unit, unit.decimals ? 0.1 : 10);

export const radioHeightText =
  (unit: DisplayUnit) =>
  ({ radioHeightM }: Readings) =>
    radioHeightM > RADIO_RANGE_M
      ? '---'
      : inSteps(Math.max(radioHeightM, 0), unit, radioHeightM > 200 * unit.si ? 10 : 1);

export const headingText = ({ headingDeg }: Readings) =>
  String(((Math.round(headingDeg) + 359) % 360) + 1).padStart(3, '0');
