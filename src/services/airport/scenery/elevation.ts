import { clamp } from '../../../utils/math';
import { airfieldElevationM, type GroundElevation } from '../runway';
import { contains, FLOATS_PER_VERTEX, LEVEL_AIRFIELD, type Bounds, type Terrain } from './format';

/** Finds heights by walking from the last triangle found, which is nearly always the right one. */
export class TerrainProbe {
  triangle = 0;

  constructor(private readonly terrain: Terrain) {}

  /** The point must lie on the terrain. */
  elevationM(xM: number, yM: number): number {
    const { vertices, triangles, neighbours } = this.terrain;
    for (;;) {
      const corner = 3 * this.triangle;
      const a = FLOATS_PER_VERTEX * triangles[corner];
      const b = FLOATS_PER_VERTEX * triangles[corner + 1];
      const c = FLOATS_PER_VERTEX * triangles[corner + 2];
      const ax = vertices[a] - xM;
      const ay = vertices[a + 1] - yM;
      const bx = vertices[b] - xM;
      const by = vertices[b + 1] - yM;
      const cx = vertices[c] - xM;
      const cy = vertices[c + 1] - yM;
      // In this form an edge's two triangles get exactly opposite signs, so the walk cannot stick.
      const weightC = ay * bx - ax * by;
      const weightA = by * cx - bx * cy;
      const weightB = cy * ax - cx * ay;
      if (weightC < 0) this.triangle = neighbours[corner];
      else if (weightA < 0) this.triangle = neighbours[corner + 1];
      else if (weightB < 0) this.triangle = neighbours[corner + 2];
      else {
        const sum =
          weightA * vertices[a + 2] + weightB * vertices[b + 2] + weightC * vertices[c + 2];
        return sum / (weightA + weightB + weightC);
      }
    }
  }
}

/** Beyond `bounds`, the height of the terrain's edge holds. */
export function groundElevationOf(terrain: Terrain, bounds: Bounds): GroundElevation {
  const probe = new TerrainProbe(terrain);
  const { minXM, maxXM, minYM, maxYM } = bounds;
  return (xM, yM) =>
    contains(LEVEL_AIRFIELD, xM, yM)
      ? airfieldElevationM(xM)
      : probe.elevationM(clamp(xM, minXM, maxXM), clamp(yM, minYM, maxYM));
}
