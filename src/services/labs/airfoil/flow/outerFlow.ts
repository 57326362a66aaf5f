// The linear-vorticity stream function method of Drela, "XFOIL: an analysis and design system for
// low Reynolds number airfoils" (1989). Sources on the surface and wake stand for the boundary layer.
import type { Job } from '../../../../utils/job';
import { addScaled, eliminateColumn } from '../../../../utils/linearSystems';
import { distance, type Point } from '../outline';
import { directionOf, type Mesh } from './mesh';
import { Panel } from './panel';

/**
 * Nodes are the surface's, then the wake's. A speed or mass defect (speed times displacement
 * thickness) is positive in the direction in which they are numbered: negative on the upper side.
 */
export interface OuterFlow {
  /** Row i holds the speed added at node i by a unit mass defect at each node. */
  influence: Float64Array[];
  inviscidSpeeds(alphaRad: number): Float64Array;
}

const NUDGE = 1e-5;
const SHARP_GAP = 1.5e-4;
/** In lengths of the last panel. */
const SHARP_DEPTH = 0.1;

const shifted = (point: Point, direction: Point, by: number) => ({
  x: point.x + by * direction.x,
  y: point.y + by * direction.y,
});

/**
 * Writes what is induced at a point as a row of coefficients: of each surface node's vorticity,
 * of the body's stream function, of each node's mass defect, and of the freestream's x and y.
 */
class Sheets {
  readonly massColumn: number;
  readonly streamColumn: number;
  private readonly last: number;
  /** Panel i joins nodes i and i + 1, but the last on the surface closes the trailing edge. */
  private readonly panels: Panel[];
  private readonly baseVorticity: number;
  private readonly baseSource: number;

  constructor({ surface, wake, bisector, gap }: Mesh) {
    this.last = surface.length - 1;
    this.massColumn = surface.length + 1;
    this.streamColumn = this.massColumn + surface.length + wake.length;
    const base = new Panel(surface[this.last], surface[0], bisector);
    this.panels = [
      ...surface.slice(1).map((end, i) => new Panel(surface[i], end)),
      base,
      ...wake.slice(1).map((end, i) => new Panel(wake[i], end, bisector)),
    ];
    // Air leaves the base along the bisector, at the mean of the two edges' speeds.
    this.baseVorticity = (base.tangent.x * bisector.x + base.tangent.y * bisector.y) / 2;
    this.baseSource = gap / base.length / 2;
  }

  newRow(): Float64Array {
    return new Float64Array(this.streamColumn + 2);
  }

  /** Adds multiples of the vortices' and freestream's ψ, the sources' ψ and the sources' φ. */
  add(row: Float64Array, point: Point, vortexPsi: number, sourcePsi: number, sourcePhi: number) {
    const { panels, last, massColumn } = this;
    for (let i = 0; i < panels.length; i++) {
      const { logIntegral, farLogIntegral, bearingIntegral, length } = panels[i].integrateAt(point);
      const source = sourcePsi * bearingIntegral + sourcePhi * logIntegral;
      if (i === last) {
        const base = source * this.baseSource - vortexPsi * logIntegral * this.baseVorticity;
        row[last] += base;
        row[0] -= base;
        continue;
      }
      row[massColumn + i] -= source / length;
      row[massColumn + i + 1] += source / length;
      if (i > last) continue;
      row[i] -= vortexPsi * (logIntegral - farLogIntegral);
      row[i + 1] -= vortexPsi * farLogIntegral;
    }
    row[this.streamColumn] += vortexPsi * point.y;
    row[this.streamColumn + 1] -= vortexPsi * point.x;
  }

  /** The sources' part is a mean over `reach` each way, as it is singular at a node. */
  speedRow(point: Point, along: Point, reach: number): Float64Array {
    const row = this.newRow();
    const across = { x: -along.y, y: along.x };
    for (const side of [1, -1]) {
      this.add(row, shifted(point, across, side * NUDGE), side / (2 * NUDGE), 0, 0);
      this.add(row, shifted(point, along, side * reach), 0, 0, side / (2 * reach));
    }
    return row;
  }
}

/** Each surface node's speed, per unit of each mass defect and of the freestream's x and y. */
function* solveSurface(mesh: Mesh, sheets: Sheets): Job<Float64Array[], void> {
  const { surface, wake, bisector, gap } = mesh;
  const rows: Float64Array[] = [];
  for (const node of surface) {
    const row = sheets.newRow();
    sheets.add(row, node, 1, 1, 0);
    row[surface.length] = -1;
    rows.push(row);
    yield;
  }
  if (gap < SHARP_GAP) {
    // The two edge nodes' equations would be nearly one, so still air inside the edge replaces one.
    const depth = SHARP_DEPTH * distance(surface[0], surface[1]);
    rows[surface.length - 1] = sheets.speedRow(shifted(wake[0], bisector, -depth), bisector, NUDGE);
  }
  const kutta = sheets.newRow();
  kutta[0] = kutta[surface.length - 1] = 1;
  rows.push(kutta);
  for (let column = 0; column < rows.length; column++) {
    eliminateColumn(rows, column);
    yield;
  }
  return surface.map((_, i) => {
    const speed = new Float64Array(rows[i].length - sheets.massColumn);
    addScaled(speed, -1, rows[i].subarray(sheets.massColumn));
    return speed;
  });
}

export function* solveOuterFlow(mesh: Mesh): Job<OuterFlow, void> {
  const { surface, wake } = mesh;
  const sheets = new Sheets(mesh);
  const speeds = yield* solveSurface(mesh, sheets);
  const count = surface.length + wake.length;
  const withoutVorticity = (row: Float64Array) => {
    const reduced = row.slice(sheets.massColumn);
    surface.forEach((_, i) => addScaled(reduced, row[i], speeds[i]));
    return reduced;
  };

  const crossSpeeds: Float64Array[] = [];
  speeds.push(speeds[surface.length - 1]);
  for (let i = 1; i < wake.length; i++) {
    const reach = distance(wake[i - 1], wake[i]) / 2;
    const along = directionOf(wake[i - 1], wake[Math.min(i + 1, wake.length - 1)]);
    const across = { x: -along.y, y: along.x };
    speeds.push(withoutVorticity(sheets.speedRow(wake[i], along, reach)));
    yield;
    crossSpeeds.push(withoutVorticity(sheets.speedRow(wake[i], across, reach)));
    yield;
  }

  const alongX = Float64Array.from(speeds, (row) => row[count]);
  const alongY = Float64Array.from(speeds, (row) => row[count + 1]);
  return {
    influence: speeds.map((row) => row.slice(0, count)),
    inviscidSpeeds(alphaRad) {
      const [cos, sin] = [Math.cos(alphaRad), Math.sin(alphaRad)];
      const inviscid = new Float64Array(count);
      addScaled(inviscid, cos, alongX);
      addScaled(inviscid, sin, alongY);
      // The real wake bends to follow the flow, so it feels the whole speed.
      crossSpeeds.forEach((row, i) => {
        const node = surface.length + 1 + i;
        inviscid[node] = Math.hypot(inviscid[node], row[count] * cos + row[count + 1] * sin);
      });
      return inviscid;
    },
  };
}
