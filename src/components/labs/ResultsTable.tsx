import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { colors, space } from '../ui/theme';

interface Props {
  label: string;
  /** Put a unit on a second line with "\n". */
  columns: string[];
  /** The first cell names the row; the others are numbers. */
  rows: string[][];
}

const CHARACTER_PT = 8.6;

/** A table that scrolls sideways when it is too wide. */
export function ResultsTable({ label, columns, rows }: Props) {
  const cellStyles = columns.map((heading, column) => {
    const lines = [...heading.split('\n'), ...rows.map((row) => row[column])];
    const width = space.s + CHARACTER_PT * Math.max(...lines.map((line) => line.length));
    return [styles.cell, { width }, column > 0 && styles.number];
  });
  return (
    <ScrollView horizontal contentContainerStyle={styles.cell}>
      <View role="table" aria-label={label} style={styles.cell}>
        {[columns, ...rows].map((cells, row) => (
          <View key={row} role="row" style={[styles.row, row % 2 === 1 && styles.shaded]}>
            {cells.map((text, column) => (
              <Text
                key={column}
                role={row === 0 ? 'columnheader' : 'cell'}
                variant={row === 0 || column === 0 ? 'caption' : 'mono'}
                tone={row === 0 ? 'muted' : 'text'}
                style={cellStyles[column]}
              >
                {text}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.xs },
  shaded: { backgroundColor: colors.panel },
  cell: { flexGrow: 1 },
  number: { textAlign: 'right' },
});
