import type { Store } from '@reduxjs/toolkit';
import { RecordStore, type KeyValueStore } from '../services/records/recordStore';
import { noticeShown } from './notices';
import type { Stored } from './stored';

/** A tap is written at once; a dragged slider is written at most this often. */
const WRITE_INTERVAL_MS = 500;

/**
 * Loads every stored slice, then writes each record that changes.
 * Resolves with a function that writes whatever is still waiting.
 */
export async function persist<State>(
  store: Store<State>,
  slices: Stored<State>[],
  storage: KeyValueStore,
): Promise<() => Promise<void>> {
  const recordStore = new RecordStore(storage, (message) => store.dispatch(noticeShown(message)));
  const loaded = await recordStore.load(slices.map(({ kind }) => kind));
  slices.forEach((slice, i) => store.dispatch(slice.loaded(loaded[i])));

  const snapshot = () => slices.map((slice) => slice.records(store.getState()));
  const onDisk = snapshot().map((records) => new Map(Object.entries(records)));

  async function writeChanges() {
    for (const [i, records] of snapshot().entries()) {
      for (const id of new Set([...onDisk[i].keys(), ...Object.keys(records)])) {
        if (onDisk[i].get(id) === records[id]) continue;
        // A failed write stays different from `onDisk`, so the next change tries it again.
        if (await recordStore.write(slices[i].kind, id, records[id])) {
          onDisk[i].set(id, records[id]);
        }
      }
    }
  }

  let writing = Promise.resolve();
  const flush = () => (writing = writing.then(writeChanges));

  let seen = snapshot().flatMap(Object.values);
  let resting = false;
  function writeIfChanged() {
    if (resting) return;
    const current = snapshot().flatMap(Object.values);
    if (current.length === seen.length && current.every((record, i) => record === seen[i])) return;
    seen = current;
    resting = true;
    void flush();
    setTimeout(() => {
      resting = false;
      writeIfChanged();
    }, WRITE_INTERVAL_MS);
  }

  store.subscribe(writeIfChanged);
  return flush;
}
