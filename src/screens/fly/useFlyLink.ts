import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import { conditions } from '../../redux/conditions';
import { useAppDispatch } from '../../redux/hooks';
import { noticeShown } from '../../redux/notices';
import type { AppThunk } from '../../redux/store';
import { messageOf } from '../../utils/errors';
import type { FlightSession } from './FlightSession';
import { parseFlyLink, type FlyParams } from './flyLink';

const linkFollowed =
  (session: FlightSession, params: FlyParams): AppThunk =>
  (dispatch, getState) => {
    const { nm, belowDeg, mode, paused, conditions: changes } = parseFlyLink(params);
    dispatch(conditions.changed(changes));
    // A link that only sets the weather opens Fly as a launch does.
    if ([nm, belowDeg, mode, paused].every((value) => value === undefined)) return session.reset();
    const usualNm = mode === 'demo' ? session.demoNm() : getState().conditions.repositionNm;
    session.flyFrom({ kind: 'final', nm: nm ?? usualNm, belowDeg }, mode ?? 'hand');
    if (paused) session.pause();
  };

export function useFlyLink(session: FlightSession, params: FlyParams | undefined) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  useLayoutEffect(() => {
    if (!params || Object.keys(params).length === 0) return;
    try {
      dispatch(linkFollowed(session, params));
    } catch (error) {
      dispatch(noticeShown(messageOf(error)));
    }
    // Left in the route, the link would be followed again on each return to Fly.
    navigation.replaceParams({});
  }, [dispatch, navigation, params, session]);
}
