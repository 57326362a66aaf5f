import { Option, type Command } from 'commander';
import { BELOW_PATH_RANGE_DEG, FINAL_RANGE_NM } from '../../src/services/flight/start';
import { CONDITION_RANGES, PRESET_NAMES } from '../../src/services/weather/conditions';
import type { FlyOptions } from './flyRun';
import { scriptExtension } from './flyScript';
import { udpExtension } from './flyUdp';
import { integerIn, numberIn } from './io';

const EXTENSIONS = [scriptExtension, udpExtension];
const DAY_S = 86_400;

const inRange = ({ min, max }: { min: number; max: number }) => numberIn(min, max);

export function addFlyCommand(program: Command): void {
  const command = program
    .command('fly')
    .description('Autoland on 24R to a full stop, and print one line of JSON per run.')
    .option('--nm <distance>', 'start this far before the threshold', inRange(FINAL_RANGE_NM), 5)
    .option('--below-deg <angle>', 'start below the glide path', inRange(BELOW_PATH_RANGE_DEG), 0)
    .addOption(
      new Option('--conditions <preset>', 'time and visibility')
        .choices(PRESET_NAMES)
        .default('day'),
    )
    .option('--wind-dir <degrees>', 'magnetic, where the wind blows from', numberIn(0, 360), 237)
    .option('--wind-kt <speed>', 'steady wind at 10 m', inRange(CONDITION_RANGES.windKt), 0)
    .option('--gust-kt <speed>', 'usual peak above the wind', inRange(CONDITION_RANGES.gustKt), 0)
    .option('--wet', 'wet runway', false)
    .option('--seed <number>', "the first run's gusts", integerIn(0, 2 ** 32 - 1), 1)
    .option('--runs <count>', 'flights, with the seed counting up', integerIn(1, 100_000), 1)
    .option(
      '--seconds <time>',
      'stop after this much flight (default: an hour)',
      numberIn(0, DAY_S),
    )
    .option('--realtime', 'keep pace with the clock', false)
    .option('--trace <file.csv>', 'write every variable, ten times a second')
    .action(async (options: FlyOptions) => {
      const { flyRuns } = await import('./flyRun');
      await flyRuns(options, EXTENSIONS);
    });
  for (const extension of EXTENSIONS) extension.addOptions(command);
}
