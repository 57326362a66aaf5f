import { M_PER_FT } from '../../utils/units';
import type { LightSystem } from '../weather/conditions';
import * as lamps from './photometry';
import {
  GLIDE_PATH_ORIGIN_X_M,
  PARALLEL_RUNWAY_24L,
  RUNWAY_LENGTH_M,
  RUNWAY_WIDTH_M,
} from './runway';
import { TAXIWAYS, type Taxiway } from './taxiways';

export interface AirfieldLight extends lamps.Lamp {
  system: LightSystem;
  xM: number;
  yM: number;
  /** Above the ground. */
  heightM: number;
  /** The beam's direction, toward positive y from straight up the final. */
  aimDeg: number;
  /** A flasher fires this long after the first one. */
  flashDelayS?: number;
  /** A PAPI unit shows white above this angle and red below it. */
  transitionDeg?: number;
}

/** From the unit nearest the runway outward. */
export const PAPI_ANGLES_DEG = [3.5, 3.17, 2.83, 2.5];
export const PAPI_SPACING_M = 9;
export const EDGE_SPACING_M = 200 * M_PER_FT;

const EDGE_Y_M = RUNWAY_WIDTH_M / 2 + 1.5;
const INSET_HEIGHT_M = 0.03;
const ELEVATED_HEIGHT_M = 0.35;

const run = (first: number, step: number, count: number) =>
  Array.from({ length: count }, (_, i) => first + i * step);
const bothSides = (offsets: number[]) => offsets.flatMap((offset) => [-offset, offset]);
const feet = (offsetsFt: number[]) => offsetsFt.map((offsetFt) => offsetFt * M_PER_FT);

/** Lights across the runway at one station. */
const bar = (system: LightSystem, lamp: lamps.Lamp, xM: number, ysM: number[], heightM: number) =>
  ysM.map((yM): AirfieldLight => ({
    ...lamp,
    system,
    xM,
    yM,
    heightM,
    aimDeg: -Math.sign(yM) * lamp.toeInDeg,
  }));

/** The red side rows and the touchdown zone lights stand in the same lines. */
const SIDE_ROWS_M = feet(bothSides(run(36, 5, 3)));

/** A 2,400 ft ALSF-2, as laid out in UFC 3-535-01. */
function approachLights(): AirfieldLight[] {
  const crossbarsFt: Record<number, number[]> = { 500: run(14, 5, 4), 1000: run(15, 5, 8) };
  return run(100, 100, 24).flatMap((stationFt) => {
    const xM = -stationFt * M_PER_FT;
    // The masts rise outward, to clear the highway that crosses under them.
    const heightM = 0.4 - xM * 0.008;
    const aimed = (lamp: lamps.Lamp) => ({
      ...lamp,
      elevationDeg: lamp.elevationDeg + (2.5 * stationFt) / 2400,
    });
    const whiteM = feet([...run(-7, 3.5, 5), ...bothSides(crossbarsFt[stationFt] ?? [])]);
    const flashDelayS = ((2400 - stationFt) / 100) * lamps.FLASH_STEP_S;
    return [
      ...bar('approach', aimed(lamps.APPROACH_LIGHT), xM, whiteM, heightM),
      ...(stationFt < 1000
        ? bar('approach', aimed(lamps.SIDE_ROW_LIGHT), xM, SIDE_ROWS_M, heightM)
        : bar('flashers', lamps.FLASHER, xM - 1, [0], heightM).map((flasher) => ({
            ...flasher,
            flashDelayS,
          }))),
    ];
  });
}

/** Yellow over the last 2,000 ft. */
const edgeLights = (lengthM: number) =>
  run(0, EDGE_SPACING_M, Math.floor(lengthM / EDGE_SPACING_M) + 1).flatMap((xM) => {
    const lamp = lengthM - xM < 2001 * M_PER_FT ? lamps.YELLOW_EDGE_LIGHT : lamps.EDGE_LIGHT;
    return bar('edge', lamp, xM, bothSides([EDGE_Y_M]), ELEVATED_HEIGHT_M);
  });

/** Alternately red from 3,000 ft to go, and all red from 1,000 ft. They sit beside the paint. */
const centrelineLights = () =>
  feet(run(75, 50, 218)).flatMap((xM, i) => {
    const toGoFt = (RUNWAY_LENGTH_M - xM) / M_PER_FT;
    const red = toGoFt < 1000 || (toGoFt < 3000 && i % 2 === 1);
    const lamp = red ? lamps.RED_CENTRELINE_LIGHT : lamps.CENTRELINE_LIGHT;
    return bar('centreline', lamp, xM, [-0.6], INSET_HEIGHT_M);
  });

const papiLights = () =>
  PAPI_ANGLES_DEG.flatMap((transitionDeg, i) => {
    const yM = -(RUNWAY_WIDTH_M / 2 + 15 + i * PAPI_SPACING_M);
    const [unit] = bar('papi', lamps.PAPI_LIGHT, GLIDE_PATH_ORIGIN_X_M, [yM], 0.8);
    return { ...unit, transitionDeg };
  });

function taxiwayLights({ centreline, widthM }: Taxiway): AirfieldLight[] {
  const spacingM = 30;
  const lights: AirfieldLight[] = [];
  let nextM = 0;
  let count = 0;
  centreline.slice(1).forEach(([toXM, toYM], i) => {
    const [fromXM, fromYM] = centreline[i];
    const lengthM = Math.hypot(toXM - fromXM, toYM - fromYM);
    const [dx, dy] = [(toXM - fromXM) / lengthM, (toYM - fromYM) / lengthM];
    for (; nextM < lengthM; nextM += spacingM) {
      const edgesM = count++ % 2 === 0 ? bothSides([widthM / 2 + 1]) : [];
      for (const asideM of [0, ...edgesM]) {
        const [xM, yM] = [fromXM + dx * nextM - dy * asideM, fromYM + dy * nextM + dx * asideM];
        const onRunway = [0, PARALLEL_RUNWAY_24L.centreYM].some((y) => Math.abs(yM - y) < EDGE_Y_M);
        const lamp = asideM === 0 ? lamps.TAXIWAY_CENTRELINE_LIGHT : lamps.TAXIWAY_EDGE_LIGHT;
        if (!onRunway) lights.push(...bar('taxiway', lamp, xM, [yM], ELEVATED_HEIGHT_M));
      }
    }
    nextM -= lengthM;
  });
  return lights;
}

export function airfieldLights(): AirfieldLight[] {
  const { thresholdXM, centreYM, lengthM } = PARALLEL_RUNWAY_24L;
  const thresholdM = [...run(-30, 2.5, 25), ...bothSides(run(EDGE_Y_M + 0.5, 2.5, 5))];
  return [
    ...approachLights(),
    ...bar('threshold', lamps.THRESHOLD_LIGHT, -1.5, thresholdM, ELEVATED_HEIGHT_M),
    ...edgeLights(RUNWAY_LENGTH_M),
    ...centrelineLights(),
    ...feet(run(100, 100, 30)).flatMap((xM) =>
      bar('touchdownZone', lamps.TOUCHDOWN_ZONE_LIGHT, xM, SIDE_ROWS_M, INSET_HEIGHT_M),
    ),
    ...bar('end', lamps.END_LIGHT, RUNWAY_LENGTH_M, run(-30, 6, 11), ELEVATED_HEIGHT_M),
    ...papiLights(),
    ...TAXIWAYS.flatMap(taxiwayLights),
    ...edgeLights(lengthM).map((light) => ({
      ...light,
      xM: light.xM + thresholdXM,
      yM: light.yM + centreYM,
    })),
  ];
}
