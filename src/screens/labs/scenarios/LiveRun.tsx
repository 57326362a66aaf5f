import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Disclaimer } from '../../../components/labs/Disclaimer';
import { Button } from '../../../components/ui/Button';
import { Figure } from '../../../components/ui/layout';
import { Screen } from '../../../components/ui/Screen';
import { pace } from '../../../services/labs/scenarios/pace';
import { RunCharts } from './RunCharts';
import type { RunInProgress } from './useScenarioRunner';
import { SCENARIO_TITLES } from './wording';

/** Five charts cost a phone more to redraw than the flight does to fly. */
const REDRAW_INTERVAL_MS = 500;

/** Flies a run while its screen is in front, and plots it as it goes. */
export function LiveRun({ run }: { run: RunInProgress }) {
  const { flight, timeFactor } = run;
  const [samples, setSamples] = useState(() => [...flight.samples]);
  useFocusEffect(
    useCallback(() => {
      let redrawnMs = Date.now();
      return pace(run.flight, run.timeFactor, {
        onDone: run.save,
        onError: run.fail,
        onFlown() {
          if (Date.now() - redrawnMs < REDRAW_INTERVAL_MS) return;
          redrawnMs = Date.now();
          setSamples([...run.flight.samples]);
        },
      });
    }, [run]),
  );
  const stop = <Button label="Stop" icon="stop" onPress={run.stop} />;
  return (
    <Screen title={SCENARIO_TITLES[run.scenario]} inner actions={stop}>
      <Figure label={`Flying at ×${timeFactor}`} value={`${Math.floor(flight.timeS)} s`} />
      <Disclaimer />
      <RunCharts samples={samples} />
    </Screen>
  );
}
