import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, space } from './theme';

/** Items side by side, wrapping on a narrow screen. */
export function Row({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Text variant="placard" tone="muted" role="heading" style={styles.heading}>
        {title}
      </Text>
      {children}
    </View>
  );
}

/** A named result. */
export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View style={styles.figure}>
      <Text tone="muted" style={styles.shrink}>
        {label}
      </Text>
      <Text variant="mono" style={styles.shrink}>
        {value}
      </Text>
    </View>
  );
}

export function ErrorText({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text variant="caption" tone="bad" role="alert">
      {message}
    </Text>
  );
}

export function ProgressBar({ share }: { share: number }) {
  const percent = Math.round(share * 100);
  return (
    <View role="progressbar" aria-valuenow={percent} style={styles.track}>
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.s },
  section: { gap: space.s },
  heading: { paddingBottom: space.xs, borderBottomWidth: 1, borderColor: colors.line },
  figure: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    gap: space.m,
  },
  shrink: { flexShrink: 1 },
  track: { height: 4, backgroundColor: colors.raised },
  progress: { height: 4, backgroundColor: colors.accent },
});
