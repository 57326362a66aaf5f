import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ViewGeometry } from '../scene/viewGeometry';
import { colors } from '../ui/theme';
import { cockpitColors } from './palette';
import type { Insets, PanelLayout } from './panelLayout';

const PADDING_PT = 6;
const SWEEP_PT = 52;
const CORNER_PT = 22;

interface CornerProps {
  /** The console that the padding covers, or 0 by 0 for a plain rounded corner. */
  widthPt: number;
  risePt: number;
  side: 'left' | 'right';
}

/** The glareshield's padding, where it sweeps up over a console or into the window's frame. */
function Corner({ widthPt, risePt, side }: CornerProps) {
  const [x, y] = risePt > 0 ? [widthPt + PADDING_PT, risePt + PADDING_PT] : [0, CORNER_PT];
  const edge =
    risePt > 0
      ? `M0 1H${x - 14}q14 0 16 16Q${x + 9} ${y + 1} ${x + SWEEP_PT} ${y + 1}`
      : `M0 1Q4 ${y + 1} ${SWEEP_PT} ${y + 1}`;
  return (
    <View style={[styles.corner, styles[side]]}>
      <Svg width={x + SWEEP_PT} height={y + 2}>
        <Path d={`${edge}v1H0Z`} fill={cockpitColors.glareshield} />
        <Path d={edge} fill="none" stroke={colors.raised} strokeWidth={2} />
      </Svg>
    </View>
  );
}

interface Props {
  view: ViewGeometry;
  layout: PanelLayout;
  insets: Insets;
}

/** The frame around the view. Its roof keeps the status bar readable against a day sky. */
export const Windscreen = memo(function Windscreen({ view, layout, insets }: Props) {
  return (
    <View style={[styles.frame, { height: view.heightPt }]}>
      <View style={[styles.roof, { height: insets.top }]} />
      <View style={styles.sill} />
      {(['left', 'right'] as const).map((side) => (
        <Corner
          key={side}
          side={side}
          widthPt={layout.sidePt + insets[side]}
          risePt={layout.consoleRisePt}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { position: 'absolute', width: '100%', pointerEvents: 'none' },
  roof: { backgroundColor: cockpitColors.glareshield },
  sill: {
    position: 'absolute',
    bottom: -2,
    width: '100%',
    height: 2,
    backgroundColor: colors.raised,
  },
  corner: { position: 'absolute', bottom: -2 },
  left: { left: 0 },
  right: { right: 0, transform: [{ scaleX: -1 }] },
});
