import { describe, expect, it } from 'vitest';
import { Flight } from '../../../src/services/flight/flight';
import { createState, STEPS_PER_S } from '../../../src/services/flight/state';
import { Wind } from '../../../src/services/flight/wind';
import { M_PER_FT } from '../../../src/utils/units';
import {
  coupled,
  deg,
  fly,
  flyUntil,
  kt,
  onFinal,
  peak,
  setThrottles,
  testPilot,
  wind,
} from '../../support/flying';

const level = (start) => new Flight({ start: { kind: 'level', altM: 1000, iasKt: 120, ...start } });

describe('the wind', () => {
  const windAt = (heightM, report) => {
    const state = { ...createState(), altM: heightM, tasMs: 48 };
    const air = new Wind(report, 1);
    air.refresh(state, 0);
    return { air, state };
  };

  it('is as reported at 10 m, weaker below and stronger above', () => {
    const [low, reported, high] = [2, 10, 200].map((heightM) => windAt(heightM, wind(12, 9)).state);
    expect([kt(reported.windXMs), kt(reported.windYMs)]).toEqual([
      expect.closeTo(-12),
      expect.closeTo(-9),
    ]);
    expect(low.windXMs / reported.windXMs).toBeCloseTo(0.72, 1);
    expect(high.windXMs / reported.windXMs).toBeCloseTo(1.5, 1);
  });

  it("has Dryden's strengths and correlations", () => {
    const { air, state } = windAt(100 * M_PER_FT, wind(0, 0, 10));
    const samples = Array.from({ length: 6000 * STEPS_PER_S }, () => {
      air.blow(state);
      return [state.windXMs, state.windYMs, state.windUpMs];
    });
    const covariance = (axis, lagFt) => {
      const lag = Math.round(((lagFt * M_PER_FT) / state.tasMs) * STEPS_PER_S);
      let sum = 0;
      for (let i = lag; i < samples.length; i++) sum += samples[i][axis] * samples[i - lag][axis];
      return sum / (samples.length - lag);
    };
    // At 100 ft MIL-F-8785C's scale lengths are 505 ft and 100 ft. One length apart, the
    // correlation is 1/e along the flight path and half of that across it.
    for (const [axis, sigmaKt, lengthFt, correlation] of [
      [0, 4, 505, 0.368],
      [1, 4, 505, 0.184],
      [2, 2, 100, 0.184],
    ]) {
      expect(kt(Math.sqrt(covariance(axis, 0))) / sigmaKt).toBeCloseTo(1, 1);
      expect(covariance(axis, lengthFt) / covariance(axis, 0)).toBeCloseTo(correlation, 1);
    }
  });

  it('repeats for a seed, and differs between seeds', () => {
    const land = (seed) =>
      fly(coupled(onFinal(0.5, { conditions: wind(10, 5, 10), seed })), 99).report;
    expect(land(7)).toEqual(land(7));
    expect(land(8).touchdown.distanceM).not.toBe(land(7).touchdown.distanceM);
  });

  it('takes a new report in flight', () => {
    const flight = coupled(onFinal(3));
    flight.setConditions(wind(0, -15));
    expect(peak(flight, 40, (state) => state.sideG)).toBeLessThan(0.2);
    expect(deg(flight.state.yawRad)).toBeCloseTo(-14, 0);
  });
});

describe('by hand', () => {
  it('flares on a third of the stick, and a light touch is a small change', () => {
    const pullG = (pitch) => {
      const flight = onFinal(3);
      flight.touch.pitch = pitch;
      return peak(flight, 2, (state) => state.normalG - 1);
    };
    expect(pullG(0.1)).toBeLessThan(0.04);
    expect(pullG(0.33)).toBeGreaterThan(0.1);
    expect(pullG(0.33)).toBeLessThan(0.2);
  });

  it('turns with the feet off, and holds the bank', () => {
    const flight = onFinal(5);
    flight.touch.roll = 0.5;
    expect(peak(flight, 2, (state) => deg(state.betaRad))).toBeLessThan(2);
    flight.touch.roll = 0;
    const bankDeg = deg(fly(flight, 2).state.rollRad);
    expect(bankDeg).toBeGreaterThan(15);
    expect(peak(flight, 8, (state) => deg(state.rollRad) - bankDeg)).toBeLessThan(4);
    expect(deg(flight.state.yawRad)).toBeGreaterThan(30);
  });

  it('balloons when the flaps go down, and slows when the gear does', () => {
    const [flaps, gear] = ['flaps', 'gear'].map((lever) => {
      const flight = level();
      flight.controls[lever] = 1;
      return fly(flight, 6).state;
    });
    expect(flaps.altM).toBeGreaterThan(1005);
    expect(kt(gear.iasMs)).toBeLessThan(118.5);
  });

  it('warns before it stalls, stalls faster with ice, and recovers when let go', () => {
    const [cleanKt, icedKt] = [0, 1].map((ice) => {
      const flight = level();
      flight.failures.ice = ice;
      setThrottles(flight, 0);
      const hold = testPilot(flight, { altM: 1000 });
      const warningKt = kt(flyUntil(flight, (state) => state.stallWarning).state.iasMs);
      const stallKt = kt(flyUntil(flight, (state) => state.normalG < 0.85).state.iasMs);
      expect(warningKt - stallKt).toBeGreaterThan(4);
      hold.pitchDeg = -8;
      expect(fly(flight, 12).state.stallWarning).toBe(0);
      return stallKt;
    });
    expect(icedKt / cleanKt).toBeGreaterThan(1.15);
  });

  it('yaws and rolls toward a dead engine, whose propeller drags until it is feathered', () => {
    const flight = level();
    flight.failures.engineRight = 1;
    const { state } = fly(flight, 4);
    expect(deg(state.yawRad)).toBeGreaterThan(3);
    expect(deg(state.rollRad)).toBeGreaterThan(5);
    expect(state.thrustRightN).toBeLessThan(-800);
    expect(state.rpmRight).toBeGreaterThan(1500);
    flight.controls.featherRight = 1;
    fly(flight, 6);
    expect(Math.abs(state.thrustRightN)).toBeLessThan(20);
    expect(state.rpmRight).toBeLessThan(20);
  });

  it('needs less power in ground effect', () => {
    const throttleAt = (altM) =>
      level({ altM, iasKt: 93, flaps: 1, gearDown: true }).controls.throttleLeft;
    expect(throttleAt(34) / throttleAt(100)).toBeLessThan(0.85);
  });
});
