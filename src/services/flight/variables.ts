import { clamp } from '../../utils/math';
import { M_PER_FT, M_PER_NM, MS_PER_FPM, MS_PER_KT, RAD_PER_DEG } from '../../utils/units';
import { RUNWAY_HEADING_MAGNETIC_DEG } from '../airport/runway';
import type { Controls } from './controls';
import type { Flight } from './flight';
import type { Failures } from './state';

/** One row of the table from which the script API, the UDP formats and their pages are made. */
export interface Variable {
  name: string;
  unit: string;
  meaning: string;
  read(flight: Flight): number;
  /** Present when it is writable. Takes a finite number, and holds it within the unit's range. */
  write?(flight: Flight, value: number): void;
}

const reading = (
  name: string,
  unit: string,
  meaning: string,
  read: Variable['read'],
): Variable => ({ name, unit, meaning, read });

const RANGES = { '-1 to 1': -1, '0 to 1': 0, '0 or 1': 0 };
type Range = keyof typeof RANGES;

const limit = (value: number, unit: Range) =>
  clamp(unit === '0 or 1' ? Math.round(value) : value, RANGES[unit], 1);

const control = (name: keyof Controls, unit: Range, meaning: string): Variable => ({
  name,
  unit,
  meaning,
  read: (flight) => flight.controls[name],
  write: (flight, value) => void (flight.controls[name] = limit(value, unit)),
});

const failure = (name: string, key: keyof Failures, unit: Range, meaning: string): Variable => ({
  name,
  unit,
  meaning,
  read: (flight) => flight.failures[key],
  write: (flight, value) => void (flight.failures[key] = limit(value, unit)),
});

const magneticDeg = (rightOfRunwayRad: number) =>
  (RUNWAY_HEADING_MAGNETIC_DEG + rightOfRunwayRad / RAD_PER_DEG + 360) % 360;

// prettier-ignore
export const VARIABLES: readonly Variable[] = [
  reading('timeS', 's', 'Flight time since the start', ({ state }) => state.timeS),
  reading('xM', 'm', 'Past the threshold of 24R; negative on final', ({ state }) => state.xM),
  reading('yM', 'm', 'Right of the centreline', ({ state }) => state.yM),
  reading('altM', 'm', 'Altitude above sea level', ({ state }) => state.altM),
  reading('altFt', 'ft', 'The same altitude', ({ state }) => state.altM / M_PER_FT),
  reading('radioHeightM', 'm', 'Main wheels above the ground', ({ state }) => state.radioHeightM),
  reading('radioHeightFt', 'ft', 'The same height', ({ state }) => state.radioHeightM / M_PER_FT),
  reading('vxMs', 'm/s', 'Velocity along the runway', ({ state }) => state.vxMs),
  reading('vyMs', 'm/s', 'Velocity to the right of the runway', ({ state }) => state.vyMs),
  reading('climbMs', 'm/s', 'Vertical speed, positive up', ({ state }) => state.climbMs),
  reading('climbFpm', 'ft/min', 'The same vertical speed', ({ state }) => state.climbMs / MS_PER_FPM),
  reading('groundSpeedKt', 'kt', 'Speed over the ground', ({ state }) => state.groundSpeedMs / MS_PER_KT),
  reading('trackDeg', '°', 'Magnetic track over the ground', ({ state }) => magneticDeg(Math.atan2(state.vyMs, state.vxMs))),

  reading('pitchDeg', '°', 'Pitch, positive nose up', ({ state }) => state.pitchRad / RAD_PER_DEG),
  reading('bankDeg', '°', 'Bank, positive right wing down', ({ state }) => state.rollRad / RAD_PER_DEG),
  reading('headingDeg', '°', 'Magnetic heading; the runway is 237', ({ state }) => magneticDeg(state.yawRad)),
  reading('yawDeg', '°', 'Heading right of the runway, -180 to 180', ({ state }) => state.yawRad / RAD_PER_DEG),
  reading('rollRateDegS', '°/s', 'Body roll rate, positive right', ({ state }) => state.rollRateRadS / RAD_PER_DEG),
  reading('pitchRateDegS', '°/s', 'Body pitch rate, positive nose up', ({ state }) => state.pitchRateRadS / RAD_PER_DEG),
  reading('yawRateDegS', '°/s', 'Body yaw rate, positive right', ({ state }) => state.yawRateRadS / RAD_PER_DEG),
  reading('g', 'g', 'Normal load factor; 1 in level flight', ({ state }) => state.normalG),
  reading('axialG', 'g', 'Accelerometer reading, positive forward', ({ state }) => state.axialG),
  reading('sideG', 'g', 'Accelerometer reading, positive right', ({ state }) => state.sideG),

  reading('iasKt', 'kt', 'Indicated airspeed', ({ state }) => state.iasMs / MS_PER_KT),
  reading('tasKt', 'kt', 'True airspeed', ({ state }) => state.tasMs / MS_PER_KT),
  reading('mach', '', 'Mach number', ({ state }) => state.mach),
  reading('aoaDeg', '°', 'Angle of attack', ({ state }) => state.alphaRad / RAD_PER_DEG),
  reading('sideslipDeg', '°', 'Sideslip, positive with the air from the right', ({ state }) => state.betaRad / RAD_PER_DEG),
  reading('dynamicPressurePa', 'Pa', 'Dynamic pressure', ({ state }) => state.dynamicPressurePa),
  reading('densityKgM3', 'kg/m³', 'Air density', ({ state }) => state.densityKgM3),
  reading('pressurePa', 'Pa', 'Static pressure', ({ state }) => state.pressurePa),
  reading('temperatureK', 'K', 'Outside air temperature', ({ state }) => state.temperatureK),
  reading('stallWarning', '0 or 1', 'Near or past the stall', ({ state }) => state.stallWarning),

  reading('localizerDots', 'dots', 'Right of the course; 2 is full scale', ({ state }) => state.localizerDots),
  reading('glideslopeDots', 'dots', 'Above the glide path; 2 is full scale', ({ state }) => state.glideslopeDots),
  reading('localizerValid', '0 or 1', 'The localizer is received', ({ state }) => state.localizerValid),
  reading('glideslopeValid', '0 or 1', 'The glideslope is received', ({ state }) => state.glideslopeValid),
  reading('dmeNm', 'NM', 'DME, reading 0 at the threshold', ({ state }) => state.dmeM / M_PER_NM),
  reading('autopilot', '0 or 1', 'The ILS autopilot is engaged', (flight) => (flight.autopilot.engaged ? 1 : 0)),

  reading('flapPosition', '0 to 1', 'Where the flaps are; 1 is fully down', ({ state }) => state.flapPosition),
  reading('gearPosition', '0 to 1', 'Where the gear is; 1 is down and locked', ({ state }) => state.gearPosition),
  reading('elevatorDeg', '°', 'Elevator and trim together, positive nose up', ({ state }) => state.elevatorRad / RAD_PER_DEG),
  reading('aileronDeg', '°', 'Aileron deflection, positive rolling right', ({ state }) => state.aileronRad / RAD_PER_DEG),
  reading('rudderDeg', '°', 'Rudder deflection, positive nose right', ({ state }) => state.rudderRad / RAD_PER_DEG),
  reading('onGround', '0 or 1', 'Any wheel is on the ground', ({ state }) => state.onGround),
  reading('noseWheelOnGround', '0 or 1', 'The nose wheel is on the ground', ({ state }) => state.noseWheelOnGround),

  reading('powerLeft', '0 to 1', "The left engine's share of full power", ({ state }) => state.powerLeft),
  reading('powerRight', '0 to 1', "The right engine's share of full power", ({ state }) => state.powerRight),
  reading('thrustLeftN', 'N', "The left engine's thrust; negative when windmilling", ({ state }) => state.thrustLeftN),
  reading('thrustRightN', 'N', "The right engine's thrust; negative when windmilling", ({ state }) => state.thrustRightN),
  reading('rpmLeft', 'rpm', "The left piston engine's speed", ({ state }) => state.rpmLeft),
  reading('rpmRight', 'rpm', "The right piston engine's speed", ({ state }) => state.rpmRight),

  control('elevator', '-1 to 1', 'Elevator, positive nose up'),
  control('aileron', '-1 to 1', 'Ailerons, positive rolling right'),
  control('rudder', '-1 to 1', 'Rudder and nose wheel, positive nose right'),
  control('trim', '-1 to 1', 'Elevator trim, positive nose up'),
  control('throttleLeft', '0 to 1', 'Left throttle'),
  control('throttleRight', '0 to 1', 'Right throttle'),
  control('featherLeft', '0 or 1', 'Stops the left engine and feathers its propeller'),
  control('featherRight', '0 or 1', 'Stops the right engine and feathers its propeller'),
  control('flaps', '0 to 1', 'Flap handle; 1 is 35°'),
  control('gear', '0 or 1', 'Gear handle; 1 is down'),
  control('brake', '0 to 1', 'Wheel brakes'),

  failure('engineFailedLeft', 'engineLeft', '0 or 1', 'The left engine has failed'),
  failure('engineFailedRight', 'engineRight', '0 or 1', 'The right engine has failed'),
  failure('ice', 'ice', '0 to 1', 'Airframe ice; 1 takes 30 % of the maximum lift'),
];

/** Fills `values` in the table's order. */
export function readVariables(flight: Flight, values: Float64Array | number[]): void {
  for (let i = 0; i < VARIABLES.length; i++) values[i] = VARIABLES[i].read(flight);
}
