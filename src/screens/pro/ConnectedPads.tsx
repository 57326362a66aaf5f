import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { ErrorText, Figure, ProgressBar, Section } from '../../components/ui/layout';
import { Text } from '../../components/ui/Text';
import { colors, RADIUS, space } from '../../components/ui/theme';
import { STANDARD_AXES, type Gamepad } from '../../services/gamepad/gamepads';
import { findSteamController, gamepads } from '../../services/platform/gamepads';
import { messageOf } from '../../utils/errors';

const HELD = 0.1;

export function ConnectedPads() {
  const [pads, setPads] = useState<Gamepad[]>([]);
  useFocusEffect(useCallback(() => gamepads.watch(setPads), []));
  return (
    <Section title="Connected">
      {pads.map((pad) => (
        <PadCard key={pad.id} pad={pad} />
      ))}
      {pads.length === 0 && (
        <Text tone="muted">
          No controller is connected. Pair one in the device's Bluetooth settings or plug it in,
          then press one of its buttons.
        </Text>
      )}
      {findSteamController && <SteamSearch find={findSteamController} />}
    </Section>
  );
}

function PadCard({ pad: { name, inputs } }: { pad: Gamepad }) {
  const names = Object.keys(inputs);
  const axes = [...STANDARD_AXES, ...names.filter((input) => input.startsWith('Axis'))];
  const held = names.filter((input) => !axes.includes(input) && inputs[input] > HELD);
  return (
    <View role="group" aria-label={name} style={styles.card}>
      <Text variant="label" numberOfLines={2}>
        {name}
      </Text>
      {axes.map((axis) => (
        <View key={axis}>
          <Figure label={axis} value={`${Math.round((inputs[axis] ?? 0) * 100)} %`} />
          <ProgressBar share={((inputs[axis] ?? 0) + 1) / 2} />
        </View>
      ))}
      <Figure label="Pressed" value={held.join(', ') || 'nothing'} />
    </View>
  );
}

function SteamSearch({ find }: { find(): Promise<void> }) {
  const [search, setSearch] = useState<{ running?: boolean; error?: string }>({});
  function start() {
    setSearch({ running: true });
    find().then(
      () => setSearch({}),
      (error) => setSearch({ error: messageOf(error) }),
    );
  }
  return (
    <>
      <Button
        label={search.running ? 'Searching…' : 'Find a Steam Controller'}
        icon="bluetooth"
        disabled={search.running}
        onPress={start}
      />
      <ErrorText message={search.error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.s, padding: space.m, borderRadius: RADIUS, backgroundColor: colors.panel },
});
