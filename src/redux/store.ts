import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { aeroSlices } from './aeroSlices';
import { aircraftChoice } from './aircraftChoice';
import { conditions } from './conditions';
import { linkSlices } from './linkSlices';
import { notices } from './notices';
import { proSlices } from './proSlices';
import { propulsionSlices } from './propulsionSlices';
import { scenarioSlices } from './scenarioSlices';
import { scriptSlices } from './scriptSlices';
import { settings } from './settings';
import type { Stored } from './stored';

const slices = [
  notices,
  aircraftChoice,
  conditions,
  settings,
  ...scriptSlices,
  ...aeroSlices,
  ...propulsionSlices,
  ...scenarioSlices,
  ...proSlices,
  ...linkSlices,
] as const;

const reducer = combineSlices(...slices);

export type RootState = ReturnType<typeof reducer>;

export const storedSlices = slices.flatMap((slice): Stored<RootState>[] =>
  'stored' in slice ? [slice.stored] : [],
);

export const createStore = () =>
  configureStore({
    reducer,
    // These checks walk every saved polar on each action, which stalls a development build.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = (dispatch: AppDispatch, getState: () => RootState) => Result;
