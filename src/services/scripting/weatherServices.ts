import { z } from 'zod';
import type { Flight } from '../flight/flight';
import {
  conditionsSchema,
  LIGHT_SYSTEMS,
  PRESET_NAMES,
  PRESETS,
  type SimConditions,
} from '../weather/conditions';
import { argument } from './arguments';
import type { Services } from './sandbox';
import type { LuaValue } from './wire';

export const WEATHER_FIELDS = [
  'timeOfDay',
  'visibilityM',
  'groundFog',
  'fogTopM',
  'rvrM',
  'rain',
  'wetRunway',
  'windDir',
  'windKt',
  'gustKt',
] as const satisfies (keyof SimConditions)[];
export type WeatherField = (typeof WEATHER_FIELDS)[number];

export const LIGHT_FIELDS = ['step', ...LIGHT_SYSTEMS] as const;

const weatherField = z.enum(WEATHER_FIELDS);
const lightSystem = z.enum(LIGHT_SYSTEMS);
const preset = z.enum(PRESET_NAMES);
const isOn = z.boolean();

export interface ConditionsAccess {
  get(): SimConditions;
  change(changes: Partial<SimConditions>): void;
}

/** Conditions that belong to one flight, where there is no store to keep them. */
export function ownConditions(flight: Flight, initial: SimConditions): ConditionsAccess {
  let conditions = initial;
  return {
    get: () => conditions,
    change: (changes) => flight.setConditions((conditions = { ...conditions, ...changes })),
  };
}

/** `weather` and `lights`. Changes wait in `pending` until the call that made them has ended well. */
export function weatherServices(conditions: ConditionsAccess) {
  let pending: Partial<SimConditions> | undefined;

  const get = <Field extends keyof SimConditions>(field: Field) =>
    pending?.[field] ?? conditions.get()[field];

  function set(title: string, field: WeatherField | 'lightStep', value: LuaValue): undefined {
    // Conditions are whole numbers, and a script that ramps one should not have to round it.
    const rounded = typeof value === 'number' ? Math.round(value) : value;
    const checked = argument<number | boolean>(title, conditionsSchema.shape[field], rounded);
    if (checked !== get(field)) pending = { ...pending, [field]: checked };
  }

  const services: Services = {
    'weather.get': (field) => [get(argument('weather', weatherField, field))],
    'weather.set': (field, value) =>
      set(`weather.${String(field)}`, argument('weather', weatherField, field), value),
    'weather.preset'(name) {
      pending = { ...pending, ...PRESETS[argument('weather.preset', preset, name)] };
    },
    'lights.get': (field) => [
      field === 'step' ? get('lightStep') : !get('failedLights').some((failed) => failed === field),
    ],
    'lights.set'(field, value) {
      if (field === 'step') return set('lights.step', 'lightStep', value);
      const system = argument('lights', lightSystem, field);
      const failed = get('failedLights');
      if (argument(`lights.${system}`, isOn, value) !== failed.includes(system)) return;
      const failedLights = value ? failed.filter((other) => other !== system) : [...failed, system];
      pending = { ...pending, failedLights };
    },
  };

  return {
    services,
    finishCall(succeeded: boolean) {
      if (succeeded && pending) conditions.change(pending);
      pending = undefined;
    },
  };
}
