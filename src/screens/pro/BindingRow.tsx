import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/layout';
import { ListItem } from '../../components/ui/ListItem';
import { Slider } from '../../components/ui/Slider';
import { Text } from '../../components/ui/Text';
import { space } from '../../components/ui/theme';
import { Toggle } from '../../components/ui/Toggle';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { padMapping } from '../../redux/padMapping';
import { combinedInputs } from '../../services/gamepad/gamepads';
import {
  awaitMovement,
  isAxis,
  MAX_DEAD_ZONE,
  rebind,
  type Binding,
  type PadFunction,
} from '../../services/gamepad/mapping';
import { gamepads } from '../../services/platform/gamepads';

const WORDS: Record<PadFunction, { title: string; prompt?: string }> = {
  roll: { title: 'Roll', prompt: 'Move a stick to the right.' },
  pitch: { title: 'Pitch', prompt: 'Pull a stick back.' },
  rudder: { title: 'Rudder', prompt: 'Move a stick or the pedals to the right.' },
  throttle: { title: 'Throttle by stick', prompt: 'Push a stick forward. Holding it adds power.' },
  lever: { title: 'Throttle by lever', prompt: 'Move a lever from idle to full power.' },
  brake: { title: 'Brakes' },
  trimUp: { title: 'Trim nose up' },
  trimDown: { title: 'Trim nose down' },
  flapsUp: { title: 'Flaps up' },
  flapsDown: { title: 'Flaps down' },
  gear: { title: 'Landing gear' },
  autopilot: { title: 'Autopilot on or off' },
  hud: { title: 'HUD on or off' },
  pause: { title: 'Pause or resume' },
};

interface Props {
  name: PadFunction;
  open: boolean;
  onPress(): void;
}

/** It opens in place, because on Android a dialog would take the pad's events. */
export function BindingRow({ name, open, onPress }: Props) {
  const binding = useAppSelector((state) => state.padMapping[name]);
  const detail = binding ? binding.input + (binding.invert ? ', inverted' : '') : 'Not assigned';
  return (
    <View role="group" aria-label={WORDS[name].title}>
      <ListItem title={WORDS[name].title} detail={detail} selected={open} onPress={onPress} />
      {open && <BindingEditor name={name} />}
    </View>
  );
}

function BindingEditor({ name }: { name: PadFunction }) {
  const dispatch = useAppDispatch();
  const mapping = useAppSelector(padMapping.select);
  const binding = mapping[name];
  const [listening, setListening] = useState(!binding);
  const change = (next: Binding | null) => dispatch(padMapping.changed({ [name]: next }));

  useEffect(() => {
    if (!listening) return;
    const movedIn = awaitMovement();
    return gamepads.watch((pads) => {
      const moved = movedIn(combinedInputs(pads));
      if (!moved) return;
      dispatch(padMapping.changed(rebind(mapping, name, moved)));
      setListening(false);
    });
  }, [dispatch, listening, mapping, name]);

  return (
    <View style={styles.editor}>
      {listening && (
        <Text tone="accent" role="status">
          {WORDS[name].prompt ?? 'Press a button.'}
        </Text>
      )}
      <Row>
        <Button label={listening ? 'Cancel' : 'Assign'} onPress={() => setListening(!listening)} />
        <Button label="Clear" disabled={!binding} onPress={() => change(null)} />
      </Row>
      {binding && isAxis(name) && (
        <Toggle
          label="Invert"
          value={binding.invert}
          onChange={(invert) => change({ ...binding, invert })}
        />
      )}
      {binding && isAxis(name) && name !== 'lever' && (
        <Slider
          label="Dead zone"
          text={`${Math.round(binding.deadZone * 100)} %`}
          value={binding.deadZone * 100}
          min={0}
          max={MAX_DEAD_ZONE * 100}
          onChange={(percent) => change({ ...binding, deadZone: percent / 100 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ editor: { gap: space.s, padding: space.m } });
