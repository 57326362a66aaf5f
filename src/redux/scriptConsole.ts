import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ConsoleLine } from '../services/scripting/console';

export interface RunReport {
  scriptId?: string;
  lines: ConsoleLine[];
}

/** The console of the latest Run. */
export const scriptConsole = createSlice({
  name: 'scriptConsole',
  initialState: { lines: [] } as RunReport,
  reducers: { runReported: (_, { payload }: PayloadAction<RunReport>) => payload },
});

export const { runReported } = scriptConsole.actions;
