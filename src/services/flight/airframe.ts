import { RAD_PER_DEG } from '../../utils/units';
import {
  computeCoefficients,
  configure,
  createCoefficients,
  setAerodynamicLoads,
  type Coefficients,
} from './aerodynamics';
import type { Aircraft, Derivatives } from './aircraft';
import { SEA_LEVEL } from './atmosphere';
import { createControls, moveToward } from './controls';
import { addThrustLoads, EngineBank } from './engines';
import { addGearLoads, createWheels, steeringTravelRad } from './gear';
import { Attitude, createLoads, moveBody } from './rigidBody';
import { createFailures, createState, STEP_S } from './state';

const FLAP_TRAVEL_S = 7;
const GEAR_TRAVEL_S = 6;

/** The physical aircraft: it obeys its controls in the air and over the ground that it is given. */
export class Airframe {
  readonly state = createState();
  readonly controls = createControls();
  readonly failures = createFailures();
  readonly attitude = new Attitude();
  readonly flow = { sinAlpha: 0, cosAlpha: 1, sinBeta: 0 };
  readonly coefficients = createCoefficients();
  readonly loads = createLoads();
  readonly leftEngines = new EngineBank();
  readonly rightEngines = new EngineBank();
  /** For the present flaps and ice. */
  readonly derivatives: Derivatives;
  wheels: ReturnType<typeof createWheels>;
  isWet = false;
  private configuredFlaps = NaN;
  private configuredIce = NaN;

  constructor(
    public aircraft: Aircraft,
    private readonly amendCoefficients: (coefficients: Coefficients) => void,
  ) {
    this.derivatives = { ...aircraft.aerodynamics.clean };
    this.wheels = createWheels(aircraft);
  }

  setAircraft(aircraft: Aircraft): void {
    this.aircraft = aircraft;
    this.wheels = createWheels(aircraft);
    this.configuredFlaps = NaN;
  }

  /** Returns a function that undoes a change of aircraft and a failed trim. */
  save(): () => void {
    const { state, controls, failures, attitude, flow, derivatives } = this;
    const parts = [this, state, controls, failures, attitude, flow, derivatives];
    const copies = parts.map((part) => ({ ...part }));
    return () => parts.forEach((part, i) => Object.assign(part, copies[i]));
  }

  step(): void {
    this.moveSurfaces();
    this.runEngines();
    this.computeAirLoads();
    addGearLoads(this);
    moveBody(this.aircraft, this.loads, this.attitude, this.state);
  }

  /** Derives air data and radio height from the motion, the wind and the ground. */
  sense(): void {
    const { state, attitude: a, flow } = this;
    const alongMs = state.vxMs - state.windXMs;
    const acrossMs = state.vyMs - state.windYMs;
    const downMs = state.windUpMs - state.climbMs;
    const u = a.alongX * alongMs + a.acrossX * acrossMs + a.downX * downMs;
    const v = a.alongY * alongMs + a.acrossY * acrossMs + a.downY * downMs;
    const w = a.alongZ * alongMs + a.acrossZ * acrossMs + a.downZ * downMs;
    const chordwiseMs = Math.sqrt(u * u + w * w);
    const tasMs = Math.sqrt(u * u + v * v + w * w);
    // In all but still air the angles are noise.
    const hasFlow = chordwiseMs > 0.1;
    flow.sinAlpha = hasFlow ? w / chordwiseMs : 0;
    flow.cosAlpha = hasFlow ? u / chordwiseMs : 1;
    flow.sinBeta = tasMs > 0.1 ? v / tasMs : 0;
    state.alphaRad = hasFlow ? Math.atan2(w, u) : 0;
    state.betaRad = Math.asin(flow.sinBeta);
    state.tasMs = tasMs;
    state.mach = tasMs / state.soundSpeedMs;
    state.dynamicPressurePa = 0.5 * state.densityKgM3 * tasMs * tasMs;
    state.iasMs = tasMs * Math.sqrt(state.densityKgM3 / SEA_LEVEL.densityKgM3);
    state.groundSpeedMs = Math.sqrt(state.vxMs * state.vxMs + state.vyMs * state.vyMs);

    const { mainBehindM, trackM, heightM } = this.aircraft.gear;
    const dropM = a.downZ * heightM - a.downX * mainBehindM + (Math.abs(a.downY) * trackM) / 2;
    const radioHeightM = state.altM - state.groundElevationM - dropM;
    state.radioHeightM = radioHeightM > 0 ? radioHeightM : 0;
  }

  /** Sets `loads` to those of the air and the engines. */
  computeAirLoads(): void {
    const { flapPosition } = this.state;
    const { ice } = this.failures;
    if (flapPosition !== this.configuredFlaps || ice !== this.configuredIce) {
      configure(this.derivatives, this.aircraft, flapPosition, ice);
      this.configuredFlaps = flapPosition;
      this.configuredIce = ice;
    }
    computeCoefficients(this);
    this.amendCoefficients(this.coefficients);
    setAerodynamicLoads(this);
    addThrustLoads(this);
  }

  runEngines(): void {
    const { state, controls, failures, leftEngines: left, rightEngines: right } = this;
    left.step(this, controls.throttleLeft, failures.engineLeft, controls.featherLeft);
    right.step(this, controls.throttleRight, failures.engineRight, controls.featherRight);
    state.powerLeft = left.power;
    state.powerRight = right.power;
    state.thrustLeftN = left.thrustN;
    state.thrustRightN = right.thrustN;
    state.rpmLeft = left.rpm;
    state.rpmRight = right.rpm;
  }

  private moveSurfaces(): void {
    const { state, controls } = this;
    const { travelDeg, gear } = this.aircraft;
    state.elevatorRad =
      (controls.elevator * travelDeg.elevator + controls.trim * travelDeg.trim) * RAD_PER_DEG;
    state.aileronRad = controls.aileron * travelDeg.aileron * RAD_PER_DEG;
    state.rudderRad = controls.rudder * travelDeg.rudder * RAD_PER_DEG;
    state.steeringRad = controls.rudder * steeringTravelRad(state.groundSpeedMs);
    state.flapPosition = moveToward(state.flapPosition, controls.flaps, STEP_S / FLAP_TRAVEL_S);
    // A squat switch keeps the gear down while it carries the aircraft.
    const gearWanted = controls.gear >= 0.5 || state.onGround || !gear.retractable ? 1 : 0;
    state.gearPosition = moveToward(state.gearPosition, gearWanted, STEP_S / GEAR_TRAVEL_S);
  }
}
