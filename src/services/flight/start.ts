import { M_PER_NM, MS_PER_KT, RAD_PER_DEG } from '../../utils/units';
import { GLIDE_PATH_RAD, glidePathAltM } from '../airport/ils';
import { GLIDE_PATH_ORIGIN_X_M, RUNWAY_LENGTH_M, type GroundElevation } from '../airport/runway';
import type { Airframe } from './airframe';
import { sampleAtmosphere, SEA_LEVEL } from './atmosphere';
import { createControls } from './controls';
import { STATIC_SQUAT } from './gear';
import { createFailures, createState } from './state';
import { trim } from './trim';
import type { Wind } from './wind';

/** How far before the threshold a start on final may be. Negative is past it. */
export const FINAL_RANGE_NM = { min: -1.8, max: 25 } as const;
export const BELOW_PATH_RANGE_DEG = { min: -3, max: 2.5 } as const;

/**
 * At approach speed with gear and flaps down: descending on or above the glide path, and level
 * below it. Past the point where the path meets the runway, it is at rest there.
 */
interface OnFinal {
  kind: 'final';
  nm: number;
  belowDeg?: number;
}

interface Level {
  kind: 'level';
  altM: number;
  iasKt: number;
  /** From 0 to 1; up unless given. */
  flaps?: number;
  gearDown?: boolean;
  /** Before the threshold, 10 unless given. */
  nm?: number;
  /** Right of the centreline. */
  yM?: number;
  /** The track over the ground, right of the runway's. */
  trackDeg?: number;
}

/** At rest near the threshold with the brakes on, trimmed for take-off. */
interface OnRunway {
  kind: 'runway';
  flaps?: number;
}

export type Start = OnFinal | Level | OnRunway;

const LINE_UP_X_M = 30;
const LEAST_WHEEL_HEIGHT_M = 0.3;

interface World {
  wind: Wind;
  ground: GroundElevation;
}

function putAt({ state }: Airframe, { wind, ground }: World, xM: number, yM: number, altM: number) {
  state.xM = xM;
  state.yM = yM;
  state.altM = altM;
  state.groundElevationM = ground(xM, yM);
  sampleAtmosphere(altM, state);
  wind.refresh(state, 0);
}

function setConfiguration({ aircraft, state, controls }: Airframe, flaps: number, gear: boolean) {
  state.flapPosition = controls.flaps = flaps;
  state.gearPosition = controls.gear = gear || !aircraft.gear.retractable ? 1 : 0;
}

/** Crabs into the wind so as to follow a track and a slope over the ground. */
function flyAlong(airframe: Airframe, iasKt: number, trackRad: number, slope: number) {
  const { aircraft, state } = airframe;
  const tasMs = iasKt * MS_PER_KT * Math.sqrt(SEA_LEVEL.densityKgM3 / state.densityKgM3);
  const [cos, sin] = [Math.cos(trackRad), Math.sin(trackRad)];
  const tailwindMs = state.windXMs * cos + state.windYMs * sin;
  const windMs = Math.hypot(state.windXMs, state.windYMs);
  const stretch = 1 + slope * slope;
  const groundSpeedMs =
    (tailwindMs + Math.sqrt(tailwindMs ** 2 + stretch * (tasMs ** 2 - windMs ** 2))) / stretch;
  if (!(groundSpeedMs > 0)) {
    throw new Error(`${aircraft.name} makes no headway at ${Math.round(iasKt)} kt in this wind.`);
  }
  state.vxMs = groundSpeedMs * cos;
  state.vyMs = groundSpeedMs * sin;
  state.climbMs = groundSpeedMs * slope;
  state.yawRad = Math.atan2(state.vyMs - state.windYMs, state.vxMs - state.windXMs);
  trim(airframe);
}

function park(airframe: Airframe, world: World, xM: number, flaps: number) {
  const { aircraft, state, controls } = airframe;
  putAt(airframe, world, xM, 0, world.ground(xM, 0) + aircraft.gear.heightM * (1 - STATIC_SQUAT));
  setConfiguration(airframe, flaps, true);
  controls.brake = 1;
  state.mainWheelsOnGround = 2;
  state.noseWheelOnGround = state.onGround = 1;
  airframe.attitude.setEuler(state);
  airframe.sense();
  airframe.computeAirLoads();

  const { derivatives: d } = airframe;
  const climbAlphaRad = (d.liftMax / 2 - d.liftZero) / d.liftAlpha;
  const elevatorRad = -(d.pitchZero + d.pitchAlpha * climbAlphaRad) / d.pitchElevator;
  controls.trim = elevatorRad / RAD_PER_DEG / aircraft.travelDeg.trim;
}

function startOnFinal(airframe: Airframe, world: World, { nm, belowDeg = 0 }: OnFinal) {
  const { aircraft } = airframe;
  const xM = Math.min(-nm * M_PER_NM, RUNWAY_LENGTH_M - LINE_UP_X_M);
  const lowestAltM = world.ground(xM, 0) + aircraft.gear.heightM + LEAST_WHEEL_HEIGHT_M;
  const altM = glidePathAltM(xM, 0, belowDeg);
  const isDown = xM > GLIDE_PATH_ORIGIN_X_M || (xM > 0 && altM < lowestAltM);
  if (isDown) return park(airframe, world, xM, 1);
  putAt(airframe, world, xM, 0, Math.max(altM, lowestAltM));
  setConfiguration(airframe, 1, true);
  flyAlong(airframe, aircraft.approachKt, 0, belowDeg > 0 ? 0 : -Math.tan(GLIDE_PATH_RAD));
}

function startLevel(airframe: Airframe, world: World, start: Level) {
  const { altM, iasKt, flaps = 0, gearDown = false, nm = 10, yM = 0, trackDeg = 0 } = start;
  putAt(airframe, world, -nm * M_PER_NM, yM, altM);
  if (altM < airframe.state.groundElevationM + airframe.aircraft.gear.heightM) {
    throw new Error(`An altitude of ${Math.round(altM)} m is below the ground there.`);
  }
  setConfiguration(airframe, flaps, gearDown);
  flyAlong(airframe, iasKt, trackDeg * RAD_PER_DEG, 0);
}

/** Puts the airframe at a start, in a steady state and with nothing failed. */
export function place(airframe: Airframe, world: World, start: Start): void {
  const { state, controls } = airframe;
  Object.assign(state, createState());
  Object.assign(controls, createControls());
  Object.assign(airframe.failures, createFailures());
  if (start.kind === 'final') startOnFinal(airframe, world, start);
  else if (start.kind === 'level') startLevel(airframe, world, start);
  else park(airframe, world, LINE_UP_X_M, start.flaps ?? 0);
  airframe.leftEngines.settle(controls.throttleLeft);
  airframe.rightEngines.settle(controls.throttleRight);
  airframe.runEngines();
  world.wind.refresh(state, 0);
}
