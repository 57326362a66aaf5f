import { clamp } from '../../../utils/math';
import { GRAVITY_MS2, RAD_PER_DEG } from '../../../utils/units';
import { moveToward } from '../controls';
import { airspeedMs, CYCLE_S, wingForceN, type Plant } from './plant';

const SERVO_TRAVEL_PER_S = 2.5;
const TRIM_TRAVEL_PER_S = 0.08;
const TRIM_LAG_S = 2;
/** Pitch acceleration per unit of pitch error and of pitch rate, in any aircraft. */
const PITCH_STIFFNESS = 22;
const PITCH_DAMPING = 8;
/** The share of a gust's lift that the attitude takes out at once. More would feel twitchy. */
const GUST_REJECTION = 0.35;
const BIAS_GAIN_PER_S = 0.35;
const SPEED_LAG_S = 0.7;
const DEROTATION_RAD_S = 3 * RAD_PER_DEG;
const NOSE_DOWN_PITCH_RAD = -2 * RAD_PER_DEG;
const FORWARD_PRESSURE_RAD = 1 * RAD_PER_DEG;
const MOST_PITCH_RAD = 15 * RAD_PER_DEG;
const MOST_PITCH_ERROR_RAD = 4 * RAD_PER_DEG;
const MOST_ALPHA_BIAS_RAD = 8 * RAD_PER_DEG;
/** It never asks for more than this share of the maximum lift. */
const STALL_MARGIN = 0.88;

const limitBias = (biasRad: number) => clamp(biasRad, -MOST_ALPHA_BIAS_RAD, MOST_ALPHA_BIAS_RAD);

/** Flies a vertical acceleration through pitch attitude, and keeps the aircraft in trim. */
export class PitchChannel {
  elevator = 0;
  /** What the model of the aircraft misses: gusts, ground effect, ice and look-up tables. */
  private alphaBiasRad = 0;
  private elevatorBiasRad = 0;
  private pitchRad = 0;
  private smoothForceN = 0;
  private steadyElevatorRad = 0;

  constructor(private readonly plant: Plant) {}

  reset(): void {
    const { aircraft, state, controls } = this.plant;
    this.elevator = controls.elevator;
    this.pitchRad = state.pitchRad;
    this.smoothForceN = wingForceN(this.plant);
    const alphaRad = this.alphaForRad(state.normalG);
    this.alphaBiasRad = state.onGround ? 0 : limitBias(state.alphaRad - alphaRad);
    this.steadyElevatorRad = controls.trim * aircraft.travelDeg.trim * RAD_PER_DEG;
    this.elevatorBiasRad = this.steadyElevatorRad - this.elevatorForRad(this.alphaForRad(1));
  }

  accelerate(upMs2: number, leastPitchRad = -MOST_PITCH_RAD): void {
    const { aircraft, state, derivatives } = this.plant;
    this.smoothForceN += ((wingForceN(this.plant) - this.smoothForceN) * CYCLE_S) / SPEED_LAG_S;
    const ms2PerRad = (this.smoothForceN * derivatives.liftAlpha) / aircraft.massKg;
    const missRad = (upMs2 - state.climbAccelerationMs2) / ms2PerRad;
    this.alphaBiasRad = limitBias(this.alphaBiasRad + BIAS_GAIN_PER_S * missRad * CYCLE_S);

    const bankCos = Math.max(Math.cos(state.rollRad), 0.5);
    const alphaRad = this.alphaForRad((1 + upMs2 / GRAVITY_MS2) / bankCos);
    const mostAlphaRad =
      (STALL_MARGIN * derivatives.liftMax - derivatives.liftZero) / derivatives.liftAlpha;
    const wantedAlphaRad = alphaRad + this.alphaBiasRad + GUST_REJECTION * missRad;
    const pathRad = state.climbMs / airspeedMs(state);
    const wantedRad = clamp(pathRad + wantedAlphaRad * bankCos, leastPitchRad, MOST_PITCH_RAD);
    this.pitchRad = Math.min(wantedRad, state.pitchRad + mostAlphaRad - state.alphaRad);
    this.holdPitch(this.pitchRad, alphaRad);
    this.followWithTrim();
  }

  /** On the ground: lowers the nose wheel gently, then holds it there. */
  lowerNose(): void {
    const { state } = this.plant;
    const loweredRad = Math.min(this.pitchRad, state.pitchRad) - DEROTATION_RAD_S * CYCLE_S;
    this.pitchRad = Math.max(loweredRad, NOSE_DOWN_PITCH_RAD);
    if (state.noseWheelOnGround) this.moveServo(this.steadyElevatorRad - FORWARD_PRESSURE_RAD);
    else this.holdPitch(this.pitchRad, this.pitchRad);
  }

  /** Moves what the servo holds steadily into the trim, leaving the surface where it is. */
  handOver(): void {
    const { aircraft, controls } = this.plant;
    const { trim, elevator } = aircraft.travelDeg;
    const steadyTrim = clamp(this.steadyElevatorRad / RAD_PER_DEG / trim, -1, 1);
    controls.elevator -= ((steadyTrim - controls.trim) * trim) / elevator;
    controls.trim = steadyTrim;
  }

  private holdPitch(pitchRad: number, alphaRad: number): void {
    const { aircraft, state, derivatives } = this.plant;
    const { chordM } = aircraft.wing;
    const perCoefficient = (wingForceN(this.plant) * chordM) / aircraft.inertiaKgM2.pitch;
    const authority = perCoefficient * derivatives.pitchElevator;
    const ownDamping =
      (-perCoefficient * derivatives.pitchPitchRate * chordM) / (2 * airspeedMs(state));
    const turnRateRadS = state.yawRateRadS * Math.tan(clamp(state.rollRad, -1, 1));
    const errorRad = clamp(pitchRad - state.pitchRad, -MOST_PITCH_ERROR_RAD, MOST_PITCH_ERROR_RAD);
    const stiffnessRad = (PITCH_STIFFNESS * errorRad) / authority;
    const dampingRad =
      (Math.max(PITCH_DAMPING - ownDamping, 0) * (turnRateRadS - state.pitchRateRadS) +
        ownDamping * turnRateRadS) /
      authority;
    const isSaturated = Math.abs(this.elevator) === 1;
    if (!isSaturated) this.elevatorBiasRad += BIAS_GAIN_PER_S * stiffnessRad * CYCLE_S;
    const balanceRad = this.elevatorForRad(alphaRad) + this.elevatorBiasRad;
    this.steadyElevatorRad += (balanceRad - this.steadyElevatorRad) * (CYCLE_S / TRIM_LAG_S);
    this.moveServo(balanceRad + stiffnessRad + dampingRad);
  }

  private moveServo(totalRad: number): void {
    const { aircraft, controls } = this.plant;
    const { trim, elevator } = aircraft.travelDeg;
    const wanted = clamp((totalRad / RAD_PER_DEG - controls.trim * trim) / elevator, -1, 1);
    this.elevator = moveToward(this.elevator, wanted, SERVO_TRAVEL_PER_S * CYCLE_S);
  }

  private followWithTrim(): void {
    const { aircraft, controls } = this.plant;
    const wanted = this.steadyElevatorRad / RAD_PER_DEG / aircraft.travelDeg.trim;
    controls.trim = moveToward(controls.trim, wanted, TRIM_TRAVEL_PER_S * CYCLE_S);
  }

  private alphaForRad(loadG: number): number {
    const { aircraft, derivatives } = this.plant;
    const lift = (loadG * aircraft.massKg * GRAVITY_MS2) / this.smoothForceN;
    return (Math.min(lift, derivatives.liftMax) - derivatives.liftZero) / derivatives.liftAlpha;
  }

  private elevatorForRad(alphaRad: number): number {
    const { pitchZero, pitchAlpha, pitchElevator } = this.plant.derivatives;
    return -(pitchZero + pitchAlpha * alphaRad) / pitchElevator;
  }
}
