import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { layChart } from '../../../src/components/charts/chartLayout';
import { formatTyped, parseTyped } from '../../../src/utils/numberText';
import { risingRoot } from '../../../src/utils/rootFinding';
import { between } from './arbitraries';

describe('typed numbers', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['0,125', 0.125],
    [' −3 ', -3],
    ['3e6', 3e6],
    ['5.', 5],
  ])('reads %j', (text, value) => {
    expect(parseTyped(text)).toBe(value);
  });

  it.each(['', '-', '10,000', '1,000.5', '1.2.3', '0x10', '5 m'])(
    'does not guess at %j',
    (text) => {
      expect(parseTyped(text)).toBeNaN();
    },
  );

  it('reads back what it shows, to five figures', () => {
    const check = (mantissa, exponent) => {
      const value = mantissa * 10 ** exponent;
      expect(Math.abs(parseTyped(formatTyped(value)) - value)).toBeLessThanOrEqual(
        5.1e-5 * Math.abs(value),
      );
    };
    fc.assert(fc.property(between(-9.7, 9.9), fc.integer({ min: -8, max: 9 }), check), { seed: 1 });
  });
});

describe('chart layout', () => {
  const lay = (points, options = {}) =>
    layChart({ x: { label: 'x' }, y: { label: 'y' }, series: [{ points }], ...options }, 360, 230);
  const DIAGONAL = [
    { x: 0, y: 0 },
    { x: 1, y: 0.1 },
  ];

  it('keeps every point inside the plot, also a lone or a constant one', () => {
    const point = fc.record({ x: between(-1e6, 1e6), y: between(-0.01, 0.01) });
    const check = (points, equalScale) => {
      const { x, y, left, right, top, bottom } = lay([...points, { x: points[0].x, y: NaN }], {
        equalScale,
      });
      for (const one of points) {
        expect(Math.abs(x.place(one.x) - (left + right) / 2)).toBeLessThan(
          (right - left) / 2 + 0.01,
        );
        expect(Math.abs(y.place(one.y) - (top + bottom) / 2)).toBeLessThan(
          (bottom - top) / 2 + 0.01,
        );
      }
    };
    fc.assert(fc.property(fc.array(point, { minLength: 1 }), fc.boolean(), check), { seed: 1 });
  });

  it('draws a unit as long on both axes at equal scale', () => {
    const { x, y } = lay(DIAGONAL, { equalScale: true });
    expect(x.place(1) - x.place(0)).toBeCloseTo(y.place(0) - y.place(1));
  });

  it('puts larger values lower on an inverted axis', () => {
    const { y } = lay(DIAGONAL, { y: { label: 'Cp', inverted: true } });
    expect(y.place(0.1)).toBeGreaterThan(y.place(0));
  });

  it('labels ticks in the display unit', () => {
    const { y } = lay(DIAGONAL, { y: { label: 'y', unit: { symbol: '%', si: 0.01 } } });
    expect(y.ticks.at(-1)).toEqual({ text: '10', at: y.place(0.1) });
  });
});

describe('the root finder', () => {
  const search = { guess: 2, stride: 0.1, min: -5, max: 5, tolerance: 1e-10 };

  it('takes the root at which the curve rises', () => {
    expect(risingRoot((x) => x * x - 2, search)).toBeCloseTo(Math.SQRT2, 9);
  });

  it('says when there is none', () => {
    expect(risingRoot((x) => x * x + 1, search)).toBeUndefined();
  });
});
