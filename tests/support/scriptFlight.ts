// Runs on a bare JavaScriptCore too (npm run test:native), so it imports nothing of Node or Vitest.
import { Flight } from '../../src/services/flight/flight';
import { STEPS_PER_S } from '../../src/services/flight/state';
import { udpPortsOver } from '../../src/services/link/udpPort';
import { formatLine } from '../../src/services/scripting/console';
import { DataFiles } from '../../src/services/scripting/files/dataFiles';
import { permits } from '../../src/services/scripting/portPermission';
import { ScriptRun } from '../../src/services/scripting/scriptRun';
import { ownConditions } from '../../src/services/scripting/weatherServices';
import { DEFAULT_CONDITIONS } from '../../src/services/weather/conditions';

const STEPS_PER_FRAME = 4;
const noNetwork = udpPortsOver(() => new Promise(() => {}));

/** A script on final at 3 NM. `disk` holds its folder's files by name. */
export function scriptFlight(host, source, options = {}) {
  const { disk = {}, ports = [], openUdp = noNetwork, start = { kind: 'final', nm: 3 } } = options;
  const initial = { ...DEFAULT_CONDITIONS, ...options.conditions };
  const flight = new Flight({ conditions: initial });
  const conditions = ownConditions(flight, initial);
  const files = new DataFiles(
    {
      locate: (path) => path,
      load: (name) => disk[name],
      replace: async (name, bytes) => void (disk[name] = bytes),
      append: async (name, bytes) => void (disk[name] += bytes),
    },
    (message) => {
      throw new Error(message);
    },
  );
  const udp = { open: openUdp, permits: (port, direction) => permits(ports, port, direction) };
  const run = new ScriptRun(flight, start, source, { host, files, udp, conditions });
  return {
    flight,
    run,
    conditions,
    /** Flies and draws until the time is up or the flight ends. */
    fly(seconds, afterStep = () => {}) {
      for (let step = 0; step < seconds * STEPS_PER_S && flight.outcome === 'flying'; step++) {
        flight.step();
        if (step % STEPS_PER_FRAME === 0) run.draw();
        afterStep();
      }
    },
    output: () => run.console.lines.map(formatLine).join('\n'),
  };
}
