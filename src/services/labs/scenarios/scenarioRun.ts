import { z } from 'zod';

export const SCENARIO_NAMES = [
  'stall-entry',
  'icing',
  'engine-out-climb',
  'short-takeoff',
  'gusts',
  'crosswind-landing',
  'climb-challenge',
] as const;
export type ScenarioName = (typeof SCENARIO_NAMES)[number];

export const TIME_FACTOR_RANGE = { min: 1, max: 20 } as const;

const FIGURE_NAMES = [
  'warningSpeedMs',
  'stallSpeedMs',
  'stallAoaDeg',
  'heightLostM',
  'speedLostMs',
  'twoEngineClimbMs',
  'oneEngineClimbMs',
  'swingDeg',
  'groundRunM',
  'liftOffSpeedMs',
  'obstacleDistanceM',
  'mostG',
  'leastG',
  'speedErrorMs',
  'heightErrorM',
  'crabDeg',
  'sinkMs',
  'touchdownDistanceM',
  'offsetM',
  'rolloutM',
  'heightGainedM',
  'climbTimeS',
] as const;
export type FigureName = (typeof FIGURE_NAMES)[number];

const sampleSchema = z.object({
  /** Seconds. */
  t: z.number(),
  altM: z.number(),
  iasKt: z.number(),
  aoaDeg: z.number(),
  g: z.number(),
  /** The nose's angle to the right of the runway heading. */
  yawDeg: z.number(),
});
export type Sample = z.infer<typeof sampleSchema>;

const resultSchema = z.object({
  scenario: z.enum(SCENARIO_NAMES),
  samples: z.array(sampleSchema),
  /** Those that the flight got far enough to measure. */
  figures: z.partialRecord(z.enum(FIGURE_NAMES), z.number()),
  /** Null unless the scenario has a goal. */
  passed: z.boolean().nullable(),
  /** Why it ended early, if it did. */
  cause: z.string().nullable(),
});
export type ScenarioResult = z.infer<typeof resultSchema>;
export type Figures = ScenarioResult['figures'];

export const scenarioRunSchema = resultSchema.extend({
  id: z.string().min(1),
  /** The aircraft's name when it flew, so that a run outlives a deleted script or design. */
  aircraftRef: z.string(),
  timeFactor: z.int().positive(),
  startedAt: z.iso.datetime(),
});
export type ScenarioRun = z.infer<typeof scenarioRunSchema>;
