import { messageOf } from '../../../utils/errors';
import { lineFromLua, type ScriptConsole } from '../console';
import type { Services } from '../sandbox';
import { bytesOf, textOf, type Bytes, type LuaValue } from '../wire';
import type { DataFiles } from './dataFiles';
import { Refusal } from './paths';

const LONGEST_PATH_BYTES = 500;

/** What sandbox/io.lua asks for. It has checked the types. */
export function fileServices(files: DataFiles, console: ScriptConsole): Services {
  /** Fails as standard Lua does, with nil and a message. A refusal is also shown in the console. */
  function attempt(path: string, where: LuaValue, action: () => LuaValue): LuaValue[] {
    try {
      return [action()];
    } catch (error) {
      if (!(error instanceof Refusal)) return [undefined, bytesOf(`${path}: ${messageOf(error)}`)];
      const message = `sandbox: "${path}" was refused: ${error.message}`;
      console.add(lineFromLua('error', `${String(where ?? '')}${message}`));
      return [undefined, bytesOf(message)];
    }
  }

  const read = (name: LuaValue) => files.read(textOf(name as Bytes));

  return {
    openFile(bytes, kind, forWriting, where) {
      const path = textOf((bytes as Bytes).slice(0, LONGEST_PATH_BYTES));
      return attempt(path, where, () => {
        if ((bytes as Bytes).length > LONGEST_PATH_BYTES) throw new Refusal('the path is too long');
        return bytesOf(files.open(path, kind as string, forWriting as boolean));
      });
    },

    fileSize: (name) => [read(name).length],

    /** `count` bytes, or without it a line with its line end. Nothing at the end of the file. */
    readFile(name, at, count) {
      const [bytes, start] = [read(name), at as number];
      if (start >= bytes.length) return [];
      const lineEnd = () => bytes.indexOf('\n', start) + 1 || undefined;
      return [
        bytes.slice(start, typeof count === 'number' ? start + Math.max(count, 0) : lineEnd()),
      ];
    },

    /** At `at`, or without it at the end. */
    writeFile(name, at, bytes) {
      const path = textOf(name as Bytes);
      return attempt(path, undefined, () =>
        files.write(path, (at as number | undefined) ?? read(name).length, bytes as Bytes),
      );
    },
  };
}
