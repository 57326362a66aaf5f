import { setImmediate } from 'node:timers/promises';
import { Command, Option } from 'commander';
import { messageOf } from '../../src/utils/errors';
import { bakeScenery } from './bake/bakeScenery';
import { findSources, withDefaults, type SourceOptions } from './bake/sources';
import { generateScenery } from './generate/generateScenery';
import { BUNDLED_SCENERY_DIR } from './sceneryFolder';
import { checkReplaceable, writeFolder } from './folder';

interface Options extends SourceOptions {
  generated?: boolean;
  out: string;
}

const report = (step: string) => console.log(step);

function interrupt(): void {
  console.error('Interrupted. The scenery is as it was.');
  process.exit(130);
}

async function run({ generated, out, ...sources }: Options): Promise<void> {
  checkReplaceable(out);
  process.on('SIGINT', interrupt).on('SIGTERM', interrupt);
  const files = generated
    ? await generateScenery(report)
    : await bakeScenery(await findSources(withDefaults(sources)), report);
  // A signal is heard only between steps: one already sent counts now, and none can split the write.
  await setImmediate();
  const bytes = writeFolder(out, files);
  process.off('SIGINT', interrupt).off('SIGTERM', interrupt);
  report(`Wrote ${(bytes / 1e6).toFixed(1)} MB to ${out}`);
}

new Command('npm run scenery --')
  .description('Bakes the scenery. With no source named, it downloads the open ones.')
  .option('--dem <geotiff...>', 'heights in metres: paths or URLs')
  .option('--imagery <geotiff...>', 'red, green and blue: paths or URLs')
  .option('--stac <url>', 'a STAC search address, for a clear day of Sentinel-2 imagery')
  .option('--credit <text...>', 'lines for the About screen')
  .addOption(
    new Option('--generated', 'read no source, and restore the generated scenery').conflicts([
      'dem',
      'imagery',
      'stac',
      'credit',
    ]),
  )
  .option('--out <dir>', 'the folder to replace', BUNDLED_SCENERY_DIR)
  .action(run)
  .parseAsync()
  .catch((error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  });
