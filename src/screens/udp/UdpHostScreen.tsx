import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Choice } from '../../components/ui/Choice';
import { FieldGrid } from '../../components/ui/FieldGrid';
import { NumberField } from '../../components/ui/NumberField';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { Toggle } from '../../components/ui/Toggle';
import { useForm } from '../../components/ui/useForm';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { udpHost } from '../../redux/udpHost';
import { udpHostSchema } from '../../services/link/udpHost';
import { UDP_UNAVAILABLE } from '../../services/platform/udp';
import { LinkStatus } from './LinkStatus';

const FORMATS = [
  { value: 'json', label: 'JSON' },
  { value: 'xplane', label: 'X-Plane' },
] as const;

// Apple's decimal pad has a comma and no point in many regions.
const ADDRESS_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function UdpHostScreen() {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(udpHost.select);
  const form = useForm(udpHostSchema, saved);
  // An address is not wrong while it is still being typed.
  const [checksAddress, setChecksAddress] = useState(false);

  function save(enabled: boolean) {
    setChecksAddress(true);
    if (!form.valid) return;
    dispatch(udpHost.changed({ ...form.valid, enabled }));
    form.reset();
  }

  const saveButton = (
    <Button
      label="Save"
      kind="primary"
      disabled={!form.dirty}
      onPress={() => save(saved.enabled)}
    />
  );
  return (
    <Screen title="UDP host" inner actions={saveButton}>
      <Text tone="muted">
        Sends the flight to one computer on your network and takes controls from it. Control comes
        back to you when it is silent for a second.
      </Text>
      {UDP_UNAVAILABLE && <Text tone="accent">The link cannot open here: {UDP_UNAVAILABLE}.</Text>}
      <Toggle
        label="Link to the host"
        value={saved.enabled}
        onChange={(on) => (on ? save(true) : dispatch(udpHost.changed({ enabled: false })))}
      />
      <TextField
        label="Host address"
        placeholder="192.168.1.20"
        keyboardType={ADDRESS_KEYPAD}
        autoCapitalize="none"
        value={form.draft.address}
        error={checksAddress ? form.error('address') : undefined}
        onChangeText={(address) => form.change({ address: address.trim() })}
        onBlur={() => setChecksAddress(true)}
      />
      <FieldGrid>
        <NumberField label="Host port" {...form.number('port')} />
        <NumberField label="Listen on port" {...form.number('listenPort')} />
      </FieldGrid>
      <Choice
        label="Format"
        options={FORMATS}
        value={form.draft.format}
        onChange={(format) => form.change({ format })}
      />
      {saved.enabled && !UDP_UNAVAILABLE && <LinkStatus />}
    </Screen>
  );
}
