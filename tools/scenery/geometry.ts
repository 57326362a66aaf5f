import { runwayFrame, RUNWAY_HEADING_TRUE_DEG } from '../../src/services/airport/runway';
import type { Bounds } from '../../src/services/airport/scenery/format';
import { lerp } from '../../src/utils/math';
import { RAD_PER_DEG } from '../../src/utils/units';

/** x and y in the runway frame, in metres. */
export type Point = [number, number];

/** A point with a direction, which turns from x toward y. */
export interface Pose {
  at: Point;
  yawRad: number;
}

export function place(latDeg: number, lonDeg: number): Point {
  const { xM, yM } = runwayFrame.toLocal({ latDeg, lonDeg });
  return [xM, yM];
}

const pairs = (text: string) =>
  text
    .trim()
    .split(/\s+/)
    .map((pair) => pair.split(',').map(Number));

/** Reads `45.5,-73.6 45.6,-73.7`. */
export const places = (text: string): Point[] => pairs(text).map(([lat, lon]) => place(lat, lon));

/** Reads `100,-250 400,0`. */
export const points = (text: string): Point[] => pairs(text).map(([xM, yM]) => [xM, yM]);

export const yawOfBearing = (trueDeg: number): number =>
  (trueDeg - RUNWAY_HEADING_TRUE_DEG) * RAD_PER_DEG;

export const distanceM = (a: Point, b: Point): number =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

export const between = (a: Point, b: Point, share: number): Point => [
  lerp(a[0], b[0], share),
  lerp(a[1], b[1], share),
];

export const yawToward = (from: Point, to: Point): number =>
  Math.atan2(to[1] - from[1], to[0] - from[0]);

export function moved({ at, yawRad }: Pose, aheadM: number, rightM: number): Pose {
  const cos = Math.cos(yawRad);
  const sin = Math.sin(yawRad);
  return { at: [at[0] + aheadM * cos - rightM * sin, at[1] + aheadM * sin + rightM * cos], yawRad };
}

// Convex polygons run so that their inside is to the right of each edge.

export const rectangle = (centre: Pose, lengthM: number, widthM: number): Point[] => [
  moved(centre, -lengthM / 2, -widthM / 2).at,
  moved(centre, lengthM / 2, -widthM / 2).at,
  moved(centre, lengthM / 2, widthM / 2).at,
  moved(centre, -lengthM / 2, widthM / 2).at,
];

export const cornersOf = ({ minXM, maxXM, minYM, maxYM }: Bounds): Point[] => [
  [minXM, minYM],
  [maxXM, minYM],
  [maxXM, maxYM],
  [minXM, maxYM],
];

export const closed = (polygon: Point[]): Point[] => [...polygon, polygon[0]];

export const segmentsOf = (line: Point[]): [Point, Point][] =>
  line.slice(1).map((to, i) => [line[i], to]);

export const centreOf = (polygon: Point[]): Point => [
  polygon.reduce((sum, [xM]) => sum + xM, 0) / polygon.length,
  polygon.reduce((sum, [, yM]) => sum + yM, 0) / polygon.length,
];

/** The least and the greatest distance of a polygon's corners along a direction. */
export function extentAlong(polygon: Point[], yawRad: number): [number, number] {
  const along = polygon.map(([xM, yM]) => xM * Math.cos(yawRad) + yM * Math.sin(yawRad));
  return [Math.min(...along), Math.max(...along)];
}

/** The part of a convex polygon that lies ahead of a pose. It may be empty. */
export function partAhead(polygon: Point[], { at, yawRad }: Pose): Point[] {
  const cos = Math.cos(yawRad);
  const sin = Math.sin(yawRad);
  const aheadM = polygon.map(([xM, yM]) => (xM - at[0]) * cos + (yM - at[1]) * sin);
  const part: Point[] = [];
  polygon.forEach((corner, i) => {
    const next = (i + 1) % polygon.length;
    if (aheadM[i] >= 0) part.push(corner);
    if (aheadM[i] * aheadM[next] < 0)
      part.push(between(corner, polygon[next], aheadM[i] / (aheadM[i] - aheadM[next])));
  });
  return part;
}

export const inset = (polygon: Point[], marginM: number): Point[] =>
  segmentsOf(closed(polygon)).reduce(
    (part, [from, to]) =>
      partAhead(part, moved({ at: from, yawRad: yawToward(from, to) + Math.PI / 2 }, marginM, 0)),
    polygon,
  );

export const encloses = (polygon: Point[], [xM, yM]: Point): boolean =>
  polygon.every(([fromXM, fromYM], i) => {
    const [toXM, toYM] = polygon[(i + 1) % polygon.length];
    return (toXM - fromXM) * (yM - fromYM) >= (toYM - fromYM) * (xM - fromXM);
  });

export function distanceToLineM(line: Point[], point: Point): number {
  let leastM = distanceM(line[0], point);
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const along =
      (point[0] - from[0]) * (to[0] - from[0]) + (point[1] - from[1]) * (to[1] - from[1]);
    const share = Math.min(1, Math.max(0, along / distanceM(from, to) ** 2));
    leastM = Math.min(leastM, distanceM(between(from, to, share), point));
  }
  return leastM;
}

/** Poses at even steps along a line, the first half a step from its start. */
export function stationsAlong(line: Point[], stepM: number): Pose[] {
  const stations: Pose[] = [];
  let nextM = stepM / 2;
  for (const [from, to] of segmentsOf(line)) {
    const lengthM = distanceM(from, to);
    const yawRad = yawToward(from, to);
    for (; nextM < lengthM; nextM += stepM)
      stations.push({ at: between(from, to, nextM / lengthM), yawRad });
    nextM -= lengthM;
  }
  return stations;
}

/** Rounds a line's corners (Chaikin's cutting, three times). */
export const rounded = (line: Point[]): Point[] =>
  [1, 2, 3].reduce(
    (last) => [
      last[0],
      ...segmentsOf(last).flatMap(([from, to]) => [
        between(from, to, 0.25),
        between(from, to, 0.75),
      ]),
      last[last.length - 1],
    ],
    line,
  );

export const parallelTo = (line: Point[], rightM: number): Point[] =>
  line.map(
    (at, i) => moved({ at, yawRad: yawToward(line[i - 1] ?? at, line[i + 1] ?? at) }, 0, rightM).at,
  );

/** The outline of a band along a line. */
export const ribbon = (line: Point[], widthM: number): Point[] => [
  ...parallelTo(line, -widthM / 2),
  ...parallelTo(line, widthM / 2).reverse(),
];

export const disc = (at: Point, radiusM: number, sides: number): Point[] =>
  Array.from(
    { length: sides },
    (_, i) => moved({ at, yawRad: (2 * Math.PI * i) / sides }, radiusM, 0).at,
  );
