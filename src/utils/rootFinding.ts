type Curve = (x: number) => number;

const MAX_STEPS = 60;

/**
 * The zero of `f` between `a` and `b`, where `fa` and `fb` differ in sign. It is false position
 * with Anderson and Björck's scaling: as sure as bisection, in a fifth of the evaluations.
 */
export function rootBetween(
  f: Curve,
  a: number,
  b: number,
  tolerance: number,
  fa = f(a),
  fb = f(b),
): number {
  for (let step = 0; step < MAX_STEPS && fa !== fb; step++) {
    const x = b - (fb * (b - a)) / (fb - fa);
    const fx = f(x);
    if (Math.abs(fx) < tolerance) return x;
    if (fx > 0 === fb > 0) fa *= fx / fb < 1 ? 1 - fx / fb : 0.5;
    else {
      a = b;
      fa = fb;
    }
    b = x;
    fb = fx;
  }
  return b;
}

interface RootSearch {
  guess: number;
  /** The first stride; later ones grow. */
  stride: number;
  min: number;
  max: number;
  tolerance: number;
}

/** The zero nearest a guess at which `f` rises, or undefined if there is none within the limits. */
export function risingRoot(f: Curve, search: RootSearch): number | undefined {
  const { min, max, tolerance } = search;
  let x = Math.min(Math.max(search.guess, min), max);
  let fx = f(x);
  for (let stride = search.stride; !(Math.abs(fx) < tolerance); stride *= 1.3) {
    const next = fx > 0 ? Math.max(x - stride, min) : Math.min(x + stride, max);
    if (next === x || Number.isNaN(fx)) return undefined;
    const fNext = f(next);
    if (fNext * fx < 0) return rootBetween(f, x, next, tolerance, fx, fNext);
    x = next;
    fx = fNext;
  }
  return x;
}
