import Delaunator from 'delaunator';
import {
  airfieldElevationM,
  RUNWAY_LENGTH_M,
  type GroundElevation,
} from '../../src/services/airport/runway';
import { TerrainProbe } from '../../src/services/airport/scenery/elevation';
import {
  contains,
  FLOATS_PER_VERTEX,
  LEVEL_AIRFIELD,
  type Bounds,
  type Terrain,
} from '../../src/services/airport/scenery/format';
import { lerp, linspace, smoothstep } from '../../src/utils/math';
import type { Point } from './geometry';
import { CITY_TILE, distanceFromFinalM, distanceOutsideM, REGION_TILE, TILES } from './tiles';

export const CITY_POST_M = 30;
export const REGION_POST_M = 480;
const MAX_VERTICES = 8000;
/** Under the final. It doubles at `TOLERANCE_DOUBLES_M` to the side, and keeps growing. */
const TOLERANCE_M = 0.5;
const TOLERANCE_DOUBLES_M = 3000;
const LEVELLING_RAMP_M = 600;
const SLOPE_BASELINE_M = 120;

const levelAirfield =
  (elevationM: GroundElevation): GroundElevation =>
  (xM, yM) => {
    const natural = smoothstep(0, LEVELLING_RAMP_M, distanceOutsideM(LEVEL_AIRFIELD, xM, yM));
    return lerp(airfieldElevationM(xM), elevationM(xM, yM), natural);
  };

/** x, y, altitude and tolerance of each post of a grid. */
function samplePosts(elevationM: GroundElevation, bounds: Bounds, stepM: number): Float32Array {
  const columns = Math.floor((bounds.maxXM - bounds.minXM) / stepM) + 1;
  const rows = Math.floor((bounds.maxYM - bounds.minYM) / stepM) + 1;
  const posts = new Float32Array(4 * columns * rows);
  for (let i = 0; i < columns * rows; i++) {
    const xM = bounds.minXM + stepM * (i % columns);
    const yM = bounds.minYM + stepM * Math.floor(i / columns);
    const toleranceM =
      TOLERANCE_M * (1 + (distanceFromFinalM(xM, yM) / TOLERANCE_DOUBLES_M) ** 1.5);
    posts.set([xM, yM, elevationM(xM, yM), toleranceM], 4 * i);
  }
  return posts;
}

/** Vertices this close along a rectangle make the triangulation follow it. */
function outline({ minXM, maxXM, minYM, maxYM }: Bounds, count: number): Point[] {
  const along = (from: number, to: number) => linspace(from, to, count + 1).map(Math.round);
  return [
    ...along(minXM, maxXM).flatMap((xM): Point[] => [
      [xM, minYM],
      [xM, maxYM],
    ]),
    ...along(minYM, maxYM).flatMap((yM): Point[] => [
      [minXM, yM],
      [maxXM, yM],
    ]),
  ];
}

function seedPoints(): Point[] {
  const slopedPart = { ...LEVEL_AIRFIELD, minXM: 0, maxXM: RUNWAY_LENGTH_M };
  const points = [
    ...TILES.flatMap(({ bounds }) => outline(bounds, 24)),
    ...outline(LEVEL_AIRFIELD, 80),
    ...outline(slopedPart, 40),
  ];
  return [...new Map(points.map((point) => [String(point), point])).values()];
}

function vertexAt(elevationM: GroundElevation, [xM, yM]: Point): number[] {
  const slope = (dxM: number, dyM: number) =>
    (elevationM(xM + dxM, yM + dyM) - elevationM(xM - dxM, yM - dyM)) / SLOPE_BASELINE_M;
  const halfM = SLOPE_BASELINE_M / 2;
  return [xM, yM, elevationM(xM, yM), slope(halfM, 0), slope(0, halfM)];
}

function triangulate(vertices: number[][]): Terrain {
  const { triangles, halfedges } = Delaunator.from(vertices);
  return {
    vertices: Float32Array.from(vertices.flat()),
    triangles: Uint16Array.from(triangles),
    neighbours: Uint16Array.from(halfedges, (edge) => Math.floor(edge / 3)),
  };
}

/** Each triangle's worst post, if it is out of tolerance; the worst of those first. */
function worstPosts(terrain: Terrain, grids: Float32Array[]): Point[] {
  const probe = new TerrainProbe(terrain);
  const worst = Array.from({ length: terrain.triangles.length / 3 }, () => ({
    error: 1,
    xM: 0,
    yM: 0,
  }));
  for (const posts of grids) {
    for (let i = 0; i < posts.length; i += 4) {
      const error =
        Math.abs(probe.elevationM(posts[i], posts[i + 1]) - posts[i + 2]) / posts[i + 3];
      if (error > worst[probe.triangle].error)
        worst[probe.triangle] = { error, xM: posts[i], yM: posts[i + 1] };
    }
  }
  return worst
    .filter(({ error }) => error > 1)
    .sort((a, b) => b.error - a.error)
    .map(({ xM, yM }) => [xM, yM]);
}

/** Puts each tile's triangles together. A triangle belongs to the finest tile that holds it. */
function groupByTile({ vertices, triangles, neighbours }: Terrain) {
  const cornersOf = (triangle: number) => [0, 1, 2].map((corner) => 3 * triangle + corner);
  const holds = (bounds: Bounds, corner: number) => {
    const vertex = FLOATS_PER_VERTEX * triangles[corner];
    return contains(bounds, vertices[vertex], vertices[vertex + 1]);
  };
  const owners = Array.from({ length: triangles.length / 3 }, (_, triangle) =>
    TILES.findIndex(({ bounds }) => cornersOf(triangle).every((corner) => holds(bounds, corner))),
  );
  const order = [...owners.keys()].sort((a, b) => owners[a] - owners[b]);
  const newIndex = new Map(order.map((triangle, index) => [triangle, index]));
  const corners = order.flatMap(cornersOf);
  return {
    terrain: {
      vertices,
      triangles: Uint16Array.from(corners, (corner) => triangles[corner]),
      neighbours: Uint16Array.from(corners, (corner) => newIndex.get(neighbours[corner]) ?? 0),
    },
    tiles: TILES.map(({ name, bounds }, tile) => ({
      name,
      bounds,
      triangleCount: owners.filter((owner) => owner === tile).length,
    })),
  };
}

/** Levels the airfield, samples the heights on a grid, and keeps the posts that shape the land. */
export function buildTerrain(naturalElevationM: GroundElevation) {
  const elevationM = levelAirfield(naturalElevationM);
  const grids = [
    samplePosts(elevationM, CITY_TILE.bounds, CITY_POST_M),
    samplePosts(elevationM, REGION_TILE.bounds, REGION_POST_M),
  ];
  const vertices = seedPoints().map((point) => vertexAt(elevationM, point));
  for (;;) {
    const terrain = triangulate(vertices);
    // Growing by a quarter at a time spends the vertices where the errors are largest.
    const room = Math.min(MAX_VERTICES - vertices.length, Math.ceil(vertices.length / 4));
    const added = room > 0 ? worstPosts(terrain, grids).slice(0, room) : [];
    if (added.length === 0) return groupByTile(terrain);
    vertices.push(...added.map((point) => vertexAt(elevationM, point)));
  }
}
