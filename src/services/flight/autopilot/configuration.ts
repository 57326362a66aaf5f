import { M_PER_NM, MS_PER_KT } from '../../../utils/units';
import { FLAP_DETENTS } from '../controls';
import type { AutopilotModes } from './modes';
import type { Plant } from './plant';

const [, APPROACH_FLAPS, LANDING_FLAPS] = FLAP_DETENTS;
/** The flaps' limiting speeds, as multiples of the approach speed. */
const APPROACH_FLAPS_LIMIT = 1.7;
const LANDING_FLAPS_LIMIT = 1.4;
const APPROACH_FLAPS_DME_M = 8 * M_PER_NM;
const LANDING_FLAPS_DME_M = 4 * M_PER_NM;
/** Below this the gear must be down, and the flaps are not raised. */
const SHORT_FINAL_HEIGHT_M = 100;
const ENGINE_OUT_POWER_GAP = 0.3;

/** Moves the flap and gear handles once each, so that the pilot may move them again. */
export class Configuration {
  private flapsSet = 0;
  private isGearSet = false;
  private isOnOneEngine = false;

  constructor(private readonly plant: Plant) {}

  reset(): void {
    this.flapsSet = this.plant.controls.flaps;
    this.isOnOneEngine = false;
    this.isGearSet = this.plant.controls.gear >= 0.5;
  }

  update({ lateral, vertical }: AutopilotModes): void {
    const { aircraft, state, controls } = this.plant;
    if (vertical === 'GA') return this.cleanUp();
    const isDescending = vertical === 'GS';
    const isInbound = lateral === 'LOC' && state.glideslopeValid === 1;
    const isClose = (isDescending || isInbound) && state.dmeM < LANDING_FLAPS_DME_M;
    const speedRatio = state.iasMs / (aircraft.approachKt * MS_PER_KT);

    const isLow = state.radioHeightM < SHORT_FINAL_HEIGHT_M;
    if ((isDescending || isClose) && (!this.isGearSet || isLow)) {
      controls.gear = 1;
      this.isGearSet = true;
    }
    if (Math.abs(state.powerLeft - state.powerRight) > ENGINE_OUT_POWER_GAP && !isLow) {
      // A twin flies a one-engine approach with approach flaps, and so faster.
      controls.flaps = Math.min(controls.flaps, APPROACH_FLAPS);
      this.isOnOneEngine = true;
    }
    const isOnApproach = isDescending || (isInbound && state.dmeM < APPROACH_FLAPS_DME_M);
    if (isOnApproach && speedRatio < APPROACH_FLAPS_LIMIT) this.lowerFlaps(APPROACH_FLAPS);
    const isReady = isDescending && isClose && !this.isOnOneEngine;
    if (isReady && speedRatio < LANDING_FLAPS_LIMIT) this.lowerFlaps(LANDING_FLAPS);
  }

  private lowerFlaps(detent: number): void {
    if (this.flapsSet >= detent) return;
    this.flapsSet = detent;
    this.plant.controls.flaps = Math.max(this.plant.controls.flaps, detent);
  }

  /** Approach flaps at once, and the rest with a positive climb. */
  private cleanUp(): void {
    const { state, controls } = this.plant;
    controls.flaps = Math.min(controls.flaps, state.radioHeightM > 150 ? 0 : APPROACH_FLAPS);
    if (state.climbMs > 0 && state.radioHeightM > 15) controls.gear = 0;
    this.reset();
  }
}
