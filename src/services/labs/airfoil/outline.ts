import { lerp, linspace } from '../../../utils/math';

export interface Point {
  x: number;
  y: number;
}

/** In chords, from the trailing edge over the top to the nose and back underneath. */
export type Outline = Point[];

interface ShapeFigures {
  maxThickness: number;
  /** Signed, from the chord line. */
  maxCamber: number;
  maxCamberX: number;
}

const LEAST_THICKNESS = 0.001;
const MOST_CROSSING = 0.005;

/** From 0 to 1, closer together at both ends. */
export const cosineSpacing = (count: number): number[] =>
  linspace(0, Math.PI, count).map((angle) => (1 - Math.cos(angle)) / 2);

export const midpoint = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

export const foremostIndex = (points: Point[]): number =>
  points.reduce((best, { x }, i) => (x < points[best].x ? i : best), 0);

/** Joins two surfaces that each run from the nose to the trailing edge. */
export const joinSurfaces = (upper: Point[], lower: Point[]): Outline =>
  [...upper]
    .reverse()
    .concat(lower)
    .filter((point, i, all) => i === 0 || distance(point, all[i - 1]) > 0);

/** The heights of a surface that runs aft from the nose, at ascending `xs`. */
function heightsAt(surface: Point[], xs: number[]): number[] {
  let aft = 1;
  return xs.map((x) => {
    while (aft < surface.length - 1 && surface[aft].x < x) aft++;
    const [from, to] = [surface[aft - 1], surface[aft] ?? surface[0]];
    return to.x > from.x ? lerp(from.y, to.y, Math.min(1, (x - from.x) / (to.x - from.x))) : to.y;
  });
}

/** Vertical cuts through the section at each of its points. */
export function cutsOf(outline: Outline) {
  const nose = foremostIndex(outline);
  const endX = Math.min(outline[0].x, outline[outline.length - 1].x);
  const xs = outline.map(({ x }) => Math.min(x, endX)).sort((a, b) => a - b);
  const upper = heightsAt(outline.slice(0, nose + 1).reverse(), xs);
  const lower = heightsAt(outline.slice(nose), xs);
  return xs.map((x, i) => ({ x, y: (upper[i] + lower[i]) / 2, thickness: upper[i] - lower[i] }));
}

/** A cambered nose bulges ahead of the origin, where the designer's chord line starts. */
export function chordLineOf(outline: Outline): { nose: Point; tail: Point } {
  const nose = outline.find(({ x, y }) => x === 0 && y === 0) ?? outline[foremostIndex(outline)];
  return { nose, tail: midpoint(outline[0], outline[outline.length - 1]) };
}

export function measureShape(outline: Outline): ShapeFigures {
  const { nose, tail } = chordLineOf(outline);
  const figures = { maxThickness: 0, maxCamber: 0, maxCamberX: 0 };
  for (const { x, y, thickness } of cutsOf(outline)) {
    figures.maxThickness = Math.max(figures.maxThickness, thickness);
    const camber = y - lerp(nose.y, tail.y, (x - nose.x) / (tail.x - nose.x));
    if (Math.abs(camber) <= Math.abs(figures.maxCamber)) continue;
    figures.maxCamber = camber;
    figures.maxCamberX = x;
  }
  return figures;
}

/** Throws, naming the cause, unless the outline encloses a section. */
export function checkOutline(outline: Outline): void {
  const cuts = cutsOf(outline);
  const thinnest = cuts.reduce((least, cut) => (cut.thickness < least.thickness ? cut : least));
  if (thinnest.thickness < -MOST_CROSSING) {
    const [depth, place] = [-100 * thinnest.thickness, 100 * thinnest.x];
    throw new Error(
      `The surfaces cross by ${depth.toFixed(1)} % of chord, ${place.toFixed(0)} % from the nose.`,
    );
  }
  if (!cuts.some(({ thickness }) => thickness >= LEAST_THICKNESS)) {
    throw new Error('The outline has no thickness: its two surfaces lie on one line.');
  }
}
