import type { Flight } from '../flight/flight';
import { STEPS_PER_S } from '../flight/state';
import type { WritableVariable } from './linkVariables';

const HOLD_STEPS = STEPS_PER_S;
/** The autopilot would trim against a host that moves these. */
const FLYING_CONTROLS = ['elevator', 'aileron', 'rudder', 'trim'];

interface Hold {
  variable: WritableVariable;
  value: number;
  untilStep: number;
  flies: boolean;
}

/** What the host has written. Each value lapses a second after it was last sent. */
export class HeldControls {
  /** Oldest first, so that the newest write wins where two variables move one lever. */
  private holds: Hold[] = [];

  /** Whether the host holds a surface, as opposed to only levers. */
  get isFlying(): boolean {
    for (let i = 0; i < this.holds.length; i++) if (this.holds[i].flies) return true;
    return false;
  }

  hold(variable: WritableVariable, value: number, nowStep: number): void {
    const flies = FLYING_CONTROLS.includes(variable.name);
    this.holds = this.holds.filter((held) => held.variable !== variable);
    this.holds.push({ variable, value, untilStep: nowStep + HOLD_STEPS, flies });
  }

  lapse(nowStep: number): void {
    while (this.holds.length > 0 && this.holds[0].untilStep <= nowStep) this.holds.shift();
  }

  apply(flight: Flight): void {
    const { holds } = this;
    if (flight.autopilot.engaged && this.isFlying) flight.disconnectAutopilot();
    for (let i = 0; i < holds.length; i++) holds[i].variable.write(flight, holds[i].value);
  }
}
