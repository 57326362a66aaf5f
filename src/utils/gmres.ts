import { addScaled, dot, vectors } from './linearSystems';

/** Saad and Schultz's GMRES, one product at a time: the caller multiplies, so it can also pause. */
export class Gmres {
  private readonly basis: Float64Array[];
  /** The columns of the Hessenberg matrix, made triangular by Givens rotations. */
  private readonly columns: Float64Array[];
  private readonly cosines: Float64Array;
  private readonly sines: Float64Array;
  private readonly projection: Float64Array;
  private steps = 0;
  private goal = 0;

  constructor(
    size: number,
    private readonly maxSteps: number,
  ) {
    this.basis = vectors(maxSteps + 1, size);
    this.columns = vectors(maxSteps, maxSteps);
    [this.cosines, this.sines, this.projection] = vectors(3, maxSteps + 1);
  }

  /** Begins a solve that ends when the residual is `reduction` times the right-hand side. */
  start(rightSide: Float64Array, reduction: number): void {
    this.steps = 0;
    this.projection[0] = this.extendBasis(rightSide);
    this.goal = reduction * this.projection[0];
  }

  /** The vector to multiply next, or undefined when the solve is over. */
  get direction(): Float64Array | undefined {
    const { steps } = this;
    const unfinished = steps < this.maxSteps && Math.abs(this.projection[steps]) > this.goal;
    return unfinished ? this.basis[steps] : undefined;
  }

  /** Takes the matrix times `direction`, and overwrites it. */
  accept(product: Float64Array): void {
    const { basis, cosines, sines, projection } = this;
    const step = this.steps++;
    const column = this.columns[step];
    for (let i = 0; i <= step; i++) {
      column[i] = dot(product, basis[i]);
      addScaled(product, -column[i], basis[i]);
    }
    const remainder = this.extendBasis(product);
    for (let i = 0; i < step; i++) {
      const upper = column[i];
      column[i] = cosines[i] * upper + sines[i] * column[i + 1];
      column[i + 1] = cosines[i] * column[i + 1] - sines[i] * upper;
    }
    const diagonal = Math.hypot(column[step], remainder);
    cosines[step] = column[step] / diagonal;
    sines[step] = remainder / diagonal;
    column[step] = diagonal;
    projection[step + 1] = -sines[step] * projection[step];
    projection[step] *= cosines[step];
  }

  finish(solution: Float64Array): void {
    const { basis, columns, projection } = this;
    solution.fill(0);
    for (let step = this.steps - 1; step >= 0; step--) {
      const weight = projection[step] / columns[step][step];
      for (let i = 0; i < step; i++) projection[i] -= weight * columns[step][i];
      addScaled(solution, weight, basis[step]);
    }
  }

  private extendBasis(vector: Float64Array): number {
    const norm = Math.sqrt(dot(vector, vector));
    addScaled(this.basis[this.steps].fill(0), 1 / norm, vector);
    return norm;
  }
}
