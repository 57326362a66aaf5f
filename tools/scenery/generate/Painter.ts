import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import type { Point } from '../geometry';
import type { Grid } from '../tiles';
import type { Rgb } from './palette';

export const cssColour = ([red, green, blue]: Rgb, opacity = 1): string =>
  `rgba(${Math.round(red)},${Math.round(green)},${Math.round(blue)},${opacity})`;

/** Paints shapes that are given in metres onto a grid of pixels. */
export class Painter {
  private readonly context: SKRSContext2D;

  constructor(
    private readonly grid: Grid,
    background: Rgb,
  ) {
    const { bounds, columns, rows } = grid;
    this.context = createCanvas(columns, rows).getContext('2d');
    this.context.fillStyle = cssColour(background);
    this.context.fillRect(0, 0, columns, rows);
    this.context.scale(
      columns / (bounds.maxXM - bounds.minXM),
      rows / (bounds.maxYM - bounds.minYM),
    );
    this.context.translate(-bounds.minXM, -bounds.minYM);
  }

  fill(outline: Point[], colour: Rgb, opacity = 1): void {
    const { minXM, maxXM, minYM, maxYM } = this.grid.bounds;
    let sidesPassed = 0b1111;
    for (const [xM, yM] of outline) {
      sidesPassed &=
        +(xM < minXM) | (+(xM > maxXM) << 1) | (+(yM < minYM) << 2) | (+(yM > maxYM) << 3);
    }
    if (sidesPassed) return;
    this.context.fillStyle = cssColour(colour, opacity);
    this.context.beginPath();
    for (const [xM, yM] of outline) this.context.lineTo(xM, yM);
    this.context.fill();
  }

  /** RGBA. */
  pixels(): Uint8ClampedArray {
    return this.context.getImageData(0, 0, this.grid.columns, this.grid.rows).data;
  }
}
