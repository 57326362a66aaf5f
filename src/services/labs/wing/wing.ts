import { z } from 'zod';
import { designFields } from '../designRecord';

export const planformSchema = z
  .object({
    spanM: z.number().min(0.1).max(120),
    rootChordM: z.number().min(0.02).max(30),
    tipChordM: z.number().min(0).max(30),
    /** At the quarter chord. */
    sweepDeg: z.number().min(-45).max(60),
    /** Tip minus root, linear along the span: negative is washout. */
    twistDeg: z.number().min(-10).max(10),
  })
  .refine(({ rootChordM, tipChordM }) => tipChordM <= rootChordM, {
    path: ['tipChordM'],
    message: 'The tip chord cannot be longer than the root chord.',
  });

export type Planform = z.infer<typeof planformSchema>;

/** Angles are those of the root chord. */
const resultsSchema = z.object({
  clAlphaPerRad: z.number(),
  clMax: z.number(),
  /** At a lift coefficient of 0.5. */
  spanEff: z.number(),
  stallDeg: z.number(),
  zeroLiftDeg: z.number(),
  /** The section's drag coefficient at a lift coefficient of 0.5. */
  profileCd: z.number(),
  /** The section's moment coefficient about its quarter chord at zero lift. */
  sectionCm: z.number(),
  sectionClMax: z.number(),
  /** Where the stall starts, as a share of the half span. */
  stallEta: z.number(),
  /** Local lift coefficients from root to tip, with the wing at 0.5 and at its stall. */
  spanLift: z.array(z.object({ eta: z.number(), clCruise: z.number(), clStall: z.number() })),
});

export type WingResults = z.infer<typeof resultsSchema>;

export const wingSchema = planformSchema.safeExtend({
  ...designFields,
  /** The wing is invalid while no saved airfoil has this id. */
  airfoilId: z.string().min(1, 'Choose an airfoil.'),
  /** Absent until the wing is analysed, and again once its airfoil changes or is deleted. */
  results: resultsSchema.optional(),
});

export type Wing = z.infer<typeof wingSchema>;

export const areaM2Of = ({ spanM, rootChordM, tipChordM }: Planform): number =>
  (spanM * (rootChordM + tipChordM)) / 2;

export const aspectRatioOf = (planform: Planform): number =>
  planform.spanM ** 2 / areaM2Of(planform);
