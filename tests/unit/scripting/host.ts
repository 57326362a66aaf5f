import { loadWasmHost } from '../../../src/services/scripting/wasmHost';
import { loadNodeLuaHost } from '../../../tools/cli/nodeLuaHost';

export const host = await loadNodeLuaHost();

let fakeMs = 0;
/** A clock that moves only as a test says: by `gapMs()` at each reading. */
export const fakeClock = { gapMs: () => 0 };
export const hostOnFakeClock = await loadWasmHost(() => (fakeMs += fakeClock.gapMs()));
