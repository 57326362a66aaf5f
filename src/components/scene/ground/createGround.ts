import { NoColorSpace, SRGBColorSpace, type Mesh, type Texture } from 'three/webgpu';
import { FILES } from '../../../services/airport/scenery/format';
import { loadScenery } from '../../../services/airport/scenery/loadScenery';
import type { Environment } from '../Environment';
import { createBoxes } from './boxes';
import { createLamps } from './lamps';
import { createTerrain } from './terrain';
import { loadTexture, repeating } from './textures';
import { createTrees } from './trees';

/** The scene adds the meshes, and disposes of them and of the textures. */
export interface Ground {
  meshes: Mesh[];
  textures: Texture[];
}

export async function createGround(env: Environment): Promise<Ground> {
  const scenery = await loadScenery();
  const { tiles, readFile } = scenery;
  const tilePictures = (file: (tileName: string) => string) =>
    Promise.all(tiles.map(({ name }) => loadTexture(readFile(file(name)), SRGBColorSpace)));
  const [colours, masks, grain, facades, crowns, boxes, trees, lamps] = await Promise.all([
    tilePictures(FILES.colour),
    tilePictures(FILES.mask),
    loadTexture(readFile(FILES.grain), NoColorSpace).then(repeating),
    loadTexture(readFile(FILES.facades), NoColorSpace).then(repeating),
    loadTexture(readFile(FILES.crowns), NoColorSpace),
    readFile(FILES.boxes),
    readFile(FILES.trees),
    readFile(FILES.lamps),
  ]);
  return {
    meshes: [
      createBoxes(env, boxes, { facades, grain }),
      ...createTerrain(env, scenery, { colours, masks, grain }),
      createTrees(env, trees, crowns),
      createLamps(env, lamps),
    ],
    textures: [...colours, ...masks, grain, facades, crowns],
  };
}
