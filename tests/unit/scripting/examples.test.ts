import { expect, it } from 'vitest';
import { EXAMPLES } from '../../../src/services/scripting/examples';
import { M_PER_FT } from '../../../src/utils/units';
import { recordingUdp } from '../../support/recordingUdp';
import { scriptFlight } from '../../support/scriptFlight';
import { host } from './host';

const example = (id, options) =>
  scriptFlight(host, EXAMPLES.find((found) => found.id === id).source, options);

it.each(EXAMPLES)(
  'bug report 10: $name runs 60 s under a UDP burst without an overrun',
  async ({ source }) => {
    const network = recordingUdp();
    const listening = `${source}
    local own = step
    function step(dt) while udp.receive(5000) do end if own then own(dt) end end`;
    const ports = [{ port: 5000, direction: 'receive', enabled: true }];
    const { run, fly, output } = scriptFlight(host, listening, { ports, openUdp: network.open });
    fly(1);
    await network.settled();
    for (let i = 0; i < 2000; i++) network.inject(5000, 'x'.repeat(500));
    fly(59);
    expect(output()).not.toMatch(/overran/);
    expect(run.status).toBe('running');
  },
);

it.each([
  ['descending on final', { start: { kind: 'final', nm: 3 } }],
  ['in cruise', { start: { kind: 'level', altM: 1500, iasKt: 160 } }],
  ['in gusts', { start: { kind: 'final', nm: 5 }, conditions: { windKt: 20, gustKt: 10 } }],
])('altitude hold stays within 50 ft for 60 s, %s', (_, options) => {
  const { flight, fly } = example('altitude-hold', options);
  const startM = flight.state.altM;
  let worstM = 0;
  fly(60, () => (worstM = Math.max(worstM, Math.abs(flight.state.altM - startM))));
  expect(flight.state.timeS).toBeCloseTo(60);
  expect(worstM / M_PER_FT).toBeLessThan(50);
});

it('engine fire ends with the left engine feathered, and the aircraft lands', () => {
  const { flight, fly } = example('engine-fire');
  fly(300);
  expect([flight.failures.engineLeft, flight.controls.featherLeft]).toEqual([1, 1]);
  expect(flight.outcome).toBe('landed');
});

it.each([327, 147])('the light twin lands itself in a 15 kt crosswind from %s°', (windDir) => {
  const { flight, fly } = example('light-twin', { conditions: { windDir, windKt: 15 } });
  fly(300);
  const { outcome, touchdown, rolloutMaxOffsetM } = flight.report;
  expect([outcome, flight.autopilot.engaged, touchdown.mainsFirst]).toEqual([
    'landed',
    false,
    true,
  ]);
  expect(touchdown.sinkFpm).toBeLessThan(300);
  expect(Math.abs(touchdown.crabDeg)).toBeLessThan(2);
  expect(rolloutMaxOffsetM).toBeLessThan(5);
});
