import type { AircraftChoice } from '../../../redux/aircraftChoice';
import type { AppStore } from '../../../redux/store';
import { LIGHT_TWIN } from '../../../services/flight/lightTwin';
import { aircraftEntrant, type Entrant } from '../../../services/labs/scenarios/scenarioFlight';

export const entrantFor: (store: AppStore, choice: AircraftChoice) => Promise<Entrant> = async () =>
  aircraftEntrant(LIGHT_TWIN);
