import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../redux/hooks';
import { scriptChanged } from '../../redux/scripts';
import { loadLuaHost } from '../../services/platform/luaHost';
import type { ConsoleLine } from '../../services/scripting/console';
import { checkScript } from '../../services/scripting/sandbox';
import { messageOf } from '../../utils/errors';

/** Saving and checking a long script take a moment, so they wait for a pause in the typing. */
const PAUSE_MS = 300;
/** Typing that never pauses is saved this often. */
const LONGEST_UNSAVED_MS = 5000;

/** The text in the editor, which saves and checks itself. */
export function useScriptDraft(id: string, savedSource: string) {
  const dispatch = useAppDispatch();
  const [source, setSource] = useState(savedSource);
  const [problem, setProblem] = useState<ConsoleLine>();
  const latest = useRef({ source, savedMs: Date.now() }).current;

  const save = useCallback(() => {
    latest.savedMs = Date.now();
    dispatch(scriptChanged(id, { source: latest.source }));
  }, [dispatch, id, latest]);

  /** Resolves with the first syntax error, if there is one. */
  const check = useCallback(async () => {
    save();
    const found = await loadLuaHost()
      .then((host) => checkScript(host, latest.source))
      .catch((error: unknown): ConsoleLine => {
        return { kind: 'error', text: `Lua did not start: ${messageOf(error)}` };
      });
    dispatch(scriptChanged(id, { lastCheckOk: !found }));
    setProblem(found);
    return found;
  }, [dispatch, id, latest, save]);

  useEffect(() => {
    const timer = setTimeout(check, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [check, source]);

  useFocusEffect(
    useCallback(() => {
      const appState = AppState.addEventListener('change', save);
      return () => {
        appState.remove();
        save();
      };
    }, [save]),
  );

  function edit(text: string) {
    setSource((latest.source = text.replace(/\r\n?/g, '\n')));
    if (Date.now() - latest.savedMs > LONGEST_UNSAVED_MS) save();
  }

  return { source, problem, edit, check };
}
