import { lerp } from '../../../utils/math';
import { MS_PER_KT } from '../../../utils/units';
import { moveToward } from '../controls';
import { Autothrottle } from './autothrottle';
import { Configuration } from './configuration';
import {
  alignedShare,
  flareMs2,
  followPathMs2,
  goAroundMs2,
  holdAltitudeMs2,
  holdTrackMs2,
  interceptTrackRad,
  leastFlarePitchRad,
  levelOffAltM,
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
const SLOW_SPEED_RATIO = 0.92;
/** Throttle travel per second. */
const FLARE_RETARD_PER_S = 0.12;
const BRISK_PER_S = 0.7;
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
    this.heldAltM = levelOffAltM(state);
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
    if (modes.vertical !== 'ALT') this.heldAltM = levelOffAltM(state);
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

  /** A headwind dies away near the ground, and then the flare needs the power left on. */
  private get isSlow(): boolean {
    return this.plant.state.iasMs < SLOW_SPEED_RATIO * this.targetSpeedMs;
  }

  private flyVertically(): void {
    const { pitch } = this;
    const { state } = this.plant;
    switch (this.modes.vertical) {
      case 'GS':
        return pitch.accelerate(followPathMs2(state, this.navigator.abovePathM));
      case 'FLARE':
        return pitch.accelerate(flareMs2(state), leastFlarePitchRad(state));
      case 'GA':
        return pitch.accelerate(goAroundMs2(state, this.targetSpeedMs));
      default:
        return pitch.accelerate(holdAltitudeMs2(state, this.heldAltM));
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
    else this.lateral.align(alignedShare(state));
  }

  private setThrust(): void {
    const { thrust } = this.modes;
    if (thrust === 'SPEED') this.throttle.holdSpeed(this.targetSpeedMs);
    else if (thrust === 'CLIMB') this.throttle.moveTo(1, BRISK_PER_S);
    else this.throttle.moveTo(0, this.isSlow ? 0 : FLARE_RETARD_PER_S);
  }

  private rollOut(): void {
    const { state, controls } = this.plant;
    this.throttle.moveTo(0, BRISK_PER_S);
    this.pitch.lowerNose();
    this.lateral.steer(rolloutHeadingRad(state, this.navigator.rightOfCourseM));
    if (state.noseWheelOnGround) {
      controls.brake = moveToward(controls.brake, AUTOBRAKE, AUTOBRAKE_PER_S * CYCLE_S);
    }
  }
}
