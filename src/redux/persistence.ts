import type { Store } from '@reduxjs/toolkit';
import { RecordStore, type KeyValueStore } from '../services/records/recordStore';
import { noticeShown } from './notices';
import type { Stored } from './stored';

/** A change is written at once, but one record, such as a dragged slider's, at most this often. */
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

  const writers = slices.map((slice) =>
    throttledWriter(
      () => slice.records(store.getState()),
      (id, record) => recordStore.write(slice.kind, id, record),
    ),
  );
  store.subscribe(() => writers.forEach((writer) => writer.writeChanges()));
  return async () => void (await Promise.all(writers.map((writer) => writer.flush())));
}

function throttledWriter(
  records: () => Record<string, unknown>,
  write: (id: string, record: unknown) => Promise<boolean>,
) {
  const sent = new Map(Object.entries(records()));
  const resting = new Set<string>();
  const failed = new Set<string>();
  let writing = Promise.resolve();

  function send(id: string, record: unknown) {
    if (record === undefined) sent.delete(id);
    else sent.set(id, record);
    failed.delete(id);
    writing = writing.then(async () => void ((await write(id, record)) || failed.add(id)));
  }

  function changedIds(): string[] {
    const current = records();
    const ids = new Set([...sent.keys(), ...Object.keys(current)]);
    return [...ids].filter((id) => sent.get(id) !== current[id]);
  }

  function writeChanges() {
    for (const id of changedIds().filter((changed) => !resting.has(changed))) {
      send(id, records()[id]);
      resting.add(id);
      setTimeout(() => {
        resting.delete(id);
        writeChanges();
      }, WRITE_INTERVAL_MS);
    }
  }

  /** Also tries again whatever failed. */
  function flush() {
    for (const id of new Set([...changedIds(), ...failed])) send(id, records()[id]);
    return writing;
  }

  return { writeChanges, flush };
}
