import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { cockpitColors } from '../instruments/palette';
import { Text } from '../ui/Text';
import { colors, RADIUS } from '../ui/theme';

interface Props {
  label: string;
  widthPt: number;
  heightPt: number;
  /** From the first touch, and on past the pad's edges. */
  onTouch(xPt: number, yPt: number): void;
  onRelease?(): void;
}

/** A well in the console that follows one finger, whatever the other fingers are doing. */
export function TouchPad(props: PropsWithChildren<Props>) {
  const { onTouch, onRelease } = props;
  const gesture = usePanGesture({
    minDistance: 0,
    // The flight lives on the JavaScript thread.
    disableReanimated: true,
    cancelsJSResponder: false,
    onBegin: ({ x, y }) => onTouch(x, y),
    onActivate: ({ x, y }) => onTouch(x, y),
    onUpdate: ({ x, y }) => onTouch(x, y),
    onFinalize: () => onRelease?.(),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        role="group"
        aria-label={props.label}
        style={[styles.well, { width: props.widthPt, height: props.heightPt }]}
      >
        <View style={styles.contents}>{props.children}</View>
      </View>
    </GestureDetector>
  );
}

/** Engraved on a control. */
export function Placard({ style, children }: { style?: StyleProp<TextStyle>; children: string }) {
  return (
    <Text variant="placard" tone="muted" allowFontScaling={false} style={[styles.placard, style]}>
      {children}
    </Text>
  );
}

/** A part that rests in the middle of its pad. */
export const centred = (width: number, height: number): ViewStyle => ({
  position: 'absolute',
  left: '50%',
  top: '50%',
  width,
  height,
  marginLeft: -width / 2,
  marginTop: -height / 2,
});

const styles = StyleSheet.create({
  well: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.ground },
  contents: { flex: 1, pointerEvents: 'none' },
  placard: {
    position: 'absolute',
    fontSize: 9,
    lineHeight: 12,
    letterSpacing: 0.6,
    textAlign: 'center',
  },
});

export const parts = StyleSheet.create({
  slot: { borderRadius: 3, backgroundColor: cockpitColors.face },
  grip: {
    borderRadius: RADIUS,
    borderTopWidth: 2,
    borderBottomWidth: 3,
    borderTopColor: '#8d8372',
    borderBottomColor: colors.raised,
    backgroundColor: '#5f574a',
  },
});
