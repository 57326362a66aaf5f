import { scenarioRuns } from './scenarioRuns';

export const scenarioSlices = [scenarioRuns] as const;
