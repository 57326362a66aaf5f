import { z } from 'zod';
import { M_PER_FT } from '../../../utils/units';
import { designFields } from '../designRecord';

export const MIN_SECTIONS = 2;
export const MAX_SECTIONS = 200;

/** `r` and `chord` are fractions of the tip radius. */
const sectionSchema = z.object({
  r: z.number().min(0).max(1),
  chord: z.number().min(0).max(1),
  pitchDeg: z.number().min(-30).max(90),
});

const sectionsSchema = z
  .array(sectionSchema)
  .min(MIN_SECTIONS)
  .max(MAX_SECTIONS)
  .superRefine((sections, context) => {
    sections.forEach(({ r }, i) => {
      if (i === 0 || r > sections[i - 1].r) return;
      context.addIssue({
        code: 'custom',
        path: [i, 'r'],
        message: 'Must be farther out than the section before.',
      });
    });
  });

export const rotorFields = {
  blades: z.number().int().min(1).max(12),
  diameterM: z.number().min(0.05).max(12),
  rpm: z.number().min(50).max(60000),
};

export const propellerInputSchema = z.object({ ...rotorFields, sections: sectionsSchema });

const curvePointSchema = z.object({
  J: z.number(),
  eta: z.number(),
  ct: z.number(),
  cp: z.number(),
});

export const propellerSchema = z.object({
  ...designFields,
  ...propellerInputSchema.shape,
  /** Empty while the design cannot work. */
  curve: z.array(curvePointSchema),
});

export type BladeSection = z.infer<typeof sectionSchema>;
export type PropellerInput = z.infer<typeof propellerInputSchema>;
export type CurvePoint = z.infer<typeof curvePointSchema>;
export type Propeller = z.infer<typeof propellerSchema>;

/** For a light twin. The blade's helix advances 0.9 diameters a turn. */
export const DEFAULT_PROPELLER: PropellerInput = {
  blades: 3,
  diameterM: 6.4 * M_PER_FT,
  rpm: 2500,
  sections: [
    { r: 0.2, chord: 0.1, pitchDeg: 55 },
    { r: 0.4, chord: 0.15, pitchDeg: 35.5 },
    { r: 0.6, chord: 0.155, pitchDeg: 25.5 },
    { r: 0.75, chord: 0.14, pitchDeg: 21 },
    { r: 0.9, chord: 0.11, pitchDeg: 17.5 },
    { r: 1, chord: 0.06, pitchDeg: 16 },
  ],
};
