import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { LIGHT_TWIN } from '../../../src/services/flight/lightTwin';
import { readVariables, VARIABLES } from '../../../src/services/flight/variables';
import { coupled, fly, onFinal, wind } from '../../support/flying';

const isFinite = (flight) =>
  [...Object.values(flight.state), ...Object.values(flight.eyePose())].every(Number.isFinite);

describe('the loop', () => {
  it('flies the same at any frame rate', () => {
    const [slow, fast] = [12, 144].map((framesPerS) => {
      const flight = coupled(onFinal(1, { conditions: wind(10, 10, 10) }));
      while (flight.outcome === 'flying') flight.advance(1 / framesPerS);
      return flight.report;
    });
    expect(slow).toEqual(fast);
  });

  it('never fast-forwards after a stalled frame', () => {
    const flight = onFinal(3);
    for (const wallS of [30, -5, NaN, 1 / 60]) flight.advance(wallS);
    expect(flight.state.timeS).toBeCloseTo(0.25 + 1 / 60, 2);
  });

  it('keeps to the clock on a device that draws one frame a second', () => {
    const flight = onFinal(5);
    for (let frame = 0; frame < 40; frame++) flight.advance(1);
    const fromS = flight.state.timeS;
    for (const wallS of [1, 1, 30, 1]) flight.advance(wallS);
    expect(flight.state.timeS - fromS).toBeCloseTo(4, 1);
  });

  it('moves the eye evenly between steps, 1 m above the antenna', () => {
    const flight = onFinal(3);
    expect(flight.eyePose().altM - flight.state.altM).toBeCloseTo(1, 3);
    flight.advance(0.01);
    for (let frame = 0; frame < 50; frame++) {
      const { xM } = flight.eyePose();
      flight.advance(0.007);
      expect(flight.eyePose().xM - xM).toBeCloseTo(0.007 * flight.state.vxMs, 4);
    }
  });

  it('fills the controls in order: pad, touch, autopilot, scenario, script, UDP', () => {
    const flight = onFinal(3);
    const rudderSign = () => Math.sign(fly(flight, 0.1).controls.rudder);
    flight.pad.yaw = 1;
    expect(rudderSign()).toBe(1);
    flight.touch.yaw = -1;
    expect(rudderSign()).toBe(-1);

    flight.engageAutopilot();
    const detach = Object.entries({ udp: 0.3, scenario: 0.1, script: 0.2 }).map(([role, rudder]) =>
      flight.attach({ role, control: ({ controls }) => (controls.rudder = rudder) }),
    );
    expect(fly(flight, 0.1).controls.rudder).toBe(0.3);
    detach[0]();
    expect(fly(flight, 0.1).controls.rudder).toBe(0.2);
    detach[2]();
    expect(fly(flight, 0.1).controls.rudder).toBe(0.1);
    detach[1]();
    expect(fly(flight, 300).outcome).toBe('landed');
  });

  it("flies and trims on a participant's coefficients", () => {
    const flight = onFinal(3);
    const { throttleLeft } = flight.controls;
    flight.attach({ role: 'script', aerodynamics: (coefficients) => (coefficients.drag += 0.05) });
    flight.start({ kind: 'final', nm: 3 });
    expect(flight.controls.throttleLeft).toBeGreaterThan(throttleLeft + 0.1);
    expect(fly(flight, 5).state.normalG).toBeCloseTo(1, 2);
  });

  it.each([
    [
      'a coefficient that is no number',
      (flight) => flight.attach({ role: 'script', aerodynamics: (c) => (c.yaw = NaN) }),
    ],
    [
      'an absurd coefficient',
      (flight) => flight.attach({ role: 'script', aerodynamics: (c) => (c.roll = 1e300) }),
    ],
    [
      'an absurd inertia',
      (flight) =>
        flight.setAircraft({ ...LIGHT_TWIN, inertiaKgM2: { roll: 0.01, pitch: 0.01, yaw: 0.01 } }),
    ],
  ])('ends as a crash with a finite state on %s, and starts again', (_, spoil) => {
    const flight = fly(coupled(onFinal(3, { conditions: wind(0, 5, 5) })), 1);
    const detach = spoil(flight);
    expect(fly(flight, 10).report.cause).toMatch(/broke up/);
    expect(isFinite(flight)).toBe(true);
    detach?.();
    flight.start({ kind: 'final', nm: 1 }, LIGHT_TWIN);
    expect(fly(flight, 200).outcome).toBe('landed');
  });

  it('stays finite and whole under any stick in any weather', () => {
    const axis = fc.double({ min: -1, max: 1, noNaN: true });
    const moves = fc.array(fc.record({ pitch: axis, roll: axis, yaw: axis }), {
      minLength: 8,
      maxLength: 8,
    });
    fc.assert(
      fc.property(fc.nat(359), fc.constantFrom(-0.5, 0.1, 1, 10), moves, (windDir, nm, sticks) => {
        const conditions = { windDir, windKt: 50, gustKt: 30, wetRunway: true };
        const flight = fly(coupled(onFinal(nm, { conditions })), 10);
        for (const stick of sticks) {
          Object.assign(flight.touch, stick);
          fly(flight, 4);
        }
        expect(isFinite(flight)).toBe(true);
        expect(flight.report.cause ?? '').not.toMatch(/broke up/);
      }),
      { seed: 3, numRuns: 60 },
    );
  });
});

describe('the table of variables', () => {
  const read = (flight) => {
    const values = [];
    readVariables(flight, values);
    return Object.fromEntries(VARIABLES.map(({ name }, i) => [name, values[i]]));
  };

  it('reads an approach in the stated units, under names that differ', () => {
    const values = read(onFinal(3, { conditions: wind(0, 10) }));
    expect(Object.keys(values)).toHaveLength(VARIABLES.length);
    expect(Object.values(values).every(Number.isFinite)).toBe(true);
    expect(values).toMatchObject({
      altFt: expect.closeTo(1111, -0.5),
      iasKt: expect.closeTo(93),
      trackDeg: expect.closeTo(237),
      headingDeg: expect.closeTo(246, 0),
      climbFpm: expect.closeTo(-495, -1),
      dmeNm: expect.closeTo(3, 1),
      g: expect.closeTo(1),
      gear: 1,
    });
  });

  it('writes within range, and reads back what was written', () => {
    const flight = onFinal(3);
    for (const { unit, write, read } of VARIABLES.filter((variable) => variable.write)) {
      write(flight, 7);
      expect(read(flight)).toBe(1);
      write(flight, -7);
      expect(read(flight)).toBe(unit === '-1 to 1' ? -1 : 0);
    }
  });
});
