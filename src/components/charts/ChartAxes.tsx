import { G, Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts } from '../ui/theme';
import type { ChartLayout } from './chartLayout';

interface Props {
  layout: ChartLayout;
  xTitle: string;
  yTitle: string;
}

const TICK_FONT = { fontFamily: fonts.mono, fontSize: 11, fill: colors.muted };
const TITLE_FONT = { fontFamily: fonts.regular, fontSize: 13, fill: colors.muted };

export function ChartAxes({ layout, xTitle, yTitle }: Props) {
  const { left, right, top, bottom, x, y } = layout;
  const grid = [
    ...x.ticks.map(({ at }) => `M${at},${top}V${bottom}`),
    ...y.ticks.map(({ at }) => `M${left},${at}H${right}`),
  ];
  return (
    <G>
      <Path d={grid.join('')} stroke={colors.raised} />
      <Path d={`M${left},${top}V${bottom}H${right}`} stroke={colors.line} fill="none" />
      {x.ticks.map(({ at, text }) => (
        <SvgText key={at} x={at} y={bottom + 15} textAnchor="middle" {...TICK_FONT}>
          {text}
        </SvgText>
      ))}
      {y.ticks.map(({ at, text }) => (
        <SvgText key={at} x={left - 5} y={at + 4} textAnchor="end" {...TICK_FONT}>
          {text}
        </SvgText>
      ))}
      <SvgText x={(left + right) / 2} y={bottom + 33} textAnchor="middle" {...TITLE_FONT}>
        {xTitle}
      </SvgText>
      <SvgText
        transform={`translate(15 ${(top + bottom) / 2}) rotate(-90)`}
        textAnchor="middle"
        {...TITLE_FONT}
      >
        {yTitle}
      </SvgText>
    </G>
  );
}
