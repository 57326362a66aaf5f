import { aircraftSchema, type Aircraft } from '../flight/aircraft';
import type { Flight } from '../flight/flight';
import { LIGHT_TWIN } from '../flight/lightTwin';
import { VARIABLES, type Variable } from '../flight/variables';
import { argument } from './arguments';
import type { Services } from './sandbox';
import { textOf } from './wire';

/** Lua takes 0 for true, so these reach a script as booleans. */
export const isSwitch = ({ unit }: Variable): boolean => unit === '0 or 1';

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Lays `changes` over `base`, field by field. Lists, and an engine of another kind, replace. */
function overlaid(base: unknown, changes: unknown): unknown {
  if (typeof changes === 'string') return textOf(changes);
  if (!isRecord(base)) return changes;
  // Lua cannot tell an empty record from an empty list.
  if (Array.isArray(changes) && changes.length === 0) return base;
  if (!isRecord(changes) || (changes.kind ?? base.kind) !== base.kind) return changes;
  const changed = Object.keys(changes).map((key) => [key, overlaid(base[key], changes[key])]);
  return { ...base, ...Object.fromEntries(changed) };
}

/** `aircraft` and `autopilot`, and what the script turned out to define. */
export function flightServices(flight: Flight) {
  const defined = {
    aircraft: LIGHT_TWIN as Aircraft,
    step: false,
    draw: false,
    aerodynamics: false,
  };
  let isLoaded = false;
  let engage: boolean | undefined;

  const services: Services = {
    read: (name) =>
      VARIABLES.filter((variable) => variable.name === name).map((variable) =>
        isSwitch(variable) ? variable.read(flight) !== 0 : variable.read(flight),
      ),
    'aircraft.define'(changes) {
      if (isLoaded) throw new Error('aircraft.define works only while the script loads');
      const aircraft = overlaid(defined.aircraft, changes);
      defined.aircraft = argument('aircraft.define', aircraftSchema, aircraft);
    },
    'autopilot.engage': () => void (engage = true),
    'autopilot.disconnect': () => void (engage = false),
    loaded(step, draw, aerodynamics) {
      Object.assign(defined, { step, draw, aerodynamics });
      isLoaded = true;
    },
  };

  return {
    services,
    defined,
    finishCall(succeeded: boolean) {
      if (succeeded && engage === true) flight.engageAutopilot();
      if (succeeded && engage === false) flight.disconnectAutopilot();
      engage = undefined;
    },
  };
}
