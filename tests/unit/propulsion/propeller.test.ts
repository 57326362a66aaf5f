import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SEA_LEVEL } from '../../../src/services/flight/atmosphere';
import { unlessFaulty } from '../../../src/services/labs/designFault';
import { analysePropeller } from '../../../src/services/labs/propeller/analysePropeller';
import {
  DEFAULT_PROPELLER,
  propellerInputSchema,
} from '../../../src/services/labs/propeller/propellerDesign';
import { Rotor } from '../../../src/services/labs/propeller/Rotor';
import { anyOf, between, numbersIn } from './arbitraries';

const turned = (byDeg) => ({
  ...DEFAULT_PROPELLER,
  sections: DEFAULT_PROPELLER.sections.map((section) => ({
    ...section,
    pitchDeg: section.pitchDeg + byDeg,
  })),
});

describe('the propeller solver', () => {
  it.each([-10, 0, 10, 20])('runs from rest to windmilling with the blade turned %i°', (byDeg) => {
    const { curve } = analysePropeller({ ...turned(byDeg), rpm: 1500 });
    expect(curve[0]).toMatchObject({ J: 0, eta: 0 });
    expect(curve.length).toBeGreaterThan(25);
    expect(curve.at(-1).cp).toBeLessThan(0);
    expect(curve.at(-1).ct).toBeLessThan(0);
  });

  it('gives a governed propeller the thrust of the fixed pitch that takes the same power', () => {
    const fixed = new Rotor(turned(6)).load(SEA_LEVEL, 70);
    const governedN = new Rotor(DEFAULT_PROPELLER).governedThrustN(SEA_LEVEL, 70, fixed.powerW);
    expect(governedN / fixed.thrustN).toBeCloseTo(1, 3);
  });

  it('is finite and never beats an ideal actuator disc, whatever the blade', () => {
    const section = anyOf(propellerInputSchema.shape.sections.element);
    const sections = fc
      .uniqueArray(section, { selector: ({ r }) => r, minLength: 2, maxLength: 6 })
      .map((list) => list.sort((a, b) => a.r - b.r));
    const design = fc.record({
      blades: fc.integer({ min: 1, max: 12 }),
      diameterM: between(0.05, 2),
      rpm: between(50, 3000),
      sections,
    });
    let solved = 0;
    const check = (input) => {
      const curve = unlessFaulty(() => analysePropeller(input).curve) ?? [];
      solved += Math.sign(curve.length);
      expect(numbersIn(curve).every(Number.isFinite)).toBe(true);
      for (const { J, ct, cp } of curve.filter((point) => point.ct > 0)) {
        expect(cp).toBeGreaterThan((ct * (J + Math.sqrt(J * J + (8 * ct) / Math.PI))) / 2);
      }
    };
    fc.assert(fc.property(design, check), { seed: 1, numRuns: 300 });
    expect(solved).toBeGreaterThan(150);
  });

  it.each([
    [/supersonic/, { ...DEFAULT_PROPELLER, rpm: 5000 }],
    [/no forward thrust/, turned(-40)],
    [
      /no area/,
      { ...DEFAULT_PROPELLER, sections: [0.2, 1].map((r) => ({ r, chord: 0, pitchDeg: 20 })) },
    ],
  ])('names the cause: %s', (cause, input) => {
    expect(() => analysePropeller(input)).toThrow(cause);
  });
});
