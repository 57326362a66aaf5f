import { clamp } from '../../utils/math';
import { M_PER_FT, M_PER_NM, MS_PER_FPM, MS_PER_KT, RAD_PER_DEG } from '../../utils/units';
import { RUNWAY_HEADING_MAGNETIC_DEG } from '../airport/runway';
import type { Controls } from './controls';
import type { Flight } from './flight';
import type { Failures, FlightState } from './state';

/** One row of the table from which the script API, the UDP formats and their pages are made. */
export interface Variable {
  name: string;
  unit: string;
  meaning: string;
  read(flight: Flight): number;
  /** Present when it is writable. Takes a finite number, and holds it within the unit's range. */
  write?(flight: Flight, value: number): void;
}

type Reader = (state: Readonly<FlightState>, flight: Flight) => number;

const reading = (name: string, unit: string, meaning: string, read: Reader): Variable => ({
  name,
  unit,
  meaning,
  read: (flight) => read(flight.state, flight),
});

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
  reading('timeS', 's', 'Flight time since the start', (s) => s.timeS),
  reading('xM', 'm', 'Past the threshold of 24R; negative on final', (s) => s.xM),
  reading('yM', 'm', 'Right of the centreline', (s) => s.yM),
  reading('altM', 'm', 'Altitude above sea level', (s) => s.altM),
  reading('altFt', 'ft', 'The same altitude', (s) => s.altM / M_PER_FT),
  reading('radioHeightM', 'm', 'Main wheels above the ground', (s) => s.radioHeightM),
  reading('radioHeightFt', 'ft', 'The same height', (s) => s.radioHeightM / M_PER_FT),
  reading('vxMs', 'm/s', 'Velocity along the runway', (s) => s.vxMs),
  reading('vyMs', 'm/s', 'Velocity to the right of the runway', (s) => s.vyMs),
  reading('climbMs', 'm/s', 'Vertical speed, positive up', (s) => s.climbMs),
  reading('climbFpm', 'ft/min', 'The same vertical speed', (s) => s.climbMs / MS_PER_FPM),
  reading('groundSpeedKt', 'kt', 'Speed over the ground', (s) => s.groundSpeedMs / MS_PER_KT),
  reading('trackDeg', '°', 'Magnetic track over the ground', (s) => magneticDeg(Math.atan2(s.vyMs, s.vxMs))),

  reading('pitchDeg', '°', 'Pitch, positive nose up', (s) => s.pitchRad / RAD_PER_DEG),
  reading('bankDeg', '°', 'Bank, positive right wing down', (s) => s.rollRad / RAD_PER_DEG),
  reading('headingDeg', '°', 'Magnetic heading; the runway is 237', (s) => magneticDeg(s.yawRad)),
  reading('yawDeg', '°', 'Heading right of the runway, -180 to 180', (s) => s.yawRad / RAD_PER_DEG),
  reading('rollRateDegS', '°/s', 'Body roll rate, positive right', (s) => s.rollRateRadS / RAD_PER_DEG),
  reading('pitchRateDegS', '°/s', 'Body pitch rate, positive nose up', (s) => s.pitchRateRadS / RAD_PER_DEG),
  reading('yawRateDegS', '°/s', 'Body yaw rate, positive right', (s) => s.yawRateRadS / RAD_PER_DEG),
  reading('g', 'g', 'Normal load factor; 1 in level flight', (s) => s.normalG),
  reading('axialG', 'g', 'Accelerometer reading, positive forward', (s) => s.axialG),
  reading('sideG', 'g', 'Accelerometer reading, positive right', (s) => s.sideG),

  reading('iasKt', 'kt', 'Indicated airspeed', (s) => s.iasMs / MS_PER_KT),
  reading('tasKt', 'kt', 'True airspeed', (s) => s.tasMs / MS_PER_KT),
  reading('mach', '', 'Mach number', (s) => s.mach),
  reading('aoaDeg', '°', 'Angle of attack', (s) => s.alphaRad / RAD_PER_DEG),
  reading('sideslipDeg', '°', 'Sideslip, positive with the air from the right', (s) => s.betaRad / RAD_PER_DEG),
  reading('dynamicPressurePa', 'Pa', 'Dynamic pressure', (s) => s.dynamicPressurePa),
  reading('densityKgM3', 'kg/m³', 'Air density', (s) => s.densityKgM3),
  reading('pressurePa', 'Pa', 'Static pressure', (s) => s.pressurePa),
  reading('temperatureK', 'K', 'Outside air temperature', (s) => s.temperatureK),
  reading('stallWarning', '0 or 1', 'Near or past the stall', (s) => s.stallWarning),

  reading('localizerDots', 'dots', 'Right of the course; 2 is full scale', (s) => s.localizerDots),
  reading('glideslopeDots', 'dots', 'Above the glide path; 2 is full scale', (s) => s.glideslopeDots),
  reading('localizerValid', '0 or 1', 'The localizer is received', (s) => s.localizerValid),
  reading('glideslopeValid', '0 or 1', 'The glideslope is received', (s) => s.glideslopeValid),
  reading('dmeNm', 'NM', 'DME, reading 0 at the threshold', (s) => s.dmeM / M_PER_NM),
  reading('autopilot', '0 or 1', 'The ILS autopilot is engaged', (_, flight) => (flight.autopilot.engaged ? 1 : 0)),

  reading('flapPosition', '0 to 1', 'Where the flaps are; 1 is fully down', (s) => s.flapPosition),
  reading('gearPosition', '0 to 1', 'Where the gear is; 1 is down and locked', (s) => s.gearPosition),
  reading('elevatorDeg', '°', 'Elevator and trim together, positive nose up', (s) => s.elevatorRad / RAD_PER_DEG),
  reading('aileronDeg', '°', 'Aileron deflection, positive rolling right', (s) => s.aileronRad / RAD_PER_DEG),
  reading('rudderDeg', '°', 'Rudder deflection, positive nose right', (s) => s.rudderRad / RAD_PER_DEG),
  reading('onGround', '0 or 1', 'Any wheel is on the ground', (s) => s.onGround),
  reading('noseWheelOnGround', '0 or 1', 'The nose wheel is on the ground', (s) => s.noseWheelOnGround),

  reading('powerLeft', '0 to 1', "The left engine's share of full power", (s) => s.powerLeft),
  reading('powerRight', '0 to 1', "The right engine's share of full power", (s) => s.powerRight),
  reading('thrustLeftN', 'N', "The left engine's thrust; negative when windmilling", (s) => s.thrustLeftN),
  reading('thrustRightN', 'N', "The right engine's thrust; negative when windmilling", (s) => s.thrustRightN),
  reading('rpmLeft', 'rpm', "The left piston engine's speed", (s) => s.rpmLeft),
  reading('rpmRight', 'rpm', "The right piston engine's speed", (s) => s.rpmRight),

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
