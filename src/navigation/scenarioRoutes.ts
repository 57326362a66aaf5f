import { ScenarioRunScreen } from '../screens/labs/scenarios/ScenarioRunScreen';
import { ScenariosScreen } from '../screens/labs/scenarios/ScenariosScreen';

export const scenarioRoutes = {
  Scenarios: { screen: ScenariosScreen, linking: 'labs/scenarios' },
  ScenarioRun: { screen: ScenarioRunScreen, linking: 'labs/scenarios/:id' },
};
