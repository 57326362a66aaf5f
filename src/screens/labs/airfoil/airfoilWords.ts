import type { Airfoil, PolarPoint } from '../../../services/labs/airfoil/airfoil';
import { measureShape, type Outline } from '../../../services/labs/airfoil/outline';
import { peakLiftOf } from '../../../services/labs/airfoil/stall';
import { formatNumber } from '../../../utils/displayUnits';

export const fixed = (value: number, decimals: number): string =>
  formatNumber(value, { symbol: '', si: 1, decimals });

export const percent = (share: number): string => `${fixed(100 * share, 1)} %`;

export function describeShape(outline: Outline): string {
  const { maxThickness, maxCamber } = measureShape(outline);
  return `${percent(maxThickness)} thick, ${percent(maxCamber)} camber`;
}

export function describeStall(polar: PolarPoint[]): string {
  const { stallDeg } = peakLiftOf(polar);
  return stallDeg === null ? 'no stall in this range' : `${stallDeg}°`;
}

export function describeAirfoil({ coords, analysis }: Airfoil): string {
  const stallDeg = analysis && peakLiftOf(analysis.polar).stallDeg;
  return describeShape(coords) + (typeof stallDeg === 'number' ? `, stalls at ${stallDeg}°` : '');
}

/** Such as "3°, 12° to 15°", for ascending angles taken from a sweep in steps of `stepDeg`. */
export function describeAngles(anglesDeg: number[], stepDeg: number): string {
  const runs: number[][] = [];
  anglesDeg.forEach((angle, i) => {
    if (i > 0 && angle - anglesDeg[i - 1] < 1.5 * stepDeg) runs[runs.length - 1][1] = angle;
    else runs.push([angle]);
  });
  return runs.map((ends) => ends.map((angle) => `${angle}°`).join(' to ')).join(', ');
}
