import { loadLuaHost } from '../services/platform/luaHost';
import { dataFolder } from '../services/platform/scriptFolders';
import { openUdpPort } from '../services/platform/udp';
import { openDataFiles, type DataFiles } from '../services/scripting/files/dataFiles';
import { permits } from '../services/scripting/portPermission';
import type { ScriptWorld } from '../services/scripting/scriptRun';
import { conditions } from './conditions';
import { noticeShown } from './notices';
import { portPermissions } from './portPermissions';
import type { AppStore } from './store';

let dataFiles: Promise<DataFiles> | undefined;

/** The Scripts folder has one owner, whom every run shares. */
export function openScriptFiles(store: AppStore): Promise<DataFiles> {
  dataFiles ??= openDataFiles(dataFolder, (message) => store.dispatch(noticeShown(message)));
  dataFiles.catch(() => (dataFiles = undefined));
  return dataFiles;
}

/** What a script reaches in the app: its files, the permitted ports and the live conditions. */
export async function openScriptWorld(store: AppStore): Promise<ScriptWorld> {
  const [host, files] = await Promise.all([loadLuaHost(), openScriptFiles(store)]);
  return {
    host,
    files,
    udp: {
      open: openUdpPort,
      permits: (port, direction) =>
        permits(portPermissions.selectAll(store.getState()), port, direction),
    },
    conditions: {
      get: () => store.getState().conditions,
      change: (changes) => void store.dispatch(conditions.changed(changes)),
    },
  };
}
