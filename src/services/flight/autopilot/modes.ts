import { M_PER_FT } from '../../../utils/units';
import { FULL_SCALE_DOTS, GLIDE_PATH_RAD } from '../../airport/ils';
import { RUNWAY_LENGTH_M, RUNWAY_WIDTH_M, THRESHOLD_ELEVATION_M } from '../../airport/runway';
import type { Navigator } from './navigator';
import type { Sensors } from './plant';

/** What the annunciator shows. Each mode is empty while the autopilot is off. */
export interface AutopilotModes {
  engaged: boolean;
  /** In HDG the localizer is armed. */
  lateral: '' | 'HDG' | 'LOC' | 'ALIGN' | 'ROLLOUT';
  /** In ALT the glideslope is armed. GA is a go-around from an approach that cannot be landed. */
  vertical: '' | 'ALT' | 'GS' | 'FLARE' | 'GA';
  thrust: '' | 'SPEED' | 'RETARD' | 'CLIMB';
}

export const OFF: AutopilotModes = { engaged: false, lateral: '', vertical: '', thrust: '' };
export const ARMED: AutopilotModes = {
  engaged: true,
  lateral: 'HDG',
  vertical: 'ALT',
  thrust: 'SPEED',
};
const ROLLING_OUT: AutopilotModes = {
  engaged: true,
  lateral: 'ROLLOUT',
  vertical: '',
  thrust: 'RETARD',
};
const GOING_AROUND: AutopilotModes = {
  engaged: true,
  lateral: 'HDG',
  vertical: 'GA',
  thrust: 'CLIMB',
};

export const ALIGN_HEIGHT_M = 12;
export const FLARE_HEIGHT_M = 6;
const RETARD_HEIGHT_M = 3;
const GO_AROUND_ALT_M = THRESHOLD_ELEVATION_M + 2000 * M_PER_FT;
/** The descent starts this long before the path is reached, to round the corner. */
const CAPTURE_LEAD_S = 1.5;
const DECISION_HEIGHT_M = 50 * M_PER_FT;
const LEAST_RUNWAY_LEFT_M = 1200;
const MOST_OFFSET_M = RUNWAY_WIDTH_M / 3;
const DRIFT_LEAD_S = 2;
const AIRBORNE_AGAIN_M = 1;

function hasRoomToLand(state: Sensors, { toThresholdM }: Navigator): boolean {
  const touchdownM = state.radioHeightM / GLIDE_PATH_RAD - toThresholdM;
  return touchdownM < RUNWAY_LENGTH_M - LEAST_RUNWAY_LEFT_M;
}

/** Over the runway the glideslope is flagged, and the descent goes on at the same angle. */
function hasReachedPath(state: Sensors, navigator: Navigator): boolean {
  if (!state.glideslopeValid) return hasRoomToLand(state, navigator);
  return navigator.abovePathM > -CAPTURE_LEAD_S * state.vxMs * GLIDE_PATH_RAD;
}

function mustGoAround(state: Sensors, navigator: Navigator): boolean {
  if (!state.localizerValid) return true;
  if (navigator.toThresholdM < 0 && !hasRoomToLand(state, navigator)) return true;
  if (state.radioHeightM > DECISION_HEIGHT_M) return false;
  const comingOffsetM = Math.abs(navigator.rightOfCourseM + DRIFT_LEAD_S * state.vyMs);
  return comingOffsetM > MOST_OFFSET_M || state.gearPosition < 1;
}

function changeLandingModes(modes: AutopilotModes, state: Sensors, navigator: Navigator): void {
  if (modes.vertical === 'GS' && mustGoAround(state, navigator)) {
    Object.assign(modes, GOING_AROUND);
    return;
  }
  if (state.radioHeightM < ALIGN_HEIGHT_M) modes.lateral = 'ALIGN';
  if (state.radioHeightM < FLARE_HEIGHT_M) modes.vertical = 'FLARE';
  if (state.radioHeightM < RETARD_HEIGHT_M) modes.thrust = 'RETARD';
}

export function changeModes(modes: AutopilotModes, state: Sensors, navigator: Navigator): void {
  if (state.onGround) {
    if (modes.lateral !== 'ROLLOUT') Object.assign(modes, ROLLING_OUT);
    return;
  }
  if (modes.lateral === 'ROLLOUT') {
    if (state.radioHeightM > AIRBORNE_AGAIN_M) Object.assign(modes, ARMED);
    return;
  }
  if (modes.vertical === 'GA') {
    if (state.altM > GO_AROUND_ALT_M) Object.assign(modes, ARMED);
    return;
  }
  if (modes.vertical === 'ALT') {
    const isNeedleAlive = state.localizerValid && Math.abs(state.localizerDots) < FULL_SCALE_DOTS;
    modes.lateral = isNeedleAlive && state.vxMs > 0 ? 'LOC' : 'HDG';
    if (modes.lateral === 'HDG' || !hasReachedPath(state, navigator)) return;
    modes.vertical = 'GS';
  }
  changeLandingModes(modes, state, navigator);
}
