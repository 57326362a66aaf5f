import { clamp, lerp } from '../../../utils/math';
import { cosineSpacing, joinSurfaces, type Outline, type Point } from './outline';

/** Each surface is one Bezier curve from the nose, through its control points, to the tail. */
export const CONTROLS_PER_SURFACE = 4;
export const MAX_CONTROL_HEIGHT = 0.25;

/** The upper surface's points from the nose aft, then the lower's. Close to a NACA 2412. */
export const STARTING_CONTROL_POINTS: Point[] = [
  { x: 0, y: 0.05 },
  { x: 0.2, y: 0.12 },
  { x: 0.5, y: 0.08 },
  { x: 0.8, y: 0.045 },
  { x: 0, y: -0.045 },
  { x: 0.2, y: -0.055 },
  { x: 0.5, y: -0.03 },
  { x: 0.8, y: -0.015 },
];

const POINTS_PER_SURFACE = 61;
const LEAST_NOSE_HEIGHT = 0.005;

/** The upper and lower control polygons, with their fixed ends. */
export const controlPolygons = (controls: Point[]): Point[][] =>
  [controls.slice(0, CONTROLS_PER_SURFACE), controls.slice(CONTROLS_PER_SURFACE)].map((inner) => [
    { x: 0, y: 0 },
    ...inner,
    { x: 1, y: 0 },
  ]);

/** De Casteljau's construction. */
function curvePoint(polygon: Point[], share: number): Point {
  if (polygon.length === 1) return polygon[0];
  const shorter = polygon.slice(1).map((to, i) => ({
    x: lerp(polygon[i].x, to.x, share),
    y: lerp(polygon[i].y, to.y, share),
  }));
  return curvePoint(shorter, share);
}

export function bezierOutline(controls: Point[]): Outline {
  const [upper, lower] = controlPolygons(controls).map((polygon) =>
    cosineSpacing(POINTS_PER_SURFACE).map((share) => curvePoint(polygon, share)),
  );
  return joinSurfaces(upper, lower);
}

/** Points keep their order along the chord, and the first stays over the nose to keep it round. */
export function moveControlPoint(controls: Point[], index: number, to: Point): Point[] {
  const place = index % CONTROLS_PER_SURFACE;
  const side = index < CONTROLS_PER_SURFACE ? 1 : -1;
  const lowest = place === 0 ? LEAST_NOSE_HEIGHT : -MAX_CONTROL_HEIGHT;
  const aftmost = place === CONTROLS_PER_SURFACE - 1 ? 0.98 : controls[index + 1].x;
  const moved = {
    x: place === 0 ? 0 : clamp(to.x, Math.max(0.02, controls[index - 1].x), aftmost),
    y: side * clamp(side * to.y, lowest, MAX_CONTROL_HEIGHT),
  };
  return controls.map((point, i) => (i === index ? moved : point));
}
