import { parseDecimal } from '../../../utils/text';
import { foremostIndex, type Point } from './outline';

export const LEAST_POINTS = 10;
export const TWO_SECTIONS = 'The file holds more than one section. Save each in its own file.';

interface Line {
  number: number;
  text: string;
  cells: string[];
  point?: Point;
}

const DOS_END_OF_FILE = '\x1a';
/** Multi-element files put this pair between their sections. */
const ELEMENT_SEPARATOR = 999;
const NEARLY_CLOSED = 0.95;
const LONGEST_ROW = 200;
const LONGEST_QUOTE = 40;

function cellsOf(text: string): string[] {
  const plain = text
    .slice(0, LONGEST_ROW)
    .replace(/−/g, '-')
    .replace(/(\d)d([+-]?\d)/gi, '$1e$2')
    // Fixed-width Fortran columns touch when the second is negative.
    .replace(/(\.\d+)-(?=\d*\.)/g, '$1 -');
  const cells = plain.split(/[\s;"|]+/).filter((cell) => /[^,]/.test(cell));
  const decimalCommas =
    cells.length > 1 && cells.every((cell) => /^[^.,]*(,\d[^.,]*)?$/.test(cell));
  return decimalCommas
    ? cells.map((cell) => cell.replace(',', '.'))
    : cells.flatMap((cell) => cell.split(',')).filter(Boolean);
}

function readLine(raw: string, index: number): Line {
  const text = raw.split(/[#!]/, 1)[0].trim();
  const cells = cellsOf(text);
  const values = cells.map(parseDecimal);
  // CAD programs write a third column of zeros.
  const isPair = values.length === 2 || (values.length === 3 && values[2] === 0);
  const point =
    isPair && values.every(Number.isFinite) ? { x: values[0], y: values[1] } : undefined;
  return { number: index + 1, text, cells, point };
}

/** A row such as `1.0000 ......` or `NaN 0.0013`: a missing coordinate, not a title or a note. */
function isBrokenRow({ point, cells }: Line): boolean {
  if (point || cells.length > 2) return false;
  const hasX = cells.length === 2 && /^\d*\.\d+$/.test(cells[0]);
  return hasX || /^-?0?\.0[01]\d+$/.test(cells[cells.length - 1]);
}

const isCoordinateRow = (line: Line) => line.point !== undefined || isBrokenRow(line);

function notNumbers({ number, text }: Line): Error {
  const quote = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
  return new Error(`Line ${number} is not a pair of numbers: "${quote}".`);
}

/** How far the rows have come back towards the trailing edge that they left: 1 when they are there. */
function closureOf(points: Point[]): number {
  if (points.length < LEAST_POINTS) return 0;
  const noseX = points[foremostIndex(points)].x;
  const [firstX, lastX] = [points[0].x - noseX, points[points.length - 1].x - noseX];
  return firstX > lastX / 2 ? lastX / firstX : 0;
}

/** Throws unless the first of these lines starts a footer, which may quote a few numbers. */
function checkFooter(lines: Line[], pointsBefore: Point[]): void {
  const rows = lines.filter(({ point }) => point).length;
  const closure = closureOf(pointsBefore);
  if (closure > NEARLY_CLOSED && rows >= LEAST_POINTS) throw new Error(TWO_SECTIONS);
  if (closure < 1 && (rows > 0 || isBrokenRow(lines[0]))) throw notNumbers(lines[0]);
}

/** The number pairs between a file's header and its footer. Text among them is refused. */
export function readDatRows(fileText: string): { title?: string; points: Point[] } {
  const lines = fileText
    .split(DOS_END_OF_FILE, 1)[0]
    .split(/\r\n?|\n/)
    .flatMap((raw, index) => (/[^\s,;"]/.test(raw) ? readLine(raw, index) : []))
    .filter(({ cells }) => cells.length > 0);
  const start = lines.findIndex(isCoordinateRow);
  if (start < 0)
    throw new Error('The file has no coordinates: expected an x and a y on each line.');

  const points: Point[] = [];
  for (const { point } of lines.slice(start)) {
    if (!point) break;
    if (point.x === ELEMENT_SEPARATOR && point.y === ELEMENT_SEPARATOR)
      throw new Error(TWO_SECTIONS);
    points.push(point);
  }
  const rest = lines.slice(start + points.length);
  if (rest.length > 0) checkFooter(rest, points);
  return { title: start > 0 ? lines[0].text : undefined, points };
}
