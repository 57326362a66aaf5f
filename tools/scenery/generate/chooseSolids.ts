import { contains, LEVEL_AIRFIELD } from '../../../src/services/airport/scenery/format';
import type { Point } from '../geometry';
import { CITY_TILE, distanceFromFinalM, distanceOutsideM } from '../tiles';
import type { Box, Lamp, Plan, Tree } from './plan';

// A box costs six triangles, a tree or a lamp two.
const MAX_BOXES = 12_000;
const MAX_TREES = 19_000;
const MAX_LAMPS = 32_000;

export interface Solids {
  boxes: Box[];
  trees: Tree[];
  lamps: Lamp[];
}

/** How near a place comes before it leaves the windscreen, at its side or under the glareshield. */
const nearestViewM = ([xM, yM]: Point) =>
  Math.hypot(2 * distanceFromFinalM(xM, yM), 0.24 * Math.min(xM, 0), 150);

/** From the runway, the first trees around the field are the whole skyline. */
const skylineWeight = (at: Point) =>
  at[0] > 1500 && distanceOutsideM(LEVEL_AIRFIELD, ...at) < 600 ? 2.5 : 1;

function mostProminent<T>(things: T[], count: number, prominence: (thing: T) => number): T[] {
  return things
    .map((thing) => ({ thing, score: prominence(thing) }))
    .sort((a, b) => b.score - a.score)
    .slice(0, count)
    .map(({ thing }) => thing);
}

/** Picks what looks largest from the final. Chance blurs the line, so that no edge shows. */
export function chooseSolids({ dice, structures, landmarks, trees, lamps }: Plan): Solids {
  const inCity = ({ at }: { at: Point }) => contains(CITY_TILE.bounds, ...at);
  const boxProminence = (box: Box) =>
    (box.heightM ** 0.75 * Math.max(box.lengthM, box.widthM) ** 0.35) / nearestViewM(box.at);
  // A part never outranks the building that carries it.
  const scores = new Map(
    structures
      .filter(([main]) => inCity(main))
      .flatMap((boxes) => {
        const luck = dice.range(0.75, 1.25);
        return boxes.map((box) => [box, luck * boxProminence(box)] as const);
      }),
  );
  return {
    boxes: [
      ...landmarks,
      ...mostProminent([...scores], MAX_BOXES - landmarks.length, ([, score]) => score).map(
        ([box]) => box,
      ),
    ],
    trees: mostProminent(
      trees.filter(inCity),
      MAX_TREES,
      ({ at, heightM }) => (skylineWeight(at) * heightM * dice.range(0.2, 1)) / nearestViewM(at),
    ),
    lamps: mostProminent(
      lamps.filter(inCity),
      MAX_LAMPS,
      ({ at, candela }) => candela / (nearestViewM(at) + 1500) ** 1.3 / dice.range(0.15, 1),
    ),
  };
}
