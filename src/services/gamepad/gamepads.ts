import { clamp } from '../../utils/math';

/** In the order of the W3C's standard layout. Right and down are positive, from -1 to 1. */
export const STANDARD_AXES = [
  'Left stick X',
  'Left stick Y',
  'Right stick X',
  'Right stick Y',
] as const;

/** In the order of the W3C's standard layout, from 0 to 1. */
export const STANDARD_BUTTONS = [
  'A',
  'B',
  'X',
  'Y',
  'Left bumper',
  'Right bumper',
  'Left trigger',
  'Right trigger',
  'Select',
  'Start',
  'Left stick press',
  'Right stick press',
  'D-pad up',
  'D-pad down',
  'D-pad left',
  'D-pad right',
] as const;

export type StandardInput = (typeof STANDARD_AXES)[number] | (typeof STANDARD_BUTTONS)[number];

/** By name. Inputs outside the standard layout, such as a joystick's lever, have names too. */
export type Inputs = Record<string, number>;

export interface Gamepad {
  id: string;
  name: string;
  inputs: Inputs;
}

export interface PadSink {
  /** Connects the pad if it is new. Inputs that are left out keep their values. */
  report(pad: Gamepad): void;
  gone(id: string): void;
}

/** Starts reporting, beginning with the pads already there, and returns the function that stops. */
export type PadSource = (sink: PadSink) => () => void;

type Listener = (pads: Gamepad[]) => void;

/** The connected pads, whatever they come through. The sources run only while someone watches. */
export class Gamepads implements PadSink {
  private readonly pads = new Map<string, Gamepad>();
  private readonly listeners = new Set<Listener>();
  private stops: (() => void)[] = [];

  constructor(private readonly sources: PadSource[]) {}

  /** Calls back at once and on every change. Returns the function that stops it. */
  watch(listener: Listener): () => void {
    if (this.listeners.size === 0) this.stops = this.sources.map((start) => start(this));
    this.listeners.add(listener);
    listener([...this.pads.values()]);
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      this.stops.forEach((stop) => stop());
      this.pads.clear();
    };
  }

  report({ id, name, inputs: reported }: Gamepad): void {
    const inputs = { ...this.pads.get(id)?.inputs };
    for (const input in reported) inputs[input] = clamp(reported[input], -1, 1) || 0;
    this.pads.set(id, { id, name, inputs });
    this.announce();
  }

  gone(id: string): void {
    if (this.pads.delete(id)) this.announce();
  }

  private announce(): void {
    const pads = [...this.pads.values()];
    this.listeners.forEach((listener) => listener(pads));
  }
}

/** Each input as held by whichever pad moves it furthest. */
export function combinedInputs(pads: Gamepad[]): Inputs {
  const combined: Inputs = {};
  for (const { inputs } of pads) {
    for (const input in inputs) {
      if (Math.abs(inputs[input]) >= Math.abs(combined[input] ?? 0))
        combined[input] = inputs[input];
    }
  }
  return combined;
}
