import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { colors, RADIUS, TOUCH_PT } from '../ui/theme';

interface Props {
  /** The accessible name, and the legend unless `text` or `icon` is given. */
  label: string;
  text?: string;
  icon?: IconName;
  onPress(): void;
  /** Makes it a latching key, with a lamp that is lit while true. */
  selected?: boolean;
  lamp?: string;
  primary?: boolean;
  /** On a console, not over the view. */
  solid?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LONGEST_PRESS_MS = 60_000;

/**
 * A tap that counts while other fingers are down. React Native's buttons share one responder, and
 * Gesture Handler's take exclusive touch on iOS, so neither answers while a thumb holds the stick.
 */
function usePress(onPress: () => void) {
  const [pressed, setPressed] = useState(false);
  const gesture = useTapGesture({
    disableReanimated: true,
    cancelsJSResponder: false,
    maxDuration: LONGEST_PRESS_MS,
    onBegin: () => setPressed(true),
    onActivate: () => onPress(),
    onFinalize: () => setPressed(false),
  });
  // A keyboard or a screen reader clicks with no pointer, and so with no gesture.
  const onClick: ViewProps['onClick'] = ({ nativeEvent }) => {
    const { pointerType, detail } = nativeEvent as { pointerType?: string; detail?: number };
    if (!pointerType && !detail) onPress();
  };
  return { pressed, gesture, onClick };
}

export function Key(props: Props) {
  const { label, text = label, icon, selected, primary, solid, lamp = colors.accent } = props;
  const { pressed, gesture, onClick } = usePress(props.onPress);
  const tone = primary ? 'onAccent' : selected && !solid ? 'accent' : 'text';
  const cap = primary ? styles.primary : solid ? styles.solid : selected && styles.latched;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        focusable
        role="button"
        aria-label={label}
        aria-selected={selected}
        onClick={onClick}
        style={[styles.target, props.style]}
      >
        <View style={[styles.cap, cap, pressed && styles.pressed]}>
          {icon ? (
            <Icon name={icon} tone={tone} size={19} />
          ) : (
            <Text
              variant="label"
              tone={tone}
              numberOfLines={1}
              allowFontScaling={false}
              style={solid ? styles.engraved : styles.legend}
            >
              {text}
            </Text>
          )}
          {(selected || (solid && selected === false)) && (
            <View
              style={[
                styles.lamp,
                solid && styles.consoleLamp,
                selected && { backgroundColor: lamp },
              ]}
            />
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_PT, height: TOUCH_PT, cursor: 'pointer' },
  // Over the view the cap is smaller than what takes the tap, to leave the sky in sight.
  cap: {
    flex: 1,
    marginHorizontal: 1,
    marginTop: 5,
    marginBottom: 11,
    paddingHorizontal: 5,
    borderWidth: 1,
    borderColor: 'rgba(241, 233, 218, 0.14)',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: 'rgba(23, 21, 19, 0.67)',
  },
  latched: { backgroundColor: 'rgba(23, 21, 19, 0.88)' },
  solid: {
    marginHorizontal: 0,
    marginTop: 0,
    marginBottom: 0,
    paddingHorizontal: 0,
    borderWidth: 0,
    backgroundColor: colors.raised,
  },
  primary: { backgroundColor: colors.accent },
  pressed: { opacity: 0.65 },
  legend: { fontSize: 13 },
  engraved: { fontSize: 10, letterSpacing: 0.5, textTransform: 'uppercase' },
  lamp: {
    position: 'absolute',
    bottom: 1,
    width: 20,
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.line,
  },
  consoleLamp: { bottom: 6, height: 3 },
});
