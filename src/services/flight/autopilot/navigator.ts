import {
  GLIDE_PATH_RAD,
  GLIDESLOPE_RAD_PER_DOT,
  LOCALIZER_RAD_PER_DOT,
  LOCALIZER_X_M,
} from '../../airport/ils';
import { GLIDE_PATH_ORIGIN_X_M } from '../../airport/runway';
import { CYCLE_S, type Sensors } from './plant';

/** Turns the needles' angles into metres, with the DME and the distances on the approach chart. */
export class Navigator {
  /** Negative past the threshold. */
  toThresholdM = 0;
  rightOfCourseM = 0;
  abovePathM = 0;

  reset(state: Sensors): void {
    // Past the glide path's origin the glideslope is flagged, and the DME counts up again.
    this.toThresholdM = state.glideslopeValid ? 0 : -2 * GLIDE_PATH_ORIGIN_X_M - state.dmeM;
    this.update(state);
  }

  update(state: Sensors): void {
    const aboveRad = state.glideslopeDots * GLIDESLOPE_RAD_PER_DOT;
    if (state.glideslopeValid && state.dmeM > 0) {
      const slantM = state.dmeM + GLIDE_PATH_ORIGIN_X_M;
      this.toThresholdM = slantM * Math.cos(GLIDE_PATH_RAD + aboveRad) - GLIDE_PATH_ORIGIN_X_M;
    } else {
      this.toThresholdM -= state.vxMs * CYCLE_S;
    }
    this.abovePathM = aboveRad * (this.toThresholdM + GLIDE_PATH_ORIGIN_X_M);
    this.rightOfCourseM =
      state.localizerDots * LOCALIZER_RAD_PER_DOT * (this.toThresholdM + LOCALIZER_X_M);
  }
}
