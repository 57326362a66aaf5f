import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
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

/** A cockpit key. Unlike React Native's own buttons, it answers while a thumb holds the stick. */
export function Key(props: Props) {
  const { label, text = label, icon, selected, primary, solid, lamp = colors.accent } = props;
  const tone = primary ? 'onAccent' : selected && !solid ? 'accent' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      onPress={() => props.onPress()}
      style={[styles.target, props.style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.cap,
            solid && styles.solid,
            primary && styles.primary,
            pressed && styles.pressed,
          ]}
        >
          {icon ? (
            <Icon name={icon} tone={tone} size={20} />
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
          {selected !== undefined && !primary && (
            <View style={[styles.lamp, selected && { backgroundColor: lamp }]} />
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_PT, height: TOUCH_PT },
  cap: {
    flex: 1,
    marginHorizontal: 1,
    marginVertical: 5,
    paddingHorizontal: 6,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    backgroundColor: 'rgba(23, 21, 19, 0.86)',
  },
  solid: {
    marginHorizontal: 0,
    marginVertical: 0,
    paddingHorizontal: 0,
    backgroundColor: colors.raised,
  },
  primary: { backgroundColor: colors.accent },
  pressed: { opacity: 0.65 },
  legend: { fontSize: 13 },
  engraved: { fontSize: 10, letterSpacing: 0.5, textTransform: 'uppercase' },
  lamp: {
    position: 'absolute',
    bottom: 3,
    width: 20,
    height: 2.5,
    borderRadius: 1,
    backgroundColor: colors.line,
  },
});
