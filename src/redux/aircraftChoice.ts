import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface DesignChoice {
  kind: 'design';
  wingId: string;
  /** Of an engine or of a jet. */
  engineId: string;
  /** In place of the engine's own propeller. */
  propellerId?: string;
}

export type AircraftChoice =
  | { kind: 'twin' }
  /** `run` changes on each Run, so that the same script starts afresh. */
  | { kind: 'script'; scriptId: string; run: number }
  | DesignChoice;

/** What Fly is flying. It is not saved, so a faulty script never greets the next launch. */
export const aircraftChoice = createSlice({
  name: 'aircraftChoice',
  initialState: { kind: 'twin' } as AircraftChoice,
  reducers: { aircraftChosen: (_, { payload }: PayloadAction<AircraftChoice>) => payload },
});

export const { aircraftChosen } = aircraftChoice.actions;
