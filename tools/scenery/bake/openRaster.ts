import { stat } from 'node:fs/promises';
import { BaseClient, fromCustomClient, fromFile, type GeoTIFFImage } from 'geotiff';
import { distanceM, type Point } from '../geometry';
import { fetchOk, isUrl, naming, SCALING } from './locations';
import { projectionOf } from './projections';

export interface Raster {
  location: string;
  /** The full picture, then its overviews. */
  levels: GeoTIFFImage[];
  /** From the runway frame to the full picture, whose first pixel spans 0 to 1. */
  toPixel(at: Point): Point;
  pixelM: number;
  noData: number | null;
  /** A sample times `scale`, plus `offset`, is its value. */
  scale: number;
  offset: number;
  close(): Promise<void>;
}

const PIXEL_IS_POINT = 2;
const SUBFILE_IS_MASK = 4;

/** geotiff's own client reports every failure as "Error fetching data" and never times out. */
class RangeClient extends BaseClient {
  override async request({ headers }: RequestInit = {}) {
    const response = await fetchOk(this.url, { headers });
    return {
      ok: true,
      status: response.status,
      getHeader: (name: string) => response.headers.get(name) ?? undefined,
      getData: () => response.arrayBuffer(),
    };
  }
}

/** geotiff would read zeros past the end of a file. */
async function checkWhole(
  { isTiled, fileDirectory }: GeoTIFFImage,
  fileBytes: number,
): Promise<void> {
  const starts = (await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets')) ?? [];
  const lengths =
    (await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts')) ?? [];
  if (Array.from(starts).some((start, i) => start + lengths[i] > fileBytes))
    throw new Error('it is cut short');
}

async function openImages(location: string) {
  const file = isUrl(location) ? undefined : await stat(location).catch(() => undefined);
  if (!isUrl(location) && !file?.isFile()) throw new Error('no such file');
  const tiff = await (
    file ? fromFile(location) : fromCustomClient(new RangeClient(location))
  ).catch((error: unknown) => {
    throw error instanceof Error && /byte order|magic number/.test(error.message)
      ? new Error('it is not a TIFF')
      : error;
  });
  const length = await tiff.getImageCount();
  const images = await Promise.all(Array.from({ length }, (_, i) => tiff.getImage(i)));
  if (file) await Promise.all(images.map((image) => checkWhole(image, file.size)));
  return { tiff, images };
}

function pixelMapOf(image: GeoTIFFImage): Raster['toPixel'] {
  const keys = image.getGeoKeys();
  const epsg = keys?.ProjectedCSTypeGeoKey ?? keys?.GeographicTypeGeoKey;
  if (!epsg) throw new Error('it names no projection, so it is not a GeoTIFF');
  const matrix = image.fileDirectory.getValue('ModelTransformation');
  if (matrix?.[1] || matrix?.[4]) throw new Error('its grid is rotated: reproject it north up');

  const project = projectionOf(epsg);
  const [originX, originY] = image.getOrigin();
  const [stepX, stepY] = matrix ? [matrix[0], matrix[5]] : image.getResolution();
  const shift = keys?.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0.5 : 0;
  return (at) => {
    const [x, y] = project(at);
    return [(x - originX) / stepX + shift, (y - originY) / stepY + shift];
  };
}

export function openRaster(source: string): Promise<Raster> {
  const [location, suffix] = source.split(SCALING);
  return naming(location, async () => {
    const { tiff, images } = await openImages(location);
    const [full] = images;
    const toPixel = pixelMapOf(full);

    const given = new URLSearchParams(suffix);
    const stored = await full.getGDALMetadata(0);
    const scale = Number(given.get('scale') ?? stored?.SCALE ?? 1);
    const offset = Number(given.get('offset') ?? stored?.OFFSET ?? 0);
    if (!Number.isFinite(scale + offset)) throw new Error('its scale and offset must be numbers');
    return {
      location,
      levels: images.filter(
        ({ fileDirectory }) => !((fileDirectory.getValue('NewSubfileType') ?? 0) & SUBFILE_IS_MASK),
      ),
      toPixel,
      pixelM: 1000 / distanceM(toPixel([0, 0]), toPixel([1000, 0])),
      noData: full.getGDALNoData(),
      scale,
      offset,
      close: async () => void (await tiff.close()),
    };
  });
}
