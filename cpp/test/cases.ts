import { nativeHost } from '../../src/services/scripting/nativeHost';
import { faultIn, SANDBOX_CASES } from '../../tests/support/sandboxCases';

// These come from main.cpp.
declare const NativeLua: Parameters<typeof nativeHost>[0];
declare const print: (line: string) => void;
declare const cpuMs: () => number;

// A bare JavaScriptCore has no timers, and no case waits for a file to be saved.
Object.assign(globalThis, { setTimeout() {}, clearTimeout() {} });

const host = nativeHost(NativeLua);
let failures = 0;
for (const sandboxCase of SANDBOX_CASES) {
  const fault = faultIn(sandboxCase, host, cpuMs);
  if (fault) failures++;
  print(fault ? `FAILED ${sandboxCase.name}: ${fault}` : `ok ${sandboxCase.name}`);
}
if (failures > 0) throw new Error(`${failures} of ${SANDBOX_CASES.length} cases failed`);
print(`All ${SANDBOX_CASES.length} cases passed on the phone's module.`);
