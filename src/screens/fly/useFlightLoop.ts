import { useDrawerStatus } from '@react-navigation/drawer';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, type RefObject } from 'react';
import { AppState } from 'react-native';
import type { SceneHandle } from '../../components/scene/SceneView';
import type { FlightSession } from './FlightSession';

/** The one animation loop. It runs while Fly is in front, and leaving pauses the flight. */
export function useFlightLoop(session: FlightSession, scene: RefObject<SceneHandle | null>) {
  useFocusEffect(
    useCallback(() => {
      const { flight } = session;
      let lastMs: number | undefined;
      let request = requestAnimationFrame(function frame(nowMs) {
        request = requestAnimationFrame(frame);
        session.frame((nowMs - (lastMs ?? nowMs)) / 1000);
        scene.current?.draw(flight.eyePose(), flight.state.timeS);
        lastMs = nowMs;
      });
      const appState = AppState.addEventListener('change', (state) => {
        if (state !== 'active') session.pause();
      });
      return () => {
        cancelAnimationFrame(request);
        appState.remove();
        session.pause();
      };
    }, [scene, session]),
  );

  const menuOpen = useDrawerStatus() === 'open';
  useEffect(() => {
    if (menuOpen) session.pause();
  }, [menuOpen, session]);
}
