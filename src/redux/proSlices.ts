import { entitlement } from './entitlement';
import { padMapping } from './padMapping';

export const proSlices = [entitlement, padMapping] as const;
