import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { FILES } from '../../src/services/airport/scenery/format';

export type SceneryFiles = Map<string, Buffer>;

/** The whole folder is replaced, so one that holds anything else is refused. */
export function checkReplaceable(dir: string): void {
  if (existsSync(dir) && readdirSync(dir).length > 0 && !existsSync(join(dir, FILES.triangles))) {
    throw new Error(`${dir} holds other files than scenery: give an empty or a new folder`);
  }
}

/** Writes beside `dir` and then swaps the two, so that a failure leaves the old scenery whole. */
export function writeFolder(dir: string, files: SceneryFiles): void {
  const [next, previous] = [`${resolve(dir)}.next`, `${resolve(dir)}.previous`];
  const remove = (path: string) => rmSync(path, { recursive: true, force: true });
  try {
    remove(next);
    mkdirSync(next, { recursive: true });
    for (const [name, content] of files) writeFileSync(join(next, name), content);
    remove(previous);
    if (existsSync(dir)) renameSync(dir, previous);
    renameSync(next, dir);
    remove(previous);
  } finally {
    remove(next);
  }
}
