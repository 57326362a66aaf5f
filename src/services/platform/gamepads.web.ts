import { Gamepads, STANDARD_AXES, STANDARD_BUTTONS, type PadSource } from '../gamepad/gamepads';

/** The Gamepad API raises no event for movement. */
const POLL_MS = 12;

function inputsOf({ mapping, axes, buttons }: Gamepad) {
  const standard = mapping === 'standard';
  // On any joystick the first two axes are the stick. The rest could be anything.
  const axisNames: readonly string[] = standard ? STANDARD_AXES : STANDARD_AXES.slice(0, 2);
  const buttonNames: readonly string[] = standard ? STANDARD_BUTTONS : [];
  return Object.fromEntries([
    ...axes.map((value, i) => [axisNames[i] ?? `Axis ${i + 1}`, value]),
    ...buttons.map(({ value }, i) => [buttonNames[i] ?? `Button ${i + 1}`, value]),
  ]);
}

const browserPads: PadSource = (sink) => {
  const timestamps: (number | undefined)[] = [];
  function poll() {
    // Browsers offer it only on loopback and over HTTPS.
    const pads = navigator.getGamepads?.() ?? [];
    for (let slot = 0; slot < Math.max(pads.length, timestamps.length); slot++) {
      const pad = pads[slot];
      if (pad?.timestamp === timestamps[slot]) continue;
      timestamps[slot] = pad?.timestamp;
      if (pad) sink.report({ id: String(slot), name: pad.id, inputs: inputsOf(pad) });
      else sink.gone(String(slot));
    }
  }
  poll();
  const timer = setInterval(poll, POLL_MS);
  return () => clearInterval(timer);
};

export const gamepads = new Gamepads([browserPads]);

export const findSteamController = undefined;
