import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDat } from '../../../src/services/labs/airfoil/datFile';
import { cosineSpacing, measureShape } from '../../../src/services/labs/airfoil/outline';

const surface = (count, height) =>
  cosineSpacing(count).map((x) => [
    x,
    height * Math.sqrt(x) * (1 - x) + Math.sign(height) * 0.001 * x,
  ]);
const [UPPER, LOWER] = [surface(15, 0.2), surface(13, -0.1)];
const selig = (upper = UPPER, lower = LOWER) => [...upper].reverse().concat(lower.slice(1));
const rowsOf = (points, between = ' ') =>
  points.map((point) => point.map((value) => value.toFixed(5)).join(between));
const ROWS = rowsOf(selig());
const read = (...lines) => readDat(lines.flat().join('\n'));
const CLEAN = read('Plain', ROWS).outline;

describe('extra spaces in a .dat title do not break import', () => {
  it('a title of several words', () => {
    expect(read('  NACA  64(2)-415   a=0.5  ', ROWS)).toEqual({
      title: 'NACA  64(2)-415   a=0.5',
      outline: CLEAN,
    });
  });

  it.each(['0012', 'HQ 2.5', '63 215', '12% JOUKOWSKI', 'E 387 1 2'])('the title "%s"', (title) => {
    expect(read(title, ROWS).outline).toEqual(CLEAN);
  });

  it('tabs and CRLF', () => {
    expect(readDat(['My\tfoil', ...rowsOf(selig(), '\t'), ''].join('\r\n')).outline).toEqual(CLEAN);
  });

  it.each(['15. 13.', '  13   15', ''])('the Lednicer count line "%s"', (counts) => {
    expect(read('My foil', counts, '', rowsOf(UPPER), '', rowsOf(LOWER)).outline).toEqual(CLEAN);
  });
});

it.each([
  ['no title', ROWS],
  ['a byte order mark', ['\uFEFF' + ROWS[0], ROWS.slice(1)]],
  ['commas', rowsOf(selig(), ',')],
  ['decimal commas', rowsOf(selig(), ';').map((row) => row.replaceAll('.', ','))],
  [
    'quoted cells and an empty row',
    ['"x","y"', ',', ROWS.map((row) => `"${row.replace(' ', '","')}"`)],
  ],
  ['a column of zeros', ROWS.map((row) => `${row} 0`)],
  ['columns that touch', ROWS.map((row) => row.replace(' -', '-'))],
  ['Fortran exponents', ROWS.map((row) => row.replace(' ', 'D+00 '))],
  ['comments', ['# from a tunnel', ROWS.map((row) => `${row} # measured`)]],
  ['a footer that quotes numbers', [ROWS, 'Revised', '12 2004']],
  ['the lower surface first', [...ROWS].reverse()],
  ['both surfaces from the tail', [rowsOf(UPPER).reverse(), rowsOf(LOWER).reverse()]],
  ['a loop from the nose', [rowsOf(UPPER), rowsOf(LOWER).reverse()]],
  ['every row twice', ROWS.flatMap((row) => [row, row])],
])('reads a file with %s', (_, lines) => {
  expect(read(...lines).outline).toEqual(CLEAN);
});

it.each([
  [/no coordinates/, ['Only words']],
  [/has 5 points.*at least 10/, ['Short', ROWS.slice(0, 5)]],
  [/Line 5 .*"flap"/, ['Foil', ROWS.slice(0, 3), 'flap', ROWS.slice(3)]],
  [/Line 2 .*NaN/, ['Foil', 'NaN 0.00100', ROWS.slice(1)]],
  [/Line 28 /, ['Foil', ROWS.slice(0, -1), '1.0000 ......']],
  [/one surface only/, rowsOf(UPPER)],
  [/incomplete/, ROWS.slice(0, -4)],
  [/more than one section/, [ROWS, ROWS]],
  [/more than one section/, [ROWS, 'Flap', ROWS]],
  [/no thickness/, rowsOf(selig(UPPER, UPPER))],
  [
    /surfaces cross/,
    rowsOf(
      selig(
        UPPER,
        LOWER.map(([x, y]) => [x, y + 0.03 * x]),
      ),
    ),
  ],
  [/first column/, rowsOf(selig().map(([x, y]) => [y, x]))],
])('refuses a file, saying %s', (cause, lines) => {
  expect(() => read(...lines)).toThrow(cause);
});

it('thins a very dense file without changing its shape', () => {
  const { outline } = read(rowsOf(selig(surface(20000, 0.2), surface(20000, -0.1))));
  expect(outline.length).toBeLessThan(1000);
  expect(measureShape(outline).maxThickness).toBeCloseTo(0.1162, 3);
});

it('gives the same shape at any scale and offset', () => {
  const { maxThickness, maxCamber } = measureShape(CLEAN);
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 3000 }),
      fc.integer({ min: 0, max: 500 }),
      (chord, shift) => {
        const shape = measureShape(
          read(rowsOf(selig().map(([x, y]) => [x * chord + shift, y * chord]))).outline,
        );
        expect(shape.maxThickness).toBeCloseTo(maxThickness, 4);
        expect(shape.maxCamber).toBeCloseTo(maxCamber, 4);
      },
    ),
    { seed: 1 },
  );
});

it('reads a damaged file as a finite outline, or refuses it with a sentence', () => {
  const junk = fc.oneof(
    fc.string(),
    fc.tuple(fc.double(), fc.double()).map((pair) => pair.join(' ')),
  );
  const damage = fc.array(fc.tuple(fc.nat(ROWS.length), fc.nat(30), junk), { maxLength: 3 });
  fc.assert(
    fc.property(damage, (edits) => {
      const rows = [...ROWS];
      for (const [at, count, text] of edits) rows.splice(at, count, text);
      let outline;
      try {
        outline = read(rows).outline;
      } catch (error) {
        return error.constructor === Error && error.message.endsWith('.');
      }
      return outline.length >= 10 && outline.every(({ x, y }) => Number.isFinite(x + y));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
