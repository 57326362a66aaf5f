import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Fields in equal columns. */
export function FieldGrid({ columns = 2, children }: PropsWithChildren<{ columns?: number }>) {
  return (
    <View style={styles.grid}>
      {Children.map(children, (field) =>
        field ? <View style={[styles.cell, { width: `${100 / columns}%` }]}>{field}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
