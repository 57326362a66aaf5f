import { FLAP_DETENTS } from '../../flight/controls';
import type { FormatContext } from '../format';
import { writable } from '../linkVariables';

type Command = (link: FormatContext) => void;

const FLAPS = writable('flaps');
/** A handle that was set from a 32-bit float is at its detent within this. */
const DETENT_PLAY = 0.01;

const moveFlaps =
  (direction: 1 | -1): Command =>
  (link) => {
    const handle = FLAPS.read(link.flight);
    const ahead = FLAP_DETENTS.filter((detent) => (detent - handle) * direction > DETENT_PLAY);
    link.write(FLAPS, ahead.at(direction > 0 ? 0 : -1) ?? handle);
  };

function toggle(name: string): Command {
  const lever = writable(name);
  return (link) => link.write(lever, lever.read(link.flight) > 0 ? 0 : 1);
}

export const COMMANDS = new Map<string, Command>([
  ['sim/flight_controls/flaps_up', moveFlaps(-1)],
  ['sim/flight_controls/flaps_down', moveFlaps(1)],
  ['sim/flight_controls/landing_gear_toggle', toggle('gear')],
  ['sim/flight_controls/brakes_toggle_regular', toggle('brake')],
  ['sim/operation/pause_toggle', (link) => link.togglePause()],
]);
