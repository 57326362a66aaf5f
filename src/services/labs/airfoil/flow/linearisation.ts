import { eliminateColumn, vectors } from '../../../../utils/linearSystems';
import type { Equations } from './equations';
import { UNKNOWNS } from './station';
import { NUDGE, type Stencil, type Upstream } from './stencil';

/** The interaction law follows the layer's three equations. */
export const LAW = 3;

// The columns after those of the step's own unknowns: what can cause them to change.
const ERRORS = UNKNOWNS;
const UPSTREAM = ERRORS + UNKNOWNS;
const FORCING = UPSTREAM + UNKNOWNS;
const WIDTH = FORCING + 1;

/** Each equation answers to its own error, and the law to the forcing too. */
const BLANK_ROWS = vectors(UNKNOWNS, WIDTH);
BLANK_ROWS.forEach((row, i) => (row[ERRORS + i] = 1));
BLANK_ROWS[LAW][FORCING] = -1;

const rows = vectors(UNKNOWNS, WIDTH);
const nudgedErrors = new Float64Array(UNKNOWNS);

/** One step's four equations, made linear and solved for its four unknowns. */
export class Linearisation {
  /** Row i holds minus the change in unknown i for a unit of each column's cause. */
  private readonly solved = new Float64Array(UNKNOWNS * WIDTH);
  /** The derivative of ln (mass defect) by each unknown. */
  readonly massGains = new Float64Array(UNKNOWNS);

  /** `errors` are the equations' at the stations as they stand. */
  update(
    equations: Equations,
    from: Upstream,
    to: Stencil,
    stiffness: number,
    errors: Float64Array,
  ) {
    const { station } = to;
    const [starts, ends] = [from.nudged(), to.nudged()];
    for (let i = 0; i < UNKNOWNS; i++) rows[i].set(BLANK_ROWS[i]);
    for (let i = 0; i < UNKNOWNS; i++) {
      const massChange = ends[i].massDefect - station.massDefect;
      this.massGains[i] = massChange / station.massDefect / NUDGE;
      rows[LAW][i] = (ends[i].speed - station.speed - stiffness * massChange) / NUDGE;
      equations(from.station, ends[i], nudgedErrors);
      fillColumn(i, errors);
    }
    // A transition point moves with this step's forcing too, and so has a fifth nudge.
    for (let i = 0; i < starts.length; i++) {
      equations(starts[i], station, nudgedErrors);
      fillColumn(UPSTREAM + i, errors);
    }
    for (let i = 0; i < UNKNOWNS; i++) eliminateColumn(rows, i);
    for (let i = 0; i < UNKNOWNS; i++) this.solved.set(rows[i], i * WIDTH);
  }

  /** Writes the change in the unknowns that cancels `errors`. */
  correct(errors: Float64Array, change: Float64Array): void {
    this.apply(ERRORS, errors, 0, change);
  }

  /** Writes the change in the unknowns that follows from changes upstream and in the forcing. */
  respond(upstream: Float64Array, forcing: number, change: Float64Array): void {
    this.apply(UPSTREAM, upstream, forcing, change);
  }

  private apply(column: number, causes: Float64Array, forcing: number, change: Float64Array): void {
    const { solved } = this;
    const first = causes[0];
    const second = causes[1];
    const third = causes[2];
    const fourth = causes[3];
    for (let i = 0; i < UNKNOWNS; i++) {
      const at = i * WIDTH + column;
      change[i] = -(
        solved[at] * first +
        solved[at + 1] * second +
        solved[at + 2] * third +
        solved[at + 3] * fourth +
        solved[i * WIDTH + FORCING] * forcing
      );
    }
  }
}

function fillColumn(column: number, errors: Float64Array): void {
  for (let i = 0; i < LAW; i++) rows[i][column] = (nudgedErrors[i] - errors[i]) / NUDGE;
}
