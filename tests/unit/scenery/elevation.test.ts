import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { airfieldElevationM } from '../../../src/services/airport/runway';
import { TerrainProbe } from '../../../src/services/airport/scenery/elevation';
import { FLOATS_PER_VERTEX, LEVEL_AIRFIELD } from '../../../src/services/airport/scenery/format';
import { place } from '../../../tools/scenery/geometry';
import { readSceneryFolder } from '../../../tools/scenery/sceneryFolder';

const { terrain, groundElevationM } = await readSceneryFolder();
const between = (min, max) => fc.double({ min, max, noNaN: true });
const seeded = { seed: 24, numRuns: 2000 };

describe('the bundled terrain', () => {
  it('gives the flight the height of the triangle that is drawn', () => {
    const anyTriangle = fc.nat(terrain.triangles.length / 3 - 1);
    const property = fc.property(anyTriangle, between(0, 1), between(0, 1), (triangle, u, v) => {
      const weights = [u, (1 - u) * v, (1 - u) * (1 - v)];
      const corners = [...terrain.triangles.subarray(3 * triangle, 3 * triangle + 3)];
      const [xM, yM, altM] = [0, 1, 2].map((axis) =>
        corners.reduce(
          (sum, at, i) => sum + weights[i] * terrain.vertices[FLOATS_PER_VERTEX * at + axis],
          0,
        ),
      );
      expect(groundElevationM(xM, yM)).toBeCloseTo(altM, 2);
    });
    fc.assert(property, seeded);
  });

  it('draws the airfield level with the runway', () => {
    const { minXM, maxXM, minYM, maxYM } = LEVEL_AIRFIELD;
    const drawn = new TerrainProbe(terrain);
    const property = fc.property(between(minXM, maxXM), between(minYM, maxYM), (xM, yM) => {
      expect(drawn.elevationM(xM, yM)).toBeCloseTo(airfieldElevationM(xM), 2);
    });
    fc.assert(property, seeded);
  });

  it('has Mount Royal at its real height', () => {
    expect(Math.abs(groundElevationM(...place(45.506, -73.5912)) - 232.5)).toBeLessThan(10);
  });

  it('answers at any distance', () => {
    const anywhere = between(-Infinity, Infinity);
    const property = fc.property(anywhere, anywhere, (xM, yM) => groundElevationM(xM, yM) > -10);
    fc.assert(property, seeded);
  });
});
