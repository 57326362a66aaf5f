const LATE_FRAME_S = 1 / 45;
const SMOOTH_FRAME_S = 1 / 55;
/** Past this the gain cannot be seen at arm's length, and the GPU's load still grows. */
const MOST_PIXELS_PER_PT = 2;
const STEP = 0.25;
const WINDOW_S = 1;
const FIRST_PATIENCE_S = 4;

/** Chooses the pixels drawn for each point: fewer while frames run late, more once they do not. */
export class RenderScale {
  readonly best: number;
  private readonly least: number;
  pixelsPerPt: number;
  private frames = 0;
  private lateFrames = 0;
  private windowS = 0;
  private smoothS = 0;
  private patienceS = FIRST_PATIENCE_S;

  constructor(screenPixelsPerPt: number) {
    this.pixelsPerPt = this.best = Math.min(screenPixelsPerPt, MOST_PIXELS_PER_PT);
    this.least = Math.min(1, this.best);
  }

  recordFrame(wallS: number): void {
    this.frames++;
    this.windowS += wallS;
    if (wallS > LATE_FRAME_S) this.lateFrames++;
    if (this.windowS < WINDOW_S || this.frames < 3) return;

    this.smoothS = this.windowS / this.frames < SMOOTH_FRAME_S ? this.smoothS + this.windowS : 0;
    if (this.lateFrames > this.frames / 3 && this.pixelsPerPt > this.least) {
      this.pixelsPerPt = Math.max(this.least, this.pixelsPerPt - STEP);
    } else if (this.smoothS > this.patienceS && this.pixelsPerPt < this.best) {
      this.pixelsPerPt = Math.min(this.best, this.pixelsPerPt + STEP);
      this.smoothS = 0;
      // Each try waits longer than the last, so the scale settles and does not hunt.
      this.patienceS *= 2;
    }
    this.frames = this.lateFrames = this.windowS = 0;
  }
}
