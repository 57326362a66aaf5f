import { wingSchema } from '../services/labs/wing/wing';
import { byName, createStoredCollection } from './stored';

export const wings = createStoredCollection(
  { name: 'wings', label: 'wing', schema: wingSchema },
  byName,
);
