import aeroTable from './examples/aeroTable.lua?raw';
import altitudeHold from './examples/altitudeHold.lua?raw';
import engineFire from './examples/engineFire.lua?raw';
import lightTwin from './examples/lightTwin.lua?raw';
import overlays from './examples/overlays.lua?raw';

export interface Example {
  id: string;
  name: string;
  summary: string;
  source: string;
  isExample: true;
}

const example = (id: string, name: string, summary: string, source: string): Example => ({
  id,
  name,
  summary,
  source,
  isExample: true,
});

export const EXAMPLES = [
  example('altitude-hold', 'Altitude hold', 'A control law in two loops', altitudeHold),
  example('engine-fire', 'Engine fire', 'A failure and its drill', engineFire),
  example('aero-table', 'Aero lookup table', 'Lift and drag from tables', aeroTable),
  example('overlays', 'Overlays', 'Text, gauges and lines', overlays),
  example('light-twin', 'Light twin autoland', 'An aircraft and its ILS autopilot', lightTwin),
];
