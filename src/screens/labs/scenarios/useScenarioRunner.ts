import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { AircraftChoice } from '../../../redux/aircraftChoice';
import { useAppStore } from '../../../redux/hooks';
import { scenarioRuns } from '../../../redux/scenarioRuns';
import { ScenarioFlight } from '../../../services/labs/scenarios/scenarioFlight';
import type { ScenarioName, ScenarioResult } from '../../../services/labs/scenarios/scenarioRun';
import { messageOf } from '../../../utils/errors';
import { newId } from '../../../utils/random';
import { entrantFor } from './entrantFor';

export interface RunInProgress {
  scenario: ScenarioName;
  timeFactor: number;
  flight: ScenarioFlight;
  save(result: ScenarioResult): void;
  fail(error: unknown): void;
  stop(): void;
}

interface RunnerState {
  starting?: boolean;
  run?: RunInProgress;
  error?: string;
}

/** Starts runs one at a time, saves each that ends, and opens it. */
export function useScenarioRunner() {
  const store = useAppStore();
  const navigation = useNavigation();
  const [state, setState] = useState<RunnerState>({});
  const flight = state.run?.flight;
  useEffect(() => () => flight?.close(), [flight]);

  const stop = () => setState({});
  const fail = (error: unknown) => setState({ error: `No result. ${messageOf(error)}` });

  async function begin(scenario: ScenarioName, choice: AircraftChoice, timeFactor: number) {
    const startedAt = new Date().toISOString();
    const entrant = await entrantFor(store, choice);
    function save(result: ScenarioResult) {
      const id = newId();
      const aircraftRef = entrant.name;
      store.dispatch(scenarioRuns.saved({ ...result, id, aircraftRef, timeFactor, startedAt }));
      stop();
      navigation.navigate('ScenarioRun', { id });
    }
    const flight = new ScenarioFlight(scenario, entrant);
    setState({ run: { scenario, timeFactor, flight, save, fail, stop } });
  }

  function start(scenario: ScenarioName, choice: AircraftChoice, timeFactor: number) {
    setState({ starting: true });
    begin(scenario, choice, timeFactor).catch(fail);
  }

  return { ...state, start };
}
