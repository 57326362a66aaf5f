import { z } from 'zod';
import { UNIT_SYSTEMS } from '../utils/displayUnits';
import { createStoredValue } from './stored';

const schema = z.object({ units: z.enum(UNIT_SYSTEMS), hudDefault: z.boolean() });

export const settings = createStoredValue(
  { name: 'settings', label: 'set of preferences', schema },
  { units: 'aviation', hudDefault: false },
);
