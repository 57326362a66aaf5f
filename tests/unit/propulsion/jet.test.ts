import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { DesignFault } from '../../../src/services/labs/designFault';
import { analyseJet } from '../../../src/services/labs/jet/analyseJet';
import { AIR } from '../../../src/services/labs/jet/gas';
import { GasTurbine } from '../../../src/services/labs/jet/GasTurbine';
import { DEFAULT_FAN, DEFAULT_JET, jetInputSchema } from '../../../src/services/labs/jet/jetDesign';
import { anyOf, between, numbersIn } from './arbitraries';

const jetWith = (stages, rest = {}) => ({
  ...DEFAULT_JET,
  stages: { ...DEFAULT_JET.stages, ...stages },
  ...rest,
});
const rated = (input) => new GasTurbine(input).design.performance;

const plausibleJet = fc
  .tuple(
    fc.record({
      compressorRatio: between(5, 14),
      turbineInletK: between(1400, 1900),
      nozzle: fc.constantFrom('convergent', 'convergent-divergent'),
      fan: fc.option(
        fc
          .record({ bypassRatio: between(0.3, 4), pressureRatio: between(1.3, 1.7) })
          .map((fan) => ({ ...DEFAULT_FAN, ...fan })),
      ),
    }),
    fc.record({ altM: between(0, 12000), mach: between(0, 0.85) }),
    fc.record({ altM: between(0, 12000), mach: between(0, 0.85) }),
  )
  .map(([stages, designPoint, offDesign]) => jetWith(stages, { designPoint, offDesign }));

describe('air', () => {
  it.each([
    [300, 1005],
    [1000, 1141],
    [1500, 1211],
  ])('has the tabulated heat capacity at %i K', (temperatureK, wanted) => {
    expect(AIR.heatCapacity(temperatureK) / wanted).toBeCloseTo(1, 2);
  });
});

describe('the jet cycle', () => {
  it('finds its own design point by off-design matching', () => {
    const check = (input) => {
      const engine = new GasTurbine(input);
      const matched = engine.at(input.designPoint).performance;
      for (const key of ['thrustN', 'fuelKgS', 'airflowKgS', 'overallPressureRatio']) {
        expect(matched[key] / engine.design.performance[key]).toBeCloseTo(1, 3);
      }
    };
    fc.assert(fc.property(plausibleJet, check), { seed: 1, numRuns: 200 });
  });

  it('gives less thrust, air and fuel at each step down the throttle', () => {
    const check = (input) => {
      const { offDesign } = analyseJet(input);
      expect(offDesign.slice(0, 5).map(({ throttle }) => throttle)).toEqual([
        1, 0.95, 0.9, 0.85, 0.8,
      ]);
      offDesign.slice(1).forEach((point, i) => {
        for (const key of ['thrustN', 'fuelKgS', 'airflowKgS'])
          expect(point[key]).toBeLessThan(offDesign[i][key]);
      });
    };
    fc.assert(fc.property(plausibleJet, check), { seed: 2, numRuns: 200 });
  });

  it('never loses entropy between the inlet and the combustor exit', () => {
    const entropies = analyseJet(DEFAULT_JET)
      .design.coreStations.slice(0, 6)
      .map(({ entropyJKgK }) => entropyJKgK);
    expect(entropies).toEqual([...entropies].sort((a, b) => a - b));
  });

  it('raises the jet speed with the root of the afterburner temperature, at a cost in fuel', () => {
    const stages = { fan: null, compressorRatio: 12 };
    const dry = new GasTurbine(jetWith(stages)).design;
    const lit = rated(jetWith(stages, { afterburner: true }));
    const heating = DEFAULT_JET.stages.afterburnerK / dry.coreStations.at(-2).temperatureK;
    expect(lit.thrustN / dry.performance.thrustN / Math.sqrt(heating)).toBeCloseTo(1, 1);
    expect(lit.fuelKgS / lit.thrustN).toBeGreaterThan(
      (1.4 * dry.performance.fuelKgS) / dry.performance.thrustN,
    );
  });

  it.each([
    [
      /turbine cannot drive its compressor/,
      jetWith({ fan: null, compressorRatio: 20, turbineInletK: 850 }),
    ],
    [/cannot drive the fan/, jetWith({ fan: { ...DEFAULT_FAN, bypassRatio: 15 } })],
    [/reaches the combustor at \d+ K/, jetWith({ compressorRatio: 40, turbineInletK: 700 })],
    [/reaches the afterburner/, jetWith({ afterburnerK: 800 }, { afterburner: true })],
    [
      /too little oxygen/,
      jetWith({ afterburnerK: 2400, fuelHeatJKg: 35e6 }, { afterburner: true }),
    ],
    [
      /fan does not make up/,
      jetWith({ fan: { ...DEFAULT_FAN, pressureRatio: 1.05, bypassLoss: 0.1 } }),
    ],
    [
      /ram drag/,
      jetWith({ fan: null, turbineInletK: 1000 }, { designPoint: { altM: 0, mach: 2 } }),
    ],
  ])('names the cause: %s', (cause, input) => {
    expect(() => analyseJet(input)).toThrow(cause);
  });

  it('answers any design with finite numbers or a cause', () => {
    let solved = 0;
    const check = (input) => {
      try {
        expect(numbersIn(analyseJet(input)).every(Number.isFinite)).toBe(true);
        solved++;
      } catch (error) {
        if (!(error instanceof DesignFault)) throw error;
        expect(error.message).not.toMatch(/NaN|Infinity/);
      }
    };
    fc.assert(fc.property(anyOf(jetInputSchema), check), { seed: 3, numRuns: 3000 });
    expect(solved).toBeGreaterThan(30);
  });
});
