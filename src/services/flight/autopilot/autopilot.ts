import { clamp, lerp, smoothstep, wrapRad } from '../../../utils/math';
import { M_PER_NM, MS_PER_KT, RAD_PER_DEG } from '../../../utils/units';
import { FULL_SCALE_DOTS, GLIDE_PATH_RAD } from '../../airport/ils';
import { FLAP_DETENTS, moveToward } from '../controls';
import { Autothrottle } from './autothrottle';
import { G } from './gains';
import { LateralChannel } from './lateralChannel';
import { Navigator } from './navigator';
import { PitchChannel } from './pitchChannel';
import { CYCLE_S, STEPS_PER_CYCLE, type Plant } from './plant';

/** What the annunciator shows. Each mode is empty while the autopilot is off. */
export interface AutopilotModes {
  engaged: boolean;
  /** In HDG the localizer is armed. */
  lateral: '' | 'HDG' | 'LOC' | 'ALIGN' | 'ROLLOUT';
  /** In ALT the glideslope is armed. GA is a go-around from an approach that cannot be landed. */
  vertical: '' | 'ALT' | 'GS' | 'FLARE' | 'GA';
  thrust: '' | 'SPEED' | 'RETARD' | 'CLIMB';
}

const INTERCEPT_RAD = 30 * RAD_PER_DEG;
const CLEAN_SPEED_RATIO = 1.25;

/** Couples the aircraft to the ILS, and lands it. */
export class Autopilot {
  readonly modes: AutopilotModes = { engaged: false, lateral: '', vertical: '', thrust: '' };
  private readonly navigator = new Navigator();
  private readonly pitch: PitchChannel;
  private readonly lateral: LateralChannel;
  private readonly throttle: Autothrottle;
  private stepsToCycle = 0;
  private heldAltM = 0;
  private heldTrackRad = 0;
  private rolloutPitchRad = 0;
  private stage = 0;

  constructor(private readonly plant: Plant) {
    this.pitch = new PitchChannel(plant);
    this.lateral = new LateralChannel(plant);
    this.throttle = new Autothrottle(plant);
  }

  engage(): void {
    const { state } = this.plant;
    Object.assign(this.modes, { engaged: true, lateral: 'HDG', vertical: 'ALT', thrust: 'SPEED' });
    this.navigator.reset(state);
    this.pitch.reset();
    this.lateral.reset();
    this.throttle.reset();
    this.stepsToCycle = this.stage = 0;
    this.heldAltM = state.altM;
    this.heldTrackRad = Math.atan2(state.vyMs, state.vxMs);
    this.changeModes();
  }

  disconnect(): void {
    this.pitch.handOver();
    if (this.plant.state.groundSpeedMs > 1) this.plant.controls.brake = 0;
    Object.assign(this.modes, { engaged: false, lateral: '', vertical: '', thrust: '' });
  }

  /** Call on every step while engaged. */
  fly(): void {
    if (this.stepsToCycle-- === 0) {
      this.stepsToCycle = STEPS_PER_CYCLE - 1;
      this.navigator.update(this.plant.state);
      this.changeModes();
      if (this.modes.lateral === 'ROLLOUT') this.rollOut();
      else this.approach();
    }
    const { controls } = this.plant;
    controls.elevator = this.pitch.elevator;
    controls.aileron = this.lateral.aileron;
    controls.rudder = this.lateral.rudder;
  }

  private changeModes(): void {
    const { modes, navigator } = this;
    const { state } = this.plant;
    if (modes.lateral === 'ROLLOUT') return;
    if (state.onGround) {
      Object.assign(modes, { lateral: 'ROLLOUT', vertical: '', thrust: 'RETARD' });
      this.rolloutPitchRad = state.pitchRad;
      return;
    }
    if (
      modes.lateral === 'HDG' &&
      state.localizerValid &&
      Math.abs(state.localizerDots) < FULL_SCALE_DOTS
    )
      modes.lateral = 'LOC';
    if (
      modes.vertical === 'ALT' &&
      modes.lateral === 'LOC' &&
      state.glideslopeValid &&
      navigator.abovePathM > -4
    )
      modes.vertical = 'GS';
    if (modes.vertical === 'GS' && state.radioHeightM < G.alignHeight) modes.lateral = 'ALIGN';
    if (modes.vertical === 'GS' && state.radioHeightM < G.flareHeight) modes.vertical = 'FLARE';
    if (modes.vertical === 'FLARE' && state.radioHeightM < G.retardHeight) modes.thrust = 'RETARD';
  }

  private approach(): void {
    const { modes, navigator } = this;
    const { aircraft, state, controls } = this.plant;
    const slope = Math.tan(GLIDE_PATH_RAD);
    const heightM = state.radioHeightM;
    if (modes.vertical === 'FLARE') {
      const perM = (slope - G.touchSlope) / G.flareHeight;
      const climbMs = -state.groundSpeedMs * (G.touchSlope + perM * heightM);
      const upMs2 =
        G.flareClimbGain * (climbMs - state.climbMs) - state.groundSpeedMs * perM * state.climbMs;
      this.pitch.accelerate(clamp(upMs2, -2, 3), G.minPitch - 0.03 * heightM);
    } else {
      const climbMs =
        modes.vertical === 'GS'
          ? -state.vxMs * slope - clamp(G.pathGain * navigator.abovePathM, -2.5, 2.5)
          : clamp(G.pathGain * (this.heldAltM - state.altM), -2.5, 2.5);
      this.pitch.accelerate(clamp(G.climbGain * (climbMs - state.climbMs), -1.5, 1.5), -0.25);
    }

    const speedMs = Math.max(state.groundSpeedMs, 5);
    const wantedRad = state.localizerValid
      ? clamp((-G.courseGain * navigator.rightOfCourseM) / speedMs, -INTERCEPT_RAD, INTERCEPT_RAD)
      : this.heldTrackRad;
    const rightMs2 =
      G.driftGain * speedMs * wrapRad(wantedRad - Math.atan2(state.vyMs, state.vxMs));
    const mostBankRad = lerp(5, 22, smoothstep(0, 60, heightM)) * RAD_PER_DEG;
    const alignment =
      modes.lateral === 'ALIGN'
        ? Math.max(smoothstep(G.alignHeight, G.alignEnd, heightM), 1e-3)
        : 0;
    this.lateral.accelerate(rightMs2, mostBankRad, alignment);

    if (modes.thrust === 'RETARD') this.throttle.moveTo(0, G.retardRate);
    else
      this.throttle.holdSpeed(
        aircraft.approachKt * MS_PER_KT * lerp(CLEAN_SPEED_RATIO, 1, state.flapPosition),
      );

    if (this.stage === 0 && modes.vertical === 'GS') {
      this.stage = 1;
      controls.gear = 1;
      controls.flaps = Math.max(controls.flaps, FLAP_DETENTS[1]);
    }
    if (this.stage === 1 && state.dmeM < 4 * M_PER_NM) {
      this.stage = 2;
      controls.flaps = 1;
    }
  }

  private rollOut(): void {
    const { state, controls } = this.plant;
    this.throttle.moveTo(0, 1);
    this.rolloutPitchRad = Math.max(this.rolloutPitchRad - 0.04 * CYCLE_S, -0.03);
    this.pitch.lowerNose(this.rolloutPitchRad);
    const driftMs = 0.5 * this.navigator.rightOfCourseM + 0.6 * state.vyMs;
    this.lateral.steer(clamp(-driftMs / Math.max(state.groundSpeedMs, 10), -0.1, 0.1));
    if (state.noseWheelOnGround) controls.brake = moveToward(controls.brake, 0.6, 0.4 * CYCLE_S);
  }
}
