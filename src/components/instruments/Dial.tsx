import { createContext, useContext, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { colors, fonts } from '../ui/theme';
import { circlePath, onDial, ticksPath } from './drawing';
import { LiveText, Moving } from './live';
import { cockpitColors } from './palette';
import type { Reading } from './readings';

/** Points in one unit of a dial's drawing, which is 100 units across with 0 at the centre. */
const ScaleContext = createContext(1);
export const useDialScale = () => useContext(ScaleContext);

const SCREWS = [-42, 42]
  .flatMap((x) => [-42, 42].map((y) => `${circlePath(x, y, 3.2)}m1 2l4.4-4`))
  .join('');

export interface DialProps {
  sizePt: number;
}

export function Dial({ sizePt, name, children }: PropsWithChildren<DialProps & { name: string }>) {
  return (
    <View role="img" aria-label={name} style={[styles.plate, { width: sizePt, height: sizePt }]}>
      <ScaleContext value={sizePt / 100}>
        <View style={styles.face}>{children}</View>
        <Layer>
          <Path
            d={SCREWS}
            fill={cockpitColors.bezel}
            stroke={cockpitColors.face}
            strokeWidth={0.8}
          />
          <Circle r={48.4} fill="none" stroke={cockpitColors.bezel} strokeWidth={3} />
          <Circle r={46.9} fill="none" stroke={cockpitColors.face} strokeWidth={0.8} />
        </Layer>
      </ScaleContext>
    </View>
  );
}

export function Layer({ children }: PropsWithChildren) {
  const sizePt = 100 * useDialScale();
  return (
    <Svg width={sizePt} height={sizePt} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}

interface LegendProps {
  x?: number;
  y: number;
  size?: number;
  color?: string;
  children: string;
}

export function Legend({ x = 0, y, size = 7.5, color = colors.muted, children }: LegendProps) {
  return (
    <SvgText
      x={x}
      y={y + size * 0.35}
      fontSize={size}
      fontFamily={fonts.bold}
      textAnchor="middle"
      fill={color}
    >
      {children}
    </SvgText>
  );
}

interface ScaleProps {
  degAt(value: number): number;
  minor: number[];
  major: number[];
  label(value: number): string;
}

export function Scale({ degAt, minor, major, label }: ScaleProps) {
  return (
    <>
      <Path d={ticksPath(minor.map(degAt), 42.5, 46.5)} stroke={colors.text} strokeWidth={0.9} />
      <Path d={ticksPath(major.map(degAt), 39.5, 46.5)} stroke={colors.text} strokeWidth={1.7} />
      {major.map((value) => (
        <Legend
          key={value}
          {...onDial(degAt(value), label(value).length > 2 ? 29.5 : 32)}
          size={label(value).length > 2 ? 9.5 : 11}
          color={colors.text}
        >
          {label(value)}
        </Legend>
      ))}
    </>
  );
}

export function Needle({ turnDeg, short }: { turnDeg: Reading<number>; short?: boolean }) {
  return (
    <Moving turnDeg={turnDeg}>
      <Layer>
        <Path
          d={short ? 'M-1.5 4L-3.6-16L0-26L3.6-16L1.5 4Z' : 'M-1.7 8V-35L0-44L1.7-35V8Z'}
          fill={colors.text}
          stroke={cockpitColors.face}
          strokeWidth={0.6}
        />
        <Circle r={3.6} fill={cockpitColors.bezel} />
      </Layer>
    </Moving>
  );
}

/** A counter in the lower half of the face, over the needles. */
export function Counter({ text, testID }: { text: Reading<string>; testID: string }) {
  const scale = useDialScale();
  const fontSize = Math.max(11, 13 * scale);
  return (
    <View style={[styles.counter, { top: 56.5 * scale }]}>
      <LiveText
        testID={testID}
        text={text}
        style={[styles.digits, { fontSize, lineHeight: fontSize + 2, minWidth: 1.9 * fontSize }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { borderRadius: '9%', backgroundColor: colors.ground },
  face: { flex: 1, borderRadius: '50%', overflow: 'hidden', backgroundColor: cockpitColors.face },
  counter: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 1,
    borderRadius: 2,
    backgroundColor: colors.panel,
  },
  digits: { color: colors.accent },
});
