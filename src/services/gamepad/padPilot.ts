import { clamp } from '../../utils/math';
import { FLAP_DETENTS } from '../flight/controls';
import type { Flight } from '../flight/flight';
import { combinedInputs, type Gamepads, type Inputs } from './gamepads';
import { readBinding, readLever, type Mapping, type PadFunction } from './mapping';

/** What a pad's buttons do outside the aircraft. */
type PadCommands = Record<'autopilot' | 'hud' | 'pause', () => void>;

const HOLD_MS = 20;
/** After a longer stall, the levers do not make up the lost time. */
const LONGEST_HOLD_S = 0.25;
const PRESSED = 0.5;
const THROTTLE_PER_S = 0.5;
const TRIM_PER_S = 0.15;
/** A lever's sensor jitters by less than this, and must not fight the hand or the autothrottle. */
const LEVER_STEP = 0.01;

/** The stick springs back, and levers move only when the pad moves them. */
class PadPilot {
  private inputs: Inputs = {};
  private leverPosition?: number;

  constructor(
    private readonly flight: Flight,
    private readonly mapping: Mapping,
    private readonly commands: PadCommands,
  ) {}

  /** With no inputs, as after a disconnect, the stick centres and the throttle stays. */
  read(inputs: Inputs): void {
    const { pad, controls } = this.flight;
    const before = this.inputs;
    this.inputs = inputs;
    pad.roll = this.value('roll');
    pad.pitch = this.value('pitch');
    pad.yaw = this.value('rudder');
    const brake = Math.max(0, this.value('brake'));
    if (brake !== Math.max(0, this.value('brake', before))) controls.brake = brake;
    this.followLever();

    const pressed = (name: PadFunction) =>
      this.value(name) > PRESSED && this.value(name, before) <= PRESSED;
    if (pressed('gear')) controls.gear = controls.gear > 0.5 ? 0 : 1;
    if (pressed('flapsDown')) controls.flaps = FLAP_DETENTS.find((at) => at > controls.flaps) ?? 1;
    if (pressed('flapsUp'))
      controls.flaps = Math.max(0, ...FLAP_DETENTS.filter((at) => at < controls.flaps));
    for (const name of ['autopilot', 'hud', 'pause'] as const)
      if (pressed(name)) this.commands[name]();
  }

  /** Moves the levers that run for as long as something is held. */
  hold(elapsedS: number): void {
    const { controls } = this.flight;
    const push = this.value('throttle') * THROTTLE_PER_S * elapsedS;
    controls.throttleLeft = clamp(controls.throttleLeft + push, 0, 1);
    controls.throttleRight = clamp(controls.throttleRight + push, 0, 1);
    const wheel = Math.max(0, this.value('trimUp')) - Math.max(0, this.value('trimDown'));
    controls.trim = clamp(controls.trim + wheel * TRIM_PER_S * elapsedS, -1, 1);
  }

  private followLever(): void {
    const position = readLever(this.mapping.lever, this.inputs);
    if (position === undefined || this.leverPosition === undefined) {
      // Connecting a lever is not moving it.
      this.leverPosition = position;
    } else if (Math.abs(position - this.leverPosition) >= LEVER_STEP) {
      const { controls } = this.flight;
      controls.throttleLeft = controls.throttleRight = this.leverPosition = position;
    }
  }

  private value(name: PadFunction, inputs = this.inputs): number {
    return readBinding(this.mapping[name], inputs);
  }
}

/** Flies by every connected pad, until the returned function is called. */
export function flyByPad(
  gamepads: Gamepads,
  flight: Flight,
  mapping: Mapping,
  commands: PadCommands,
): () => void {
  const pilot = new PadPilot(flight, mapping, commands);
  const stopWatching = gamepads.watch((pads) => pilot.read(combinedInputs(pads)));
  let lastMs = Date.now();
  const timer = setInterval(() => {
    const nowMs = Date.now();
    pilot.hold(clamp((nowMs - lastMs) / 1000, 0, LONGEST_HOLD_S));
    lastMs = nowMs;
  }, HOLD_MS);
  return () => {
    clearInterval(timer);
    stopWatching();
    pilot.read({});
  };
}
