import fc from 'fast-check';
import { z } from 'zod';

export const between = (min, max) =>
  fc.integer({ min: 0, max: 1000 }).map((i) => Math.min(max, min + ((max - min) * i) / 1000));

/** Anything within a schema's limits, however unworkable. */
export function anyOf(schema) {
  if (schema instanceof z.ZodNumber) {
    const { minValue: min, maxValue: max } = schema;
    return schema.format ? fc.integer({ min, max }) : between(min, max);
  }
  if (schema instanceof z.ZodBoolean) return fc.boolean();
  if (schema instanceof z.ZodLiteral) return fc.constant(schema.value);
  if (schema instanceof z.ZodEnum) return fc.constantFrom(...schema.options);
  if (schema instanceof z.ZodNullable) return fc.option(anyOf(schema.unwrap()), { freq: 2 });
  if (schema instanceof z.ZodUnion) return fc.oneof(...schema.options.map(anyOf));
  const fields = Object.entries(schema.shape).map(([key, field]) => [key, anyOf(field)]);
  return fc.record(Object.fromEntries(fields));
}

export const numbersIn = (value) =>
  typeof value === 'number'
    ? [value]
    : typeof value === 'object'
      ? Object.values(value).flatMap(numbersIn)
      : [];
