import { describe, expect, it } from 'vitest';
import { Flight } from '../../../src/services/flight/flight';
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

const parked = (conditions) => new Flight({ start: { kind: 'runway' }, conditions });

function expectAtRest(windDir, windKt) {
  const flight = fly(parked({ windDir, windKt, gustKt: 0, wetRunway: false }), 5);
  const { xM, yM } = flight.state;
  expect(peak(flight, 55, (state) => deg(state.pitchRateRadS))).toBeLessThan(0.01);
  expect(Math.hypot(flight.state.xM - xM, flight.state.yM - yM)).toBeLessThan(0.001);
  expect(Math.abs(deg(flight.state.pitchRad))).toBeLessThan(0.3);
  expect(flight.state.noseWheelOnGround).toBe(1);
  expect(Object.values(flight.state).every(Number.isFinite)).toBe(true);
  expect(flight.outcome).toBe('flying');
}

const touchedDown = (options) =>
  flyUntil(coupled(onFinal(0.2, options)), (state) => state.onGround);

describe('parked with the brakes on', () => {
  it.each([3, 15])('does not oscillate in pitch in a pure crosswind of %s kt', (windKt) => {
    for (const offDeg of [-91, -90, -89, 89, 90, 91]) expectAtRest(237 + offDeg, windKt);
  });

  it.each([3, 20])('neither pitches up nor creeps in a tailwind of %s kt', (windKt) => {
    expectAtRest(57, windKt);
  });
});

describe('on the runway', () => {
  it('reads no radio height at main-gear contact, and none at rest', () => {
    const flight = flyUntil(
      coupled(onFinal(0.2, { conditions: wind(0, 10) })),
      (state) => state.radioHeightM < M_PER_FT,
    );
    expect(flight.state.onGround).toBe(0);
    flyUntil(flight, (state) => state.radioHeightM === 0).step();
    expect(flight.state.mainWheelsOnGround).toBeGreaterThan(0);
    expect(peak(flight, 60, (state) => state.radioHeightM)).toBeLessThan(M_PER_FT);
  });

  it('needs more room to stop when it is wet', () => {
    const [dryM, wetM] = [false, true].map((isWet) => {
      const flight = touchedDown({ conditions: wind(0, 0, 0, isWet) });
      flight.attach({ role: 'scenario', control: ({ controls }) => (controls.brake = 1) });
      return fly(flight, 60).state.xM - flight.report.touchdown.distanceM;
    });
    expect(wetM / dryM).toBeGreaterThan(1.3);
  });

  it('steers tightly at a walk and gently at speed', () => {
    const turnRadiusM = (speedKt) => {
      const flight = parked();
      flight.controls.brake = 0;
      setThrottles(flight, 0.5);
      flyUntil(flight, ({ groundSpeedMs }) => kt(groundSpeedMs) > speedKt);
      setThrottles(flight, 0);
      flight.touch.yaw = 0.5;
      const { state } = fly(flight, 1.5);
      return state.groundSpeedMs / state.yawRateRadS;
    };
    expect(turnRadiusM(4)).toBeGreaterThan(0);
    expect(turnRadiusM(4)).toBeLessThan(25);
    expect(turnRadiusM(60)).toBeGreaterThan(150);
  });

  it('keeps the gear down while it carries the aircraft', () => {
    const flight = parked();
    flight.controls.gear = 0;
    expect(fly(flight, 10).state.gearPosition).toBe(1);
  });
});

describe('the landing report', () => {
  it('logs two bounces as one landing, with the first contact and the hardest', () => {
    const flight = touchedDown();
    flight.disconnectAutopilot();
    setThrottles(flight, 0);
    const first = { ...flight.report.touchdown };
    const contactsFpm = [];
    const pilot = testPilot(flight, { pitchDeg: 0 });
    for (const pitchDeg of [8, 10]) {
      pilot.pitchDeg = pitchDeg;
      flyUntil(flight, ({ radioHeightM }) => radioHeightM > 0.25, 5);
      pilot.pitchDeg = 2;
      flyUntil(flight, ({ onGround }) => onGround, 9);
      contactsFpm.push((-flight.state.climbMs * 60) / M_PER_FT);
    }
    pilot.pitchDeg = -1;
    flight.controls.brake = 0.5;
    const { report } = fly(flight, 90);
    expect(report).toMatchObject({ outcome: 'landed', bounces: 2, touchdown: first });
    expect(report.hardestSinkFpm).toBeCloseTo(Math.max(...contactsFpm));
    expect(report.hardestSinkFpm).toBeGreaterThan(first.sinkFpm);
  });

  it('names a gear-up landing', () => {
    const flight = onFinal(0.3);
    flight.controls.gear = 0;
    setThrottles(flight, 0.24);
    expect(fly(flight, 90).report).toMatchObject({ outcome: 'gear-up' });
    expect(flight.report.touchdown.sinkFpm).toBeGreaterThan(0);
  });

  it('names a crash, and stands still after it', () => {
    const flight = onFinal(0.5);
    flight.touch.pitch = -1;
    const { report, state, steps } = fly(flight, 30);
    expect(report).toMatchObject({ outcome: 'crashed', cause: expect.stringMatching(/too hard/) });
    expect(state.altM).toBeGreaterThan(state.groundElevationM);
    flight.advance(0.1);
    expect(flight.steps).toBe(steps);
  });

  it.each([
    ['beside', (flight) => (flight.touch.yaw = 1)],
    [
      'end',
      (flight) => {
        setThrottles(flight, 0.25);
        flight.touch.pitch = -0.3;
      },
    ],
  ])('names an excursion: %s', (where, mishandle) => {
    const flight = fly(touchedDown(), 2);
    flight.disconnectAutopilot();
    mishandle(flight);
    const { outcome, cause } = fly(flight, 200).report;
    expect(outcome).toBe('off-runway');
    expect(cause).toContain(where);
  });

  it('names an undershoot', () => {
    const flight = onFinal(1);
    setThrottles(flight, 0.27);
    expect(fly(flight, 60).report.cause).toContain('short of the runway');
  });

  it('forgets a touch-and-go, and flies on', () => {
    const flight = touchedDown();
    flight.disconnectAutopilot();
    setThrottles(flight, 1);
    testPilot(flight, { pitchDeg: 8 });
    expect(fly(flight, 60).report).toMatchObject({ outcome: 'flying', touchdown: null });
    expect(flight.state.radioHeightM).toBeGreaterThan(150);
  });
});
