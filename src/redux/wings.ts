import { createAction, createNextState, isAnyOf } from '@reduxjs/toolkit';
import { wingSchema } from '../services/labs/wing/wing';
import { airfoils } from './airfoils';
import { byName, createStoredCollection } from './stored';

/** The airfoil with this id has another shape or polar than before. */
export const airfoilChanged = createAction<string>('wings/airfoilChanged');

const collection = createStoredCollection(
  { name: 'wings', label: 'wing', schema: wingSchema },
  byName,
);

/** A wing's results last only as long as the airfoil that they came from. */
const reducer: typeof collection.reducer = (state, action) => {
  const next = collection.reducer(state, action);
  if (!isAnyOf(airfoilChanged, airfoils.removed)(action)) return next;
  return createNextState(next, ({ entities }) => {
    for (const wing of Object.values(entities)) {
      if (wing.airfoilId === action.payload) delete wing.results;
    }
  });
};

export const wings = { ...collection, reducer };
