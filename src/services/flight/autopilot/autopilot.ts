import { clamp, lerp, smoothstep } from '../../../utils/math';
import { MS_PER_KT } from '../../../utils/units';
import { moveToward } from '../controls';
import { Autothrottle } from './autothrottle';
import { Configuration } from './configuration';
import { G } from './gains';
import {
  climbAtMs2,
  flareMs2,
  followPathMs2,
  holdAltitudeMs2,
  holdTrackMs2,
  interceptTrackRad,
  mostBankRad,
  rolloutHeadingRad,
} from './guidance';
import { LateralChannel } from './lateralChannel';
import { ARMED, changeModes, OFF } from './modes';
import { Navigator } from './navigator';
import { PitchChannel } from './pitchChannel';
import { CYCLE_S, STEPS_PER_CYCLE, type Plant } from './plant';

/** With the flaps up it flies this much faster than the approach speed. */
const CLEAN_SPEED_RATIO = 1.25;
const LEAST_PITCH_RAD = -0.25;
const AUTOBRAKE = 0.6;
const AUTOBRAKE_PER_S = 0.4;

/** Couples the aircraft to the ILS and lands it, moving only the pilot's controls. */
export class Autopilot {
  readonly modes = { ...OFF };
  private readonly navigator = new Navigator();
  private readonly pitch: PitchChannel;
  private readonly lateral: LateralChannel;
  private readonly throttle: Autothrottle;
  private readonly configuration: Configuration;
  private stepsToCycle = 0;
  private heldAltM = 0;
  private heldTrackRad = 0;

  constructor(private readonly plant: Plant) {
    this.pitch = new PitchChannel(plant);
    this.lateral = new LateralChannel(plant);
    this.throttle = new Autothrottle(plant);
    this.configuration = new Configuration(plant);
  }

  engage(): void {
    const { state } = this.plant;
    this.navigator.reset(state);
    this.pitch.reset();
    this.lateral.reset();
    this.throttle.reset();
    this.configuration.reset();
    this.stepsToCycle = 0;
    this.heldAltM = state.altM;
    this.heldTrackRad = Math.atan2(state.vyMs, state.vxMs);
    changeModes(Object.assign(this.modes, ARMED), state, this.navigator);
  }

  disconnect(): void {
    this.pitch.handOver();
    if (this.plant.state.groundSpeedMs > 1) this.plant.controls.brake = 0;
    Object.assign(this.modes, OFF);
  }

  /** Call on every step while engaged. */
  fly(): void {
    if (this.stepsToCycle-- === 0) {
      this.stepsToCycle = STEPS_PER_CYCLE - 1;
      this.cycle();
    }
    const { controls } = this.plant;
    controls.elevator = this.pitch.elevator;
    controls.aileron = this.lateral.aileron;
    controls.rudder = this.lateral.rudder;
  }

  private cycle(): void {
    const { modes, navigator } = this;
    const { state } = this.plant;
    navigator.update(state);
    changeModes(modes, state, navigator);
    if (modes.vertical !== 'ALT') this.heldAltM = state.altM;
    if (modes.lateral !== 'HDG') this.heldTrackRad = 0;
    if (modes.lateral === 'ROLLOUT') return this.rollOut();
    this.flyVertically();
    this.flyLaterally();
    this.setThrust();
    this.configuration.update(modes);
  }

  private get targetSpeedMs(): number {
    const { aircraft, state } = this.plant;
    return aircraft.approachKt * MS_PER_KT * lerp(CLEAN_SPEED_RATIO, 1, state.flapPosition);
  }

  private flyVertically(): void {
    const { state } = this.plant;
    switch (this.modes.vertical) {
      case 'GS':
        return this.pitch.accelerate(
          followPathMs2(state, this.navigator.abovePathM),
          LEAST_PITCH_RAD,
        );
      case 'FLARE':
        // The floor under the pitch rises as the ground nears, so that the mains touch first.
        return this.pitch.accelerate(
          flareMs2(state),
          G.minPitch - G.minPitchSlope * state.radioHeightM,
        );
      case 'GA': {
        const climbMs = clamp(4 + 0.3 * (state.iasMs - this.targetSpeedMs), 0, 8);
        return this.pitch.accelerate(climbAtMs2(state, climbMs), LEAST_PITCH_RAD);
      }
      default:
        return this.pitch.accelerate(holdAltitudeMs2(state, this.heldAltM), LEAST_PITCH_RAD);
    }
  }

  private flyLaterally(): void {
    const { modes, navigator } = this;
    const { state } = this.plant;
    const seeksCourse = state.localizerValid && modes.vertical !== 'GA';
    const trackRad = seeksCourse
      ? interceptTrackRad(state, navigator.rightOfCourseM)
      : this.heldTrackRad;
    this.lateral.accelerate(holdTrackMs2(state, trackRad), mostBankRad(state));
    if (modes.lateral !== 'ALIGN') this.lateral.coordinate();
    else this.lateral.align(smoothstep(G.alignHeight, G.alignEnd, state.radioHeightM));
  }

  private setThrust(): void {
    const { thrust } = this.modes;
    if (thrust === 'SPEED') this.throttle.holdSpeed(this.targetSpeedMs);
    else if (thrust === 'CLIMB') this.throttle.moveTo(1, 0.5);
    else this.throttle.moveTo(0, G.retardRate);
  }

  private rollOut(): void {
    const { state, controls } = this.plant;
    this.throttle.moveTo(0, 1);
    this.pitch.lowerNose();
    this.lateral.steer(rolloutHeadingRad(state, this.navigator.rightOfCourseM));
    if (state.noseWheelOnGround) {
      controls.brake = moveToward(controls.brake, AUTOBRAKE, AUTOBRAKE_PER_S * CYCLE_S);
    }
  }
}
