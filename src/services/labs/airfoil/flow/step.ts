import { clamp } from '../../../../utils/math';
import { frozenShapeEquations, layerEquations, type Equations } from './equations';
import type { Freestream } from './freestream';
import { LAW, Linearisation } from './linearisation';
import { SHAPE, SPEED, THETA, TURBULENCE, UNKNOWNS, type Regime } from './station';
import { Stencil, type Upstream } from './stencil';

/**
 * Veldman's quasi-simultaneous law, speed − stiffness × mass defect = forcing: the local part of
 * the outer flow's answer to the layer. Solving the two together carries a march through separation.
 */
export interface InteractionLaw {
  stiffness: number;
  forcing: number;
}

// Sizes of changes in the unknowns, as `sizeOf` measures them.
/** A correction this small is left to the coupled Newton step. */
const TOLERANCE = 0.02;
const LARGEST_CORRECTION = 0.6;
const LARGEST_GUESS = 0.7;
/** Derivatives are the dearest part of a march, and are kept until the state has moved this far. */
const LARGEST_DRIFT = 0.1;
const SPEED_WEIGHT = 2;
const MOST_ITERATIONS = 14;
/** Shape factors to start from when the solution is not near the upstream one. */
const OTHER_GUESSES = { laminar: [6, 2.3], turbulent: [1.6, 4], wake: [1.1, 4] };

const errors = new Float64Array(UNKNOWNS);
const drift = new Float64Array(UNKNOWNS);

/** The layer's advance to one node in one regime. */
export class Step extends Stencil {
  readonly linear = new Linearisation();
  /** The correction that the last solve left unmade. */
  readonly remainder = new Float64Array(UNKNOWNS);
  /** The change in each unknown that the coupled Newton step asks for. */
  readonly change = new Float64Array(UNKNOWNS);
  /** Whether the state is from the previous march, and so a good first guess. */
  warm = false;
  private readonly linearisedAt = new Float64Array(UNKNOWNS);
  private linearisedFrom: Upstream | undefined = undefined;
  private readonly turbulenceWeight: number;

  constructor(regime: Regime, air: Freestream, deadAir: number) {
    super(regime, air, deadAir);
    // N runs from 0 to 9, where the other unknowns are logarithms.
    this.turbulenceWeight = regime === 'laminar' ? 0.1 : 1;
  }

  /** Solves the layer's equations, from the present state if it can. False if they have no solution. */
  advance(from: Upstream, law: InteractionLaw): boolean {
    this.warm = true;
    return this.solve(layerEquations, from, law) || this.advanceAfresh(from, law);
  }

  /** Newton's method from the present state. Returns whether it converged. */
  solve(equations: Equations, from: Upstream, law: InteractionLaw): boolean {
    const { station, remainder, linearisedAt } = this;
    const { state } = station;
    const lasting = equations === layerEquations && from instanceof Stencil;
    for (let iteration = 1; ; iteration++) {
      this.evaluate();
      equations(from.station, station, errors);
      errors[LAW] = station.speed - law.stiffness * station.massDefect - law.forcing;
      for (let i = 0; i < UNKNOWNS; i++) drift[i] = state[i] - linearisedAt[i];
      const reusable = lasting && from === this.linearisedFrom && iteration < 3;
      if (!(reusable && this.sizeOf(drift) < LARGEST_DRIFT)) {
        this.linear.update(equations, from, this, law.stiffness, errors);
        for (let i = 0; i < UNKNOWNS; i++) linearisedAt[i] = state[i];
        this.linearisedFrom = lasting ? from : undefined;
      }
      this.linear.correct(errors, remainder);
      const size = this.sizeOf(remainder);
      if (size < TOLERANCE) return true;
      if (iteration === MOST_ITERATIONS || !Number.isFinite(size)) return false;
      const share = Math.min(1, LARGEST_CORRECTION / size);
      for (let i = 0; i < UNKNOWNS; i++) state[i] += share * remainder[i];
    }
  }

  /** Moves the state by a share of `change`, as the next march's first guess. */
  move(share: number): void {
    const { state } = this.station;
    for (let i = 0; i < UNKNOWNS; i++) {
      state[i] += clamp(share * this.change[i], -LARGEST_GUESS, LARGEST_GUESS);
    }
  }

  private advanceAfresh(from: Upstream, law: InteractionLaw): boolean {
    const { state, regime } = this.station;
    for (const hk of [from.station.hk, ...OTHER_GUESSES[regime]]) {
      state.set(from.station.state);
      state[SHAPE] = Math.log(hk - 1);
      if (this.solve(layerEquations, from, law)) return true;
    }
    state.set(from.station.state);
    this.solve(frozenShapeEquations, from, law);
    return false;
  }

  private sizeOf(change: Float64Array): number {
    return Math.max(
      Math.abs(change[THETA]),
      Math.abs(change[SHAPE]),
      Math.abs(change[SPEED]) * SPEED_WEIGHT,
      Math.abs(change[TURBULENCE]) * this.turbulenceWeight,
    );
  }
}
