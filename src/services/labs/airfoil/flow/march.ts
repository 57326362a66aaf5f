import { CRITICAL_AMPLIFICATION, givenLayerEquations } from './equations';
import type { Layer, Side } from './layer';
import { SHAPE, SPEED, THETA, TURBULENCE } from './station';
import type { Upstream } from './stencil';
import type { InteractionLaw, Step } from './step';

/** Hiemenz's stagnation flow: θ √(Re due/ds), and the shape factor. */
const HIEMENZ = { theta: 0.2923, hk: 2.23 };
/** A node this close to the stagnation point, in panels, is too close to march from. */
const NEAREST_START = 0.25;
/** How many nodes may carry on the upstream profile for want of a solution of their own. */
const MOST_FAILURES = 3;
const LEAST_SPEED = 1e-7;

/** Solves the layer node by node downstream, each with its own interaction law. */
export class March {
  private readonly law: InteractionLaw = { stiffness: NaN, forcing: NaN };
  private cold = false;
  private failures = 0;

  constructor(private readonly layer: Layer) {}

  /**
   * The layer's speeds and mass defects set each law, and are replaced; a cold layer has only
   * speeds. Returns false if the layer has broken down.
   */
  run(cold: boolean): boolean {
    const { layer } = this;
    this.cold = cold;
    this.failures = 0;
    this.findStagnation();
    this.marchSide(layer.stagnation, 0, -1);
    this.marchSide(layer.stagnation + 1, layer.wakeStart - 1, 1);
    this.marchWake();
    return this.failures <= MOST_FAILURES;
  }

  private findStagnation(): void {
    const { layer } = this;
    const { speeds, nodes, atStagnation } = layer;
    let at = layer.stagnation;
    while (at > 2 && speeds[at] > 0) at--;
    while (at < layer.wakeStart - 4 && speeds[at + 1] <= 0) at++;
    layer.stagnation = at;
    const gradient = Math.abs(speeds[at + 1] - speeds[at]) / (nodes[at + 1].arc - nodes[at].arc);
    const { state } = atStagnation.station;
    state[THETA] = Math.log(HIEMENZ.theta / Math.sqrt(gradient * layer.air.reynolds));
    state[SHAPE] = Math.log(HIEMENZ.hk - 1);
    atStagnation.evaluate();
  }

  /** Gives a side's first node or two Hiemenz's layer. Returns the last of them. */
  private leaveStagnation(first: number, side: Side): number {
    const { law } = this;
    const { speeds, nodes, atStagnation } = this.layer;
    const tooClose =
      side * speeds[first] < NEAREST_START * Math.abs(speeds[first] - speeds[first - side]);
    const last = tooClose ? first + side : first;
    for (let i = first; i !== last + side; i += side) {
      const { laminar, turbulent, arc } = nodes[i];
      law.stiffness = 0;
      law.forcing = Math.max(side * speeds[i], LEAST_SPEED);
      laminar.station.arc = side * arc;
      laminar.station.state.set(atStagnation.station.state);
      laminar.station.state[SPEED] = Math.log(law.forcing);
      laminar.solve(givenLayerEquations, atStagnation, law);
      laminar.warm = true;
      turbulent.warm = false;
      this.record(i, side, laminar);
    }
    return last;
  }

  private marchSide(first: number, tail: number, side: Side): void {
    const { nodes } = this.layer;
    const turned = this.marchLaminar(this.leaveStagnation(first, side), tail, side);
    const transition = this.layer.transitionOf(side);
    transition.locate(turned, nodes[turned - side].laminar, nodes[turned].laminar);
    this.marchTurbulent(turned, tail, side, transition);
  }

  /** Returns the first node behind the transition. */
  private marchLaminar(start: number, tail: number, side: Side): number {
    const { nodes } = this.layer;
    for (let i = start + side; ; i += side) {
      const { laminar, turbulent } = nodes[i];
      this.advance(i, side, laminar, nodes[i - side].laminar);
      const amplification = laminar.station.state[TURBULENCE] + laminar.remainder[TURBULENCE];
      // The wake is turbulent, so the last panel is the latest place for transition.
      if (amplification >= CRITICAL_AMPLIFICATION || i === tail) return i;
      turbulent.warm = false;
      this.record(i, side, laminar);
    }
  }

  private marchTurbulent(first: number, last: number, side: Side, from: Upstream): void {
    const { nodes } = this.layer;
    for (let i = first; i !== last + side; i += side) {
      const { laminar, turbulent } = nodes[i];
      this.advance(i, side, turbulent, i === first ? from : nodes[i - side].turbulent);
      if (i !== first && laminar !== turbulent) laminar.warm = false;
      this.record(i, side, turbulent);
    }
  }

  private marchWake(): void {
    const { nodes, wakeStart } = this.layer;
    const first = nodes[wakeStart].active;
    first.station.arc = 0;
    this.layer.joinAtTail(first.station.state, 0);
    first.evaluate();
    this.record(wakeStart, 1, first);
    this.marchTurbulent(wakeStart + 1, nodes.length - 1, 1, first);
  }

  private advance(i: number, side: Side, step: Step, upstream: Upstream): void {
    const { law } = this;
    const { speeds, masses, nodes } = this.layer;
    const { station } = step;
    law.stiffness = nodes[i].stiffness;
    law.forcing = side * (speeds[i] - law.stiffness * masses[this.cold ? i - side : i]);
    station.arc = side * nodes[i].arc;
    if (!step.warm) station.state.set(upstream.station.state);
    station.state[SPEED] = Math.log(Math.max(side * speeds[i], LEAST_SPEED));
    if (this.failures <= MOST_FAILURES && !step.advance(upstream, law)) this.failures++;
  }

  private record(i: number, side: Side, step: Step): void {
    const { speeds, masses, nodes } = this.layer;
    speeds[i] = side * step.station.speed;
    masses[i] = side * step.station.massDefect;
    nodes[i].active = step;
  }
}
