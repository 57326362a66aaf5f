import { M_PER_FT } from '../../utils/units';
import { PARALLEL_RUNWAY_24L, RUNWAY_LENGTH_M, RUNWAY_WIDTH_M } from './runway';
import { APRONS, TAXIWAYS, type GroundPoint } from './taxiways';

export type Finish = 'runway' | 'shoulder' | 'taxiway' | 'apron' | 'gravel' | 'white' | 'yellow';

/** A straight band of pavement or paint. */
export interface Strip {
  finish: Finish;
  from: GroundPoint;
  to: GroundPoint;
  widthM: number;
}

const SHOULDER_M = 7.5;
const BLAST_PAD_M = 60;

/** Bands along a line. Each runs on past a bend, so that the outside of the bend is closed. */
const along = (finish: Finish, widthM: number, line: GroundPoint[]): Strip[] =>
  line.slice(1).map(([toXM, toYM], i) => {
    const [fromXM, fromYM] = line[i];
    const overlap = line.length > 2 ? (0.3 * widthM) / Math.hypot(toXM - fromXM, toYM - fromYM) : 0;
    const [dxM, dyM] = [(toXM - fromXM) * overlap, (toYM - fromYM) * overlap];
    return { finish, widthM, from: [fromXM - dxM, fromYM - dyM], to: [toXM + dxM, toYM + dyM] };
  });

const lengthwise = (finish: Finish, fromXM: number, toXM: number, yM: number, widthM: number) =>
  ({ finish, from: [fromXM, yM], to: [toXM, yM], widthM }) satisfies Strip;

const paintFt = (startFt: number, lengthFt: number, centreFt: number, widthFt: number): Strip => {
  const [fromXM, toXM, yM, widthM] = [startFt, startFt + lengthFt, centreFt, widthFt].map(
    (valueFt) => valueFt * M_PER_FT,
  );
  return lengthwise('white', fromXM, toXM, yM, widthM);
};

/** `count` stripes on each side, the innermost with its inner edge at `innerFt`. */
function stripes(
  count: number,
  at: Record<'startFt' | 'lengthFt' | 'innerFt' | 'widthFt' | 'gapFt', number>,
) {
  return Array.from(
    { length: count },
    (_, i) => at.innerFt + at.widthFt / 2 + i * (at.widthFt + at.gapFt),
  )
    .flatMap((centreFt) => [-centreFt, centreFt])
    .map((centreFt) => paintFt(at.startFt, at.lengthFt, centreFt, at.widthFt));
}

/** Strokes 5 ft wide, as [feet up the figure, feet across it], in a box 60 ft by 20 ft. */
// prettier-ignore
const FIGURES: Record<string, GroundPoint[][]> = {
  2: [[[48, 2.5], [57, 4], [57, 16], [50, 17.5], [38, 17.5], [13, 2.5], [3, 2.5], [3, 18.5]]],
  4: [[[59, 10], [17, 1], [17, 22]], [[0, 16.5], [42, 16.5]]],
  R: [[[1, 2.5], [57, 2.5], [57, 16], [52, 17.5], [36, 17.5], [31, 16], [31, 3]], [[31, 9], [0, 18]]],
  L: [[[59, 2.5], [3, 2.5], [3, 18.5]]],
};

const figure = (name: string, startFt: number, leftFt: number) =>
  FIGURES[name].flatMap((stroke) =>
    along(
      'white',
      5 * M_PER_FT,
      stroke.map(([upFt, acrossFt]) => [
        (startFt + upFt) * M_PER_FT,
        (leftFt + acrossFt) * M_PER_FT,
      ]),
    ),
  );

/** The US markings of a precision runway, for one end. */
function endMarkings(): Strip[] {
  const touchdownBars = [3, 0, 2, 2, 1, 1].flatMap((count, i) =>
    stripes(count, { startFt: 520 + 500 * i, lengthFt: 75, innerFt: 36, widthFt: 6, gapFt: 5 }),
  );
  return [
    paintFt(0, 10, 0, RUNWAY_WIDTH_M / M_PER_FT),
    ...stripes(8, { startFt: 20, lengthFt: 150, innerFt: 5.75, widthFt: 5.75, gapFt: 5.75 }),
    ...stripes(1, { startFt: 1020, lengthFt: 150, innerFt: 36, widthFt: 30, gapFt: 0 }),
    ...touchdownBars,
  ];
}

const chevrons = () =>
  [0, 30].flatMap((backM) =>
    [-1, 1].flatMap((side) =>
      along('yellow', 0.9, [
        [-2 - backM, 0],
        [-30 - backM, 28 * side],
      ]),
    ),
  );

const moved = (strips: Strip[], move: (point: GroundPoint) => GroundPoint) =>
  strips.map((strip) => ({ ...strip, from: move(strip.from), to: move(strip.to) }));

function runway(lengthM: number, side: 'L' | 'R'): Strip[] {
  const lengthFt = lengthM / M_PER_FT;
  const centreline = Array.from({ length: Math.floor((lengthFt - 700) / 200) }, (_, i) =>
    paintFt(390 + 200 * i, 120, 0, 3),
  );
  return [
    lengthwise('runway', 0, lengthM, 0, RUNWAY_WIDTH_M),
    ...stripes(1, { startFt: 0, lengthFt, innerFt: 96.5, widthFt: 3, gapFt: 0 }),
    ...centreline,
    ...chevrons(),
    ...endMarkings(),
    ...moved(endMarkings(), ([xM, yM]) => [lengthM - xM, yM]),
    ...figure(side, 210, -10),
    ...figure('2', 290, -27.5),
    ...figure('4', 290, 5),
  ];
}

const shoulders = (lengthM: number) => [
  lengthwise('shoulder', -BLAST_PAD_M, lengthM + BLAST_PAD_M, 0, RUNWAY_WIDTH_M + 2 * SHOULDER_M),
];

/** Everything paved or painted on the airfield, from the bottom layer to the top. */
export function pavementStrips(): Strip[] {
  const { thresholdXM, centreYM, lengthM } = PARALLEL_RUNWAY_24L;
  const on24L = (strips: Strip[]) => moved(strips, ([xM, yM]) => [xM + thresholdXM, yM + centreYM]);
  return [
    // The service track beside the approach lights stops on each side of the highway.
    lengthwise('gravel', -495, -BLAST_PAD_M, 19, 2.5),
    lengthwise('gravel', -740, -580, 19, 2.5),
    ...shoulders(RUNWAY_LENGTH_M),
    ...on24L(shoulders(lengthM)),
    ...TAXIWAYS.flatMap(({ widthM, centreline }) => along('shoulder', widthM + 12, centreline)),
    ...APRONS.flatMap(({ widthM, centreline }) => along('apron', widthM, centreline)),
    ...TAXIWAYS.flatMap(({ widthM, centreline }) => along('taxiway', widthM, centreline)),
    ...runway(RUNWAY_LENGTH_M, 'R'),
    ...on24L(runway(lengthM, 'L')),
    ...TAXIWAYS.flatMap(({ centreline }) => along('yellow', 0.3, centreline)),
  ];
}
