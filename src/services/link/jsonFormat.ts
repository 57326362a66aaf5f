import { Buffer } from 'buffer';
import { VARIABLES } from '../flight/variables';
import { asciiOf, quoted, type Format, type FormatContext } from './format';
import {
  BOTH_THROTTLES,
  isWritable,
  LATITUDE,
  LONGITUDE,
  type WritableVariable,
} from './linkVariables';

const FRAME_RATE_HZ = 30;

export const JSON_VARIABLES = [...VARIABLES, LATITUDE, LONGITUDE, BOTH_THROTTLES];

/** Rounding keeps a frame within one Ethernet packet. A place is kept to a centimetre. */
const FIELDS = JSON_VARIABLES.map((variable, i) => ({
  prefix: `${i === 0 ? '{' : ','}"${variable.name}":`,
  read: variable.read,
  scale: variable === LATITUDE || variable === LONGITUDE ? 1e7 : 1e3,
}));

const WRITABLE = new Map(JSON_VARIABLES.filter(isWritable).map((one) => [one.name, one]));

function parse(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(asciiOf(bytes));
  } catch {
    return undefined;
  }
}

/** Out: one object of every variable. In: one object of any writable ones. */
export const jsonFormat = (link: FormatContext): Format => ({
  receive(bytes) {
    const message = parse(bytes);
    if (typeof message !== 'object' || !message || Array.isArray(message)) {
      return 'not a JSON object';
    }
    const writes: [WritableVariable, number][] = [];
    for (const [name, value] of Object.entries(message)) {
      const variable = WRITABLE.get(name);
      if (!variable) return `${quoted(name)} is not a writable variable`;
      if (!Number.isFinite(value)) return `${quoted(name)} is not a finite number`;
      writes.push([variable, value]);
    }
    for (const [variable, value] of writes) link.write(variable, value);
    return undefined;
  },

  tick(isDue) {
    if (!isDue(FRAME_RATE_HZ)) return;
    let text = '';
    for (const { prefix, read, scale } of FIELDS) {
      text += prefix + Math.round(read(link.flight) * scale) / scale;
    }
    link.send(Buffer.from(`${text}}\n`, 'ascii'));
  },
});
