import { PORT_RANGE } from '../../src/services/scripting/portPermission';
import type { FlyExtension } from './flyExtension';
import { integerIn } from './io';

const port = integerIn(PORT_RANGE.min, PORT_RANGE.max);

export const scriptExtension: FlyExtension = {
  addOptions(command) {
    command
      .option('--script <file.lua>', 'fly this script, with its folder as the Scripts folder')
      .option(
        '--allow-port <port>',
        'let the script send to and receive on a loopback UDP port (repeatable)',
        (text, ports: number[] = []) => [...ports, port(text)],
      );
  },

  async attach(flight, options, conditions) {
    if (options.script === undefined) return undefined;
    const { attachScriptFile } = await import('./scriptFlight');
    const start = { kind: 'final', nm: options.nm, belowDeg: options.belowDeg } as const;
    return attachScriptFile(flight, start, conditions, options.script, options.allowPort ?? []);
  },
};
