import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Figure } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { colors, RADIUS, space } from '../../components/ui/theme';
import { useUnits } from '../../redux/hooks';
import type { LandingReport } from '../../services/flight/landing';
import { landingFigures, OUTCOME_TITLES } from './landingFigures';

interface Props {
  report: LandingReport;
  topPt: number;
  onRetry(): void;
  onHome(): void;
}

export function LandingCard({ report, topPt, onRetry, onHome }: Props) {
  const figures = landingFigures(report, useUnits());
  return (
    <View style={[styles.area, { top: topPt }]}>
      <View role="dialog" aria-label="Landing summary" style={styles.card}>
        <Text variant="title" role="heading" tone={report.outcome === 'landed' ? 'good' : 'bad'}>
          {OUTCOME_TITLES[report.outcome]}
        </Text>
        <ScrollView contentContainerStyle={styles.figures}>
          {report.cause && <Text>{report.cause}</Text>}
          {figures.map((figure) => (
            <Figure key={figure.label} {...figure} />
          ))}
        </ScrollView>
        <View style={styles.actions}>
          <Button label="Home" onPress={onHome} style={styles.action} />
          <Button label="Retry" kind="primary" onPress={onRetry} style={styles.action} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    bottom: space.xl,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: 330,
    maxHeight: '100%',
    padding: space.m,
    gap: space.s,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.line,
    backgroundColor: colors.ground,
  },
  figures: { gap: 2 },
  actions: { flexDirection: 'row', gap: space.s },
  action: { flex: 1 },
});
