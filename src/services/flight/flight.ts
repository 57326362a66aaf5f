import { lerp, wrapRad } from '../../utils/math';
import { receiveIls } from '../airport/ils';
import { airfieldElevationM, type GroundElevation } from '../airport/runway';
import type { SimConditions } from '../weather/conditions';
import type { Coefficients } from './aerodynamics';
import type { Aircraft } from './aircraft';
import { Airframe } from './airframe';
import { sampleAtmosphere } from './atmosphere';
import { Autopilot } from './autopilot/autopilot';
import type { AutopilotModes } from './autopilot/modes';
import { limitControls, type Controls } from './controls';
import { LandingJudge, type LandingReport, type Outcome } from './landing';
import { LIGHT_TWIN } from './lightTwin';
import { Pilot, type Stick } from './pilot';
import { place, type Start } from './start';
import { STEP_S, type Failures, type FlightState } from './state';
import { Wind, type WindReport } from './wind';

/** Each step the pilot fills the controls, then the autopilot, then these. The last write wins. */
const ROLES = ['scenario', 'script', 'udp'] as const;

/** Something that takes part in every step. */
interface Participant {
  role: (typeof ROLES)[number];
  /** Before the step: read `flight.state`, write `flight.controls` and `flight.failures`. */
  control?(flight: Flight): void;
  /** Replaces any of the model's coefficients. The trim solver calls it too, with trial states. */
  aerodynamics?(coefficients: Coefficients, flight: Flight): void;
  /** After the step. */
  observe?(flight: Flight): void;
}

type FlightConditions = WindReport & Pick<SimConditions, 'wetRunway'>;

interface FlightOptions {
  aircraft?: Aircraft;
  /** Calm and dry unless given. A whole `SimConditions` will do. */
  conditions?: FlightConditions;
  ground?: GroundElevation;
  /** Every start with the same seed meets the same gusts. */
  seed?: number;
  /** On final at 3 NM unless given. */
  start?: Start;
}

const createPose = () => ({ xM: 0, yM: 0, altM: 0, rollRad: 0, pitchRad: 0, yawRad: 0 });
export type Pose = ReturnType<typeof createPose>;

const CALM: FlightConditions = { windDir: 0, windKt: 0, gustKt: 0, wetRunway: false };
const EYE_ABOVE_ANTENNA_M = 1;
/** A longer frame is a stall, and its time is dropped, unless all of a device's frames are so slow. */
const LONGEST_FRAME_S = 0.25;
const SLOWEST_USUAL_FRAME_S = 1.5;
/** The atmosphere, the wind profile and distant ground change slowly. */
const STEPS_PER_REFRESH = 8;
const NEAR_GROUND_M = 20;
/** No airframe survives this, and the fixed step could not follow it. */
const BREAK_UP_G = 100;

/** The one flight loop, which the app, scripts, scenarios and the command line all drive. */
export class Flight {
  readonly state: Readonly<FlightState>;
  /** The pilot's levers write here directly, and read back where others have moved them. */
  readonly controls: Controls;
  readonly failures: Failures;
  readonly touch: Stick;
  readonly pad: Stick;
  readonly autopilot: Readonly<AutopilotModes>;
  /** Since the last start. */
  steps = 0;
  /** These two may change at any time. A new seed takes effect at the next start. */
  ground: GroundElevation;
  seed: number;

  private readonly airframe: Airframe;
  private readonly pilot = new Pilot();
  private readonly coupler: Autopilot;
  private readonly previous = createPose();
  private readonly eye = createPose();
  private participants: Participant[] = [];
  private conditions: FlightConditions;
  private wind: Wind;
  private judge: LandingJudge;
  private unflownS = 0;
  private usualFrameS = 0;

  /** Throws, saying why, if the aircraft cannot be trimmed at the start. */
  constructor(options: FlightOptions = {}) {
    this.airframe = new Airframe(options.aircraft ?? LIGHT_TWIN, (coefficients) => {
      const { participants } = this;
      for (let i = 0; i < participants.length; i++) {
        participants[i].aerodynamics?.(coefficients, this);
      }
    });
    this.state = this.airframe.state;
    this.controls = this.airframe.controls;
    this.failures = this.airframe.failures;
    this.touch = this.pilot.touch;
    this.pad = this.pilot.pad;
    this.coupler = new Autopilot(this.airframe);
    this.autopilot = this.coupler.modes;
    this.ground = options.ground ?? airfieldElevationM;
    this.seed = options.seed ?? 1;
    this.conditions = options.conditions ?? CALM;
    this.airframe.isWet = this.conditions.wetRunway;
    this.wind = new Wind(this.conditions, this.seed);
    this.judge = new LandingJudge(this.airframe);
    this.begin(options.start ?? { kind: 'final', nm: 3 });
  }

  get aircraft(): Aircraft {
    return this.airframe.aircraft;
  }

  /** Once it is not `flying`, the flight stands still until the next start. */
  get outcome(): Outcome {
    return this.judge.report.outcome;
  }

  get report(): Readonly<LandingReport> {
    return this.judge.report;
  }

  /**
   * Begins afresh, trimmed in the present wind and with failures cleared. Participants stay, and
   * so does the autopilot. If the aircraft cannot be trimmed it throws why, and nothing changes.
   */
  start(start: Start, aircraft = this.aircraft): void {
    const restore = this.airframe.save();
    try {
      this.airframe.setAircraft(aircraft);
      this.begin(start);
    } catch (error) {
      restore();
      throw error;
    }
  }

  /** Flies on from the same state, untrimmed, as another aircraft. */
  setAircraft(aircraft: Aircraft): void {
    const { airframe } = this;
    if (this.state.onGround)
      airframe.state.altM += aircraft.gear.heightM - this.aircraft.gear.heightM;
    airframe.setAircraft(aircraft);
    airframe.sense();
  }

  setConditions(conditions: FlightConditions): void {
    this.conditions = conditions;
    this.wind.setReport(conditions);
    this.airframe.isWet = conditions.wetRunway;
  }

  /** Returns the function that detaches it. */
  attach(participant: Participant): () => void {
    const rank = ({ role }: Participant) => ROLES.indexOf(role);
    this.participants = [...this.participants, participant].sort((a, b) => rank(a) - rank(b));
    return () => {
      this.participants = this.participants.filter((other) => other !== participant);
    };
  }

  engageAutopilot(): void {
    if (!this.autopilot.engaged) this.coupler.engage();
  }

  /** Hands the aircraft over in trim. Moving the stick does the same. */
  disconnectAutopilot(): void {
    if (!this.autopilot.engaged) return;
    this.coupler.disconnect();
    this.pilot.takeOver(this.controls);
  }

  /** Flies 1/240 s. */
  step(): void {
    if (this.judge.report.outcome !== 'flying') return;
    const { airframe, participants } = this;
    const { state } = airframe;
    if (this.autopilot.engaged && this.pilot.isMovingStick) this.disconnectAutopilot();
    if (this.autopilot.engaged) this.coupler.fly();
    else this.pilot.fly(airframe);
    for (let i = 0; i < participants.length; i++) participants[i].control?.(this);
    limitControls(this.controls);

    this.rememberPose();
    airframe.step();
    state.timeS = ++this.steps * STEP_S;
    if (this.isIntact()) {
      this.senseWorld();
      this.judge.watch();
    } else {
      this.breakUp();
    }
    for (let i = 0; i < participants.length; i++) participants[i].observe?.(this);
  }

  /** Flies the time that a frame took. */
  advance(wallS: number): void {
    if (!(wallS > 0)) return;
    this.unflownS += Math.min(wallS, Math.max(LONGEST_FRAME_S, this.usualFrameS));
    this.usualFrameS = lerp(this.usualFrameS, Math.min(wallS, SLOWEST_USUAL_FRAME_S), 0.125);
    while (this.unflownS >= STEP_S) {
      this.unflownS -= STEP_S;
      this.step();
    }
  }

  /** The pilot's eye, between the last two steps. The same object is returned each time. */
  eyePose(): Readonly<Pose> {
    const { state, previous, eye } = this;
    const { alongZ, acrossZ, downZ } = this.airframe.attitude;
    const share = this.outcome === 'flying' ? this.unflownS / STEP_S : 1;
    eye.xM = lerp(previous.xM, state.xM, share) - alongZ * EYE_ABOVE_ANTENNA_M;
    eye.yM = lerp(previous.yM, state.yM, share) - acrossZ * EYE_ABOVE_ANTENNA_M;
    eye.altM = lerp(previous.altM, state.altM, share) + downZ * EYE_ABOVE_ANTENNA_M;
    eye.rollRad = previous.rollRad + wrapRad(state.rollRad - previous.rollRad) * share;
    eye.pitchRad = lerp(previous.pitchRad, state.pitchRad, share);
    eye.yawRad = previous.yawRad + wrapRad(state.yawRad - previous.yawRad) * share;
    return eye;
  }

  private begin(start: Start): void {
    const { airframe } = this;
    const { state } = airframe;
    const wind = new Wind(this.conditions, this.seed);
    place(airframe, { wind, ground: this.ground }, start);
    receiveIls(state.xM, state.yM, state.altM, state);
    this.wind = wind;
    this.judge = new LandingJudge(airframe);
    this.steps = this.unflownS = 0;
    this.rememberPose();
    this.pilot.centre();
    if (this.autopilot.engaged) this.coupler.engage();
  }

  private senseWorld(): void {
    const { state } = this.airframe;
    const isRefresh = this.steps % STEPS_PER_REFRESH === 0;
    if (isRefresh || state.radioHeightM < NEAR_GROUND_M) {
      state.groundElevationM = this.ground(state.xM, state.yM);
    }
    if (isRefresh) {
      sampleAtmosphere(state.altM, state);
      this.wind.refresh(state, STEPS_PER_REFRESH * STEP_S);
    }
    this.wind.blow(state);
    this.airframe.sense();
    receiveIls(state.xM, state.yM, state.altM, state);
  }

  private rememberPose(): void {
    const { state, previous } = this;
    previous.xM = state.xM;
    previous.yM = state.yM;
    previous.altM = state.altM;
    previous.rollRad = state.rollRad;
    previous.pitchRad = state.pitchRad;
    previous.yawRad = state.yawRad;
  }

  /** False also when a load was not a number. */
  private isIntact(): boolean {
    const { axialG, sideG, normalG, pitchRad } = this.state;
    const loadSquared = axialG * axialG + sideG * sideG + normalG * normalG;
    return loadSquared < BREAK_UP_G * BREAK_UP_G && !Number.isNaN(pitchRad);
  }

  private breakUp(): void {
    const state: Record<string, number> = Object.assign(this.airframe.state, this.previous);
    for (const name in state) if (!Number.isFinite(state[name])) state[name] = 0;
    this.airframe.attitude.setEuler(this.airframe.state);
    this.judge.end('crashed', 'The airframe broke up under its loads.');
  }
}
