import type { LuaHost } from '../../src/services/scripting/luaHost';
import { loadWasmHost } from '../../src/services/scripting/wasmHost';
import { clamp } from '../../src/utils/math';
import { startCpuClock } from './io';

const SUSPECT_GAP_MS = 0.3;

/**
 * A clock that stands still while the system runs something else. Asking for CPU time is slow, so
 * it asks only after a gap between two readings.
 */
function runningClock(): () => number {
  const cpuS = startCpuClock();
  let lastMs = performance.now();
  let [lastIdleMs, lostMs] = [lastMs, 0];
  return () => {
    let nowMs = performance.now();
    if (nowMs - lastMs > SUSPECT_GAP_MS) {
      const cpuMs = 1000 * cpuS();
      nowMs = performance.now();
      lostMs += clamp(nowMs - cpuMs - lastIdleMs, 0, nowMs - lastMs);
      lastIdleMs = nowMs - cpuMs;
    }
    lastMs = nowMs;
    return nowMs - lostMs;
  };
}

let host: Promise<LuaHost> | undefined;

export async function loadNodeLuaHost(): Promise<LuaHost> {
  if (typeof WebAssembly === 'undefined') {
    throw new Error('Lua needs WebAssembly, which --jitless turns off');
  }
  return (host ??= loadWasmHost(runningClock()));
}
