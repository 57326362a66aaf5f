export const clamp = (value: number, min: number, max: number): number =>
  value < min ? min : value > max ? max : value;

export const lerp = (from: number, to: number, share: number): number => from + (to - from) * share;

export function smoothstep(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}

/** The same angle within -π to π. */
export const wrapRad = (angleRad: number): number =>
  angleRad - 2 * Math.PI * Math.round(angleRad / (2 * Math.PI));

/** Linear look-up in a table whose `xs` ascend. The end values hold beyond it. */
export function interpolate(xs: ArrayLike<number>, ys: ArrayLike<number>, x: number): number {
  const last = xs.length - 1;
  if (x <= xs[0]) return ys[0];
  if (x >= xs[last]) return ys[last];
  let upper = 1;
  while (xs[upper] < x) upper++;
  const lower = upper - 1;
  return ys[lower] + ((ys[upper] - ys[lower]) * (x - xs[lower])) / (xs[upper] - xs[lower]);
}

/** Where `f` crosses zero between `low` and `high`, or the nearer end if it never does. */
export function bisect(f: (x: number) => number, low: number, high: number, halvings = 48): number {
  const rising = f(high) > f(low);
  for (let i = 0; i < halvings; i++) {
    const middle = (low + high) / 2;
    if (f(middle) > 0 === rising) high = middle;
    else low = middle;
  }
  return (low + high) / 2;
}

/** `count` evenly spaced values, both ends included. */
export const linspace = (from: number, to: number, count: number): number[] =>
  Array.from({ length: count }, (_, i) => lerp(from, to, count > 1 ? i / (count - 1) : 0));
