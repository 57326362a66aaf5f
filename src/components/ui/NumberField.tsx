import { useState } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import type { z } from 'zod';
import { formatTyped, hasAmbiguousComma, parseTyped } from '../../utils/numberText';
import { scaleOf, withUnit, type Unit } from '../../utils/unitLabel';
import { TextField } from './TextField';
import type { NumberBinding } from './useForm';

interface Props extends NumberBinding {
  label: string;
  unit?: Unit;
}

function keypadFor(rule: z.ZodNumber): KeyboardTypeOptions {
  if ((rule.minValue ?? -1) >= 0)
    return rule.format?.includes('int') ? 'number-pad' : 'decimal-pad';
  // Android's numeric pad has a minus sign and Apple's has none.
  return Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';
}

/** Limits are given in the field's own unit, rounded inwards so that they can be typed. */
function describe(issue: z.core.$ZodIssue, text: string, scale: number): string {
  if (hasAmbiguousComma(text)) {
    return `Write ${text.replace(',', '')}, or ${text.trim()}0 for a decimal.`;
  }
  switch (issue.code) {
    case 'too_small': {
      const limit = formatTyped(Number(issue.minimum) / scale, Math.ceil);
      return `${issue.inclusive ? 'At least' : 'More than'} ${limit}.`;
    }
    case 'too_big': {
      const limit = formatTyped(Number(issue.maximum) / scale, Math.floor);
      return `${issue.inclusive ? 'At most' : 'Less than'} ${limit}.`;
    }
    case 'invalid_type':
      return issue.expected === 'int' ? 'Enter a whole number.' : 'Enter a number.';
    default:
      return issue.message;
  }
}

/** `<NumberField label="Span" unit={units.length} {...form.number('spanM')} />` */
export function NumberField({ label, unit, value, rule, issue, onChange }: Props) {
  const scale = scaleOf(unit);
  // Rounded, so that 7 % is 0.07 and a limit can be typed exactly.
  const valueOf = (text: string) => Number((parseTyped(text) * scale).toPrecision(15));
  const [typed, setTyped] = useState<string>();
  // What was typed stays, such as "1." or "-", for as long as it means the form's value.
  const current = typed !== undefined && Object.is(valueOf(typed), value);
  const text = current ? typed : formatTyped(value / scale);
  return (
    <TextField
      label={withUnit(label, unit)}
      value={text}
      error={issue && describe(issue, text, scale)}
      keyboardType={keypadFor(rule)}
      returnKeyType="done"
      maxLength={24}
      onChangeText={(next) => {
        setTyped(next);
        onChange(valueOf(next));
      }}
    />
  );
}
