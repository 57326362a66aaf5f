import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fromArrayBuffer, writeArrayBuffer } from 'geotiff';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished } from 'vitest';
import { runwayFrame } from '../../../src/services/airport/runway';
import { readHeights } from '../../../tools/scenery/bake/heights';
import { mosaic } from '../../../tools/scenery/bake/mosaic';
import { openRaster } from '../../../tools/scenery/bake/openRaster';
import { projectionOf } from '../../../tools/scenery/bake/projections';
import { DEFAULT_DEM, DEFAULT_STAC, withDefaults } from '../../../tools/scenery/bake/sources';
import { findClearDay } from '../../../tools/scenery/bake/stac';
import { place } from '../../../tools/scenery/geometry';
import { generatedElevationM } from '../../../tools/scenery/montreal/relief';
import { scratchFolder, serve, stacItem } from '../../support/scenery';

const dir = scratchFolder();
const SIZE = 100;
const STEP_DEG = 0.001;
const tiltedPlainM = ({ latDeg, lonDeg }) =>
  32 + 2000 * (latDeg - 45.483) + 1000 * (lonDeg + 73.736);

/** A square of 0.1° whose samples are `valueAt` their own centres. */
async function dem(name, westDeg, valueAt, { pointSampled = false, ...tags } = {}) {
  const half = pointSampled ? 0 : 0.5;
  const samples = Float32Array.from({ length: SIZE * SIZE }, (_, i) =>
    valueAt({
      latDeg: 45.53 - STEP_DEG * (Math.floor(i / SIZE) + half),
      lonDeg: westDeg + STEP_DEG * ((i % SIZE) + half),
    }),
  );
  const path = join(dir, name);
  const file = writeArrayBuffer(samples, {
    width: SIZE,
    height: SIZE,
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    GTRasterTypeGeoKey: pointSampled ? 2 : 1,
    ModelPixelScale: [STEP_DEG, STEP_DEG, 0],
    ModelTiepoint: [0, 0, 0, westDeg, 45.53, 0],
    ...tags,
  });
  writeFileSync(path, Buffer.from(file));
  return path;
}

async function heightsFrom(...sources) {
  const rasters = await Promise.all(sources.map(openRaster));
  onTestFinished(() => Promise.all(rasters.map((raster) => raster.close())));
  return readHeights(rasters);
}

const nearestPost = (latDeg, lonDeg) =>
  place(latDeg, lonDeg).map((metres) => 30 * Math.round(metres / 30));

describe('heights', () => {
  it('join point-sampled and area-sampled files without a shift or a seam', async () => {
    const heightM = await heightsFrom(
      await dem('west.tif', -73.8, tiltedPlainM),
      await dem('east.tif', -73.7005, tiltedPlainM, { pointSampled: true }),
    );
    for (const lonDeg of [-73.78, -73.72, -73.702, -73.698, -73.65]) {
      const post = nearestPost(45.49, lonDeg);
      expect(heightM(...post)).toBeCloseTo(tiltedPlainM(runwayFrame.toLatLon(...post)), 1);
    }
  });

  it('come from the next file over nodata, and from the generated relief beyond them all', async () => {
    const holed = ({ latDeg }) => (latDeg > 45.51 ? 999 : latDeg < 45.45 ? -32_767 : 40);
    const heightM = await heightsFrom(
      await dem('holed.tif', -73.8, holed, { GDAL_NODATA: '999\0' }),
      `${await dem('feet.tif', -73.8, () => 150)}#scale=0.3048`,
    );
    expect(heightM(...nearestPost(45.48, -73.75))).toBeCloseTo(40);
    expect(heightM(...nearestPost(45.52, -73.75))).toBeCloseTo(45.72);
    expect(heightM(...nearestPost(45.44, -73.75))).toBeCloseTo(45.72);
    const summit = nearestPost(45.506, -73.5912);
    expect(heightM(...summit)).toBe(generatedElevationM(...summit));
  });

  it('are refused when they are not in metres', async () => {
    await expect(heightsFrom(await dem('feet.tif', -73.8, () => 106))).rejects.toThrow(
      /feet\.tif: it puts the runway at 106\.0 m/,
    );
  });
});

describe('projections', () => {
  it('put the threshold where UTM zone 18 has it', () => {
    for (const epsg of [32618, 26918, 2959]) {
      expect(projectionOf(epsg)([0, 0]).map(Math.round)).toEqual([598_787, 5_037_416]);
    }
  });

  it('keep Canada’s Lambert grid true to scale on its standard parallel', () => {
    const project = projectionOf(3979);
    const [xM, yM] = place(49, -73.7);
    const [[x0, y0], [x1, y1]] = [project([xM, yM]), project([xM + 700, yM + 700])];
    expect(Math.hypot(x1 - x0, y1 - y0) / Math.hypot(700, 700)).toBeCloseTo(1, 1);
    expect(x0).toBeGreaterThan(1.5e6);
  });

  it('name one that is unknown', () => {
    expect(() => projectionOf(27700)).toThrow('EPSG:27700');
  });
});

it('reads the overview of a JPEG-compressed picture that fits the grid', async () => {
  const stripes = Buffer.alloc(1024 * 1024 * 3).map((_, i) =>
    i % 3 === 0 && Math.floor(i / 3) % 1024 < 512 ? 200 : 60,
  );
  const file = await sharp(stripes, { raw: { width: 1024, height: 1024, channels: 3 } })
    .tiff({ pyramid: true, tile: true, compression: 'jpeg' })
    .toBuffer();
  const tiff = await fromArrayBuffer(new Uint8Array(file).buffer);
  const levels = await Promise.all([0, 1, 2].map((level) => tiff.getImage(level)));
  levels[0].readRasters = () => Promise.reject(new Error('read in full'));
  const raster = { location: 'stripes.tif', levels, pixelM: 1, toPixel: (at) => at, noData: null };
  const grid = { bounds: { minXM: 0, maxXM: 1024, minYM: 0, maxYM: 1024 }, columns: 2, rows: 2 };
  const values = await mosaic([raster], grid, {
    bands: 3,
    isGap: () => false,
    convert: () => (sample) => sample,
  });
  expect([...values.subarray(0, 6)].map((value) => 10 * Math.round(value / 10))).toEqual([
    200, 60, 60, 60, 60, 60,
  ]);
});

describe('the search for a clear day', () => {
  async function searching(...replies) {
    const server = await serve({
      '/search': (response) => response.end(JSON.stringify({ features: replies.shift() ?? [] })),
    });
    onTestFinished(server.close);
    return { ...server, found: findClearDay(`${server.origin}/search`) };
  }
  const href = (name) => `http://127.0.0.1/${name}.tif`;

  it('takes both halves from one day, by the cloudier half, widening until there is one', async () => {
    const { found, requests } = await searching(
      [stacItem('2024-10-20', '18TWR', 0, href('alone'))],
      [
        { properties: {}, assets: {} },
        stacItem('2023-10-12', '18TWR', 0, href('clearest')),
        stacItem('2023-10-12', '18TXR', 1.9, href('cloudy')),
        stacItem('2023-10-27', '18TXR', 0.6, href('east')),
        stacItem('2023-10-27', '18TWR', 0.4, href('west')),
      ],
    );
    expect(await found).toEqual({ date: '2023-10-27', urls: [href('west'), href('east')] });
    expect(JSON.parse(requests[0].body)).toMatchObject({
      collections: ['sentinel-2-l2a'],
      bbox: [-74.1, 45.2, -73.3, 45.8],
    });
  });

  it('says when there is none', async () => {
    await expect((await searching()).found).rejects.toThrow('no clear day has both');
  });
});

it('turns to the open sources only when none is named', () => {
  expect(withDefaults({})).toEqual({ dem: [DEFAULT_DEM], stac: DEFAULT_STAC });
  expect(withDefaults({ dem: ['a.tif'] })).toEqual({ dem: ['a.tif'] });
});
