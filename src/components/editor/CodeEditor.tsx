import { useEffect, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors, space } from '../ui/theme';
import { CodeLine } from './CodeLine';
import { highlight } from './highlight';
import { columnsOf, metricsFor } from './metrics';
import { useReveal } from './useReveal';

/** Lines are coloured in blocks, with two to spare above and below the screen. */
const BLOCK_LINES = 15;
const SPARE_COLUMNS = 4;

export interface CodeEditorHandle {
  showLine(line: number): void;
}

interface Props {
  ref: Ref<CodeEditorHandle>;
  source: string;
  faultyLine?: number;
  onChange(source: string): void;
}

/** A plain input with invisible text, over a coloured copy of the lines that are on screen. */
export function CodeEditor({ ref, source, faultyLine, onChange }: Props) {
  const { fontScale, height: windowPt } = useWindowDimensions();
  const metrics = useMemo(() => metricsFor(fontScale), [fontScale]);
  const { linePt, columnPt, font } = metrics;
  const down = useReveal('y');
  const across = useReveal('x');
  const [block, setBlock] = useState(0);
  const [caret, setCaret] = useState<number>();
  const [heightPt, setHeightPt] = useState(0);

  const lines = useMemo(() => source.split('\n'), [source]);
  const columns = useMemo(
    () => lines.reduce((most, line) => Math.max(most, columnsOf(line)), 0),
    [lines],
  );
  const first = Math.max(0, block - 2) * BLOCK_LINES;
  const end = (block + 3) * BLOCK_LINES + Math.ceil(windowPt / linePt);
  const rows = useMemo(() => highlight(lines, first, end), [lines, first, end]);

  const showLine = (line: number, margin: number) =>
    down.reveal((line - 1 - margin) * linePt, (line + margin) * linePt + space.s);
  useImperativeHandle(ref, () => ({ showLine: (line) => showLine(line, 2) }));

  // The keyboard takes its room from this view, which changes the height.
  useEffect(() => {
    if (caret === undefined) return;
    const before = source.slice(0, caret).split('\n');
    const column = columnsOf(before[before.length - 1]);
    showLine(before.length, 0.5);
    across.reveal((column - SPARE_COLUMNS) * columnPt, (column + SPARE_COLUMNS) * columnPt);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a scroll by hand must not be undone
  }, [caret, heightPt]);

  const numbers = rows.map((_, i) => first + i + 1).join('\n');
  const gutterPt = Math.max(2, String(lines.length).length) * columnPt + 2 * space.s + 1;
  return (
    <ScrollView
      ref={down.ref}
      contentContainerStyle={[
        styles.page,
        { minHeight: Math.max(heightPt, (lines.length + 2) * linePt) },
      ]}
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      onLayout={(event) => {
        down.onLayout(event);
        setHeightPt(down.viewport.sizePt);
      }}
      onScroll={(event) => {
        down.onScroll(event);
        setBlock(Math.floor(down.viewport.offsetPt / linePt / BLOCK_LINES));
      }}
    >
      <View aria-hidden style={{ width: gutterPt }}>
        <Text allowFontScaling={false} style={[styles.numbers, font, { top: first * linePt }]}>
          {numbers}
        </Text>
      </View>
      <ScrollView
        ref={across.ref}
        horizontal
        contentContainerStyle={[styles.sheet, { width: (columns + SPARE_COLUMNS) * columnPt }]}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={16}
        onLayout={across.onLayout}
        onScroll={across.onScroll}
      >
        <View aria-hidden testID="coloured-code" style={StyleSheet.absoluteFill}>
          {rows.map((spans, i) => (
            <CodeLine
              key={first + i}
              index={first + i}
              spans={spans}
              faulty={first + i + 1 === faultyLine}
              metrics={metrics}
            />
          ))}
        </View>
        <TextInput
          aria-label="Script source"
          value={source}
          onChangeText={onChange}
          onSelectionChange={({ nativeEvent: { selection } }) =>
            setCaret(selection.start === selection.end ? selection.end : undefined)
          }
          multiline
          scrollEnabled={false}
          allowFontScaling={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          // React Native has no switch for smart quotes and dashes, but this keyboard has neither.
          keyboardType={Platform.OS === 'ios' ? 'ascii-capable' : 'default'}
          keyboardAppearance="dark"
          disableFullscreenUI
          textBreakStrategy="simple"
          cursorColor={colors.accent}
          selectionColor={Platform.OS === 'android' ? `${colors.accent}60` : colors.accent}
          style={[styles.input, font]}
        />
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexDirection: 'row', paddingTop: space.s },
  numbers: {
    position: 'absolute',
    left: 0,
    right: space.s,
    textAlign: 'right',
    color: colors.muted,
  },
  sheet: { flexGrow: 1 },
  input: {
    ...StyleSheet.absoluteFill,
    padding: 0,
    paddingTop: 0,
    overflow: 'hidden',
    textAlignVertical: 'top',
    // Android reads a fully transparent colour as none given.
    color: '#00000001',
    outlineWidth: 0,
    ...Platform.select({ web: { caretColor: colors.accent, outlineStyle: 'solid' } as const }),
  },
});
