import type { Job } from '../../../utils/job';
import { RAD_PER_DEG } from '../../../utils/units';
import type { Airfoil } from '../airfoil/airfoil';
import type { PolarProgress } from '../airfoil/analyseAirfoil';
import { inducedDragOf, liftOf, solveLattice } from './lattice';
import { CRUISE_CL, findSection, type Section } from './section';
import { aspectRatioOf, type Planform, type WingResults } from './wing';

/** A pointed tip's local lift grows without limit; its last sliver does not stall the wing. */
const OUTERMOST_CRITICAL_ETA = 0.95;

/** The wing stalls when its first strip reaches the section's peak lift (NACA Report 572). */
export function analyseWing(planform: Planform, section: Section): WingResults {
  const lattice = solveLattice(planform);
  const { strips, perRadOfAlpha, ofTwist } = lattice;
  const clAlphaPerRad = liftOf(lattice, perRadOfAlpha);
  // Angles in radians are the root's, from its zero-lift line.
  const angleRadAt = (cl: number) => (cl - liftOf(lattice, ofTwist)) / clAlphaPerRad;
  const loadingAt = (angleRad: number) =>
    ofTwist.map((base, i) => base + perRadOfAlpha[i] * angleRad);

  const critical = strips
    .map(({ eta, chord }, i) => ({
      eta,
      angleRad: ((section.clMax * chord) / 2 - ofTwist[i]) / perRadOfAlpha[i],
    }))
    .filter(({ eta }) => eta <= OUTERMOST_CRITICAL_ETA)
    .reduce((first, strip) => (strip.angleRad < first.angleRad ? strip : first));
  const cruise = loadingAt(angleRadAt(CRUISE_CL));
  const stall = loadingAt(critical.angleRad);
  // The lattice's strips have a slope of 2π; the real section rounds off and peaks this much later.
  const roundingDeg =
    section.stallDeg - section.zeroLiftDeg - section.clMax / (2 * Math.PI) / RAD_PER_DEG;

  return {
    clAlphaPerRad,
    clMax: liftOf(lattice, stall),
    spanEff: CRUISE_CL ** 2 / (Math.PI * aspectRatioOf(planform) * inducedDragOf(lattice, cruise)),
    stallDeg: section.zeroLiftDeg + critical.angleRad / RAD_PER_DEG + roundingDeg,
    zeroLiftDeg: section.zeroLiftDeg + angleRadAt(0) / RAD_PER_DEG,
    profileCd: section.cruiseCd,
    sectionCm: section.zeroLiftCm,
    sectionClMax: section.clMax,
    stallEta: critical.eta,
    spanLift: strips.map(({ eta, chord }, i) => ({
      eta,
      clCruise: (2 * cruise[i]) / chord,
      clStall: (2 * stall[i]) / chord,
    })),
  };
}

/** Kept so that trying planform after planform solves an airfoil's polar only once. */
const sections = new WeakMap<Airfoil, Section>();

export function* analyseWingWith(
  airfoil: Airfoil,
  planform: Planform,
): Job<WingResults, PolarProgress> {
  const section = sections.get(airfoil) ?? (yield* findSection(airfoil));
  sections.set(airfoil, section);
  return analyseWing(planform, section);
}
