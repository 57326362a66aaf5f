import { runwayFrame } from '../airport/runway';
import type { Flight } from '../flight/flight';
import { VARIABLES, type Variable } from '../flight/variables';

export type WritableVariable = Required<Variable>;

export const isWritable = (variable: Variable): variable is WritableVariable =>
  variable.write !== undefined;

const BY_NAME = new Map(VARIABLES.map((variable) => [variable.name, variable]));

/** A row of the flight's table of variables. */
export function variable(name: string): Variable {
  const found = BY_NAME.get(name);
  if (!found) throw new Error(`The flight has no variable "${name}".`);
  return found;
}

export function writable(name: string): WritableVariable {
  const found = variable(name);
  if (!isWritable(found)) throw new Error(`The variable "${name}" cannot be written.`);
  return found;
}

const placeOf = ({ state }: Flight) => runwayFrame.toLatLon(state.xM, state.yM);

export const LATITUDE: Variable = {
  name: 'latDeg',
  unit: '°',
  meaning: 'Latitude, positive north',
  read: (flight) => placeOf(flight).latDeg,
};

export const LONGITUDE: Variable = {
  name: 'lonDeg',
  unit: '°',
  meaning: 'Longitude, positive east',
  read: (flight) => placeOf(flight).lonDeg,
};

const LEVERS = [writable('throttleLeft'), writable('throttleRight')];

export const BOTH_THROTTLES: WritableVariable = {
  name: 'throttle',
  unit: '0 to 1',
  meaning: 'Both throttles',
  read: ({ controls }) => (controls.throttleLeft + controls.throttleRight) / 2,
  write(flight, value) {
    LEVERS[0].write(flight, value);
    LEVERS[1].write(flight, value);
  },
};
