import { interpolate, lerp, smoothstep } from '../../utils/math';
import { GRAVITY_MS2, RAD_PER_DEG } from '../../utils/units';
import type { Aircraft, AlphaTable, Derivatives } from './aircraft';
import type { Airframe } from './airframe';

/** Whole-aircraft coefficients in stability axes. Positive moments are right, nose up and right. */
export const createCoefficients = () => ({ lift: 0, drag: 0, side: 0, roll: 0, pitch: 0, yaw: 0 });

export type Coefficients = ReturnType<typeof createCoefficients>;

/** The lift curve starts to bend this far below its peak. */
const STALL_ROUNDING = 0.12;
/** Past the peak, the flow takes this much more angle to separate fully. */
const SEPARATION_RAD = 0.25;
const INVERTED_LIFT_SHARE = 0.6;
const STALL_WARNING_SHARE = 0.85;
const STALL_NOSE_DROP = 0.55;
const FLAT_PLATE_NORMAL_FORCE = 1.7;
const ICE_LIFT_LOSS = 0.3;
const ICE_DRAG = 0.03;

/** Fills `derivatives` for a flap position and a load of ice. */
export function configure(
  derivatives: Derivatives,
  aircraft: Aircraft,
  flaps: number,
  ice: number,
) {
  const { clean, fullFlaps, liftTable } = aircraft.aerodynamics;
  for (const key in clean) {
    const name = key as keyof Derivatives;
    derivatives[name] = lerp(clean[name], fullFlaps[name], flaps);
  }
  if (liftTable) {
    derivatives.liftMax = Math.max(...liftTable.values) + derivatives.liftZero - clean.liftZero;
  }
  derivatives.liftMax *= 1 - ICE_LIFT_LOSS * ice;
  derivatives.dragMin += ICE_DRAG * ice;
}

const lookUp = ({ alphaDeg, values }: AlphaTable, alphaRad: number) =>
  interpolate(alphaDeg, values, alphaRad / RAD_PER_DEG);

/** Follows `lift`, then bends along a parabola to level off at `peak`. */
function roundOff(lift: number, peak: number): number {
  const excess = lift - peak + STALL_ROUNDING;
  if (excess <= 0) return lift;
  return excess < 2 * STALL_ROUNDING ? lift - (excess * excess) / (4 * STALL_ROUNDING) : peak;
}

/** Sets the wing's lift in attached flow, and returns how far the angle is past that flow's end. */
function attachedLift({ aircraft, state, derivatives: d, coefficients }: Airframe): number {
  const { liftTable, clean } = aircraft.aerodynamics;
  const { alphaRad } = state;
  if (liftTable) {
    const { alphaDeg } = liftTable;
    const lift = lookUp(liftTable, alphaRad) + d.liftZero - clean.liftZero;
    coefficients.lift = Math.min(lift, d.liftMax);
    return Math.max(
      alphaRad - alphaDeg[alphaDeg.length - 1] * RAD_PER_DEG,
      Math.min(alphaDeg[0] * RAD_PER_DEG, -SEPARATION_RAD) - alphaRad,
    );
  }
  const linear = d.liftZero + d.liftAlpha * alphaRad;
  const sign = linear < 0 ? -1 : 1;
  const peak = linear < 0 ? INVERTED_LIFT_SHARE * d.liftMax : d.liftMax;
  coefficients.lift = sign * roundOff(sign * linear, peak);
  return (sign * linear - peak - STALL_ROUNDING) / d.liftAlpha;
}

/** Sets lift, drag and pitch for the angle of attack alone, and returns the separated share. */
function staticCoefficients(airframe: Airframe): number {
  const { aircraft, state, derivatives: d, coefficients, flow } = airframe;
  const { clean, dragTable, pitchTable } = aircraft.aerodynamics;
  const pastStallRad = attachedLift(airframe);
  const attached = coefficients.lift;
  const isNearStall = pastStallRad > 0 || attached > STALL_WARNING_SHARE * d.liftMax;
  state.stallWarning = isNearStall && !state.onGround ? 1 : 0;

  // The share of the downwash that the ground removes, after Hoerner and Borst.
  const heightSpans = (state.altM - state.groundElevationM) / aircraft.wing.spanM;
  const groundEffect = heightSpans > 0 ? 1 / (1 + 33 * heightSpans * Math.sqrt(heightSpans)) : 1;
  const liftOverMin = attached - d.liftAtMinDrag;
  const induced = d.dragInduced * liftOverMin * liftOverMin;
  let lift = attached * (1 + 0.14 * groundEffect);
  let drag = dragTable
    ? lookUp(dragTable, state.alphaRad) + d.dragMin - clean.dragMin
    : d.dragMin + induced * (1 - groundEffect);
  let pitch = d.pitchZero + d.pitchAlpha * flow.sinAlpha - 0.025 * groundEffect * attached;
  if (pitchTable) {
    pitch +=
      lookUp(pitchTable, state.alphaRad) - clean.pitchZero - clean.pitchAlpha * flow.sinAlpha;
  }

  const separated = pastStallRad > 0 ? smoothstep(0, SEPARATION_RAD, pastStallRad) : 0;
  if (separated > 0) {
    const normal = FLAT_PLATE_NORMAL_FORCE * flow.sinAlpha;
    lift = lerp(lift, normal * flow.cosAlpha, separated);
    drag = lerp(drag, d.dragMin + normal * flow.sinAlpha, separated);
    pitch = lerp(pitch, -STALL_NOSE_DROP * normal, separated);
  }
  // Air that moves along the span does not lift, so a parked aircraft sits still in a crosswind.
  const chordwise = 1 - flow.sinBeta * flow.sinBeta;
  coefficients.lift = lift * chordwise;
  coefficients.drag = drag + aircraft.gear.drag * state.gearPosition;
  coefficients.pitch = pitch * chordwise;
  return separated;
}

/** Fills the airframe's coefficients for its present state. */
export function computeCoefficients(airframe: Airframe): void {
  const { aircraft, state, derivatives: d, coefficients, flow, attitude } = airframe;
  const separated = staticCoefficients(airframe);
  const { sinAlpha, cosAlpha, sinBeta } = flow;
  const speedMs = state.tasMs > 1 ? state.tasMs : 1;
  // The surfaces work only in air that comes from ahead.
  const headOn = cosAlpha > 0 ? 1 - sinBeta * sinBeta : 0;

  const downMs2 =
    GRAVITY_MS2 *
    ((attitude.downZ - state.normalG) * cosAlpha - (attitude.downX + state.axialG) * sinAlpha);
  const chordS = aircraft.wing.chordM / (2 * speedMs);
  const pitchRate = state.pitchRateRadS * chordS;
  const alphaRate = (state.pitchRateRadS + downMs2 / speedMs) * chordS * headOn * (1 - separated);
  const elevator = state.elevatorRad * headOn;
  coefficients.lift +=
    d.liftPitchRate * pitchRate + d.liftAlphaRate * alphaRate + d.liftElevator * elevator;
  coefficients.pitch +=
    d.pitchPitchRate * pitchRate + d.pitchAlphaRate * alphaRate + d.pitchElevator * elevator;

  const spanS = aircraft.wing.spanM / (2 * speedMs);
  const rollRate = (state.rollRateRadS * cosAlpha + state.yawRateRadS * sinAlpha) * spanS;
  const yawRate = (state.yawRateRadS * cosAlpha - state.rollRateRadS * sinAlpha) * spanS;
  const aileron = state.aileronRad * headOn;
  const rudder = state.rudderRad * headOn;
  coefficients.side =
    d.sideBeta * sinBeta +
    d.sideRollRate * rollRate +
    d.sideYawRate * yawRate +
    d.sideRudder * rudder;
  coefficients.roll =
    d.rollBeta * sinBeta +
    (d.rollRollRate * rollRate + d.rollAileron * aileron) * (1 - 0.8 * separated) +
    d.rollYawRate * yawRate +
    d.rollRudder * rudder;
  coefficients.yaw =
    d.yawBeta * sinBeta +
    d.yawRollRate * rollRate +
    d.yawYawRate * yawRate +
    d.yawAileron * aileron +
    d.yawRudder * rudder;
}

/** Starts the step's loads with the aerodynamic ones. */
export function setAerodynamicLoads({
  aircraft,
  state,
  coefficients,
  flow,
  loads,
}: Airframe): void {
  const { areaM2, spanM, chordM } = aircraft.wing;
  const { sinAlpha, cosAlpha, sinBeta } = flow;
  const { lift, roll, yaw } = coefficients;
  const forceN = state.dynamicPressurePa * areaM2;
  const drag = coefficients.drag * Math.sqrt(1 - sinBeta * sinBeta);
  loads.xN = forceN * (lift * sinAlpha - drag * cosAlpha);
  loads.yN = forceN * coefficients.side;
  loads.zN = -forceN * (lift * cosAlpha + drag * sinAlpha);
  loads.rollNm = forceN * spanM * (roll * cosAlpha - yaw * sinAlpha);
  loads.pitchNm = forceN * chordM * coefficients.pitch;
  loads.yawNm = forceN * spanM * (yaw * cosAlpha + roll * sinAlpha);
}
