import { z } from 'zod';

export const MAX_NAME_LENGTH = 80;

/** What every saved design has. Spread it into the design's own schema. */
export const designFields = {
  id: z.string().min(1),
  name: z.string().trim().min(1, 'Give it a name.').max(MAX_NAME_LENGTH),
};

export interface NamedDesign {
  id: string;
  name: string;
}
