/** The cubic spline through `ys` at ascending `xs`, whose end pieces are parabolas. */
export function cubicSpline(xs: number[], ys: number[]): (x: number) => number {
  const last = xs.length - 1;
  const slopeAfter = (i: number) => (ys[i + 1] - ys[i]) / (xs[i + 1] - xs[i]);
  // The tridiagonal system for the second derivatives, by the Thomas algorithm.
  const bends = [0];
  const couplings = [-1];
  for (let i = 1; i < last; i++) {
    const [before, after] = [xs[i] - xs[i - 1], xs[i + 1] - xs[i]];
    const pivot = 2 * (before + after) - before * couplings[i - 1];
    couplings[i] = after / pivot;
    bends[i] = (6 * (slopeAfter(i) - slopeAfter(i - 1)) - before * bends[i - 1]) / pivot;
  }
  bends[last] = bends[last - 1] / (1 + couplings[last - 1]);
  for (let i = last - 1; i >= 0; i--) bends[i] -= couplings[i] * bends[i + 1];

  let piece = 0;
  return (x) => {
    while (piece > 0 && x < xs[piece]) piece--;
    while (piece < last - 1 && x > xs[piece + 1]) piece++;
    const width = xs[piece + 1] - xs[piece];
    const far = (x - xs[piece]) / width;
    const near = 1 - far;
    const sag = near * far * ((1 + near) * bends[piece] + (1 + far) * bends[piece + 1]);
    return near * ys[piece] + far * ys[piece + 1] - (sag * width * width) / 6;
  };
}
