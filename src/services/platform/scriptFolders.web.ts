import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Folder } from '../scripting/files/folder';

/** A browser has no folders, so each is a database, in which every write is all or nothing. */
function folderNamed(database: string): Folder {
  const storage = createAsyncStorage(database);
  const read = async (name: string) => (await storage.getItem(name)) ?? '';
  return {
    list: () => storage.getAllKeys(),
    read,
    replace: (name, bytes) => storage.setItem(name, bytes),
    append: async (name, bytes) => storage.setItem(name, (await read(name)) + bytes),
    remove: (name) => storage.removeItem(name),
  };
}

export const dataFolder = folderNamed('flight-sim-script-files');
export const savedScriptsFolder = folderNamed('flight-sim-scripts');
