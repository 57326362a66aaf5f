import { engineSchema } from '../services/labs/engine/engineDesign';
import { byName, createStoredCollection } from './stored';

export const engines = createStoredCollection(
  { name: 'engines', label: 'engine', schema: engineSchema },
  byName,
);
