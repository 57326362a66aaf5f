import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { cockpitColors } from '../instruments/palette';

interface Props {
  /** An SVG path in points, from the parent's top left corner. */
  path: string;
  /** How far the path reaches sideways and up or down, which sizes its bitmap. */
  reachPt: [x: number, y: number];
  bold?: boolean;
}

const MARGIN_PT = 3;

export function Stroke({ path, reachPt, bold }: Props) {
  const [x, y] = reachPt.map((reach) => reach + MARGIN_PT);
  const widthPt = bold ? 2 : 1.3;
  return (
    <Svg
      width={2 * x}
      height={2 * y}
      viewBox={`${-x} ${-y} ${2 * x} ${2 * y}`}
      style={[hudStyles.anchor, { left: -x, top: -y, width: 2 * x, height: 2 * y }]}
    >
      <Path
        d={path}
        fill="none"
        stroke={cockpitColors.hudOutline}
        strokeWidth={widthPt + 1.8}
        strokeLinecap="round"
      />
      <Path d={path} fill="none" stroke={cockpitColors.hud} strokeWidth={widthPt} />
    </Svg>
  );
}

export const LINE_PT = 16;

export const hudStyles = StyleSheet.create({
  /** A point that symbols are drawn around. */
  anchor: { position: 'absolute', width: 0, height: 0 },
  text: {
    position: 'absolute',
    fontSize: 12,
    lineHeight: LINE_PT,
    color: cockpitColors.hud,
    textShadowColor: '#001606',
    textShadowRadius: 3,
    textShadowOffset: { width: 0, height: 0.5 },
  },
  /** For the figures that a pilot reads in fog. */
  backed: { backgroundColor: cockpitColors.hudOutline, borderRadius: 2 },
});

/** A line of text centred on a point. */
export const textAt = (xPt: number, yPt: number, widthPt: number) => [
  hudStyles.text,
  { left: xPt - widthPt / 2, top: yPt - LINE_PT / 2, width: widthPt },
];
