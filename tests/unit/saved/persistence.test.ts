import { combineSlices, configureStore } from '@reduxjs/toolkit';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { conditions, presetChosen } from '../../../src/redux/conditions';
import { notices } from '../../../src/redux/notices';
import { persist } from '../../../src/redux/persistence';
import { byName, createStoredCollection } from '../../../src/redux/stored';
import { activePreset, DEFAULT_CONDITIONS } from '../../../src/services/weather/conditions';

const noteKind = {
  name: 'notes',
  label: 'note',
  schema: z.object({ id: z.string(), name: z.string() }),
};
const record = (data, version = 1) => JSON.stringify({ version, data });

function memoryStorage(entries = {}) {
  const items = new Map(Object.entries(entries));
  return {
    items,
    getAllKeys: vi.fn(async () => [...items.keys()]),
    getItem: vi.fn(async (key) => items.get(key) ?? null),
    setItem: vi.fn(async (key, value) => void items.set(key, value)),
    removeItem: vi.fn(async (key) => void items.delete(key)),
  };
}

async function launch(storage, kind = noteKind) {
  const notes = createStoredCollection(kind, byName);
  const store = configureStore({ reducer: combineSlices(notices, conditions, notes) });
  const flush = await persist(store, [conditions.stored, notes.stored], storage);
  const names = () => notes.selectAll(store.getState()).map(({ name }) => name);
  return { ...store, notes, names, flush };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('saved data', () => {
  it('writes a tap at once, and opens it after a restart', async () => {
    const storage = memoryStorage();
    (await launch(storage)).dispatch(presetChosen('cat2'));
    await vi.advanceTimersByTimeAsync(0);
    expect(activePreset((await launch(storage)).getState().conditions)).toBe('cat2');
  });

  it('writes a dragged slider a few times, ending on its last value', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    for (let rvrM = 100; rvrM <= 220; rvrM++) {
      app.dispatch(conditions.changed({ rvrM }));
      await vi.advanceTimersByTimeAsync(16);
    }
    await vi.runAllTimersAsync();
    expect(storage.setItem.mock.calls.length).toBeLessThanOrEqual(6);
    expect((await launch(storage)).getState().conditions.rvrM).toBe(220);
  });

  it('never makes one save wait for another', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    app.dispatch(presetChosen('night'));
    for (const id of ['10', '2']) app.dispatch(app.notes.saved({ id, name: `Note ${id}` }));
    await vi.advanceTimersByTimeAsync(0);
    expect((await launch(storage)).names()).toEqual(['Note 2', 'Note 10']);
  });

  it('writes and deletes one record a key', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    for (const id of ['a', 'b']) app.dispatch(app.notes.saved({ id, name: id }));
    await app.flush();
    app.dispatch(app.notes.removed('a'));
    await app.flush();
    expect([...storage.items.keys()]).toEqual(['notes/b']);
    expect(storage.setItem).toHaveBeenCalledTimes(2);
  });

  it('sets any damaged record aside with a message, keeps it, and opens the rest', async () => {
    const damage = fc.oneof(
      fc.string(),
      fc.json(),
      fc.jsonValue().map((data) => record(data)),
    );
    await fc.assert(
      fc.asyncProperty(damage, async (text) => {
        const storage = memoryStorage({
          'conditions/current': text,
          'notes/a': record({ id: 'a', name: 'kept' }),
        });
        const app = await launch(storage);
        expect(app.getState().conditions).toEqual(DEFAULT_CONDITIONS);
        expect(app.getState().notices).toEqual([expect.stringContaining('is damaged')]);
        expect(app.names()).toEqual(['kept']);
        app.dispatch(presetChosen('night'));
        await app.flush();
        expect([...storage.items.values()]).toContain(text);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it('sets a newer record aside, and opens it once the app catches up', async () => {
    const storage = memoryStorage({
      'notes/new': record({ id: 'new', name: 'NEW' }, 2),
      'notes/old': record({ id: 'old', name: 'old' }),
    });
    const older = await launch(storage);
    expect(older.names()).toEqual(['old']);
    expect(older.getState().notices).toEqual([expect.stringContaining('newer version')]);

    const shout = (note) => ({ ...note, name: note.name.toUpperCase() });
    expect((await launch(storage, { ...noteKind, migrations: [shout] })).names()).toEqual([
      'NEW',
      'OLD',
    ]);
  });

  it('never writes over a record that it could not read', async () => {
    const stored = record({ ...DEFAULT_CONDITIONS, windKt: 33 });
    for (const failing of ['getItem', 'getAllKeys']) {
      const storage = memoryStorage({ 'conditions/current': stored });
      storage[failing].mockRejectedValue(new Error('disk busy'));
      const app = await launch(storage);
      app.dispatch(presetChosen('night'));
      await app.flush();
      expect(storage.items.get('conditions/current')).toBe(stored);
      expect(app.getState().notices).toHaveLength(2);
    }
  });

  it('reports a failed write, and tries again when the app leaves the screen', async () => {
    const storage = memoryStorage();
    const app = await launch(storage);
    storage.setItem.mockRejectedValueOnce(new Error('disk full'));
    app.dispatch(app.notes.saved({ id: 'a', name: 'first' }));
    await vi.runAllTimersAsync();
    expect(app.getState().notices).toEqual(['Your note could not be saved: disk full']);
    await app.flush();
    expect((await launch(storage)).names()).toEqual(['first']);
  });

  it('loses nothing when the app is killed between setting a record aside and removing it', async () => {
    const storage = memoryStorage({ 'notes/a': '{"version":1,"da' });
    storage.removeItem.mockReturnValueOnce(new Promise(() => {}));
    void launch(storage);
    await vi.advanceTimersByTimeAsync(10);
    await launch(storage);
    expect([...storage.items.values()]).toContain('{"version":1,"da');
  });
});
