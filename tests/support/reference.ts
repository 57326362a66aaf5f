import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { describe, it } from 'vitest';

const ROOT = resolve(process.env.FSS_REFERENCE ?? '../shared/reference');

export const referencePath = (path) => resolve(ROOT, path);
export const referenceText = (path) => readFileSync(referencePath(path), 'utf8');
export const referenceJson = (path) => JSON.parse(referenceText(path));

/** The rows of a numeric table, keyed by its header. */
export function referenceCsv(path) {
  const [header, ...rows] = referenceText(path)
    .split(/\r?\n/)
    .filter((line) => line.trim() && !line.startsWith('#'))
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(header.map((name, i) => [name, Number(row[i])])));
}

/** A suite that reads the outside reference data, which is not part of the project. */
export function describeReference(name, body) {
  if (existsSync(ROOT)) return describe(name, body);
  console.warn(`Skipped "${name}": no reference data at ${ROOT}`);
  return describe(name, () => it.skip('needs the reference data', () => {}));
}
