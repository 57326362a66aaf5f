import { useRef } from 'react';
import { ScrollView, StyleSheet, type ScrollViewInstance } from 'react-native';
import { ConsoleText } from '../../components/editor/ConsoleText';
import { Text } from '../../components/ui/Text';
import { useAppSelector } from '../../redux/hooks';

/** What this script printed when it last ran. */
export function ConsolePane({ scriptId }: { scriptId: string }) {
  const report = useAppSelector((state) => state.scriptConsole);
  const lines = report.scriptId === scriptId ? report.lines : [];
  const scroll = useRef<ScrollViewInstance>(null);
  return (
    <ScrollView
      ref={scroll}
      role="log"
      aria-label="Console"
      style={styles.pane}
      onContentSizeChange={() => scroll.current?.scrollToEnd({ animated: false })}
    >
      {lines.length === 0 && (
        <Text variant="caption" tone="muted">
          After a Run, what the script prints and its errors appear here.
        </Text>
      )}
      {lines.map((line, i) => (
        <ConsoleText key={i} line={line} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1 } });
