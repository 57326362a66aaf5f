import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { hudToggled } from '../../redux/conditions';
import { selectIsPro } from '../../redux/entitlement';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { padMapping } from '../../redux/padMapping';
import type { Flight } from '../../services/flight/flight';
import { flyByPad } from '../../services/gamepad/padPilot';
import { gamepads } from '../../services/platform/gamepads';
import type { FlyActions } from './FlightSession';

/** With Pro, game controllers fly the aircraft while Fly is in front. */
export function usePadControls(flight: Flight, actions: FlyActions): void {
  const dispatch = useAppDispatch();
  const isPro = useAppSelector(selectIsPro);
  const mapping = useAppSelector(padMapping.select);
  useFocusEffect(
    useCallback(() => {
      if (!isPro) return;
      return flyByPad(gamepads, flight, mapping, {
        hud: () => dispatch(hudToggled()),
        pause: () => actions.togglePause(),
        autopilot: () => actions.chooseMode(flight.autopilot.engaged ? 'hand' : 'autopilot'),
      });
    }, [actions, dispatch, flight, isPro, mapping]),
  );
}
