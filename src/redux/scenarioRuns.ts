import { scenarioRunSchema } from '../services/labs/scenarios/scenarioRun';
import { createStoredCollection } from './stored';

/** Newest first. */
export const scenarioRuns = createStoredCollection(
  { name: 'scenarioRuns', label: 'scenario run', schema: scenarioRunSchema },
  (a, b) => Date.parse(b.startedAt) - Date.parse(a.startedAt),
);
