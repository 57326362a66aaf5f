import { FILES, type Manifest } from '../../src/services/airport/scenery/format';
import { generatedElevationM } from './montreal/relief';
import { BUNDLED_SCENERY_DIR } from './sceneryFolder';
import { buildTerrain } from './terrain';
import { checkReplaceable, writeFolder, type SceneryFiles } from './writeFolder';

checkReplaceable(BUNDLED_SCENERY_DIR);
const { terrain, tiles } = buildTerrain(generatedElevationM);
const manifest: Manifest = {
  name: 'Generated scenery',
  credits: [
    'Drawn by rule from approximate positions. It holds no survey or satellite data.',
    'Airport layout and highway crossings after © OpenStreetMap contributors (ODbL).',
  ],
  sources: [],
  tiles,
};
const files: SceneryFiles = new Map();
files.set(FILES.manifest, JSON.stringify(manifest, null, 2));
files.set(FILES.vertices, terrain.vertices);
files.set(FILES.triangles, terrain.triangles);
files.set(FILES.neighbours, terrain.neighbours);
writeFolder(BUNDLED_SCENERY_DIR, files);
