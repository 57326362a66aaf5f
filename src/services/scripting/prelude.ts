import base from './sandbox/base.lua?raw';
import errors from './sandbox/errors.lua?raw';
import flight from './sandbox/flight.lua?raw';
import io from './sandbox/io.lua?raw';
import main from './sandbox/main.lua?raw';
import meter from './sandbox/meter.lua?raw';
import pattern from './sandbox/pattern.lua?raw';
import screen from './sandbox/screen.lua?raw';
import search from './sandbox/search.lua?raw';
import strict from './sandbox/strict.lua?raw';
import strings from './sandbox/strings.lua?raw';
import tables from './sandbox/tables.lua?raw';
import wire from './sandbox/wire.lua?raw';
import world from './sandbox/world.lua?raw';

// prettier-ignore
const MODULES = {
  base, errors, flight, io, main, meter, pattern, screen, search, strict, strings, tables, wire, world,
};

const preload = ([name, source]: [string, string]) =>
  `package.preload.${name} = assert(load([======[${source}]======], "=sandbox"))`;

/** The whole sandbox as the one chunk that either host runs. */
export const PRELUDE = `
local clockMs, message, ask = ...
package.loaded.host = { clockMs = clockMs, message = message, ask = ask }
package.loaded.io = nil
${Object.entries(MODULES).map(preload).join('\n')}
return (require("main"))`;
