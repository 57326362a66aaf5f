import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Choice } from '../../../components/ui/Choice';
import { ErrorText, Section } from '../../../components/ui/layout';
import { Screen } from '../../../components/ui/Screen';
import { pageStyle } from '../../../components/ui/ScrollPage';
import { Slider } from '../../../components/ui/Slider';
import { Text } from '../../../components/ui/Text';
import { space } from '../../../components/ui/theme';
import type { AircraftChoice } from '../../../redux/aircraftChoice';
import { useAppSelector, useUnits } from '../../../redux/hooks';
import { scenarioRuns } from '../../../redux/scenarioRuns';
import {
  SCENARIO_NAMES,
  TIME_FACTOR_RANGE,
  type ScenarioName,
} from '../../../services/labs/scenarios/scenarioRun';
import { AircraftField } from './AircraftField';
import { LiveRun } from './LiveRun';
import { SavedRun } from './SavedRun';
import { useScenarioRunner } from './useScenarioRunner';
import { describeScenario, SCENARIO_TITLES } from './wording';

const OPTIONS = SCENARIO_NAMES.map((value) => ({ value, label: SCENARIO_TITLES[value] }));

export function ScenariosScreen() {
  const units = useUnits();
  const runs = useAppSelector(scenarioRuns.selectAll);
  const [scenario, setScenario] = useState<ScenarioName>('stall-entry');
  const [aircraft, setAircraft] = useState<AircraftChoice>({ kind: 'twin' });
  const [timeFactor, setTimeFactor] = useState(10);
  const { run, starting, error, start } = useScenarioRunner();
  if (run) return <LiveRun run={run} />;

  const runButton = (
    <Button
      label="Run"
      icon="play"
      kind="primary"
      disabled={starting}
      onPress={() => start(scenario, aircraft, timeFactor)}
    />
  );
  const setUp = (
    <View style={styles.setUp}>
      <Choice<ScenarioName>
        label="Scenario"
        options={OPTIONS}
        value={scenario}
        onChange={setScenario}
      />
      <Text tone="muted">{describeScenario(scenario, units)}</Text>
      <AircraftField value={aircraft} onChange={setAircraft} />
      <Slider
        label="Time factor"
        text={`×${timeFactor}`}
        value={timeFactor}
        {...TIME_FACTOR_RANGE}
        onChange={setTimeFactor}
      />
      <Section title="Saved runs" />
    </View>
  );
  return (
    <Screen title="Scenarios" inner fill actions={runButton}>
      {error && (
        <View style={[pageStyle, styles.error]}>
          <ErrorText message={error} />
        </View>
      )}
      <FlatList
        data={runs}
        contentContainerStyle={[pageStyle, styles.list]}
        ListHeaderComponent={setUp}
        ListEmptyComponent={<Text tone="muted">No runs yet. Choose a scenario and tap Run.</Text>}
        renderItem={({ item }) => <SavedRun run={item} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  setUp: { gap: space.l },
  list: { gap: space.s },
  error: { paddingBottom: 0 },
});
