export const WAVELENGTHS_NM = Array.from({ length: 16 }, (_, i) => 400 + 20 * i);

/** One value for each wavelength. */
export type Spectrum = number[];

export const spectrum = (valueAt: (nm: number, index: number) => number): Spectrum =>
  WAVELENGTHS_NM.map(valueAt);

const lobe = (nm: number, peakNm: number, belowNm: number, aboveNm: number) =>
  Math.exp(-0.5 * ((nm - peakNm) / (nm < peakNm ? belowNm : aboveNm)) ** 2);

// The CIE 1931 observer, as fitted by Wyman, Sloan and Shirley (2013).
const X = spectrum(
  (nm) =>
    1.056 * lobe(nm, 599.8, 37.9, 31) +
    0.362 * lobe(nm, 442, 16, 26.7) -
    0.065 * lobe(nm, 501.1, 20.4, 26.2),
);
const Y = spectrum(
  (nm) => 0.821 * lobe(nm, 568.8, 46.9, 40.5) + 0.286 * lobe(nm, 530.9, 16.3, 31.1),
);
const Z = spectrum((nm) => 1.217 * lobe(nm, 437, 11.8, 36) + 0.681 * lobe(nm, 459, 26, 13.8));

const weigh = (a: Spectrum, b: Spectrum) => a.reduce((sum, value, i) => sum + value * b[i], 0);

const SOLAR_ILLUMINANCE_LUX = 133_000;
const SUN_TEMPERATURE_K = 5900;
const SECOND_RADIATION_CONSTANT_NM_K = 1.4388e7;
const PLANCK = spectrum(
  (nm) => nm ** -5 / Math.expm1(SECOND_RADIATION_CONSTANT_NM_K / (nm * SUN_TEMPERATURE_K)),
);

function toRgb(light: Spectrum): number[] {
  const [x, y, z] = [X, Y, Z].map((observer) => weigh(light, observer));
  return [
    3.2406 * x - 1.5372 * y - 0.4986 * z,
    -0.9689 * x + 1.8758 * y + 0.0415 * z,
    0.0557 * x - 0.204 * y + 1.057 * z,
  ].map((channel) => Math.max(channel, y / 100));
}

/** A little greener than sunlight, since the eye sees no green where blue sky meets a low sun. */
const WHITE = toRgb(PLANCK).map((channel, i) => channel * [0.995, 1.005, 0.965][i]);

/**
 * Linear sRGB, in lux or cd/m², of a spectrum given as a share of the sunlight above the air.
 * That sunlight is white, as it is to an eye adapted to the day.
 */
export const sunlitRgb = (share: Spectrum): number[] =>
  toRgb(spectrum((_, i) => share[i] * PLANCK[i])).map(
    (channel, i) => (SOLAR_ILLUMINANCE_LUX * channel) / WHITE[i],
  );
