import type { AircraftChoice } from '../../../redux/aircraftChoice';
import { selectDesignAircraft } from '../../../redux/designAircraft';
import { selectScript } from '../../../redux/scripts';
import { openScriptWorld } from '../../../redux/scriptWorld';
import type { AppStore } from '../../../redux/store';
import { LIGHT_TWIN } from '../../../services/flight/lightTwin';
import { aircraftEntrant, type Entrant } from '../../../services/labs/scenarios/scenarioFlight';
import { scriptEntrant } from '../../../services/labs/scenarios/scriptEntrant';

/** Rejects, saying why, if the choice can no longer fly. */
export async function entrantFor(store: AppStore, choice: AircraftChoice): Promise<Entrant> {
  if (choice.kind === 'twin') return aircraftEntrant(LIGHT_TWIN);
  if (choice.kind === 'design') {
    const { aircraft, fault } = selectDesignAircraft(store.getState(), choice);
    if (!aircraft) throw new Error(fault);
    return aircraftEntrant(aircraft);
  }
  const script = selectScript(store.getState(), choice.scriptId);
  if (!script) throw new Error('That script has been deleted. Choose another aircraft.');
  return scriptEntrant(script, await openScriptWorld(store));
}
