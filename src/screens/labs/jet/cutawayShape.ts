import type { Stages } from '../../../services/labs/jet/jetDesign';
import { clamp, interpolate, lerp, linspace } from '../../../utils/math';

// The upper half of the engine as SVG paths: x runs aft and y is the radius.

export const CUTAWAY = { length: 340, radius: 54 } as const;

/** What one blade row of each kind achieves, which sets how many are drawn. */
const RATIO_PER_ROW = { fan: 1.9, booster: 1.2, compressor: 1.35 };
const ROW_PITCH = 6;

type Part =
  'inlet' | 'fan' | 'booster' | 'compressor' | 'burner' | 'turbine' | 'pipe' | 'nozzle' | 'jet';

interface Segment {
  part: Part;
  rows: number;
  length: number;
  /** The radii of the gas path at the segment's rear, in core radii. */
  hub: number;
  tip: number;
}

interface CutawayShape {
  /** The gas, from cold to hot. */
  bypass: string;
  compressed: string;
  flame: string;
  exhaust: string;
  shaft: string;
  casing: string;
  blades: string;
  streamlines: string;
  summary: string;
}

/** A field that is being typed may hold anything. */
const sane = (value: number, min: number, max: number) => clamp(value || min, min, max);

const rowsFor = (ratio: number, perRow: number) =>
  Math.ceil(Math.log(sane(ratio, 1, 50)) / Math.log(perRow));

function segmentsOf({ fan, compressorRatio, nozzle }: Stages, afterburner: boolean): Segment[] {
  const bladed = (
    part: Part,
    rows: number,
    hub: number,
    tip: number,
    pitch = ROW_PITCH,
  ): Segment => ({ part, rows, length: rows * pitch + 2, hub, tip });
  const plain = (part: Part, length: number, hub: number, tip: number): Segment => ({
    part,
    rows: 0,
    length,
    hub,
    tip,
  });
  const compressorRows = Math.max(1, rowsFor(compressorRatio, RATIO_PER_ROW.compressor));
  const fanTurbineRows = fan ? Math.ceil(sane(fan.bypassRatio, 0.1, 12) / 2) : 0;
  const diverges = nozzle !== 'convergent';
  return [
    plain('inlet', 22, 0.3, 1),
    ...(fan
      ? [
          bladed('fan', Math.max(1, rowsFor(fan.pressureRatio, RATIO_PER_ROW.fan)), 0.35, 1, 12),
          bladed(
            'booster',
            Math.min(8, rowsFor(fan.boosterRatio, RATIO_PER_ROW.booster)),
            0.4,
            0.95,
          ),
        ]
      : []),
    bladed('compressor', compressorRows, lerp(0.4, 0.66, compressorRows / 14), 0.82),
    plain('burner', 8, 0.3, 0.98),
    plain('burner', 16, 0.3, 0.98),
    plain('burner', 8, 0.52, 0.84),
    bladed('turbine', Math.ceil(compressorRows / 6) + fanTurbineRows, 0.38, 1),
    plain('pipe', afterburner ? 52 : 18, 0, 1),
    plain('nozzle', 14, 0, afterburner ? 0.82 : 0.66),
    ...(diverges ? [plain('nozzle', 14, 0, 0.95)] : []),
    plain('jet', afterburner ? 50 : 24, 0, 0.35),
  ];
}

const through = (points: number[][]) => `M${points.map((point) => point.join(',')).join('L')}`;

export function cutawayShape(stages: Stages, afterburner: boolean): CutawayShape {
  const segments = segmentsOf(stages, afterburner);
  const stretch = CUTAWAY.length / segments.reduce((sum, { length }) => sum + length, 0);
  const fanRadius = CUTAWAY.radius;
  const coreRadius =
    (0.8 * fanRadius) / Math.sqrt(1 + 0.7 * sane(stages.fan?.bypassRatio ?? 0, 0, 12));
  const xs = [0];
  for (const { length } of segments) xs.push(xs[xs.length - 1] + length * stretch);
  const hubs = [0, ...segments.map(({ hub }) => hub * coreRadius)];
  const tips = [coreRadius, ...segments.map(({ tip }) => tip * coreRadius)];
  const edge = (radii: number[], from: number, to: number) =>
    xs.slice(from, to + 1).map((x, i) => [x, radii[from + i]]);
  const start = (part: Part) => segments.findIndex((segment) => segment.part === part);
  const gas = (from: number, to: number) =>
    `${through([...edge(tips, from, to), ...edge(hubs, from, to).reverse()])}Z`;

  const [burner, turbine, pipe, jet] = (['burner', 'turbine', 'pipe', 'jet'] as const).map(start);
  const end = segments.length;
  const splitter = stages.fan ? start('booster') : 0;
  const cowl = [
    [0, fanRadius],
    [xs[burner], fanRadius],
    [xs[turbine], lerp(coreRadius, fanRadius, 0.75)],
  ];
  const bypassRadius = lerp(coreRadius, fanRadius, 0.5);
  const blades = segments.flatMap(({ part, rows }, i) =>
    Array.from({ length: rows }, (_, row) => {
      const x = lerp(xs[i], xs[i + 1], (row + 0.5) / rows);
      return `M${x},${interpolate(xs, hubs, x)}V${(part === 'fan' ? fanRadius : interpolate(xs, tips, x)) - 1.5}`;
    }),
  );
  const coreStream = linspace(0, CUTAWAY.length, 60).map((x) => [
    x,
    lerp(interpolate(xs, hubs, x), interpolate(xs, tips, x), 0.5),
  ]);
  const rowsOf = (part: Part) => segments[start(part)].rows;
  return {
    bypass: stages.fan ? `${through([...cowl, ...edge(tips, 0, turbine).reverse()])}Z` : '',
    compressed: gas(0, burner),
    flame: gas(burner, turbine) + (afterburner ? gas(pipe, end) : ''),
    exhaust: gas(turbine, afterburner ? pipe : end),
    shaft: `${through(edge(hubs, 0, pipe + 1))}Z`,
    casing: through(edge(tips, splitter, jet)) + (stages.fan ? through(cowl) : ''),
    blades: blades.join(''),
    streamlines: through(coreStream) + (stages.fan ? `M0,${bypassRadius}H${xs[jet]}` : ''),
    summary:
      `${stages.fan ? 'Turbofan' : 'Turbojet'}${afterburner ? ' with afterburner' : ''}: ` +
      `${rowsOf('compressor')}-stage compressor, ${rowsOf('turbine')}-stage turbine`,
  };
}
