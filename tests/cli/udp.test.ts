import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import XPlaneClient from '@shiari/xplane-node-udp-client';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { fss, FSS } from '../support/fss';
import { freeUdpPort, LOOPBACK, loopbackSocket } from '../support/loopback';
import { data, int32s, message, readData, tagOf } from '../support/xplane';

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 20 });

function startNode(...args) {
  const child = spawn('node', args.map(String));
  let stdout = '';
  child.stdout.on('data', (text) => (stdout += text));
  onTestFinished(() => void child.kill());
  const closed = once(child, 'close');
  return { output: () => stdout, result: () => closed.then(() => JSON.parse(stdout)) };
}

let host, listenPort;
beforeEach(async () => {
  host = await loopbackSocket();
  listenPort = await freeUdpPort();
});
afterEach(() => host.close());

const linkTo = (format, port) => ['fly', '--udp', format, '--udp-host', `${LOOPBACK}:${port}`];

async function flyLinked(format, ...more) {
  const link = [...linkTo(format, host.port), '--udp-listen', listenPort];
  const run = startNode(FSS, ...link, '--realtime', ...more);
  await eventually(() => expect(host.received).not.toHaveLength(0));
  return run;
}

const lastFrame = () => JSON.parse(host.received.at(-1).bytes);

describe('fss fly --udp json', () => {
  it('obeys the host, counts what it ignores, and gives the aircraft back to the autopilot', async () => {
    const run = await flyLinked('json', '--seconds', 6);
    await host.send(listenPort, '{"elevator":');
    await host.send(listenPort, '{"aileron":0.3}');
    const frames = () => host.received.map(({ bytes }) => JSON.parse(bytes));
    const { udp } = await run.result();
    expect(udp).toEqual({ sent: 180, received: 1, ignored: 1, lastIgnored: 'not a JSON object' });
    await eventually(() => expect(frames()).toHaveLength(180));
    const held = frames().filter((frame) => frame.aileron === 0.3 && frame.autopilot === 0);
    expect(held.length).toBeGreaterThanOrEqual(28);
    expect(held.length).toBeLessThanOrEqual(31);
    expect(held.at(-1).bankDeg).toBeGreaterThan(2);
    expect(lastFrame().autopilot).toBe(1);
  });

  it('flies on to its end through a flood', async () => {
    const run = await flyLinked('json', '--seconds', 3);
    for (let i = 0; i < 20_000; i++) await host.send(listenPort, 'x'.repeat(i % 3000));
    const { steps, udp } = await run.result();
    expect(steps).toBe(720);
    expect(udp).toMatchObject({ sent: 90, received: 0 });
    expect(udp.ignored).toBeGreaterThan(0);
  });

  it('is held level by the example host', async () => {
    const example = startNode('examples/udp-altitude-hold.mjs', listenPort);
    await eventually(() => expect(example.output()).toContain('Listening'));
    const trace = join(mkdtempSync(join(tmpdir(), 'fss-udp-')), 'trace.csv');
    const options = ['--realtime', '--seconds', 15, '--trace', trace];
    await startNode(FSS, ...linkTo('json', listenPort), ...options).result();
    const [header, ...rows] = readFileSync(trace, 'utf8').trim().split('\n');
    const column = (name) =>
      rows.map((row) => Number(row.split(',')[header.split(',').indexOf(name)]));
    const [startFt, ...altFt] = column('altFt');
    // On the glide path it would have lost 120 ft.
    expect(Math.max(...altFt.map((ft) => Math.abs(ft - startFt)))).toBeLessThan(30);
    expect(Math.abs(altFt.at(-1) - startFt)).toBeLessThan(15);
  });
});

describe('fss fly --udp xplane', () => {
  it('serves an independent client', async () => {
    await flyLinked('xplane', '--seconds', 100);
    const client = new XPlaneClient({ host: LOOPBACK, port: listenPort });
    client.initConnection();
    await once(client.connectionInfo().bind(0, LOOPBACK), 'listening');
    const silence = vi.spyOn(console, 'log').mockImplementation(() => {});
    onTestFinished(() => {
      client.connectionInfo().close();
      silence.mockRestore();
    });
    const heard = {};
    const [airspeed, flaps] = [
      'sim/cockpit2/gauges/indicators/airspeed_kts_pilot',
      'sim/cockpit2/controls/flap_ratio',
    ];
    for (const name of [airspeed, flaps]) {
      client.requestDataRef(name, 20, (_, value) => (heard[name] = value));
    }
    await eventually(() =>
      expect(heard).toEqual({ [airspeed]: expect.closeTo(93, 0), [flaps]: 1 }),
    );
    client.setDataRef(flaps, 0.25);
    await eventually(() => expect(heard[flaps]).toBe(0.25));
    client.sendCommand('sim/flight_controls/flaps_up');
    await eventually(() => expect(heard[flaps]).toBe(0));
  });

  it('exchanges DATA, DSEL and RPOS', async () => {
    await flyLinked('xplane', '--seconds', 100);
    await host.send(listenPort, message('DSEL', int32s(8)));
    await host.send(listenPort, message('RPOS', Buffer.from('10\0')));
    await host.send(listenPort, data({ 8: [-999, 0.25] }));
    const packets = (tag) =>
      host.received.map(({ bytes }) => bytes).filter((b) => tagOf(b) === tag);
    await eventually(() => {
      const rolling = packets('DATA')
        .map(readData)
        .find((groups) => groups[16][1] > 0.1);
      expect(rolling[8][1]).toBe(0.25);
      expect(packets('RPOS')[0]).toHaveLength(69);
    });
  });
});

describe('fss fly refuses', () => {
  it.each([
    [['--udp', 'json'], 'needs both --udp and --udp-host'],
    [['--udp-listen', '5000'], 'needs both --udp and --udp-host'],
    [['--udp', 'xml'], 'json, xplane'],
    [['--udp', 'json', '--udp-host', '127.0.0.1'], 'Give a port from 1024 to 65535'],
    [['--udp', 'json', '--udp-host', '127.0.0:5000'], 'Give an IPv4 address'],
  ])('%j', (args, reason) => {
    const { status, stderr } = fss('fly', ...args);
    expect([status, stderr.trim().split('\n')]).toEqual([1, [expect.stringContaining(reason)]]);
  });

  it('a port that is taken', () => {
    const { status, stderr } = fss(...linkTo('json', host.port), '--udp-listen', `${host.port}`);
    expect(status).toBe(1);
    expect(stderr).toContain(`Cannot listen on UDP port ${host.port}`);
  });
});
