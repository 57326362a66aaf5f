import { clamp } from '../../utils/math';
import { GRAVITY_MS2, MS_PER_KT, RAD_PER_DEG } from '../../utils/units';
import type { Airframe } from './airframe';
import type { Controls } from './controls';
import { STEP_S } from './state';

/** Raw positions from -1 to 1, positive for pull, right and right pedal. Add no curve to them. */
export interface Stick {
  pitch: number;
  roll: number;
  yaw: number;
}

const TAKE_OVER_DEFLECTION = 0.15;
const THUMB_LAG_S = 0.06;
const HANDOVER_LAG_S = 0.7;
/** Rudder per unit of the yaw rate that the turn does not explain, at approach speed. */
const YAW_DAMPER_S = 0.7;

/** Gentle near the centre, with full travel at the edge. */
const curve = (position: number, centreSlope: number) =>
  position * (centreSlope + (1 - centreSlope) * position * position);

/**
 * Turns the touch stick, or the pad while the touch stick is centred, into surface deflections.
 * A thumb feels no force, so travel shrinks with speed as a real yoke grows heavy. A yaw damper
 * and an aileron-rudder interconnect leave the pedals for crosswinds and engine failures.
 */
export class Pilot {
  readonly touch: Stick = { pitch: 0, roll: 0, yaw: 0 };
  readonly pad: Stick = { pitch: 0, roll: 0, yaw: 0 };
  private elevator = 0;
  private aileron = 0;
  private rudder = 0;
  private lagS = THUMB_LAG_S;

  get isMovingStick(): boolean {
    const { touch, pad } = this;
    const pitch = touch.pitch || pad.pitch;
    const roll = touch.roll || pad.roll;
    return pitch * pitch + roll * roll > TAKE_OVER_DEFLECTION * TAKE_OVER_DEFLECTION;
  }

  /** Eases from where the surfaces are now to where the stick puts them. */
  takeOver(controls: Controls): void {
    this.elevator = controls.elevator;
    this.aileron = controls.aileron;
    this.rudder = controls.rudder;
    this.lagS = HANDOVER_LAG_S;
  }

  centre(): void {
    this.elevator = this.aileron = this.rudder = 0;
    this.lagS = THUMB_LAG_S;
  }

  fly({ aircraft, state, controls, derivatives }: Airframe): void {
    const { touch, pad } = this;
    const approachMs = aircraft.approachKt * MS_PER_KT;
    const ease = state.iasMs > approachMs ? approachMs / state.iasMs : 1;
    const elevator = curve(clamp(touch.pitch || pad.pitch, -1, 1), 0.22) * ease * ease;
    const aileron = curve(clamp(touch.roll || pad.roll, -1, 1), 0.4) * ease;
    let rudder = curve(clamp(touch.yaw || pad.yaw, -1, 1), 0.6) * ease;
    if (!state.onGround) {
      const turnRateRadS =
        (GRAVITY_MS2 * (Math.sin(state.rollRad) + state.sideG)) / (state.tasMs + 1);
      const damperRad = YAW_DAMPER_S * ease * (turnRateRadS - state.yawRateRadS);
      const interconnectRad = (-derivatives.yawAileron * state.aileronRad) / derivatives.yawRudder;
      rudder += (damperRad + interconnectRad) / (aircraft.travelDeg.rudder * RAD_PER_DEG);
    }

    if (this.lagS > THUMB_LAG_S) this.lagS -= STEP_S / 2;
    const share = STEP_S / this.lagS;
    controls.elevator = this.elevator += (elevator - this.elevator) * share;
    controls.aileron = this.aileron += (aileron - this.aileron) * share;
    controls.rudder = this.rudder += (rudder - this.rudder) * share;
  }
}
