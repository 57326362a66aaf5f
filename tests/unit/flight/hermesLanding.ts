import { coupled, fly, onFinal, wind } from '../../support/flying';

export const land = () =>
  fly(coupled(onFinal(3, { conditions: wind(10, 12, 8, true) })), 600).report;
