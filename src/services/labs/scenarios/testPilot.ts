import { clamp } from '../../../utils/math';
import { GRAVITY_MS2, MS_PER_KT } from '../../../utils/units';
import { configure } from '../../flight/aerodynamics';
import type { Derivatives } from '../../flight/aircraft';
import { SEA_LEVEL } from '../../flight/atmosphere';
import { Autothrottle } from '../../flight/autopilot/autothrottle';
import {
  holdAltitudeMs2,
  holdTrackMs2,
  mostBankRad,
  rolloutHeadingRad,
} from '../../flight/autopilot/guidance';
import { LateralChannel } from '../../flight/autopilot/lateralChannel';
import { PitchChannel } from '../../flight/autopilot/pitchChannel';
import type { Controls } from '../../flight/controls';
import type { Flight } from '../../flight/flight';

const THROTTLE_TRAVEL_PER_S = 1;
const SPEED_GAIN_PER_S = 0.15;
const CLIMB_GAIN_PER_S = 0.6;
const MOST_PULL_MS2 = 2.5;
/** The pitch channel keeps clear of the stall, so to stall it is told of a stronger wing. */
const IMAGINED_LIFT = 3;

/**
 * Flies any aircraft with the autopilot's inner loops. Call its actions once in each of the
 * autopilot's cycles. A surface that no action moves stays where it is.
 */
export class TestPilot {
  /** Where the pilot wants them, whoever else moves the aircraft's. */
  readonly controls: Controls;
  private readonly derivatives: Derivatives;
  private readonly pitch: PitchChannel;
  private readonly lateral: LateralChannel;
  private readonly throttle: Autothrottle;
  private configured = { flaps: NaN, ice: NaN, liftMax: NaN };

  constructor(readonly flight: Flight) {
    const { aircraft, state } = flight;
    const controls = (this.controls = { ...flight.controls });
    this.derivatives = { ...aircraft.aerodynamics.clean };
    const plant = { aircraft, state, controls, derivatives: this.derivatives };
    this.pitch = new PitchChannel(plant);
    this.lateral = new LateralChannel(plant);
    this.throttle = new Autothrottle(plant);
    this.takeControls();
  }

  /** Forgets what the loops have learnt, as they must after a stall or a take-off roll. */
  takeControls(): void {
    this.followConfiguration();
    this.pitch.reset();
    this.lateral.reset();
    this.throttle.reset();
  }

  /** Call on every step. */
  moveControls(): void {
    const { controls, flight } = this;
    flight.disconnectAutopilot();
    controls.elevator = this.pitch.elevator;
    controls.aileron = this.lateral.aileron;
    controls.rudder = this.lateral.rudder;
    Object.assign(flight.controls, controls);
  }

  get approachSpeedMs(): number {
    return this.flight.aircraft.approachKt * MS_PER_KT;
  }

  /** Indicated, as the aircraft's data give it for the present flaps. */
  get bookStallSpeedMs(): number {
    const { massKg, wing } = this.flight.aircraft;
    this.followConfiguration();
    const liftM2 = wing.areaM2 * this.configured.liftMax;
    return Math.sqrt((2 * massKg * GRAVITY_MS2) / (SEA_LEVEL.densityKgM3 * liftM2));
  }

  /** Holds the runway's track, on the ground or in the air. */
  keepStraight(): void {
    const { state } = this.flight;
    if (state.onGround) return this.lateral.steer(rolloutHeadingRad(state, state.yM));
    this.lateral.accelerate(holdTrackMs2(state, 0), mostBankRad(state));
    this.lateral.coordinate();
  }

  pull(upMs2: number): void {
    this.followConfiguration();
    this.pitch.accelerate(upMs2);
  }

  holdAltitude(altM: number): void {
    this.pull(holdAltitudeMs2(this.flight.state, altM));
  }

  holdAltitudeIntoStall(altM: number): void {
    this.derivatives.liftMax = IMAGINED_LIFT * this.configured.liftMax;
    this.holdAltitude(altM);
    this.derivatives.liftMax = this.configured.liftMax;
  }

  /** Climbs with whatever power is to spare at this speed, but never below `leastClimbMs`. */
  holdSpeedWithPitch(iasMs: number, leastClimbMs = -Infinity): void {
    const { state } = this.flight;
    const { axialG, normalG, alphaRad, tasMs } = state;
    const spareG = axialG * Math.cos(alphaRad) - normalG * Math.sin(alphaRad);
    const speedUpG = (SPEED_GAIN_PER_S * (iasMs - state.iasMs)) / GRAVITY_MS2;
    const climbMs = Math.max(tasMs * (spareG - speedUpG), leastClimbMs);
    this.pull(clamp(CLIMB_GAIN_PER_S * (climbMs - state.climbMs), -MOST_PULL_MS2, MOST_PULL_MS2));
  }

  holdSpeedWithPower(iasMs: number): void {
    this.throttle.holdSpeed(iasMs);
  }

  setPower(lever: number): void {
    this.throttle.moveTo(lever, THROTTLE_TRAVEL_PER_S);
  }

  private followConfiguration(): void {
    const { aircraft, state, failures } = this.flight;
    const { configured, derivatives } = this;
    if (state.flapPosition === configured.flaps && failures.ice === configured.ice) return;
    configured.flaps = state.flapPosition;
    configured.ice = failures.ice;
    configure(derivatives, aircraft, configured.flaps, configured.ice);
    configured.liftMax = derivatives.liftMax;
  }
}
