import type { AircraftChoice } from '../../redux/aircraftChoice';
import { useAppSelector } from '../../redux/hooks';
import { scriptChoice, scripts } from '../../redux/scripts';
import { LIGHT_TWIN } from '../../services/flight/lightTwin';
import { EXAMPLES } from '../../services/scripting/examples';
import { Dialog } from '../ui/Dialog';
import { Section } from '../ui/layout';
import { ListItem } from '../ui/ListItem';
import { DesignChoices } from './DesignChoices';

export interface AircraftPickerProps {
  value: AircraftChoice;
  /** The owner closes the picker. */
  onChoose(choice: AircraftChoice): void;
  onClose(): void;
}

/** The light twin, the lab designs and the scripts. */
export function AircraftPicker(props: AircraftPickerProps) {
  const { value, onChoose, onClose } = props;
  const own = useAppSelector(scripts.selectAll);
  const scriptItem = ({ id, name }: { id: string; name: string }, detail?: string) => (
    <ListItem
      key={id}
      title={name}
      detail={detail}
      icon="script-text-outline"
      selected={value.kind === 'script' && value.scriptId === id}
      onPress={() => onChoose(scriptChoice(id))}
    />
  );
  return (
    <Dialog title="Aircraft" onClose={onClose}>
      <ListItem
        title={LIGHT_TWIN.name}
        detail="The default model"
        icon="airplane"
        selected={value.kind === 'twin'}
        onPress={() => onChoose({ kind: 'twin' })}
      />
      <DesignChoices {...props} />
      {own.length > 0 && (
        <Section title="My Scripts">
          {own.map((script) =>
            scriptItem(script, script.lastCheckOk ? undefined : 'Has a syntax error'),
          )}
        </Section>
      )}
      <Section title="Example scripts">{EXAMPLES.map((example) => scriptItem(example))}</Section>
    </Dialog>
  );
}
