import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, RADIUS, space, TOUCH_PT } from './theme';

const fills = StyleSheet.create({
  primary: { backgroundColor: colors.accent },
  plain: { backgroundColor: colors.raised },
  danger: { backgroundColor: colors.raised },
  glass: { backgroundColor: colors.glass },
  bare: {},
});

export interface ButtonProps {
  /** The accessible name, and the visible text unless `text` or `iconOnly` says otherwise. */
  label: string;
  onPress(): void;
  text?: string;
  icon?: IconName;
  iconOnly?: boolean;
  kind?: keyof typeof fills;
  /** Makes it a latching key, lit while true. */
  selected?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, text = label, icon, iconOnly, kind = 'plain', selected, disabled } = props;
  const lit = selected || kind === 'primary';
  const tone = lit ? 'onAccent' : kind === 'danger' ? 'bad' : 'text';
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => props.onPress()}
      style={({ pressed }) => [
        styles.key,
        iconOnly && styles.iconOnly,
        fills[lit ? 'primary' : kind],
        { opacity: disabled ? 0.4 : pressed ? 0.65 : 1 },
        props.style,
      ]}
    >
      {icon && <Icon name={icon} tone={tone} />}
      {!iconOnly && (
        <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {text}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  key: {
    minHeight: TOUCH_PT,
    minWidth: TOUCH_PT,
    paddingHorizontal: space.m,
    borderRadius: RADIUS,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  iconOnly: { paddingHorizontal: 0 },
});
