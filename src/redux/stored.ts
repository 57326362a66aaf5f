import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { RecordKind } from '../services/records/recordStore';

/** What saving and loading need to know of a slice. */
export interface Stored<State> {
  kind: RecordKind;
  records(state: State): Record<string, unknown>;
  loaded(records: Map<string, unknown>): UnknownAction;
}

const ONLY_ID = 'current';

/** A slice that holds one saved object, such as the settings. */
export function createStoredValue<Name extends string, Value extends object>(
  kind: RecordKind<Value> & { name: Name },
  initial: NoInfer<Value>,
) {
  type State = Record<Name, Value>;
  const slice = createSlice({
    name: kind.name,
    initialState: initial,
    reducers: {
      changed: (value, { payload }: PayloadAction<Partial<Value>>) => {
        Object.assign(value, payload);
      },
    },
  });
  const select = (state: State): Value => state[kind.name];
  const stored: Stored<State> = {
    kind,
    records: (state) => ({ [ONLY_ID]: select(state) }),
    loaded: (records) => slice.actions.changed((records.get(ONLY_ID) ?? {}) as Partial<Value>),
  };
  return {
    reducerPath: kind.name as Name,
    reducer: slice.reducer,
    changed: slice.actions.changed,
    select,
    stored,
  };
}

/** A slice that holds saved things, one record each, such as the airfoils. */
export function createStoredCollection<Name extends string, Item extends { id: string }>(
  kind: RecordKind<Item> & { name: Name },
  sortComparer: (a: Item, b: Item) => number,
) {
  type Items = EntityState<Item, string>;
  type State = Record<Name, Items>;
  const adapter = createEntityAdapter<Item>({ sortComparer });
  const slice = createSlice({
    name: kind.name,
    initialState: adapter.getInitialState() as Items,
    reducers: {
      loaded: (items, { payload }: PayloadAction<Item[]>) =>
        adapter.setAll(items as Items, payload),
      saved: (items, { payload }: PayloadAction<Item>) => adapter.setOne(items as Items, payload),
      removed: (items, { payload }: PayloadAction<string>) =>
        adapter.removeOne(items as Items, payload),
    },
  });
  const { selectAll, selectEntities } = adapter.getSelectors((state: State) => state[kind.name]);
  const stored: Stored<State> = {
    kind,
    records: selectEntities,
    loaded: (records) => slice.actions.loaded([...records.values()] as Item[]),
  };
  return {
    reducerPath: kind.name as Name,
    reducer: slice.reducer,
    saved: slice.actions.saved,
    removed: slice.actions.removed,
    selectAll,
    selectById: (state: State, id: string): Item | undefined => state[kind.name].entities[id],
    stored,
  };
}

/** Numeric, so that "Wing 2" comes before "Wing 10". */
const collator = new Intl.Collator(undefined, { numeric: true });

export const byName = (a: { name: string }, b: { name: string }): number =>
  collator.compare(a.name, b.name);
