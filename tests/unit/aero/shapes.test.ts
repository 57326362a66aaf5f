import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  bezierOutline,
  moveControlPoint,
  STARTING_CONTROL_POINTS,
} from '../../../src/services/labs/airfoil/bezier';
import { nacaOutline } from '../../../src/services/labs/airfoil/naca';
import {
  checkOutline,
  foremostIndex,
  measureShape,
} from '../../../src/services/labs/airfoil/outline';

describe('NACA camber and position digits are not swapped', () => {
  it.each([
    ['2412', 0.02, 0.4, 0.12],
    ['4212', 0.04, 0.2, 0.12],
    ['9930', 0.09, 0.9, 0.3],
    ['23012', 0.0184, 0.15, 0.12],
    ['25112', 0.0275, 0.25, 0.12],
  ])('%s', (code, camber, place, thickness) => {
    const shape = measureShape(nacaOutline(code));
    expect(Math.abs(shape.maxCamber - camber)).toBeLessThan(0.0015);
    expect(Math.abs(shape.maxCamberX - place)).toBeLessThan(0.015);
    expect(shape.maxThickness / thickness).toBeCloseTo(1, 1);
  });

  it('0002', () => {
    const { maxCamber, maxThickness } = measureShape(nacaOutline('0002'));
    expect(maxCamber).toBe(0);
    expect(maxThickness).toBeCloseTo(0.02, 4);
  });
});

it.each([
  ['241', /4 or 5 digits/],
  ['24a2', /4 or 5 digits/],
  ['641212', /4 or 5 digits/],
  ['2400', /no thickness/],
  ['2012', /second digit/],
  ['26012', /no mean line/],
  ['21112', /no mean line/],
])('refuses the code %s', (code, cause) => {
  expect(() => nacaOutline(code)).toThrow(cause);
});

describe('a Bezier section', () => {
  it('is refused while one surface is dragged through the other', () => {
    expect(() => checkOutline(bezierOutline(STARTING_CONTROL_POINTS))).not.toThrow();
    const crossed = moveControlPoint(STARTING_CONTROL_POINTS, 7, { x: 0.8, y: 0.25 });
    expect(() => checkOutline(bezierOutline(crossed))).toThrow(/surfaces cross/);
  });

  it('never doubles back, wherever its points are dragged', () => {
    const place = fc.double({ min: -2, max: 2, noNaN: true });
    const drags = fc.array(fc.tuple(fc.nat(7), fc.record({ x: place, y: place })));
    const runsAft = (surface) => surface.every(({ x }, i) => i === 0 || x >= surface[i - 1].x);
    fc.assert(
      fc.property(drags, (moves) => {
        const outline = bezierOutline(
          moves.reduce(
            (points, [i, to]) => moveControlPoint(points, i, to),
            STARTING_CONTROL_POINTS,
          ),
        );
        const nose = foremostIndex(outline);
        return runsAft(outline.slice(nose)) && runsAft(outline.slice(0, nose + 1).reverse());
      }),
      { seed: 1 },
    );
  });
});
