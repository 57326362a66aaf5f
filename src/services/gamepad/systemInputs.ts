import type { Inputs, StandardInput } from './gamepads';

/** Android's axis and key names, then the properties of iOS's GCExtendedGamepad. */
const NAMES: Record<StandardInput, string[]> = {
  'Left stick X': ['AXIS_X', 'leftThumbstickX'],
  'Left stick Y': ['AXIS_Y', 'leftThumbstickY'],
  'Right stick X': ['AXIS_Z', 'rightThumbstickX'],
  'Right stick Y': ['AXIS_RZ', 'rightThumbstickY'],
  A: ['KEYCODE_BUTTON_A', 'buttonA'],
  B: ['KEYCODE_BUTTON_B', 'buttonB'],
  X: ['KEYCODE_BUTTON_X', 'buttonX'],
  Y: ['KEYCODE_BUTTON_Y', 'buttonY'],
  'Left bumper': ['KEYCODE_BUTTON_L1', 'leftShoulder'],
  'Right bumper': ['KEYCODE_BUTTON_R1', 'rightShoulder'],
  'Left trigger': ['AXIS_LTRIGGER', 'AXIS_BRAKE', 'KEYCODE_BUTTON_L2', 'leftTrigger'],
  'Right trigger': ['AXIS_RTRIGGER', 'AXIS_GAS', 'KEYCODE_BUTTON_R2', 'rightTrigger'],
  Select: ['KEYCODE_BUTTON_SELECT', 'KEYCODE_BACK', 'buttonOptions'],
  Start: ['KEYCODE_BUTTON_START', 'buttonMenu'],
  'Left stick press': ['KEYCODE_BUTTON_THUMBL', 'leftThumbstickButton'],
  'Right stick press': ['KEYCODE_BUTTON_THUMBR', 'rightThumbstickButton'],
  'D-pad up': ['KEYCODE_DPAD_UP'],
  'D-pad down': ['KEYCODE_DPAD_DOWN'],
  'D-pad left': ['KEYCODE_DPAD_LEFT'],
  'D-pad right': ['KEYCODE_DPAD_RIGHT'],
};
const STANDARD_NAME = new Map(
  Object.entries(NAMES).flatMap(([standard, names]) =>
    names.map((name) => [name, standard] as const),
  ),
);

/** The buttons at the negative and positive ends of an axis that stands for a D-pad. */
const HATS: Record<string, [StandardInput, StandardInput] | undefined> = {
  AXIS_HAT_X: ['D-pad left', 'D-pad right'],
  AXIS_HAT_Y: ['D-pad up', 'D-pad down'],
  dpadX: ['D-pad left', 'D-pad right'],
  dpadY: ['D-pad down', 'D-pad up'],
};

/** On iOS, up is positive. */
const UPWARD = ['leftThumbstickY', 'rightThumbstickY'];

/** `AXIS_THROTTLE` becomes `Axis throttle`, and `KEYCODE_BUTTON_3` becomes `Button 3`. */
function spelledOut(name: string): string {
  const words = name.replace('KEYCODE_', '').replaceAll('_', ' ');
  return words[0] + words.slice(1).toLowerCase();
}

/** A phone's own names for a pad's inputs, turned into the standard ones. */
export function standardInputs(system: Inputs): Inputs {
  const inputs: Inputs = {};
  for (const [name, value] of Object.entries(system)) {
    const hat = HATS[name];
    if (hat) {
      inputs[hat[0]] = Math.max(0, -value);
      inputs[hat[1]] = Math.max(0, value);
    } else {
      // Android lists a trigger under two names, and some pads drive only one of them.
      inputs[STANDARD_NAME.get(name) ?? spelledOut(name)] ||= UPWARD.includes(name)
        ? -value
        : value;
    }
  }
  return inputs;
}
