import { useLayoutEffect, useRef, useState } from 'react';
import { layoutOf } from '../../components/overlay/OverlayShapes';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { noticeShown } from '../../redux/notices';
import { runReported } from '../../redux/scriptConsole';
import { selectScript } from '../../redux/scripts';
import { openScriptWorld } from '../../redux/scriptWorld';
import type { Shape } from '../../services/scripting/overlay';
import { ScriptRun, type ScriptWorld } from '../../services/scripting/scriptRun';
import { messageOf } from '../../utils/errors';
import type { FlightSession } from './FlightSession';

/** A script may print on every step, which is more often than anyone can read. */
const REPORT_INTERVAL_MS = 250;

/**
 * Flies the chosen script, from a clean start each time the flight starts. Returns a function that
 * gives its latest shapes, and renders again only when their layout changes.
 */
export function useScriptRun(session: FlightSession): () => readonly Shape[] {
  const store = useAppStore();
  const choice = useAppSelector((state) => state.aircraftChoice);
  const shapes = useRef<readonly Shape[]>([]);
  const [, setLayout] = useState('');

  // A layout effect, so that the script has let go before the session starts the next aircraft.
  useLayoutEffect(() => {
    if (choice.kind !== 'script') return undefined;
    const { scriptId } = choice;
    let world: ScriptWorld | undefined;
    let run: ScriptRun | undefined;
    let start: number | undefined;
    let reported: number | undefined;
    let layout: string | undefined;

    const refuse = (error: unknown) =>
      store.dispatch(noticeShown(`The script could not start: ${messageOf(error)}`));

    function restart(opened: ScriptWorld) {
      void run?.stop();
      [run, reported, start] = [undefined, undefined, session.starts];
      const source = selectScript(store.getState(), scriptId)?.source ?? '';
      try {
        run = new ScriptRun(session.flight, session.lastStart, source, opened);
      } catch (error) {
        refuse(error);
      }
    }

    function report() {
      if (!run || run.console.revision === reported) return;
      reported = run.console.revision;
      store.dispatch(runReported({ scriptId, lines: [...run.console.lines] }));
    }

    store.dispatch(runReported({ scriptId, lines: [] }));
    openScriptWorld(store).then((opened) => (world = opened), refuse);
    const timer = setInterval(report, REPORT_INTERVAL_MS);
    const unsubscribe = session.feed.subscribe(() => {
      if (world && start !== session.starts) restart(world);
      shapes.current = run?.draw() ?? [];
      const next = layoutOf(shapes.current);
      if (next !== layout) setLayout((layout = next));
    });
    return () => {
      unsubscribe();
      clearInterval(timer);
      report();
      void run?.stop();
    };
  }, [choice, session, store]);

  return () => shapes.current;
}
