import { textOf, type LuaValue } from './wire';

/** The first is the default. */
export const OVERLAY_COLOURS = ['white', 'green', 'amber', 'red', 'cyan'] as const;
export type OverlayColour = (typeof OVERLAY_COLOURS)[number];

/** Positions are shares of the view, from its top left corner. */
export type Shape = { colour: OverlayColour; x: number; y: number } & (
  | { kind: 'text'; text: string }
  | { kind: 'line'; toX: number; toY: number }
  | { kind: 'gauge'; label: string; value: number; min: number; max: number }
);

type Row<Kind, Rest extends unknown[]> = [Kind, OverlayColour, number, number, ...Rest];
type PackedShape =
  | Row<'text', [string]>
  | Row<'line', [number, number]>
  | Row<'gauge', [string, number, number, number]>;

/** From the rows that sandbox/screen.lua has already checked. */
export const unpackShapes = (rows: LuaValue): Shape[] =>
  (rows as PackedShape[]).map((row) => {
    const [, colour, x, y] = row;
    if (row[0] === 'text') return { kind: 'text', colour, x, y, text: textOf(row[4]) };
    if (row[0] === 'line') return { kind: 'line', colour, x, y, toX: row[4], toY: row[5] };
    const [, , , , label, value, min, max] = row;
    return { kind: 'gauge', colour, x, y, label: textOf(label), value, min, max };
  });
