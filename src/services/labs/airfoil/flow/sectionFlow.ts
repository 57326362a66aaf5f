import type { Job } from '../../../../utils/job';
import { addScaled } from '../../../../utils/linearSystems';
import { RAD_PER_DEG } from '../../../../utils/units';
import type { PolarPoint } from '../airfoil';
import { Coupling } from './coupling';
import { dragOf, liftAndMoment } from './forces';
import type { Freestream } from './freestream';
import { Layer } from './layer';
import type { Mesh } from './mesh';
import type { OuterFlow } from './outerFlow';

/** Solutions this close together lie on nearly a straight line. */
const LONGEST_STRIDE_DEG = 1;

/** A converged flow: its results, and all that is needed to carry on from it. */
export interface Solution {
  point: PolarPoint;
  pressures: number[];
  speeds: Float64Array;
  masses: Float64Array;
  /** The one it was continued from. */
  previous?: Solution;
}

/** The viscous flow round one section, followed from angle to angle. */
export class SectionFlow {
  private readonly layer: Layer;
  private readonly coupling: Coupling;
  /** The solution whose states the layer holds, if any. */
  private held?: Solution;

  constructor(
    private readonly mesh: Mesh,
    private readonly outer: OuterFlow,
    air: Freestream,
  ) {
    this.layer = new Layer(mesh, air);
    this.coupling = new Coupling(this.layer, outer);
  }

  /** Undefined if no way of reaching the angle converges. */
  *solve(alphaDeg: number, near: Solution | undefined): Job<Solution | undefined, void> {
    if (near) {
      const reached =
        (yield* this.walk(near, alphaDeg, LONGEST_STRIDE_DEG)) ??
        (yield* this.walk(near, alphaDeg, Math.abs(alphaDeg - near.point.alphaDeg) / 2));
      if (reached) return reached;
    }
    return yield* this.converge(alphaDeg, undefined);
  }

  private *walk(start: Solution, alphaDeg: number, strideDeg: number) {
    const spanDeg = alphaDeg - start.point.alphaDeg;
    const strides = Math.ceil(Math.abs(spanDeg) / strideDeg - 1e-9);
    let latest = start;
    for (let left = strides - 1; left >= 0; left--) {
      const next = yield* this.converge(alphaDeg - (spanDeg * left) / strides, latest);
      if (!next && left === 0) return undefined;
      latest = next ?? latest;
    }
    return latest;
  }

  private *converge(alphaDeg: number, from: Solution | undefined): Job<Solution | undefined, void> {
    if (from) this.predict(alphaDeg, from);
    const converged = yield* this.coupling.solve(alphaDeg * RAD_PER_DEG, !from);
    this.held = converged ? this.solutionAt(alphaDeg, from) : undefined;
    return this.held;
  }

  /** Extends the line through the last two solutions, or else adds the inviscid flow's change. */
  private predict(alphaDeg: number, from: Solution): void {
    const { layer, outer } = this;
    const { previous, point } = from;
    if (from !== this.held) layer.forgetStates();
    layer.speeds.set(from.speeds);
    layer.masses.set(from.masses);
    const share = previous
      ? (alphaDeg - point.alphaDeg) / (point.alphaDeg - previous.point.alphaDeg)
      : 0;
    if (previous && share > 0 && share < 1.5) {
      addScaled(layer.speeds, share, from.speeds);
      addScaled(layer.speeds, -share, previous.speeds);
      addScaled(layer.masses, share, from.masses);
      addScaled(layer.masses, -share, previous.masses);
    } else {
      addScaled(layer.speeds, 1, outer.inviscidSpeeds(alphaDeg * RAD_PER_DEG));
      addScaled(layer.speeds, -1, outer.inviscidSpeeds(point.alphaDeg * RAD_PER_DEG));
    }
  }

  private solutionAt(alphaDeg: number, previous: Solution | undefined): Solution {
    const { layer, mesh } = this;
    const pressures = mesh.surface.map((_, i) => layer.air.pressureCoefficient(layer.speeds[i]));
    const { cl, cm } = liftAndMoment(mesh, pressures, alphaDeg * RAD_PER_DEG);
    const point = {
      alphaDeg,
      cl,
      cd: dragOf(layer.nodes[layer.nodes.length - 1].active.station),
      cm,
      xTrUpper: layer.transitionX(-1, this.coupling.forcing),
      xTrLower: layer.transitionX(1, this.coupling.forcing),
    };
    return {
      point,
      pressures,
      speeds: layer.speeds.slice(),
      masses: layer.masses.slice(),
      previous,
    };
  }
}
