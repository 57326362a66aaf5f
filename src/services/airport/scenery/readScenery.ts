import { Buffer } from 'buffer';
import type { GroundElevation } from '../runway';
import { groundElevationOf } from './elevation';
import { FILES, manifestSchema, type Manifest, type Terrain } from './format';

export interface Scenery extends Manifest {
  terrain: Terrain;
  groundElevationM: GroundElevation;
  /** Reads one of `FILES`. The pictures are left to the scene, which alone needs them. */
  readFile(name: string): Promise<ArrayBuffer>;
}

export async function readScenery(readFile: Scenery['readFile']): Promise<Scenery> {
  const [json, vertices, triangles, neighbours] = await Promise.all(
    [FILES.manifest, FILES.vertices, FILES.triangles, FILES.neighbours].map((name) =>
      readFile(name),
    ),
  );
  const manifest = manifestSchema.parse(JSON.parse(Buffer.from(json).toString()));
  const terrain = {
    vertices: new Float32Array(vertices),
    triangles: new Uint16Array(triangles),
    neighbours: new Uint16Array(neighbours),
  };
  const widestTile = manifest.tiles[manifest.tiles.length - 1];
  const groundElevationM = groundElevationOf(terrain, widestTile.bounds);
  return { ...manifest, terrain, groundElevationM, readFile };
}
