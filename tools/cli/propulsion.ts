import type { Command } from 'commander';
import type { z } from 'zod';
import { messageOf } from '../../src/utils/errors';
import { printJson, readTextFile, startCpuClock } from './io';

const MAX_DESIGN_BYTES = 1e6;

/** Reads a design by itself, or inside the `{version, data}` record in which the app stores it. */
function solveFile<Input>(path: string, schema: z.ZodType<Input>, solve: (input: Input) => object) {
  const text = readTextFile(path, MAX_DESIGN_BYTES);
  try {
    const json = JSON.parse(text) as { data?: unknown } | null;
    const input = schema.parse(json?.data ?? json);
    const cpuS = startCpuClock();
    printJson({ ...solve(input), cpuS: cpuS() });
  } catch (error) {
    throw new Error(`${path}: ${messageOf(error)}`, { cause: error });
  }
}

export function addPropulsionCommands(program: Command): void {
  const designCommand = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument('<file>', `a design in JSON, such as examples/${name}.json`);

  designCommand('propeller', 'efficiency, thrust and power over advance ratio').action(
    async (path: string) => {
      const { propellerInputSchema } =
        await import('../../src/services/labs/propeller/propellerDesign');
      const { analysePropeller } =
        await import('../../src/services/labs/propeller/analysePropeller');
      solveFile(path, propellerInputSchema, (input) => ({ curve: analysePropeller(input).curve }));
    },
  );

  designCommand('engine', 'thrust and fuel flow over altitude and Mach number').action(
    async (path: string) => {
      const { engineInputSchema } = await import('../../src/services/labs/engine/engineDesign');
      const { mapEngine } = await import('../../src/services/labs/engine/engineMap');
      solveFile(path, engineInputSchema, (input) => ({ map: mapEngine(input) }));
    },
  );

  designCommand('jet', 'a gas turbine cycle, on and off design').action(async (path: string) => {
    const { jetInputSchema } = await import('../../src/services/labs/jet/jetDesign');
    const { analyseJet } = await import('../../src/services/labs/jet/analyseJet');
    solveFile(path, jetInputSchema, analyseJet);
  });
}
