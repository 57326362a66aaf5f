import { M_PER_FT } from '../../../utils/units';
import { RUNWAY_HEADING_MAGNETIC_DEG } from '../../airport/runway';
import type { Aircraft } from '../../flight/aircraft';
import type { Start } from '../../flight/start';
import type { WindReport } from '../../flight/wind';
import type { Figures } from './scenarioRun';
import type { TestPilot } from './testPilot';

/** A pilot's actions in order. Each `yield` flies 1/60 s, and returning ends the scenario. */
export type Manoeuvre = Generator<void, void, void>;

export interface Scenario {
  /** Speeds follow from the aircraft's own approach speed. */
  start(aircraft: Aircraft): Start;
  wind?: WindReport;
  /** The ILS autopilot flies, and a script's control law over it. */
  autoland?: boolean;
  /** A script's control law has the last word. Elsewhere it is the script's aircraft that is tried. */
  triesControlLaws?: boolean;
  limitS: number;
  /** A scenario with a goal passes if its manoeuvre ends within the limit. */
  hasGoal?: boolean;
  fly(pilot: TestPilot, figures: Figures): Manoeuvre;
}

export const TEST_ALT_M = 3000 * M_PER_FT;

export const levelAt =
  (timesApproachSpeed: number, altM = TEST_ALT_M) =>
  (aircraft: Aircraft): Start => ({
    kind: 'level',
    altM,
    iasKt: timesApproachSpeed * aircraft.approachKt,
  });

export const windFrom = (rightOfRunwayDeg: number, windKt: number, gustKt: number): WindReport => ({
  windDir: RUNWAY_HEADING_MAGNETIC_DEG + rightOfRunwayDeg,
  windKt,
  gustKt,
});
