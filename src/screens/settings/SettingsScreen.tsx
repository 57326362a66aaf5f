import { useNavigation } from '@react-navigation/native';
import { Choice } from '../../components/ui/Choice';
import { Section } from '../../components/ui/layout';
import { ListItem } from '../../components/ui/ListItem';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { Toggle } from '../../components/ui/Toggle';
import { useAppDispatch, useAppSelector, useUnits } from '../../redux/hooks';
import { settings } from '../../redux/settings';
import { ProSection } from './ProSection';

const UNIT_OPTIONS = [
  { value: 'aviation', label: 'Aviation' },
  { value: 'metric', label: 'Metric' },
] as const;

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { units, hudDefault } = useAppSelector(settings.select);
  const { speed, altitude, verticalSpeed, range, mass, force } = useUnits();
  const symbols = [speed, altitude, verticalSpeed, range, mass, force].map(({ symbol }) => symbol);
  return (
    <Screen title="Settings">
      <Section title="Display">
        <Choice
          label="Units"
          options={UNIT_OPTIONS}
          value={units}
          onChange={(chosen) => dispatch(settings.changed({ units: chosen }))}
        />
        <Text variant="caption" tone="muted">
          Figures are in {symbols.join(', ')}. Visibility and RVR are always in metres.
        </Text>
        <Toggle
          label="Start with the HUD on"
          value={hudDefault}
          onChange={(on) => dispatch(settings.changed({ hudDefault: on }))}
        />
      </Section>
      <ProSection />
      <Section title="This app">
        <ListItem
          title="About"
          detail="Disclaimer, data credits and privacy"
          icon="information-outline"
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </Screen>
  );
}
