import type { Aircraft } from '../../services/flight/aircraft';
import { LIGHT_TWIN } from '../../services/flight/lightTwin';

/** The aircraft for `state.aircraftChoice`. A new object restarts the flight. */
export const useChosenAircraft = (): Aircraft => LIGHT_TWIN;
