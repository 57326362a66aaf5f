import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { useAppDispatch } from '../../redux/hooks';
import { padMapping } from '../../redux/padMapping';
import {
  AXIS_FUNCTIONS,
  BUTTON_FUNCTIONS,
  DEFAULT_MAPPING,
  type PadFunction,
} from '../../services/gamepad/mapping';
import { BindingRow } from './BindingRow';
import { ConnectedPads } from './ConnectedPads';

export function ControllersScreen() {
  const dispatch = useAppDispatch();
  const [open, setOpen] = useState<PadFunction>();
  // The screen stays mounted, and an open row would take its input from the flight.
  useFocusEffect(useCallback(() => () => setOpen(undefined), []));
  const row = (name: PadFunction) => (
    <BindingRow
      key={name}
      name={name}
      open={name === open}
      onPress={() => setOpen(name === open ? undefined : name)}
    />
  );
  return (
    <Screen title="Controllers" inner>
      <ConnectedPads />
      <Section title="Axes">{AXIS_FUNCTIONS.map(row)}</Section>
      <Section title="Buttons">{BUTTON_FUNCTIONS.map(row)}</Section>
      <Button
        label="Use the default mapping"
        onPress={() => dispatch(padMapping.changed(DEFAULT_MAPPING))}
      />
    </Screen>
  );
}
