import wasmUrl from 'wasmoon/dist/glue.wasm?url';
import type { LuaHost } from '../scripting/luaHost';
import { loadWasmHost } from '../scripting/wasmHost';

let host: Promise<LuaHost> | undefined;

export const loadLuaHost = (): Promise<LuaHost> =>
  (host ??= loadWasmHost(() => performance.now(), wasmUrl));
