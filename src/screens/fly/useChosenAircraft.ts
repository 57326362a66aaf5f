import { useEffect } from 'react';
import { aircraftChosen } from '../../redux/aircraftChoice';
import { selectDesignAircraft } from '../../redux/designAircraft';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { noticeShown } from '../../redux/notices';
import type { Aircraft } from '../../services/flight/aircraft';
import { LIGHT_TWIN } from '../../services/flight/lightTwin';

/** The aircraft for `state.aircraftChoice`. A new object restarts the flight. */
export function useChosenAircraft(): Aircraft {
  const dispatch = useAppDispatch();
  const design = useAppSelector((state) =>
    state.aircraftChoice.kind === 'design'
      ? selectDesignAircraft(state, state.aircraftChoice)
      : undefined,
  );
  const fault = design?.fault;
  useEffect(() => {
    if (!fault) return;
    dispatch(aircraftChosen({ kind: 'twin' }));
    dispatch(noticeShown(`${fault} Fly is back on the light twin.`));
  }, [fault, dispatch]);
  return design?.aircraft ?? LIGHT_TWIN;
}
