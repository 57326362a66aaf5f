import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { colors, RADIUS, space } from '../../components/ui/theme';
import type { Plan, PlanOffer } from '../../services/billing/billing';

const WORDS: Record<Plan, { title: string; period: string }> = {
  monthly: { title: 'Monthly', period: 'a month' },
  yearly: { title: 'Yearly', period: 'a year' },
  lifetime: { title: 'Lifetime', period: 'once' },
};

interface Props {
  offer: PlanOffer;
  disabled?: boolean;
  onBuy(): void;
}

export function PlanCard({ offer: { plan, price, trialDays }, disabled, onBuy }: Props) {
  const { title, period } = WORDS[plan];
  const trial = trialDays > 0;
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <View style={styles.words}>
        <Text variant="placard" tone="muted">
          {title}
        </Text>
        <Text variant="title">
          {price} {period}
        </Text>
        {trial && (
          <Text variant="caption" tone="accent">
            After a {trialDays}-day free trial
          </Text>
        )}
      </View>
      <Button
        label={trial ? 'Start free trial' : `Buy ${plan}`}
        kind={plan === 'yearly' ? 'primary' : 'plain'}
        disabled={disabled}
        onPress={onBuy}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    padding: space.m,
    borderRadius: RADIUS,
    backgroundColor: colors.panel,
  },
  words: { flex: 1 },
});
