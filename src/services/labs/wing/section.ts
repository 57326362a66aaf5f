import type { Job } from '../../../utils/job';
import { interpolate } from '../../../utils/math';
import { RAD_PER_DEG } from '../../../utils/units';
import { DEFAULT_CONDITIONS, type Airfoil, type PolarPoint } from '../airfoil/airfoil';
import { analyseAirfoil, type PolarProgress } from '../airfoil/analyseAirfoil';
import { peakLiftOf } from '../airfoil/stall';

export const CRUISE_CL = 0.5;
const WHOLE_RANGE = { fromDeg: -8, toDeg: 24, stepDeg: 0.5 };

/** What a wing needs to know of its airfoil. */
export interface Section {
  clMax: number;
  stallDeg: number;
  zeroLiftDeg: number;
  zeroLiftCm: number;
  cruiseCd: number;
}

function sectionOf(polar: PolarPoint[]): Section {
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

const spansCruiseAndStall = (polar: PolarPoint[]) =>
  peakLiftOf(polar).stallDeg !== null && polar[0].cl <= CRUISE_CL;

/** From the saved polar. One that is missing or too short is solved here, in the same air. */
export function* findSection(
  airfoil: Pick<Airfoil, 'coords'> & Partial<Airfoil>,
): Job<Section, PolarProgress> {
  const { coords, analysis, conditions } = airfoil;
  if (analysis && spansCruiseAndStall(analysis.polar)) return sectionOf(analysis.polar);
  const air = (analysis && conditions) ?? DEFAULT_CONDITIONS;
  const { polar } = yield* analyseAirfoil(coords, { ...air, ...WHOLE_RANGE });
  const { clMax, stallDeg } = peakLiftOf(polar);
  const reachesTheEnd = polar[polar.length - 1]?.alphaDeg === WHOLE_RANGE.toDeg;
  if (clMax === null || (stallDeg === null && !reachesTheEnd)) {
    throw new Error("The airfoil's polar does not reach its stall, so the wing's cannot be found.");
  }
  return sectionOf(polar);
}
