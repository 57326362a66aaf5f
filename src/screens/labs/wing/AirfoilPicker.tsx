import { nanoid } from '@reduxjs/toolkit';
import { Button } from '../../../components/ui/Button';
import { ErrorText, Section } from '../../../components/ui/layout';
import { ListItem } from '../../../components/ui/ListItem';
import { Text } from '../../../components/ui/Text';
import { airfoils } from '../../../redux/airfoils';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { FIRST_AIRFOIL } from '../../../services/labs/airfoil/airfoilDraft';
import { describeAirfoil } from '../airfoil/airfoilWords';

interface Props {
  airfoilId: string;
  error?: string;
  onChange(airfoilId: string): void;
}

export function AirfoilPicker({ airfoilId, error, onChange }: Props) {
  const dispatch = useAppDispatch();
  const saved = useAppSelector(airfoils.selectAll);

  function addFirstAirfoil() {
    const id = nanoid();
    dispatch(airfoils.saved({ ...FIRST_AIRFOIL, id }));
    onChange(id);
  }

  return (
    <Section title="Airfoil">
      <ErrorText message={error} />
      {saved.map((airfoil) => (
        <ListItem
          key={airfoil.id}
          title={airfoil.name}
          detail={describeAirfoil(airfoil)}
          icon={airfoil.id === airfoilId ? 'radiobox-marked' : 'radiobox-blank'}
          selected={airfoil.id === airfoilId}
          onPress={() => airfoil.id !== airfoilId && onChange(airfoil.id)}
        />
      ))}
      {saved.length === 0 && (
        <>
          <Text tone="muted">
            You have none saved. Design one in the Airfoil lab, or start with a classic.
          </Text>
          <Button label={`Add ${FIRST_AIRFOIL.name}`} icon="plus" onPress={addFirstAirfoil} />
        </>
      )}
    </Section>
  );
}
