import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Gamepads } from '../../../src/services/gamepad/gamepads';
import { DEFAULT_MAPPING } from '../../../src/services/gamepad/mapping';
import { flyByPad } from '../../../src/services/gamepad/padPilot';
import { standardInputs } from '../../../src/services/gamepad/systemInputs';
import { clamp } from '../../../src/utils/math';
import { coupled, deg, kt, onFinal, wind } from '../../support/flying';

const FRAME_S = 0.02;

/** A flight, and a pad that speaks as Android's does. */
function withPad(flight, mapping = DEFAULT_MAPPING) {
  const gamepads = new Gamepads([]);
  const commands = { hud: vi.fn(), pause: vi.fn(), autopilot: vi.fn() };
  const stop = flyByPad(gamepads, flight, mapping, commands);
  const send = (inputs, id = '7') =>
    gamepads.report({ id, name: 'Pad', inputs: standardInputs(inputs) });
  const press = (key) => [1, 0].forEach((value) => send({ [key]: value }));
  function pass(seconds) {
    for (let i = 0; i < seconds / FRAME_S; i++) {
      vi.advanceTimersByTime(FRAME_S * 1000);
      flight.advance(FRAME_S);
    }
  }
  return { flight, gamepads, commands, stop, send, press, pass };
}

/** What a pilot's thumbs do on seeing the needles, and then the runway. */
function thumbs(seen, approachPitchDeg, throttle) {
  const flaring = seen.radioHeightM < 8;
  const wantedClimbMs = flaring
    ? -0.5 - 0.2 * seen.radioHeightM
    : -2.5 - clamp(2 * seen.glideslopeDots, -1, 1);
  const wantedPitchDeg = seen.onGround
    ? 0
    : approachPitchDeg + (flaring ? 3 : 0) + 1.2 * (wantedClimbMs - seen.climbMs);
  const wantedBankDeg = seen.onGround ? 0 : clamp(-0.25 * seen.yM - 2 * seen.vyMs, -8, 8);
  const wantedThrottle = seen.radioHeightM < 2 ? -1 : throttle + 0.1 * (93 - kt(seen.iasMs));
  const steering = -0.05 * seen.yM - 0.1 * deg(seen.yawRad) - 0.05 * deg(seen.yawRateRadS);
  const pastDeadZone = (value, zone) => clamp(value + zone * Math.sign(value), -1, 1);
  return (lever) => ({
    AXIS_Y: pastDeadZone(0.12 * (wantedPitchDeg - deg(seen.pitchRad)), 0.08),
    AXIS_X: pastDeadZone(0.04 * (wantedBankDeg - deg(seen.rollRad)), 0.08),
    AXIS_Z: seen.onGround ? pastDeadZone(steering, 0.15) : 0,
    AXIS_RZ: pastDeadZone(-3 * (wantedThrottle - lever), 0.25),
    AXIS_LTRIGGER: seen.noseWheelOnGround * 0.8,
  });
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

test.each([
  ['calm air', wind(0, 0)],
  ['a gusty crosswind', wind(8, 6, 4)],
])('a pilot with a pad lands from 2 NM in %s', (_, conditions) => {
  const { flight, send, pass } = withPad(onFinal(2, { conditions }, -0.2));
  const [pitchDeg, throttle] = [deg(flight.state.pitchRad), flight.controls.throttleLeft];
  const reactions = Array.from({ length: 0.2 / FRAME_S }, () => () => ({}));
  while (flight.outcome === 'flying' && flight.state.timeS < 200) {
    reactions.push(thumbs({ ...flight.state }, pitchDeg, throttle));
    send(reactions.shift()(flight.controls.throttleLeft));
    pass(FRAME_S);
  }
  expect(flight.report).toMatchObject({ outcome: 'landed', bounces: 0 });
  expect(flight.report.touchdown.sinkFpm).toBeLessThan(360);
  expect(flight.report.touchdown.distanceM).toBeLessThan(823);
  expect(flight.report.rolloutMaxOffsetM).toBeLessThan(8);
});

test('a disconnect centres the stick and keeps the throttle', () => {
  const { flight, gamepads, send, pass } = withPad(onFinal(3));
  const before = flight.controls.throttleLeft;
  send({ AXIS_X: 1, AXIS_Y: 1, AXIS_Z: -1, AXIS_RZ: -1 });
  pass(0.4);
  expect(flight.pad).toEqual({ roll: 1, pitch: 1, yaw: -1 });
  gamepads.gone('7');
  pass(1);
  expect(flight.pad).toEqual({ roll: 0, pitch: 0, yaw: 0 });
  expect(flight.controls.throttleRight).toBeCloseTo(before + 0.2);
});

test('connecting a pad in mid-flight disturbs nothing, and moving its stick takes over', () => {
  const lever = { input: 'Axis throttle', invert: true, deadZone: 0 };
  const { flight, send, pass } = withPad(coupled(onFinal(3)), { ...DEFAULT_MAPPING, lever });
  const unattended = withPad(coupled(onFinal(3)));
  send({ AXIS_X: 0.05, AXIS_Y: -0.07, AXIS_THROTTLE: 1 });
  pass(5);
  unattended.pass(5);
  expect(flight.state).toEqual(unattended.flight.state);
  send({ AXIS_X: 0.6, AXIS_THROTTLE: -0.5 });
  expect(flight.controls.throttleLeft).toBe(0.75);
  pass(0.1);
  expect(flight.autopilot.engaged).toBe(false);
});

test('each press acts once, however long it is held', () => {
  const { flight, commands, send, press, pass } = withPad(onFinal(3));
  send({ KEYCODE_BUTTON_SELECT: 1 });
  send({ AXIS_X: 0.3 });
  expect(commands.hud).toHaveBeenCalledOnce();
  press('KEYCODE_BUTTON_B');
  press('KEYCODE_BUTTON_L1');
  expect(flight.controls).toMatchObject({ gear: 0, flaps: 15 / 35 });
  const { trim } = flight.controls;
  send({ AXIS_HAT_Y: -1 });
  pass(1);
  expect(flight.controls.trim).toBeCloseTo(trim - 0.15);
});

test('an idle second pad neither centres the stick nor releases the parking brake', () => {
  const { flight, send, stop } = withPad(onFinal(-1));
  send({ AXIS_X: 1 });
  send({ AXIS_X: 0, AXIS_Y: NaN, AXIS_LTRIGGER: 0 }, '8');
  expect(flight.pad).toEqual({ roll: 1, pitch: 0, yaw: 0 });
  stop();
  expect([flight.pad.roll, flight.controls.brake]).toEqual([0, 1]);
});
