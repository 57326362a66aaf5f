import Prism from 'prismjs';
import 'prismjs/components/prism-lua';

export interface Span {
  /** Prism's token type, or undefined for plain text. */
  type?: string;
  text: string;
}

const COLOURED = new Set(['comment', 'string', 'number', 'keyword', 'function']);
/** Some of Prism's patterns take quadratic time in a long line. */
const LONGEST_COLOURED_LINE = 1000;
/** What opens a long comment or string, and the short forms within which it opens nothing. */
const LEXEMES = /(--)?\[(=*)\[|--.*|"(?:[^"\\\n]|\\[^])*"?|'(?:[^'\\\n]|\\[^])*'?/g;

/** The brackets of the long comment or string that is still open at the end of `code`, if any. */
function openBrackets(code: string): [open: string, close: string] | undefined {
  if (!/\[=*\[/.test(code)) return undefined;
  LEXEMES.lastIndex = 0;
  for (let lexeme; (lexeme = LEXEMES.exec(code));) {
    if (lexeme[2] === undefined) continue;
    const close = `]${lexeme[2]}]`;
    const closedAt = code.indexOf(close, LEXEMES.lastIndex);
    if (closedAt < 0) return [lexeme[0], close];
    LEXEMES.lastIndex = closedAt + close.length;
  }
  return undefined;
}

/** Colours lines `first` up to `end`. Those before them are only skimmed, so any length is quick. */
export function highlight(lines: string[], first: number, end: number): Span[][] {
  const shown = lines.slice(first, end);
  if (shown.some((line) => line.length > LONGEST_COLOURED_LINE)) {
    return shown.map((text) => [{ text }]);
  }
  // An extra line at each end completes a long comment or string that runs out of the window.
  const opened = `${openBrackets(lines.slice(0, first).join('\n'))?.[0] ?? ''}\n${shown.join('\n')}`;
  const code = `${opened}\n${openBrackets(opened)?.[1] ?? ''}`;

  const rows: Span[][] = [[]];
  for (const token of Prism.tokenize(code, Prism.languages.lua)) {
    const isPlain = typeof token === 'string';
    const type = !isPlain && COLOURED.has(token.type) ? token.type : undefined;
    (isPlain ? token : String(token.content)).split('\n').forEach((text, i) => {
      if (i > 0) rows.push([]);
      const row = rows[rows.length - 1];
      const last = row.at(-1);
      if (last && last.type === type) last.text += text;
      else if (text) row.push({ type, text });
    });
  }
  return rows.slice(1, -1);
}
