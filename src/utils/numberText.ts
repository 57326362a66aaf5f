import { parseDecimal } from './text';

const SHOWN_DIGITS = 5;

/** "10,000" is ten to some people and ten thousand to others. */
export const hasAmbiguousComma = (text: string): boolean =>
  /^[+\-−]?[1-9]\d{0,2},\d{3}$/.test(text.trim());

/** A number as typed on any keypad, with a decimal point or comma. NaN when it is not one. */
export const parseTyped = (text: string): number =>
  hasAmbiguousComma(text) ? NaN : parseDecimal(text.replace(',', '.').replace('−', '-'));

/** Without the noise that a change of unit leaves. Whole digits are never rounded away. */
export function formatTyped(value: number, round = Math.round): string {
  if (!Number.isFinite(value)) return '';
  const wholeDigits = value === 0 ? 1 : Math.floor(Math.log10(Math.abs(value))) + 1;
  const scale = 10 ** Math.max(0, SHOWN_DIGITS - wholeDigits);
  return String(round(Number((value * scale).toPrecision(12))) / scale);
}
