import { savedScriptsFolder } from '../services/platform/scriptFolders';
import { folderStore } from '../services/scripting/files/folderStore';
import { persist } from './persistence';
import { storedScripts } from './scripts';
import type { AppStore, RootState } from './store';

/** Loads the scripts and keeps their files current. Resolves with a function that saves at once. */
export const openScripts = (store: AppStore) =>
  persist<RootState>(store, [storedScripts], folderStore(savedScriptsFolder));
