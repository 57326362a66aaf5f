import { useState } from 'react';
import { AircraftPicker } from '../../../components/aircraft/AircraftPicker';
import { ListItem } from '../../../components/ui/ListItem';
import type { AircraftChoice } from '../../../redux/aircraftChoice';
import { selectDesignAircraft } from '../../../redux/designAircraft';
import { useAppSelector } from '../../../redux/hooks';
import { selectScript } from '../../../redux/scripts';
import type { RootState } from '../../../redux/store';
import { LIGHT_TWIN } from '../../../services/flight/lightTwin';

function selectChoiceName(state: RootState, choice: AircraftChoice): string {
  if (choice.kind === 'twin') return LIGHT_TWIN.name;
  if (choice.kind === 'script')
    return selectScript(state, choice.scriptId)?.name ?? 'Deleted script';
  return selectDesignAircraft(state, choice).aircraft?.name ?? 'Lab design';
}

interface Props {
  value: AircraftChoice;
  onChange(choice: AircraftChoice): void;
}

export function AircraftField({ value, onChange }: Props) {
  const name = useAppSelector((state) => selectChoiceName(state, value));
  const [picking, setPicking] = useState(false);
  function choose(choice: AircraftChoice) {
    onChange(choice);
    setPicking(false);
  }
  return (
    <>
      <ListItem title="Aircraft" detail={name} icon="airplane" onPress={() => setPicking(true)} />
      {picking && (
        <AircraftPicker value={value} onChoose={choose} onClose={() => setPicking(false)} />
      )}
    </>
  );
}
