import { MS_PER_KT, RAD_PER_DEG } from '../../../utils/units';
import { RUNWAY_HEADING_MAGNETIC_DEG, RUNWAY_HEADING_TRUE_DEG } from '../../airport/runway';
import type { Flight } from '../../flight/flight';
import type { Stick } from '../../flight/pilot';
import type { FlightState } from '../../flight/state';
import type { Variable } from '../../flight/variables';
import { variable } from '../linkVariables';

// The flight's variables in X-Plane's units and axes. A name here serves only the reference page.

const derived = (name: string, unit: string, read: (state: FlightState) => number): Variable => ({
  name,
  unit,
  meaning: name,
  read: ({ state }) => read(state),
});

export function converted(name: string, unit: string, factor: number, offset = 0): Variable {
  const { meaning, read } = variable(name);
  return { name, unit, meaning, read: (flight) => read(flight) * factor + offset };
}

export const constant = (value: number): Variable => derived(`always ${value}`, '', () => value);

/** A control that this aircraft lacks, and that clients write all the same. */
export const NO_EFFECT: Variable = { ...derived('no effect', '', () => 0), write() {} };

export const inMs = (knots: string) => converted(knots, 'm/s', MS_PER_KT);
export const inRadS = (degreesS: string) => converted(degreesS, 'rad/s', RAD_PER_DEG);

const SIN_RUNWAY = Math.sin(RUNWAY_HEADING_TRUE_DEG * RAD_PER_DEG);
const COS_RUNWAY = Math.cos(RUNWAY_HEADING_TRUE_DEG * RAD_PER_DEG);
const east = (along: number, right: number) => along * SIN_RUNWAY + right * COS_RUNWAY;
const south = (along: number, right: number) => right * SIN_RUNWAY - along * COS_RUNWAY;
const trueDeg = (rightOfRunwayRad: number) =>
  (RUNWAY_HEADING_TRUE_DEG + rightOfRunwayRad / RAD_PER_DEG + 360) % 360;
const angleDeg = (opposite: number, adjacent: number) =>
  Math.atan2(opposite, adjacent) / RAD_PER_DEG;

export const EAST = derived('east of the threshold', 'm', (s) => east(s.xM, s.yM));
export const SOUTH = derived('south of the threshold', 'm', (s) => south(s.xM, s.yM));
export const EAST_SPEED = derived('velocity east', 'm/s', (s) => east(s.vxMs, s.vyMs));
export const SOUTH_SPEED = derived('velocity south', 'm/s', (s) => south(s.vxMs, s.vyMs));
export const TRUE_HEADING = derived('true heading', '°', (s) => trueDeg(s.yawRad));
export const TRUE_TRACK = derived('true track', '°', (s) => trueDeg(Math.atan2(s.vyMs, s.vxMs)));
export const PATH_ANGLE = derived('path angle', '°', (s) => angleDeg(s.climbMs, s.groundSpeedMs));
export const SLIP_BALL = derived('ball left of centre', '°', (s) => angleDeg(s.sideG, s.normalG));
export const SOUND_SPEED = derived('speed of sound', 'kt', (s) => s.soundSpeedMs / MS_PER_KT);
export const STEERING = derived('nose wheel', '°', (s) => s.steeringRad / RAD_PER_DEG);
export const VARIATION = derived(
  'variation west',
  '°',
  () => RUNWAY_HEADING_MAGNETIC_DEG - RUNWAY_HEADING_TRUE_DEG,
);

/** X-Plane gives where the needle is, which is on the other side from the aircraft. */
export const LOCALIZER_NEEDLE = derived('needle right', 'dots', (s) => -s.localizerDots);

/** ArduPilot's default map expects a raw joystick axis to span this range. */
const AXIS = { unit: '0.2 to 0.8', centre: 0.5, reach: 0.3 };

export const joystickAxis = (name: string, position: (flight: Flight) => number): Variable => ({
  name,
  unit: AXIS.unit,
  meaning: name,
  read: (flight) => AXIS.centre + AXIS.reach * position(flight),
});

export const stickAxis = (axis: keyof Stick) =>
  joystickAxis(`pilot's ${axis}`, ({ touch, pad }) => touch[axis] || pad[axis]);
