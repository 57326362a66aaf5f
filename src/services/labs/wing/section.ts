import { interpolate } from '../../../utils/math';
import { RAD_PER_DEG } from '../../../utils/units';
import type { PolarPoint } from '../airfoil/airfoil';

export const CRUISE_CL = 0.5;

/** What a wing needs to know of its airfoil. */
export interface Section {
  clMax: number;
  stallDeg: number;
  zeroLiftDeg: number;
  zeroLiftCm: number;
  cruiseCd: number;
}

export function sectionOf(polar: PolarPoint[]): Section {
  const peak = polar.reduce((best, point) => (point.cl > best.cl ? point : best));
  // Going down from the peak for as long as lift falls leaves a table that ascends in lift.
  const rising = [peak];
  for (const point of polar.slice(0, polar.indexOf(peak)).reverse()) {
    if (point.cl < rising[0].cl) rising.unshift(point);
  }
  const lifts = rising.map(({ cl }) => cl);
  const atLift = (cl: number, key: keyof PolarPoint) =>
    interpolate(
      lifts,
      rising.map((point) => point[key]),
      cl,
    );
  // Where the polar stops short of zero lift, thin-airfoil theory's slope carries it there.
  const shortfallDeg = Math.max(0, lifts[0]) / (2 * Math.PI) / RAD_PER_DEG;
  return {
    clMax: peak.cl,
    stallDeg: peak.alphaDeg,
    zeroLiftDeg: atLift(0, 'alphaDeg') - shortfallDeg,
    zeroLiftCm: atLift(0, 'cm'),
    cruiseCd: atLift(CRUISE_CL, 'cd'),
  };
}
