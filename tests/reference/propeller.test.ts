import { expect, it } from 'vitest';
import { analysePropeller } from '../../src/services/labs/propeller/analysePropeller';
import { interpolate } from '../../src/utils/math';
import { describeReference, referenceCsv } from '../support/reference';

const table = (name) => referenceCsv(`flight/propellers/${name}.csv`);

function meanErrors(name, geometry, diameterIn, leastEfficiency) {
  const blade = table(`${name}-geometry-${geometry}`);
  const points = table(`${name}-measured`).filter(({ eta }) => eta > leastEfficiency);
  const errors = { ct: 0, cp: 0 };
  for (const { rpm, J, CT, CP, beta075_deg = 15 } of points) {
    const sections = blade.map((row) => ({
      r: row.r_over_R,
      chord: row.chord_over_R,
      pitchDeg: row.beta_deg + beta075_deg - 15,
    }));
    const { curve } = analysePropeller({
      blades: 2,
      diameterM: diameterIn * 0.0254,
      rpm,
      sections,
    });
    const column = (key) => curve.map((point) => point[key]);
    errors.ct += Math.abs(interpolate(column('J'), column('ct'), J) / CT - 1) / points.length;
    errors.cp += Math.abs(interpolate(column('J'), column('cp'), J) / CP - 1) / points.length;
  }
  expect(points.length).toBeGreaterThan(10);
  return errors;
}

describeReference('the propeller solver against the wind tunnel', () => {
  it('is within 8 % on the NACA 5868-9 where its efficiency is over 0.7', () => {
    const { ct, cp } = meanErrors('naca-5868-9-two-blade', '15deg', 120, 0.7);
    expect(ct).toBeLessThan(0.08);
    expect(cp).toBeLessThan(0.08);
  });

  it.each([
    ['naca-5868-9-two-blade', '15deg', 120, 0],
    ['apc-10x5-thin-electric', 'uiuc', 10, 0.4],
    ['apc-10x7-slow-flyer', 'maker', 10, 0.4],
  ])('is within a fifth on %s over a wider range', (...propeller) => {
    const { ct, cp } = meanErrors(...propeller);
    expect(Math.max(ct, cp)).toBeLessThan(0.2);
  });
});
