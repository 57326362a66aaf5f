import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { LIGHT_TWIN } from '../../../src/services/flight/lightTwin';
import { pace } from '../../../src/services/labs/scenarios/pace';
import {
  aircraftEntrant,
  ScenarioFlight,
} from '../../../src/services/labs/scenarios/scenarioFlight';
import {
  SCENARIO_NAMES,
  scenarioRunSchema,
} from '../../../src/services/labs/scenarios/scenarioRun';

const KT = 1852 / 3600;
const FPM = 0.3048 / 60;

const begin = (name, changes = {}) =>
  new ScenarioFlight(name, aircraftEntrant({ ...LIGHT_TWIN, ...changes }));
const fly = (name, changes) => begin(name, changes).flyUntil(Infinity);
const column = ({ samples }, name) => samples.map((sample) => sample[name]);
const withPower = (share) => ({
  engine: { ...LIGHT_TWIN.engine, powerW: share * LIGHT_TWIN.engine.powerW },
});
const within = (value, wanted, share) => expect(Math.abs(value / wanted - 1)).toBeLessThan(share);

describe('stall entry', () => {
  const run = fly('stall-entry');

  it('stalls at the speed that the lift equation gives, after a warning', () => {
    const { massKg, wing, aerodynamics } = LIGHT_TWIN;
    const stallMs = Math.sqrt(
      (2 * massKg * 9.81) / (1.225 * wing.areaM2 * aerodynamics.clean.liftMax),
    );
    within(run.figures.stallSpeedMs, stallMs, 0.03);
    expect(run.figures.warningSpeedMs - run.figures.stallSpeedMs).toBeGreaterThan(5 * KT);
  });

  it('loses lift past the stall angle, and recovers to a climb', () => {
    const deepest = run.samples.reduce((a, b) => (b.aoaDeg > a.aoaDeg ? b : a));
    expect(deepest.aoaDeg).toBeGreaterThan(run.figures.stallAoaDeg + 3);
    expect(deepest.g).toBeLessThan(0.9);
    const [before, last] = run.samples.slice(-2);
    expect(last.altM).toBeGreaterThan(before.altM);
    expect(run.figures.heightLostM).toBeGreaterThan(10);
    expect(run.figures.heightLostM).toBeLessThan(100);
  });

  it('stalls faster with the square root of the weight', () => {
    const heavy = fly('stall-entry', { massKg: 1.21 * LIGHT_TWIN.massKg });
    within(heavy.figures.stallSpeedMs, 1.1 * run.figures.stallSpeedMs, 0.01);
  });

  it('ice raises the stall speed, lowers the stall angle and costs cruise speed', () => {
    const { figures } = fly('icing');
    within(figures.stallSpeedMs, run.figures.stallSpeedMs / Math.sqrt(0.7), 0.02);
    expect(figures.stallAoaDeg).toBeLessThan(run.figures.stallAoaDeg - 3);
    expect(figures.speedLostMs).toBeGreaterThan(10 * KT);
  });
});

describe('engine-out climb', () => {
  const run = fly('engine-out-climb');

  it("yaws to the dead engine's side, and is brought back", () => {
    expect(run.figures.swingDeg).toBeLessThan(-5);
    expect(Math.max(...column(run, 'yawDeg'))).toBeLessThan(-run.figures.swingDeg / 2);
    expect(Math.abs(run.samples.at(-1).yawDeg)).toBeLessThan(5);
  });

  it('does not swing with both engines on the centreline', () => {
    const engineMounts = [-0.001, 0.001].map((rightM) => ({ rightM, belowM: 0 }));
    expect(fly('engine-out-climb', { engineMounts }).figures.swingDeg).toBeCloseTo(0, 1);
  });

  it('loses 70 to 90 % of its climb with half of its power, as light twins do', () => {
    const { oneEngineClimbMs, twoEngineClimbMs } = run.figures;
    expect(1 - oneEngineClimbMs / twoEngineClimbMs).toBeGreaterThan(0.7);
    expect(1 - oneEngineClimbMs / twoEngineClimbMs).toBeLessThan(0.9);
  });
});

describe('short take-off', () => {
  const { figures } = fly('short-takeoff');

  it('runs as far as steady acceleration to its lift-off speed would', () => {
    const { samples } = fly('short-takeoff');
    const at = (kt) => samples.find(({ iasKt }) => iasKt >= kt);
    const rootMeanSquareKt = figures.liftOffSpeedMs / KT / Math.SQRT2;
    const [slower, faster] = [at(rootMeanSquareKt - 5), at(rootMeanSquareKt + 5)];
    const accelerationMs2 = ((faster.iasKt - slower.iasKt) * KT) / (faster.t - slower.t);
    within(figures.groundRunM, figures.liftOffSpeedMs ** 2 / (2 * accelerationMs2), 0.08);
    expect(figures.obstacleDistanceM).toBeGreaterThan(figures.groundRunM + 50);
  });

  it('is shorter with flap than without', () => {
    expect(figures.groundRunM).toBeLessThan(fly('climb-challenge').figures.groundRunM);
  });

  it('says so when the runway runs out', () => {
    const run = fly('short-takeoff', withPower(0.15));
    expect(run).toMatchObject({ figures: {}, cause: 'The wheels passed the runway end.' });
  });
});

describe('gusts', () => {
  it('shake the aircraft, and a lighter one harder, while it holds its height', () => {
    const spread = ({ figures }) => figures.mostG - figures.leastG;
    const run = fly('gusts');
    expect(spread(run)).toBeGreaterThan(0.3);
    expect(run.figures.heightErrorM).toBeLessThan(30);
    const light = fly('gusts', { massKg: 0.7 * LIGHT_TWIN.massKg });
    expect(spread(light)).toBeGreaterThan(1.1 * spread(run));
  });
});

describe('crosswind landing', () => {
  it('crabs by the wind triangle, and stops on the centreline', () => {
    const run = fly('crosswind-landing');
    within(run.figures.crabDeg, (Math.asin(15 / LIGHT_TWIN.approachKt) * 180) / Math.PI, 0.15);
    expect(Math.abs(run.figures.offsetM)).toBeLessThan(3);
    expect(run.figures.sinkMs).toBeLessThan(360 * FPM);
    expect(run.figures.rolloutM).toBeGreaterThan(200);
  });
});

describe('climb challenge', () => {
  it('is passed by the twin, and sooner with more power', () => {
    const [twin, strong] = [fly('climb-challenge'), fly('climb-challenge', withPower(1.5))];
    expect([twin.passed, strong.passed]).toEqual([true, true]);
    expect(twin.samples.at(-1).altM - twin.samples[0].altM).toBeGreaterThan(910);
    expect(strong.figures.climbTimeS).toBeLessThan(0.8 * twin.figures.climbTimeS);
  });

  it('is failed with less, at the time limit', () => {
    const run = fly('climb-challenge', withPower(0.8));
    expect(run).toMatchObject({ passed: false, cause: 'Time ran out at 140 s.' });
    expect(run.figures.heightGainedM).toBeLessThan(900);
  });
});

describe('every scenario', () => {
  afterEach(() => vi.useRealTimers());

  it.each(SCENARIO_NAMES)('%s ends well, with bounded samples that survive saving', (name) => {
    const result = fly(name);
    expect(result.cause).toBeNull();
    expect(result.passed).toBe(name === 'climb-challenge' ? true : null);
    expect(result.samples.length).toBeGreaterThanOrEqual(250);
    expect(result.samples.length).toBeLessThanOrEqual(500);
    expect(column(result, 't').every((t, i, all) => i === 0 || t > all[i - 1])).toBe(true);
    const startedAt = '2027-01-01T00:00:00.000Z';
    const run = { ...result, id: 'a', aircraftRef: 'Twin', timeFactor: 1, startedAt };
    expect(scenarioRunSchema.parse(JSON.parse(JSON.stringify(run)))).toEqual(run);
  });

  it.each([1, 7, 20])('gives the same result at ×%d, in that share of the time', (timeFactor) => {
    vi.useFakeTimers({ now: 0 });
    const onDone = vi.fn();
    pace(begin('gusts'), timeFactor, { onDone, onFlown() {}, onError: expect.fail });
    vi.runAllTimers();
    expect(onDone).toHaveBeenCalledExactlyOnceWith(fly('gusts'));
    within(Date.now(), 60_000 / timeFactor, 0.02);
  });

  it('is flown to its end by aircraft of many weights and powers', () => {
    const share = (min, max) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(
        fc.constantFrom(...SCENARIO_NAMES),
        share(0.6, 1.3),
        share(1, 3),
        (name, weight, power) => {
          const { samples, figures, cause, passed } = fly(name, {
            ...withPower(power * weight ** 1.5),
            massKg: weight * LIGHT_TWIN.massKg,
            approachKt: Math.sqrt(weight) * LIGHT_TWIN.approachKt,
          });
          const numbers = [figures, ...samples].flatMap(Object.values);
          expect(numbers.every(Number.isFinite)).toBe(true);
          expect(cause).toBe(passed === false ? 'Time ran out at 140 s.' : null);
        },
      ),
      { seed: 8, numRuns: 30 },
    );
  });

  it('says why an aircraft cannot start', () => {
    expect(() => begin('icing', withPower(0.2))).toThrow(/cannot fly steadily at 149 kt/);
  });
});
