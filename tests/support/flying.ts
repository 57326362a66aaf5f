import { Flight } from '../../src/services/flight/flight';
import { STEP_S, STEPS_PER_S } from '../../src/services/flight/state';
import { clamp } from '../../src/utils/math';
import { MS_PER_KT, RAD_PER_DEG } from '../../src/utils/units';

export const kt = (speedMs) => speedMs / MS_PER_KT;
export const deg = (angleRad) => angleRad / RAD_PER_DEG;

/** Ground far below, for flying at sea level. */
export const noGround = () => -3000;

/** Conditions with a headwind and a crosswind from the right, in knots. */
export const wind = (headKt, crossKt, gustKt = 0, wetRunway = false) => ({
  windDir: 237 + deg(Math.atan2(crossKt, headKt)),
  windKt: Math.hypot(headKt, crossKt),
  gustKt,
  wetRunway,
});

export const onFinal = (nm, options = {}, belowDeg = 0) =>
  new Flight({ start: { kind: 'final', nm, belowDeg }, ...options });

export function coupled(flight) {
  flight.engageAutopilot();
  return flight;
}

/** Flies for a time or to the flight's end, calling `afterStep` after every step. */
export function fly(flight, seconds, afterStep = () => {}) {
  for (let i = 0; i < seconds * STEPS_PER_S && flight.outcome === 'flying'; i++) {
    flight.step();
    afterStep(flight.state);
  }
  return flight;
}

export function flyUntil(flight, isReached, timeoutS = 900) {
  const limit = flight.steps + timeoutS * STEPS_PER_S;
  while (!isReached(flight.state)) {
    if (flight.outcome !== 'flying' || flight.steps > limit) {
      throw new Error(`Never reached ${isReached}: ${flight.outcome} at ${flight.state.timeS} s`);
    }
    flight.step();
  }
  return flight;
}

/** The largest magnitude that `measure` reaches in that time. */
export function peak(flight, seconds, measure) {
  let largest = 0;
  fly(flight, seconds, (state) => (largest = Math.max(largest, Math.abs(measure(state)))));
  return largest;
}

/**
 * A test pilot who holds bank and heading, and flies pitch for `iasKt`, `altM` or `pitchDeg`.
 * The targets may be changed in flight.
 */
export function testPilot(flight, targets) {
  const sums = { pitch: flight.state.pitchRad, elevator: 0, aileron: 0, rudder: 0 };
  const servo = (name, error, gain, damping) => {
    sums[name] = clamp(sums[name] + gain * error * STEP_S, -1, 1);
    flight.controls[name] = sums[name] + gain * error - damping;
  };
  const pitchRad = ({ iasMs, altM, climbMs }) => {
    if ('pitchDeg' in targets) return targets.pitchDeg * RAD_PER_DEG;
    const error =
      'altM' in targets ? 0.2 * (targets.altM - altM) - climbMs : iasMs - targets.iasKt * MS_PER_KT;
    sums.pitch += 0.004 * error * STEP_S;
    return sums.pitch + 0.025 * error;
  };
  flight.attach({
    role: 'scenario',
    control({ state }) {
      servo('elevator', pitchRad(state) - state.pitchRad, 3, 0.5 * state.pitchRateRadS);
      servo('aileron', (targets.bankDeg ?? 0) * RAD_PER_DEG - state.rollRad, 3, state.rollRateRadS);
      servo('rudder', -state.yawRad, 4, 5 * state.yawRateRadS);
    },
  });
  return targets;
}

export function setThrottles(flight, lever) {
  flight.controls.throttleLeft = flight.controls.throttleRight = lever;
}
