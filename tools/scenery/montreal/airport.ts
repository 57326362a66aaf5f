import {
  AIRFIELD_GRASS,
  CLADDING,
  CONCRETE,
  COOL_LED,
  CURTAIN_WALL,
  FIELDS,
  FLAT_ROOFS,
  LAWNS,
  ROUGH_GRASS,
  shaded,
  SODIUM,
  STREET,
  WHITE_PAINT,
  YARDS,
} from '../generate/palette';
import type { Box, Plan } from '../generate/plan';
import { Site } from '../generate/site';
import {
  between,
  distanceM,
  moved,
  points,
  rectangle,
  ribbon,
  rounded,
  stationsAlong,
  yawToward,
  type Point,
  type Pose,
} from '../geometry';

// The tower and the tips of the piers are from OpenStreetMap. The rest is approximate.

const FIELD = points('-490,-1880 2600,-1880 3750,-1200 3950,-300 3950,330 -490,330');
/** Kept clear under the approach lights, and around the threshold of 24L. */
const CLEARWAYS = [
  points('-930,-130 -490,-170 -490,170 -800,130'),
  points('-1300,-1800 -490,-1880 -490,-1380 -1300,-1430'),
];
const PERIMETER_ROAD = rounded(
  points('-470,-1300 -470,200 -470,305 -350,305 3800,305 3925,305 3925,150 3925,-300'),
);

const SWATH_M = 7;

const TERMINAL: Point = [2930, -1110];
const PIER_TIPS = points('3109,-508 3378,-1003 2440,-1355');
const TOWER: Point = [2899, -1011];
/** Rows of hangars and freight sheds, with their heights. */
const HANGAR_ROWS = [
  { row: points('260,-480 260,-1300'), heightM: 17 },
  { row: points('480,-520 1500,-520'), heightM: 22 },
  { row: points('520,-800 1500,-860'), heightM: 27 },
  { row: points('500,-1200 1500,-1200'), heightM: 14 },
];

function box(pose: Pose, [lengthM, widthM, heightM]: number[], look: Partial<Box> = {}): Box {
  return {
    ...pose,
    lengthM,
    widthM,
    heightM,
    wall: WHITE_PAINT,
    roof: WHITE_PAINT,
    glazing: 0,
    ...look,
  };
}

function airliner(pose: Pose, fin: Box['wall']): Box[] {
  const wing = (side: number) =>
    box({ at: moved(pose, -3, 9 * side).at, yawRad: pose.yawRad + 0.4 * side }, [4.5, 18, 0.6], {
      raisedM: 2.4,
    });
  return [
    box(pose, [40, 4, 4], { raisedM: 1.8 }),
    wing(-1),
    wing(1),
    box(moved(pose, -17, 0), [5, 0.6, 6.5], { raisedM: 5.8, wall: fin, roof: fin }),
  ];
}

function buildTerminal(plan: Plan): void {
  const glass = { wall: CURTAIN_WALL[1], roof: FLAT_ROOFS[3], glazing: 1 };
  const main = { at: TERMINAL, yawRad: 0.55 };
  const tower = { at: TOWER, yawRad: main.yawRad };
  plan.landmarks.push(
    box(main, [420, 110, 22], glass),
    box(moved(main, 120, -110), [130, 26, 38], glass),
    box(moved(main, -60, -170), [260, 100, 14], { wall: CONCRETE, roof: CONCRETE, glazing: 0.6 }),
    box(tower, [9, 9, 48], { wall: CONCRETE }),
    box(tower, [15, 15, 6], { raisedM: 48, wall: CURTAIN_WALL[2], glazing: 1 }),
    box(tower, [17, 17, 1.5], { raisedM: 54 }),
  );
  for (const tip of PIER_TIPS) {
    const pier = { at: between(TERMINAL, tip, 0.5), yawRad: yawToward(TERMINAL, tip) };
    plan.landmarks.push(box(pier, [distanceM(TERMINAL, tip), 32, 13], glass));
    for (const gate of stationsAlong([between(TERMINAL, tip, 0.4), tip], 58)) {
      for (const side of [-1, 1]) {
        const stand = {
          at: moved(gate, 0, 44 * side).at,
          yawRad: gate.yawRad - (side * Math.PI) / 2,
        };
        const fin = plan.dice.pick<Box['wall']>([
          [30, 30, 34],
          [30, 30, 34],
          [40, 90, 150],
          [170, 40, 40],
        ]);
        if (plan.dice.chance(0.7)) plan.landmarks.push(...airliner(stand, fin));
        plan.lamps.push({
          at: moved(gate, 29, 26 * side).at,
          heightM: 25,
          colour: SODIUM,
          lumens: 90_000,
          candela: 1500,
        });
      }
    }
  }
}

function buildHangars(plan: Plan, site: Site): void {
  const { dice } = plan;
  for (const { row, heightM } of HANGAR_ROWS) {
    site.paint(ribbon(row, 190), dice.pick(YARDS), 'builtUp');
    for (const pose of stationsAlong(row, 165)) {
      const size = [dice.range(80, 140), dice.range(60, 95), heightM * dice.range(0.65, 1.1)];
      plan.landmarks.push(
        box(pose, size, { wall: dice.pick(CLADDING), roof: dice.pick(FLAT_ROOFS), glazing: 0.2 }),
      );
      for (const at of rectangle(pose, size[0] + 20, size[1] + 30)) {
        plan.lamps.push({
          at,
          heightM: 14,
          colour: dice.pick([SODIUM, COOL_LED]),
          lumens: 30_000,
          candela: 500,
        });
      }
    }
  }
}

/** The grass and the buildings. The scene lays the pavement over them. */
export function buildAirport(plan: Plan): void {
  const site = new Site(plan);
  const { dice } = plan;
  for (const area of [FIELD, ...CLEARWAYS]) site.paint(area, AIRFIELD_GRASS, 'open');
  for (const area of [FIELD, ...CLEARWAYS]) {
    for (const at of site.scatter(area, 170))
      site.stain(at, 90, dice.pick(dice.pick([ROUGH_GRASS, FIELDS, LAWNS])));
    for (const at of site.scatter(area, 30)) {
      site.stain(at, 6 + 60 * dice.next() ** 4, dice.pick(dice.chance(0.5) ? ROUGH_GRASS : LAWNS));
    }
  }
  // Mowers leave stripes along the runway, and ditches drain it.
  for (let yM = -212; yM < 290; yM += 2 * SWATH_M) {
    plan.patches.push({
      outline: ribbon(
        [
          [-440, yM],
          [3700, yM],
        ],
        SWATH_M,
      ),
      colour: dice.pick(ROUGH_GRASS),
      opacity: 0.25,
    });
  }
  for (const yM of [-128, 150])
    site.paint(
      ribbon(
        [
          [-300, yM],
          [3300, yM],
        ],
        5,
      ),
      shaded(LAWNS[3], 0.9),
    );
  site.paint(ribbon(PERIMETER_ROAD, 6), STREET);

  site.paint(points('2600,-1500 3100,-1600 3560,-1300 3400,-1060 2930,-1110'), YARDS[0], 'builtUp');
  buildHangars(plan, site);
  buildTerminal(plan);
}
