import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { conditions, hudToggled } from '../../redux/conditions';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { listenForLetter } from '../../services/platform/keys';

/** The HUD starts as Settings says, and the H key toggles it while Fly is in front. */
export function useHudSwitches() {
  const dispatch = useAppDispatch();
  const hudOn = useAppSelector((state) => state.settings.hudDefault);
  useLayoutEffect(() => void dispatch(conditions.changed({ hudOn })), [dispatch, hudOn]);
  useFocusEffect(useCallback(() => listenForLetter('h', () => dispatch(hudToggled())), [dispatch]));
}
