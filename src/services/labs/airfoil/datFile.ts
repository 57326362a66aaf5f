import { LEAST_POINTS, readDatRows, TWO_SECTIONS } from './datRows';
import { checkOutline, cosineSpacing, joinSurfaces, type Outline, type Point } from './outline';

export const MAX_DAT_BYTES = 1e6;

/** A reversal in x shorter than this share of the chord is noise or a rounded edge. */
const LEAST_TURN = 0.1;
/** Tables often leave out one surface's last row, at 95 % of chord. */
const MOST_SHORTFALL = 0.051;
const MOST_HEIGHT = 1.5;
/** More would add nothing to the shape, and make a record too large for a phone's storage. */
const MOST_POINTS_PER_SURFACE = 500;

function extentOf(points: Point[], axis: 'x' | 'y') {
  const least = points.reduce((min, point) => Math.min(min, point[axis]), Infinity);
  const most = points.reduce((max, point) => Math.max(max, point[axis]), -Infinity);
  return { least, size: most - least };
}

/** Lednicer's first row gives each surface's number of points. Real files get it wrong. */
function withoutCounts(points: Point[]): Point[] {
  const [first, ...rest] = points;
  const isCount = (value: number) => Number.isInteger(value) && value >= 2;
  if (rest.length === 0 || !isCount(first.x) || !isCount(first.y)) return points;
  const { least, size } = extentOf(rest, 'x');
  const noseFollows = rest[0].x < least + LEAST_TURN * size;
  const offChord = Math.abs(first.x - rest[0].x) > size / 2;
  return offChord && (noseFollows || first.x > least + size) ? rest : points;
}

function inChords(points: Point[]): Point[] {
  const { least, size } = extentOf(points, 'x');
  if (!(extentOf(points, 'y').size < MOST_HEIGHT * size && Number.isFinite(size))) {
    throw new Error('The outline is taller than it is long: x must be the first column.');
  }
  // A nose that bulges a hair ahead of the origin keeps the designer's axes.
  const origin = least < 0 && least > -0.01 * size ? 0 : least;
  const chord = least + size - origin;
  return points.map(({ x, y }) => ({ x: (x - origin) / chord, y: y / chord }));
}

/** The indices at which the rows turn round along the chord. */
function turnsOf(points: Point[]): number[] {
  const turns: number[] = [];
  let heading = points[0].x < 0.5 ? 1 : -1;
  let farthest = 0;
  points.forEach(({ x }, i) => {
    const advance = heading * (x - points[farthest].x);
    if (advance > 0) farthest = i;
    if (advance > -LEAST_TURN) return;
    turns.push(farthest);
    heading = -heading;
    farthest = i;
  });
  return turns;
}

/** Selig rows go round the section; Lednicer rows list one surface and jump back for the other. */
function surfacesOf(points: Point[]): Point[][] {
  const turns = turnsOf(points);
  if (turns.length === 0) throw new Error('The file holds one surface only, not a closed section.');
  const jump = points.findIndex(({ x }, i) => i > 0 && Math.abs(x - points[i - 1].x) > 0.8);
  const fromNose = (surface: Point[]) => (surface[0].x < 0.5 ? surface : surface.reverse());
  if (turns.length === 2 && jump > 0) {
    return [points.slice(0, jump), points.slice(jump)].map(fromNose);
  }
  if (turns.length === 1) {
    const [turn] = turns;
    // A loop that starts at the nose lists an open trailing edge as two rows.
    const secondStart = points[0].x < 0.5 && points[turn + 1].x > 0.999 ? turn + 1 : turn;
    return [points.slice(0, turn + 1), points.slice(secondStart)].map(fromNose);
  }
  throw new Error(`The points run along the chord more than twice. ${TWO_SECTIONS}`);
}

function checkEnds(surfaces: Point[][]): void {
  for (const surface of surfaces) {
    const endX = surface[surface.length - 1].x;
    if (endX >= 1 - MOST_SHORTFALL && surface[0].x <= MOST_SHORTFALL) continue;
    const [from, to] = [surface[0].x, endX].map((x) => (100 * x).toFixed(0));
    throw new Error(`One surface is incomplete: it runs from ${from} % to ${to} % of the chord.`);
  }
}

function checkCount(points: Point[]): void {
  if (points.length >= LEAST_POINTS) return;
  const count = points.length === 1 ? '1 point' : `${points.length} points`;
  throw new Error(`The file has ${count}; an airfoil needs at least ${LEAST_POINTS}.`);
}

function thinned(surface: Point[]): Point[] {
  if (surface.length <= MOST_POINTS_PER_SURFACE) return surface;
  const kept = cosineSpacing(MOST_POINTS_PER_SURFACE).map((share) =>
    Math.round(share * (surface.length - 1)),
  );
  return [...new Set(kept)].map((i) => surface[i]);
}

/** Twice the enclosed area, positive when the upper surface comes first. */
const signedArea = (outline: Outline) =>
  outline.reduce((sum, from, i) => {
    const to = outline[(i + 1) % outline.length];
    return sum + from.x * to.y - to.x * from.y;
  }, 0);

/** Reads a Selig or Lednicer file and scales it to a chord of 1. Throws with the cause. */
export function readDat(text: string): { title?: string; outline: Outline } {
  const { title, points: rows } = readDatRows(text);
  const points = withoutCounts(rows);
  checkCount(points);
  const surfaces = surfacesOf(inChords(points));
  checkEnds(surfaces);
  const outline = joinSurfaces(thinned(surfaces[0]), thinned(surfaces[1]));
  if (signedArea(outline) < 0) outline.reverse();
  checkCount(outline);
  checkOutline(outline);
  return { title, outline };
}
