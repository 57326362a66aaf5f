import { clamp } from '../../utils/math';
import { GRAVITY_MS2, RAD_PER_DEG } from '../../utils/units';
import type { Aircraft } from './aircraft';
import type { Airframe } from './airframe';
import { STEP_S } from './state';

/** How far the legs compress at rest, as a share of their length. */
export const STATIC_SQUAT = 0.09;
/** An oleo strut gives easily and extends slowly. */
const COMPRESSION_DAMPING_RATIO = 0.55;
const REBOUND_DAMPING_RATIO = 1.1;
/** The damper takes hold as the tyre flattens, over this share of the static compression. */
const TYRE_SHARE = 0.3;

/** A tyre is a spring that stretches this far per unit of friction, so that it holds at rest. */
const TYRE_STRETCH_M = 0.03;
const TYRE_DAMPING_S = 0.04;
/** Rolling this far relaxes a sideways stretch, which gives 7 loads of side force per radian. */
const RELAXATION_M = 0.21;
const ROLLING_FRICTION = 0.02;
const DRY_FRICTION = 0.8;
const FULL_BRAKE_FRICTION = 0.5;
/** Braking leaves some grip for steering, as a pilot eases off a skidding wheel. */
const BRAKING_SHARE_OF_GRIP = 0.8;

const TAXI_STEERING_RAD = 30 * RAD_PER_DEG;
const HALF_STEERING_MS = 8;

/** Full pedal's nose wheel angle. It fades so that rudder held for a crosswind causes no swerve. */
export const steeringTravelRad = (groundSpeedMs: number): number =>
  TAXI_STEERING_RAD / (1 + (groundSpeedMs * groundSpeedMs) / (HALF_STEERING_MS * HALF_STEERING_MS));

/** Wet grip falls with speed, as the water has less time to escape. */
const wetFriction = (groundSpeedMs: number) => 0.6 / (1 + groundSpeedMs / 45);

export class Wheel {
  private readonly springNM: number;
  private readonly criticalDampingNsM: number;
  private readonly staticCompressionM: number;
  private rollingStretchM = 0;
  private sideStretchM = 0;

  constructor(
    private readonly aheadM: number,
    private readonly rightM: number,
    private readonly belowM: number,
    carriedKg: number,
  ) {
    this.staticCompressionM = STATIC_SQUAT * belowM;
    this.springNM = (carriedKg * GRAVITY_MS2) / this.staticCompressionM;
    this.criticalDampingNsM = 2 * Math.sqrt(this.springNM * carriedKg);
  }

  /** Adds the ground's push and grip to the loads. Returns 1 if the tyre touches, else 0. */
  addLoads(airframe: Airframe, brake: number, steeringRad: number): number {
    const { state, attitude: a, loads } = airframe;
    const { aheadM, rightM, belowM } = this;
    const dropM = a.downX * aheadM + a.downY * rightM + a.downZ * belowM;
    const compressionM = dropM - (state.altM - state.groundElevationM);
    if (compressionM <= 0) {
      this.rollingStretchM = this.sideStretchM = 0;
      return 0;
    }

    const armZM = belowM - compressionM;
    const swingX = state.pitchRateRadS * armZM - state.yawRateRadS * rightM;
    const swingY = state.yawRateRadS * aheadM - state.rollRateRadS * armZM;
    const swingZ = state.rollRateRadS * rightM - state.pitchRateRadS * aheadM;
    const alongMs = state.vxMs + a.alongX * swingX + a.alongY * swingY + a.alongZ * swingZ;
    const acrossMs = state.vyMs + a.acrossX * swingX + a.acrossY * swingY + a.acrossZ * swingZ;
    const downMs = a.downX * swingX + a.downY * swingY + a.downZ * swingZ - state.climbMs;
    const upN = this.strutForceN(compressionM, downMs);

    const cos = Math.cos(state.yawRad + steeringRad);
    const sin = Math.sin(state.yawRad + steeringRad);
    const rollingMs = alongMs * cos + acrossMs * sin;
    const grip = airframe.isWet ? wetFriction(state.groundSpeedMs) : DRY_FRICTION;
    const braking = Math.min(brake * FULL_BRAKE_FRICTION, grip * BRAKING_SHARE_OF_GRIP);
    const rolling = this.rollingFriction(rollingMs, ROLLING_FRICTION + braking);
    const sideGrip = Math.sqrt(Math.max(grip * grip - rolling * rolling, 0));
    const side = this.sideFriction(acrossMs * cos - alongMs * sin, rollingMs, sideGrip);

    const alongN = -upN * (rolling * cos - side * sin);
    const acrossN = -upN * (rolling * sin + side * cos);
    const xN = a.alongX * alongN + a.acrossX * acrossN - a.downX * upN;
    const yN = a.alongY * alongN + a.acrossY * acrossN - a.downY * upN;
    const zN = a.alongZ * alongN + a.acrossZ * acrossN - a.downZ * upN;
    loads.xN += xN;
    loads.yN += yN;
    loads.zN += zN;
    loads.rollNm += rightM * zN - armZM * yN;
    loads.pitchNm += armZM * xN - aheadM * zN;
    loads.yawNm += aheadM * yN - rightM * xN;
    return 1;
  }

  private strutForceN(compressionM: number, downMs: number): number {
    const ratio = downMs > 0 ? COMPRESSION_DAMPING_RATIO : REBOUND_DAMPING_RATIO;
    const squat = compressionM / this.staticCompressionM;
    const dampingN = Math.min(squat / TYRE_SHARE, 1) * ratio * this.criticalDampingNsM * downMs;
    // The gas in the strut stiffens as it is squeezed.
    return Math.max((this.springNM * compressionM * (1 + squat * squat)) / 2 + dampingN, 0);
  }

  private rollingFriction(rollingMs: number, limit: number): number {
    const mostM = limit * TYRE_STRETCH_M;
    this.rollingStretchM = clamp(this.rollingStretchM + rollingMs * STEP_S, -mostM, mostM);
    return clamp(this.rollingStretchM + rollingMs * TYRE_DAMPING_S, -mostM, mostM) / TYRE_STRETCH_M;
  }

  private sideFriction(sideMs: number, rollingMs: number, limit: number): number {
    const mostM = limit * TYRE_STRETCH_M;
    const beforeM = this.sideStretchM;
    const relaxing = 1 + (Math.abs(rollingMs) * STEP_S) / RELAXATION_M;
    this.sideStretchM = clamp((beforeM + sideMs * STEP_S) / relaxing, -mostM, mostM);
    const dampingM = ((this.sideStretchM - beforeM) / STEP_S) * TYRE_DAMPING_S;
    return clamp(this.sideStretchM + dampingM, -mostM, mostM) / TYRE_STRETCH_M;
  }
}

export function createWheels({ gear, massKg }: Aircraft) {
  const noseKg = (massKg * gear.mainBehindM) / (gear.noseAheadM + gear.mainBehindM);
  const main = (side: number) =>
    new Wheel(-gear.mainBehindM, (side * gear.trackM) / 2, gear.heightM, (massKg - noseKg) / 2);
  return {
    nose: new Wheel(gear.noseAheadM, 0, gear.heightM, noseKg),
    left: main(-1),
    right: main(1),
  };
}

export function addGearLoads(airframe: Airframe): void {
  const { aircraft, state, controls, wheels } = airframe;
  const isInReach = state.gearPosition === 1 && state.radioHeightM < 2 * aircraft.gear.noseAheadM;
  state.mainWheelsOnGround = isInReach
    ? wheels.left.addLoads(airframe, controls.brake, 0) +
      wheels.right.addLoads(airframe, controls.brake, 0)
    : 0;
  state.noseWheelOnGround = isInReach ? wheels.nose.addLoads(airframe, 0, state.steeringRad) : 0;
  state.onGround = state.mainWheelsOnGround + state.noseWheelOnGround > 0 ? 1 : 0;
}
