import { Pressable, StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { space, TOUCH_PT } from './theme';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** An on-off switch whose whole row takes the tap. */
export function Toggle({ label, value, onChange }: Props) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Text style={styles.label}>{label}</Text>
      <Icon
        name={value ? 'toggle-switch' : 'toggle-switch-off-outline'}
        tone={value ? 'accent' : 'muted'}
        size={TOUCH_PT}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_PT, flexDirection: 'row', alignItems: 'center', gap: space.m },
  pressed: { opacity: 0.65 },
  label: { flex: 1 },
});
