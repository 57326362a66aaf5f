import { describe, expect, it } from 'vitest';
import { Autopilot } from '../../../src/services/flight/autopilot/autopilot';
import { Flight } from '../../../src/services/flight/flight';
import { STEP_S } from '../../../src/services/flight/state';
import { M_PER_FT, M_PER_NM } from '../../../src/utils/units';
import { coupled, deg, fly, flyUntil, kt, onFinal, peak, wind } from '../../support/flying';

const level = (start, options = {}) =>
  coupled(new Flight({ start: { kind: 'level', altM: 450, iasKt: 130, ...start }, ...options }));

function modesFlown(flight) {
  const seen = [];
  fly(flight, 900, () => {
    const { lateral, vertical } = flight.autopilot;
    const modes = `${lateral} ${vertical}`.trim();
    if (seen.at(-1) !== modes) seen.push(modes);
  });
  return seen;
}

describe('the autoland', () => {
  it.each([0.157, 1, 3, 10])('lands gently on the centreline from %s NM in calm air', (nm) => {
    const { report, state } = fly(coupled(onFinal(nm)), 900);
    expect(report.outcome).toBe('landed');
    expect(report.touchdown.sinkFpm).toBeGreaterThan(60);
    expect(report.touchdown.sinkFpm).toBeLessThan(180);
    expect(report.rolloutMaxOffsetM).toBeLessThan(1);
    expect(report.thresholdHeightM / M_PER_FT).toBeCloseTo(49, 0);
    expect(report.bounces).toBe(0);
    expect(state.groundSpeedMs).toBeLessThan(0.2);
  });

  it('does not drop the nose near 50 ft: the sink falls in the flare and the mains touch first', () => {
    const flight = flyUntil(coupled(onFinal(3)), ({ radioHeightM }) => radioHeightM < 30);
    const { pitchRad, climbMs } = flight.state;
    flyUntil(flight, (state) => {
      expect(deg(state.pitchRad - pitchRad)).toBeGreaterThan(-0.3);
      expect(state.climbMs).toBeGreaterThan(climbMs - 0.05);
      return state.onGround;
    });
    expect(flight.state.climbMs).toBeGreaterThan(climbMs / 3);
    expect(flight.report.touchdown.mainsFirst).toBe(true);
  });

  it.each([
    ['down', 0, 1],
    ['up', 1, 0],
  ])('does not dive or balloon when flaps and gear go %s while coupled at 4 NM', (_, from, to) => {
    const flight = coupled(onFinal(6));
    Object.assign(flight.controls, { flaps: from, gear: from });
    flyUntil(flight, ({ dmeM }) => dmeM < 4.05 * M_PER_NM);
    expect([flight.state.flapPosition, flight.state.gearPosition]).toEqual([from, from]);
    Object.assign(flight.controls, { flaps: to, gear: to });
    expect(peak(flight, 60, (state) => state.glideslopeDots)).toBeLessThan(0.5);
    expect([flight.state.flapPosition, flight.state.gearPosition]).toEqual([to, to]);
    expect(fly(flight, 300).outcome).toBe('landed');
  });

  it('flies crabbed, then lands straight with the upwind wing low', () => {
    const flight = fly(coupled(onFinal(1, { conditions: wind(0, 15) })), 10);
    expect(deg(flight.state.yawRad)).toBeGreaterThan(9);
    const { touchdown } = fly(flight, 200).report;
    expect(Math.abs(touchdown.crabDeg)).toBeLessThan(1);
    expect(touchdown.bankDeg).toBeGreaterThan(1);
  });

  it.each(['engineLeft', 'engineRight'])('lands with %s failed', (engine) => {
    const flight = coupled(onFinal(2, { conditions: wind(5, 5, 3) }));
    flight.failures[engine] = 1;
    expect(peak(flight, 200, (state) => deg(state.rollRad))).toBeLessThan(10);
    expect(flight.outcome).toBe('landed');
    expect(flight.report.rolloutMaxOffsetM).toBeLessThan(3);
  });

  it('recovers and lands when engaged in a stall', () => {
    const flight = onFinal(5);
    flight.touch.pitch = 1;
    expect(fly(flight, 6).state.stallWarning).toBe(1);
    flight.touch.pitch = 0;
    expect(fly(coupled(flight), 400).outcome).toBe('landed');
  });

  it.each([0, -0.1, -0.14])('lands when engaged %s NM from the threshold', (nm) => {
    expect(fly(coupled(onFinal(nm)), 90).outcome).toBe('landed');
  });
});

describe('capture', () => {
  it.each([-30, -10, 20, 30])(
    'intercepts from %s° without overshoot, and configures',
    (trackDeg) => {
      const side = -Math.sign(trackDeg);
      const start = { nm: 10, yM: side * 1500, trackDeg };
      const flight = level(start, { conditions: wind(10, 10) });
      expect(peak(flight, 200, ({ yM }) => Math.min(side * yM, 0))).toBeLessThan(10);

      const again = level(start, { conditions: wind(10, 10) });
      const order = ['HDG ALT', 'LOC ALT', 'LOC GS', 'ALIGN GS', 'ALIGN FLARE', 'ROLLOUT'];
      expect(modesFlown(again)).toEqual(order);
      expect(again.outcome).toBe('landed');
      expect(again.state.flapPosition).toBe(1);
    },
  );

  it('holds its height 1° below the path until the glideslope comes down to it', () => {
    const flight = coupled(onFinal(3, {}, 1));
    const { altM } = flight.state;
    flyUntil(flight, (state) => {
      expect(Math.abs(state.altM - altM)).toBeLessThan(0.5);
      return flight.autopilot.vertical === 'GS';
    });
    expect(peak(flight, 30, (state) => state.glideslopeDots)).toBeLessThan(0.25);
    expect(kt(flight.state.iasMs)).toBeCloseTo(93, 0);
    expect(fly(flight, 200).outcome).toBe('landed');
  });

  it('comes down to the path from above', () => {
    const { report } = fly(coupled(onFinal(3, {}, -1)), 300);
    expect(report.thresholdHeightM / M_PER_FT).toBeCloseTo(49, 0);
  });

  it.each([
    ['beside the runway', { nm: 0, yM: 60, altM: 50 }],
    ['too high to land in what is left', { nm: 0.2, altM: 250 }],
  ])('goes around when it is %s', (_, start) => {
    const flight = level({ iasKt: 93, flaps: 1, gearDown: true, ...start });
    flyUntil(flight, () => flight.autopilot.vertical === 'GA', 30);
    fly(flight, 200);
    expect(flight.report.touchdown).toBeNull();
    expect(flight.state.altM / M_PER_FT).toBeGreaterThan(2000);
    expect(flight.state.gearPosition).toBe(0);
    expect(flight.autopilot.vertical).toBe('ALT');
  });
});

describe('the autopilot', () => {
  it('never reads its true position or the wind', () => {
    const flight = onFinal(1, { conditions: wind(5, 10, 5) });
    const { aircraft, derivatives, controls } = flight.airframe;
    const read = new Set();
    const state = new Proxy(flight.state, { get: (real, name) => (read.add(name), real[name]) });
    const autopilot = new Autopilot({ aircraft, derivatives, controls, state });
    autopilot.engage();
    flight.attach({ role: 'script', control: () => autopilot.fly() });
    expect(fly(flight, 200).outcome).toBe('landed');
    expect([...read].filter((name) => /^(xM|yM|groundElevationM|wind)/.test(name))).toEqual([]);
    expect(read).toContain('localizerDots');
  });

  it('moves each control at a limited rate', () => {
    const flight = coupled(onFinal(1, { conditions: wind(20, 15, 10) }));
    const travelPerS = { elevator: 2.5, aileron: 2.5, rudder: 2.5, throttleLeft: 1, trim: 0.1 };
    let before = { ...flight.controls };
    fly(flight, 200, () => {
      const tooFast = Object.keys(travelPerS).filter(
        (name) =>
          Math.abs(flight.controls[name] - before[name]) > travelPerS[name] * 4 * STEP_S + 1e-9,
      );
      if (tooFast.length > 0) throw new Error(`${tooFast} jumped at ${flight.state.timeS} s`);
      before = { ...flight.controls };
    });
    expect(flight.outcome).toBe('landed');
  });

  it.each(['touch', 'pad'])('gives way to the %s stick with no jolt, and in trim', (stick) => {
    const flight = level({ nm: 9, iasKt: 150 });
    flyUntil(flight, ({ dmeM }) => dmeM < 2.5 * M_PER_NM);
    const { elevatorRad, climbMs } = flight.state;
    flight[stick].roll = 0.05;
    expect(fly(flight, 0.1).autopilot.engaged).toBe(true);
    flight[stick].roll = 0.2;
    flight.step();
    flight[stick].roll = 0;
    expect(flight.autopilot.engaged).toBe(false);
    expect(Math.abs(deg(flight.state.elevatorRad - elevatorRad))).toBeLessThan(0.02);
    expect(peak(flight, 15, (state) => state.normalG - 1)).toBeLessThan(0.02);
    expect(Math.abs(flight.state.climbMs - climbMs)).toBeLessThan(0.3);
  });

  it('eases the surfaces back when it is disconnected in a de-crab', () => {
    const flight = coupled(onFinal(1, { conditions: wind(0, 15) }));
    flyUntil(flight, ({ radioHeightM }) => radioHeightM < 2);
    const { rudder } = flight.controls;
    flight.disconnectAutopilot();
    expect(Math.abs(rudder)).toBeGreaterThan(0.4);
    expect(peak(flight, 0.1, () => flight.controls.rudder - rudder)).toBeLessThan(0.12);
  });
});
