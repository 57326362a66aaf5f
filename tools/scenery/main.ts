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

async function run({ generated, out, ...sources }: Options): Promise<void> {
  checkReplaceable(out);
  const files = generated
    ? await generateScenery(report)
    : await bakeScenery(await findSources(withDefaults(sources)), report);
  report(`Wrote ${(writeFolder(out, files) / 1e6).toFixed(1)} MB to ${out}`);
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
