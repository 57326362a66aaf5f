import type { Dispatch } from '@reduxjs/toolkit';
import {
  conditionsSchema,
  DEFAULT_CONDITIONS,
  PRESETS,
  type PresetName,
  type SimConditions,
} from '../services/weather/conditions';
import { createStoredValue } from './stored';

export const conditions = createStoredValue(
  { name: 'conditions', label: 'choice of conditions', schema: conditionsSchema },
  DEFAULT_CONDITIONS,
);

export const presetChosen = (name: PresetName) => conditions.changed(PRESETS[name]);

export const hudToggled =
  () => (dispatch: Dispatch, getState: () => { conditions: SimConditions }) => {
    dispatch(conditions.changed({ hudOn: !getState().conditions.hudOn }));
  };
