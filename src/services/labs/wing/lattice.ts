// A planar lattice of horseshoe vortices, as in Katz and Plotkin, Low-Speed Aerodynamics, 12.3.
import { LuDecomposition, Matrix } from 'ml-matrix';
import { lerp } from '../../../utils/math';
import { RAD_PER_DEG } from '../../../utils/units';
import { areaM2Of, type Planform } from './wing';

const STRIPS = 24;
const PANELS_PER_STRIP = 4;

/** One spanwise strip of the right half wing. Lengths are in half spans. */
export interface Strip {
  inner: number;
  outer: number;
  /** Where the flow is made tangent: midway in the angle that spaces the edges. */
  eta: number;
  chord: number;
}

/** Each strip's circulation, for a unit airspeed and half span. */
export type Loading = number[];

interface Lattice {
  strips: Strip[];
  /** Of both halves, in square half spans. */
  area: number;
  perRadOfAlpha: Loading;
  ofTwist: Loading;
}

/** Upwash at the origin from a unit horseshoe bound from a to b, trailing towards +x. */
function horseshoeUpwash(ax: number, ay: number, bx: number, by: number): number {
  const a = Math.sqrt(ax * ax + ay * ay);
  const b = Math.sqrt(bx * bx + by * by);
  const bound = ((ax * by - ay * bx) * (a + b)) / (a * b * (a * b + ax * bx + ay * by));
  return (bound + (1 - ax / a) / ay - (1 - bx / b) / by) / (4 * Math.PI);
}

export function solveLattice(planform: Planform): Lattice {
  const halfSpanM = planform.spanM / 2;
  const chordAt = (eta: number) => lerp(planform.rootChordM, planform.tipChordM, eta) / halfSpanM;
  const sweep = Math.tan(planform.sweepDeg * RAD_PER_DEG);
  const xAt = (eta: number, share: number) => eta * sweep + (share - 0.25) * chordAt(eta);
  const etaAt = (place: number) => Math.sin((Math.PI / 2) * (place / STRIPS));

  const strips = Array.from({ length: STRIPS }, (_, i) => {
    const eta = etaAt(i + 0.5);
    return { inner: etaAt(i), outer: etaAt(i + 1), eta, chord: chordAt(eta) };
  });
  const panels = strips.flatMap(({ inner, outer, eta }) =>
    Array.from({ length: PANELS_PER_STRIP }, (_, i) => ({
      inner,
      outer,
      eta,
      innerX: xAt(inner, (i + 0.25) / PANELS_PER_STRIP),
      outerX: xAt(outer, (i + 0.25) / PANELS_PER_STRIP),
      controlX: xAt(eta, (i + 0.75) / PANELS_PER_STRIP),
    })),
  );
  const upwash = panels.map(({ controlX: x, eta: y }) =>
    panels.map(
      ({ inner, outer, innerX, outerX }) =>
        horseshoeUpwash(innerX - x, inner - y, outerX - x, outer - y) +
        horseshoeUpwash(outerX - x, -outer - y, innerX - x, -inner - y),
    ),
  );
  const twistRad = planform.twistDeg * RAD_PER_DEG;
  const circulations = new LuDecomposition(upwash).solve(
    new Matrix(panels.map(({ eta }) => [-1, -twistRad * eta])),
  );
  const loading = (column: number) => {
    const byStrip = strips.map(() => 0);
    circulations.getColumn(column).forEach((circulation, panel) => {
      byStrip[Math.floor(panel / PANELS_PER_STRIP)] += circulation;
    });
    return byStrip;
  };
  const area = areaM2Of(planform) / halfSpanM ** 2;
  return { strips, area, perRadOfAlpha: loading(0), ofTwist: loading(1) };
}

/** Integrates a force per unit span and density over both halves, as a coefficient. */
const coefficientOf = ({ strips, area }: Lattice, perSpan: number[]) =>
  (4 / area) * strips.reduce((sum, { inner, outer }, i) => sum + perSpan[i] * (outer - inner), 0);

export const liftOf = (lattice: Lattice, loading: Loading): number =>
  coefficientOf(lattice, loading);

/** From the downwash far behind the wing, in the Trefftz plane. */
export function inducedDragOf(lattice: Lattice, loading: Loading): number {
  const downwashAt = (y: number) =>
    lattice.strips.reduce((sum, { inner, outer }, i) => {
      const legs = 1 / (y - inner) - 1 / (y - outer) + 1 / (y + outer) - 1 / (y + inner);
      return sum + (loading[i] * legs) / (2 * Math.PI);
    }, 0);
  return coefficientOf(
    lattice,
    lattice.strips.map(({ eta }, i) => (loading[i] * downwashAt(eta)) / 2),
  );
}
