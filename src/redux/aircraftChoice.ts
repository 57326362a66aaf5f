import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type AircraftChoice =
  | { kind: 'twin' }
  /** `run` changes on each Run, so that the same script starts afresh. */
  | { kind: 'script'; scriptId: string; run: number }
  | { kind: 'design'; wingId: string; engineId: string; propellerId?: string };

/** What Fly is flying. It is not saved, so a faulty script never greets the next launch. */
export const aircraftChoice = createSlice({
  name: 'aircraftChoice',
  initialState: { kind: 'twin' } as AircraftChoice,
  reducers: { aircraftChosen: (_, { payload }: PayloadAction<AircraftChoice>) => payload },
});

export const { aircraftChosen } = aircraftChoice.actions;
