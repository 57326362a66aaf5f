import { clamp, wrapRad } from '../../../utils/math';
import { GRAVITY_MS2, RAD_PER_DEG } from '../../../utils/units';
import { moveToward } from '../controls';
import { thrustYawNm } from '../engines';
import { steeringTravelRad } from '../gear';
import { airspeedMs, CYCLE_S, wingForceN, type Plant } from './plant';

const SERVO_TRAVEL_PER_S = 2.5;
const ROLL_RATE_RAD_S = 12 * RAD_PER_DEG;
/** Angular acceleration per unit of angle error and of rate, in any aircraft. */
const ROLL_STIFFNESS = 5;
const ROLL_DAMPING = 3.5;
const YAW_STIFFNESS = 4;
const YAW_DAMPING = 3.2;
const YAW_DAMPER = 2;
const SIDE_FORCE_LAG_S = 0.5;
/** The rest is kept for damping, and bank into the live engine makes up for it. */
const MOST_ENGINE_OUT_RUDDER = 0.65;

/** Flies a sideways acceleration with bank, and points the nose with the rudder. */
export class LateralChannel {
  aileron = 0;
  rudder = 0;
  private bankRad = 0;
  private sideG = 0;
  private rollBias = 0;
  private crabRad = 0;

  constructor(private readonly plant: Plant) {}

  reset(): void {
    const { state, controls } = this.plant;
    this.aileron = controls.aileron;
    this.rudder = controls.rudder;
    this.bankRad = state.rollRad;
    this.sideG = state.sideG;
    this.crabRad = state.yawRad;
    this.rollBias = 0;
  }

  accelerate(rightMs2: number, mostBankRad: number): void {
    const { state } = this.plant;
    this.sideG += ((state.sideG - this.sideG) * CYCLE_S) / SIDE_FORCE_LAG_S;
    const bankRad = clamp(
      Math.atan(rightMs2 / GRAVITY_MS2) - this.sideG,
      -mostBankRad,
      mostBankRad,
    );
    this.bankRad = moveToward(this.bankRad, bankRad, ROLL_RATE_RAD_S * CYCLE_S);
    this.holdBank(this.bankRad);
  }

  /** Damps yaw and lets the fin weathercock, so that the aircraft crabs into the wind. */
  coordinate(): void {
    const { state } = this.plant;
    this.crabRad = state.yawRad;
    const turnRateRadS = (GRAVITY_MS2 * (Math.sin(state.rollRad) + this.sideG)) / airspeedMs(state);
    this.yaw(YAW_DAMPER * (turnRateRadS - state.yawRateRadS), 0);
  }

  /** Takes out a share of the crab. At 1 the nose points along the runway. */
  align(share: number): void {
    const { state } = this.plant;
    const errorRad = wrapRad(this.crabRad * (1 - share) - state.yawRad);
    this.yaw(YAW_STIFFNESS * errorRad - YAW_DAMPING * state.yawRateRadS, state.betaRad);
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
    this.yaw(
      2 * YAW_STIFFNESS * errorRad - YAW_DAMPING * state.yawRateRadS,
      state.betaRad,
      steeringRadS2,
    );
  }

  private holdBank(bankRad: number): void {
    const { aircraft, state, derivatives: d } = this.plant;
    const { spanM } = aircraft.wing;
    const perCoefficient = (wingForceN(this.plant) * spanM) / aircraft.inertiaKgM2.roll;
    const spanS = spanM / (2 * airspeedMs(state));
    const errorRad = clamp(wrapRad(bankRad - state.rollRad), -0.2, 0.2);
    this.rollBias = clamp(this.rollBias + errorRad * CYCLE_S, -1, 1);
    const damping = Math.max(ROLL_DAMPING + perCoefficient * d.rollRollRate * spanS, 0);
    const wantedRadS2 = ROLL_STIFFNESS * errorRad - damping * state.rollRateRadS + this.rollBias;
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
      (d.yawRollRate * state.rollRateRadS * spanM) / (2 * airspeedMs(state));
    const authority =
      perCoefficient * d.yawRudder * aircraft.travelDeg.rudder * RAD_PER_DEG + steeringRadS2;
    const thrustRudder = -thrustYawNm(aircraft, state) / inertia / authority;
    const wanted =
      (wantedRadS2 - upset * perCoefficient) / authority +
      clamp(thrustRudder, -MOST_ENGINE_OUT_RUDDER, MOST_ENGINE_OUT_RUDDER);
    this.rudder = moveToward(this.rudder, clamp(wanted, -1, 1), SERVO_TRAVEL_PER_S * CYCLE_S);
  }
}
