import { closeSync, openSync, writeSync } from 'node:fs';
import type { Flight } from '../../src/services/flight/flight';
import { STEPS_PER_S } from '../../src/services/flight/state';
import { VARIABLES } from '../../src/services/flight/variables';

const STEPS_PER_ROW = STEPS_PER_S / 10;

/** A CSV file of every variable. The `seed` column tells the runs apart. */
export function openTrace(path: string) {
  const file = openSync(path, 'w');
  const writeRow = (cells: (string | number)[]) => writeSync(file, `${cells.join(',')}\n`);
  const writeSample = (flight: Flight) =>
    writeRow([...VARIABLES.map(({ read }) => Math.round(read(flight) * 1e4) / 1e4), flight.seed]);
  writeRow([...VARIABLES.map(({ name }) => name), 'seed']);

  return {
    follow(flight: Flight): void {
      writeSample(flight);
      flight.attach({
        role: 'scenario',
        observe() {
          if (flight.steps % STEPS_PER_ROW === 0 || flight.outcome !== 'flying')
            writeSample(flight);
        },
      });
    },
    close: () => closeSync(file),
  };
}
