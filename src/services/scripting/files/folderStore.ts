import type { KeyValueStore } from '../../records/recordStore';
import { bytesOf, textOf } from '../wire';
import type { Folder } from './folder';

const fileNameOf = (key: string) => key.replace(/\//g, '+');

/** Keeps each record in a file named for its key, so that no name a user types reaches the disk. */
export const folderStore = (folder: Folder): KeyValueStore => ({
  getAllKeys: async () => (await folder.list()).map((name) => name.replace(/\+/g, '/')),
  getItem: async (key) => textOf(await folder.read(fileNameOf(key))),
  setItem: (key, value) => folder.replace(fileNameOf(key), bytesOf(value)),
  removeItem: (key) => folder.remove(fileNameOf(key)),
});
