import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { udpHostSchema } from '../../../src/services/link/udpHost';
import { dref, message } from '../../support/xplane';
import { HOST, linkedFlight } from './linkedFlight';

const json = JSON.stringify;

describe('JSON frames', () => {
  it('go to the host 30 times a second, from the listening port, in one Ethernet packet', async () => {
    const { fly } = await linkedFlight('json');
    const sent = await fly(2);
    expect(sent).toHaveLength(60);
    for (const { bytes, ...route } of sent) {
      expect(route).toEqual({ address: HOST.address, port: 49001, fromPort: 49000 });
      expect(bytes.length).toBeLessThanOrEqual(1472);
    }
    expect(JSON.parse(sent[59].bytes)).toMatchObject({
      timeS: 2,
      iasKt: expect.closeTo(130, 1),
      altFt: expect.closeTo(900 / 0.3048, 0),
      headingDeg: 237,
    });
  });

  it("give the runway's published place at the threshold", async () => {
    const { fly } = await linkedFlight('json', { kind: 'final', nm: 0 });
    const [{ bytes }] = await fly(1 / 30);
    expect(JSON.parse(bytes)).toMatchObject({
      latDeg: expect.closeTo(45.483276, 4),
      lonDeg: expect.closeTo(-73.735924, 4),
    });
  });
});

describe('JSON controls', () => {
  it('move the aircraft, within their ranges', async () => {
    const { flight, fly, fromHost } = await linkedFlight('json');
    fromHost(json({ aileron: 0.3, throttle: 7, throttleLeft: 0.25, gear: 1 }));
    await fly(0.9);
    expect(flight.controls).toMatchObject({ throttleLeft: 0.25, throttleRight: 1, gear: 1 });
    expect(flight.state.rollRad).toBeGreaterThan(0.1);
  });

  it.each([
    ['', 'not a JSON object'],
    ['{"flaps":1', 'not a JSON object'],
    ['[1]', 'not a JSON object'],
    ['null', 'not a JSON object'],
    ['{"flaps":1,"elevater":1}', '"elevater" is not a writable variable'],
    ['{"flaps":1,"altFt":1}', '"altFt" is not a writable variable'],
    ['{"flaps":1,"__proto__":1}', '"__proto__" is not a writable variable'],
    ['{"flaps":1,"elevator":1e999}', '"elevator" is not a finite number'],
    ['{"flaps":1,"elevator":"1"}', '"elevator" is not a finite number'],
    [`{"flaps":1${' '.repeat(2048)}}`, 'over 2048 bytes'],
  ])('are ignored whole, and counted, when faulty (%#)', async (text, reason) => {
    const { flight, link, fly, fromHost } = await linkedFlight('json');
    fromHost(text);
    await fly(0.1);
    expect(flight.controls.flaps).toBe(0);
    expect(link.traffic).toMatchObject({ received: 0, ignored: 1, lastIgnored: reason });
  });
});

describe('the link', () => {
  it('hears only the configured host, however much another one sends', async () => {
    const { flight, link, network, fly, fromHost } = await linkedFlight('json');
    const stranger = { address: '192.0.2.8', port: 49001 };
    for (let i = 0; i < 5000; i++) network.inject(49000, json({ gear: 1 }), stranger);
    fromHost(json({ flaps: 1 }));
    await fly(0.1);
    expect(flight.controls).toMatchObject({ gear: 0, flaps: 1 });
    expect(link.traffic).toMatchObject({ received: 1, ignored: 5000 });
  });

  it('leaves a flood unread, and obeys again straight after it', async () => {
    const { flight, link, fly, fromHost } = await linkedFlight('json');
    for (let i = 0; i < 20_000; i++) fromHost(json({ rudder: 0 }));
    expect(link.traffic).toMatchObject({ received: 1000, ignored: 19_000 });
    await fly(1 / 60);
    fromHost(json({ flaps: 1 }));
    expect(flight.controls.flaps).toBe(1);
  });

  it('takes over from the autopilot, and hands back to the pilot after a second of silence', async () => {
    const { flight, listener, fly, fromHost } = await linkedFlight('json');
    flight.engageAutopilot();
    for (let i = 0; i < 4; i++) {
      fromHost(json({ elevator: 0.02, throttle: 0.9 }));
      await fly(0.9);
      expect(flight.controls.elevator).toBe(0.02);
    }
    expect(flight.autopilot.engaged).toBe(false);
    expect(listener.onHandBack).not.toHaveBeenCalled();

    flight.touch.pitch = -0.5;
    await fly(0.5);
    expect(flight.controls.elevator).toBeLessThan(-0.05);
    expect(flight.controls.throttleLeft).toBe(0.9);
    expect(listener.onHandBack).toHaveBeenCalledOnce();
  });

  it('leaves the autopilot flying when the host moves only levers', async () => {
    const { flight, listener, fly, fromHost } = await linkedFlight('json');
    flight.engageAutopilot();
    fromHost(json({ throttle: 1, gear: 1 }));
    await fly(0.9);
    expect(flight.controls.throttleRight).toBe(1);
    await fly(1);
    expect(flight.autopilot.engaged).toBe(true);
    expect(listener.onHandBack).not.toHaveBeenCalled();
  });

  it('lets a command lapse during a pause', async () => {
    const { flight, link, fly, fromHost } = await linkedFlight('json');
    fromHost(json({ elevator: 1 }));
    link.standStill(1.1);
    await fly(1 / 240);
    expect(flight.controls.elevator).toBe(0);
  });

  it('logs a failed send once, and the flight goes on', async () => {
    const { flight, network, listener, fly } = await linkedFlight('json');
    network.sendError = 'network is unreachable';
    await fly(2);
    expect(listener.onSendFailed).toHaveBeenCalledExactlyOnceWith(
      'Cannot send to 192.0.2.7:49001: network is unreachable',
    );
    network.sendError = undefined;
    expect(await fly(1)).toHaveLength(30);
    expect(flight.state.timeS).toBeCloseTo(3);
  });

  it('neither sends nor holds anything once closed', async () => {
    const { flight, link, network, fly, fromHost } = await linkedFlight('json');
    fromHost(json({ elevator: 1 }));
    await link.close();
    expect(await fly(0.5)).toEqual([]);
    expect(flight.controls.elevator).toBe(0);
    expect(network.listeningPorts()).toEqual([]);
  });

  const tagged = fc
    .tuple(
      fc.constantFrom('DATA', 'DSEL', 'USEL', 'RREF', 'DREF', 'RPOS', 'CMND'),
      fc
        .constantFrom(0, 1, 4, 36, 72, 408, 504)
        .chain((length) => fc.uint8Array({ minLength: length, maxLength: length })),
    )
    .map(([tag, body]) => message(tag, body));
  const anyDatagram = fc.oneof(
    fc.uint8Array(),
    fc.json(),
    fc.dictionary(fc.constantFrom('elevator', 'throttle', 'ice'), fc.double()).map((o) => json(o)),
    fc.float().map((value) => dref('sim/joystick/yoke_pitch_ratio', value)),
    tagged,
  );

  it.each(['json', 'xplane'])(
    'counts any datagram and keeps a sane flight (%s)',
    async (format) => {
      const { flight, link, fromHost } = await linkedFlight(format);
      fc.assert(
        fc.property(anyDatagram, (datagram) => {
          fromHost(datagram);
          flight.step();
          expect(Object.values(flight.controls).every((value) => Math.abs(value) <= 1)).toBe(true);
        }),
        { seed: 9, numRuns: 1500 },
      );
      expect(link.traffic.received + link.traffic.ignored).toBe(1500);
      expect(link.traffic.received).toBeGreaterThan(100);
      expect(Object.values(flight.state).every(Number.isFinite)).toBe(true);
    },
  );
});

describe("a host's settings", () => {
  const accepts = (fields) =>
    udpHostSchema.safeParse({ ...HOST, format: 'json', ...fields }).success;

  it.each(['192.168.1.20', '127.0.0.1', '10.0.0.255'])('accept %s', (address) => {
    expect(accepts({ address })).toBe(true);
  });

  it.each([
    ...['', 'pc.local', '192.168.1', '192.168.1.256', '192.168.01.2', '::1'],
    ...['0.0.0.0', '239.255.1.1', '255.255.255.255'],
  ])('refuse the address "%s"', (address) => expect(accepts({ address })).toBe(false));

  it.each([0, 1023, 65536, 49000.5, NaN])('refuse port %d', (port) => {
    expect([accepts({ port }), accepts({ listenPort: port })]).toEqual([false, false]);
  });
});
