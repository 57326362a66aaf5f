import type { PropsWithChildren } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { colors, RADIUS, space } from './theme';

interface Props {
  title: string;
  detail?: string;
  icon?: IconName;
  selected?: boolean;
  onPress(): void;
}

/** A row that opens something. Its children are buttons at the trailing edge. */
export function ListItem(props: PropsWithChildren<Props>) {
  const { title, detail, icon, selected, children } = props;
  return (
    <View style={styles.item}>
      <Pressable
        role="button"
        aria-label={title}
        aria-selected={selected}
        onPress={() => props.onPress()}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        {icon && <Icon name={icon} tone={selected ? 'accent' : 'muted'} />}
        <View style={styles.words}>
          <Text variant="label" tone={selected ? 'accent' : 'text'} numberOfLines={2}>
            {title}
          </Text>
          {detail ? (
            <Text variant="caption" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  main: {
    flex: 1,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
  pressed: { backgroundColor: colors.raised },
  words: { flex: 1 },
});
