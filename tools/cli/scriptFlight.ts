import type { Flight } from '../../src/services/flight/flight';
import type { Start } from '../../src/services/flight/start';
import { DataFiles } from '../../src/services/scripting/files/dataFiles';
import { ScriptRun } from '../../src/services/scripting/scriptRun';
import { ownConditions } from '../../src/services/scripting/weatherServices';
import type { SimConditions } from '../../src/services/weather/conditions';
import type { FlyAttachment } from './flyExtension';
import { openLuaFile, withPlace } from './luaFile';
import { nodeUdp } from './nodeUdp';
import { diskBeside } from './scriptDisk';

/** There is no view, but draw() still runs as it would at 60 frames a second. */
const STEPS_PER_FRAME = 4;

export async function attachScriptFile(
  flight: Flight,
  start: Start,
  conditions: SimConditions,
  path: string,
  allowedPorts: number[],
): Promise<FlyAttachment> {
  const { host, source } = await openLuaFile(path);
  let saveFailure: string | undefined;
  const run = new ScriptRun(flight, start, source, {
    host,
    files: new DataFiles(diskBeside(path), (message) => (saveFailure = message)),
    udp: { open: nodeUdp('127.0.0.1'), permits: (port) => allowedPorts.includes(port) },
    conditions: ownConditions(flight, conditions),
  });
  flight.attach({
    role: 'script',
    observe() {
      if (flight.steps % STEPS_PER_FRAME === 0) run.draw();
    },
  });
  return {
    result: () => ({
      script: run.status,
      console: run.console.lines.map((line) => withPlace(path, line)),
    }),
    async close() {
      await run.stop();
      if (saveFailure) throw new Error(saveFailure);
    },
  };
}
