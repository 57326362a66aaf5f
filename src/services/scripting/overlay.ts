import type { Mailbox } from './luaHost';

/** The first is the default. */
export const OVERLAY_COLOURS = ['white', 'green', 'amber', 'red', 'cyan'] as const;
export type OverlayColour = (typeof OVERLAY_COLOURS)[number];

/** Positions are shares of the view, from its top left corner. */
export type Shape = { colour: OverlayColour; x: number; y: number } & (
  | { kind: 'text'; text: string }
  | { kind: 'line'; toX: number; toY: number }
  | { kind: 'gauge'; label: string; value: number; min: number; max: number }
);

const [TEXT, LINE] = [0, 1];
/** A record is its kind, its colour, five doubles, and its text after a byte for the length. */
const TEXT_AT = 2 + 5 * 8 + 1;

/** From the records that sandbox/screen.lua has checked and packed. */
export function unpackShapes({ bytes, view }: Mailbox, at: number, end: number): Shape[] {
  const shapes: Shape[] = [];
  const number = (index: number) => view.getFloat64(at + 2 + 8 * index, true);
  while (at < end) {
    const [kind, colour, x, y] = [bytes[at], OVERLAY_COLOURS[bytes[at + 1]], number(0), number(1)];
    const next = at + TEXT_AT + bytes[at + TEXT_AT - 1];
    if (kind === LINE) {
      shapes.push({ kind: 'line', colour, x, y, toX: number(2), toY: number(3) });
    } else {
      const text = bytes.toString('utf8', at + TEXT_AT, next);
      if (kind === TEXT) shapes.push({ kind: 'text', colour, x, y, text });
      else
        shapes.push({
          kind: 'gauge',
          colour,
          x,
          y,
          label: text,
          value: number(2),
          min: number(3),
          max: number(4),
        });
    }
    at = next;
  }
  return shapes;
}
