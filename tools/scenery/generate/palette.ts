/** Surface colours are reflectances in sRGB, 0-255. Lamp colours are sRGB too. */
export type Rgb = [number, number, number];

const rgb = (hex: string): Rgb => [
  parseInt(hex.slice(0, 2), 16),
  parseInt(hex.slice(2, 4), 16),
  parseInt(hex.slice(4), 16),
];

/** A colour that is listed twice is picked twice as often. */
const choices = (list: string) => list.split(' ').map(rgb);

export const shaded = ([red, green, blue]: Rgb, gain: number): Rgb => [
  red * gain,
  green * gain,
  blue * gain,
];

// Mid November: the leaves are down, lawns are still green and rough grass has turned to straw.
/** Lawns, drives, sheds and pools together. */
export const GARDENS = choices('595a4c 5d5c50 55584a 605d53');
export const STREET = rgb('606062');
export const HIGHWAY = rgb('727273');
export const CONCRETE = rgb('93908a');
export const ROAD_PAINT = rgb('c8c8c2');
export const BALLAST = rgb('5c544e');
export const WATER = rgb('2b302e');
export const AIRFIELD_GRASS = rgb('66644a');
export const ROUGH_GRASS = choices('756d54 6c664e 7b7259 61604a 69604e');
export const LAWNS = choices('565d42 5b5f46 605f4a 535a43 64614c');
export const LEAF_LITTER = choices('4f473e 4a433c 544b40 47433a');
export const FIELDS = choices('8a7c5a 95865f 7d7052 54483c 4a4036 5e5244 5c683e 6b6c46 85775a');
export const YARDS = choices('58585a 505053 646362 6e6c69 4a4a4d 7b7872');
export const BRICK = choices('7d6355 725850 8b7767 a4957f 8d8880 aea89b 6e584c b8b4aa');
export const CLADDING = choices('b4b2ac 9c9c9a c9c7c0 a3957f 7f685b 7b8086 d2d2ce 8f8a80 656f7a');
export const CURTAIN_WALL = choices('66747f 8d9296 4d565e a5a198 7f7468 b0b2b2');
export const SHINGLES = choices('48484a 3c3c3f 58585a 5c5048 6c6b6a 4f453f 654a42 7a7977');
export const FLAT_ROOFS = choices(
  '747474 81807e 666667 8c8b89 555557 b2b3b3 6f6c68 9c9c9a 7a7875 5e5e5f bcbebf 4c4d50',
);
export const CAR_PAINT = choices('d8d8d8 d8d8d8 26262a 26262a 9a9ca0 64666a 8c2624 2c4068');
export const WHITE_PAINT = rgb('dadad8');
export const COPPER = rgb('5f8878');
export const BARE_TWIGS = choices('57514c 504b48 5c554e 4a4643 605a54');
export const LATE_LEAVES = choices('7c6c40 6c5238 624c3a 6e6a44 5c553c');
export const NEEDLES = choices('303b30 364032 2e3833');

export const SODIUM = rgb('ffa548');
export const WARM_LED = rgb('ffd9a8');
export const COOL_LED = rgb('f2f4ff');
export const TAIL_LAMP = rgb('ff2a14');
export const SIGNS = choices('ff3020 30ff90 ff3020 5080ff ffffff');
