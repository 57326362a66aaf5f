import { readFileSync, statSync } from 'node:fs';
import { InvalidArgumentError } from 'commander';
import { parseDecimal } from '../../src/utils/text';

/** An option parser for a number within a closed range. */
export const numberIn =
  (min: number, max: number) =>
  (text: string): number => {
    const value = parseDecimal(text);
    if (value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Give a number from ${min} to ${max}.`);
  };

export const integerIn =
  (min: number, max: number) =>
  (text: string): number => {
    const value = parseDecimal(text);
    if (Number.isInteger(value) && value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Give a whole number from ${min} to ${max}.`);
  };

export function readTextFile(path: string, maxBytes: number): string {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`${path}: no such file`);
  if (stats.size > maxBytes) throw new Error(`${path}: larger than ${maxBytes / 1e6} MB`);
  return new TextDecoder().decode(readFileSync(path));
}

export function printJson(result: object): void {
  console.log(JSON.stringify(result));
}

/** Returns a function that reads the CPU seconds used since this call. */
export function startCpuClock(): () => number {
  const start = process.cpuUsage();
  return () => {
    const { user, system } = process.cpuUsage(start);
    return (user + system) / 1e6;
  };
}
