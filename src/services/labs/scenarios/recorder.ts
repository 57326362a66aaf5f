import { MS_PER_KT, RAD_PER_DEG } from '../../../utils/units';
import type { Flight } from '../../flight/flight';
import { STEPS_PER_S } from '../../flight/state';
import type { Sample } from './scenarioRun';

const MAX_SAMPLES = 500;

/** Adding zero turns -0, which JSON would not keep, into 0. */
const rounded = (value: number, scale = 100) => Math.round(value * scale) / scale + 0;

/** Samples a flight at 10 Hz, and at half the rate each time that it would keep too many. */
export class Recorder {
  samples: Sample[] = [];
  private stepsApart = STEPS_PER_S / 10;

  constructor(private readonly flight: Flight) {
    this.record();
  }

  follow(): void {
    if (this.flight.steps % this.stepsApart !== 0) return;
    this.record();
    if (this.samples.length < MAX_SAMPLES) return;
    this.samples = this.samples.filter((_, i) => i % 2 === 0);
    this.stepsApart *= 2;
  }

  /** Adds the last instant, wherever it falls. */
  finish(): void {
    if (this.samples.at(-1)?.t !== rounded(this.flight.state.timeS, 1000)) this.record();
  }

  private record(): void {
    const { state } = this.flight;
    this.samples.push({
      t: rounded(state.timeS, 1000),
      altM: rounded(state.altM),
      iasKt: rounded(state.iasMs / MS_PER_KT),
      aoaDeg: rounded(state.alphaRad / RAD_PER_DEG),
      g: rounded(state.normalG, 1000),
      yawDeg: rounded(state.yawRad / RAD_PER_DEG),
    });
  }
}
