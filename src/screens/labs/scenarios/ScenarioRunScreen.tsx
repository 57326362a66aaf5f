import type { StaticScreenProps } from '@react-navigation/native';
import { Disclaimer } from '../../../components/labs/Disclaimer';
import { ErrorText, Figure, Section } from '../../../components/ui/layout';
import { Screen } from '../../../components/ui/Screen';
import { Text } from '../../../components/ui/Text';
import { useAppSelector, useUnits } from '../../../redux/hooks';
import { scenarioRuns } from '../../../redux/scenarioRuns';
import type { FigureName } from '../../../services/labs/scenarios/scenarioRun';
import { formatQuantity } from '../../../utils/displayUnits';
import { RunCharts } from './RunCharts';
import { describeScenario, figureWording, SCENARIO_TITLES } from './wording';

export function ScenarioRunScreen({ route }: StaticScreenProps<{ id: string }>) {
  const units = useUnits();
  const run = useAppSelector((state) => scenarioRuns.selectById(state, route.params.id));
  if (!run) {
    return (
      <Screen title="Scenario" inner>
        <Text tone="muted">This run is not saved on this device.</Text>
      </Screen>
    );
  }
  return (
    <Screen key={run.id} title={SCENARIO_TITLES[run.scenario]} inner>
      <Section title="Saved run">
        <Text tone="muted">{describeScenario(run.scenario, units)}</Text>
        {run.passed !== null && (
          <Text variant="title" tone={run.passed ? 'good' : 'bad'}>
            {run.passed ? 'Passed' : 'Failed'}
          </Text>
        )}
        <ErrorText message={run.cause ?? undefined} />
        <Figure label="Aircraft" value={run.aircraftRef} />
        {Object.entries(figureWording(units)).map(([name, [label, unit]]) => {
          const value = run.figures[name as FigureName];
          if (value === undefined) return null;
          return (
            <Figure
              key={name}
              label={label}
              value={formatQuantity(value, unit).replace(' °', '°')}
            />
          );
        })}
      </Section>
      <Disclaimer />
      <RunCharts samples={run.samples} />
    </Screen>
  );
}
