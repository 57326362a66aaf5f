import { generateScenery } from './generate/generateScenery';
import { BUNDLED_SCENERY_DIR } from './sceneryFolder';
import { checkReplaceable, writeFolder } from './writeFolder';

checkReplaceable(BUNDLED_SCENERY_DIR);
void generateScenery(console.error).then((files) => writeFolder(BUNDLED_SCENERY_DIR, files));
