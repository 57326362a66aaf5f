import { z } from 'zod';
import { KG_PER_LB } from '../../../utils/units';
import { designFields } from '../designRecord';

const between = (min: number, max: number) => z.number().min(min).max(max);
const efficiency = between(0.5, 1);
const share = between(0, 0.2);

/** The low-pressure spool, and the air that passes the core by. */
const fanSchema = z.object({
  bypassRatio: between(0.1, 20),
  pressureRatio: between(1.05, 6),
  efficiency,
  boosterRatio: between(1, 10),
  boosterEfficiency: efficiency,
  turbineEfficiency: efficiency,
  /** Core air, taken half-way up the compressor, that cools the fan's turbine. */
  turbineCooling: share,
  bypassLoss: share,
  bypassBleed: share,
});

/** Efficiencies are isentropic, losses are shares of total pressure and bleeds are of mass. */
const stagesSchema = z.object({
  airflowKgS: between(0.05, 3000),
  inletRecovery: efficiency,
  fan: fanSchema.nullable(),
  compressorRatio: between(1.5, 50),
  compressorEfficiency: efficiency,
  overboardBleed: share,
  offtakeW: between(0, 5e6),
  turbineInletK: between(600, 2400),
  burnerLoss: share,
  fuelHeatJKg: between(35e6, 50e6),
  turbineEfficiency: efficiency,
  vaneCooling: share,
  bladeCooling: share,
  ductLoss: share,
  afterburnerK: between(800, 2400),
  nozzle: z.enum(['convergent', 'convergent-divergent']),
  nozzleCoefficient: between(0.8, 1),
});

const conditionSchema = z.object({ altM: between(0, 25000), mach: between(0, 3.5) });

export const jetInputSchema = z.object({
  stages: stagesSchema,
  afterburner: z.boolean(),
  designPoint: conditionSchema,
  /** Where the throttle is swept. */
  offDesign: conditionSchema,
});

export const jetSchema = z.object({
  ...designFields,
  ...jetInputSchema.shape,
  /** At the design point. Null while the design cannot work. */
  results: z.object({ thrustN: z.number(), fuelKgS: z.number() }).nullable(),
});

export type Fan = z.infer<typeof fanSchema>;
export type Stages = z.infer<typeof stagesSchema>;
export type FlightCondition = z.infer<typeof conditionSchema>;
export type JetInput = z.infer<typeof jetInputSchema>;
export type JetCycle = z.infer<typeof jetSchema>;

export const DEFAULT_FAN: Fan = {
  bypassRatio: 3,
  pressureRatio: 1.7,
  efficiency: 0.88,
  boosterRatio: 1.3,
  boosterEfficiency: 0.88,
  turbineEfficiency: 0.89,
  turbineCooling: 0.01,
  bypassLoss: 0.02,
  bypassBleed: 0,
};

/** A turbofan for a very light jet. */
export const DEFAULT_JET: JetInput = {
  stages: {
    airflowKgS: 28 * KG_PER_LB,
    inletRecovery: 0.99,
    fan: DEFAULT_FAN,
    compressorRatio: 7,
    compressorEfficiency: 0.83,
    overboardBleed: 0,
    offtakeW: 0,
    turbineInletK: 1400,
    burnerLoss: 0.05,
    fuelHeatJKg: 43.1e6,
    turbineEfficiency: 0.87,
    vaneCooling: 0.04,
    bladeCooling: 0.03,
    ductLoss: 0.01,
    afterburnerK: 1900,
    nozzle: 'convergent',
    nozzleCoefficient: 0.985,
  },
  afterburner: false,
  designPoint: { altM: 0, mach: 0 },
  offDesign: { altM: 9144, mach: 0.6 },
};
