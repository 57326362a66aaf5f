// Hillaire, "A Scalable and Production Ready Sky and Atmosphere Rendering Technique" (2020),
// run over the spectrum, since twilight's colours come from ozone's narrow absorption band.
import { clamp, lerp } from '../../src/utils/math';
import { spectrum, type Spectrum } from './spectrum';

const GROUND_RADIUS_M = 6_360_000;
const TOP_M = 100_000;
const GROUND_ALBEDO = 0.12;
const AEROSOL_ASYMMETRY = 0.72;
const AEROSOL_ALBEDO = 0.93;

const RAYLEIGH_PER_M = spectrum((nm) => 12e-6 * (550 / nm) ** 4.05);
const AEROSOL_COLOUR = spectrum((nm) => (550 / nm) ** 1.2);
/** The Chappuis band, in 1e-25 m² a molecule, times the peak density of 300 Dobson units. */
const OZONE_PER_M = [
  0.01, 0.04, 0.14, 0.37, 0.75, 1.18, 1.8, 2.9, 3.9, 4.55, 5.1, 4, 2.95, 2.1, 1.38, 0.86,
].map((crossSection) => crossSection * 1e-25 * 5.37e18);

function airAt(heightM: number) {
  const density = Math.exp(-heightM / 8000);
  const ozone = Math.max(0, 1 - Math.abs(heightM - 25_000) / 15_000);
  // The haze near the ground belongs to the visibility setting; this is what lies above it.
  const aerosolPerM =
    1.4e-5 * Math.exp(-heightM / 2000) + 4e-7 * Math.exp(-(((heightM - 19_000) / 6000) ** 2));
  const rayleigh = spectrum((_, i) => RAYLEIGH_PER_M[i] * density);
  const aerosol = spectrum((_, i) => AEROSOL_COLOUR[i] * aerosolPerM * AEROSOL_ALBEDO);
  const extinction = spectrum(
    (_, i) => rayleigh[i] + aerosol[i] / AEROSOL_ALBEDO + OZONE_PER_M[i] * ozone,
  );
  return { rayleigh, aerosol, extinction };
}

/** Steps along a ray to the ground or to space. `up` is the sine of its elevation. */
function march(heightM: number, up: number, steps: number) {
  const radiusM = GROUND_RADIUS_M + heightM;
  const reach = (shellM: number) => radiusM ** 2 * (up ** 2 - 1) + shellM ** 2;
  const hitsGround = up < 0 && reach(GROUND_RADIUS_M) >= 0;
  const lengthM =
    -radiusM * up +
    (hitsGround ? -Math.sqrt(reach(GROUND_RADIUS_M)) : Math.sqrt(reach(GROUND_RADIUS_M + TOP_M)));
  const samples = Array.from({ length: steps }, (_, i) => {
    const [fromM, toM] = [i, i + 1].map((edge) => lengthM * (edge / steps) ** 2);
    const alongM = (fromM + toM) / 2;
    const sampleRadiusM = Math.sqrt(radiusM ** 2 + alongM ** 2 + 2 * radiusM * alongM * up);
    const sampleHeightM = Math.max(0, sampleRadiusM - GROUND_RADIUS_M);
    return { alongM, stepM: toM - fromM, heightM: sampleHeightM, air: airAt(sampleHeightM) };
  });
  return { radiusM, hitsGround, samples };
}

/** Tabulates over height and the sine of the sun's elevation, finest near the ground and horizon. */
function lookUpTable(rows: number, columns: number, at: (heightM: number, up: number) => Spectrum) {
  const cells = Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (__, column) => {
      const side = (2 * column) / (columns - 1) - 1;
      return at(1 + (TOP_M - 2) * (row / (rows - 1)) ** 2, side * Math.abs(side));
    }),
  );
  return (heightM: number, up: number): Spectrum => {
    const v = clamp(Math.sqrt(heightM / TOP_M) * (rows - 1), 0, rows - 1.001);
    const u = clamp(
      ((Math.sign(up) * Math.sqrt(Math.abs(up)) + 1) / 2) * (columns - 1),
      0,
      columns - 1.001,
    );
    const [row, column] = [Math.floor(v), Math.floor(u)];
    const across = (cellRow: Spectrum[], i: number) =>
      lerp(cellRow[column][i], cellRow[column + 1][i], u - column);
    return spectrum((_, i) => lerp(across(cells[row], i), across(cells[row + 1], i), v - row));
  };
}

/** The share of sunlight that reaches a height. */
export const transmittance = lookUpTable(96, 384, (heightM, up) => {
  const { hitsGround, samples } = march(heightM, up, 60);
  if (hitsGround) return spectrum(() => 0);
  return spectrum((_, i) =>
    Math.exp(-samples.reduce((depth, { air, stepM }) => depth + air.extinction[i] * stepM, 0)),
  );
});

export interface Sight {
  heightM: number;
  /** The sines of the ray's elevation and the sun's. */
  up: number;
  sunUp: number;
  /** The cosine of the angle between the ray and the sun. */
  towardSun: number;
}

/** Light scattered into a ray, and the share of a uniform glow that it would gather. */
function gather(
  { heightM, up, sunUp, towardSun }: Sight,
  steps: number,
  phase: { rayleigh: number; aerosol: number },
  glowAt: (heightM: number, sunUp: number) => Spectrum,
) {
  const { radiusM, hitsGround, samples } = march(heightM, up, steps);
  const [light, transfer, seen] = [0, 0, 1].map((start) => spectrum(() => start));
  let localSunUp = sunUp;
  for (const { alongM, stepM, heightM: atM, air } of samples) {
    localSunUp = (radiusM * sunUp + alongM * towardSun) / (GROUND_RADIUS_M + atM);
    const sun = transmittance(atM, localSunUp);
    const glow = glowAt(atM, localSunUp);
    air.extinction.forEach((extinction, i) => {
      const passed = Math.exp(-extinction * stepM);
      const weightM = (seen[i] * (1 - passed)) / extinction;
      const scattering = air.rayleigh[i] + air.aerosol[i];
      const single = air.rayleigh[i] * phase.rayleigh + air.aerosol[i] * phase.aerosol;
      light[i] += weightM * (sun[i] * single + glow[i] * scattering);
      transfer[i] += weightM * scattering;
      seen[i] *= passed;
    });
  }
  if (hitsGround && localSunUp > 0) {
    transmittance(0, localSunUp).forEach((sun, i) => {
      light[i] += (seen[i] * sun * localSunUp * GROUND_ALBEDO) / Math.PI;
    });
  }
  return { light, transfer };
}

const ISOTROPIC = 1 / (4 * Math.PI);
const DARK = spectrum(() => 0);
const GOLDEN_ANGLE_RAD = 2.39996;

/** Every order of scattering past the first, summed as a geometric series. */
const multipleScattering = lookUpTable(24, 96, (heightM, sunUp) => {
  const directions = 192;
  const rays = Array.from({ length: directions }, (_, i) => {
    const up = 1 - (2 * i + 1) / directions;
    const level = Math.sqrt((1 - up ** 2) * (1 - sunUp ** 2));
    const towardSun = up * sunUp + level * Math.cos(i * GOLDEN_ANGLE_RAD);
    const phase = { rayleigh: ISOTROPIC, aerosol: ISOTROPIC };
    return gather({ heightM, up, sunUp, towardSun }, 20, phase, () => DARK);
  });
  const mean = (part: 'light' | 'transfer', i: number) =>
    rays.reduce((sum, ray) => sum + ray[part][i], 0) / directions;
  return spectrum((_, i) => mean('light', i) / (1 - mean('transfer', i)));
});

/** The sky's radiance as a share of the sun's irradiance. */
export function skyRadiance(sight: Sight): Spectrum {
  const g = AEROSOL_ASYMMETRY;
  const phase = {
    rayleigh: 0.75 * ISOTROPIC * (1 + sight.towardSun ** 2),
    aerosol: (ISOTROPIC * (1 - g * g)) / (1 + g * g - 2 * g * sight.towardSun) ** 1.5,
  };
  return gather(sight, 64, phase, multipleScattering).light;
}
