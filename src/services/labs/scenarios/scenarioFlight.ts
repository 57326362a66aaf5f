import type { Aircraft } from '../../flight/aircraft';
import { STEPS_PER_CYCLE } from '../../flight/autopilot/plant';
import { Flight } from '../../flight/flight';
import type { Start } from '../../flight/start';
import { DEFAULT_CONDITIONS, type SimConditions } from '../../weather/conditions';
import { climbChallenge, engineOutClimb, shortTakeoff } from './climbs';
import { Recorder } from './recorder';
import type { Manoeuvre, Scenario } from './scenario';
import type { Figures, Sample, ScenarioName, ScenarioResult } from './scenarioRun';
import { icing, stallEntry } from './stalls';
import { TestPilot } from './testPilot';
import { crosswindLanding, gusts } from './winds';

const SCENARIOS: Record<ScenarioName, Scenario> = {
  'stall-entry': stallEntry,
  icing,
  'engine-out-climb': engineOutClimb,
  'short-takeoff': shortTakeoff,
  gusts,
  'crosswind-landing': crosswindLanding,
  'climb-challenge': climbChallenge,
};

/** What flies a scenario. */
export interface Entrant {
  name: string;
  /** Starts the flight as its aircraft, or throws why it cannot. */
  enter(flight: Flight, startFor: (aircraft: Aircraft) => Start, conditions: SimConditions): void;
  /** Throws if the flight is no longer the entrant's. */
  check?(): void;
  leave?(): void;
}

export const aircraftEntrant = (aircraft: Aircraft): Entrant => ({
  name: aircraft.name,
  enter: (flight, startFor) => flight.start(startFor(aircraft), aircraft),
});

/** One scenario on its own flight. The result does not depend on how the time is sliced. */
export class ScenarioFlight {
  /** Set once it has ended. */
  result?: ScenarioResult;

  private readonly scenario: Scenario;
  private readonly flight: Flight;
  private readonly recorder: Recorder;
  private readonly manoeuvre: Manoeuvre;
  private readonly figures: Figures = {};

  constructor(
    private readonly name: ScenarioName,
    private readonly entrant: Entrant,
  ) {
    const scenario = (this.scenario = SCENARIOS[name]);
    const conditions = { ...DEFAULT_CONDITIONS, ...scenario.wind };
    const flight = (this.flight = new Flight({ conditions }));
    if (scenario.autoland) flight.engageAutopilot();
    entrant.enter(flight, scenario.start, conditions);
    const pilot = new TestPilot(flight);
    // Within one role, the last to attach has the last word.
    const role = scenario.triesControlLaws ? 'scenario' : 'script';
    if (!scenario.autoland) flight.attach({ role, control: () => pilot.moveControls() });
    this.recorder = new Recorder(flight);
    this.manoeuvre = scenario.fly(pilot, this.figures);
  }

  get timeS(): number {
    return this.flight.state.timeS;
  }

  get samples(): readonly Sample[] {
    return this.recorder.samples;
  }

  /** Flies on to that time, or to the end. Returns the result once there is one. */
  flyUntil(timeS: number): ScenarioResult | undefined {
    while (!this.result && this.timeS < timeS) this.cycle();
    return this.result;
  }

  close(): void {
    this.entrant.leave?.();
  }

  private cycle(): void {
    const { flight, scenario } = this;
    this.entrant.check?.();
    if (this.manoeuvre.next().done) return this.end(null);
    if (flight.outcome !== 'flying') return this.end(flight.report.cause ?? 'The aircraft landed.');
    if (this.timeS >= scenario.limitS) return this.end(`Time ran out at ${scenario.limitS} s.`);
    for (let step = 0; step < STEPS_PER_CYCLE; step++) flight.step();
    this.recorder.follow();
  }

  private end(cause: string | null): void {
    this.recorder.finish();
    const passed = this.scenario.hasGoal ? cause === null : null;
    const { name: scenario, figures, recorder } = this;
    this.result = { scenario, samples: recorder.samples, figures, passed, cause };
  }
}
