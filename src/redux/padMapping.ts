import { DEFAULT_MAPPING, mappingSchema } from '../services/gamepad/mapping';
import { createStoredValue } from './stored';

export const padMapping = createStoredValue(
  { name: 'padMapping', label: 'controller mapping', schema: mappingSchema },
  DEFAULT_MAPPING,
);
