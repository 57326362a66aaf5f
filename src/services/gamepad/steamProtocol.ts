// The first Steam Controller's Bluetooth LE protocol, as Valve published it in SDL
// (src/joystick/hidapi/SDL_hidapi_steam.c and steam/controller_structs.h).
import type { Inputs, StandardInput } from './gamepads';

export const STEAM_SERVICE = '100f6c32-1735-4313-b402-38567131e5f3';
export const STEAM_INPUT = '100f6c33-1735-4313-b402-38567131e5f3';
export const STEAM_COMMAND = '100f6c34-1735-4313-b402-38567131e5f3';

export const STEAM_SETUP_COMMANDS = [
  // Stop acting as a keyboard.
  [0xc0, 0x81, 0],
  // Three settings: packet version 2, and neither trackpad acts as a mouse.
  [0xc0, 0x87, 9, 0x31, 2, 0, 0x07, 7, 0, 0x08, 7, 0],
];

const SEGMENT = { hasData: 0x80, isLast: 0x40, number: 0x07 };
const STATE_REPORT = 4;
const TRIGGER_FULL = 201;

/** From the lowest bit up. The triggers' own clicks are left to their analogue values. */
const BUTTON_BITS: (StandardInput | 'Left grip' | 'Right grip' | undefined)[] = [
  undefined,
  undefined,
  'Right bumper',
  'Left bumper',
  'Y',
  'B',
  'X',
  'A',
  'D-pad up',
  'D-pad right',
  'D-pad left',
  'D-pad down',
  'Select',
  undefined,
  'Start',
  'Left grip',
  'Right grip',
];

type Reader = (view: DataView, at: number) => Inputs;

const readButtons: Reader = (view, at) => {
  const bits = view.getUint16(at, true) | (view.getUint8(at + 2) << 16);
  return Object.fromEntries(
    BUTTON_BITS.flatMap((name, bit) => (name ? [[name, (bits >> bit) & 1]] : [])),
  );
};

const readTriggers: Reader = (view, at) => ({
  'Left trigger': view.getUint8(at) / TRIGGER_FULL,
  'Right trigger': view.getUint8(at + 1) / TRIGGER_FULL,
});

/** The trackpads are set into the case at an angle. */
const readStick =
  (name: string, turnRad: number): Reader =>
  (view, at) => {
    const right = view.getInt16(at, true) / 32767;
    const up = view.getInt16(at + 2, true) / 32767;
    const [cos, sin] = [Math.cos(turnRad), Math.sin(turnRad)];
    return { [`${name} X`]: right * cos - up * sin, [`${name} Y`]: -(right * sin + up * cos) };
  };

/** A report holds only the chunks that changed, in this order, each with its flag set. */
const CHUNKS: { flag: number; bytes: number; read?: Reader }[] = [
  { flag: 0x10, bytes: 3, read: readButtons },
  { flag: 0x20, bytes: 2, read: readTriggers },
  { flag: 0x40, bytes: 3 },
  { flag: 0x80, bytes: 4, read: readStick('Left stick', 0) },
  { flag: 0x100, bytes: 4 },
  { flag: 0x200, bytes: 4, read: readStick('Right stick', Math.PI / 12) },
];

function readReport(bytes: number[]): Inputs | undefined {
  if (bytes.length < 2 || (bytes[0] & 0x0f) !== STATE_REPORT) return undefined;
  const view = new DataView(Uint8Array.from(bytes).buffer);
  const flags = view.getUint16(0, true);
  const inputs: Inputs = {};
  let at = 2;
  for (const chunk of CHUNKS.filter(({ flag }) => flags & flag)) {
    if (at + chunk.bytes > bytes.length) return undefined;
    Object.assign(inputs, chunk.read?.(view, at));
    at += chunk.bytes;
  }
  return inputs;
}

/** Returns a function that is fed each notification, and gives inputs when a report is complete. */
export function createSteamDecoder(): (segment: Uint8Array) => Inputs | undefined {
  let segments: number[][] = [];
  return ([header = 0, ...payload]) => {
    if (!(header & SEGMENT.hasData)) return undefined;
    const number = header & SEGMENT.number;
    // A gap in the numbers spoils the report.
    if (number !== segments.length) segments = [];
    if (number !== segments.length) return undefined;
    segments.push(payload);
    return header & SEGMENT.isLast ? readReport(segments.splice(0).flat()) : undefined;
  };
}
