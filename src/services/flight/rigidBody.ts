import { clamp } from '../../utils/math';
import { GRAVITY_MS2 } from '../../utils/units';
import type { Aircraft } from './aircraft';
import { STEP_S, type FlightState } from './state';

/** Forces and moments in body axes (forward, right, down), without gravity. */
export const createLoads = () => ({ xN: 0, yN: 0, zN: 0, rollNm: 0, pitchNm: 0, yawNm: 0 });

export type Loads = ReturnType<typeof createLoads>;

/**
 * A unit quaternion and its rotation matrix. Each matrix entry names a runway axis (along, across,
 * down) and then the body axis whose share of it that entry is.
 */
export class Attitude {
  private w = 1;
  private x = 0;
  private y = 0;
  private z = 0;
  alongX = 1;
  alongY = 0;
  alongZ = 0;
  acrossX = 0;
  acrossY = 1;
  acrossZ = 0;
  downX = 0;
  downY = 0;
  downZ = 1;

  setEuler({ rollRad, pitchRad, yawRad }: FlightState): void {
    const [cr, sr] = [Math.cos(rollRad / 2), Math.sin(rollRad / 2)];
    const [cp, sp] = [Math.cos(pitchRad / 2), Math.sin(pitchRad / 2)];
    const [cy, sy] = [Math.cos(yawRad / 2), Math.sin(yawRad / 2)];
    this.w = cr * cp * cy + sr * sp * sy;
    this.x = sr * cp * cy - cr * sp * sy;
    this.y = cr * sp * cy + sr * cp * sy;
    this.z = cr * cp * sy - sr * sp * cy;
    this.turn(0, 0, 0);
  }

  /** Turns by a small rotation vector in body axes. */
  turn(aboutXRad: number, aboutYRad: number, aboutZRad: number): void {
    const a = aboutXRad / 2;
    const b = aboutYRad / 2;
    const c = aboutZRad / 2;
    let w = this.w - this.x * a - this.y * b - this.z * c;
    let x = this.x + this.w * a + this.y * c - this.z * b;
    let y = this.y + this.w * b + this.z * a - this.x * c;
    let z = this.z + this.w * c + this.x * b - this.y * a;
    const scale = 1 / Math.sqrt(w * w + x * x + y * y + z * z);
    this.w = w *= scale;
    this.x = x *= scale;
    this.y = y *= scale;
    this.z = z *= scale;

    this.alongX = 1 - 2 * (y * y + z * z);
    this.alongY = 2 * (x * y - w * z);
    this.alongZ = 2 * (x * z + w * y);
    this.acrossX = 2 * (x * y + w * z);
    this.acrossY = 1 - 2 * (x * x + z * z);
    this.acrossZ = 2 * (y * z - w * x);
    this.downX = 2 * (x * z - w * y);
    this.downY = 2 * (y * z + w * x);
    this.downZ = 1 - 2 * (x * x + y * y);
  }
}

type Body = Pick<Aircraft, 'massKg' | 'inertiaKgM2'>;

/** One step over a flat earth, to second order, with the loads held through it. */
export function moveBody(body: Body, loads: Loads, attitude: Attitude, state: FlightState): void {
  translate(body, loads, attitude, state);
  rotate(body, loads, attitude, state);
}

function translate({ massKg }: Body, loads: Loads, attitude: Attitude, state: FlightState) {
  const x = loads.xN / massKg;
  const y = loads.yN / massKg;
  const z = loads.zN / massKg;
  state.axialG = x / GRAVITY_MS2;
  state.sideG = y / GRAVITY_MS2;
  state.normalG = -z / GRAVITY_MS2;

  const upMs2 = -(attitude.downX * x + attitude.downY * y + attitude.downZ * z) - GRAVITY_MS2;
  const vx =
    state.vxMs + (attitude.alongX * x + attitude.alongY * y + attitude.alongZ * z) * STEP_S;
  const vy =
    state.vyMs + (attitude.acrossX * x + attitude.acrossY * y + attitude.acrossZ * z) * STEP_S;
  const climb = state.climbMs + upMs2 * STEP_S;
  state.xM += ((state.vxMs + vx) * STEP_S) / 2;
  state.yM += ((state.vyMs + vy) * STEP_S) / 2;
  state.altM += ((state.climbMs + climb) * STEP_S) / 2;
  state.vxMs = vx;
  state.vyMs = vy;
  state.climbMs = climb;
  state.climbAccelerationMs2 = upMs2;
}

/** Euler's equations by the midpoint rule. */
function rotate({ inertiaKgM2 }: Body, loads: Loads, attitude: Attitude, state: FlightState) {
  const { roll, pitch, yaw } = inertiaKgM2;
  const { rollRateRadS: p, pitchRateRadS: q, yawRateRadS: r } = state;
  const midP = p + ((loads.rollNm + (pitch - yaw) * q * r) / roll) * (STEP_S / 2);
  const midQ = q + ((loads.pitchNm + (yaw - roll) * r * p) / pitch) * (STEP_S / 2);
  const midR = r + ((loads.yawNm + (roll - pitch) * p * q) / yaw) * (STEP_S / 2);
  state.rollRateRadS = p + ((loads.rollNm + (pitch - yaw) * midQ * midR) / roll) * STEP_S;
  state.pitchRateRadS = q + ((loads.pitchNm + (yaw - roll) * midR * midP) / pitch) * STEP_S;
  state.yawRateRadS = r + ((loads.yawNm + (roll - pitch) * midP * midQ) / yaw) * STEP_S;

  attitude.turn(midP * STEP_S, midQ * STEP_S, midR * STEP_S);
  state.rollRad = Math.atan2(attitude.downY, attitude.downZ);
  state.pitchRad = Math.asin(clamp(-attitude.downX, -1, 1));
  state.yawRad = Math.atan2(attitude.acrossX, attitude.alongX);
}
