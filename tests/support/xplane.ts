// X-Plane's messages as a client writes and reads them, made with none of the product's code.

export function message(tag, ...parts) {
  return Buffer.concat([Buffer.from(tag.padEnd(5, '\0'), 'latin1'), ...parts]);
}

export const int32s = (...values) => Buffer.from(Int32Array.from(values).buffer);
export const float32s = (...values) => Buffer.from(Float32Array.from(values).buffer);

const padded = (text, bytes) => Buffer.from(text.padEnd(bytes, '\0'), 'latin1');

export const dref = (name, value) => message('DREF', float32s(value), padded(name, 500));
export const rref = (name, rateHz, id) => message('RREF', int32s(rateHz, id), padded(name, 400));
export const cmnd = (name) => message('CMND', Buffer.from(`${name}\0`));

/** From `{ group: [slots] }`. Slots left out hold -999. */
export const data = (groups) =>
  message(
    'DATA',
    ...Object.entries(groups).flatMap(([group, slots]) => [
      int32s(Number(group)),
      float32s(...Array.from({ length: 8 }, (_, i) => slots[i] ?? -999)),
    ]),
  );

export const tagOf = (bytes) => bytes.toString('latin1', 0, 4);

export function readData(bytes) {
  const groups = {};
  for (let at = 5; at < bytes.length; at += 36) {
    groups[bytes.readInt32LE(at)] = Array.from({ length: 8 }, (_, i) =>
      bytes.readFloatLE(at + 4 + 4 * i),
    );
  }
  return groups;
}

export function readRref(bytes) {
  const values = {};
  for (let at = 5; at < bytes.length; at += 8) {
    values[bytes.readInt32LE(at)] = bytes.readFloatLE(at + 4);
  }
  return values;
}
