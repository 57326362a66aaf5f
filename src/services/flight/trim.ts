import { bisect, clamp } from '../../utils/math';
import { GRAVITY_MS2, MS_PER_KT, RAD_PER_DEG } from '../../utils/units';
import type { Airframe } from './airframe';
import { runningThrustN } from './engines';

type Triple = [number, number, number];

const TOLERANCE = 1e-9;
const NUDGE = 1e-5;
const LARGEST_CHANGE = 0.05;
const MAX_ITERATIONS = 60;

const determinant = ([a, b, c]: Triple[]) =>
  a[0] * (b[1] * c[2] - b[2] * c[1]) -
  a[1] * (b[0] * c[2] - b[2] * c[0]) +
  a[2] * (b[0] * c[1] - b[1] * c[0]);

/** Newton's method in three unknowns, by Cramer's rule. `errorsAt` is last called at the root. */
function findRoot(errorsAt: (unknowns: Triple) => Triple): boolean {
  let unknowns: Triple = [0, 0, 0];
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const errors = errorsAt(unknowns);
    if (errors.every((error) => Math.abs(error) < TOLERANCE)) return true;
    const from = unknowns;
    const slopes = from.map((_, column) => {
      const nudged = errorsAt(from.map((x, i) => (i === column ? x + NUDGE : x)) as Triple);
      return nudged.map((error, i) => (error - errors[i]) / NUDGE) as Triple;
    });
    unknowns = from.map((x, column) => {
      const replaced = slopes.map((slope, i) => (i === column ? errors : slope));
      return (
        x - clamp(determinant(replaced) / determinant(slopes), -LARGEST_CHANGE, LARGEST_CHANGE)
      );
    }) as Triple;
    if (!unknowns.every(Number.isFinite)) return false;
  }
  return false;
}

/** Finds the pitch, elevator and thrust that balance the loads. */
function balance(airframe: Airframe): boolean {
  const { aircraft, state, attitude, loads } = airframe;
  const weightN = aircraft.massKg * GRAVITY_MS2;
  const pathRad = Math.atan2(
    state.climbMs,
    Math.hypot(state.vxMs - state.windXMs, state.vyMs - state.windYMs),
  );
  return findRoot(([alphaRad, elevatorRad, thrustOverWeight]) => {
    state.pitchRad = pathRad + alphaRad;
    state.elevatorRad = elevatorRad;
    state.thrustLeftN = (thrustOverWeight * weightN) / aircraft.engineMounts.length;
    state.thrustRightN = state.thrustLeftN;
    attitude.setEuler(state);
    state.axialG = -attitude.downX;
    state.normalG = attitude.downZ;
    airframe.sense();
    airframe.computeAirLoads();
    return [
      loads.xN / weightN + attitude.downX,
      loads.zN / weightN + attitude.downZ,
      loads.pitchNm / (weightN * aircraft.wing.chordM),
    ];
  });
}

/**
 * Sets the pitch, trim and throttles for steady, wings-level flight at the state's velocity.
 * Throws an error that says why when there is no such flight.
 */
export function trim(airframe: Airframe): void {
  const { aircraft, state, controls } = airframe;
  const isBalanced = balance(airframe);
  const fail = (why: string) =>
    new Error(
      `${aircraft.name} cannot fly steadily at ${Math.round(state.iasMs / MS_PER_KT)} kt: ${why}.`,
    );

  const weightN = aircraft.massKg * GRAVITY_MS2;
  const liftNeeded = weightN / (state.dynamicPressurePa * aircraft.wing.areaM2);
  const { liftMax } = airframe.derivatives;
  if (liftNeeded > liftMax) {
    const stallKt = (state.iasMs / MS_PER_KT) * Math.sqrt(liftNeeded / liftMax);
    throw fail(`its wing stalls at ${Math.round(stallKt)} kt`);
  }
  if (!isBalanced) throw fail('no angle of attack balances its lift and pitching moment');

  controls.trim = state.elevatorRad / RAD_PER_DEG / aircraft.travelDeg.trim;
  if (Math.abs(controls.trim) > 1) {
    const neededDeg = Math.abs(state.elevatorRad / RAD_PER_DEG).toFixed(1);
    throw fail(`it needs ${neededDeg}° of trim and has ${aircraft.travelDeg.trim}°`);
  }

  const neededN = state.thrustLeftN;
  const thrustN = (power: number) => runningThrustN(aircraft, power, state);
  if (neededN > thrustN(1)) {
    throw fail(
      `each engine must give ${Math.round(neededN)} N and has ${Math.round(thrustN(1))} N`,
    );
  }
  if (neededN < thrustN(0)) throw fail('it has too little drag to descend without gaining speed');
  controls.throttleLeft = bisect((power) => thrustN(power) - neededN, 0, 1);
  controls.throttleRight = controls.throttleLeft;
}
