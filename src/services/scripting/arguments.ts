import type { z } from 'zod';
import { messageOf } from '../../utils/errors';

/** Checks a value from a script. The error says which it was. */
export function argument<Value>(title: string, schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new Error(`${title}: ${messageOf(result.error)}`);
}
