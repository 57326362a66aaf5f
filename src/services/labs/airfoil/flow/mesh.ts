import { clamp, interpolate, lerp, linspace } from '../../../../utils/math';
import { cubicSpline } from '../../../../utils/spline';
import {
  chordLineOf,
  cosineSpacing,
  cutsOf,
  distance,
  foremostIndex,
  midpoint,
  type Outline,
  type Point,
} from '../outline';

/** Panel lengths, in chords. */
const LONGEST_PANEL = 0.03;
const SHORTEST_PANEL = 0.0004;
const TAIL_PANEL = 0.011;
const TURN_PER_PANEL_RAD = 0.12;
/** How much longer than its neighbour a panel may be. */
const PANEL_GROWTH = 0.13;
const WAKE_GROWTH = 0.5;
const WAKE_LENGTH = 1;
const MOST_PANELS = 159;
const SAMPLES_PER_SURFACE = 200;
/** A sharp trailing edge is opened by this much, so that its base has a length and a direction. */
const LEAST_GAP = 1e-4;
/** Dead air closes this many base thicknesses behind the edge (Drela, AIAA paper 89-2166). */
export const DEAD_AIR_GAPS = 2.5;

export interface Mesh {
  /** In the outline's order. */
  surface: Point[];
  /** From the middle of the trailing edge. One line serves every angle of attack. */
  wake: Point[];
  /** The unit vector along which the wake leaves. */
  bisector: Point;
  /** The trailing edge's thickness across the bisector. */
  gap: number;
  quarterChord: Point;
}

export function directionOf(from: Point, to: Point): Point {
  const length = distance(from, to);
  return { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export function arcLengthsOf(points: Point[]): number[] {
  let arc = 0;
  return points.map((point, i) => (arc += i > 0 ? distance(points[i - 1], point) : 0));
}

function curvatureOf(before: Point, point: Point, after: Point): number {
  const turn = distance(directionOf(before, point), directionOf(point, after));
  return (2 * turn) / distance(before, after);
}

/** The panel length wanted at each sample: short where the surface bends, and changing slowly. */
function panelLengthsAt(samples: Point[], arcs: number[]): number[] {
  const last = samples.length - 1;
  const lengths = samples.map((point, i) => {
    if (i === 0 || i === last) return TAIL_PANEL;
    const bent = TURN_PER_PANEL_RAD / curvatureOf(samples[i - 1], point, samples[i + 1]);
    return clamp(bent, Math.max(SHORTEST_PANEL, TAIL_PANEL * point.x), LONGEST_PANEL);
  });
  const limit = (i: number, neighbour: number) => {
    const reach = PANEL_GROWTH * Math.abs(arcs[i] - arcs[neighbour]);
    lengths[i] = Math.min(lengths[i], lengths[neighbour] + reach);
  };
  for (let i = 1; i <= last; i++) limit(i, i - 1);
  for (let i = last - 1; i >= 0; i--) limit(i, i + 1);
  return lengths;
}

function surfaceNodesOf(outline: Outline): Point[] {
  const knots = arcLengthsOf(outline);
  const [xAt, yAt] = (['x', 'y'] as const).map((axis) =>
    cubicSpline(
      knots,
      outline.map((point) => point[axis]),
    ),
  );
  const pointAt = (arc: number) => ({ x: xAt(arc), y: yAt(arc) });
  const [noseArc, endArc] = [knots[foremostIndex(outline)], knots[knots.length - 1]];
  const shares = cosineSpacing(SAMPLES_PER_SURFACE);
  const arcs = [
    ...shares.map((share) => share * noseArc),
    ...shares.slice(1).map((share) => lerp(noseArc, endArc, share)),
  ];
  const lengths = panelLengthsAt(arcs.map(pointAt), arcs);
  let total = 0;
  const panelsUpTo = arcs.map(
    (arc, i) => (total += i > 0 ? (2 * (arc - arcs[i - 1])) / (lengths[i] + lengths[i - 1]) : 0),
  );
  // An odd count keeps a node off a symmetric section's stagnation point.
  const panels = Math.min(MOST_PANELS, 2 * Math.floor(total / 2) + 1);
  return linspace(0, total, panels + 1).map((at) => pointAt(interpolate(panelsUpTo, arcs, at)));
}

/** Parts surfaces that touch, or cross by a hair, with the thinnest wedge that will do. */
function parted(nodes: Point[]): Point[] {
  const aft = cutsOf(nodes).filter(({ x }) => x > 0.2);
  const wedge = Math.max(0, ...aft.map(({ x, thickness }) => LEAST_GAP - thickness / x));
  const nose = foremostIndex(nodes);
  return nodes.map(({ x, y }, i) => ({ x, y: y + (Math.sign(nose - i) * wedge * x) / 2 }));
}

/** Where one surface stops short of the trailing edge, it is carried on to the other's end. */
function squaredOff(outline: Outline): Outline {
  const [first, last] = [outline[0], outline[outline.length - 1]];
  const overhang = first.x - last.x;
  if (Math.abs(overhang) < Math.max(0.002, 2 * Math.abs(first.y - last.y))) return outline;
  return overhang > 0 ? [...outline, first] : [last, ...outline];
}

/** The wake turns from the bisector to the x axis, as fast as a flat plate's streamline turns. */
function wakeNodesOf(start: Point, bisector: Point, gap: number): Point[] {
  const deadAirLength = DEAD_AIR_GAPS * gap;
  const nodes = [start];
  for (let arc = 0; arc < WAKE_LENGTH + 2 * deadAirLength;) {
    const longest = arc < deadAirLength ? Math.max(TAIL_PANEL, gap / 3) : Infinity;
    const length = Math.min(longest, TAIL_PANEL + WAKE_GROWTH * arc);
    const middle = arc + length / 2;
    const headingRad = Math.atan2(bisector.y, bisector.x) * (1 - Math.sqrt(middle / (1 + middle)));
    const { x, y } = nodes[nodes.length - 1];
    nodes.push({ x: x + length * Math.cos(headingRad), y: y + length * Math.sin(headingRad) });
    arc += length;
  }
  return nodes;
}

export function meshOf(outline: Outline): Mesh {
  const surface = parted(surfaceNodesOf(squaredOff(outline)));
  const last = surface.length - 1;
  const [upper, lower] = [surface[0], surface[last]];
  const bisector = directionOf(
    directionOf(upper, surface[1]),
    directionOf(surface[last - 1], lower),
  );
  const gap = bisector.x * (upper.y - lower.y) - bisector.y * (upper.x - lower.x);
  const { nose, tail } = chordLineOf(outline);
  return {
    surface,
    wake: wakeNodesOf(midpoint(upper, lower), bisector, gap),
    bisector,
    gap,
    quarterChord: midpoint(nose, midpoint(nose, tail)),
  };
}
