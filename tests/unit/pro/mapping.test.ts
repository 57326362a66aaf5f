import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  awaitMovement,
  DEFAULT_MAPPING,
  readBinding,
  readLever,
  rebind,
} from '../../../src/services/gamepad/mapping';
import { standardInputs } from '../../../src/services/gamepad/systemInputs';

const binding = (input, invert = false, deadZone = 0.08) => ({ input, invert, deadZone });

test('an axis is still in its dead zone, never jumps, and reaches full travel', () => {
  const between = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(between(0, 0.99), between(0, 0.5), (at, deadZone) => {
      const read = (x, invert = false) => readBinding(binding('x', invert, deadZone), { x });
      expect(read(at) > 0).toBe(at > deadZone);
      expect(read(at + 0.01) - read(at)).toBeLessThan(0.0201);
      expect(read(at, true) + read(at)).toBe(0);
      expect([read(1), read(-1)]).toEqual([1, -1]);
    }),
    { seed: 1 },
  );
});

test('a lever or a trigger spans idle to full power', () => {
  const span = (input, invert, values) =>
    values.map((value) => readLever(binding(input, invert), { [input]: value }));
  expect(span('Axis throttle', true, [1, 0, -1])).toEqual([0, 0.5, 1]);
  expect(span('Right trigger', false, [0, 0.5, 1])).toEqual([0, 0.5, 1]);
});

describe('mapping by moving', () => {
  const firstMoved = (...states) => states.map(awaitMovement()).find(Boolean);

  test('takes the direction from the movement, and ignores drift', () => {
    expect(firstMoved({ x: 0, y: 0 }, { x: 0.2, y: 0 }, { x: 0.2, y: -0.9 })).toEqual(
      binding('y', true),
    );
  });

  test("ignores a lever at rest in a joystick's first report", () => {
    expect(firstMoved({}, { x: 0.1, lever: 1 }, { x: 0.9, lever: 1 })).toEqual(binding('x'));
  });

  test('takes a button that has never reported before', () => {
    expect(firstMoved({ x: 0 }, { x: 0, A: 1 })).toEqual(binding('A'));
  });

  test('does not take a button that is let go', () => {
    expect(firstMoved({ A: 1, B: 0 }, { A: 0, B: 0 }, { A: 0, B: 1 })).toEqual(binding('B'));
  });

  test('frees the input from its old job, but two buttons may share an axis', () => {
    expect(rebind(DEFAULT_MAPPING, 'gear', binding('Select'))).toMatchObject({
      gear: { input: 'Select' },
      hud: null,
    });
    const up = rebind(DEFAULT_MAPPING, 'trimUp', binding('Right stick Y'));
    expect(rebind(up, 'trimDown', binding('Right stick Y', true))).toMatchObject({
      throttle: null,
      trimUp: { input: 'Right stick Y', invert: false },
      trimDown: { input: 'Right stick Y', invert: true },
    });
  });
});

test('the same grip reads the same on Android and iOS', () => {
  const android = {
    AXIS_X: 0.5,
    AXIS_Y: -1,
    AXIS_HAT_Y: -1,
    AXIS_LTRIGGER: 0.3,
    AXIS_BRAKE: 0,
    KEYCODE_BACK: 1,
  };
  const ios = {
    leftThumbstickX: 0.5,
    leftThumbstickY: 1,
    dpadY: 1,
    leftTrigger: 0.3,
    buttonOptions: 1,
  };
  const grip = {
    'Left stick X': 0.5,
    'Left stick Y': -1,
    'D-pad up': 1,
    'D-pad down': 0,
    'Left trigger': 0.3,
    Select: 1,
  };
  expect(standardInputs(android)).toEqual(grip);
  expect(standardInputs(ios)).toEqual(grip);
});

test("a joystick's other inputs get readable names", () => {
  expect(standardInputs({ AXIS_THROTTLE: -1, KEYCODE_BUTTON_3: 1 })).toEqual({
    'Axis throttle': -1,
    'Button 3': 1,
  });
});
