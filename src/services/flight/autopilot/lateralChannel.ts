import { clamp, wrapRad } from '../../../utils/math';
import { GRAVITY_MS2, RAD_PER_DEG } from '../../../utils/units';
import { moveToward } from '../controls';
import { thrustYawNm } from '../engines';
import { steeringTravelRad } from '../gear';
import { G } from './gains';
import { CYCLE_S, wingForceN, type Plant } from './plant';

const SERVO_TRAVEL_PER_S = 2.5;
const ROLL_RATE_RAD_S = 12 * RAD_PER_DEG;

/** Flies a sideways acceleration with bank, and points the nose with the rudder. */
export class LateralChannel {
  aileron = 0;
  rudder = 0;
  private bankRad = 0;
  private sideG = 0;
  private rollBias = 0;
  private yawBias = 0;
  private crabRad = 0;

  constructor(private readonly plant: Plant) {}

  reset(): void {
    const { state, controls } = this.plant;
    this.aileron = controls.aileron;
    this.rudder = controls.rudder;
    this.bankRad = state.rollRad;
    this.sideG = state.sideG;
    this.crabRad = state.yawRad;
    this.rollBias = this.yawBias = 0;
  }

  accelerate(rightMs2: number, mostBankRad: number): void {
    const { state } = this.plant;
    this.sideG += ((state.sideG - this.sideG) * CYCLE_S) / 0.5;
    const bankRad = clamp(
      Math.atan(rightMs2 / GRAVITY_MS2) - this.sideG,
      -mostBankRad,
      mostBankRad,
    );
    this.bankRad = moveToward(this.bankRad, bankRad, ROLL_RATE_RAD_S * CYCLE_S);
    this.holdBank(this.bankRad);
  }

  /** Damps yaw and keeps the sideslip at zero, so that the aircraft crabs into the wind. */
  coordinate(): void {
    const { state } = this.plant;
    this.crabRad = state.yawRad;
    const turnRateRadS = (GRAVITY_MS2 * Math.sin(state.rollRad)) / Math.max(state.tasMs, 5);
    this.yawBias = clamp(this.yawBias + 0.3 * state.betaRad * CYCLE_S, -1, 1);
    this.yaw(2 * (turnRateRadS - state.yawRateRadS) + this.yawBias, 0);
  }

  /** Takes out a share of the crab. At 1 the nose points along the runway. */
  align(share: number): void {
    const { state } = this.plant;
    const errorRad = wrapRad(this.crabRad * (1 - share) - state.yawRad);
    this.yaw(G.yawKp * errorRad - G.yawKd * state.yawRateRadS + this.yawBias, state.betaRad);
  }

  /** On the runway: wings level, and steers for a heading. */
  steer(headingRad: number): void {
    const { aircraft, state } = this.plant;
    this.rollBias = 0;
    this.holdBank(0);
    const errorRad = wrapRad(headingRad - state.yawRad);
    const { noseAheadM, mainBehindM } = aircraft.gear;
    // Tyres turn the aircraft at speed * angle / wheelbase, within about half a second.
    const steeringRadS2 = state.noseWheelOnGround
      ? (2 * state.groundSpeedMs * steeringTravelRad(state.groundSpeedMs)) /
        (noseAheadM + mainBehindM)
      : 0;
    this.yaw(2 * G.yawKp * errorRad - G.yawKd * state.yawRateRadS, state.betaRad, steeringRadS2);
  }

  private holdBank(bankRad: number): void {
    const { aircraft, state, derivatives: d } = this.plant;
    const { spanM } = aircraft.wing;
    const perCoefficient = (wingForceN(this.plant) * spanM) / aircraft.inertiaKgM2.roll;
    const spanS = spanM / (2 * Math.max(state.tasMs, 5));
    const errorRad = clamp(wrapRad(bankRad - state.rollRad), -0.2, 0.2);
    this.rollBias = clamp(this.rollBias + errorRad * CYCLE_S, -0.3, 0.3);
    const damping = Math.max(G.rollKd + perCoefficient * d.rollRollRate * spanS, 0);
    const wantedRadS2 = G.rollKp * errorRad - damping * state.rollRateRadS + this.rollBias;
    const upset =
      d.rollBeta * Math.sin(state.betaRad) +
      d.rollYawRate * state.yawRateRadS * spanS +
      d.rollRudder * state.rudderRad;
    const aileronRad = (wantedRadS2 / perCoefficient - upset) / d.rollAileron;
    const wanted = clamp(aileronRad / RAD_PER_DEG / aircraft.travelDeg.aileron, -1, 1);
    this.aileron = moveToward(this.aileron, wanted, SERVO_TRAVEL_PER_S * CYCLE_S);
  }

  /** Yaws against adverse yaw, uneven thrust and the weathercocking of `heldBetaRad`. */
  private yaw(wantedRadS2: number, heldBetaRad: number, steeringRadS2 = 0): void {
    const { aircraft, state, derivatives: d } = this.plant;
    const { spanM } = aircraft.wing;
    const inertia = aircraft.inertiaKgM2.yaw;
    const perCoefficient = (wingForceN(this.plant) * spanM) / inertia;
    const upset =
      d.yawBeta * Math.sin(heldBetaRad) +
      d.yawAileron * state.aileronRad +
      (d.yawRollRate * state.rollRateRadS * spanM) / (2 * Math.max(state.tasMs, 5));
    const authority =
      perCoefficient * d.yawRudder * aircraft.travelDeg.rudder * RAD_PER_DEG + steeringRadS2;
    const thrustRadS2 = thrustYawNm(aircraft, state) / inertia;
    const wanted = clamp((wantedRadS2 - upset * perCoefficient - thrustRadS2) / authority, -1, 1);
    this.rudder = moveToward(this.rudder, wanted, SERVO_TRAVEL_PER_S * CYCLE_S);
  }
}
