// In-place kernels for solvers that run thousands of times, or must pause between steps.

export const vectors = (count: number, length: number): Float64Array[] =>
  Array.from({ length: count }, () => new Float64Array(length));

export function dot(a: Float64Array, b: Float64Array): number {
  const { length } = a;
  let sum = 0;
  for (let i = 0; i < length; i++) sum += a[i] * b[i];
  return sum;
}

export function addScaled(target: Float64Array, scale: number, source: Float64Array): void {
  const { length } = source;
  for (let i = 0; i < length; i++) target[i] += scale * source[i];
}

/** target −= matrix × vector. Rows go in pairs, which share each read of the vector. */
export function subtractProduct(
  target: Float64Array,
  matrix: Float64Array[],
  vector: Float64Array,
): void {
  const { length } = vector;
  for (let first = matrix.length - 1; first >= 0; first -= 2) {
    const second = Math.max(first - 1, 0);
    const firstRow = matrix[first];
    const secondRow = matrix[second];
    let firstRest = target[first];
    let secondRest = target[second];
    for (let i = 0; i < length; i++) {
      const value = vector[i];
      firstRest -= firstRow[i] * value;
      secondRest -= secondRow[i] * value;
    }
    target[first] = firstRest;
    target[second] = secondRest;
  }
}

/**
 * One step of Gauss-Jordan elimination with row pivoting. Once every column of the square part
 * has had its step, the columns to the right of it hold the solutions.
 */
export function eliminateColumn(rows: Float64Array[], column: number): void {
  const count = rows.length;
  let best = column;
  for (let i = column + 1; i < count; i++) {
    if (Math.abs(rows[i][column]) > Math.abs(rows[best][column])) best = i;
  }
  const pivotRow = rows[best];
  rows[best] = rows[column];
  rows[column] = pivotRow;
  const width = pivotRow.length;
  const scale = 1 / pivotRow[column];
  for (let j = column + 1; j < width; j++) pivotRow[j] *= scale;
  for (let i = 0; i < count; i++) {
    const row = rows[i];
    const factor = row[column];
    if (i === column || factor === 0) continue;
    for (let j = column + 1; j < width; j++) row[j] -= factor * pivotRow[j];
  }
}
