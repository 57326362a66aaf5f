// Draws the app icon for both systems: npx tsx tools/phone/drawIcon.ts
import sharp from 'sharp';
import { colors } from '../../src/components/ui/theme';

/** Android's adaptive icon is 108 units square and shows the middle 72. */
const CENTRE = 54;
const HORIZON = 37;

/** A point `across` runway half-widths right of the centreline and `depth` units below the horizon. */
const at = (across: number, depth: number) => [CENTRE + across * depth * 0.85, HORIZON + depth];

function lamp(across: number, depth: number, fill: string): string {
  const [x, y] = at(across, depth);
  return `<circle cx="${x}" cy="${y}" r="${0.5 + depth * 0.05}" fill="${fill}"/>`;
}

function strip(halfWidth: number, far: number, near: number, fill: string): string {
  const corners = [
    at(-halfWidth, far),
    at(halfWidth, far),
    at(halfWidth, near),
    at(-halfWidth, near),
  ];
  return `<polygon points="${corners.join(' ')}" fill="${fill}"/>`;
}

const BAR = [-1, -2 / 3, -1 / 3, 0, 1 / 3, 2 / 3, 1];
const view = [
  `<rect y="${HORIZON - 1.2}" width="108" height="1.2" fill="${colors.accent}"/>`,
  strip(1, 3, 24, colors.line),
  ...[5, 9, 15].map((far) => strip(0.07, far, far * 1.35, colors.text)),
  ...[4, 7, 11, 16.5].flatMap((depth) => [-1, 1].map((side) => lamp(side, depth, colors.text))),
  ...BAR.map((across) => lamp(across, 24, colors.good)),
  ...[31, 40].flatMap((depth) =>
    [-0.2, 0, 0.2].map((across) => lamp(across, depth, colors.accent)),
  ),
].join('');

const draw = (viewBox: string, px: number) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" width="${px}" height="${px}">${view}</svg>`,
    ),
  );

void draw('0 0 108 108', 432).toFile(
  'android/app/src/main/res/drawable-xxxhdpi/ic_launcher_foreground.png',
);
// The App Store refuses an icon with an alpha channel.
void draw('20 20 68 68', 1024)
  .flatten({ background: colors.ground })
  .toFile('ios/FlightSim/Images.xcassets/AppIcon.appiconset/icon.png');
