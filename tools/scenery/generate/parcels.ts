import {
  between,
  distanceM,
  extentAlong,
  moved,
  partAhead,
  yawToward,
  type Point,
  type Pose,
} from '../geometry';
import type { Dice } from './plan';

/** The part of `area` that is nearer to `seed` than to any other seed. */
export function territory(area: Point[], seed: Pose, seeds: Pose[]): Point[] {
  return seeds
    .filter((other) => other !== seed)
    .sort((a, b) => distanceM(a.at, seed.at) - distanceM(b.at, seed.at))
    .reduce(
      (part, { at }) =>
        partAhead(part, { at: between(at, seed.at, 0.5), yawRad: yawToward(at, seed.at) }),
      area,
    );
}

/** Cuts a convex polygon across a direction, into strips of about `widthM`. */
function strips(dice: Dice, polygon: Point[], yawRad: number, widthM: number): Point[][] {
  const [startM, endM] = extentAlong(polygon, yawRad);
  const count = Math.max(1, Math.round((endM - startM) / widthM));
  const cut: Point[][] = [];
  let rest = polygon;
  for (let i = 1; i < count; i++) {
    const alongM = startM + ((i + dice.range(-0.15, 0.15)) * (endM - startM)) / count;
    const { at } = moved({ at: [0, 0], yawRad }, alongM, 0);
    cut.push(partAhead(rest, { at, yawRad: yawRad + Math.PI }));
    rest = partAhead(rest, { at, yawRad });
  }
  return [...cut, rest].filter((strip) => strip.length > 2);
}

/** Parcels of about `lengthM` along a direction and `widthM` across it. */
export const subdivide = (
  dice: Dice,
  polygon: Point[],
  yawRad: number,
  [lengthM, widthM]: number[],
): Point[][] =>
  strips(dice, polygon, yawRad, lengthM).flatMap((strip) =>
    strips(dice, strip, yawRad + Math.PI / 2, widthM),
  );
