import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readScenery, type Scenery } from '../../src/services/airport/scenery/readScenery';

/** This file and the built command both lie two folders below the root. */
export const BUNDLED_SCENERY_DIR = fileURLToPath(
  new URL(/* @vite-ignore */ '../../assets/bundled/scenery', import.meta.url),
);

/** What `loadScenery` is to the app, for Node. */
export const readSceneryFolder = (dir = BUNDLED_SCENERY_DIR): Promise<Scenery> =>
  readScenery(async (name) => new Uint8Array(await readFile(join(dir, name))).buffer);
