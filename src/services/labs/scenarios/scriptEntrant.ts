import { formatLine } from '../../scripting/console';
import { ScriptRun, type ScriptWorld } from '../../scripting/scriptRun';
import { ownConditions } from '../../scripting/weatherServices';
import type { Entrant } from './scenarioFlight';

/** A script meets the scenario's weather, and what it changes there stays there. */
export function scriptEntrant(
  { name, source }: { name: string; source: string },
  world: Omit<ScriptWorld, 'conditions'>,
): Entrant {
  let run: ScriptRun | undefined;
  return {
    name,
    enter(flight, startFor, conditions) {
      const ownWorld = { ...world, conditions: ownConditions(flight, conditions) };
      run = new ScriptRun(flight, startFor, source, ownWorld);
    },
    // The light twin takes over from a stopped script, and its results are not the script's.
    check() {
      if (run?.status !== 'stopped') return;
      // The last line says that it stopped, and the one before says why.
      const reason = run.console.lines.at(-2);
      throw new Error(`“${name}” stopped. ${reason ? formatLine(reason) : ''}`);
    },
    leave: () => void run?.stop(),
  };
}
