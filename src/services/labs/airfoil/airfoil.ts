import { z } from 'zod';
import { designFields } from '../designRecord';
import { CONTROLS_PER_SURFACE } from './bezier';
import { LEAST_POINTS } from './datRows';

const angleDeg = z.number().min(-30).max(30);

export const conditionsSchema = z
  .object({
    reynolds: z.number().min(2e4).max(1e8),
    mach: z.number().min(0).max(0.9),
    fromDeg: angleDeg,
    toDeg: angleDeg,
    stepDeg: z.number().min(0.1).max(10),
  })
  .refine(({ fromDeg, toDeg }) => fromDeg <= toDeg, {
    path: ['toDeg'],
    message: 'The last angle cannot be below the first.',
  });

export type PolarConditions = z.infer<typeof conditionsSchema>;

export const DEFAULT_CONDITIONS: PolarConditions = {
  reynolds: 3e6,
  mach: 0,
  fromDeg: -6,
  toDeg: 20,
  stepDeg: 0.5,
};

const pointSchema = z.object({ x: z.number(), y: z.number() });

const polarPointSchema = z.object({
  alphaDeg: z.number(),
  cl: z.number(),
  cd: z.number(),
  /** About the quarter chord. */
  cm: z.number(),
  xTrUpper: z.number(),
  xTrLower: z.number(),
});

export type PolarPoint = z.infer<typeof polarPointSchema>;

const analysisSchema = z.object({
  /** By ascending angle. */
  polar: z.array(polarPointSchema),
  unconvergedDeg: z.array(z.number()),
  /** Angles with supersonic flow. Only those with a small pocket of it are in the polar. */
  supersonicDeg: z.array(z.number()),
  /** Where the pressures are given, in the outline's order. */
  pressureX: z.array(z.number()),
  /** One row of pressure coefficients for each point of the polar. */
  pressures: z.array(z.array(z.number())),
});

export type Analysis = z.infer<typeof analysisSchema>;

export const airfoilSchema = z.object({
  ...designFields,
  source: z.enum(['naca', 'bezier', 'dat']),
  nacaCode: z.string().optional(),
  controlPoints: z
    .array(pointSchema)
    .length(2 * CONTROLS_PER_SURFACE)
    .optional(),
  coords: z.array(pointSchema).min(LEAST_POINTS),
  conditions: conditionsSchema,
  /** The last analysis, of these coordinates in these conditions. */
  analysis: analysisSchema.optional(),
});

export type Airfoil = z.infer<typeof airfoilSchema>;
