import { expect, it } from 'vitest';
import { DEFAULT_CONDITIONS } from '../../src/services/labs/airfoil/airfoil';
import { analyseAirfoil } from '../../src/services/labs/airfoil/analyseAirfoil';
import { readDat } from '../../src/services/labs/airfoil/datFile';
import { nacaOutline } from '../../src/services/labs/airfoil/naca';
import { foremostIndex, measureShape } from '../../src/services/labs/airfoil/outline';
import { peakLiftOf } from '../../src/services/labs/airfoil/stall';
import { analyseWing } from '../../src/services/labs/wing/analyseWing';
import { runToEnd } from '../../src/utils/job';
import { interpolate } from '../../src/utils/math';
import {
  describeReference,
  referenceCsv,
  referenceJson,
  referenceText,
} from '../support/reference';

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;
const outlineOf = (folder, { naca, dat }) =>
  naca ? nacaOutline(naca) : readDat(referenceText(`aero/${folder}/${dat}`)).outline;
const analyse = (outline, conditions) =>
  runToEnd(analyseAirfoil(outline, { ...DEFAULT_CONDITIONS, ...conditions }));

const CAUSES = {
  'under-10-points': /at least 10/,
  'multi-element': /more than one section/,
  'several-loops': /more than one section/,
  'one-surface': /one surface only/,
  'placeholder-row': /Line \d+ is not a pair of numbers/,
  'surface-incomplete': /incomplete/,
};

describeReference('real coordinate files', () => {
  it.each(Object.entries(referenceJson('aero/dat/expected.json')))('%s', (file, expected) => {
    const read = () => readDat(referenceText(`aero/dat/${file}`)).outline;
    if (expected.maxThickness === undefined) {
      return expect(read).toThrow(CAUSES[expected.oddities.find((oddity) => oddity in CAUSES)]);
    }
    const { maxThickness, maxCamber } = measureShape(read());
    expect(read()).toHaveLength(expected.points);
    expect(Math.abs(maxThickness - expected.maxThickness)).toBeLessThan(0.0005);
    expect(Math.abs(maxCamber - expected.maxCamber)).toBeLessThan(0.0005);
  });
});

describeReference('against XFOIL', () => {
  it.each(referenceJson('aero/xfoil/cases.json'))('the polar $id', (xfoil) => {
    const { polar, unconvergedDeg } = analyse(outlineOf('xfoil', xfoil), {
      reynolds: xfoil.re,
      mach: xfoil.mach,
    });
    const { csv, clMax, stallDeg } = xfoil.textbook ?? xfoil;
    const pairs = referenceCsv(`aero/xfoil/${csv}`)
      .filter(({ alpha }) => alpha >= -2 && alpha <= 8)
      .map((theirs) => [polar.find(({ alphaDeg }) => alphaDeg === theirs.alpha), theirs]);
    const slack = xfoil.re < 5e5 ? 2 : 1;
    expect(mean(pairs.map(([a, b]) => Math.abs(a.cl - b.cl)))).toBeLessThan(0.04 * slack);
    expect(mean(pairs.map(([a, b]) => Math.abs(a.cd / b.cd - 1)))).toBeLessThan(0.1 * slack);
    expect(mean(pairs.map(([a, b]) => Math.abs(a.cm - b.cm)))).toBeLessThan(0.01 * slack);
    expect(mean(pairs.map(([a, b]) => Math.abs(a.xTrUpper - b.xtr_top)))).toBeLessThan(0.02);
    expect(mean(pairs.map(([a, b]) => Math.abs(a.xTrLower - b.xtr_bot)))).toBeLessThan(0.02);
    expect(unconvergedDeg.filter((angle) => angle < stallDeg).length).toBeLessThanOrEqual(1);
    expect(peakLiftOf(polar).clMax).toBeLessThan(1.03 * clMax);
  });

  it.each(referenceJson('aero/xfoil/cp/cases.json').filter(({ re }) => re))(
    'the pressures $csv',
    (xfoil) => {
      const { re, mach, alphaDeg } = xfoil;
      const { pressureX, pressures } = analyse(outlineOf('xfoil/cp', xfoil), {
        reynolds: re,
        mach,
        fromDeg: alphaDeg,
        toDeg: alphaDeg,
      });
      const surfacesOf = (points) => [
        points.slice(0, foremostIndex(points) + 1).reverse(),
        points.slice(foremostIndex(points)),
      ];
      const ours = surfacesOf(pressureX.map((x, i) => ({ x, cp: pressures[0][i] })));
      surfacesOf(referenceCsv(`aero/xfoil/cp/${xfoil.csv}`)).forEach((theirs, side) => {
        const [xs, cps] = [theirs.map(({ x }) => x), theirs.map(({ cp }) => cp)];
        const errors = ours[side]
          .filter(({ x }) => x > 0.02)
          .map(({ x, cp }) => Math.abs(cp - interpolate(xs, cps, x)));
        expect(mean(errors)).toBeLessThan(0.02);
      });
      expect(Math.min(...pressures[0]) / xfoil.cpMin).toBeCloseTo(1, 1);
    },
  );
});

describeReference('the stall, between the tunnel and XFOIL', () => {
  it.each(referenceJson('aero/tunnel/cases.json').filter(({ xfoil }) => xfoil.clMax))(
    '$id',
    (tunnel) => {
      const { xfoil } = tunnel;
      const { polar } = analyse(outlineOf('tunnel', tunnel), {
        reynolds: tunnel.re,
        mach: xfoil.mach,
      });
      const { clMax, stallDeg } = peakLiftOf(polar);
      expect(clMax).toBeGreaterThan(0.95 * tunnel.clMax);
      expect(clMax).toBeLessThan(1.03 * xfoil.clMax);
      expect(stallDeg).toBeGreaterThanOrEqual(tunnel.stallDeg - 2);
      expect(stallDeg).toBeLessThanOrEqual(xfoil.stallDeg + 2);
    },
  );
});

describeReference('wings against AVL', () => {
  it.each(referenceJson('aero/wings/wings.json'))('$id', (avl) => {
    const wing = analyseWing(avl, {
      clMax: 1.5,
      stallDeg: 15,
      zeroLiftDeg: 0,
      zeroLiftCm: 0,
      cruiseCd: 0,
    });
    expect(Math.abs(wing.clAlphaPerRad / avl.clAlphaPerRad - 1)).toBeLessThan(0.015);
    expect(Math.abs(wing.spanEff - avl.spanEffAtCl05)).toBeLessThan(0.02);
    expect((-wing.zeroLiftDeg * wing.clAlphaPerRad * Math.PI) / 180).toBeCloseTo(avl.clAtAlpha0, 2);
  });
});
