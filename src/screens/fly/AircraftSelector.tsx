import { AircraftPicker } from '../../components/aircraft/AircraftPicker';
import { aircraftChosen } from '../../redux/aircraftChoice';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';

export function AircraftSelector({ onClose }: { onClose(): void }) {
  const dispatch = useAppDispatch();
  return (
    <AircraftPicker
      value={useAppSelector((state) => state.aircraftChoice)}
      onChoose={(choice) => {
        dispatch(aircraftChosen(choice));
        onClose();
      }}
      onClose={onClose}
    />
  );
}
