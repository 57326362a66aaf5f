import type { LuaHost } from '../scripting/luaHost';
import { nativeHost } from '../scripting/nativeHost';

/** The module is looked up on first use, so that the app starts without it. */
export const loadLuaHost = async (): Promise<LuaHost> =>
  nativeHost((await import('./NativeLua')).default);
