import { clamp } from '../../../utils/math';
import { GRAVITY_MS2 } from '../../../utils/units';
import { moveToward } from '../controls';
import { runningThrustN } from '../engines';
import { airspeedMs, CYCLE_S, type Plant } from './plant';

const LEVER_TRAVEL_PER_S = 0.25;
/** Airspeed is trusted over this time, and the accelerometers within it, so gusts move no lever. */
const SPEED_BLEND_S = 2.5;
const SPEED_GAIN_PER_S = 0.25;
/** As a pilot does, it adds speed once the needle swings more than gusts of 10 kt swing it. */
const TOLERATED_ROUGHNESS_MS = 1.2;
const ROUGHNESS_LAG_S = 15;
const GUST_MARGIN = 4;
const MOST_ACCELERATION_MS2 = 0.6;

export class Autothrottle {
  private lever = 0;
  private speedMs = 0;
  private roughnessMs = 0;

  constructor(private readonly plant: Plant) {}

  reset(): void {
    const { state, controls } = this.plant;
    this.lever = (controls.throttleLeft + controls.throttleRight) / 2;
    this.speedMs = state.iasMs;
    this.roughnessMs = 0;
  }

  holdSpeed(iasMs: number): void {
    const { aircraft, state } = this.plant;
    const alongMs2 =
      GRAVITY_MS2 *
      (state.axialG * Math.cos(state.alphaRad) -
        state.normalG * Math.sin(state.alphaRad) -
        state.climbMs / airspeedMs(state));
    this.speedMs += (alongMs2 + (state.iasMs - this.speedMs) / SPEED_BLEND_S) * CYCLE_S;
    const gustMs = Math.abs(state.iasMs - this.speedMs);
    this.roughnessMs += ((gustMs - this.roughnessMs) * CYCLE_S) / ROUGHNESS_LAG_S;
    const marginMs = GUST_MARGIN * Math.max(this.roughnessMs - TOLERATED_ROUGHNESS_MS, 0);
    const wantedMs2 = clamp(
      SPEED_GAIN_PER_S * (iasMs + marginMs - this.speedMs),
      -MOST_ACCELERATION_MS2,
      2 * MOST_ACCELERATION_MS2,
    );
    const fullThrustN = aircraft.engineMounts.length * runningThrustN(aircraft, 1, state);
    const shortfall = ((wantedMs2 - alongMs2) * aircraft.massKg) / Math.max(fullThrustN, 1);
    const responseS = 0.6 + 1.5 * aircraft.engine.lagS;
    this.moveTo(this.lever + (shortfall * CYCLE_S) / responseS, LEVER_TRAVEL_PER_S);
  }

  moveTo(lever: number, travelPerS: number): void {
    const { controls } = this.plant;
    this.lever = moveToward(this.lever, clamp(lever, 0, 1), travelPerS * CYCLE_S);
    controls.throttleLeft = controls.throttleRight = this.lever;
  }
}
