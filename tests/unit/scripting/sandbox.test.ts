import { expect, it } from 'vitest';
import { faultIn, SANDBOX_CASES } from '../../support/sandboxCases';
import { host } from './host';

const cpuMs = () => process.cpuUsage().user / 1000;

for (const sandboxCase of SANDBOX_CASES) {
  it(sandboxCase.name, () => expect(faultIn(sandboxCase, host, cpuMs)).toBeUndefined());
}
