import { z } from 'zod';
import type { Inputs, StandardInput } from './gamepads';

/** `throttle` is a sprung stick that moves the levers; `lever` is a lever that stays put. */
export const AXIS_FUNCTIONS = ['roll', 'pitch', 'rudder', 'throttle', 'lever'] as const;
export const BUTTON_FUNCTIONS = [
  'brake',
  'trimUp',
  'trimDown',
  'flapsUp',
  'flapsDown',
  'gear',
  'autopilot',
  'hud',
  'pause',
] as const;

export type PadFunction = (typeof AXIS_FUNCTIONS)[number] | (typeof BUTTON_FUNCTIONS)[number];

export const MAX_DEAD_ZONE = 0.5;

const bindingSchema = z.object({
  input: z.string().min(1),
  invert: z.boolean(),
  deadZone: z.number().min(0).max(MAX_DEAD_ZONE),
});
export const mappingSchema = z.record(
  z.enum([...AXIS_FUNCTIONS, ...BUTTON_FUNCTIONS]),
  bindingSchema.nullable(),
);

export type Binding = z.infer<typeof bindingSchema>;
export type Mapping = z.infer<typeof mappingSchema>;

const DEAD_ZONE = 0.08;
const bound = (input: StandardInput): Binding => ({ input, invert: false, deadZone: DEAD_ZONE });

export const DEFAULT_MAPPING: Mapping = {
  roll: bound('Left stick X'),
  pitch: bound('Left stick Y'),
  // These two share a thumb, so each has to ignore what spills over from the other.
  rudder: { input: 'Right stick X', invert: false, deadZone: 0.15 },
  throttle: { input: 'Right stick Y', invert: true, deadZone: 0.25 },
  lever: null,
  brake: bound('Left trigger'),
  // A trim wheel rolls back for nose up.
  trimUp: bound('D-pad down'),
  trimDown: bound('D-pad up'),
  flapsUp: bound('Left bumper'),
  flapsDown: bound('Right bumper'),
  gear: bound('B'),
  autopilot: bound('Y'),
  hud: bound('Select'),
  pause: bound('Start'),
};

/** From -1 to 1, rising from 0 at the edge of the dead zone so that nothing jumps. */
export function readBinding(binding: Binding | null, inputs: Inputs): number {
  if (!binding) return 0;
  const value = (inputs[binding.input] ?? 0) * (binding.invert ? -1 : 1);
  const travel = (Math.abs(value) - binding.deadZone) / (1 - binding.deadZone);
  return travel > 0 ? Math.sign(value) * travel : 0;
}

/** From 0 to 1, or undefined until the lever has reported. */
export function readLever(binding: Binding | null, inputs: Inputs): number | undefined {
  const value = binding ? inputs[binding.input] : undefined;
  if (!binding || value === undefined) return undefined;
  const position = binding.input.endsWith('trigger') ? value : (value + 1) / 2;
  return binding.invert ? 1 - position : position;
}

const DELIBERATE_TRAVEL = 0.5;

/** Returns a function that is fed each state of the pads until it names the input that was moved. */
export function awaitMovement(): (inputs: Inputs) => Binding | undefined {
  let rest: Inputs | undefined;
  return (inputs) => {
    const known = (rest ??= { ...inputs });
    const fresh = Object.keys(inputs).filter((input) => !(input in known));
    // Android reports a button first when it is pressed, and all axes together, resting or not.
    for (const input of fresh) known[input] = fresh.length === 1 ? 0 : inputs[input];
    for (const input in inputs) {
      const travel = inputs[input] - known[input];
      if (Math.abs(travel) < DELIBERATE_TRAVEL) continue;
      // Something held at the start has been let go.
      if (inputs[input] === 0) known[input] = 0;
      else return { input, invert: travel < 0, deadZone: DEAD_ZONE };
    }
    return undefined;
  };
}

export const isAxis = (name: string) => AXIS_FUNCTIONS.some((axis) => axis === name);

/** Takes the input from whatever had it. Two buttons may share an axis, one at each end. */
export function rebind(mapping: Mapping, target: PadFunction, binding: Binding): Mapping {
  const next = { ...mapping };
  for (const name of [...AXIS_FUNCTIONS, ...BUTTON_FUNCTIONS]) {
    const old = mapping[name];
    if (old?.input !== binding.input) continue;
    if (isAxis(name) || isAxis(target) || old.invert === binding.invert) next[name] = null;
  }
  return {
    ...next,
    [target]: { ...binding, deadZone: mapping[target]?.deadZone ?? binding.deadZone },
  };
}
