import { createCanvas, type SKRSContext2D } from '@napi-rs/canvas';
import {
  FACADE_WINDOWS,
  FILES,
  TREE_KINDS,
  type TreeKind,
} from '../../../src/services/airport/scenery/format';
import { moved, type Pose } from '../geometry';
import { cssColour } from './Painter';
import { Dice } from './plan';

const GRAIN_PX = 512;
const WINDOW_PX = 16;
const CROWN_PX = 256;

/** Tufts and worn spots around mid grey. It tiles, and is laid over the ground at several scales. */
function drawGrain(dice: Dice): Buffer {
  const canvas = createCanvas(GRAIN_PX, GRAIN_PX);
  const context = canvas.getContext('2d');
  context.fillStyle = cssColour([128, 128, 128]);
  context.fillRect(0, 0, GRAIN_PX, GRAIN_PX);
  for (const radiusPx of [48, 24, 12, 6, 3, 1.5]) {
    for (let i = 0; i < (0.9 * GRAIN_PX ** 2) / radiusPx ** 2; i++) {
      const [x, y] = [dice.range(0, GRAIN_PX), dice.range(0, GRAIN_PX)];
      const level = dice.range(20, 236);
      const straw = dice.range(-20, 20);
      const shape = [
        radiusPx * dice.range(0.5, 1.3),
        radiusPx * dice.range(0.4, 1),
        dice.range(0, Math.PI),
      ] as const;
      const copies = (at: number) =>
        [at - GRAIN_PX, at, at + GRAIN_PX].filter(
          (copy) => Math.abs(copy - GRAIN_PX / 2) < GRAIN_PX / 2 + shape[0] + shape[1],
        );
      context.fillStyle = cssColour(
        [level + straw, level, level + straw / 3],
        radiusPx > 10 ? 0.11 : 0.17,
      );
      for (const copyX of copies(x)) {
        for (const copyY of copies(y)) {
          context.beginPath();
          context.ellipse(copyX, copyY, ...shape, 0, 2 * Math.PI);
          context.fill();
        }
      }
    }
  }
  return canvas.encodeSync('webp', 70);
}

/** Red is glass, and green is how brightly it is lit at night. */
function drawFacades(dice: Dice): Buffer {
  const canvas = createCanvas(FACADE_WINDOWS * WINDOW_PX, FACADE_WINDOWS * WINDOW_PX);
  const context = canvas.getContext('2d');
  context.fillRect(0, 0, canvas.width, canvas.height);
  for (let storey = 0; storey < FACADE_WINDOWS; storey++) {
    const litShare = dice.range(0.05, 0.5);
    for (let bay = 0; bay < FACADE_WINDOWS; bay++) {
      context.fillStyle = cssColour([
        dice.range(190, 255),
        dice.chance(litShare) ? dice.range(70, 255) : 0,
        0,
      ]);
      context.fillRect(bay * WINDOW_PX + 2, storey * WINDOW_PX + 5, WINDOW_PX - 4, WINDOW_PX / 2);
    }
  }
  return canvas.encodeSync('png');
}

function drawBranch(
  context: SKRSContext2D,
  dice: Dice,
  from: Pose,
  lengthPx: number,
  kind: TreeKind,
): void {
  const { at } = moved(from, lengthPx, 0);
  context.lineWidth = Math.max(0.5, lengthPx ** 1.5 / 55);
  context.strokeStyle = cssColour([255, lengthPx > 20 ? 110 : 200, 0]);
  context.beginPath();
  context.moveTo(...from.at);
  context.lineTo(...at);
  context.stroke();
  if (lengthPx > 7) {
    const spreadRad = kind === 'slender' ? 0.36 : 0.66;
    for (const turn of [-1, 0, 1]) {
      const yawRad = from.yawRad + spreadRad * (turn + dice.range(-0.45, 0.45));
      drawBranch(context, dice, { at, yawRad }, lengthPx * dice.range(0.58, 0.79), kind);
    }
  } else if (kind === 'leafy') {
    context.fillStyle = cssColour([255, dice.range(150, 255) - 0.3 * at[1], 0]);
    context.fillRect(at[0] + dice.range(-8, 4), at[1] + dice.range(-4, 10), 4, 4);
  }
}

function drawConifer(context: SKRSContext2D, dice: Dice): void {
  context.lineWidth = 3;
  for (let i = 0; i < 700; i++) {
    const y = dice.range(10, CROWN_PX - 26);
    const reachPx = 0.27 * y * dice.range(-1, 1);
    context.strokeStyle = cssColour([255, dice.range(120, 255), 0]);
    context.beginPath();
    context.moveTo(0, y);
    context.lineTo(reachPx, y + 6 + 0.3 * Math.abs(reachPx));
    context.stroke();
  }
}

/** One square for each kind of tree. Red is how much it covers, and green that times its lightness. */
function drawCrowns(dice: Dice): Buffer {
  const canvas = createCanvas(TREE_KINDS.length * CROWN_PX, CROWN_PX);
  const context = canvas.getContext('2d');
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.translate(CROWN_PX / 2, 0);
  for (const kind of TREE_KINDS) {
    if (kind === 'conifer') drawConifer(context, dice);
    else
      drawBranch(context, dice, { at: [0, CROWN_PX], yawRad: -Math.PI / 2 }, 0.29 * CROWN_PX, kind);
    context.translate(CROWN_PX, 0);
  }
  return canvas.encodeSync('png');
}

export function drawDetailPictures(): [name: string, content: Buffer][] {
  const dice = new Dice();
  return [
    [FILES.grain, drawGrain(dice)],
    [FILES.facades, drawFacades(dice)],
    [FILES.crowns, drawCrowns(dice)],
  ];
}
