import { THRESHOLD_ELEVATION_M, type GroundElevation } from '../../../src/services/airport/runway';
import { contains, type Bounds } from '../../../src/services/airport/scenery/format';
import { lerp } from '../../../src/utils/math';
import { generatedElevationM } from '../montreal/relief';
import { CITY_POST_M, REGION_POST_M } from '../terrain';
import { CITY_TILE, pixelIndexAt, REGION_TILE, type Grid } from '../tiles';
import { coverage } from './blur';
import { publicName } from './locations';
import { mosaic, type Reading } from './mosaic';
import type { Raster } from './openRaster';

const FEATHER_M = 300;
const THRESHOLD_TOLERANCE_M = 25;
/** Fill values such as -32767 lie far outside any real height, in metres, feet or decimetres. */
const SAMPLE_RANGE = [-1000, 30_000];

const HEIGHTS: Reading = {
  bands: 1,
  isGap: (samples, at) => !(samples[at] > SAMPLE_RANGE[0] && samples[at] < SAMPLE_RANGE[1]),
  convert:
    ({ scale, offset }) =>
    (sample) =>
      sample * scale + offset,
};

/** A grid whose pixel centres are the terrain's posts. */
function postGrid({ minXM, maxXM, minYM, maxYM }: Bounds, stepM: number): Grid {
  const halfM = stepM / 2;
  return {
    bounds: {
      minXM: minXM - halfM,
      maxXM: maxXM + halfM,
      minYM: minYM - halfM,
      maxYM: maxYM + halfM,
    },
    columns: (maxXM - minXM) / stepM + 1,
    rows: (maxYM - minYM) / stepM + 1,
  };
}

/** Catches heights in feet or in grey levels, where a source covers the one height that is known. */
async function checkUnits(raster: Raster): Promise<void> {
  const [altM] = await mosaic(
    [raster],
    postGrid({ minXM: 0, maxXM: 0, minYM: 0, maxYM: 0 }, CITY_POST_M),
    HEIGHTS,
  );
  if (Math.abs(altM - THRESHOLD_ELEVATION_M) > THRESHOLD_TOLERANCE_M) {
    throw new Error(
      `${publicName(raster.location)}: it puts the runway at ${altM.toFixed(1)} m, not ${THRESHOLD_ELEVATION_M} m. ` +
        'If its samples are not metres, end its name with #scale=N&offset=N',
    );
  }
}

async function postsOver(rasters: Raster[], grid: Grid): Promise<GroundElevation> {
  const heightsM = await mosaic(rasters, grid, HEIGHTS);
  const shares = coverage(heightsM, grid, FEATHER_M);
  return (xM, yM) => {
    const post = pixelIndexAt(grid, [xM, yM]);
    if (shares[post] === 1) return heightsM[post];
    return lerp(generatedElevationM(xM, yM), heightsM[post] || 0, shares[post]);
  };
}

/** The height of the nearest post: the sources', or the generated relief's in their gaps. */
export async function readHeights(rasters: Raster[]): Promise<GroundElevation> {
  for (const raster of rasters) await checkUnits(raster);
  const city = await postsOver(rasters, postGrid(CITY_TILE.bounds, CITY_POST_M));
  const region = await postsOver(rasters, postGrid(REGION_TILE.bounds, REGION_POST_M));
  return (xM, yM) => (contains(CITY_TILE.bounds, xM, yM) ? city : region)(xM, yM);
}
