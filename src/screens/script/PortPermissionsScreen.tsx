import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Choice } from '../../components/ui/Choice';
import { Section } from '../../components/ui/layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { Toggle } from '../../components/ui/Toggle';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { portPermissions } from '../../redux/portPermissions';
import { UDP_UNAVAILABLE } from '../../services/platform/udp';
import {
  PORT_RANGE,
  portSchema,
  type PortPermission,
} from '../../services/scripting/portPermission';
import { messageOf } from '../../utils/errors';
import { newId } from '../../utils/random';
import { parseDecimal } from '../../utils/text';

type Direction = PortPermission['direction'];

const DIRECTIONS: { value: Direction; label: string }[] = [
  { value: 'send', label: 'Send' },
  { value: 'receive', label: 'Receive' },
  { value: 'both', label: 'Both' },
];

function PortRow({ permission }: { permission: PortPermission }) {
  const dispatch = useAppDispatch();
  const { id, port, direction, enabled } = permission;
  return (
    <View style={styles.row}>
      <View style={styles.grow}>
        <Toggle
          label={`Port ${port}, ${direction === 'both' ? 'send and receive' : direction}`}
          value={enabled}
          onChange={(value) => dispatch(portPermissions.saved({ ...permission, enabled: value }))}
        />
      </View>
      <Button
        label={`Remove port ${port}`}
        icon="trash-can-outline"
        iconOnly
        kind="bare"
        onPress={() => dispatch(portPermissions.removed(id))}
      />
    </View>
  );
}

export function PortPermissionsScreen() {
  const dispatch = useAppDispatch();
  const permissions = useAppSelector(portPermissions.selectAll);
  const [typed, setTyped] = useState('');
  const [direction, setDirection] = useState<Direction>('send');
  const [error, setError] = useState<string>();

  /** A port has one entry, so adding it again changes its direction. */
  function add() {
    const { data: port, error: fault } = portSchema.safeParse(parseDecimal(typed));
    if (port === undefined) return setError(messageOf(fault));
    const id = permissions.find((known) => known.port === port)?.id ?? newId();
    dispatch(portPermissions.saved({ id, port, direction, enabled: true }));
    setTyped('');
  }

  return (
    <Screen title="Port permissions" inner>
      <Text tone="muted">
        Scripts can use only the UDP ports that are switched on here.
        {UDP_UNAVAILABLE && ` They work on the phone: ${UDP_UNAVAILABLE}.`}
      </Text>
      <Section title="Add a port">
        <TextField
          label={`Port (${PORT_RANGE.min} to ${PORT_RANGE.max})`}
          value={typed}
          error={error}
          keyboardType="number-pad"
          returnKeyType="done"
          onChangeText={(text) => {
            setTyped(text);
            setError(undefined);
          }}
          onSubmitEditing={add}
        />
        <Choice<Direction>
          label="Direction"
          options={DIRECTIONS}
          value={direction}
          onChange={setDirection}
        />
        <Button label="Add" kind="primary" onPress={add} />
      </Section>
      <Section title="Permitted ports">
        {permissions.length === 0 && <Text tone="muted">None, so scripts have no network.</Text>}
        {permissions.map((permission) => (
          <PortRow key={permission.id} permission={permission} />
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
