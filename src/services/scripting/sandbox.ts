// The other end of sandbox/main.lua. A call is its index, the flight's variables and an argument;
// its answer starts with whether it succeeded.
import { Buffer } from 'buffer';
import { messageOf } from '../../utils/errors';
import { createCoefficients, type Coefficients } from '../flight/aerodynamics';
import type { Flight } from '../flight/flight';
import { STEP_S } from '../flight/state';
import { VARIABLES, type Variable } from '../flight/variables';
import { lineFromLua, type ConsoleLine } from './console';
import { isSwitch } from './flightServices';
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

const CALLS = Object.keys(LIMITS_MS) as CallName[];
const COEFFICIENTS = Object.keys(createCoefficients()) as (keyof Coefficients)[];
const WRITABLE = VARIABLES.filter((variable) => variable.write);

const describe = (variables: readonly Variable[]) =>
  variables.map((variable) => ({ name: variable.name, isSwitch: isSwitch(variable) }));

const NAMES = {
  stepS: STEP_S,
  calls: CALLS.map((name) => ({ name, limitMs: LIMITS_MS[name] })),
  variables: VARIABLES.map(({ name }) => ({ name })),
  writable: describe(WRITABLE),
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
  /** The variables that go with each call: those that the source names, and never none. */
  private readonly sent: readonly Variable[];
  private readonly argumentAt: number;
  /** What the last good step wrote to each writable variable, or NaN. */
  private readonly writes = new Float64Array(WRITABLE.length);

  constructor(
    host: LuaHost,
    private readonly source: string,
    services: Services = {},
  ) {
    this.sent = VARIABLES.filter(({ name }, i) => i === 0 || source.includes(name));
    this.argumentAt = 1 + 8 * this.sent.length;
    const all: Services = { ...services, names: () => [{ ...NAMES, sent: describe(this.sent) }] };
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
  load(flight?: Flight): Failure | undefined {
    // As the lua command does, skip a byte-order mark and a first line that starts with #.
    const bytes = Buffer.from(this.source.replace(/^\uFEFF?(#.*)?/, ''));
    if (bytes.length > MAX_SOURCE_BYTES) {
      return failed(`a script holds at most ${MAX_SOURCE_BYTES / 1000} kB`);
    }
    this.lua.mailbox.bytes.set(bytes, this.argumentAt);
    return this.call(flight ? 'load' : 'check', flight, bytes.length) ?? this.takeWrites();
  }

  step(flight: Flight): Failure | undefined {
    return this.call('step', flight, 0) ?? this.takeWrites();
  }

  applyWrites(flight: Flight): void {
    const { writes } = this;
    for (let i = 0; i < writes.length; i++) {
      if (!Number.isNaN(writes[i])) WRITABLE[i].write?.(flight, writes[i]);
    }
  }

  aerodynamics(flight: Flight, coefficients: Coefficients): Failure | undefined {
    const sent = this.lua.mailbox.view;
    for (let i = 0; i < COEFFICIENTS.length; i++) {
      sent.setFloat64(this.argumentAt + 8 * i, coefficients[COEFFICIENTS[i]], true);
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
    if (!failure) this.shapes = unpackShapes(this.lua.mailbox, 1, this.answerBytes);
    return failure;
  }

  close(): void {
    this.lua.close();
  }

  private call(name: CallName, flight: Flight | undefined, argumentBytes: number) {
    const { view } = this.lua.mailbox;
    view.setUint8(0, CALLS.indexOf(name));
    for (let i = 0; flight && i < this.sent.length; i++) {
      view.setFloat64(1 + 8 * i, this.sent[i].read(flight), true);
    }
    try {
      this.answerBytes = this.lua.call(this.argumentAt + argumentBytes);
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
    for (let i = 0; i < this.writes.length; i++) this.writes[i] = view.getFloat64(1 + 8 * i, true);
  }
}

/** The first syntax error, if there is one. Nothing in the script runs. */
export function checkScript(host: LuaHost, source: string): ConsoleLine | undefined {
  const sandbox = new Sandbox(host, source);
  const failure = sandbox.load();
  sandbox.close();
  return failure?.problem;
}
