import { useEffect, useLayoutEffect, useState } from 'react';
import { aircraftChosen } from '../../redux/aircraftChoice';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { noticeShown } from '../../redux/notices';
import { loadScenery } from '../../services/airport/scenery/loadScenery';
import type { Start } from '../../services/flight/start';
import { messageOf } from '../../utils/errors';
import { FlightSession } from './FlightSession';
import { useChosenAircraft } from './useChosenAircraft';

/** Level under the glide path, with minutes of room to try a script in. */
const SCRIPT_START: Start = { kind: 'final', nm: 10, belowDeg: 0.3 };

/** The screen's one session, restarted whenever another aircraft is chosen. */
export function useFlightSession(): FlightSession {
  const store = useAppStore();
  const [session] = useState(
    () =>
      new FlightSession({
        conditions: () => store.getState().conditions,
        onRefused: (message) => store.dispatch(noticeShown(message)),
      }),
  );

  const choice = useAppSelector((state) => state.aircraftChoice);
  const aircraft = useChosenAircraft();
  // A layout effect, so that a script attaches to a flight that has already restarted.
  useLayoutEffect(() => {
    const started =
      choice.kind === 'script'
        ? session.flyFrom(SCRIPT_START, 'hand', aircraft)
        : session.reposition(store.getState().conditions.repositionNm, aircraft);
    if (!started && choice.kind !== 'twin') store.dispatch(aircraftChosen({ kind: 'twin' }));
  }, [aircraft, choice, session, store]);

  useEffect(() => {
    loadScenery().then(
      (scenery) => (session.flight.ground = scenery.groundElevationM),
      (error: unknown) =>
        store.dispatch(noticeShown(`The terrain did not load. ${messageOf(error)}`)),
    );
  }, [session, store]);

  return session;
}
