import type { GroundElevation } from '../../../src/services/airport/runway';
import { contains, FILES, RECORD_GROUPS } from '../../../src/services/airport/scenery/format';
import { bytesOf } from '../encode';
import type { Point } from '../geometry';
import { maskGrid, pixelIndexAt, type TilePictures } from '../tiles';
import type { SceneryFiles } from '../folder';

const ALTITUDE_FIELD = 2;

function isWater(pictures: TilePictures[], at: Point): boolean {
  const finest = pictures.find(({ tile }) => contains(tile.bounds, ...at));
  return finest !== undefined && finest.mask[4 * pixelIndexAt(maskGrid(finest.tile), at)] > 127;
}

/** Stands the generated boxes, trees and lamps on the baked ground, and takes them out of its water. */
export function reseatSolids(
  files: SceneryFiles,
  pictures: TilePictures[],
  from: GroundElevation,
  to: GroundElevation,
): void {
  for (const kind of ['boxes', 'trees', 'lamps'] as const) {
    const fields = 4 * RECORD_GROUPS[kind];
    const all = new Int16Array(new Uint8Array(files.get(FILES[kind]) ?? []).buffer);
    const kept: number[] = [];
    for (let start = 0; start < all.length; start += fields) {
      const record = all.subarray(start, start + fields);
      const at: Point = [record[0], record[1]];
      record[ALTITUDE_FIELD] += Math.round(10 * (to(...at) - from(...at)));
      if (!isWater(pictures, at)) kept.push(...record);
    }
    files.set(FILES[kind], bytesOf(Int16Array.from(kept)));
  }
}
