import type { Aircraft, Derivatives } from '../aircraft';
import type { Controls } from '../controls';
import { STEP_S, type FlightState } from '../state';

/** The autopilot computes at 60 Hz. */
export const STEPS_PER_CYCLE = 4;
export const CYCLE_S = STEPS_PER_CYCLE * STEP_S;

/** What the aircraft's instruments can tell: not where it truly is, nor the wind. */
export type Sensors = Readonly<
  Omit<FlightState, 'xM' | 'yM' | 'groundElevationM' | 'windXMs' | 'windYMs' | 'windUpMs'>
>;

/** All that the autopilot knows and can move. Its gains follow from the aircraft's data. */
export interface Plant {
  readonly aircraft: Aircraft;
  readonly derivatives: Readonly<Derivatives>;
  readonly state: Sensors;
  readonly controls: Controls;
}

// These two stay above zero, so that gains are finite at rest.

export const airspeedMs = ({ tasMs }: Sensors): number => (tasMs > 5 ? tasMs : 5);

/** Dynamic pressure times wing area. */
export const wingForceN = ({ aircraft, state }: Plant): number =>
  Math.max(state.dynamicPressurePa, 20) * aircraft.wing.areaM2;
