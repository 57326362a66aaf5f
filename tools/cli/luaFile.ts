import type { ConsoleLine } from '../../src/services/scripting/console';
import type { LuaHost } from '../../src/services/scripting/luaHost';
import { checkScript, MAX_SOURCE_BYTES } from '../../src/services/scripting/sandbox';
import { readTextFile } from './io';
import { loadNodeLuaHost } from './nodeLuaHost';

export const withPlace = (path: string, { text, line }: ConsoleLine): string =>
  line === undefined ? text : `${path}:${line}: ${text}`;

/** Reads a script and checks its syntax. Throws "FILE:LINE: message". */
export async function openLuaFile(path: string): Promise<{ host: LuaHost; source: string }> {
  const source = readTextFile(path, MAX_SOURCE_BYTES);
  const host = await loadNodeLuaHost();
  const problem = checkScript(host, source);
  if (problem) throw new Error(withPlace(path, { ...problem, line: problem.line ?? 1 }));
  return { host, source };
}
