import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { airfieldLights } from '../../../src/services/airport/lights';
import { pavementStrips } from '../../../src/services/airport/pavement';
import { runwayFrame } from '../../../src/services/airport/runway';
import { M_PER_FT, M_PER_NM } from '../../../src/utils/units';

const on24R = (system, color) =>
  airfieldLights().filter(
    (light) => light.system === system && light.yM > -100 && (!color || light.color === color),
  );
const stationsFt = (lights) =>
  [...new Set(lights.map(({ xM }) => Math.round(xM / M_PER_FT)))].sort((a, b) => a - b);
const every = (stepFt, firstFt, lastFt) =>
  Array.from({ length: (lastFt - firstFt) / stepFt + 1 }, (_, i) => firstFt + i * stepFt);

describe('the ALSF-2', () => {
  it('has 144 white lights, 54 red and 15 flashers, at their stations', () => {
    expect(on24R('approach', 'white')).toHaveLength(144);
    expect(stationsFt(on24R('approach', 'white'))).toEqual(every(100, -2400, -100));
    expect(on24R('approach', 'red')).toHaveLength(54);
    expect(stationsFt(on24R('approach', 'red'))).toEqual(every(100, -900, -100));
    expect(on24R('flashers')).toHaveLength(15);
  });

  it('has crossbars at 500 ft and at 1,000 ft, the outer one reaching 50 ft out', () => {
    const at = (stationFt) =>
      on24R('approach', 'white').filter(({ xM }) => Math.round(-xM / M_PER_FT) === stationFt);
    expect([400, 500, 1000].map((stationFt) => at(stationFt).length)).toEqual([5, 13, 21]);
    expect(Math.max(...at(1000).map(({ yM }) => yM)) / M_PER_FT).toBeCloseTo(50);
  });

  it('fires its flashers from the far end toward the threshold', () => {
    const byDelay = on24R('flashers').sort((a, b) => a.flashDelayS - b.flashDelayS);
    expect(byDelay).toEqual(on24R('flashers').sort((a, b) => a.xM - b.xM));
    expect(byDelay.at(-1).flashDelayS).toBeLessThan(0.5);
  });
});

describe('the runway', () => {
  it('has edge lights every 200 ft, yellow over the last 2,000 ft', () => {
    expect(stationsFt(on24R('edge'))).toEqual(every(200, 0, 11_000));
    expect(stationsFt(on24R('edge', 'yellow'))).toEqual(every(200, 9000, 11_000));
  });

  it('codes its centreline lights by the distance to go', () => {
    expect(stationsFt(on24R('centreline'))).toEqual(every(50, 75, 10_925));
    const colorsBetween = (fromM, toM) =>
      on24R('centreline')
        .filter(({ xM }) => xM > fromM && xM < toM)
        .map(({ color }) => color[0])
        .join('');
    expect(colorsBetween(0, 2438)).toMatch(/^w+$/);
    expect(colorsBetween(2438, 3048)).toMatch(/^(rw)+$/);
    expect(colorsBetween(3048, 3353)).toMatch(/^r+$/);
  });

  it('has 30 pairs of touchdown zone bars, in line with the red side rows', () => {
    const offsets = (lights) => new Set(lights.map(({ yM }) => yM));
    expect(on24R('touchdownZone')).toHaveLength(180);
    expect(offsets(on24R('touchdownZone'))).toEqual(offsets(on24R('approach', 'red')));
  });

  it('has its PAPI on the left, abeam the glide path origin, steepest nearest the runway', () => {
    expect(on24R('papi').map(({ xM, yM, transitionDeg }) => [xM, yM, transitionDeg])).toEqual([
      [291, -45.5, 3.5],
      [291, -54.5, 3.17],
      [291, -63.5, 2.83],
      [291, -72.5, 2.5],
    ]);
  });

  it('is painted with 16 threshold stripes and an aiming point 1,020 ft in', () => {
    const startingAt = (startFt) =>
      pavementStrips().filter(
        ({ finish, from }) =>
          finish === 'white' &&
          Math.abs(from[0] / M_PER_FT - startFt) < 0.1 &&
          Math.abs(from[1]) < 31,
      );
    expect(startingAt(20)).toHaveLength(16);
    expect(startingAt(1020).map(({ widthM }) => Math.round(widthM / M_PER_FT))).toEqual([30, 30]);
  });
});

describe('the runway frame', () => {
  it('puts the far end and the fix LONNA on the centreline', () => {
    const farEnd = runwayFrame.toLocal({ latDeg: 45.461063, lonDeg: -73.765015 });
    expect(Math.hypot(farEnd.xM - 3357, farEnd.yM)).toBeLessThan(2);
    const lonna = runwayFrame.toLocal({ latDeg: 45.610667, lonDeg: -73.5685 });
    expect(Math.abs(lonna.yM)).toBeLessThan(6);
    expect(-lonna.xM / M_PER_NM).toBeCloseTo(10.4, 1);
  });

  it('converts there and back', () => {
    const metres = fc.integer({ min: -100_000, max: 100_000 });
    fc.assert(
      fc.property(metres, metres, (xM, yM) => {
        const back = runwayFrame.toLocal(runwayFrame.toLatLon(xM, yM));
        expect(Math.hypot(back.xM - xM, back.yM - yM)).toBeLessThan(0.01);
      }),
      { seed: 1 },
    );
  });
});
