import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, it } from 'vitest';
import { fss } from '../support/fss';

const folder = mkdtempSync(join(tmpdir(), 'fss-aero-'));
afterAll(() => rmSync(folder, { recursive: true }));

function fileOf(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

it('fss airfoil prints a polar through the stall', () => {
  const [result] = fss('airfoil', '2412').results;
  expect(result.polar).toHaveLength(53);
  expect(Object.keys(result.polar[0])).toEqual([
    'alphaDeg',
    'cl',
    'cd',
    'cm',
    'xTrUpper',
    'xTrLower',
  ]);
  expect(result).toMatchObject({
    unconvergedDeg: [],
    stallDeg: expect.any(Number),
    cpuS: expect.any(Number),
  });
  expect(result.clMax).toBe(Math.max(...result.polar.map(({ cl }) => cl)));
});

it('fss airfoil reads back its own shape from a file', () => {
  const [shape] = fss('airfoil', '4415', '--shape-only').results;
  expect(shape.polar).toBeUndefined();
  const file = fileOf('own.dat', shape.coords.map(({ x, y }) => `${x} ${y}`).join('\n'));
  const [result] = fss('airfoil', file, '--re', '1e6', '--alpha=-0.2:0.1:0.1').results;
  expect(result.maxThickness).toBeCloseTo(0.15, 3);
  expect(result.maxCamber).toBeCloseTo(0.04, 3);
  expect(result.polar.map(({ alphaDeg }) => alphaDeg)).toEqual([-0.2, -0.1, 0, 0.1]);
  expect(result.stallDeg).toBeNull();
});

it('fss wing gives the Warren 12 planform its published slope', () => {
  const [wing] = fss(
    ...'wing --span 2.828427 --root 1.5 --tip 0.5 --sweep 49.6391'.split(' '),
  ).results;
  expect(wing.clAlphaPerRad).toBeCloseTo(2.743, 2);
  expect(wing.clMax).toBeLessThan(wing.sectionClMax);
});

it.each([
  ['airfoil 241', /4 or 5 digits/],
  ['airfoil missing.dat', /no such file/],
  ['airfoil 2412 --re fast', /Give a number/],
  ['airfoil 2412 --mach 1.2', /mach.*0\.9/],
  ['airfoil 2412 --alpha=5:1:1', /last angle/],
  ['airfoil 2412 --alpha=0:5:0', /step/],
  ['wing --span 10 --root 1 --tip 2', /tip chord/],
  ['wing --span 10 --root 1 --tip 1 --sweep 61', /sweep.*60/],
  ['wing --span 10 --root 1 --tip 1 --twist -11', /twist.*-10/],
])('fss %s is refused in one line', (command, cause) => {
  const { status, stdout, stderr } = fss(...command.split(' '));
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr.trim().split('\n')).toEqual([expect.stringMatching(cause)]);
});

it('fss airfoil refuses a file over 1 MB', () => {
  expect(fss('airfoil', fileOf('huge.dat', '0.5 0.1\n'.repeat(130_000))).stderr).toMatch(
    /larger than 1 MB/,
  );
});
