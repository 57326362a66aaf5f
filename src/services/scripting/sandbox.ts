// The other end of sandbox/main.lua. A call is its index, the flight's variables and an argument;
// its answer starts with whether it succeeded.
import { Buffer } from 'buffer';
import { messageOf } from '../../utils/errors';
import { createCoefficients, type Coefficients } from '../flight/aerodynamics';
import type { Flight } from '../flight/flight';
import { STEP_S } from '../flight/state';
import { VARIABLES, type Variable } from '../flight/variables';
import { lineFromLua, type ConsoleLine } from './console';
import type { LuaHost, LuaState } from './luaHost';
import { OVERLAY_COLOURS, unpackShapes, type Shape } from './overlay';
import { PRELUDE } from './prelude';
import { LIGHT_FIELDS, WEATHER_FIELDS } from './weatherServices';
import { bytesOf, readValue, textOf, writeValue, type LuaValue } from './wire';

export const MAX_SOURCE_BYTES = 500_000;
export const LIMITS_MS = { check: 250, load: 250, step: 2, aerodynamics: 2, draw: 4 };
export type CallName = keyof typeof LIMITS_MS;

/** What Lua may ask of the app. Whatever one throws is an error on the script's line. */
export type Services = Record<string, (...args: LuaValue[]) => readonly LuaValue[] | undefined>;

export interface Failure {
  isLate: boolean;
  problem: ConsoleLine;
}

/** Lua takes 0 for true, so these reach a script as booleans. */
export const isSwitch = ({ unit }: Variable): boolean => unit === '0 or 1';

const CALLS = Object.keys(LIMITS_MS) as CallName[];
const COEFFICIENTS = Object.keys(createCoefficients()) as (keyof Coefficients)[];
const ARGUMENT_AT = 1 + 8 * VARIABLES.length;
const WRITE_BYTES = 9;

const NAMES = {
  stepS: STEP_S,
  calls: CALLS.map((name) => ({ name, limitMs: LIMITS_MS[name] })),
  variables: VARIABLES.map((variable) => ({
    name: variable.name,
    isSwitch: isSwitch(variable),
    isWritable: variable.write !== undefined,
  })),
  coefficients: COEFFICIENTS.map((name) => ({ name })),
  colours: OVERLAY_COLOURS,
  weather: WEATHER_FIELDS,
  lights: LIGHT_FIELDS,
};

const failed = (message: string, isLate = false): Failure => ({
  isLate,
  problem: lineFromLua('error', message),
});

/** One interpreter. Each call returns nothing if it went well. */
export class Sandbox {
  shapes: Shape[] = [];
  private readonly lua: LuaState;
  private answerBytes = 0;
  /** The controls that the last good call wrote: a variable's index, then its value, and so on. */
  private readonly writes = new Float64Array(2 * VARIABLES.length);
  private writeCount = 0;

  constructor(host: LuaHost, services: Services = {}) {
    const all: Services = { ...services, names: () => [NAMES] };
    this.lua = host(PRELUDE, (mailbox) => {
      try {
        const [name, ...args] = readValue(mailbox, 0) as [string, ...LuaValue[]];
        return writeValue(mailbox, 0, all[name](...args) ?? []);
      } catch (error) {
        return writeValue(mailbox, 0, bytesOf(messageOf(error)));
      }
    });
  }

  /** Compiles the source, and runs it too if there is a flight. */
  load(source: string, flight?: Flight): Failure | undefined {
    // As the lua command does, skip a byte-order mark and a first line that starts with #.
    const bytes = Buffer.from(source.replace(/^\uFEFF?(#.*)?/, ''));
    if (bytes.length > MAX_SOURCE_BYTES) {
      return failed(`a script holds at most ${MAX_SOURCE_BYTES / 1000} kB`);
    }
    this.lua.mailbox.bytes.set(bytes, ARGUMENT_AT);
    return this.call(flight ? 'load' : 'check', flight, bytes.length) ?? this.takeWrites();
  }

  step(flight: Flight): Failure | undefined {
    return this.call('step', flight, 0) ?? this.takeWrites();
  }

  applyWrites(flight: Flight): void {
    const { writes } = this;
    for (let i = 0; i < 2 * this.writeCount; i += 2) {
      VARIABLES[writes[i]].write?.(flight, writes[i + 1]);
    }
  }

  aerodynamics(flight: Flight, coefficients: Coefficients): Failure | undefined {
    const sent = this.lua.mailbox.view;
    for (let i = 0; i < COEFFICIENTS.length; i++) {
      sent.setFloat64(ARGUMENT_AT + 8 * i, coefficients[COEFFICIENTS[i]], true);
    }
    const failure = this.call('aerodynamics', flight, 8 * COEFFICIENTS.length);
    if (failure) return failure;
    const { view } = this.lua.mailbox;
    for (let i = 0; i < COEFFICIENTS.length; i++) {
      coefficients[COEFFICIENTS[i]] = view.getFloat64(1 + 8 * i, true);
    }
    return undefined;
  }

  draw(flight: Flight): Failure | undefined {
    const failure = this.call('draw', flight, 0);
    if (!failure) this.shapes = unpackShapes((readValue(this.lua.mailbox, 1) as LuaValue[])[0]);
    return failure;
  }

  close(): void {
    this.lua.close();
  }

  private call(name: CallName, flight: Flight | undefined, argumentBytes: number) {
    const { view } = this.lua.mailbox;
    view.setUint8(0, CALLS.indexOf(name));
    for (let i = 0; flight && i < VARIABLES.length; i++) {
      view.setFloat64(1 + 8 * i, VARIABLES[i].read(flight), true);
    }
    try {
      this.answerBytes = this.lua.call(ARGUMENT_AT + argumentBytes);
    } catch (error) {
      return failed(messageOf(error));
    }
    const { mailbox } = this.lua;
    if (mailbox.bytes[0] === 1) return undefined;
    const [kind, message] = readValue(mailbox, 1) as string[];
    if (kind === 'error') return failed(textOf(message));
    const what = name === 'load' || name === 'check' ? 'loading' : `${name}()`;
    return failed(`${message}${what} overran its ${LIMITS_MS[name]} ms time limit`, true);
  }

  private takeWrites(): undefined {
    const { view } = this.lua.mailbox;
    this.writeCount = (this.answerBytes - 1) / WRITE_BYTES;
    for (let i = 0; i < this.writeCount; i++) {
      this.writes[2 * i] = view.getUint8(1 + WRITE_BYTES * i);
      this.writes[2 * i + 1] = view.getFloat64(2 + WRITE_BYTES * i, true);
    }
  }
}

/** The first syntax error, if there is one. Nothing in the script runs. */
export function checkScript(host: LuaHost, source: string): ConsoleLine | undefined {
  const sandbox = new Sandbox(host);
  const failure = sandbox.load(source);
  sandbox.close();
  return failure?.problem;
}
