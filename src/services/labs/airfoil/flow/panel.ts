import { distance, type Point } from '../outline';
import { directionOf } from './mesh';

const logOfRoot = (square: number) => (square > 1e-24 ? Math.log(square) / 2 : 0);

/** A straight panel, and the integrals along it that its sheets induce at a point, over 2π. */
export class Panel {
  readonly length: number;
  readonly tangent: Point;
  /** Of ln r: a unit source sheet's potential, and minus a unit vortex sheet's stream function. */
  logIntegral = 0;
  /** The part of `logIntegral` that belongs to the far end of a linearly varying sheet. */
  farLogIntegral = 0;
  /** Of the bearing from the panel: a unit source sheet's stream function. */
  bearingIntegral = 0;
  private readonly cut: Point;

  /** A source's stream function jumps along `cut`, which must point away from the section. */
  constructor(
    private readonly start: Point,
    end: Point,
    cut?: Point,
  ) {
    this.length = distance(start, end);
    this.tangent = directionOf(start, end);
    this.cut = cut ?? { x: this.tangent.y, y: -this.tangent.x };
  }

  integrateAt(point: Point): this {
    const { length, tangent, cut } = this;
    const dx = point.x - this.start.x;
    const dy = point.y - this.start.y;
    const nearX = dx * tangent.x + dy * tangent.y;
    const farX = nearX - length;
    const y = dy * tangent.x - dx * tangent.y;
    const nearSquare = nearX * nearX + y * y;
    const farSquare = farX * farX + y * y;
    const nearLog = logOfRoot(nearSquare);
    const farLog = logOfRoot(farSquare);
    const subtended = Math.atan2(y * length, nearX * farX + y * y);

    const plain = nearX * nearLog - farX * farLog - length + y * subtended;
    const moment = (farSquare * (farLog - 0.5) - nearSquare * (nearLog - 0.5)) / 2;
    this.logIntegral = plain / (2 * Math.PI);
    this.farLogIntegral = (nearX * plain + moment) / (2 * Math.PI * length);

    // The bearing is taken from the more distant end, as the point may lie on the other.
    const fromFar = farSquare > nearSquare;
    const rx = fromFar ? dx - length * tangent.x : dx;
    const ry = fromFar ? dy - length * tangent.y : dy;
    const bearing = Math.atan2(cut.y * rx - cut.x * ry, -cut.x * rx - cut.y * ry);
    const swept = length * bearing - (fromFar ? nearX : farX) * subtended;
    this.bearingIntegral = (swept + y * (nearLog - farLog)) / (2 * Math.PI);
    return this;
  }
}
