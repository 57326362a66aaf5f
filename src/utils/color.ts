/** Linear sRGB. */
export type Rgb = readonly [red: number, green: number, blue: number];

export const luminance = ([r, g, b]: Rgb): number => 0.2126 * r + 0.7152 * g + 0.0722 * b;

export const mapRgb = (channel: (index: number) => number): Rgb => [
  channel(0),
  channel(1),
  channel(2),
];

export const scaleRgb = (rgb: Rgb, factor: number): Rgb => mapRgb((i) => rgb[i] * factor);

export const addRgb = (a: Rgb, b: Rgb): Rgb => mapRgb((i) => a[i] + b[i]);
