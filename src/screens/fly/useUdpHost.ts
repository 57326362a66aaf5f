import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { selectIsPro } from '../../redux/entitlement';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { noticeShown } from '../../redux/notices';
import { linkClosed, linkFailed, trafficCounted, udpHost } from '../../redux/udpHost';
import { HostLink } from '../../services/link/hostLink';
import { openUdpPort } from '../../services/platform/udp';
import { messageOf } from '../../utils/errors';
import type { FlightSession } from './FlightSession';

const STANDSTILL_TICK_S = 0.05;
const COUNT_INTERVAL_MS = 1000;

/** iOS may reclaim a suspended app's sockets, so they are opened afresh when it returns. */
function useIsSuspended(): boolean {
  const [isSuspended, setIsSuspended] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const watch = AppState.addEventListener('change', (now) =>
      setIsSuspended(now === 'background'),
    );
    return () => watch.remove();
  }, []);
  return isSuspended;
}

/** Links the flight to the UDP host while that is switched on and Pro is active. */
export function useUdpHost(session: FlightSession): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const host = useAppSelector(udpHost.select);
  const isPro = useAppSelector(selectIsPro);
  const isSuspended = useIsSuspended();

  useEffect(() => {
    if (!host.enabled || !isPro || isSuspended) return;
    let isWanted = true;
    const timers: ReturnType<typeof setInterval>[] = [];

    function report(message: string) {
      if (!isWanted) return;
      dispatch(linkFailed(message));
      dispatch(noticeShown(message));
    }
    const link = new HostLink(session.flight, host, openUdpPort, {
      onSendFailed: report,
      onHandBack: () => dispatch(noticeShown('The UDP host fell silent. You have control.')),
      onPauseToggled() {
        if (navigation.isFocused()) session.togglePause();
      },
    });
    function standStill() {
      const { paused, outcome } = session.getStatus();
      if (paused || outcome !== 'flying') link.standStill(STANDSTILL_TICK_S);
    }
    const count = () => dispatch(trafficCounted({ ...link.traffic }));

    link.open().then(
      () => {
        if (!isWanted) return;
        count();
        timers.push(setInterval(count, COUNT_INTERVAL_MS));
        timers.push(setInterval(standStill, STANDSTILL_TICK_S * 1000));
      },
      (error: unknown) => report(messageOf(error)),
    );
    return () => {
      isWanted = false;
      timers.forEach(clearInterval);
      void link.close();
      dispatch(linkClosed());
    };
  }, [dispatch, host, isPro, isSuspended, navigation, session]);
}
