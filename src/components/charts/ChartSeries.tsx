import { line } from 'd3-shape';
import { G, Path, Text as SvgText } from 'react-native-svg';
import { fonts } from '../ui/theme';
import type { ChartLayout, ChartPoint, Series } from './chartLayout';

const MARKERS = {
  dot: (x: number, y: number) => `M${x - 2},${y}a2,2 0 1 0 4,0a2,2 0 1 0 -4,0`,
  cross: (x: number, y: number) => `M${x - 4},${y - 4}l8,8m0,-8l-8,8`,
};

const strokeOf = ({ dashed }: Series, color: string) =>
  ({
    stroke: color,
    strokeWidth: 2,
    strokeLinejoin: 'round',
    strokeLinecap: 'round',
    strokeDasharray: dashed ? '4 5' : undefined,
    fill: 'none',
  }) as const;

interface Props {
  series: Series;
  color: string;
}

/** The sample in the legend, centred on (10, 6). */
export function Swatch({ series, color }: Props) {
  const path = series.marker ? MARKERS[series.marker](10, 6) : 'M1,6H19';
  return <Path d={path} {...strokeOf(series, color)} />;
}

export function ChartSeries({ series, color, layout }: Props & { layout: ChartLayout }) {
  const { points, marker } = series;
  const xOf = ({ x }: ChartPoint) => layout.x.place(x);
  const yOf = ({ y }: ChartPoint) => (Number.isFinite(y) ? layout.y.place(y) : layout.bottom);
  const curve = line(xOf, yOf)
    .defined(({ x, y }) => Number.isFinite(x + y))
    .digits(1);
  const marked = points.filter(({ x, label }) => Number.isFinite(x) && (marker || label));
  const marks = marked.map((point) => MARKERS[marker ?? 'dot'](xOf(point), yOf(point)));
  const middle = (layout.left + layout.right) / 2;
  return (
    <G>
      {!marker && <Path d={curve(points) ?? ''} {...strokeOf(series, color)} />}
      {marks.length > 0 && <Path d={marks.join('')} stroke={color} strokeWidth={2} fill={color} />}
      {marked.map((point, i) =>
        point.label ? (
          <SvgText
            key={i}
            x={xOf(point) + (xOf(point) > middle ? -6 : 6)}
            y={yOf(point) - 5}
            textAnchor={xOf(point) > middle ? 'end' : 'start'}
            fontFamily={fonts.regular}
            fontSize={12}
            fill={color}
          >
            {point.label}
          </SvgText>
        ) : null,
      )}
    </G>
  );
}
