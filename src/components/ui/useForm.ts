import { createNextState } from '@reduxjs/toolkit';
import { useCallback, useMemo, useState } from 'react';
import { z } from 'zod';

/** The dotted paths to a value's numbers, such as `spanM` or `sections.2.chord`. */
type NumberPath<Value> = Value extends readonly (infer Item)[]
  ? PathThrough<number, Item>
  : { [Key in keyof Value & string]-?: PathThrough<Key, Value[Key]> }[keyof Value & string];

type PathThrough<Key extends string | number, Value> = Value extends number
  ? `${Key}`
  : Value extends object
    ? `${Key}.${NumberPath<Value>}`
    : never;

/** What ties a `NumberField` to one number of a form. */
export interface NumberBinding {
  /** NaN while the text is not a number. */
  value: number;
  rule: z.ZodNumber;
  issue?: z.core.$ZodIssue;
  onChange(value: number): void;
}

export interface Form<Value> {
  /** As it stands on screen, valid or not. */
  draft: Value;
  /** The parsed draft, while it obeys the schema. The same object until the next edit. */
  valid: Value | undefined;
  dirty: boolean;
  change(fields: Partial<Value>): void;
  /** Drops the edits, so that the form shows `initial` again. */
  reset(): void;
  /** The schema's message for the field at a dotted path. */
  error(path: string): string | undefined;
  number(path: NumberPath<Value>): NumberBinding;
}

type Tree = Record<string, unknown>;

const valueAt = (root: unknown, keys: string[]) =>
  keys.reduce((node, key) => (node as Tree)[key], root);

function ruleAt(schema: z.core.$ZodType, value: unknown, keys: string[]): z.ZodNumber {
  const [key, ...rest] = keys;
  if (schema instanceof z.ZodNumber) return schema;
  if (schema instanceof z.ZodObject) return ruleAt(schema.shape[key], (value as Tree)[key], rest);
  if (schema instanceof z.ZodArray) return ruleAt(schema.element, (value as Tree)[key], rest);
  if (schema instanceof z.ZodDiscriminatedUnion) {
    const { discriminator } = schema.def;
    const option = (schema.options as z.ZodObject[]).find(
      ({ shape }) => z.safeParse(shape[discriminator], (value as Tree)[discriminator]).success,
    );
    if (option) return ruleAt(option, value, keys);
  }
  if ('innerType' in schema._zod.def) {
    return ruleAt(schema._zod.def.innerType as z.core.$ZodType, value, keys);
  }
  throw new Error(`The schema has no number at "${keys.join('.')}".`);
}

/**
 * A draft that one schema checks. It follows `initial` until it is edited.
 * A rule that spans fields is a refinement with a `path`, and shows beside that field.
 */
export function useForm<Value extends object>(
  schema: z.ZodType<Value>,
  initial: NoInfer<Value>,
): Form<Value> {
  const [edited, setEdited] = useState<Value>();
  const draft = edited ?? initial;
  const parsed = useMemo(() => schema.safeParse(draft), [schema, draft]);
  const dirty = useMemo(
    () => draft !== initial && JSON.stringify(draft) !== JSON.stringify(initial),
    [draft, initial],
  );
  const change = useCallback(
    (fields: Partial<Value>) => setEdited((last = initial) => ({ ...last, ...fields })),
    [initial],
  );
  const issueAt = (path: string) =>
    parsed.error?.issues.find((issue) => issue.path.join('.') === path);

  function number(path: string): NumberBinding {
    const keys = path.split('.');
    const onChange = (value: number) =>
      setEdited((last = initial) =>
        createNextState(last, (next) => {
          (valueAt(next, keys.slice(0, -1)) as Tree)[keys[keys.length - 1]] = value;
        }),
      );
    const value = valueAt(draft, keys) as number;
    return { value, rule: ruleAt(schema, draft, keys), issue: issueAt(path), onChange };
  }

  return {
    draft,
    valid: parsed.data,
    dirty,
    change,
    reset: () => setEdited(undefined),
    error: (path) => issueAt(path)?.message,
    number,
  };
}
