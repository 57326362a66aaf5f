import { moved, parallelTo, rectangle, ribbon, stationsAlong, type Point } from '../geometry';
import { BOULEVARDS, HIGHWAYS, RAILWAYS } from '../montreal/routes';
import { distanceFromFinalM } from '../tiles';
import {
  BALLAST,
  CONCRETE,
  COOL_LED,
  HIGHWAY,
  ROAD_PAINT,
  ROUGH_GRASS,
  shaded,
  SODIUM,
  STREET,
  TAIL_LAMP,
  WARM_LED,
} from './palette';
import type { Site } from './site';

const LANE_M = 3.7;
/** From the median to the middle of each lane of one carriageway. */
const LANES_M = [1, 2, 3].map((lane) => 0.5 + lane * LANE_M);
const DETAIL_REACH_M = 2500;
/** Tall lamps would stand in the approach surface. */
const inApproachLane = ([xM, yM]: Point) => xM > -1100 && xM < 0 && Math.abs(yM) < 130;

const bothWays = (road: Point[]) => [road, [...road].reverse()];

export function layVerges(site: Site): void {
  for (const highway of HIGHWAYS) site.paint(ribbon(highway, 78), ROUGH_GRASS[3], 'open');
  for (const railway of RAILWAYS) site.paint(ribbon(railway, 34), ROUGH_GRASS[4], 'open');
}

function addTraffic(site: Site, carriageway: Point[]): void {
  const { dice } = site;
  for (const station of stationsAlong(carriageway, 24)) {
    if (distanceFromFinalM(...station.at) > DETAIL_REACH_M) continue;
    const pose = moved(station, dice.range(-4, 4), dice.pick(LANES_M));
    if (dice.chance(0.75)) site.park(pose, dice.chance(0.12) ? 'trailer' : 'car');
    // The pilot, who looks along x, sees the tail lamps of what goes the same way.
    const facing = -Math.cos(station.yawRad);
    const lamp =
      facing > 0
        ? { colour: COOL_LED, candela: 30 + 500 * facing ** 4 }
        : { colour: TAIL_LAMP, candela: 25 - 60 * facing };
    if (dice.chance(0.5)) site.light({ at: pose.at, heightM: 1.6, lumens: 1500, ...lamp });
  }
}

function markLanes(site: Site, carriageway: Point[]): void {
  for (const laneM of LANES_M)
    site.paint(ribbon(parallelTo(carriageway, laneM), 2), shaded(HIGHWAY, 0.88));
  site.paint(ribbon(parallelTo(carriageway, LANES_M[2] + LANE_M / 2), 0.3), ROAD_PAINT);
  for (const station of stationsAlong(carriageway, 12).filter(
    ({ at }) => distanceFromFinalM(...at) < 900,
  )) {
    for (const laneM of LANES_M.slice(1))
      site.paint(rectangle(moved(station, 0, laneM - LANE_M / 2), 4, 0.3), ROAD_PAINT);
  }
}

export function layRoads(site: Site): void {
  for (const railway of RAILWAYS) site.paint(ribbon(railway, 13), BALLAST, 'open');
  for (const boulevard of BOULEVARDS) {
    site.paint(ribbon(boulevard, 30), STREET, 'builtUp');
    site.paint(ribbon(boulevard, 3), CONCRETE);
    for (const station of bothWays(boulevard).flatMap((side) => stationsAlong(side, 60))) {
      site.light({
        at: moved(station, 0, 12).at,
        heightM: 11,
        colour: WARM_LED,
        lumens: 22_000,
        candela: 650,
      });
    }
  }
  for (const highway of HIGHWAYS) {
    for (const side of bothWays(highway))
      site.paint(ribbon(parallelTo(side, 31), 8), STREET, 'builtUp');
    site.paint(ribbon(highway, 33), HIGHWAY, 'builtUp');
    site.paint(ribbon(highway, 1.2), CONCRETE);
    for (const carriageway of bothWays(highway)) {
      markLanes(site, carriageway);
      addTraffic(site, carriageway);
    }
    for (const { at } of stationsAlong(highway, 55).filter(({ at }) => !inApproachLane(at))) {
      site.light({ at, heightM: 15, colour: SODIUM, lumens: 50_000, candela: 1100 });
    }
  }
}
