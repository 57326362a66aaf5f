import { clamp, lerp } from '../../../../utils/math';
import { startingShearShare } from './closure';
import { CRITICAL_AMPLIFICATION } from './equations';
import type { Freestream } from './freestream';
import { Station, TURBULENCE, UNKNOWNS } from './station';
import { NUDGE, type Upstream } from './stencil';
import type { Step } from './step';

const LEAST_SHEAR = 1e-4;

const cause = new Float64Array(UNKNOWNS);
const effect = new Float64Array(UNKNOWNS);

/** The point within a panel at which the layer turns turbulent. */
export class Transition implements Upstream {
  readonly station: Station;
  /** The node at the panel's end. */
  node = 0;
  /** Nudged by each unknown at the panel's start, then by the forcing at its end. */
  private readonly copies: Station[];

  constructor(air: Freestream) {
    this.station = new Station('turbulent', air, 0);
    this.copies = Array.from({ length: UNKNOWNS + 1 }, () => new Station('turbulent', air, 0));
  }

  nudged(): Station[] {
    return this.copies;
  }

  /** `laminar` is the layer as it would be at the panel's end, had it stayed laminar. */
  locate(node: number, start: Upstream, laminar: Step): void {
    this.node = node;
    const starts = start.nudged();
    place(this.station, start.station, laminar, effect.fill(0));
    for (let nudge = 0; nudge <= UNKNOWNS; nudge++) {
      const forced = nudge === UNKNOWNS;
      for (let i = 0; i < UNKNOWNS; i++) cause[i] = i === nudge ? NUDGE : 0;
      laminar.linear.respond(cause, forced ? NUDGE : 0, effect);
      place(this.copies[nudge], forced ? start.station : starts[nudge], laminar, effect);
    }
  }

  /** How far downstream a Newton step moves the point. */
  shiftFor(startChange: Float64Array, forcing: number): number {
    let shift = 0;
    for (let i = 0; i <= UNKNOWNS; i++) {
      shift += (this.copies[i].arc - this.station.arc) * (i < UNKNOWNS ? startChange[i] : forcing);
    }
    return shift / NUDGE;
  }
}

function place(point: Station, start: Station, laminar: Step, shift: Float64Array): void {
  const { state } = point;
  for (let i = 0; i < UNKNOWNS; i++) {
    state[i] = laminar.station.state[i] + laminar.remainder[i] + shift[i];
  }
  const needed = CRITICAL_AMPLIFICATION - start.state[TURBULENCE];
  const gained = state[TURBULENCE] - start.state[TURBULENCE];
  const share = gained > needed ? clamp(needed / gained, 0, 1) : 1;
  for (let i = 0; i < UNKNOWNS; i++) state[i] = lerp(start.state[i], state[i], share);
  point.arc = lerp(start.arc, laminar.station.arc, share);
  // The first evaluation gives the equilibrium shear, which does not depend on the shear itself.
  point.evaluate();
  const shear = startingShearShare(point.hk) * point.equilibriumShear;
  state[TURBULENCE] = Math.log(Math.max(shear, LEAST_SHEAR));
  point.evaluate();
}
