import { z } from 'zod';

export const LIGHT_SYSTEMS = [
  'approach',
  'flashers',
  'threshold',
  'edge',
  'centreline',
  'touchdownZone',
  'end',
  'papi',
  'taxiway',
] as const;
export type LightSystem = (typeof LIGHT_SYSTEMS)[number];

export const CONDITION_RANGES = {
  /** Minutes after midnight, Eastern Standard Time. */
  timeOfDay: { min: 0, max: 1439 },
  /** The maximum means "10 km or more", as in a METAR. */
  visibilityM: { min: 50, max: 10_000 },
  fogTopM: { min: 5, max: 300 },
  rvrM: { min: 50, max: 2000 },
  rain: { min: 0, max: 3 },
  /** Magnetic, where the wind blows from. */
  windDir: { min: 0, max: 359 },
  /** At 10 m. */
  windKt: { min: 0, max: 50 },
  /** The usual peak above the steady wind. */
  gustKt: { min: 0, max: 30 },
  lightStep: { min: 1, max: 5 },
  repositionNm: { min: 1, max: 10 },
} as const;

const within = ({ min, max }: { min: number; max: number }) => z.number().int().min(min).max(max);

export const conditionsSchema = z.object({
  timeOfDay: within(CONDITION_RANGES.timeOfDay),
  visibilityM: within(CONDITION_RANGES.visibilityM),
  groundFog: z.boolean(),
  fogTopM: within(CONDITION_RANGES.fogTopM),
  rvrM: within(CONDITION_RANGES.rvrM),
  rain: within(CONDITION_RANGES.rain),
  wetRunway: z.boolean(),
  windDir: within(CONDITION_RANGES.windDir),
  windKt: within(CONDITION_RANGES.windKt),
  gustKt: within(CONDITION_RANGES.gustKt),
  lightStep: within(CONDITION_RANGES.lightStep),
  failedLights: z.array(z.enum(LIGHT_SYSTEMS)),
  repositionNm: within(CONDITION_RANGES.repositionNm),
  hudOn: z.boolean(),
});
export type SimConditions = z.infer<typeof conditionsSchema>;

export const PRESET_NAMES = ['day', 'dusk', 'night', 'cat2'] as const;
export type PresetName = (typeof PRESET_NAMES)[number];

const CLEAR = { visibilityM: CONDITION_RANGES.visibilityM.max, groundFog: false };

/** A preset leaves wind, rain, failures and the flight alone. */
export const PRESETS = {
  day: { ...CLEAR, timeOfDay: 11 * 60, lightStep: 5 },
  dusk: { ...CLEAR, timeOfDay: 16 * 60 + 45, lightStep: 4 },
  night: { ...CLEAR, timeOfDay: 22 * 60, lightStep: 3 },
  cat2: {
    timeOfDay: 7 * 60 + 5,
    visibilityM: 400,
    groundFog: true,
    fogTopM: 90,
    rvrM: 350,
    lightStep: 5,
  },
} satisfies Record<PresetName, Partial<SimConditions>>;

export const DEFAULT_CONDITIONS: SimConditions = {
  ...PRESETS.cat2,
  ...PRESETS.day,
  rain: 0,
  wetRunway: false,
  windDir: 237,
  windKt: 0,
  gustKt: 0,
  failedLights: [],
  repositionNm: 3,
  hudOn: false,
};

/** The preset whose every value is in force, if any. */
export const activePreset = (conditions: SimConditions): PresetName | undefined =>
  PRESET_NAMES.find((name) =>
    Object.entries(PRESETS[name]).every(
      ([field, value]) => conditions[field as keyof SimConditions] === value,
    ),
  );
