import type { Job } from '../../../utils/job';
import { RAD_PER_DEG } from '../../../utils/units';
import type { Analysis, PolarConditions } from './airfoil';
import { Freestream } from './flow/freestream';
import { meshOf, type Mesh } from './flow/mesh';
import { solveOuterFlow } from './flow/outerFlow';
import { SectionFlow, type Solution } from './flow/sectionFlow';
import type { Outline } from './outline';

export interface PolarProgress {
  /** Of the angles asked for. */
  share: number;
  /** The angles finished so far. */
  analysis: Analysis;
}

/** A supersonic pocket longer than this share of the chord ends in a shock that matters. */
const LONGEST_SUPERSONIC_POCKET = 0.05;
/** After this many unconverged angles in a row, the flow beyond them is not tried. */
const MOST_FAILURES = 5;

function anglesOf({ fromDeg, toDeg, stepDeg }: PolarConditions): number[] {
  const count = Math.floor((toDeg - fromDeg) / stepDeg + 1e-6) + 1;
  return Array.from({ length: count }, (_, i) => Number((fromDeg + i * stepDeg).toFixed(6)) + 0);
}

/** How much of the surface is under supersonic flow, in chords. */
function supersonicLength({ surface }: Mesh, air: Freestream, speeds: Float64Array): number {
  if (air.machSquared === 0) return 0;
  let length = 0;
  for (let i = 1; i < surface.length - 1; i++) {
    if (air.isSupersonic(speeds[i])) length += Math.abs(surface[i + 1].x - surface[i - 1].x) / 2;
  }
  return length;
}

const ascending = (angles: number[]) => angles.sort((a, b) => a - b);
const rounded = (value: number) => Math.round(value * 1e4) / 1e4;

function withSolution(analysis: Analysis, { point, pressures }: Solution): Analysis {
  const at = analysis.polar.filter(({ alphaDeg }) => alphaDeg < point.alphaDeg).length;
  const inserted = <Item>(items: Item[], item: Item) => [
    ...items.slice(0, at),
    item,
    ...items.slice(at),
  ];
  return {
    ...analysis,
    polar: inserted(analysis.polar, point),
    pressures: inserted(analysis.pressures, pressures.map(rounded)),
  };
}

const withMark = (
  analysis: Analysis,
  list: 'supersonicDeg' | 'unconvergedDeg',
  alphaDeg: number,
) => ({
  ...analysis,
  [list]: ascending([...analysis[list], alphaDeg]),
});

function* reporting<Result>(job: Job<Result, void>, progress: PolarProgress) {
  for (let step = job.next(); ; step = job.next()) {
    if (step.done) return step.value;
    yield progress;
  }
}

/** Sweeps up and then down from 0°, as a tunnel would, so that each angle starts from attached flow. */
export function* analyseAirfoil(
  outline: Outline,
  conditions: PolarConditions,
): Job<Analysis, PolarProgress> {
  const mesh = meshOf(outline);
  const air = new Freestream(conditions.reynolds, conditions.mach);
  const angles = anglesOf(conditions);
  const pressureX = mesh.surface.map(({ x }) => rounded(x));
  let analysis: Analysis = {
    polar: [],
    unconvergedDeg: [],
    supersonicDeg: [],
    pressureX,
    pressures: [],
  };
  let finished = 0;
  const progress = () => ({ share: finished / angles.length, analysis });

  const outer = yield* reporting(solveOuterFlow(mesh), progress());
  const flow = new SectionFlow(mesh, outer, air);
  let level = yield* reporting(flow.solve(0, undefined), progress());
  for (const sweep of [angles.filter((a) => a >= 0), angles.filter((a) => a < 0).reverse()]) {
    let latest = level;
    let failures = 0;
    for (const alphaDeg of sweep) {
      const inviscidPocket = supersonicLength(
        mesh,
        air,
        outer.inviscidSpeeds(alphaDeg * RAD_PER_DEG),
      );
      // The boundary layer weakens the suction, but not by this much.
      const hopeless = inviscidPocket > 2 * LONGEST_SUPERSONIC_POCKET || failures === MOST_FAILURES;
      const solution = hopeless
        ? undefined
        : yield* reporting(flow.solve(alphaDeg, latest), progress());
      const pocket = solution ? supersonicLength(mesh, air, solution.speeds) : inviscidPocket;
      if (pocket > 0) analysis = withMark(analysis, 'supersonicDeg', alphaDeg);
      else if (!solution) analysis = withMark(analysis, 'unconvergedDeg', alphaDeg);
      if (solution && pocket <= LONGEST_SUPERSONIC_POCKET)
        analysis = withSolution(analysis, solution);
      latest = solution ?? latest;
      level ??= solution;
      if (!hopeless) failures = solution ? 0 : failures + 1;
      finished++;
    }
  }
  return analysis;
}
