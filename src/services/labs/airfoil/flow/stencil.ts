import type { Freestream } from './freestream';
import { Station, UNKNOWNS, type Regime } from './station';

/** The step of the finite differences. */
export const NUDGE = 1e-6;

/** Where a step of the march starts. */
export interface Upstream {
  readonly station: Station;
  /** The station with each of its unknowns nudged in turn, for derivatives. */
  nudged(): Station[];
}

/** A station whose nudged copies are worked out only when they are asked for. */
export class Stencil implements Upstream {
  readonly station: Station;
  private readonly copies: Station[];
  private copiesStale = true;

  constructor(regime: Regime, air: Freestream, deadAir: number) {
    this.station = new Station(regime, air, deadAir);
    this.copies = Array.from({ length: UNKNOWNS }, () => new Station(regime, air, deadAir));
  }

  evaluate(): void {
    this.station.evaluate();
    this.copiesStale = true;
  }

  nudged(): Station[] {
    const { station, copies } = this;
    for (let unknown = 0; this.copiesStale && unknown < UNKNOWNS; unknown++) {
      const copy = copies[unknown];
      for (let i = 0; i < UNKNOWNS; i++) copy.state[i] = station.state[i];
      copy.state[unknown] += NUDGE;
      copy.arc = station.arc;
      copy.evaluate();
    }
    this.copiesStale = false;
    return copies;
  }
}
