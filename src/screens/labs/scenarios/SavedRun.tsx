import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Dialog } from '../../../components/ui/Dialog';
import { ListItem } from '../../../components/ui/ListItem';
import { Text } from '../../../components/ui/Text';
import { useAppDispatch } from '../../../redux/hooks';
import { scenarioRuns } from '../../../redux/scenarioRuns';
import type { ScenarioRun } from '../../../services/labs/scenarios/scenarioRun';
import { SCENARIO_TITLES } from './wording';

const WHEN = { dateStyle: 'medium', timeStyle: 'short' } as const;

export function SavedRun({ run }: { run: ScenarioRun }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [confirming, setConfirming] = useState(false);
  const verdict = run.passed === null ? '' : run.passed ? ': passed' : ': failed';
  const title = `${SCENARIO_TITLES[run.scenario]} run${verdict}`;
  const when = new Date(run.startedAt).toLocaleString(undefined, WHEN);
  const detail = `${run.aircraftRef} · ×${run.timeFactor} · ${when}`;
  const remove = () => dispatch(scenarioRuns.removed(run.id));
  return (
    <ListItem
      title={title}
      detail={detail}
      onPress={() => navigation.navigate('ScenarioRun', { id: run.id })}
    >
      <Button
        label={`Delete ${title}`}
        icon="trash-can-outline"
        iconOnly
        kind="bare"
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <Dialog
          title="Delete this run?"
          action={{ label: 'Delete', kind: 'danger', onPress: remove }}
          onClose={() => setConfirming(false)}
        >
          <Text>{title}</Text>
          <Text tone="muted">{detail}</Text>
        </Dialog>
      )}
    </ListItem>
  );
}
