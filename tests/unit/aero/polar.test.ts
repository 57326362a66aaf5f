import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DEFAULT_CONDITIONS } from '../../../src/services/labs/airfoil/airfoil';
import { analyseAirfoil } from '../../../src/services/labs/airfoil/analyseAirfoil';
import { liftAndMoment } from '../../../src/services/labs/airfoil/flow/forces';
import { meshOf } from '../../../src/services/labs/airfoil/flow/mesh';
import { solveOuterFlow } from '../../../src/services/labs/airfoil/flow/outerFlow';
import { nacaOutline } from '../../../src/services/labs/airfoil/naca';
import { peakLiftOf } from '../../../src/services/labs/airfoil/stall';
import { runToEnd } from '../../../src/utils/job';
import { linspace } from '../../../src/utils/math';

const analyse = (code, conditions = {}) =>
  runToEnd(analyseAirfoil(nacaOutline(code), { ...DEFAULT_CONDITIONS, ...conditions }));
const at = (code, alphaDeg, conditions = {}) =>
  analyse(code, { ...conditions, fromDeg: alphaDeg, toDeg: alphaDeg }).polar[0];

it("gives a Joukowski section's exact inviscid lift", () => {
  const [centreX, centreY] = [-0.1, 0.08];
  const radius = Math.hypot(1 - centreX, centreY);
  const camberRad = Math.asin(centreY / radius);
  const mapped = linspace(0, 2 * Math.PI, 201).map((angle) => {
    const x = centreX + radius * Math.cos(angle - camberRad);
    const y = centreY + radius * Math.sin(angle - camberRad);
    return { x: x + x / (x * x + y * y), y: y - y / (x * x + y * y) };
  });
  const noseX = Math.min(...mapped.map(({ x }) => x));
  const chord = 2 - noseX;
  const mesh = meshOf(mapped.map(({ x, y }) => ({ x: (x - noseX) / chord, y: y / chord })));
  const speeds = runToEnd(solveOuterFlow(mesh)).inviscidSpeeds(0.1);
  const { cl } = liftAndMoment(
    mesh,
    mesh.surface.map((_, i) => 1 - speeds[i] ** 2),
    0.1,
  );
  expect(cl / ((8 * Math.PI * radius * Math.sin(0.1 + camberRad)) / chord)).toBeCloseTo(1, 2);
});

it("gives Blasius's drag for a thin laminar section", () => {
  const { cd, xTrUpper } = at('0001', 0, { reynolds: 2e5 });
  expect(xTrUpper).toBeCloseTo(1, 2);
  expect(cd / ((2 * 1.328) / Math.sqrt(2e5))).toBeCloseTo(1, 1);
});

it('gives a symmetric section a symmetric polar', () => {
  const { polar } = analyse('0012', { fromDeg: -10, toDeg: 10, stepDeg: 2 });
  expect(polar).toHaveLength(11);
  polar.forEach((point, i) => {
    const mirror = polar[10 - i];
    expect(point.cl).toBeCloseTo(-mirror.cl, 3);
    expect(point.cd).toBeCloseTo(mirror.cd, 4);
    expect(point.xTrUpper).toBeCloseTo(mirror.xTrLower, 2);
  });
});

it('raises lift with Mach number as Prandtl and Glauert say', () => {
  expect(at('0009', 2, { mach: 0.5 }).cl / at('0009', 2).cl).toBeCloseTo(1 / Math.sqrt(0.75), 1);
});

it('leaves a reflexed section almost no moment', () => {
  expect(Math.abs(at('23112', 2).cm)).toBeLessThan(0.015);
});

it('gives an angle the same result alone as in a sweep', () => {
  const swept = analyse('4412').polar.find(({ alphaDeg }) => alphaDeg === 14);
  expect(at('4412', 14).cl).toBeCloseTo(swept.cl, 2);
});

it('reports no stall while lift still rises at the last angle', () => {
  const { polar } = analyse('2412', { toDeg: 8 });
  expect(peakLiftOf(polar)).toEqual({ clMax: polar.at(-1).cl, stallDeg: null });
});

it('leaves out and marks the angles with supersonic flow', () => {
  const { polar, supersonicDeg, unconvergedDeg } = analyse('0012', {
    mach: 0.65,
    fromDeg: 0,
    toDeg: 8,
    stepDeg: 4,
  });
  expect(polar.map(({ alphaDeg }) => alphaDeg)).toEqual([0]);
  expect({ supersonicDeg, unconvergedDeg }).toEqual({ supersonicDeg: [4, 8], unconvergedDeg: [] });
});

it('shows each point as it is solved, and pauses many times between', () => {
  const progress = [...analyseAirfoil(nacaOutline('2412'), { ...DEFAULT_CONDITIONS, toDeg: 2 })];
  const counts = new Set(progress.map(({ analysis }) => analysis.polar.length));
  expect([...counts]).toEqual(linspace(0, 16, 17));
  expect(progress.length).toBeGreaterThan(200);
});

it('converges on 95 % of the angles before the stall, and accounts for the rest', () => {
  const codes = fc
    .tuple(fc.nat(6), fc.integer({ min: 2, max: 6 }), fc.integer({ min: 8, max: 24 }))
    .map(([camber, place, thickness]) => `${camber}${place}${`${thickness}`.padStart(2, '0')}`);
  fc.assert(
    fc.property(codes, fc.integer({ min: 50, max: 73 }), (code, decibels) => {
      const { polar, unconvergedDeg, pressures } = analyse(code, {
        reynolds: 10 ** (decibels / 10),
      });
      const stallDeg = peakLiftOf(polar).stallDeg ?? 20;
      expect(polar.length + unconvergedDeg.length).toBe(53);
      expect(pressures).toHaveLength(polar.length);
      expect(unconvergedDeg.filter((angle) => angle < stallDeg).length).toBeLessThanOrEqual(
        0.05 * 2 * (stallDeg + 6),
      );
      expect(polar.every(({ cd, cl }) => cd > 0.002 && cd < 0.5 && Math.abs(cl) < 2.5)).toBe(true);
    }),
    { seed: 1, numRuns: 20 },
  );
}, 120_000);
