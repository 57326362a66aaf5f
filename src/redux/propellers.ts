import { propellerSchema } from '../services/labs/propeller/propellerDesign';
import { byName, createStoredCollection } from './stored';

export const propellers = createStoredCollection(
  { name: 'propellers', label: 'propeller', schema: propellerSchema },
  byName,
);
