import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSteamDecoder } from '../../../src/services/gamepad/steamProtocol';

/** A notification is a header and 18 bytes. The fixtures follow SDL's description, not a capture. */
const segment = (hex) => Buffer.concat([Buffer.from(hex.replaceAll(' ', ''), 'hex')], 19);
const decodeAll = (...hexes) => hexes.map(segment).map(createSteamDecoder());

test('a report gives only what it holds', () => {
  const [buttons, stick] = decodeAll('c0 1400 801000', 'c0 8400 ff7f 00c0');
  expect(Object.keys(buttons).filter((name) => buttons[name])).toEqual(['A', 'Select']);
  expect(stick).toEqual({ 'Left stick X': 1, 'Left stick Y': expect.closeTo(0.5) });
});

const LONG = ['80 f403 000000 c900 000000 0180 0000 11112222', 'c1 ff7f 0000'];

test('a report in two segments is put together', () => {
  const [half, whole] = decodeAll(...LONG);
  expect(half).toBeUndefined();
  expect(whole).toMatchObject({
    'Left trigger': 1,
    'Left stick X': -1,
    'Right stick X': expect.closeTo(0.966),
  });
});

test('a lost segment, an empty one or a status report gives nothing, and the next report reads', () => {
  const results = decodeAll(LONG[1], '00', 'c0 0500 ff', LONG[0], 'c0 2400 00c9');
  expect(results.slice(0, 4)).toEqual([undefined, undefined, undefined, undefined]);
  expect(results[4]).toEqual({ 'Left trigger': 0, 'Right trigger': 1 });
});

test('any bytes give finite values or nothing', () => {
  const bytes = fc.tuple(
    fc.constantFrom(0x80, 0xc0, 0xc1, 0x81),
    fc.nat(15).map((flags) => flags * 16 + 4),
    fc.uint8Array({ maxLength: 17 }),
  );
  fc.assert(
    fc.property(fc.array(bytes), (segments) => {
      const decode = createSteamDecoder();
      const reports = segments.map(([header, type, rest]) =>
        decode(Uint8Array.of(header, type, ...rest)),
      );
      expect(reports.flatMap((inputs) => Object.values(inputs ?? {})).every(Number.isFinite)).toBe(
        true,
      );
    }),
    { seed: 1 },
  );
});
