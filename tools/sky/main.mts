// `npm run sky` writes the sky-view table for every height of the sun, and the light it gives.
import { writeFileSync } from 'node:fs';
import { DataUtils } from 'three';
import { luminance } from '../../src/utils/color';
import { linspace } from '../../src/utils/math';
import { RAD_PER_DEG } from '../../src/utils/units';
import { skyRadiance, transmittance } from './scattering';
import { sunlitRgb } from './spectrum';

const EYE_HEIGHT_M = 300;
const CIRRUS_HEIGHT_M = 10_000;
/** The cirrus in view lies about 100 km toward the sun, where the sun stands higher. */
const CIRRUS_LEAD_DEG = 0.9;
const SUN_ELEVATIONS_DEG = [...linspace(-14, 6, 21), 8, 10, 13, 16, 20, 24, 28];
const COLUMNS = 32;
const ROWS = 40;

// The shader's look-up inverts these two.
const AZIMUTHS_RAD = linspace(0, 1, COLUMNS).map((u) => 2 * Math.asin(u * u));
const UPS = linspace(0, 1, ROWS).map((v) => v * v);

const sine = (degrees: number) => Math.sin(degrees * RAD_PER_DEG);
const rounded = (rgb: number[]) => rgb.map((value) => Number(value.toPrecision(4)));

function skyAt(sunElevationDeg: number, up: number, azimuthRad: number): number[] {
  const sunUp = sine(sunElevationDeg);
  const towardSun = up * sunUp + Math.sqrt((1 - up ** 2) * (1 - sunUp ** 2)) * Math.cos(azimuthRad);
  return sunlitRgb(skyRadiance({ heightM: EYE_HEIGHT_M, up, sunUp, towardSun }));
}

/** Rays spread by the cosine law, so that their mean is the illuminance over π. */
function skyLux(sunElevationDeg: number): number[] {
  const rays = linspace(1 / 64, 63 / 64, 32).flatMap((share) =>
    linspace(1 / 24, 23 / 24, 12).map((turn) =>
      skyAt(sunElevationDeg, Math.sqrt(share), turn * Math.PI),
    ),
  );
  return [0, 1, 2].map((c) => (Math.PI * rays.reduce((sum, ray) => sum + ray[c], 0)) / rays.length);
}

const daylight = SUN_ELEVATIONS_DEG.map((sunElevationDeg) => ({
  sunElevationDeg,
  sunLux: rounded(sunlitRgb(transmittance(EYE_HEIGHT_M, sine(sunElevationDeg)))),
  skyLux: rounded(skyLux(sunElevationDeg)),
  cirrusLux: rounded(
    sunlitRgb(transmittance(CIRRUS_HEIGHT_M, sine(sunElevationDeg + CIRRUS_LEAD_DEG))),
  ),
}));

// Each slice is divided by its own illuminance, so that half floats span noon to night.
const texels = daylight.flatMap(({ sunElevationDeg, skyLux: [r, g, b] }) =>
  UPS.flatMap((up) =>
    AZIMUTHS_RAD.flatMap((azimuthRad) => [
      ...skyAt(sunElevationDeg, up, azimuthRad).map((cdM2) => cdM2 / luminance([r, g, b])),
      1,
    ]),
  ),
);

const halfFloats = Buffer.from(Uint16Array.from(texels, DataUtils.toHalfFloat).buffer);
const skyView = { columns: COLUMNS, rows: ROWS, rgbaHalfFloats: halfFloats.toString('base64') };
writeFileSync('assets/sky/skyView.json', `${JSON.stringify(skyView)}\n`);
writeFileSync(
  'assets/sky/daylight.json',
  `[\n${daylight.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`,
);
