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

/** Each equation answers to its own error, and the law to the forcing too. */
const BLANK_ROWS = vectors(UNKNOWNS, FORCING + 1);
BLANK_ROWS.forEach((row, i) => (row[ERRORS + i] = 1));
BLANK_ROWS[LAW][FORCING] = -1;

const nudgedErrors = new Float64Array(UNKNOWNS);

/** One step's four equations, made linear and solved for its four unknowns. */
export class Linearisation {
  /** Row i holds minus the change in unknown i for a unit of each column's cause. */
  private readonly rows = vectors(UNKNOWNS, FORCING + 1);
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
    const { rows } = this;
    const { station } = to;
    const [starts, ends] = [from.nudged(), to.nudged()];
    for (let i = 0; i < UNKNOWNS; i++) rows[i].set(BLANK_ROWS[i]);
    for (let i = 0; i < UNKNOWNS; i++) {
      const massChange = ends[i].massDefect - station.massDefect;
      this.massGains[i] = massChange / station.massDefect / NUDGE;
      rows[LAW][i] = (ends[i].speed - station.speed - stiffness * massChange) / NUDGE;
      equations(from.station, ends[i], nudgedErrors);
      this.fillColumn(i, errors);
    }
    // A transition point moves with this step's forcing too, and so has a fifth nudge.
    for (let i = 0; i < starts.length; i++) {
      equations(starts[i], station, nudgedErrors);
      this.fillColumn(UPSTREAM + i, errors);
    }
    for (let i = 0; i < UNKNOWNS; i++) eliminateColumn(rows, i);
  }

  /** Writes the change in the unknowns that cancels `errors`. */
  correct(errors: Float64Array, change: Float64Array): void {
    for (let i = 0; i < UNKNOWNS; i++) {
      const row = this.rows[i];
      change[i] = -(
        row[ERRORS] * errors[0] +
        row[ERRORS + 1] * errors[1] +
        row[ERRORS + 2] * errors[2] +
        row[ERRORS + 3] * errors[3]
      );
    }
  }

  /** Writes the change in the unknowns that follows from changes upstream and in the forcing. */
  respond(upstream: Float64Array, forcing: number, change: Float64Array): void {
    for (let i = 0; i < UNKNOWNS; i++) {
      const row = this.rows[i];
      change[i] = -(
        row[UPSTREAM] * upstream[0] +
        row[UPSTREAM + 1] * upstream[1] +
        row[UPSTREAM + 2] * upstream[2] +
        row[UPSTREAM + 3] * upstream[3] +
        row[FORCING] * forcing
      );
    }
  }

  private fillColumn(column: number, errors: Float64Array): void {
    for (let i = 0; i < LAW; i++) this.rows[i][column] = (nudgedErrors[i] - errors[i]) / NUDGE;
  }
}
