import { addRgb, luminance, mapRgb, scaleRgb, type Rgb } from '../../utils/color';
import { interpolate, lerp, smoothstep } from '../../utils/math';
import { RAD_PER_DEG } from '../../utils/units';
import { HAZE_TOP_M, type Air } from './air';
import { daylightAt, type Daylight } from './daylight';

/** How the sun, the sky and the city light the air and the ground. */
export interface Illumination {
  daylight: Daylight;
  /** Direct sunlight on a surface that faces it: on top of the fog, and on the ground. */
  sunOnFogLux: Rgb;
  sunOnGroundLux: Rgb;
  /** All other light on level ground. */
  diffuseLux: Rgb;
  /** From 0, where haze takes the clear sky's colours, to 1, where it glows evenly as `murkCdM2`. */
  murk: number;
  murkCdM2: Rgb;
  fogCdM2: Rgb;
  /** From 0 to 1 as the street lights come on. */
  cityLights: number;
  /** What a pilot sees the runway lights against. */
  backgroundCdM2: number;
  /** Turns luminance into a share of the screen's white. */
  exposurePerCdM2: number;
  /** The eye adapts apart to a sunset and to the dark land under it, so the sky is dimmed by this. */
  skyExposure: number;
}

/** What the city sends upward, which haze and cloud send back. */
const CITY_UPLIGHT_LUX: Rgb = [0.62, 0.46, 0.34];
const CLEAR_NIGHT_LUX: Rgb = [0.075, 0.075, 0.095];
const GROUND_ALBEDO = 0.14;
/** Fog toward the horizon is darker than a white card, because the ground under it is dark. */
const FOG_ALBEDO = 0.72;

/** The two-stream share of light that passes droplets with an asymmetry of 0.85. */
const diffusePassed = (opticalDepth: number) => 1 / (1 + 0.1125 * opticalDepth);

/** The eye discounts much of the colour of the light that it stands in. */
const greyed = (rgb: Rgb, share: number): Rgb => mapRgb((i) => lerp(rgb[i], luminance(rgb), share));

// The eye adapts only in part, so dusk and night must stay darker on screen than day.
const ADAPTATION_LOG10_CD_M2 = [-2, -1, 0, 1, 2, 3, 4];
const EXPOSURE_LOG10 = [0, -0.15, -0.9, -1.68, -2.38, -3.08, -3.86];
const SKY_EXPOSURE_SUN_DEG = [-13, -8, -4, 0, 6, 24];
const SKY_EXPOSURE = [1, 0.34, 0.23, 0.19, 0.19, 0.85];

export function illuminate(air: Air): Illumination {
  const daylight = daylightAt(air.sunElevationDeg);
  const sunUp = Math.max(0, Math.sin(air.sunElevationDeg * RAD_PER_DEG));
  const hazeDepth = air.hazePerM * HAZE_TOP_M + air.cloudDepth;
  const fogDepth = (air.fogPerM - air.hazePerM) * air.fogTopM;

  const clearLux = addRgb(scaleRgb(daylight.sunLux, sunUp), daylight.skyLux);
  const totalLux = (depth: number): Rgb => {
    const passed = diffusePassed(depth);
    const cityLux = addRgb(CLEAR_NIGHT_LUX, scaleRgb(CITY_UPLIGHT_LUX, 1 - passed));
    return addRgb(scaleRgb(clearLux, passed), cityLux);
  };
  // Half of what droplets scatter goes on so nearly straight that it still casts shadows.
  const directLux = (depth: number) =>
    scaleRgb(daylight.sunLux, Math.exp((-0.5 * depth) / Math.max(sunUp, 0.04)));

  const groundLux = totalLux(hazeDepth + fogDepth);
  const sunOnGroundLux = directLux(hazeDepth + fogDepth);
  const glowCdM2 = (lux: Rgb) => greyed(scaleRgb(lux, FOG_ALBEDO / Math.PI), 0.55);
  const fogCdM2 = glowCdM2(totalLux(hazeDepth + fogDepth / 2));

  const obscured = 1 - Math.exp(-hazeDepth - 3 * fogDepth - 150 * air.fogPerM);
  const whiteCdM2 = luminance(groundLux) / Math.PI;
  // Under rain cloud the eye adapts to the sky, which is far brighter than the ground.
  const gloom = 1 + air.cloudDepth / 40;
  const adaptationCdM2 = lerp(whiteCdM2, 2.4 * gloom * luminance(fogCdM2), obscured);
  return {
    daylight,
    sunOnFogLux: directLux(hazeDepth),
    sunOnGroundLux,
    diffuseLux: greyed(addRgb(groundLux, scaleRgb(sunOnGroundLux, -sunUp)), 0.4),
    murk: smoothstep(0.1, 2, hazeDepth),
    murkCdM2: glowCdM2(totalLux(hazeDepth)),
    fogCdM2,
    cityLights: 1 - smoothstep(Math.log(200), Math.log(600), Math.log(luminance(groundLux))),
    backgroundCdM2: lerp(GROUND_ALBEDO * whiteCdM2, luminance(fogCdM2), obscured),
    exposurePerCdM2: exposureFor(adaptationCdM2),
    skyExposure: interpolate(SKY_EXPOSURE_SUN_DEG, SKY_EXPOSURE, air.sunElevationDeg),
  };
}

function exposureFor(adaptationCdM2: number): number {
  const level = Math.log10(adaptationCdM2);
  const pastTable = Math.max(0, level - ADAPTATION_LOG10_CD_M2[ADAPTATION_LOG10_CD_M2.length - 1]);
  return 10 ** (interpolate(ADAPTATION_LOG10_CD_M2, EXPOSURE_LOG10, level) - pastTable);
}
