import type { ConsoleLine } from '../../src/services/scripting/console';
import type { LuaHost } from '../../src/services/scripting/luaHost';
import { checkScript, MAX_SOURCE_BYTES } from '../../src/services/scripting/sandbox';
import { loadWasmHost } from '../../src/services/scripting/wasmHost';
import { readTextFile } from './io';

let host: Promise<LuaHost> | undefined;

export const withPlace = (path: string, { text, line }: ConsoleLine): string =>
  line === undefined ? text : `${path}:${line}: ${text}`;

/** Reads a script and checks its syntax. Throws "FILE:LINE: message". */
export async function openLuaFile(path: string): Promise<{ host: LuaHost; source: string }> {
  const source = readTextFile(path, MAX_SOURCE_BYTES);
  if (typeof WebAssembly === 'undefined') {
    throw new Error('Lua needs WebAssembly, which --jitless turns off');
  }
  const loaded = await (host ??= loadWasmHost(() => performance.now()));
  const problem = checkScript(loaded, source);
  if (problem) throw new Error(withPlace(path, { ...problem, line: problem.line ?? 1 }));
  return { host: loaded, source };
}
