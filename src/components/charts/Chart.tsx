import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { withUnit } from '../../utils/unitLabel';
import { Text } from '../ui/Text';
import { colors, RADIUS, space } from '../ui/theme';
import { ChartAxes } from './ChartAxes';
import { layChart, type Axis, type Series } from './chartLayout';
import { ChartSeries, Swatch } from './ChartSeries';

interface Props {
  /** The heading, and the drawing's accessible name. */
  title: string;
  x: Axis;
  y: Axis;
  series: readonly Series[];
  /** One unit is as long on both axes, as an outline needs. */
  equalScale?: boolean;
  heightPt?: number;
}

const colorOf = (index: number) => colors.series[index % colors.series.length];

export function Chart(props: Props) {
  const { title, x, y, series, heightPt = 230 } = props;
  const [width, setWidth] = useState(0);
  const layout = width > 0 && layChart(props, width, heightPt);
  const legend = series.flatMap((one, i) =>
    one.name && one.points.length > 0 ? (
      <View key={i} style={styles.entry}>
        <Svg width={20} height={12}>
          <Swatch series={one} color={colorOf(i)} />
        </Svg>
        <Text variant="caption">{one.name}</Text>
      </View>
    ) : (
      []
    ),
  );
  return (
    <View style={styles.card}>
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      <View
        accessible
        role="img"
        aria-label={title}
        style={{ height: heightPt }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {layout && (
          <Svg width={width} height={heightPt}>
            <ChartAxes
              layout={layout}
              xTitle={withUnit(x.label, x.unit)}
              yTitle={withUnit(y.label, y.unit)}
            />
            {series.map((one, i) => (
              <ChartSeries key={i} series={one} color={colorOf(i)} layout={layout} />
            ))}
          </Svg>
        )}
      </View>
      {legend.length > 0 && <View style={styles.legend}>{legend}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.s, borderRadius: RADIUS, backgroundColor: colors.panel },
  title: { paddingHorizontal: space.m },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.m,
    paddingHorizontal: space.m,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
