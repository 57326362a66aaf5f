import { groundElevationOf } from '../../../src/services/airport/scenery/elevation';
import { readScenery } from '../../../src/services/airport/scenery/readScenery';
import { decodeTile, encodeTerrain, encodeTile, WEBP_QUALITY } from '../encode';
import { generateScenery, LAYOUT_CREDIT } from '../generate/generateScenery';
import { BUNDLED_SCENERY_DIR, readSceneryFolder } from '../sceneryFolder';
import { buildTerrain } from '../terrain';
import { REGION_TILE, TILES } from '../tiles';
import { readFolder, type SceneryFiles } from '../folder';
import { bakeTile } from './bakeTile';
import { readHeights } from './heights';
import { publicName } from './locations';
import { reflectanceReading } from './imagery';
import { mosaic } from './mosaic';
import { openRaster, type Raster } from './openRaster';
import { reseatSolids } from './reseat';
import type { Sources } from './sources';

type Report = (step: string) => void;

/** Generating takes a minute or two, so the app's copy is used unless a bake has replaced it. */
async function generatedFiles(report: Report): Promise<SceneryFiles> {
  const bundled = await readSceneryFolder().catch(() => undefined);
  return bundled?.sources.length === 0 ? readFolder(BUNDLED_SCENERY_DIR) : generateScenery(report);
}

async function bakeRasters(dem: Raster[], imagery: Raster[], credits: string[], report: Report) {
  report('Reading heights');
  const heightsM = await readHeights(dem);
  const reflectance = await reflectanceReading(imagery);
  const files = await generatedFiles(report);
  const generated = await readScenery(async (name) => new Uint8Array(files.get(name) ?? []).buffer);

  const finestPixelM = Math.min(...imagery.map(({ pixelM }) => pixelM));
  const pictures = await Promise.all(TILES.map((tile) => decodeTile(files, tile)));
  for (const [index, each] of imagery.length > 0 ? pictures.entries() : []) {
    report(`Baking the ${each.tile.name} tile (${index + 1} of ${TILES.length})`);
    await bakeTile(each, (grid) => mosaic(imagery, grid, reflectance), finestPixelM);
    for (const file of await encodeTile(each, WEBP_QUALITY.baked)) files.set(...file);
  }

  report('Building the terrain');
  const surface = buildTerrain(heightsM);
  reseatSolids(
    files,
    pictures,
    generated.groundElevationM,
    groundElevationOf(surface.terrain, REGION_TILE.bounds),
  );
  const about = {
    name: 'Baked scenery',
    credits: [...credits, 'Buildings, trees, lamps and any gaps are generated.', LAYOUT_CREDIT],
    sources: [...dem, ...imagery].map(({ location }) => publicName(location)),
  };
  return new Map([...files, ...encodeTerrain(surface, about)]);
}

/** Lays real heights and imagery over the generated scenery. It writes nothing. */
export async function bakeScenery(sources: Sources, report: Report): Promise<SceneryFiles> {
  const opened: Raster[] = [];
  try {
    for (const source of [...sources.dem, ...sources.imagery]) {
      report(`Opening ${publicName(source)}`);
      opened.push(await openRaster(source));
    }
    return await bakeRasters(
      opened.slice(0, sources.dem.length),
      opened.slice(sources.dem.length),
      sources.credits,
      report,
    );
  } finally {
    await Promise.all(opened.map((raster) => raster.close()));
  }
}
