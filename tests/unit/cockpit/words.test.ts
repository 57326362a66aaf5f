import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseFlyLink } from '../../../src/screens/fly/flyLink';
import { landingFigures } from '../../../src/screens/fly/landingFigures';
import {
  conditionsSchema,
  DEFAULT_CONDITIONS,
  PRESETS,
} from '../../../src/services/weather/conditions';
import { DISPLAY_UNITS } from '../../../src/utils/displayUnits';

const parse = (query) => parseFlyLink(Object.fromEntries(new URLSearchParams(query)));

describe('a link to Fly', () => {
  test('gives the view from 100 ft in fog', () => {
    expect(parse('nm=0.157&conditions=cat2&paused=true&hud=false')).toEqual({
      nm: 0.157,
      paused: true,
      conditions: { ...PRESETS.cat2, hudOn: false },
    });
  });

  test('lays fields over the preset in any order, and passes over names it does not know', () => {
    expect(
      parse('rvrM=200&failedLights=papi,edge&wetRunway=true&conditions=cat2&from=mail').conditions,
    ).toEqual({
      ...PRESETS.cat2,
      rvrM: 200,
      failedLights: ['papi', 'edge'],
      wetRunway: true,
    });
    expect(parse('failedLights=').conditions).toEqual({ failedLights: [] });
  });

  test.each([
    'nm=far',
    'nm=',
    'nm=900',
    'belowDeg=3',
    'windKt=51',
    'rain=1.5',
    'mode=fast',
    'paused=1',
    'failedLights=sun',
  ])('%s is refused by name', (query) =>
    expect(() => parse(query)).toThrow(`because of its ${query.split('=')[0]}.`),
  );

  test('never yields conditions that could not be saved', () => {
    const name = fc.constantFrom(...Object.keys(DEFAULT_CONDITIONS), 'conditions', 'hud');
    const value = fc.oneof(
      fc.string(),
      fc.integer({ min: -5, max: 400 }).map(String),
      fc.constantFrom('true', 'cat2', null, ['1', '2']),
    );
    fc.assert(
      fc.property(fc.dictionary(name, value, { maxKeys: 2 }), (params) => {
        let link;
        try {
          link = parseFlyLink(params);
        } catch (error) {
          return error.message.startsWith('The link was not followed');
        }
        return conditionsSchema.safeParse({ ...DEFAULT_CONDITIONS, ...link.conditions }).success;
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('the landing card', () => {
  const report = {
    touchdown: { sinkFpm: 120, distanceM: 304.8, offsetM: -1.524 },
    thresholdHeightM: 15.24,
    bounces: 0,
    hardestSinkFpm: 120,
  };
  const lines = (changes, units = 'aviation') =>
    landingFigures({ ...report, ...changes }, DISPLAY_UNITS[units]).map(({ value }) => value);

  test('follows the Units setting', () => {
    expect(lines({})).toEqual(['120 fpm', '1000 ft past', '5.0 ft left', '50 ft', '0']);
    expect(lines({}, 'metric')).toEqual(['0.6 m/s', '305 m past', '1.5 m left', '15 m', '0']);
  });

  test('after bounces, gives the first contact and the hardest', () => {
    expect(lines({ bounces: 2, hardestSinkFpm: 410 })).toEqual([
      '120 fpm',
      '410 fpm',
      '1000 ft past',
      '5.0 ft left',
      '50 ft',
      '2',
    ]);
  });

  test('short of the runway, has no crossing height', () => {
    const touchdown = { sinkFpm: 500, distanceM: -30.48, offsetM: 0.001 };
    expect(lines({ touchdown, thresholdHeightM: null })).toEqual([
      '500 fpm',
      '100 ft short',
      '0.0 ft',
      '0',
    ]);
  });
});
