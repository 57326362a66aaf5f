import { z } from 'zod';
import { BELOW_PATH_RANGE_DEG, FINAL_RANGE_NM } from '../../services/flight/start';
import {
  conditionsSchema,
  PRESET_NAMES,
  PRESETS,
  type SimConditions,
} from '../../services/weather/conditions';
import { parseDecimal } from '../../utils/text';
import { FLY_MODES } from './FlightSession';

/** A name that is given twice comes as a list, and one without a value as null. */
export type FlyParams = Record<string, string | string[] | null | undefined>;

const within = ({ min, max }: { min: number; max: number }) => z.number().min(min).max(max);

const linkSchema = conditionsSchema
  .extend({
    nm: within(FINAL_RANGE_NM),
    belowDeg: within(BELOW_PATH_RANGE_DEG),
    conditions: z.enum(PRESET_NAMES),
    mode: z.enum(FLY_MODES),
    paused: z.boolean(),
    hud: z.boolean(),
  })
  .partial();

function valueOf(name: string, given: FlyParams[string]): unknown {
  const text = [given].flat().join(',');
  if (name === 'failedLights') return [...new Set(text.split(',').filter(Boolean))];
  if (text === 'true' || text === 'false') return text === 'true';
  const number = parseDecimal(text);
  return Number.isNaN(number) ? text : number;
}

/** Reads the parameters of a link to Fly. Throws, naming it, at the first one that is wrong. */
export function parseFlyLink(params: FlyParams) {
  const values = Object.entries(params).map(([name, given]) => [name, valueOf(name, given)]);
  const parsed = linkSchema.safeParse(Object.fromEntries(values));
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    throw new Error(`The link was not followed, because of its ${String(path[0])}. ${message}.`);
  }
  const { nm, belowDeg, mode, paused, hud, conditions: preset, ...fields } = parsed.data;
  const conditions: Partial<SimConditions> = { ...(preset && PRESETS[preset]), ...fields };
  if (hud !== undefined) conditions.hudOn = hud;
  return { nm, belowDeg, mode, paused, conditions };
}
