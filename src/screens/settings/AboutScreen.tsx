import { useEffect, useState } from 'react';
import { ErrorText, Section } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { loadScenery } from '../../services/airport/scenery/loadScenery';
import { messageOf } from '../../utils/errors';

const CREDITS = [
  'Runway ends and elevations: OurAirports, public domain.',
  'Taxiways and aprons: © OpenStreetMap contributors, under the Open Database Licence.',
  'The twin: derivatives published after Jan Roskam, Airplane Flight Dynamics, and figures from the 1975 Cessna 310 owner’s manual.',
  'Lua 5.4: © Lua.org, PUC-Rio, under the MIT licence.',
  'Typefaces: Jost and DM Mono, under the SIL Open Font Licence. Icons: Material Design Icons, under the Apache 2.0 licence.',
];

function Credits({ lines }: { lines: string[] }) {
  return lines.map((line) => (
    <Text key={line} variant="caption" tone="muted">
      {line}
    </Text>
  ));
}

function SceneryInUse() {
  const [scenery, setScenery] = useState<{ name: string; credits: string[] }>();
  const [error, setError] = useState<string>();
  useEffect(
    () => void loadScenery().then(setScenery, (cause: unknown) => setError(messageOf(cause))),
    [],
  );
  if (error) return <ErrorText message={error} />;
  return (
    <>
      <Text>{scenery ? `In use: ${scenery.name}` : 'Loading…'}</Text>
      <Credits lines={scenery?.credits ?? []} />
    </>
  );
}

export function AboutScreen() {
  return (
    <Screen title="About" inner>
      <Section title="Disclaimer">
        <Text>
          This is a simulation. Never use it for navigation, or in place of flight training. Lab
          results are engineering estimates, not certified data.
        </Text>
      </Section>
      <Section title="Runway 24R">
        <Text>
          The real runway 24R at Montreal-Trudeau is CAT I. Here it has CAT II lighting (ALSF-2
          approach lights and touchdown zone lights) and a PAPI, so that you can fly it in fog.
        </Text>
      </Section>
      <Section title="Privacy">
        <Text>
          Everything runs on this device, with no account, ads or tracking. The only traffic is to
          the store, for Pro, and on the UDP ports that you allow.
        </Text>
      </Section>
      <Section title="Scenery">
        <SceneryInUse />
      </Section>
      <Section title="Other credits">
        <Credits lines={CREDITS} />
      </Section>
    </Screen>
  );
}
