import { z } from 'zod';
import { M_PER_FT, N_PER_LBF, W_PER_HP } from '../../../utils/units';
import { designFields } from '../designRecord';
import { rotorFields } from '../propeller/propellerDesign';

const between = (min: number, max: number) => z.number().min(min).max(max);

/** Ratings are at rest at sea level, except a rocket's, which is in a vacuum. */
const powerW = between(100, 1e7);
const thrustN = between(10, 1e7);
const propeller = z.object(rotorFields);

const cycleFields = {
  /** Overall. */
  pressureRatio: between(2, 60),
  turbineInletK: between(600, 2400),
  /** Polytropic, of every compressor and turbine. */
  efficiency: between(0.6, 0.98),
};

const PARAMS = {
  piston: z.object({ powerW, compressionRatio: between(4, 14), propeller }),
  turboprop: z.object({ powerW, ...cycleFields, propeller }),
  turbojet: z.object({ thrustN, ...cycleFields }),
  turbofan: z
    .object({ thrustN, ...cycleFields, bypassRatio: between(0.1, 20), fanRatio: between(1.05, 6) })
    .refine(({ pressureRatio, fanRatio }) => pressureRatio >= 1.5 * fanRatio, {
      path: ['pressureRatio'],
      message: 'At least 1.5 times the fan pressure ratio.',
    }),
  electric: z.object({ powerW, efficiency: between(0.5, 1), propeller }),
  rocket: z.object({
    thrustN,
    propellant: z.enum(['kerosene', 'methane', 'hydrogen']),
    chamberPa: between(5e5, 5e7),
    areaRatio: between(2, 400),
  }),
};

export type EngineType = keyof typeof PARAMS;
export type EngineParams = { [Type in EngineType]: z.infer<(typeof PARAMS)[Type]> };

function anyEngineWith<Fields extends z.ZodRawShape>(fields: Fields) {
  const of = <Type extends EngineType>(type: Type) =>
    z.object({ ...fields, type: z.literal(type), params: PARAMS[type] });
  return z.discriminatedUnion('type', [
    of('piston'),
    of('turboprop'),
    of('turbojet'),
    of('turbofan'),
    of('electric'),
    of('rocket'),
  ]);
}

const mapPointSchema = z.object({
  altM: z.number(),
  mach: z.number(),
  thrustN: z.number(),
  /** A rocket's includes its oxidiser. */
  fuelKgS: z.number(),
  /** At the shaft, for an engine with a propeller. */
  shaftW: z.number().optional(),
  /** From the battery, for an electric motor. */
  drawnW: z.number().optional(),
});

export const engineInputSchema = anyEngineWith({});

/** The map is empty while the design cannot work. */
export const engineSchema = anyEngineWith({ ...designFields, map: z.array(mapPointSchema) });

export type MapPoint = z.infer<typeof mapPointSchema>;
export type EngineOutput = Omit<MapPoint, 'altM' | 'mach'>;
export type EngineInput = z.infer<typeof engineInputSchema>;
export type Engine = z.infer<typeof engineSchema>;

/** Each is sized so that a pair flies the light twin. */
export const DEFAULT_PARAMS: EngineParams = {
  piston: {
    powerW: 285 * W_PER_HP,
    compressionRatio: 8.5,
    propeller: { blades: 3, diameterM: 6.4 * M_PER_FT, rpm: 2700 },
  },
  turboprop: {
    powerW: 550 * W_PER_HP,
    pressureRatio: 7,
    turbineInletK: 1250,
    efficiency: 0.85,
    propeller: { blades: 4, diameterM: 7.5 * M_PER_FT, rpm: 2200 },
  },
  turbojet: { thrustN: 1000 * N_PER_LBF, pressureRatio: 7, turbineInletK: 1200, efficiency: 0.85 },
  turbofan: {
    thrustN: 1000 * N_PER_LBF,
    pressureRatio: 15,
    turbineInletK: 1450,
    efficiency: 0.89,
    bypassRatio: 3,
    fanRatio: 1.6,
  },
  electric: {
    powerW: 285 * W_PER_HP,
    efficiency: 0.93,
    propeller: { blades: 3, diameterM: 6.4 * M_PER_FT, rpm: 2500 },
  },
  rocket: { thrustN: 1000 * N_PER_LBF, propellant: 'kerosene', chamberPa: 5e6, areaRatio: 10 },
};
