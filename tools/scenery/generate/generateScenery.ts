import { groundElevationOf } from '../../../src/services/airport/scenery/elevation';
import { encodeSolids, encodeTerrain, encodeTile, WEBP_QUALITY } from '../encode';
import { generatedElevationM } from '../montreal/relief';
import { buildTerrain } from '../terrain';
import { REGION_TILE, TILES } from '../tiles';
import type { SceneryFiles } from '../folder';
import { chooseSolids } from './chooseSolids';
import { drawDetailPictures } from './detailPictures';
import { paintTile } from './paintTile';
import { planMontreal } from './planMontreal';

export const LAYOUT_CREDIT =
  'Airport layout and highway crossings after © OpenStreetMap contributors (ODbL).';

/** Montreal from rules and a few known positions. It reads nothing, and always comes out the same. */
export async function generateScenery(report: (step: string) => void): Promise<SceneryFiles> {
  report('Generating the city');
  const surface = buildTerrain(generatedElevationM);
  const plan = planMontreal();
  const solids = chooseSolids(plan);
  const files: SceneryFiles = new Map([
    ...encodeTerrain(surface, {
      name: 'Generated scenery',
      credits: [
        'Drawn by rule from approximate positions, without satellite imagery.',
        LAYOUT_CREDIT,
      ],
      sources: [],
    }),
    ...encodeSolids(solids, groundElevationOf(surface.terrain, REGION_TILE.bounds)),
    ...drawDetailPictures(),
  ]);
  const standing = new Set([...solids.boxes, ...solids.trees]);
  for (const tile of TILES) {
    report(`Painting the ${tile.name} tile`);
    for (const file of await encodeTile(paintTile(plan, standing, tile), WEBP_QUALITY.generated))
      files.set(...file);
  }
  return files;
}
