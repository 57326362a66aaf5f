import { describe, expect, it } from 'vitest';
import { DATAREFS } from '../../../src/services/link/xplane/datarefs';
import {
  cmnd,
  data,
  dref,
  int32s,
  message,
  readData,
  readRref,
  rref,
  tagOf,
} from '../../support/xplane';
import { CLIENT_PORT, CRUISE, linkedFlight } from './linkedFlight';

const POSITION = 'sim/flightmodel/position/';
const RAD = Math.PI / 180;

const tagged = (sent, tag) => sent.filter(({ bytes }) => tagOf(bytes) === tag);
const lastData = (sent) => readData(tagged(sent, 'DATA').at(-1).bytes);
const groupsIn = (sent) => Object.keys(lastData(sent)).map(Number);

describe('DATA out', () => {
  it('starts unasked, at 60 Hz, with level flight in the units that X-Plane uses', async () => {
    const { fly, fromHost } = await linkedFlight('xplane');
    fromHost(message('DSEL', int32s(6)));
    const sent = await fly(1);
    expect(sent).toHaveLength(60);
    expect(sent[0].bytes.toString('latin1', 0, 5)).toBe('DATA*');
    const groups = lastData(sent);
    const near = (values, digits) => values.map((value) => expect.closeTo(value, digits));
    expect(groups[1][2]).toBe(1);
    // At 900 m the standard atmosphere has 26.86 inHg, 9.15 °C and a density ratio of 0.9164.
    expect(groups[6].slice(0, 4)).toEqual(near([26.86, 9.15, 9.15, 0.9164], 1));
    expect(groups[3]).toEqual(near([130, 130, 135.8, 135.8, -999, 149.6, 156.3, 156.3], 0));
    expect(groups[4][4]).toBeCloseTo(1, 2);
    expect(groups[17].slice(1, 4)).toEqual(near([0, 222.67, 237], 2));
    expect(groups[20][2]).toBeCloseTo(2953, 0);
  });

  it('puts a pure roll in slot 1 of group 16, in rad/s (gyro axes misread)', async () => {
    const { flight, fly } = await linkedFlight('xplane');
    flight.state.rollRateRadS = 0.5;
    const [pitchRate, rollRate, yawRate] = lastData(await fly(1 / 60))[16];
    expect(rollRate).toBeCloseTo(0.5, 1);
    expect(Math.hypot(pitchRate, yawRate)).toBeLessThan(0.01);
  });

  it('gives a position, local position, velocity and heading that agree', async () => {
    const { fly } = await linkedFlight('xplane', { ...CRUISE, nm: 2, trackDeg: 70 });
    const first = lastData(await fly(1));
    const last = lastData(await fly(10));
    const moved = (group, slot) => last[group][slot] - first[group][slot];
    // WGS 84 has 111,141 m to a degree of latitude at 45.5° N, and 78,158 m to one of longitude.
    expect(Math.abs(moved(20, 0) * 111_141 + moved(21, 2))).toBeLessThan(1.5);
    expect(Math.abs(moved(20, 1) * 78_158 - moved(21, 0))).toBeLessThan(1.5);
    expect(last[21][3]).toBeCloseTo(moved(21, 0) / 10, 1);
    expect(last[21][5]).toBeCloseTo(moved(21, 2) / 10, 1);
    expect(Math.atan2(last[21][3], -last[21][5]) / RAD + 360).toBeCloseTo(292.67, 1);
    expect(last[17][2]).toBeCloseTo(292.67, 1);
  });

  it('follows DSEL and USEL, padded as ArduPilot sends them', async () => {
    const { fly, fromHost } = await linkedFlight('xplane');
    fromHost(message('DSEL0', int32s(13, 39, 37, 38, 136, 0, 0, 0)));
    expect(groupsIn(await fly(0.1))).toEqual([1, 3, 4, 13, 16, 17, 20, 21, 37, 38, 39, 136]);
    fromHost(message('USEL0', int32s(1, 3, 4, 13, 16, 17, 20, 0)));
    expect(groupsIn(await fly(0.1))).toEqual([21, 37, 38, 39, 136]);
    fromHost(message('USEL', int32s(21, 37, 38, 39, 136)));
    expect(await fly(0.1)).toEqual([]);
  });
});

describe('controls in', () => {
  it('come from DATA, where -999 leaves one alone and spare slots may hold anything', async () => {
    const { flight, fly, fromHost } = await linkedFlight('xplane');
    const { trim } = flight.controls;
    fromHost(
      data({
        8: [0.25, -0.5, 0.125, NaN],
        12: [NaN],
        13: [-999, 1, 1, 0.5, NaN],
        14: [1, 0.75],
        25: [1, 0.25, Infinity],
      }),
    );
    await fly(0.1);
    expect(flight.controls).toMatchObject({ elevator: 0.25, aileron: -0.5, rudder: 0.125, trim });
    expect(flight.controls).toMatchObject({ flaps: 0.5, gear: 1, brake: 0.75 });
    expect(flight.controls).toMatchObject({ throttleLeft: 1, throttleRight: 0.25 });
  });

  it("come from ArduPilot's frame of datarefs, with none ignored", async () => {
    const { flight, link, fly, fromHost } = await linkedFlight('xplane');
    const frame = {
      'sim/operation/override/override_joystick': 1,
      'sim/operation/override/override_throttles': 1,
      'sim/joystick/yoke_roll_ratio': 0.25,
      'sim/joystick/yoke_pitch_ratio': 0.125,
      'sim/joystick/yoke_heading_ratio': 0.0625,
      'sim/flightmodel/engine/ENGN_thro_use[0]': 1,
      'sim/flightmodel/engine/ENGN_thro_use[1]': 1,
      'sim/flightmodel/engine/ENGN_thro_use[2]': 0,
      'sim/flightmodel/engine/ENGN_thro_use[3]': 0,
      'sim/cockpit2/controls/flap_ratio': 0.5,
    };
    for (const [name, value] of Object.entries(frame)) fromHost(dref(name, value));
    const [pitchRate, rollRate] = lastData(await fly(0.5))[16];
    expect(link.traffic).toMatchObject({ received: 10, ignored: 0 });
    expect(flight.controls).toMatchObject({ rudder: 0.0625, throttleRight: 1, flaps: 0.5 });
    expect(Math.min(pitchRate, rollRate)).toBeGreaterThan(0.02);
  });

  it('come from commands', async () => {
    const { flight, listener, fromHost } = await linkedFlight('xplane');
    const flapsAfter = (direction) => {
      fromHost(cmnd(`sim/flight_controls/flaps_${direction}`));
      return Math.round(flight.controls.flaps * 35);
    };
    const handles = ['up', 'down', 'down', 'down', 'up', 'up'].map(flapsAfter);
    expect(handles).toEqual([0, 15, 35, 35, 15, 0]);
    fromHost(cmnd('sim/flight_controls/landing_gear_toggle'));
    fromHost(cmnd('sim/flight_controls/brakes_toggle_regular'));
    expect(flight.controls).toMatchObject({ gear: 1, brake: 1 });
    fromHost(cmnd('sim/operation/pause_toggle'));
    expect(listener.onPauseToggled).toHaveBeenCalledOnce();
  });

  const flaps = dref('sim/cockpit2/controls/flap_ratio', 1);
  it.each([
    [Buffer.from('DAT'), 'too short for an X-Plane message'],
    [data({ 14: [1] }).subarray(0, 40), 'DATA of 40 bytes'],
    [data({ 14: [1], 25: [NaN] }), 'DATA that is not finite'],
    [data({ 20: [45, -73] }), 'DATA with no writable group'],
    [flaps.subarray(0, 100), 'DREF of 100 bytes'],
    [Buffer.concat([flaps, flaps]), 'DREF of 1018 bytes'],
    [dref('sim/joystick/yoke_roll_ratio', Infinity), 'not a finite number'],
    [dref(`${POSITION}theta`, 1), 'not a writable dataref'],
    [rref('constructor', 5, 1), 'not a known dataref'],
    [rref(`${POSITION}theta`, -5, 1), 'RREF at a negative rate'],
    [message('RPOS', Buffer.from('fast\0')), 'RPOS without a rate'],
    [message('DSEL', int32s(77)), 'DSEL with no known group'],
    [cmnd('sim/operation/quit'), 'not a known command'],
    [message('VEH1', Buffer.alloc(52)), 'unknown message "VEH1"'],
  ])('are ignored whole, and counted, when faulty (%#)', async (bytes, reason) => {
    const { flight, link, fromHost } = await linkedFlight('xplane');
    const before = { ...flight.controls };
    fromHost(bytes);
    expect(flight.controls).toEqual(before);
    expect(link.traffic).toMatchObject({ received: 0, ignored: 1 });
    expect(link.traffic.lastIgnored).toContain(reason);
  });
});

describe('RREF', () => {
  it('answers the asking port at each rate asked for, until a rate of 0', async () => {
    const { fly, fromHost } = await linkedFlight('xplane');
    fromHost(rref('sim/version/xplane_internal_version', 7, 1));
    fromHost(rref(`${POSITION}true_airspeed`, 1000, 2));
    const replies = tagged(await fly(1), 'RREF');
    const values = replies.map(({ bytes }) => readRref(bytes));
    expect(new Set(replies.map(({ port }) => port))).toEqual(new Set([CLIENT_PORT]));
    expect(replies[0].bytes.toString('hex', 0, 9)).toBe('525245462c02000000');
    expect([values.filter((reply) => 1 in reply).length, values.length]).toEqual([7, 60]);
    expect(values[59][1]).toBeLessThan(120_000);
    expect(values[59][2]).toBeCloseTo(69.9, 1);
    fromHost(rref('', 0, 1));
    fromHost(rref(`${POSITION}true_airspeed`, 0, 2));
    expect(tagged(await fly(1), 'RREF')).toEqual([]);
  });

  it('serves every dataref, at most 183 to a packet, and 500 to a client', async () => {
    const { link, fly, fromHost } = await linkedFlight('xplane');
    const names = [...DATAREFS.keys()];
    for (let id = 0; id < 501; id++) fromHost(rref(names[id % names.length], 1, id));
    const replies = tagged(await fly(1), 'RREF').map(({ bytes }) => Object.values(readRref(bytes)));
    expect(replies.map((values) => values.length)).toEqual([183, 183, 134]);
    expect(replies.flat().every(Number.isFinite)).toBe(true);
    expect(link.traffic.ignored).toBe(1);
  });

  it('still serves a program that has been restarted many times', async () => {
    const { fly, fromHost } = await linkedFlight('xplane');
    for (let port = 50_000; port < 50_020; port++) fromHost(rref(`${POSITION}phi`, 1, 0), port);
    const ports = tagged(await fly(1), 'RREF').map(({ port }) => port);
    expect(ports).toHaveLength(8);
    expect(ports).toContain(50_019);
  });

  it('points the needles toward the path: left and up from right of it and below', async () => {
    const start = { ...CRUISE, nm: 5, altM: 480, yM: 100 };
    const { fly, fromHost } = await linkedFlight('xplane', start);
    fromHost(rref('sim/cockpit2/radios/indicators/nav1_hdef_dots_pilot', 60, 0));
    fromHost(rref('sim/cockpit2/radios/indicators/nav1_vdef_dots_pilot', 60, 1));
    const needles = readRref(tagged(await fly(1 / 60), 'RREF')[0].bytes);
    expect(needles[0]).toBeLessThan(-0.4);
    expect(needles[1]).toBeLessThan(-0.4);
  });

  it('goes on during a pause, and says so', async () => {
    const { link, fly, fromHost } = await linkedFlight('xplane');
    const paused = async (seconds) => readRref(tagged(await fly(seconds), 'RREF').at(-1).bytes)[0];
    fromHost(rref('sim/time/paused', 10, 0));
    link.standStill(0.1);
    expect([await paused(0), await paused(0.1)]).toEqual([1, 0]);
  });
});

describe('RPOS', () => {
  it('answers with 69 bytes, longitude first, until a rate of 0', async () => {
    const { flight, fly, fromHost } = await linkedFlight('xplane', { kind: 'final', nm: 0 });
    fromHost(message('RPOS', Buffer.from('60\0')));
    flight.state.rollRateRadS = 0.5;
    const [{ bytes, port }] = tagged(await fly(1 / 60), 'RPOS');
    expect([bytes.length, port]).toEqual([69, CLIENT_PORT]);
    expect(bytes.readDoubleLE(5)).toBeCloseTo(-73.735924, 4);
    expect(bytes.readDoubleLE(13)).toBeCloseTo(45.483276, 4);
    expect(bytes.readDoubleLE(21)).toBeCloseTo(32.3 + 15, 0);
    const [heading, east, up, south, rollRate] = [37, 45, 49, 53, 57].map((at) =>
      bytes.readFloatLE(at),
    );
    expect(heading).toBeCloseTo(222.67, 1);
    expect(Math.atan2(east, -south) / RAD + 360).toBeCloseTo(222.67, 1);
    expect(Math.atan2(up, Math.hypot(east, south)) / RAD).toBeCloseTo(-3, 1);
    expect(rollRate).toBeCloseTo(0.5, 1);
    fromHost(message('RPOS', Buffer.from('0\0')));
    expect(tagged(await fly(1), 'RPOS')).toEqual([]);
  });
});
