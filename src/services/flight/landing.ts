import { MS_PER_FPM, MS_PER_KT, RAD_PER_DEG } from '../../utils/units';
import { RUNWAY_LENGTH_M, RUNWAY_WIDTH_M } from '../airport/runway';
import type { Airframe } from './airframe';
import type { FlightState } from './state';

export type Outcome = 'flying' | 'landed' | 'off-runway' | 'gear-up' | 'crashed';

/** At the first contact, however many follow. */
export interface Touchdown {
  /** Positive down. */
  sinkFpm: number;
  /** Past the threshold. */
  distanceM: number;
  /** Right of the centreline. */
  offsetM: number;
  pitchDeg: number;
  bankDeg: number;
  /** The nose's angle to the right of the runway. */
  crabDeg: number;
  iasKt: number;
  mainsFirst: boolean;
}

export interface LandingReport {
  outcome: Outcome;
  /** A sentence on what went wrong, if anything did. */
  cause: string | null;
  touchdown: Touchdown | null;
  /** Of the ILS antenna, as on an approach chart. Null if the threshold was not flown over. */
  thresholdHeightM: number | null;
  bounces: number;
  hardestSinkFpm: number;
  rolloutMaxOffsetM: number;
}

/** Gear is built for 600 fpm, with some reserve. */
const COLLAPSE_SINK_FPM = 800;
const TAIL_STRIKE_RAD = 16 * RAD_PER_DEG;
const NOSE_STRIKE_RAD = -10 * RAD_PER_DEG;
const WING_STRIKE_RAD = 17 * RAD_PER_DEG;
/** The belly's depth under the centre of gravity, as a share of the gear's. */
const BELLY_SHARE = 0.45;
/** A lower hop is a skip of the tyres. */
const BOUNCE_M = 0.15;
const GO_AROUND_HEIGHT_M = 15;
const STOPPED_MS = 0.2;
const TAXI_MS = 8;

const createReport = (): LandingReport => ({
  outcome: 'flying',
  cause: null,
  touchdown: null,
  thresholdHeightM: null,
  bounces: 0,
  hardestSinkFpm: 0,
  rolloutMaxOffsetM: 0,
});

const touchdownOf = (state: FlightState): Touchdown => ({
  sinkFpm: -state.climbMs / MS_PER_FPM,
  distanceM: state.xM,
  offsetM: state.yM,
  pitchDeg: state.pitchRad / RAD_PER_DEG,
  bankDeg: state.rollRad / RAD_PER_DEG,
  crabDeg: state.yawRad / RAD_PER_DEG,
  iasKt: state.iasMs / MS_PER_KT,
  mainsFirst: state.mainWheelsOnGround > 0 && !state.noseWheelOnGround,
});

function strikeOf({ rollRad, pitchRad, climbMs }: FlightState): string | null {
  if (-climbMs / MS_PER_FPM > COLLAPSE_SINK_FPM) return 'The aircraft hit the ground too hard.';
  if (Math.abs(rollRad) > WING_STRIKE_RAD) return 'A wing tip struck the ground.';
  if (pitchRad > TAIL_STRIKE_RAD) return 'The tail struck the ground.';
  return pitchRad < NOSE_STRIKE_RAD ? 'The nose struck the ground.' : null;
}

/** Watches one flight from its start and writes its report. */
export class LandingJudge {
  report = createReport();
  private isAirborne: boolean;
  private highestM: number;
  private wasBeforeThreshold: boolean;

  constructor(private readonly airframe: Airframe) {
    this.isAirborne = !airframe.state.onGround;
    this.highestM = airframe.state.radioHeightM;
    this.wasBeforeThreshold = airframe.state.xM <= 0;
  }

  watch(): void {
    const { state, aircraft } = this.airframe;
    const heightM = state.altM - state.groundElevationM;
    if (this.wasBeforeThreshold && state.xM > 0) this.report.thresholdHeightM = heightM;
    this.wasBeforeThreshold = state.xM <= 0;

    if (state.onGround || heightM < BELLY_SHARE * aircraft.gear.heightM) {
      if (this.isAirborne) this.recordContact();
      this.isAirborne = false;
      this.highestM = 0;
      this.judgeOnGround();
      return;
    }
    this.isAirborne = true;
    if (state.radioHeightM > this.highestM) this.highestM = state.radioHeightM;
    if (this.report.touchdown && state.radioHeightM > GO_AROUND_HEIGHT_M) {
      this.report = createReport();
    }
  }

  end(outcome: Outcome, cause: string | null): void {
    this.report.outcome = outcome;
    this.report.cause = cause;
  }

  private recordContact(): void {
    const { report } = this;
    const contact = touchdownOf(this.airframe.state);
    const isSkip = this.highestM < BOUNCE_M;
    if (report.touchdown) report.bounces += isSkip ? 0 : 1;
    else if (!isSkip) report.touchdown = contact;
    report.hardestSinkFpm = Math.max(report.hardestSinkFpm, contact.sinkFpm);
  }

  private judgeOnGround(): void {
    const { report } = this;
    const { state, aircraft } = this.airframe;
    const offsetM = Math.abs(state.yM);
    if (offsetM > report.rolloutMaxOffsetM) report.rolloutMaxOffsetM = offsetM;

    const strike = strikeOf(state);
    if (strike) return this.end('crashed', strike);
    if (state.gearPosition < 1) return this.end('gear-up', 'The gear was not down.');
    if (!state.onGround) return this.end('crashed', 'The aircraft hit the ground.');

    const isBeside = offsetM > (RUNWAY_WIDTH_M - aircraft.gear.trackM) / 2;
    const endSpeedMs = isBeside ? TAXI_MS : STOPPED_MS;
    if (state.xM < 0) this.end('off-runway', 'The wheels were on the ground short of the runway.');
    else if (state.xM > RUNWAY_LENGTH_M)
      this.end('off-runway', 'The wheels passed the runway end.');
    else if (report.touchdown && state.groundSpeedMs < endSpeedMs) this.end('landed', null);
    else if (isBeside) this.end('off-runway', 'The wheels were on the ground beside the runway.');
  }
}
