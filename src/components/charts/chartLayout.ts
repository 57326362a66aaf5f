import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { scaleOf, type Unit } from '../../utils/unitLabel';

export interface Axis {
  label: string;
  /** With a display unit, the points are in SI and the axis converts them. */
  unit?: Unit;
  /** Values that the axis spans whatever the points are, such as `[0]`. */
  include?: number[];
  /** Values grow downwards or leftwards, as for Cp. */
  inverted?: boolean;
}

export interface ChartPoint {
  x: number;
  /** NaN leaves a gap in a line, and puts a marker on the foot of the plot. */
  y: number;
  /** Marks the point with a dot and these words. */
  label?: string;
}

export interface Series {
  /** Its entry in the legend. */
  name?: string;
  points: readonly ChartPoint[];
  /** Draws each point alone in place of a line. */
  marker?: 'dot' | 'cross';
  dashed?: boolean;
}

interface AxisLayout {
  /** From a point's value to its place in the drawing. */
  place(value: number): number;
  ticks: { at: number; text: string }[];
}

export interface ChartLayout {
  left: number;
  right: number;
  top: number;
  bottom: number;
  x: AxisLayout;
  y: AxisLayout;
}

const TICK_CHARACTER_PT = 6.7;
const MARGIN_PT = { left: 26, right: 16, top: 14, bottom: 40 };
const TICK_SPACING_PT = { x: 64, y: 40 };

type Scale = ScaleLinear<number, number>;

function fitScale(axis: Axis, values: number[]): Scale {
  let [low, high] = [Infinity, -Infinity];
  for (const value of [...values, ...(axis.include ?? [])]) {
    if (!Number.isFinite(value)) continue;
    low = Math.min(low, value / scaleOf(axis.unit));
    high = Math.max(high, value / scaleOf(axis.unit));
  }
  if (low > high) return scaleLinear();
  // Rounding noise on a constant is not worth an axis.
  const pad = high - low > 1e-6 * Math.abs(high) ? 0 : Math.abs(high) / 10 || 1;
  return scaleLinear().domain([low - pad, high + pad]);
}

/** Widens a scale about its middle until `lengthPt` holds `perPt` units in each point. */
function widen(scale: Scale, lengthPt: number, perPt: number): void {
  const [low, high] = scale.domain();
  scale.domain([(low + high - perPt * lengthPt) / 2, (low + high + perPt * lengthPt) / 2]);
}

const spanOf = (scale: Scale) => scale.domain()[1] - scale.domain()[0];
const tickTexts = (scale: Scale, count: number) =>
  scale.ticks(count).map(scale.tickFormat(count, 'f'));

function layAxis(axis: Axis, scale: Scale, count: number, from: number, to: number): AxisLayout {
  scale.range(axis.inverted ? [to, from] : [from, to]);
  const texts = tickTexts(scale, count);
  return {
    place: (value) => scale(value / scaleOf(axis.unit)),
    ticks: scale.ticks(count).map((value, i) => ({ at: scale(value), text: texts[i] })),
  };
}

export function layChart(
  chart: { x: Axis; y: Axis; series: readonly Series[]; equalScale?: boolean },
  width: number,
  height: number,
): ChartLayout {
  const points = chart.series.flatMap((series) => series.points);
  const [top, bottom, right] = [MARGIN_PT.top, height - MARGIN_PT.bottom, width - MARGIN_PT.right];
  const yCount = Math.max(2, (bottom - top) / TICK_SPACING_PT.y);
  const xCount = Math.max(2, (right - 2 * MARGIN_PT.left) / TICK_SPACING_PT.x);
  const yScale = fitScale(
    chart.y,
    points.map(({ y }) => y),
  ).nice(2 * yCount);
  const xScale = fitScale(
    chart.x,
    points.map(({ x }) => x),
  );
  const widest = Math.max(4, ...tickTexts(yScale, yCount).map((text) => text.length));
  const left = MARGIN_PT.left + widest * TICK_CHARACTER_PT;
  if (chart.equalScale) {
    const perPt = 1.04 * Math.max(spanOf(xScale) / (right - left), spanOf(yScale) / (bottom - top));
    widen(xScale, right - left, perPt);
    widen(yScale, bottom - top, perPt);
  } else xScale.nice(2 * xCount);
  const x = layAxis(chart.x, xScale, xCount, left, right);
  return { left, right, top, bottom, x, y: layAxis(chart.y, yScale, yCount, bottom, top) };
}
