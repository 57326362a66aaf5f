import { jetSchema } from '../services/labs/jet/jetDesign';
import { byName, createStoredCollection } from './stored';

export const jets = createStoredCollection(
  { name: 'jets', label: 'jet', schema: jetSchema },
  byName,
);
