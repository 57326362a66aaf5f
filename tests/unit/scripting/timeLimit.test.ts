import { beforeEach, expect, it } from 'vitest';
import { LIGHT_TWIN } from '../../../src/services/flight/lightTwin';
import { recordingUdp } from '../../support/recordingUdp';
import { scriptFlight } from '../../support/scriptFlight';
import { fakeClock, hostOnFakeClock as host } from './host';

/** At least this long: an empty loop is one instruction a turn, and 100 of them read the clock. */
const busyFor = (ms) => `for _ = 1, ${ms * 1e5} do end`;
const STEP_S = 1 / 240;

beforeEach(() => void (fakeClock.gapMs = () => 0.001));

it.each([
  [1.9, 'running'],
  [2.1, 'stopped'],
])('a step of %s ms leaves the script %s', (ms, status) => {
  const { run, fly } = scriptFlight(host, `function step() ${busyFor(1)} end`);
  let readings = 0;
  fakeClock.gapMs = () => (readings++, 0);
  fly(STEP_S);
  fakeClock.gapMs = () => ms / readings;
  fly(10 * STEP_S);
  expect(run.status).toBe(status);
});

it('overruns that are not three in a row only warn', () => {
  const source = `local n = 0 function step() n = n + 1 if n % 3 > 0 then ${busyFor(3)} end end`;
  const { run, fly } = scriptFlight(host, source);
  fly(9 * STEP_S);
  expect(run.status).toBe('running');
  expect(run.console.lines.map(({ kind }) => kind)).toEqual(Array(6).fill('warning'));
});

it('a process that is put aside for a while causes no overrun', () => {
  const { run, fly, output } = scriptFlight(host, `function step() ${busyFor(0.01)} end`);
  let readings = 0;
  fakeClock.gapMs = () => (++readings % 997 === 0 ? 400 : 0.001);
  fly(10);
  expect([run.status, output()]).toEqual(['running', '']);
});

it('a script that stalls on every step is not excused for long', () => {
  const { run, fly } = scriptFlight(host, 'function step() end');
  fakeClock.gapMs = () => 10;
  fly(12 * STEP_S);
  expect(run.status).toBe('stopped');
});

it('bug report 11: an overrun mid-step applies none of that step', async () => {
  const network = recordingUdp();
  const { flight, conditions, fly } = scriptFlight(
    host,
    `function step()
       if state.timeS == 0 then controls.aileron = 0.1 return end
       controls.aileron, controls.brake, controls.engineFailedLeft = 1, 1, true
       weather.rain, lights.papi = 3, false
       autopilot.engage()
       udp.send("127.0.0.1", 5000, "half")
       while true do end
     end`,
    { openUdp: network.open, ports: [{ port: 5000, direction: 'send', enabled: true }] },
  );
  fly(2 * STEP_S);
  await network.settled();
  expect(flight.controls).toMatchObject({ aileron: 0.1, brake: 0 });
  expect([flight.failures.engineLeft, flight.autopilot.engaged]).toEqual([0, false]);
  expect(conditions.get()).toMatchObject({ rain: 0, failedLights: [] });
  expect(network.sent).toEqual([]);
});

it('bug report 11: an overrun while loading is reported, and nothing half-loaded runs', () => {
  fakeClock.gapMs = () => 0.1;
  const source =
    'aircraft.define{massKg = 2000} function step() print("ran") end\nwhile true do end';
  const { flight, fly, output } = scriptFlight(host, source);
  fly(0.1);
  expect(output()).toMatch(/^Line 2: loading overran its 250 ms time limit\nScript stopped[^\n]*$/);
  expect(flight.aircraft).toBe(LIGHT_TWIN);
});

it('after three overruns the light twin flies on from the same state', () => {
  const source = 'aircraft.define{massKg = 2000} function step() while state.timeS >= 1 do end end';
  const { flight, run, fly } = scriptFlight(host, source);
  fly(1 + 2 * STEP_S - 1e-9);
  expect([run.status, flight.aircraft.massKg]).toEqual(['running', 2000]);
  const { xM, altM, vxMs } = flight.state;
  flight.step();
  expect([run.status, flight.aircraft]).toEqual(['stopped', LIGHT_TWIN]);
  expect(flight.state.xM).toBeCloseTo(xM + vxMs * STEP_S, 2);
  expect(flight.state.altM).toBeCloseTo(altM, 1);
});
