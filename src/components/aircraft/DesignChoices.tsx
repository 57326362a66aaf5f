import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { DesignChoice } from '../../redux/aircraftChoice';
import { selectDesignAircraft } from '../../redux/designAircraft';
import { engines } from '../../redux/engines';
import { useAppSelector } from '../../redux/hooks';
import { jets } from '../../redux/jets';
import { propellers } from '../../redux/propellers';
import { wings } from '../../redux/wings';
import type { NamedDesign } from '../../services/labs/designRecord';
import { takesPropeller } from '../../services/labs/design/thrustMap';
import { useProGate } from '../pro/useProGate';
import { Button } from '../ui/Button';
import { ErrorText, Section } from '../ui/layout';
import { ListItem } from '../ui/ListItem';
import { Text } from '../ui/Text';
import type { AircraftPickerProps } from './AircraftPicker';

const OWN_PROPELLER = { id: '', name: 'The engine’s own' };

interface PartsProps {
  title: string;
  parts: NamedDesign[];
  chosen: NamedDesign;
  onPick(id: string): void;
}

function Parts({ title, parts, chosen, onPick }: PartsProps) {
  return (
    <Section title={title}>
      {parts.map(({ id, name }) => (
        <ListItem
          key={id}
          title={name}
          icon={id === chosen.id ? 'radiobox-marked' : 'radiobox-blank'}
          selected={id === chosen.id}
          onPress={() => onPick(id)}
        />
      ))}
    </Section>
  );
}

function PartPicker({ value, onChoose, onClose }: AircraftPickerProps) {
  const navigation = useNavigation();
  const [ids, setIds] = useState<Partial<DesignChoice>>(value.kind === 'design' ? value : {});
  const allWings = useAppSelector(wings.selectAll);
  const allEngines = [...useAppSelector(engines.selectAll), ...useAppSelector(jets.selectAll)];
  const allPropellers = [OWN_PROPELLER, ...useAppSelector(propellers.selectAll)];
  const wing = allWings.find(({ id }) => id === ids.wingId) ?? allWings.at(0);
  const engine = allEngines.find(({ id }) => id === ids.engineId) ?? allEngines.at(0);
  const propeller =
    engine && takesPropeller(engine)
      ? (allPropellers.find(({ id }) => id === ids.propellerId) ?? OWN_PROPELLER)
      : undefined;
  const choice: DesignChoice | undefined = wing &&
    engine && {
      kind: 'design',
      wingId: wing.id,
      engineId: engine.id,
      propellerId: propeller?.id || undefined,
    };
  const fault = useAppSelector((state) => choice && selectDesignAircraft(state, choice).fault);

  if (!wing || !engine || !choice) {
    const openLabs = () => {
      onClose();
      navigation.navigate('Labs');
    };
    return (
      <>
        <Text tone="muted">First save a wing, and an engine or a jet.</Text>
        <Button label="Open Labs" onPress={openLabs} />
      </>
    );
  }
  return (
    <>
      <Parts
        title="Wing"
        parts={allWings}
        chosen={wing}
        onPick={(wingId) => setIds({ ...ids, wingId })}
      />
      <Parts
        title="Both engines"
        parts={allEngines}
        chosen={engine}
        onPick={(engineId) => setIds({ ...ids, engineId })}
      />
      {propeller && (
        <Parts
          title="Propellers"
          parts={allPropellers}
          chosen={propeller}
          onPick={(propellerId) => setIds({ ...ids, propellerId })}
        />
      )}
      <ErrorText message={fault} />
      <Button
        label="Fly this design"
        kind="primary"
        disabled={!!fault}
        onPress={() => onChoose(choice)}
      />
    </>
  );
}

/** Puts lab designs together. Only an aircraft that can be trimmed is passed on. */
export function DesignChoices(props: AircraftPickerProps) {
  const { isPro, ifPro } = useProGate();
  const isChosen = props.value.kind === 'design';
  const [open, setOpen] = useState(isChosen);
  function toggle() {
    if (!isPro) props.onClose();
    ifPro(() => setOpen(!open));
  }
  return (
    <>
      <ListItem
        title="Lab design"
        detail={`${isPro ? '' : 'Pro. '}Your wing and engines on the twin’s body`}
        icon={isPro ? 'flask-outline' : 'lock'}
        selected={isChosen}
        onPress={toggle}
      />
      {open && isPro && <PartPicker {...props} />}
    </>
  );
}
