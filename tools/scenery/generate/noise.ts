import { lerp } from '../../../src/utils/math';

/** A number in [0, 1) that is fixed for each cell of a grid. */
export function cellRandom(column: number, row: number): number {
  let bits = Math.imul(column, 0x27d4eb2d) ^ Math.imul(row, 0x165667b1) ^ 0x5bd1e995;
  bits = Math.imul(bits ^ (bits >>> 15), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
}

const ease = (share: number) => share * share * (3 - 2 * share);

/** Smooth value noise in [0, 1), with features about one unit across. */
function noise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const across = ease(x - column);
  return lerp(
    lerp(cellRandom(column, row), cellRandom(column + 1, row), across),
    lerp(cellRandom(column, row + 1), cellRandom(column + 1, row + 1), across),
    ease(y - row),
  );
}

/** Three octaves, each turned so that no grid shows. The mean is 0.5. */
export function patchiness(xM: number, yM: number, sizeM: number): number {
  const u = xM / sizeM;
  const v = yM / sizeM;
  return (
    0.55 * noise(0.8 * u + 0.6 * v + sizeM, 0.8 * v - 0.6 * u) +
    0.3 * noise(2.1 * u - 0.6 * v, 2.1 * v + 0.6 * u + sizeM) +
    0.15 * noise(3.4 * u + 3.1 * v, 3.4 * v - 3.1 * u)
  );
}
