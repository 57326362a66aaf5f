import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  activePreset,
  CONDITION_RANGES,
  DEFAULT_CONDITIONS,
  PRESET_NAMES,
  PRESETS,
} from '../../../src/services/weather/conditions';
import { daylightAt } from '../../../src/services/weather/daylight';
import { illuminate } from '../../../src/services/weather/illumination';
import { outlookFor, OutlookTransition } from '../../../src/services/weather/outlook';
import { sunAt } from '../../../src/services/weather/sun';
import {
  airFor,
  lightRangeM,
  runwayVisualRangeM,
  thresholdLux,
} from '../../../src/services/weather/visibility';
import { luminance } from '../../../src/utils/color';

const withPreset = (name, changes = {}) => ({
  ...DEFAULT_CONDITIONS,
  ...PRESETS[name],
  ...changes,
});
const anyConditions = fc
  .record({
    ...Object.fromEntries(
      Object.entries(CONDITION_RANGES).map(([field, range]) => [field, fc.integer(range)]),
    ),
    groundFog: fc.boolean(),
  })
  .map((fields) => ({ ...DEFAULT_CONDITIONS, ...fields }));
const numbersIn = (value) =>
  typeof value === 'number' ? [value] : Object.values(value).flatMap(numbersIn);

describe("Allard's law", () => {
  it.each([
    [10, [1193, 1044, 876]],
    [300, [924, 783, 628]],
    [3000, [723, 592, 450]],
  ])(
    'gives the range of the edge lights in 400 m of visibility against %d cd/m²',
    (background, rangesM) => {
      [10_000, 2500, 500].forEach((candela, i) => {
        expect(
          Math.abs(lightRangeM(candela, 3 / 400, thresholdLux(background)) - rangesM[i]),
        ).toBeLessThan(2);
      });
    },
  );
});

describe('the RVR readout', () => {
  it('reads 350 m in CAT II', () => {
    expect(runwayVisualRangeM(withPreset('cat2'))).toBe(350);
  });

  it('reads the setting at any minute, fog top and rain, on step 5 under clear air', () => {
    fc.assert(
      fc.property(anyConditions, (conditions) => {
        const fog = { ...conditions, groundFog: true, lightStep: 5, visibilityM: 10_000 };
        expect(runwayVisualRangeM(fog)).toBe(fog.rvrM);
      }),
      { seed: 1 },
    );
  });

  it('falls with the light step, down to the visibility once the edge lights fail', () => {
    const rangesM = [5, 3, 1].map((lightStep) =>
      runwayVisualRangeM(withPreset('cat2', { lightStep })),
    );
    expect(rangesM[0]).toBeGreaterThan(rangesM[1]);
    expect(rangesM[1]).toBeGreaterThan(rangesM[2]);
    const unlit = withPreset('day', { visibilityM: 400, failedLights: ['edge'] });
    expect(runwayVisualRangeM(unlit)).toBe(400);
  });

  it('never makes the fog clearer than the air, or any light negative or infinite', () => {
    fc.assert(
      fc.property(anyConditions, (conditions) => {
        const air = airFor(conditions);
        expect(air.fogPerM).toBeGreaterThanOrEqual(air.hazePerM);
        for (const value of numbersIn(illuminate(air))) {
          expect(value >= 0 && value < Infinity).toBe(true);
        }
      }),
      { seed: 2, numRuns: 300 },
    );
  });
});

describe('the sun and sky', () => {
  it('sets the sun at 16:29 on 10 November, as the almanac has it for Montreal', () => {
    // The upper limb, lifted by refraction, touches the horizon with the centre 0.27° below it.
    expect(sunAt(16 * 60 + 26).elevationDeg).toBeGreaterThan(-0.27);
    expect(sunAt(16 * 60 + 31).elevationDeg).toBeLessThan(-0.27);
  });

  it('puts the dusk sun 3° down and 26° right of the nose', () => {
    const { elevationDeg, bearingDeg } = sunAt(PRESETS.dusk.timeOfDay);
    expect(elevationDeg).toBeCloseTo(-3, 0);
    expect(bearingDeg).toBeCloseTo(26, 0);
  });

  // The usual figures for sunset and for the ends of civil and nautical twilight.
  it.each([
    [-0.83, 500],
    [-6, 3.4],
    [-12, 0.008],
  ])(
    'lights the ground, with the sun at %d°, within a factor of 2 of %d lux',
    (elevationDeg, lux) => {
      expect(Math.abs(Math.log2(luminance(daylightAt(elevationDeg).skyLux) / lux))).toBeLessThan(1);
    },
  );

  it('changes exposure smoothly through every minute of the day', () => {
    const exposures = Array.from({ length: 1440 }, (_, timeOfDay) =>
      Math.log(illuminate(airFor(withPreset('day', { timeOfDay }))).exposurePerCdM2),
    );
    const steps = exposures.slice(1).map((exposure, i) => Math.abs(exposure - exposures[i]));
    expect(Math.max(...steps)).toBeLessThan(0.25);
  });
});

describe('the switch', () => {
  it('knows each preset, and none once a value moves off it', () => {
    for (const name of PRESET_NAMES) {
      expect(activePreset(withPreset(name, { windKt: 20, rain: 2 }))).toBe(name);
      expect(activePreset(withPreset(name, { lightStep: 1 }))).toBeUndefined();
    }
  });

  it('answers on the next frame, and rapid taps settle on the last in half a second', () => {
    const transition = new OutlookTransition(withPreset('day'));
    for (const name of ['night', 'dusk', 'cat2']) {
      const before = transition.current;
      transition.aimAt(withPreset(name));
      expect(transition.advance(1 / 60)).toBe(true);
      expect(transition.current.air).not.toEqual(before.air);
    }
    transition.advance(0.49);
    expect(transition.current).toEqual(outlookFor(withPreset('cat2')));
    expect(transition.advance(1 / 60)).toBe(false);
  });
});
