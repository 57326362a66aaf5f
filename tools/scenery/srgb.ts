const STEPS = 8191;

const BYTES = Float32Array.from({ length: STEPS + 1 }, (_, step) => {
  const linear = step / STEPS;
  return 255 * (linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055);
});

/** The sRGB byte (IEC 61966-2-1) for a linear share of white, which must not be negative. */
export const srgbByte = (linear: number): number => BYTES[Math.round(STEPS * Math.min(linear, 1))];
