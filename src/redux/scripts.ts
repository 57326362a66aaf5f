import { EXAMPLES, type Example } from '../services/scripting/examples';
import { createScript, scriptSchema, type Script } from '../services/scripting/script';
import { aircraftChosen } from './aircraftChoice';
import type { AppThunk, RootState } from './store';
import { byName, createStoredCollection } from './stored';

// Scripts are files, so the slice leaves out what would put it in the store's own storage.
const { stored, ...slice } = createStoredCollection(
  { name: 'scripts', label: 'script', schema: scriptSchema },
  byName,
);
export const scripts = slice;
export const storedScripts = stored;

/** One of the user's scripts, or an example. */
export const selectScript = (state: RootState, id: string): Script | Example | undefined =>
  scripts.selectById(state, id) ?? EXAMPLES.find((example) => example.id === id);

/** Adds a new script or a copy, and returns its id. */
export const scriptCreated =
  (original?: Script | Example): AppThunk<string> =>
  (dispatch, getState) => {
    const script = createScript(scripts.selectAll(getState()), original);
    dispatch(scripts.saved(script));
    return script.id;
  };

export const scriptChanged =
  (id: string, changes: Partial<Pick<Script, 'name' | 'source' | 'lastCheckOk'>>): AppThunk =>
  (dispatch, getState) => {
    const script = scripts.selectById(getState(), id);
    if (
      !script ||
      Object.entries(changes).every(([key, to]) => script[key as keyof Script] === to)
    ) {
      return;
    }
    dispatch(scripts.saved({ ...script, ...changes, updatedAt: new Date().toISOString() }));
  };

export const scriptDeleted =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const choice = getState().aircraftChoice;
    if (choice.kind === 'script' && choice.scriptId === id) {
      dispatch(aircraftChosen({ kind: 'twin' }));
    }
    dispatch(scripts.removed(id));
  };

let runs = 0;

/** What Fly flies, from a clean start each time. */
export const scriptChoice = (scriptId: string) =>
  ({ kind: 'script', scriptId, run: ++runs }) as const;
