import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { airfoils } from '../../../src/redux/airfoils';
import { airfoilChanged, wings } from '../../../src/redux/wings';
import { FIRST_AIRFOIL } from '../../../src/services/labs/airfoil/airfoilDraft';
import { analyseAirfoil } from '../../../src/services/labs/airfoil/analyseAirfoil';
import { peakLiftOf } from '../../../src/services/labs/airfoil/stall';
import { analyseWing } from '../../../src/services/labs/wing/analyseWing';
import { findSection } from '../../../src/services/labs/wing/section';
import { runToEnd } from '../../../src/utils/job';

const SECTION = { clMax: 1.6, stallDeg: 16, zeroLiftDeg: -2, zeroLiftCm: -0.05, cruiseCd: 0.006 };
const PLAIN = { spanM: 10, rootChordM: 1.5, tipChordM: 1.5, sweepDeg: 0, twistDeg: 0 };
const analyse = (changes) => analyseWing({ ...PLAIN, ...changes }, SECTION);

it('behaves as its airfoil when it is very long', () => {
  const wing = analyse({ spanM: 120, rootChordM: 0.05, tipChordM: 0.05 });
  expect(wing.clAlphaPerRad / (2 * Math.PI)).toBeCloseTo(1, 2);
  expect(wing.clMax).toBeCloseTo(1.6, 1);
  expect(wing.stallDeg).toBeCloseTo(16, 1);
  expect(wing.zeroLiftDeg).toBeCloseTo(-2, 6);
});

it("has slender-wing theory's slope and elliptic load when it is very short", () => {
  const wing = analyse({ spanM: 0.15 });
  expect(wing.clAlphaPerRad / ((Math.PI * 0.1) / 2)).toBeCloseTo(1, 1);
  expect(wing.spanEff).toBeCloseTo(1, 2);
});

it('stalls at the root when plain, outboard when tapered, and further in with washout', () => {
  const tapered = analyse({ tipChordM: 0.4 }).stallEta;
  expect(analyse({}).stallEta).toBeLessThan(0.1);
  expect(tapered).toBeGreaterThan(0.6);
  expect(analyse({ tipChordM: 0.4, twistDeg: -6 }).stallEta).toBeLessThan(tapered - 0.1);
});

it('beats neither the elliptic wing nor its own airfoil, for any planform', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  const planforms = fc.record({
    spanM: between(1, 60),
    tipChordM: between(0, 1.5),
    sweepDeg: between(-45, 60),
    twistDeg: between(-10, 10),
  });
  fc.assert(
    fc.property(planforms, (planform) => {
      const { spanEff, clMax, clAlphaPerRad } = analyse(planform);
      return (
        spanEff > 0 && spanEff < 1.002 && clMax > 0 && clMax < 1.62 && clAlphaPerRad < 2 * Math.PI
      );
    }),
    { seed: 1, numRuns: 40 },
  );
});

describe("a wing's section", () => {
  const analysed = (changes) => {
    const conditions = { ...FIRST_AIRFOIL.conditions, ...changes };
    return {
      ...FIRST_AIRFOIL,
      conditions,
      analysis: runToEnd(analyseAirfoil(FIRST_AIRFOIL.coords, conditions)),
    };
  };

  it('comes from the saved polar, or from Re 3 million without one', () => {
    const slow = analysed({ reynolds: 3e5 });
    expect(runToEnd(findSection(slow))).toMatchObject(peakLiftOf(slow.analysis.polar));
    const section = runToEnd(findSection({ ...slow, analysis: undefined }));
    expect(section).toMatchObject(peakLiftOf(analysed({ reynolds: 3e6 }).analysis.polar));
    // Thin-airfoil theory gives a NACA 2412 −2.08° and −0.053.
    expect(Math.abs(section.zeroLiftDeg + 2.08)).toBeLessThan(0.2);
    expect(section.zeroLiftCm).toBeCloseTo(-0.053, 2);
  });

  it('is solved up to the stall when the saved polar stops short of it', () => {
    const whole = peakLiftOf(analysed({ reynolds: 3e5 }).analysis.polar);
    expect(runToEnd(findSection(analysed({ reynolds: 3e5, toDeg: 5 })))).toMatchObject(whole);
  });

  it('is refused when supersonic flow hides the stall', () => {
    expect(() => runToEnd(findSection(analysed({ mach: 0.65 })))).toThrow(
      /does not reach its stall/,
    );
  });
});

it.each([airfoils.removed, airfoilChanged])('loses its results on %s', (action) => {
  const results = analyse({});
  const saves = ['a', 'b'].map((id) =>
    wings.saved({ ...PLAIN, id, name: id, airfoilId: id, results }),
  );
  const { entities } = [...saves, action('a')].reduce(
    (state, next) => wings.reducer(state, next),
    undefined,
  );
  expect([entities.a.results, entities.b.results]).toEqual([undefined, results]);
});
