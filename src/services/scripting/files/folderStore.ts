import type { KeyValueStore } from '../../records/recordStore';
import { bytesOf, textOf } from '../wire';
import type { Folder } from './folder';

/** Keeps each record in a file named for its key, so that no name a user types reaches the disk. */
export const folderStore = (folder: Folder): KeyValueStore => ({
  getAllKeys: async () => (await folder.list()).map(decodeURIComponent),
  getItem: async (key) => textOf(await folder.read(encodeURIComponent(key))),
  setItem: (key, value) => folder.replace(encodeURIComponent(key), bytesOf(value)),
  removeItem: (key) => folder.remove(encodeURIComponent(key)),
});
