import { clamp } from '../../../src/utils/math';
import { pixelSizeM, type Grid } from '../tiles';

/** A running mean along each row, written out transposed. */
function blurRows(values: Float32Array, columns: number, radiusPx: number): Float32Array {
  const rows = values.length / columns;
  const blurred = new Float32Array(values.length);
  for (let row = 0; row < rows; row++) {
    const start = row * columns;
    let sum = 0;
    for (let column = -radiusPx; column <= radiusPx; column++)
      sum += values[start + clamp(column, 0, columns - 1)];
    for (let column = 0; column < columns; column++) {
      blurred[column * rows + row] = sum / (2 * radiusPx + 1);
      sum +=
        values[start + Math.min(column + radiusPx + 1, columns - 1)] -
        values[start + Math.max(column - radiusPx, 0)];
    }
  }
  return blurred;
}

/** The mean over a square on the ground. sharp's blur is round in pixels, which are not square. */
export function blur(values: Float32Array, grid: Grid, radiusM: number): Float32Array {
  const [alongPx, acrossPx] = pixelSizeM(grid).map((sizeM) => Math.round(radiusM / sizeM));
  return blurRows(blurRows(values, grid.columns, alongPx), grid.rows, acrossPx);
}

/** How much of a mosaic shows at each pixel: 0 in a gap, rising to 1 at `featherM` from it. */
export function coverage(mosaic: Float32Array, grid: Grid, featherM: number): Float32Array {
  const pixels = grid.columns * grid.rows;
  const bands = mosaic.length / pixels;
  const hasData = new Float32Array(pixels).map((_, i) => Number(!Number.isNaN(mosaic[bands * i])));
  return blur(hasData, grid, featherM).map((share, i) => hasData[i] * Math.max(0, 2 * share - 1));
}
