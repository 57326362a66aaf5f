import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join, resolve } from 'node:path';
import { FILES } from '../../src/services/airport/scenery/format';
import { TILES } from './tiles';

export type SceneryFiles = Map<string, Buffer>;

const MAX_BYTES = 40e6;
const SCENERY_NAMES = Object.values(FILES).flatMap((file) =>
  typeof file === 'string' ? file : TILES.map(({ name }) => file(name)),
);

const namesIn = (dir: string) =>
  existsSync(dir) ? readdirSync(dir).filter((name) => name !== '.DS_Store') : [];

export const readFolder = (dir: string): SceneryFiles =>
  new Map(namesIn(dir).map((name) => [name, readFileSync(join(dir, name))]));

const besideOf = (dir: string) => [`${resolve(dir)}.next`, `${resolve(dir)}.previous`];

/** Whole folders are replaced, so one that holds anything but scenery is refused. */
export function checkReplaceable(dir: string): void {
  for (const folder of [dir, ...besideOf(dir)]) {
    const stranger = namesIn(folder).find((name) => !SCENERY_NAMES.includes(name));
    if (stranger)
      throw new Error(
        `${folder} holds ${stranger}, which is not scenery: give an empty or a new folder`,
      );
  }
}

/**
 * Writes beside `dir` and then swaps the two, so that a failure leaves the old scenery whole.
 * Returns the bytes written.
 */
export function writeFolder(dir: string, files: SceneryFiles): number {
  const bytes = [...files.values()].reduce((sum, { length }) => sum + length, 0);
  if (bytes > MAX_BYTES) throw new Error(`The scenery is larger than ${MAX_BYTES / 1e6} MB`);
  const [next, previous] = besideOf(dir);
  const remove = (path: string) => rmSync(path, { recursive: true, force: true });

  try {
    remove(next);
    mkdirSync(next, { recursive: true });
    for (const [name, content] of files) writeFileSync(join(next, name), content);
    remove(previous);
    if (existsSync(dir)) renameSync(dir, previous);
    renameSync(next, dir);
    remove(previous);
    return bytes;
  } finally {
    remove(next);
  }
}
