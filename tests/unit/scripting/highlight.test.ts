import fc from 'fast-check';
import { expect, it } from 'vitest';
import { highlight } from '../../../src/components/editor/highlight';
import { EXAMPLES } from '../../../src/services/scripting/examples';

it('a window that starts or ends inside a long comment is coloured as one', () => {
  const lines = ['x = "[["', '--[==[', 'end ]]', 'end', ']==] end'];
  expect(
    highlight(lines, 2, 4)
      .flat()
      .map(({ type }) => type),
  ).toEqual(['comment', 'comment']);
  expect(highlight(lines, 4, 5)[0].at(-1)).toEqual({ type: 'keyword', text: 'end' });
});

it('any window of an example is coloured as in the whole', () => {
  const lines = EXAMPLES.flatMap(({ source }) => source.split('\n'));
  const whole = highlight(lines, 0, lines.length);
  for (let first = 0; first < lines.length; first += 7) {
    expect(highlight(lines, first, first + 20)).toEqual(whole.slice(first, first + 20));
  }
});

it('colouring never changes the text', () => {
  const piece = fc.constantFrom(
    '--',
    '[[',
    ']]',
    '[=[',
    '"',
    "'",
    '\\',
    'end',
    'f(',
    '1.5',
    '..',
    ' ',
    '\n',
  );
  const property = fc.property(
    fc.array(piece, { maxLength: 40, size: 'max' }),
    fc.nat(3),
    (pieces, from) => {
      const lines = pieces.join('').split('\n');
      const first = Math.min(from, lines.length - 1);
      const rows = highlight(lines, first, first + 3);
      expect(rows.map((row) => row.map(({ text }) => text).join(''))).toEqual(
        lines.slice(first, first + 3),
      );
    },
  );
  fc.assert(property, { seed: 54, numRuns: 2000 });
});
