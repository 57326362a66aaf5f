import { Gmres } from '../../../../utils/gmres';
import type { Job } from '../../../../utils/job';
import { addScaled, dot, subtractProduct, vectors } from '../../../../utils/linearSystems';
import type { Layer } from './layer';
import { March } from './march';
import type { OuterFlow } from './outerFlow';
import { Response } from './response';
import { SHAPE, THETA } from './station';

const MOST_ITERATIONS = { cold: 30, warm: 16 };
const MOST_KRYLOV_STEPS = 40;
const STEPS_PER_PAUSE = 8;
const KRYLOV_REDUCTION = 0.03;
/** The root mean square of the relative changes at which the last Newton step is accurate. */
const TOLERANCE = 0.02;
const LARGEST_CHANGE = 2;
const SPEED_WEIGHT = 3;
/** Transition can hop between two panels for ever, so a step that undoes the last is cut short. */
const TRUST = {
  /** The share of the last step that counts as undoing it. */
  undoing: 0.5,
  shrink: 0.5,
  grow: 1.5,
  /** A step that was cut short may pass for converged, but not by being cut without end. */
  leastCounted: 0.4,
};

/**
 * Newton's method for the forcings at which the marched layer and the outer flow have the same
 * speeds. Its linear systems go to GMRES, which the interaction law preconditions, so an
 * iteration costs a few products with the influence matrix and no factorisation.
 */
export class Coupling {
  private readonly march: March;
  private readonly response: Response;
  private readonly gmres: Gmres;
  /** The change in each node's forcing that the last Newton step made. */
  readonly forcing: Float64Array;
  private readonly mismatch: Float64Array;
  private readonly lastStep: Float64Array;

  constructor(
    private readonly layer: Layer,
    private readonly outer: OuterFlow,
  ) {
    this.march = new March(layer);
    this.response = new Response(layer);
    this.gmres = new Gmres(layer.nodes.length, MOST_KRYLOV_STEPS);
    [this.forcing, this.mismatch, this.lastStep] = vectors(3, layer.nodes.length);
  }

  /** From the layer's speeds and mass defects, or if `cold` from inviscid flow. True if it converged. */
  *solve(alphaRad: number, cold: boolean): Job<boolean, void> {
    const { layer, gmres, lastStep } = this;
    let trust = 1;
    const inviscid = this.outer.inviscidSpeeds(alphaRad);
    if (cold) {
      layer.speeds.set(inviscid);
      layer.forgetStates();
    }
    for (let iteration = 0; iteration < MOST_ITERATIONS[cold ? 'cold' : 'warm']; iteration++) {
      if (!this.march.run(cold && iteration === 0)) return false;
      yield;
      this.startNewtonStep(inviscid);
      for (let steps = 1; this.refineNewtonStep(); steps++)
        if (steps % STEPS_PER_PAUSE === 0) yield;
      gmres.finish(this.forcing);
      this.response.to(this.forcing, true);
      const { speeds } = this.response;
      const undone =
        iteration > 0 && -dot(speeds, lastStep) > TRUST.undoing * dot(lastStep, lastStep);
      trust = Math.min(1, trust * (undone ? TRUST.shrink : TRUST.grow));
      lastStep.set(speeds);
      const size = this.takeNewtonStep(trust);
      if (!Number.isFinite(size)) return false;
      if (size * Math.max(trust, TRUST.leastCounted) < TOLERANCE) return true;
    }
    return false;
  }

  private startNewtonStep(inviscid: Float64Array): void {
    const { layer, response, mismatch } = this;
    response.to(this.forcing.fill(0), true);
    addScaled(response.speeds, 1, layer.speeds);
    addScaled(response.masses, 1, layer.masses);
    addScaled(response.speeds, -1, inviscid);
    this.findMismatch();
    addScaled(this.forcing, -1, mismatch);
    this.gmres.start(this.forcing, KRYLOV_REDUCTION);
  }

  private refineNewtonStep(): boolean {
    const { direction } = this.gmres;
    if (!direction) return false;
    this.response.to(direction, false);
    this.findMismatch();
    this.gmres.accept(this.mismatch);
    return true;
  }

  /** The response's speeds, less those that its mass defects cause in the outer flow. */
  private findMismatch(): void {
    this.mismatch.set(this.response.speeds);
    subtractProduct(this.mismatch, this.outer.influence, this.response.masses);
  }

  /** Takes as much of the step as is safe. Returns the root mean square size of the whole step. */
  private takeNewtonStep(mostShare: number): number {
    const { layer, response } = this;
    const { nodes } = layer;
    let largest = 0;
    let squares = 0;
    for (let i = 0; i < nodes.length; i++) {
      const { change, station } = nodes[i].active;
      const shapeChange = change[SHAPE] * (1 - 1 / station.hk);
      const speedChange = SPEED_WEIGHT * response.speeds[i];
      const size = Math.max(Math.abs(change[THETA]), Math.abs(shapeChange), Math.abs(speedChange));
      largest = Math.max(largest, size);
      squares += size * size;
    }
    const share = Math.min(mostShare, LARGEST_CHANGE / largest);
    addScaled(layer.speeds, share, response.speeds);
    addScaled(layer.masses, share, response.masses);
    for (let i = 0; i < nodes.length; i++) nodes[i].active.move(share);
    return Math.sqrt(squares / nodes.length);
  }
}
