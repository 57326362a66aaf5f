import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors } from '../ui/theme';
import type { Span } from './highlight';
import type { Metrics } from './metrics';

const tokenStyles: Record<string, { color: string }> = StyleSheet.create({
  comment: { color: colors.muted },
  string: { color: colors.good },
  number: { color: colors.series[3] },
  keyword: { color: colors.accent },
  function: { color: colors.series[1] },
});

interface Props {
  index: number;
  spans: Span[];
  faulty: boolean;
  metrics: Metrics;
}

const sameSpans = (a: Span[], b: Span[]) =>
  a.length === b.length && a.every(({ type, text }, i) => type === b[i].type && text === b[i].text);

/** A keystroke redraws only the lines that it changed. */
export const CodeLine = memo(
  function CodeLine({ index, spans, faulty, metrics }: Props) {
    const place = { top: index * metrics.linePt, height: metrics.linePt };
    return (
      <Text
        allowFontScaling={false}
        style={[styles.line, metrics.font, place, faulty && styles.faulty]}
      >
        {spans.map(({ type, text }, i) =>
          type ? (
            <Text key={i} style={tokenStyles[type]}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    );
  },
  (a, b) => a.faulty === b.faulty && a.metrics === b.metrics && sameSpans(a.spans, b.spans),
);

const styles = StyleSheet.create({
  line: { position: 'absolute', left: 0, right: 0, color: colors.text },
  faulty: { backgroundColor: `${colors.bad}30` },
});
