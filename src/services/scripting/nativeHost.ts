import { MAILBOX_BYTES, mailboxIn, type LuaHost } from './luaHost';

/** The phone's C++ module. */
interface NativeLua {
  open(prelude: string, mailbox: ArrayBuffer, serve: () => number): number;
  call(id: number, length: number, mailbox: ArrayBuffer, serve: () => number): number;
  close(id: number): void;
}

export const nativeHost =
  (native: NativeLua): LuaHost =>
  (prelude, serve) => {
    const memory = new ArrayBuffer(MAILBOX_BYTES);
    const mailbox = mailboxIn(memory, 0);
    const answer = () => serve(mailbox);
    const id = native.open(prelude, memory, answer);
    return {
      mailbox,
      call: (length) => native.call(id, length, memory, answer),
      close: () => native.close(id),
    };
  };
