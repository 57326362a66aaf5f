import { airfoilSchema } from '../services/labs/airfoil/airfoil';
import { byName, createStoredCollection } from './stored';

export const airfoils = createStoredCollection(
  { name: 'airfoils', label: 'airfoil', schema: airfoilSchema },
  byName,
);
