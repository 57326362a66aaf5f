import { Argument, type Command } from 'commander';
import { SCENARIO_NAMES, type ScenarioName } from '../../src/services/labs/scenarios/scenarioRun';
import { printJson, startCpuClock } from './io';

export function addScenarioCommand(program: Command): void {
  program
    .command('scenario')
    .description('Fly a scenario with the light twin, and print its samples and figures.')
    .addArgument(new Argument('<name>', 'which one').choices(SCENARIO_NAMES))
    .action(async (name: ScenarioName) => {
      const { LIGHT_TWIN } = await import('../../src/services/flight/lightTwin');
      const { aircraftEntrant, ScenarioFlight } =
        await import('../../src/services/labs/scenarios/scenarioFlight');
      const cpuS = startCpuClock();
      const result = new ScenarioFlight(name, aircraftEntrant(LIGHT_TWIN)).flyUntil(Infinity);
      printJson({ ...result, cpuS: cpuS() });
    });
}
