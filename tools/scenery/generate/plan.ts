import type { TreeKind } from '../../../src/services/airport/scenery/format';
import { seededRandom } from '../../../src/utils/random';
import type { Point, Pose } from '../geometry';
import type { Rgb } from './palette';

export interface Patch {
  outline: Point[];
  colour: Rgb;
  opacity?: number;
  /** What the mask says under it. Markings and the like leave the mask as it is. */
  cover?: 'water' | 'builtUp' | 'open';
}

/** A building, a part of one, or a vehicle. */
export interface Box extends Pose {
  lengthM: number;
  widthM: number;
  heightM: number;
  /** Of its underside, above the ground. */
  raisedM?: number;
  /** From the eaves to the top. */
  roofRiseM?: number;
  wall: Rgb;
  roof: Rgb;
  /** From 0 for blank walls to 1 for an office tower. */
  glazing: number;
}

export interface Tree {
  at: Point;
  heightM: number;
  kind: TreeKind;
  colour: Rgb;
}

export interface Lamp {
  at: Point;
  heightM: number;
  colour: Rgb;
  /** The light that it throws on the ground. */
  lumens: number;
  /** Its intensity toward the horizon. */
  candela: number;
}

/** Seeded chance, so that the same scenery comes out every time. */
export class Dice {
  readonly next = seededRandom(24);

  chance = (share: number): boolean => this.next() < share;
  range = (min: number, max: number): number => min + (max - min) * this.next();
  pick = <T>(choices: readonly T[]): T => choices[Math.floor(this.next() * choices.length)];
}

/** Everything on the ground. Patches are painted in order. */
export class Plan {
  readonly dice = new Dice();
  readonly patches: Patch[] = [];
  /** Each is a list of boxes that stand or fall together, the main one first. */
  readonly structures: Box[][] = [];
  /** Structures that really stand where they are put. */
  readonly landmarks: Box[] = [];
  readonly trees: Tree[] = [];
  readonly lamps: Lamp[] = [];
}
