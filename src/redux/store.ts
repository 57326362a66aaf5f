import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { aircraftChoice } from './aircraftChoice';
import { airfoils } from './airfoils';
import { conditions } from './conditions';
import { engines } from './engines';
import { entitlement } from './entitlement';
import { jets } from './jets';
import { notices } from './notices';
import { padMapping } from './padMapping';
import { portPermissions } from './portPermissions';
import { propellers } from './propellers';
import { scenarioRuns } from './scenarioRuns';
import { scriptConsole } from './scriptConsole';
import { scripts } from './scripts';
import { settings } from './settings';
import type { Stored } from './stored';
import { linkStatus, udpHost } from './udpHost';
import { wings } from './wings';

const slices = [
  notices,
  aircraftChoice,
  conditions,
  settings,
  scripts,
  portPermissions,
  scriptConsole,
  airfoils,
  wings,
  engines,
  jets,
  propellers,
  scenarioRuns,
  entitlement,
  padMapping,
  udpHost,
  linkStatus,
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
