/** The sRGB byte for a linear share of white (IEC 61966-2-1). */
export const srgbByte = (linear: number): number =>
  255 * (linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055);
