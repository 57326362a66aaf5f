import type { Flight } from '../../flight/flight';
import { asciiOf } from '../format';
import { LATITUDE, LONGITUDE, variable as v } from '../linkVariables';
import { DATA_GROUPS } from './dataGroups';
import * as q from './quantities';

// Layouts are from "Exchanging Data with X-Plane". Numbers are little-endian.

/** Four letters, and a byte that differs from client to client. */
export const HEADER_BYTES = 5;
export const DATA_RECORD_BYTES = 36;
/** In a DATA slot: unused going out, and "leave it alone" coming in. */
export const NO_VALUE = -999;
export const MAX_VALUES_PER_RREF = 183;

const DATA_SLOTS = 8;

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The text from `start` up to a NUL or the end, without the spaces that some clients pad with. */
export function textAt(bytes: Uint8Array, start: number): string {
  const nul = bytes.indexOf(0, start);
  return asciiOf(bytes.subarray(start, nul < 0 ? bytes.length : nul)).trim();
}

function createPacket(header: string, bodyBytes: number) {
  const bytes = new Uint8Array(HEADER_BYTES + bodyBytes);
  for (let i = 0; i < header.length; i++) bytes[i] = header.charCodeAt(i);
  return { bytes, body: new DataView(bytes.buffer, HEADER_BYTES) };
}

export function dataPacket(groups: number[], flight: Flight): Uint8Array {
  const { bytes, body } = createPacket('DATA*', groups.length * DATA_RECORD_BYTES);
  groups.forEach((group, i) => {
    const slots = DATA_GROUPS.get(group) ?? [];
    const start = i * DATA_RECORD_BYTES;
    body.setInt32(start, group, true);
    for (let slot = 0; slot < DATA_SLOTS; slot++) {
      body.setFloat32(start + 4 + 4 * slot, slots[slot]?.read(flight) ?? NO_VALUE, true);
    }
  });
  return bytes;
}

export interface Subscription {
  /** The client's own number for it. */
  id: number;
  rateHz: number;
  read(flight: Flight): number;
}

export function rrefPacket(subscriptions: Subscription[], flight: Flight): Uint8Array {
  const { bytes, body } = createPacket('RREF,', 8 * subscriptions.length);
  subscriptions.forEach(({ id, read }, i) => {
    body.setInt32(8 * i, id, true);
    body.setFloat32(8 * i + 4, read(flight), true);
  });
  return bytes;
}

const RPOS_DOUBLES = [LONGITUDE, LATITUDE, v('altM')];
const RPOS_FLOATS = [
  ...[v('radioHeightM'), v('pitchDeg'), q.TRUE_HEADING, v('bankDeg')],
  ...[q.EAST_SPEED, v('climbMs'), q.SOUTH_SPEED],
  ...['rollRateDegS', 'pitchRateDegS', 'yawRateDegS'].map(q.inRadS),
];

export function rposPacket(flight: Flight): Uint8Array {
  const floatsStart = 8 * RPOS_DOUBLES.length;
  const { bytes, body } = createPacket('RPOS', floatsStart + 4 * RPOS_FLOATS.length);
  RPOS_DOUBLES.forEach(({ read }, i) => body.setFloat64(8 * i, read(flight), true));
  RPOS_FLOATS.forEach(({ read }, i) => body.setFloat32(floatsStart + 4 * i, read(flight), true));
  return bytes;
}
