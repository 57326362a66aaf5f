// The other end of sandbox/wire.lua. Each value is a tag byte and what that tag calls for.
import { Buffer } from 'buffer';
import { MAX_STRING_BYTES, type Mailbox } from './luaHost';

const [NIL, FALSE, TRUE, NUMBER, STRING, LIST, RECORD] = [0, 1, 2, 3, 4, 5, 6];

/** A Lua string: one character for each byte, which need not be text. */
export type Bytes = string;

export type LuaValue =
  undefined | boolean | number | Bytes | readonly LuaValue[] | { readonly [key: string]: LuaValue };

export const bytesOf = (text: string): Bytes => Buffer.from(text).toString('latin1');
export const textOf = (bytes: Bytes): string => Buffer.from(bytes, 'latin1').toString();

/** Returns the offset after the value. */
export function writeValue(mailbox: Mailbox, at: number, value: LuaValue): number {
  const { bytes, view } = mailbox;
  if (value === undefined || typeof value === 'boolean') {
    bytes[at] = value === undefined ? NIL : value ? TRUE : FALSE;
    return at + 1;
  }
  if (typeof value === 'number') {
    bytes[at] = NUMBER;
    view.setFloat64(at + 1, value, true);
    return at + 9;
  }
  if (typeof value === 'string') {
    if (value.length > MAX_STRING_BYTES) throw new Error('a string holds at most 1 MiB');
    bytes[at] = STRING;
    view.setUint32(at + 1, value.length, true);
    return at + 5 + bytes.write(value, at + 5, value.length, 'latin1');
  }
  const items: LuaValue[] = Array.isArray(value) ? value : Object.entries(value).flat();
  bytes[at] = Array.isArray(value) ? LIST : RECORD;
  view.setUint32(at + 1, items.length, true);
  return items.reduce((next: number, item) => writeValue(mailbox, next, item), at + 5);
}

export function readValue({ bytes, view }: Mailbox, at: number): LuaValue {
  function next(): LuaValue {
    const tag = bytes[at++];
    if (tag < NUMBER) return tag === NIL ? undefined : tag === TRUE;
    if (tag === NUMBER) return view.getFloat64((at += 8) - 8, true);
    const count = view.getUint32(at, true);
    at += 4;
    if (tag === STRING) return bytes.toString('latin1', at, (at += count));
    const items: LuaValue[] = [];
    for (let i = 0; i < count; i += tag === LIST ? 1 : 2) {
      items.push(tag === LIST ? next() : [next(), next()]);
    }
    return tag === LIST ? items : Object.fromEntries(items as [string, LuaValue][]);
  }
  return next();
}
