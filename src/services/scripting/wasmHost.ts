import {
  MAILBOX_BYTES,
  mailboxIn,
  MAX_HEAP_BYTES,
  MAX_REFUSALS,
  MAX_STRING_BYTES,
  type LuaHost,
  type Mailbox,
} from './luaHost';

/** The C functions themselves: wasmoon's wrappers for them take ten times as long. */
interface LuaModule {
  HEAPU8: Uint8Array<ArrayBuffer>;
  HEAPU32: Uint32Array;
  addFunction(callback: (...args: number[]) => number, signature: string): number;
  removeFunction(pointer: number): void;
  _malloc(size: number): number;
  _realloc(pointer: number, size: number): number;
  _free(pointer: number): void;
  _lua_newstate(allocator: number, userData: number): number;
  _luaL_openlibs(lua: number): void;
  _lua_close(lua: number): void;
  _lua_pushcclosure(lua: number, callback: number, upvalues: number): void;
  _lua_pushnumber(lua: number, value: number): void;
  _lua_pushlstring(lua: number, pointer: number, length: number): void;
  _lua_pushvalue(lua: number, index: number): void;
  _lua_tolstring(lua: number, index: number, lengthOut: number): number;
  _lua_settop(lua: number, index: number): void;
  _lua_pcallk(lua: number, args: number, results: number, ...unused: [0, 0, 0]): number;
}

const LUA_TSTRING = 4;
/** A string's header and its closing zero. */
const STRING_OVERHEAD_BYTES = 64;

function cappedHeap(wasm: LuaModule) {
  let usedBytes = 0;
  const heap = {
    refusals: 0,
    /** A `lua_Alloc`. For a new block, Lua passes the object's type in place of the old size. */
    allocate(_: number, block: number, oldSize: number, size: number): number {
      const growth = (size >>> 0) - (block ? oldSize : 0);
      const isString = !block && oldSize === LUA_TSTRING;
      const refused =
        heap.refusals >= MAX_REFUSALS ||
        usedBytes + growth > MAX_HEAP_BYTES ||
        (isString && growth > MAX_STRING_BYTES + STRING_OVERHEAD_BYTES);
      if (growth > 0 && refused) {
        heap.refusals++;
        return 0;
      }
      usedBytes += growth;
      if (size !== 0) return wasm._realloc(block, size);
      wasm._free(block);
      return 0;
    },
  };
  return heap;
}

/** The reference interpreter as WebAssembly. A browser must be told where the bundled file is. */
export async function loadWasmHost(nowMs: () => number, wasmUrl?: string): Promise<LuaHost> {
  const { LuaFactory } = await import('wasmoon');
  const wrapped = await new LuaFactory(wasmUrl).getLuaModule();
  const wasm = wrapped.module as unknown as LuaModule;
  const lengthOut = wasm._malloc(4);
  const clock = wasm.addFunction((thread) => (wasm._lua_pushnumber(thread, nowMs()), 1), 'ii');

  return (prelude, serve) => {
    const address = wasm._malloc(MAILBOX_BYTES);
    let mailbox: Mailbox | undefined;

    function currentMailbox(): Mailbox {
      // Growing the WebAssembly memory empties every view of the old one.
      if (!mailbox?.bytes.length) mailbox = mailboxIn(wasm.HEAPU8.buffer, address);
      return mailbox;
    }

    function takeString(thread: number): number {
      const start = wasm._lua_tolstring(thread, -1, lengthOut);
      const length = Math.min(wasm.HEAPU32[lengthOut / 4], MAILBOX_BYTES);
      wasm.HEAPU8.copyWithin(address, start, start + length);
      return length;
    }

    const heap = cappedHeap(wasm);
    const allocator = wasm.addFunction(heap.allocate, 'iiiii');
    const ask = wasm.addFunction((thread) => {
      takeString(thread);
      wasm._lua_pushlstring(thread, address, serve(currentMailbox()));
      return 1;
    }, 'ii');
    // Pushing a message can fail on a full heap, so it is fetched inside the protected call.
    let messageLength = 0;
    const message = wasm.addFunction((thread) => {
      wasm._lua_pushlstring(thread, address, messageLength);
      return 1;
    }, 'ii');

    const lua = wasm._lua_newstate(allocator, 0);
    function protectedCall(args: number) {
      if (wasm._lua_pcallk(lua, args, 1, 0, 0, 0) === 0) return;
      throw new Error(wrapped.lua_tolstring(lua, -1, null));
    }
    wasm._luaL_openlibs(lua);
    wrapped.luaL_loadstring(lua, prelude);
    for (const callback of [clock, message, ask]) wasm._lua_pushcclosure(lua, callback, 0);
    protectedCall(3);

    function call(length: number): number {
      messageLength = length;
      heap.refusals = 0;
      wasm._lua_settop(lua, 1);
      wasm._lua_pushvalue(lua, 1);
      protectedCall(0);
      return takeString(lua);
    }

    return {
      get mailbox() {
        return currentMailbox();
      },
      call,
      close() {
        wasm._lua_close(lua);
        wasm._free(address);
        for (const callback of [allocator, message, ask]) wasm.removeFunction(callback);
      },
    };
  };
}
