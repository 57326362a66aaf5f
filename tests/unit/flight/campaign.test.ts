import { expect, it } from 'vitest';
import { M_PER_FT } from '../../../src/utils/units';
import { seededRandom } from '../../../src/utils/random';
import { coupled, fly, onFinal, wind } from '../../support/flying';

const LANDINGS = 1000;
const MICROAMPS_PER_DOT = 75;

function land(seed, random) {
  const conditions = wind(35 * random() - 10, 30 * random() - 15, 10 * random(), random() < 0.5);
  const flight = coupled(onFinal(1.5, { conditions, seed }));
  const localizer = { steps: 0, stepsWithin: 0 };
  fly(flight, 300, ({ radioHeightM, localizerDots }) => {
    if (radioHeightM > 300 * M_PER_FT || radioHeightM < 100 * M_PER_FT) return;
    localizer.steps++;
    if (Math.abs(localizerDots) * MICROAMPS_PER_DOT <= 25) localizer.stepsWithin++;
  });
  return { seed, ...flight.report, ...flight.report.touchdown, ...localizer };
}

const sum = (values) => values.reduce((total, value) => total + value);

it('lands 1,000 times in winds up to the limits, within half of the FAA footprint', () => {
  const random = seededRandom(24);
  const landings = Array.from({ length: LANDINGS }, (_, i) => land(i + 1, random));
  const all = (name) => landings.map((landing) => landing[name]);
  const percentile99 = (name) =>
    all(name)
      .map(Math.abs)
      .sort((a, b) => a - b)[0.99 * LANDINGS];
  const mean = (name) => sum(all(name)) / LANDINGS;
  const sigma = (name) => {
    const centre = mean(name);
    return Math.sqrt(sum(all(name).map((value) => (value - centre) ** 2)) / (LANDINGS - 1));
  };
  const figures = {
    nearestM: Math.min(...all('distanceM')),
    farthestM: Math.max(...all('distanceM')),
    hardestFpm: Math.max(...all('hardestSinkFpm')),
    sinkFpm99: percentile99('hardestSinkFpm'),
    bankDeg99: percentile99('bankDeg'),
    crabDeg99: percentile99('crabDeg'),
    rolloutOffsetM99: percentile99('rolloutMaxOffsetM'),
    localizerShare: sum(all('stepsWithin')) / sum(all('steps')),
    footprintLengthM: 4 * sigma('distanceM'),
    footprintSideM: Math.abs(mean('offsetM')) + 2 * sigma('offsetM'),
  };
  console.table(figures);

  expect(landings.filter(({ outcome, mainsFirst }) => outcome !== 'landed' || !mainsFirst)).toEqual(
    [],
  );
  expect(figures.nearestM).toBeGreaterThan(60);
  expect(figures.farthestM).toBeLessThan(823);
  expect(figures.hardestFpm).toBeLessThan(600);
  expect(figures.sinkFpm99).toBeLessThan(360);
  expect(figures.bankDeg99).toBeLessThan(7);
  expect(figures.crabDeg99).toBeLessThan(5);
  expect(figures.rolloutOffsetM99).toBeLessThan(8);
  expect(figures.localizerShare).toBeGreaterThan(0.95);
  expect(figures.footprintLengthM).toBeLessThan(229);
  expect(figures.footprintSideM).toBeLessThan(4.1);
}, 900_000);
