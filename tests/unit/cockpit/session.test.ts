import { describe, expect, test } from 'vitest';
import { LIGHT_TWIN } from '../../../src/services/flight/lightTwin';
import { CONDITION_RANGES, PRESETS } from '../../../src/services/weather/conditions';
import { M_PER_FT, M_PER_NM } from '../../../src/utils/units';
import { deg, kt } from '../../support/flying';
import { openCockpit } from './support';

const nmOut = ({ flight }) => -flight.state.xM / M_PER_NM;

describe('the mode keys', () => {
  test('the app opens waiting on final, and nothing moves', () => {
    const { session, play } = openCockpit();
    play(2);
    expect(session.getStatus()).toEqual({ mode: undefined, paused: true, outcome: 'flying' });
    expect(session.flight.steps).toBe(0);
  });

  test.each([
    ['day', 3],
    ['cat2', 1],
  ])('Demo in %s starts at %d NM and lands, and Retry flies it again', (preset, nm) => {
    const { session, play } = openCockpit(PRESETS[preset]);
    session.chooseMode('demo');
    expect(nmOut(session)).toBeCloseTo(nm);
    play(300);
    expect(session.getStatus()).toEqual({ mode: 'demo', paused: false, outcome: 'landed' });
    session.retry();
    expect(session.getStatus()).toEqual({ mode: 'demo', paused: false, outcome: 'flying' });
    expect(nmOut(session)).toBeCloseTo(nm);
  });

  test('Autopilot and Hand-fly take over the flight where it is', () => {
    const { session, play } = openCockpit();
    session.chooseMode('hand');
    play(5);
    const { steps } = session.flight;
    session.chooseMode('autopilot');
    expect(session.flight.autopilot.engaged).toBe(true);
    session.chooseMode('hand');
    expect(session.flight.autopilot.engaged).toBe(false);
    expect(session.flight.steps).toBe(steps);
  });

  test('moving the stick in a demo lights Hand-fly', () => {
    const { session, play } = openCockpit();
    session.chooseMode('demo');
    session.flight.touch.roll = 0.5;
    play(0.1);
    expect(session.getStatus().mode).toBe('hand');
  });

  test('a mode key after a crash starts again, and Home waits with the autopilot off', () => {
    const { session, play } = openCockpit({ repositionNm: 1 });
    session.chooseMode('hand');
    session.flight.touch.pitch = -1;
    play(60);
    expect(session.getStatus().outcome).toBe('crashed');
    session.flight.touch.pitch = 0;
    session.chooseMode('autopilot');
    expect(session.getStatus()).toEqual({ mode: 'autopilot', paused: false, outcome: 'flying' });
    session.reset();
    expect(session.getStatus()).toEqual({ mode: undefined, paused: true, outcome: 'flying' });
    expect(session.flight.autopilot.engaged).toBe(false);
  });

  test('a pause holds the flight, and a stalled frame does not fast-forward it', () => {
    const { session, play } = openCockpit();
    session.chooseMode('demo');
    session.togglePause();
    play(5);
    expect(session.flight.steps).toBe(0);
    session.togglePause();
    session.frame(30);
    expect(session.flight.state.timeS).toBeGreaterThan(0);
    expect(session.flight.state.timeS).toBeLessThanOrEqual(0.25);
  });

  test('React hears of a whole demo only when it starts and ends', () => {
    const { session, play } = openCockpit();
    let changes = 0;
    session.subscribe(() => changes++);
    session.chooseMode('demo');
    play(300);
    expect(changes).toBe(2);
  });

  test('an aircraft that cannot be trimmed is refused with the reason, and the twin flies on', () => {
    const { session, refusals } = openCockpit();
    expect(session.reposition(3, { ...LIGHT_TWIN, massKg: 20_000 })).toBe(false);
    expect(refusals).toHaveLength(1);
    expect(session.flight.aircraft).toBe(LIGHT_TWIN);
  });
});

describe("the instructor's controls", () => {
  test.each([1, 3, 5, 10])('a reposition at %d NM is trimmed on the path in the wind', (nm) => {
    const { session, play, change } = openCockpit();
    session.chooseMode('hand');
    change({ windDir: 297, windKt: 15 });
    session.reposition(nm);
    expect(nmOut(session)).toBeCloseTo(nm);
    play(5);
    const { state } = session.flight;
    expect(Math.abs(state.glideslopeDots)).toBeLessThan(0.2);
    expect(Math.abs(state.localizerDots)).toBeLessThan(0.1);
    expect(kt(state.iasMs)).toBeCloseTo(93, -0.5);
  });

  const coupledAfter = (changes, seconds, watch?) => {
    const { session, play, change } = openCockpit();
    session.chooseMode('demo');
    play(1);
    change(changes);
    play(seconds, watch);
    return session.flight;
  };

  test('wind direction sets the crab in flight', () => {
    expect(deg(coupledAfter({ windDir: 327, windKt: 10 }, 50).state.yawRad)).toBeGreaterThan(5);
    expect(deg(coupledAfter({ windDir: 147, windKt: 10 }, 50).state.yawRad)).toBeLessThan(-5);
  });

  test('wind speed slows the ground speed in flight', () => {
    const groundKt = (windKt) => kt(coupledAfter({ windKt }, 50).state.groundSpeedMs);
    expect(groundKt(0) - groundKt(20)).toBeGreaterThan(19);
  });

  test('gusts shake the airspeed in flight', () => {
    const spreadKt = (gustKt) => {
      const speeds = [];
      coupledAfter({ gustKt }, 40, ({ iasMs }) => speeds.push(kt(iasMs)));
      return Math.max(...speeds) - Math.min(...speeds);
    };
    expect(spreadKt(0)).toBeLessThan(1);
    expect(spreadKt(15)).toBeGreaterThan(5);
  });

  test('a wet runway lengthens a stop under full brakes', () => {
    const stopM = (wetRunway) => {
      const { session, play, change } = openCockpit(PRESETS.cat2);
      session.chooseMode('demo');
      change({ wetRunway });
      play(200, () => {
        if (!session.flight.state.noseWheelOnGround) return;
        session.flight.disconnectAutopilot();
        session.flight.controls.brake = 1;
      });
      expect(session.flight.outcome).toBe('landed');
      return session.flight.state.xM;
    };
    expect(stopM(true) - stopM(false)).toBeGreaterThan(20);
  });

  const extremes = ['min', 'max'].flatMap((end) =>
    [0, 57, 147, 237, 359].flatMap((windDir) =>
      ['demo', 'hand'].map((mode) => [end, windDir, mode]),
    ),
  );

  test.each(extremes)(
    'every slider at its %s, in a storm from %d°: %s gives no NaN',
    (end, windDir, mode) => {
      const ends = Object.entries(CONDITION_RANGES).map(([field, range]) => [field, range[end]]);
      const storm = {
        windDir,
        windKt: 50,
        gustKt: 30,
        visibilityM: 50,
        groundFog: true,
        wetRunway: true,
      };
      const { session, play, refusals } = openCockpit({ ...Object.fromEntries(ends), ...storm });
      session.chooseMode(mode);
      const faults = new Set();
      play(120, (readings) => {
        for (const name in readings) {
          if (typeof readings[name] === 'number' && !Number.isFinite(readings[name]))
            faults.add(name);
        }
      });
      expect([...faults, ...refusals]).toEqual([]);
      expect(session.flight.steps).toBeGreaterThan(240);
    },
  );
});

describe('the calls', () => {
  test('MINIMUMS comes at 100 ft, and is the only call of a good landing', () => {
    const { session, play } = openCockpit(PRESETS.cat2);
    const firstAtFt = {};
    session.chooseMode('demo');
    play(200, ({ call, radioHeightM }) => call && (firstAtFt[call] ??= radioHeightM / M_PER_FT));
    expect(firstAtFt).toEqual({ MINIMUMS: expect.closeTo(100, 0) });
  });

  test.each([
    ['GEAR', (flight) => (flight.controls.gear = 0)],
    ['STALL', (flight) => (flight.touch.pitch = 1)],
  ])('%s warns a careless pilot', (warning, blunder) => {
    const { session, play } = openCockpit({ repositionNm: 1 });
    const calls = new Set();
    session.chooseMode('hand');
    blunder(session.flight);
    play(20, ({ call }) => calls.add(call));
    expect(calls).toContain(warning);
  });
});
