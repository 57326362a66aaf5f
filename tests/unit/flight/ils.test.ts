import { describe, expect, it } from 'vitest';
import { receiveIls } from '../../../src/services/airport/ils';
import { runwayFrame, THRESHOLD_ELEVATION_M } from '../../../src/services/airport/runway';
import { M_PER_FT, M_PER_NM } from '../../../src/utils/units';
import { onFinal } from '../../support/flying';

function at(xM, yM, heightM) {
  const reading = {};
  receiveIls(xM, yM, THRESHOLD_ELEVATION_M + heightM, reading);
  return reading;
}

describe('the ILS', () => {
  it('does not lead beside the runway: it is centred at the threshold and at 10 NM', () => {
    expect(at(0, 0, 15).localizerDots).toBe(0);
    expect(at(-10 * M_PER_NM, 0, 986).localizerDots).toBe(0);
    const lonnaFix = runwayFrame.toLocal({ latDeg: 45.610667, lonDeg: -73.5685 });
    expect(Math.abs(at(lonnaFix.xM, lonnaFix.yM, 1000).localizerDots)).toBeLessThan(0.03);
  });

  it('has a course 700 ft wide at the threshold, which widens as an angle does', () => {
    expect(at(0, 350 * M_PER_FT, 15).localizerDots).toBeCloseTo(2, 2);
    expect(at(-3615, -350 * M_PER_FT, 200).localizerDots).toBeCloseTo(-1, 2);
  });

  it('crosses the threshold at 50 ft, with full scale at 0.72°', () => {
    expect(Math.abs(at(0, 0, 50 * M_PER_FT).glideslopeDots)).toBeLessThan(0.15);
    expect(onFinal(5, {}, 0.72).state.glideslopeDots).toBeCloseTo(-2, 6);
    expect(onFinal(5, {}, -0.36).state.glideslopeDots).toBeCloseTo(1, 6);
    expect(onFinal(5, {}, 2).state.glideslopeDots).toBe(-2.5);
  });

  it('gives the distance to the threshold', () => {
    expect(onFinal(3).state.dmeM / M_PER_NM).toBeCloseTo(3, 1);
    expect(onFinal(0).state.dmeM).toBeLessThan(1);
  });

  it('flags what it cannot receive', () => {
    expect(at(600, 0, 5)).toMatchObject({
      localizerValid: 1,
      glideslopeValid: 0,
      glideslopeDots: 0,
    });
    expect(at(4000, 0, 300)).toMatchObject({ localizerValid: 0, localizerDots: 0 });
    expect(at(-2000, 6000, 300).localizerValid).toBe(0);
  });
});
