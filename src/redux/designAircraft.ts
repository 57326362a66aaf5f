import { createSelector } from '@reduxjs/toolkit';
import type { Aircraft } from '../services/flight/aircraft';
import { designAircraft } from '../services/labs/design/designAircraft';
import { messageOf } from '../utils/errors';
import type { DesignChoice } from './aircraftChoice';
import { engines } from './engines';
import { selectIsPro } from './entitlement';
import { jets } from './jets';
import { propellers } from './propellers';
import type { RootState } from './store';
import { wings } from './wings';

type Built = { aircraft: Aircraft; fault?: undefined } | { aircraft?: undefined; fault: string };

/** The aircraft that a choice of parts makes, or why there is none. It lasts until a part changes. */
export const selectDesignAircraft = createSelector(
  [
    (state: RootState) => selectIsPro(state),
    (state: RootState, { wingId }: DesignChoice) => wings.selectById(state, wingId),
    (state: RootState, { engineId }: DesignChoice) =>
      engines.selectById(state, engineId) ?? jets.selectById(state, engineId),
    (state: RootState, { propellerId }: DesignChoice) =>
      propellerId ? propellers.selectById(state, propellerId) : 'own',
  ],
  (isPro, wing, engine, propeller): Built => {
    if (!isPro) return { fault: 'Flying your own design needs Pro.' };
    if (!wing || !engine || !propeller) {
      return {
        fault: `The design's ${!wing ? 'wing' : !engine ? 'engine' : 'propeller'} has been deleted.`,
      };
    }
    try {
      return {
        aircraft: designAircraft({
          wing,
          engine,
          propeller: propeller === 'own' ? undefined : propeller,
        }),
      };
    } catch (error) {
      return { fault: messageOf(error) };
    }
  },
);
