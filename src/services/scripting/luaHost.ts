import { Buffer } from 'buffer';

/** cpp/LuaState.cpp holds the phone's interpreter to the same three limits. */
export const MAX_HEAP_BYTES = 16 * 2 ** 20;
/** `..` and `<` cannot be interrupted, so the length of their operands bounds their time. */
export const MAX_STRING_BYTES = 2 ** 20;
/** Each refusal costs a full collection, so a call that keeps meeting the cap gets no more memory. */
export const MAX_REFUSALS = 8;

/** The longest string, and the few short values that travel with it. */
export const MAILBOX_BYTES = MAX_STRING_BYTES + 4096;

/** Every message, in either direction, is written at the start of this one buffer. */
export interface Mailbox {
  bytes: Buffer;
  view: DataView;
}

export const mailboxIn = (memory: ArrayBuffer, offset: number): Mailbox => ({
  bytes: Buffer.from(memory, offset, MAILBOX_BYTES),
  view: new DataView(memory, offset, MAILBOX_BYTES),
});

export interface LuaState {
  /** It may move whenever Lua runs. */
  readonly mailbox: Mailbox;
  /**
   * Takes the length of the message in the mailbox, and returns the length of its answer there.
   * Throws if an error escapes the prelude, which only a full heap brings about.
   */
  call(length: number): number;
  close(): void;
}

/**
 * Opens an interpreter with every standard library and runs `prelude(clockMs, message, ask)`, which
 * returns the function behind `call`. In Lua, `message()` is what `call` was given, and
 * `ask(request)` leads to `serve`, which returns its answer's length and must not throw.
 */
export type LuaHost = (prelude: string, serve: (mailbox: Mailbox) => number) => LuaState;
