import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { unlessFaulty } from '../../../src/services/labs/designFault';
import {
  DEFAULT_PARAMS,
  engineInputSchema,
  engineSchema,
} from '../../../src/services/labs/engine/engineDesign';
import { mapEngine } from '../../../src/services/labs/engine/engineMap';
import { anyOf, numbersIn } from './arbitraries';

const mapOf = (type, params = {}) =>
  mapEngine({ type, params: { ...DEFAULT_PARAMS[type], ...params } });
const descends = (values) => values.every((value, i) => i === 0 || value < values[i - 1]);
const upwards = (map, key) => map.filter(({ mach }) => mach === 0).map((point) => point[key]);

describe('engine maps', () => {
  it.each(Object.keys(DEFAULT_PARAMS))(
    'fill the envelope of the default %s, and can be saved',
    (type) => {
      const engine = { id: 'a', name: type, type, params: DEFAULT_PARAMS[type], map: mapOf(type) };
      expect(engine.map.filter(({ thrustN }) => thrustN > 0)).toHaveLength(50);
      expect(engineSchema.parse(engine)).toEqual(engine);
    },
  );

  it.each(['piston', 'turboprop', 'turbojet', 'turbofan'])(
    'lose thrust and fuel flow with height: %s',
    (type) => {
      expect(descends(upwards(mapOf(type), 'thrustN'))).toBe(true);
      expect(descends(upwards(mapOf(type), 'fuelKgS'))).toBe(true);
    },
  );

  it('meet the rating at rest at sea level', () => {
    expect(mapOf('turbofan', { thrustN: 50e3 })[0].thrustN).toBeCloseTo(50e3, 0);
    expect(mapOf('turboprop', { powerW: 300e3 })[0].shaftW).toBeCloseTo(300e3, 0);
  });

  it('show a motor drawing the same power at every height, and no fuel', () => {
    for (const point of mapOf('electric', { powerW: 90e3, efficiency: 0.9 })) {
      expect(point).toMatchObject({ fuelKgS: 0, drawnW: 100e3 });
    }
  });

  it('show a rocket gaining thrust with height, up to its vacuum rating', () => {
    const thrusts = upwards(mapOf('rocket', { thrustN: 1e4 }), 'thrustN').reverse();
    expect(descends([1e4, ...thrusts])).toBe(true);
  });

  it.each([
    [/too weak to turn/, 'piston', { powerW: 2000 }],
    [/too small to absorb/, 'electric', { powerW: 5e6 }],
    [/cannot drive its compressor/, 'turboprop', { turbineInletK: 620 }],
  ])('name the cause: %s', (cause, type, params) => {
    expect(() => mapOf(type, params)).toThrow(cause);
  });

  it('hold finite numbers and forward thrust, or name a cause, for any design', () => {
    let solved = 0;
    const check = (input) => {
      const map = unlessFaulty(() => mapEngine(input)) ?? [];
      solved += Math.sign(map.length);
      expect(numbersIn(map).every(Number.isFinite)).toBe(true);
      expect(map.every(({ thrustN, fuelKgS }) => thrustN > 0 && fuelKgS >= 0)).toBe(true);
    };
    const valid = anyOf(engineInputSchema).filter(
      (input) => engineInputSchema.safeParse(input).success,
    );
    fc.assert(fc.property(valid, check), { seed: 1, numRuns: 1000 });
    expect(solved).toBeGreaterThan(150);
  });
});
