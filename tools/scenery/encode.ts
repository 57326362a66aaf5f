import sharp from 'sharp';
import type { GroundElevation } from '../../src/services/airport/runway';
import { FILES, TREE_KINDS, type Manifest } from '../../src/services/airport/scenery/format';
import { wrapRad } from '../../src/utils/math';
import type { SceneryFiles } from './folder';
import type { Solids } from './generate/chooseSolids';
import type { Box } from './generate/plan';
import { cellRandom } from './generate/noise';
import { rectangle } from './geometry';
import type { buildTerrain } from './terrain';
import { colourGrid, maskGrid, type Grid, type TileLayout, type TilePictures } from './tiles';

type File = [name: string, content: Buffer];

export const bytesOf = ({ buffer, byteOffset, byteLength }: ArrayBufferView): Buffer =>
  Buffer.from(buffer, byteOffset, byteLength);

export const encodeTerrain = (
  { terrain, tiles }: ReturnType<typeof buildTerrain>,
  about: Omit<Manifest, 'tiles'>,
): File[] => [
  [FILES.manifest, Buffer.from(JSON.stringify({ ...about, tiles }, null, 2))],
  [FILES.vertices, bytesOf(terrain.vertices)],
  [FILES.triangles, bytesOf(terrain.triangles)],
  [FILES.neighbours, bytesOf(terrain.neighbours)],
];

const picture = (pixels: Uint8ClampedArray, { columns, rows }: Grid) =>
  sharp(pixels, { raw: { width: columns, height: rows, channels: 4 } }).removeAlpha();

/** Low quality drains the small patches of colour that photographs are made of. */
export const WEBP_QUALITY = { generated: 68, baked: 92 };

export const encodeTile = async (
  { tile, colour, mask }: TilePictures,
  quality: number,
): Promise<File[]> => [
  [
    FILES.colour(tile.name),
    await picture(colour, colourGrid(tile)).webp({ quality, effort: 3 }).toBuffer(),
  ],
  // Lossy WebP halves the resolution of colour, which would smear the mask's channels together.
  [
    FILES.mask(tile.name),
    await picture(mask, maskGrid(tile))
      .jpeg({ quality: 72, chromaSubsampling: '4:4:4' })
      .toBuffer(),
  ],
];

export async function decodeTile(files: SceneryFiles, tile: TileLayout): Promise<TilePictures> {
  const pixels = async (name: string) =>
    new Uint8ClampedArray(await sharp(files.get(name)).ensureAlpha().raw().toBuffer());
  return {
    tile,
    colour: await pixels(FILES.colour(tile.name)),
    mask: await pixels(FILES.mask(tile.name)),
  };
}

/** In falling order of x: the scene draws only a stretch of them, and blends trees from the far end. */
const records = (rows: number[][]) =>
  bytesOf(Int16Array.from(rows.sort(([aXM], [bXM]) => bXM - aXM).flat(), Math.round));
/** Sheds, which have few windows, are floodlit. Little else is. */
const wallLux = ({ glazing }: Box, index: number) =>
  (glazing > 0 && glazing < 0.3 ? 7 : 1.6) * cellRandom(index, 0) ** 2;
const decimetres = (...metres: number[]) => metres.map((each) => 10 * each);

/** docs/scenery.md lays the records out. */
export function encodeSolids({ boxes, trees, lamps }: Solids, groundM: GroundElevation): File[] {
  const boxRecord = (box: Box, index: number) => {
    const topAltM = groundM(...box.at) + (box.raisedM ?? 0) + box.heightM;
    // On a slope the walls reach down to the lowest corner.
    const baseAltM = box.raisedM
      ? topAltM - box.heightM
      : Math.min(...rectangle(box, box.lengthM, box.widthM).map((at) => groundM(...at)));
    return [
      ...[...box.at, 10 * baseAltM, 1000 * wrapRad(box.yawRad)],
      ...[...decimetres(box.lengthM, box.widthM, topAltM - baseAltM), 100 * box.glazing],
      ...[...box.wall, wallLux(box, index)],
      ...[...box.roof, 10 * (box.roofRiseM ?? 0)],
    ];
  };
  return [
    [FILES.boxes, records(boxes.map(boxRecord))],
    [
      FILES.trees,
      records(
        trees.map(({ at, heightM, colour, kind }) => [
          ...at,
          ...decimetres(groundM(...at), heightM),
          ...colour,
          TREE_KINDS.indexOf(kind),
        ]),
      ),
    ],
    [
      FILES.lamps,
      records(
        lamps.map(({ at, heightM, candela, colour }) => [
          ...at,
          10 * (groundM(...at) + heightM),
          candela,
          ...colour,
          0,
        ]),
      ),
    ],
  ];
}
