import { describe, expect, it } from 'vitest';
import { Flight } from '../../../src/services/flight/flight';
import { VARIABLES } from '../../../src/services/flight/variables';
import { checkScript } from '../../../src/services/scripting/sandbox';
import { recordingUdp } from '../../support/recordingUdp';
import { scriptFlight } from '../../support/scriptFlight';
import { host } from './host';

const port = (number, direction, enabled = true) => ({ port: number, direction, enabled });

it('a syntax check names the line and runs nothing', () => {
  expect(checkScript(host, 'while true do end')).toBeUndefined();
  expect(checkScript(host, '\uFEFF#!/usr/bin/lua\r\nx = 1\r\nx = = 2')).toMatchObject({ line: 3 });
  expect(checkScript(host, ' '.repeat(500_001)).text).toMatch(/at most 500 kB/);
});

it('a script that writes nothing leaves the flight exactly as it would be', () => {
  const plain = new Flight();
  const { flight, fly } = scriptFlight(host, 'function step() end function aerodynamics() end');
  fly(5, () => plain.step());
  expect(flight.state.altM).toBeCloseTo(plain.state.altM, 9);
  expect(flight.state.xM).toBeCloseTo(plain.state.xM, 9);
});

it('every variable reads the same by name and through pairs', () => {
  const byName = VARIABLES.map(({ name }) => `print("${name}", state.${name})`).join('\n');
  const named = scriptFlight(host, byName).output().split('\n');
  const listed = scriptFlight(host, 'for k, v in pairs(state) do print(k, v) end').output();
  expect(listed.split('\n').sort()).toEqual(named.sort());
  expect(named).toEqual(expect.arrayContaining(['onGround\tfalse', 'gear\ttrue', 'xM\t-5556.0']));
});

it('bug report 9: one script’s variables do not reach the next', () => {
  void scriptFlight(host, 'shared = 1 string.shared = 2').run.stop();
  expect(scriptFlight(host, 'print(shared, string.shared)').output()).toBe('nil\tnil');
});

it('an aerodynamics function is flown, and the start is trimmed for it', () => {
  const clean = scriptFlight(host, '').flight;
  const { flight, fly } = scriptFlight(host, 'function aerodynamics(c) c.drag = c.drag + 0.03 end');
  const { dynamicPressurePa, thrustLeftN, iasMs } = flight.state;
  const addedN = 0.03 * dynamicPressurePa * flight.aircraft.wing.areaM2;
  expect((2 * (thrustLeftN - clean.state.thrustLeftN)) / addedN).toBeCloseTo(1, 1);
  fly(10);
  expect(flight.state.iasMs).toBeCloseTo(iasMs, 0);
});

it('an aircraft can take another kind of engine', () => {
  const { flight, output } = scriptFlight(
    host,
    'aircraft.define{name = "Jét", wing = {}, engine = {kind = "map", altM = {0}, mach = {0}, thrustN = {{4000}}, lagS = 1}}',
  );
  expect(output()).toBe('');
  expect(flight.aircraft).toMatchObject({ name: 'Jét', engine: { kind: 'map' } });
});

it('weather and lights change the conditions', () => {
  const { conditions, output } = scriptFlight(
    host,
    `weather.preset("cat2") weather.windKt = 12.4 lights.papi = false lights.step = 2
     lights.edge = false lights.edge = true print(weather.rvrM, lights.papi, lights.edge)`,
  );
  expect(output()).toBe('350\tfalse\ttrue');
  expect(conditions.get()).toMatchObject({ windKt: 12, lightStep: 2, failedLights: ['papi'] });
});

it('draw() gives the shapes of its last frame only', () => {
  const { run } = scriptFlight(
    host,
    'function draw() screen.text(0.1, 0.2, "3°") screen.line(0, 0, 1, 0.5, "red") screen.gauge(0.5, 0.5, "G", 1, -1, 3) end',
  );
  run.draw();
  expect(run.draw()).toEqual([
    { kind: 'text', colour: 'white', x: 0.1, y: 0.2, text: '3°' },
    { kind: 'line', colour: 'red', x: 0, y: 0, toX: 1, toY: 0.5 },
    { kind: 'gauge', colour: 'white', x: 0.5, y: 0.5, label: 'G', value: 1, min: -1, max: 3 },
  ]);
});

it('the console keeps its last 500 lines, and joins what io.write leaves open', () => {
  const { run, fly } = scriptFlight(
    host,
    'function step() io.write("a", 1) print(("x"):rep(5000)) end',
  );
  fly(3);
  expect(run.console.lines).toHaveLength(500);
  expect(run.console.lines[499].text).toBe(`a1${'x'.repeat(998)}`);
});

describe('files', () => {
  it('are saved without a close, even when the script then fails', async () => {
    const disk = { 'log.txt': 'old\n', 'best.txt': 'a longer line', 'edit.txt': 'abcdef' };
    const { run } = scriptFlight(
      host,
      `io.open("log.txt", "a"):write("new\\n") io.open("best.txt", "w"):write(7)
       local f = io.open("edit.txt", "r+") f:seek("set", 2) f:write("XY")
       for line in io.lines("log.txt") do print(line) end error("boom")`,
      { disk },
    );
    await run.stop();
    expect(disk).toEqual({ 'log.txt': 'old\nnew\n', 'best.txt': '7', 'edit.txt': 'abXYef' });
    expect(run.console.lines.slice(0, 2).map(({ text }) => text)).toEqual(['old', 'new']);
  });

  it('stop growing at the quota, and the flight goes on', async () => {
    const disk = {};
    const source =
      'local f, s = io.open("big", "w"), ("x"):rep(5000) function step() f:write(s) end';
    const { run, fly, output } = scriptFlight(host, source, { disk });
    fly(4);
    expect([run.status, output()]).toEqual([
      'running',
      expect.stringMatching(/^[^\n]*4 MB quota$/),
    ]);
    await run.stop();
    expect(disk.big).toHaveLength(4_000_000);
  });
});

describe('UDP', () => {
  const ECHO = `function step()
    for data, address, from in udp.receive, 5000 do udp.send(address, 5001, data) end
  end`;
  const ports = [port(5000, 'receive'), port(5001, 'send')];

  it.each([
    ['udp.send("127.0.0.1", 5000, "x")', /5000 is not permitted to send/],
    ['udp.receive(5001)', /5001 is not permitted to receive/],
    ['udp.receive(5002)', /5002 is not permitted/],
    ['udp.receive(80)', /1024 to 65535/],
  ])('%s is an error', (source, message) => {
    const all = [...ports, port(5002, 'both', false)];
    expect(scriptFlight(host, source, { ports: all }).output()).toMatch(message);
  });

  it('a burst is echoed byte for byte, from a bounded queue, with no overrun', async () => {
    const network = recordingUdp();
    const { fly, output } = scriptFlight(host, ECHO, { ports, openUdp: network.open });
    fly(0.01);
    await network.settled();
    for (let i = 0; i < 5000; i++) network.inject(5000, [0, 255, i % 256]);
    fly(2);
    await network.settled();
    expect(output()).toBe('');
    expect(network.sent).toHaveLength(1024);
    expect([...network.sent.at(-1).bytes]).toEqual([0, 255, 4999 % 256]);
  });

  it('a failed send is logged, and the script goes on', async () => {
    const network = Object.assign(recordingUdp(), { sendError: 'no route' });
    const source = 'function step() udp.send("127.0.0.1", 5001, "x") end';
    const { run, fly, output } = scriptFlight(host, source, { ports, openUdp: network.open });
    fly(0.1);
    await network.settled();
    expect([run.status, output()]).toEqual(['running', 'Cannot send to 127.0.0.1:5001: no route']);
  });

  it('bug report 16: a listening script can be stopped and run again at once', async () => {
    const network = recordingUdp();
    const first = scriptFlight(host, ECHO, { ports, openUdp: network.open });
    first.fly(0.01);
    await network.settled();
    void first.run.stop();
    const second = scriptFlight(host, ECHO, { ports, openUdp: network.open });
    second.fly(0.01);
    await network.settled();
    network.inject(5000, 'again');
    second.fly(0.01);
    await network.settled();
    expect([second.output(), String(network.sent[0].bytes)]).toEqual(['', 'again']);
  });
});
