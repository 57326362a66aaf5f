import { Linking, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { ErrorText, Row, Section } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { space } from '../../components/ui/theme';
import { useAppSelector } from '../../redux/hooks';
import { PLANS } from '../../services/billing/billing';
import { billing, testStore } from '../../services/platform/billing';
import { PlanCard } from './PlanCard';
import { TestStorePanel } from './TestStorePanel';
import { usePaywall } from './usePaywall';

const FEATURES = [
  { icon: 'controller', words: 'Fly with Bluetooth and USB game controllers' },
  { icon: 'lan-connect', words: 'Link over UDP, in JSON or X-Plane format' },
  { icon: 'airplane-cog', words: 'Fly your own wings and engines from the labs' },
] as const;

const dayOf = (iso: string) =>
  new Date(iso).toLocaleDateString('en', { month: 'long', day: 'numeric' });

export function PaywallScreen() {
  const { proActive, plan, trialEnds } = useAppSelector((state) => state.entitlement);
  const { offers, waiting, note, error, retry, buy, restore } = usePaywall();
  const heldRank = PLANS.findIndex((each) => each === plan);
  const upgrades = offers.filter((offer) => PLANS.indexOf(offer.plan) > heldRank);
  const inTrial = trialEnds !== undefined && Date.parse(trialEnds) > Date.now();
  return (
    <Screen title="Pro" inner>
      {proActive && (
        <Text variant="label" tone="good" role="status">
          Pro is active: {plan} plan.
          {inTrial && ` The free trial ends on ${dayOf(trialEnds)}.`}
        </Text>
      )}
      <View style={styles.features}>
        {FEATURES.map(({ icon, words }) => (
          <View key={icon} style={styles.feature}>
            <Icon name={icon} tone="accent" />
            <Text style={styles.words}>{words}</Text>
          </View>
        ))}
      </View>
      <Section title={testStore ? 'Plans (test store, no charge)' : 'Plans'}>
        {upgrades.map((offer) => (
          <PlanCard
            key={offer.plan}
            offer={offer}
            disabled={waiting}
            onBuy={() => buy(offer.plan)}
          />
        ))}
        {(waiting || note) && <Text role="status">{note ?? 'Waiting for the store…'}</Text>}
        <ErrorText message={error} />
        <Row>
          {retry && <Button label="Try again" kind="primary" onPress={retry} />}
          <Button label="Restore" onPress={restore} />
        </Row>
      </Section>
      <Terms subscriber={proActive} />
      {testStore && <TestStorePanel store={testStore} />}
    </Screen>
  );
}

function Terms({ subscriber }: { subscriber: boolean }) {
  const { pages } = billing;
  return (
    <Section title="Terms and privacy">
      <Text variant="caption" tone="muted">
        Subscriptions renew at the price shown until you cancel in the store, at least a day before
        the period or the free trial ends. Buying lifetime does not cancel a subscription. The store
        handles payment, and this app collects no data.
      </Text>
      {pages && (
        <Row>
          <Button label="Terms of use" onPress={() => Linking.openURL(pages.terms)} />
          {subscriber && (
            <Button
              label="Manage subscription"
              onPress={() => Linking.openURL(pages.subscriptions)}
            />
          )}
        </Row>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  features: { gap: space.s },
  feature: { flexDirection: 'row', gap: space.m },
  words: { flex: 1 },
});
