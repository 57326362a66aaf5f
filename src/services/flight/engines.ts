import { clamp, lerp } from '../../utils/math';
import type { Aircraft, PistonEngine, ThrustMap } from './aircraft';
import type { Airframe } from './airframe';
import { SEA_LEVEL } from './atmosphere';
import { STEP_S, type FlightState } from './state';

const IDLE_POWER_SHARE = 0.004;
/** On the disc's area. It costs the twin about 400 fpm, as its manual says. */
const WINDMILLING_DRAG = 0.15;
const IDLING_DRAG = 0.06;
/** Below this share of power, the air starts to drive the propeller. */
const DRIVEN_BELOW_POWER = 0.15;
/** Fits static thrust to the manual's take-off run. */
const STATIC_INFLOW = 1.27;
/** A propeller blows the wing behind it, so uneven thrust rolls the aircraft to the weak side. */
const SLIPSTREAM_LIFT = 0.35;
const IDLE_RPM_SHARE = 0.26;
/** Metres flown per turn, in diameters, by a propeller on its fine-pitch stop. */
const WINDMILLING_ADVANCE_RATIO = 0.85;

type AirData = Pick<FlightState, 'altM' | 'densityKgM3' | 'tasMs' | 'mach' | 'dynamicPressurePa'>;

const discAreaM2 = ({ propellerDiameterM: diameterM }: PistonEngine) =>
  (Math.PI / 4) * diameterM * diameterM;

/** Thrust is power over speed in cruise, and levels off to a momentum-theory value at rest. */
function pistonThrustN(engine: PistonEngine, power: number, state: AirData): number {
  const { densityKgM3, tasMs } = state;
  const areaM2 = discAreaM2(engine);
  // Gagg and Ferrar's lapse for an unsupercharged engine.
  const lapse = (1.132 * densityKgM3) / SEA_LEVEL.densityKgM3 - 0.132;
  const shaftW = engine.powerW * (lapse > 1e-6 ? lapse : 1e-6) * lerp(IDLE_POWER_SHARE, 1, power);
  const inflowMs = STATIC_INFLOW * Math.cbrt(shaftW / (densityKgM3 * areaM2));
  const ratio = tasMs / inflowMs;
  const ratio4 = ratio * ratio * ratio * ratio;
  const blendedMs = inflowMs * Math.sqrt(Math.sqrt(Math.sqrt(1 + ratio4 * ratio4)));
  const driven = power < DRIVEN_BELOW_POWER ? 1 - power / DRIVEN_BELOW_POWER : 0;
  const dragN = IDLING_DRAG * driven * driven * state.dynamicPressurePa * areaM2;
  return (engine.propellerEfficiency * shaftW) / blendedMs - dragN;
}

/** The fractional index of `x` on an ascending axis. */
function placeOn(axis: number[], x: number): number {
  if (x <= axis[0]) return 0;
  let upper = 1;
  while (upper < axis.length && axis[upper] < x) upper++;
  if (upper === axis.length) return upper - 1;
  return upper - (axis[upper] - x) / (axis[upper] - axis[upper - 1]);
}

const readAt = (row: number[], place: number) =>
  lerp(row[Math.floor(place)], row[Math.ceil(place)], place % 1);

function mapThrustN({ altM, mach, thrustN }: ThrustMap, state: AirData): number {
  const row = placeOn(altM, state.altM);
  const column = placeOn(mach, state.mach);
  const lower = readAt(thrustN[Math.floor(row)], column);
  return lerp(lower, readAt(thrustN[Math.ceil(row)], column), row % 1);
}

/** Of one running engine, at a share of its full power. */
export const runningThrustN = ({ engine }: Aircraft, power: number, state: AirData): number =>
  engine.kind === 'piston'
    ? pistonThrustN(engine, power, state)
    : power * mapThrustN(engine, state);

/** One side's engines, which share a throttle. */
export class EngineBank {
  power = 0;
  thrustN = 0;
  rpm = 0;
  private firing = 1;
  private feathered = 0;

  settle(power: number): void {
    this.power = power;
    this.firing = 1;
    this.feathered = 0;
  }

  step({ aircraft, state }: Airframe, throttle: number, failed: number, feather: number): void {
    const { engine } = aircraft;
    const share = STEP_S / engine.lagS;
    const fires = failed < 0.5 && feather < 0.5;
    this.power += ((fires ? throttle : 0) - this.power) * share;
    this.firing += ((fires ? 1 : 0) - this.firing) * share;
    this.feathered += ((feather < 0.5 ? 0 : 1) - this.feathered) * STEP_S;
    this.thrustN = runningThrustN(aircraft, this.power, state);
    if (engine.kind !== 'piston') {
      this.rpm = 0;
      return;
    }
    const turning = 1 - this.feathered;
    const windmillingN = WINDMILLING_DRAG * turning * state.dynamicPressurePa * discAreaM2(engine);
    this.thrustN = lerp(-windmillingN, this.thrustN, this.firing);
    const drivenRpm = (60 * state.tasMs) / (WINDMILLING_ADVANCE_RATIO * engine.propellerDiameterM);
    const poweredRpm = engine.maxRpm * lerp(IDLE_RPM_SHARE, 1, this.power) * this.firing;
    const rpm = Math.sqrt(drivenRpm * drivenRpm + poweredRpm * poweredRpm);
    this.rpm = clamp(rpm, 0, engine.maxRpm) * turning;
  }
}

type Thrusts = Pick<FlightState, 'thrustLeftN' | 'thrustRightN'>;

const thrustAtN = (rightM: number, thrusts: Thrusts) =>
  rightM > 0 ? thrusts.thrustRightN : thrusts.thrustLeftN;

export function thrustYawNm({ engineMounts }: Aircraft, thrusts: Thrusts): number {
  let yawNm = 0;
  for (let i = 0; i < engineMounts.length; i++) {
    const { rightM } = engineMounts[i];
    yawNm -= thrustAtN(rightM, thrusts) * rightM;
  }
  return yawNm;
}

export function addThrustLoads({ aircraft, state, coefficients, flow, loads }: Airframe): void {
  const mounts = aircraft.engineMounts;
  for (let i = 0; i < mounts.length; i++) {
    const thrustN = thrustAtN(mounts[i].rightM, state);
    loads.xN += thrustN;
    loads.pitchNm += thrustN * mounts[i].belowM;
  }
  const yawNm = thrustYawNm(aircraft, state);
  const blownNm =
    aircraft.engine.kind === 'piston' ? SLIPSTREAM_LIFT * coefficients.lift * yawNm : 0;
  loads.rollNm += blownNm * flow.cosAlpha;
  loads.yawNm += yawNm + blownNm * flow.sinAlpha;
}
