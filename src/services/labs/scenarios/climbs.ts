import { M_PER_FT, RAD_PER_DEG } from '../../../utils/units';
import { FLAP_DETENTS } from '../../flight/controls';
import { levelAt, type Manoeuvre, type Scenario } from './scenario';
import type { Figures } from './scenarioRun';
import type { TestPilot } from './testPilot';

export const OBSTACLE_M = 50 * M_PER_FT;
export const CLIMB_GOAL = { heightM: 3000 * M_PER_FT, withinS: 140 } as const;
export const ENGINE_OUT = { failS: 20, reactS: 22, featherS: 26, settledS: 50, endS: 80 } as const;

/** As multiples of the approach speed. A Cessna 310 climbs best on one engine at 106 kt. */
const CLIMB_SPEED = 1.15;
/** As multiples of the stall speed. */
const ROTATE_SPEED = 1.05;
const OBSTACLE_SPEED = 1.2;
const RUN_UP_POWER = 0.95;
const LONGEST_RUN_UP_S = 10;
const ROTATION_MS2 = 1.5;
/** Lower than this, the wheels may only be skipping. */
const AIRBORNE_M = 1;
const LEAST_CLIMB_MS = 1;
const CLEANED_UP_M = 500 * M_PER_FT;

function climb(pilot: TestPilot, iasMs: number, leastClimbMs?: number): void {
  pilot.setPower(1);
  pilot.holdSpeedWithPitch(iasMs, leastClimbMs);
  pilot.keepStraight();
}

/** From rest on the brakes until the wheels clear the obstacle. */
function* takeOff(pilot: TestPilot, figures: Figures): Manoeuvre {
  const { controls } = pilot;
  const { state } = pilot.flight;
  while (state.powerLeft < RUN_UP_POWER && state.timeS < LONGEST_RUN_UP_S) yield pilot.setPower(1);
  controls.brake = 0;
  const startXM = state.xM;
  const stallMs = pilot.bookStallSpeedMs;
  while (state.iasMs < ROTATE_SPEED * stallMs) yield pilot.keepStraight();

  pilot.takeControls();
  const liftOff = { groundRunM: 0, liftOffSpeedMs: 0 };
  while (state.radioHeightM < AIRBORNE_M) {
    if (state.onGround) {
      liftOff.groundRunM = state.xM - startXM;
      liftOff.liftOffSpeedMs = state.iasMs;
    }
    pilot.pull(ROTATION_MS2);
    yield pilot.keepStraight();
  }
  Object.assign(figures, liftOff);

  controls.gear = 0;
  while (state.radioHeightM < OBSTACLE_M) {
    yield climb(pilot, OBSTACLE_SPEED * stallMs, LEAST_CLIMB_MS);
  }
  figures.obstacleDistanceM = state.xM - startXM;
}

function* climbTo(pilot: TestPilot, heightM: number): Manoeuvre {
  const { controls } = pilot;
  const { state } = pilot.flight;
  while (state.radioHeightM < heightM) {
    if (state.iasMs > pilot.approachSpeedMs) controls.flaps = 0;
    yield climb(pilot, CLIMB_SPEED * pilot.approachSpeedMs, LEAST_CLIMB_MS);
  }
}

export const shortTakeoff: Scenario = {
  start: () => ({ kind: 'runway', flaps: FLAP_DETENTS[1] }),
  limitS: 240,
  *fly(pilot, figures) {
    yield* takeOff(pilot, figures);
    yield* climbTo(pilot, CLEANED_UP_M);
  },
};

export const climbChallenge: Scenario = {
  start: () => ({ kind: 'runway' }),
  limitS: CLIMB_GOAL.withinS,
  hasGoal: true,
  *fly(pilot, figures) {
    const { state } = pilot.flight;
    yield* takeOff(pilot, figures);
    for (const cycle of climbTo(pilot, CLIMB_GOAL.heightM)) {
      yield cycle;
      figures.heightGainedM = state.radioHeightM;
    }
    figures.climbTimeS = state.timeS;
  },
};

export const engineOutClimb: Scenario = {
  start: levelAt(CLIMB_SPEED, 1000 * M_PER_FT),
  limitS: Infinity,
  *fly(pilot, figures) {
    const { state, failures } = pilot.flight;
    const speedMs = CLIMB_SPEED * pilot.approachSpeedMs;
    function* climbUntil(timeS: number): Manoeuvre {
      while (state.timeS < timeS) yield climb(pilot, speedMs);
    }

    yield* climbUntil(ENGINE_OUT.failS);
    figures.twoEngineClimbMs = state.climbMs;
    const headingRad = state.yawRad;
    failures.engineLeft = 1;
    while (state.timeS < ENGINE_OUT.reactS) yield;
    figures.swingDeg = (state.yawRad - headingRad) / RAD_PER_DEG;

    yield* climbUntil(ENGINE_OUT.featherS);
    pilot.controls.featherLeft = 1;
    yield* climbUntil(ENGINE_OUT.settledS);
    const settledAltM = state.altM;
    yield* climbUntil(ENGINE_OUT.endS);
    figures.oneEngineClimbMs = (state.altM - settledAltM) / (ENGINE_OUT.endS - ENGINE_OUT.settledS);
  },
};
