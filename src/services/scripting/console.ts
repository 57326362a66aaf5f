export interface ConsoleLine {
  kind: 'print' | 'warning' | 'error';
  text: string;
  /** The script's line, where it is known. */
  line?: number;
}

const MOST_LINES = 500;
const LONGEST_LINE = 1000;

/** Lua's "script:12: message", taken apart. */
export function lineFromLua(kind: ConsoleLine['kind'], message: string): ConsoleLine {
  const [prefix = '', line] = /^(?:script:(\d+): )+/.exec(message) ?? [];
  return { kind, text: message.slice(prefix.length), line: line ? Number(line) : undefined };
}

export const formatLine = ({ text, line }: ConsoleLine): string =>
  line === undefined ? text : `Line ${line}: ${text}`;

/** The latest lines of one run. */
export class ScriptConsole {
  readonly lines: ConsoleLine[] = [];
  /** Goes up with each change, so that a screen can tell when to redraw. */
  revision = 0;
  /** The last line, while io.write has left it without its line end. */
  private unfinished?: ConsoleLine;

  add(line: ConsoleLine): void {
    const last = this.lines.at(-1);
    if (line.kind !== 'print' && last?.kind === line.kind && last.text === line.text) return;
    this.lines.push({ ...line, text: line.text.slice(0, LONGEST_LINE) });
    if (this.lines.length > MOST_LINES) this.lines.shift();
    this.revision++;
  }

  /** Takes the script's standard output. */
  write(output: string): void {
    const before = this.unfinished && this.unfinished === this.lines.at(-1) && this.lines.pop();
    const texts = ((before ? before.text : '') + output).split('\n');
    const isFinished = texts.at(-1) === '';
    if (isFinished) texts.pop();
    for (const text of texts.slice(-MOST_LINES)) this.add({ kind: 'print', text });
    this.unfinished = isFinished ? undefined : this.lines.at(-1);
  }
}
