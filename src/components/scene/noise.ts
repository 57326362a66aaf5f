import {
  DataTexture,
  LinearFilter,
  LinearMipmapLinearFilter,
  RepeatWrapping,
  RGFormat,
} from 'three/webgpu';
import { seededRandom } from '../../utils/random';

const SIZE = 256;

/** Doubles a tiling square smoothly along its rows, and transposes it. */
function stretch(cells: Float32Array, columns: number, rows: number): Float32Array {
  const stretched = new Float32Array(2 * cells.length);
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const here = 0.75 * cells[row * columns + column];
      const before = cells[row * columns + ((column + columns - 1) % columns)];
      const after = cells[row * columns + ((column + 1) % columns)];
      stretched[2 * column * rows + row] = here + 0.25 * before;
      stretched[(2 * column + 1) * rows + row] = here + 0.25 * after;
    }
  }
  return stretched;
}

function fractal(random: () => number): Float32Array {
  let cells: Float32Array = new Float32Array(64);
  for (let size = 8, amplitude = 1; size < SIZE; size *= 2, amplitude *= 0.62) {
    for (let i = 0; i < cells.length; i++) cells[i] += amplitude * (random() - 0.5);
    cells = stretch(stretch(cells, size, size), size, 2 * size);
  }
  return cells;
}

/** A tiling texture about a mean of 0.5: red is cloud-like, and green is a fine grain. */
export function createNoiseTexture(): DataTexture {
  const random = seededRandom(24);
  const clouds = fractal(random);
  const texels = new Uint8ClampedArray(2 * SIZE * SIZE);
  for (let i = 0; i < clouds.length; i++) {
    texels[2 * i] = 128 + 170 * clouds[i];
    texels[2 * i + 1] = 255 * random();
  }
  const noise = new DataTexture(new Uint8Array(texels.buffer), SIZE, SIZE, RGFormat);
  noise.wrapS = noise.wrapT = RepeatWrapping;
  noise.magFilter = LinearFilter;
  noise.minFilter = LinearMipmapLinearFilter;
  noise.generateMipmaps = true;
  noise.anisotropy = 8;
  noise.needsUpdate = true;
  return noise;
}
