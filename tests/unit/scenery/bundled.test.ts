import { describe, expect, it } from 'vitest';
import { pavementStrips } from '../../../src/services/airport/pavement';
import { GLIDE_PATH_ORIGIN_X_M, THRESHOLD_ELEVATION_M } from '../../../src/services/airport/runway';
import { linspace } from '../../../src/utils/math';
import { distanceM, distanceToLineM, place } from '../../../tools/scenery/geometry';
import { BUNDLED_SCENERY_DIR, readSceneryFolder } from '../../../tools/scenery/sceneryFolder';
import { inspect } from '../../support/scenery';

const scenery = await readSceneryFolder();
const map = await inspect(BUNDLED_SCENERY_DIR);
const [boxes, trees, lamps] = ['boxes', 'trees', 'lamps'].map(map.records);
const tops = [
  ...boxes.map(([xM, yM, baseDm, , , , heightDm]) => [xM, yM, (baseDm + heightDm) / 10]),
  ...trees.map(([xM, yM, baseDm, heightDm]) => [xM, yM, (baseDm + heightDm) / 10]),
  ...lamps.map(([xM, yM, altDm]) => [xM, yM, altDm / 10]),
];

describe('the bundled scenery', () => {
  it.each([
    ['Lac Saint-Louis', 45.41, -73.8],
    ['Lac des Deux Montagnes', 45.47, -73.97],
    ['La Prairie basin', 45.43, -73.53],
    ['the St Lawrence at Longue-Pointe', 45.56, -73.513],
  ])('has water at %s', (_, latDeg, lonDeg) => {
    expect(map.isWater(place(latDeg, lonDeg))).toBe(true);
  });

  it('has land under the whole final, and the lake dead ahead', () => {
    expect(linspace(-18_520, 5000, 300).filter((xM) => map.isWater([xM, 0]))).toEqual([]);
    expect(map.isWater([6000, 0])).toBe(true);
  });

  it('keeps the runway dark within a lit town', () => {
    const litShare = (fromXM, toXM) =>
      linspace(fromXM, toXM, 200).filter((xM) => map.isLamplit([xM, 40])).length / 200;
    expect(litShare(-400, 3353)).toBe(0);
    expect(litShare(-9000, -1200)).toBeGreaterThan(0.3);
  });

  it('stands nothing on a runway or a taxiway', () => {
    const strips = pavementStrips().filter(
      ({ finish }) => finish === 'runway' || finish === 'taxiway',
    );
    const onField = tops.filter(([xM, yM]) => xM > -600 && xM < 3400 && yM > -1700 && yM < 100);
    const inTheWay = onField.filter((at) =>
      strips.some(({ from, to, widthM }) => distanceToLineM([from, to], at) < widthM / 2),
    );
    expect(onField.length).toBeGreaterThan(100);
    expect(inTheWay).toEqual([]);
  });

  it('lets nothing reach an aircraft that is 1° below the glide path', () => {
    const pathAltM = (xM) =>
      THRESHOLD_ELEVATION_M + (GLIDE_PATH_ORIGIN_X_M - xM) * Math.tan((2 * Math.PI) / 180);
    expect(
      tops.filter(([xM, yM, altM]) => xM < 0 && Math.abs(yM) < 150 && altM > pathAltM(xM) - 10),
    ).toEqual([]);
  });

  it('has Place Ville Marie at its real place and height', () => {
    const tower = boxes.find((box) => distanceM(box, [-10_320, -8217]) < 5);
    expect((tower[2] + tower[6]) / 10 - scenery.groundElevationM(tower[0], tower[1])).toBeCloseTo(
      188,
      0,
    );
  });

  it('keeps to its share of the frame and of the download', () => {
    const triangles =
      scenery.terrain.triangles.length / 3 + 6 * boxes.length + 2 * (trees.length + lamps.length);
    expect(triangles).toBeLessThanOrEqual(190_000);
    expect(map.bytes).toBeLessThan(40e6);
  });
});
