import type { TreeKind } from '../../../src/services/airport/scenery/format';
import {
  centreOf,
  encloses,
  extentAlong,
  inset,
  moved,
  rectangle,
  type Point,
  type Pose,
} from '../geometry';
import * as palette from './palette';
import type { Box, Dice, Lamp, Patch, Plan } from './plan';

const TREE_COLOURS: Record<TreeKind, palette.Rgb[]> = {
  bare: palette.BARE_TWIGS,
  slender: palette.BARE_TWIGS,
  leafy: palette.LATE_LEAVES,
  conifer: palette.NEEDLES,
};
const TREE_MIX: TreeKind[] = [
  ...Array<TreeKind>(7).fill('bare'),
  ...Array<TreeKind>(4).fill('slender'),
  'leafy',
  'conifer',
];

/** Adds things to a plan, but only where the ground is free. */
export class Site {
  readonly dice: Dice;

  constructor(
    private readonly plan: Plan,
    readonly isFree: (at: Point) => boolean = () => true,
  ) {
    this.dice = plan.dice;
  }

  paint(outline: Point[], colour: palette.Rgb, cover?: Patch['cover']): void {
    if (outline.length > 2) this.plan.patches.push({ outline, colour, cover });
  }

  /** A faint, ragged stain. */
  stain(at: Point, radiusM: number, colour: palette.Rgb): void {
    const outline = Array.from(
      { length: 9 },
      (_, i) => moved({ at, yawRad: 0.7 * i }, radiusM * this.dice.range(0.5, 1.2), 0).at,
    );
    this.plan.patches.push({ outline, colour, opacity: 0.3 });
  }

  hasRoomFor(box: Box): boolean {
    const steps = Math.ceil(Math.max(box.lengthM, box.widthM) / 30);
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      if (!rectangle(box, share * box.lengthM, share * box.widthM).every(this.isFree)) return false;
    }
    return true;
  }

  build(main: Box, ...parts: Box[]): void {
    if (this.hasRoomFor(main)) this.plan.structures.push([main, ...parts]);
  }

  park(pose: Pose, vehicle: 'car' | 'trailer'): void {
    const colour =
      vehicle === 'car' || this.dice.chance(0.15)
        ? this.dice.pick(palette.CAR_PAINT)
        : palette.WHITE_PAINT;
    const size =
      vehicle === 'car'
        ? { lengthM: 4.5, widthM: 1.8, heightM: 1.4 }
        : { lengthM: 16, widthM: 2.6, heightM: 4 };
    this.build({ ...pose, ...size, wall: colour, roof: colour, glazing: 0 });
  }

  plant(at: Point, heightM = this.dice.range(8, 18)): void {
    const kind = this.dice.pick(TREE_MIX);
    if (this.isFree(at))
      this.plan.trees.push({ at, heightM, kind, colour: this.dice.pick(TREE_COLOURS[kind]) });
  }

  light(lamp: Lamp): void {
    if (this.isFree(lamp.at)) this.plan.lamps.push(lamp);
  }

  /** Random points in a convex polygon, about `spacingM` apart. */
  scatter(polygon: Point[], spacingM: number): Point[] {
    const [minXM, maxXM] = extentAlong(polygon, 0);
    const [minYM, maxYM] = extentAlong(polygon, Math.PI / 2);
    const length = ((maxXM - minXM) * (maxYM - minYM)) / spacingM ** 2 + this.dice.next();
    return Array.from({ length }, (): Point => [
      this.dice.range(minXM, maxXM),
      this.dice.range(minYM, maxYM),
    ]).filter((at) => encloses(polygon, at));
  }
}

/** A large rectangle along `yawRad` that keeps `marginM` from the edges of a convex lot. */
export function footprintIn(lot: Point[], yawRad: number, marginM: number) {
  const inner = inset(lot, marginM - 1);
  if (inner.length < 3) return undefined;
  const pose = { at: centreOf(inner), yawRad };
  const [lengthM, widthM] = [yawRad, yawRad + Math.PI / 2].map((yaw) => {
    const [startM, endM] = extentAlong(inner, yaw);
    return endM - startM - 2;
  });
  const share = [1, 0.8, 0.6, 0.4].find((each) =>
    rectangle(pose, each * lengthM, each * widthM).every((at) => encloses(inner, at)),
  );
  if (!share || share * Math.min(lengthM, widthM) < 10) return undefined;
  return { ...pose, lengthM: share * lengthM, widthM: share * widthM };
}
