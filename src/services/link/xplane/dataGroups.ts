import { GRAVITY_MS2, M_PER_FT, MS_PER_KT, N_PER_LBF } from '../../../utils/units';
import { SEA_LEVEL } from '../../flight/atmosphere';
import type { Variable } from '../../flight/variables';
import { BOTH_THROTTLES, LATITUDE, LONGITUDE, variable as v } from '../linkVariables';
import * as q from './quantities';

const MPH_PER_KT = (MS_PER_KT * 3600) / (5280 * M_PER_FT);
const PA_PER_INHG = 3386.389;
const ZERO_CELSIUS_K = 273.15;

const _ = undefined;
const TIME = v('timeS');
const ZERO = q.constant(0);
const CELSIUS = q.converted('temperatureK', '°C', 1, -ZERO_CELSIUS_K);
const SURFACES = [v('elevator'), v('aileron'), v('rudder')];
const RPM = [v('rpmLeft'), v('rpmRight')];
const inMph = (knots: string) => q.converted(knots, 'mph', MPH_PER_KT);

/** X-Plane 11's DATA groups by number: up to eight slots each. Version 12 differs in group 16. */
// prettier-ignore
export const DATA_GROUPS = new Map<number, (Variable | undefined)[]>([
  [1, [TIME, TIME, TIME]],
  [3, [v('iasKt'), v('iasKt'), v('tasKt'), v('groundSpeedKt'), _, inMph('iasKt'), inMph('tasKt'), inMph('groundSpeedKt')]],
  [4, [v('mach'), _, v('climbFpm'), _, v('g'), v('axialG'), v('sideG')]],
  [6, [
    q.converted('pressurePa', 'inHg', 1 / PA_PER_INHG), CELSIUS, CELSIUS,
    q.converted('densityKgM3', 'of sea level', 1 / SEA_LEVEL.densityKgM3), q.SOUND_SPEED,
    q.converted('dynamicPressurePa', 'lb/ft²', M_PER_FT ** 2 / N_PER_LBF), _, q.constant(Number((GRAVITY_MS2 / M_PER_FT).toFixed(3))),
  ]],
  [8, SURFACES],
  [11, [...SURFACES, _, q.STEERING]],
  [13, [v('trim'), ZERO, ZERO, v('flaps'), v('flapPosition'), ZERO, ZERO, ZERO]],
  [14, [v('gear'), v('brake'), ZERO, ZERO]],
  [16, [q.inRadS('pitchRateDegS'), q.inRadS('rollRateDegS'), q.inRadS('yawRateDegS')]],
  [17, [v('pitchDeg'), v('bankDeg'), q.TRUE_HEADING, v('headingDeg')]],
  [18, [v('aoaDeg'), v('sideslipDeg'), q.TRUE_TRACK, q.PATH_ANGLE, _, _, _, q.SLIP_BALL]],
  [19, [v('headingDeg'), q.VARIATION]],
  [20, [LATITUDE, LONGITUDE, v('altFt'), v('radioHeightFt'), v('onGround'), v('altFt')]],
  [21, [q.EAST, v('altM'), q.SOUTH, q.EAST_SPEED, v('climbMs'), q.SOUTH_SPEED]],
  [25, [v('throttleLeft'), v('throttleRight')]],
  [26, [v('powerLeft'), v('powerRight')]],
  [37, RPM],
  [38, RPM],
  // Blade pitch is not modelled, but ArduPilot keeps asking until it has seen the group.
  [39, []],
  [136, [
    q.stickAxis('roll'), q.stickAxis('pitch'),
    q.joystickAxis('throttle', (flight) => 2 * BOTH_THROTTLES.read(flight) - 1), q.stickAxis('yaw'),
    q.constant(0.5), q.constant(0.5), ZERO,
  ]],
]);

/** ArduPilot says nothing until it has heard DATA, and it wants each of these. */
export const FIRST_GROUPS = [1, 3, 4, 16, 17, 20, 21];
