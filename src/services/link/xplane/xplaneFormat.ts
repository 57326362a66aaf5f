import { parseDecimal } from '../../../utils/text';
import { asciiOf, quoted, type Format, type FormatContext } from '../format';
import { isWritable, type WritableVariable } from '../linkVariables';
import type { UdpEndpoint } from '../udpPort';
import { COMMANDS } from './commands';
import { DATA_GROUPS, FIRST_GROUPS } from './dataGroups';
import { DATAREFS, PAUSED_DATAREF } from './datarefs';
import { DATA_RECORD_BYTES, dataPacket, HEADER_BYTES, NO_VALUE, textAt, viewOf } from './packets';
import { Subscribers } from './subscribers';

const DATA_RATE_HZ = 60;
const DREF_BYTES = 509;
const RREF_BYTES = 413;

const holdsRecords = (bytes: Uint8Array, recordBytes: number) =>
  (bytes.length - HEADER_BYTES) % recordBytes === 0;

const wrongLength = (tag: string, bytes: Uint8Array) => `${tag} of ${bytes.length} bytes`;

/** Plays X-Plane 11's part. Each handler returns the reason if it refuses its datagram. */
class XPlane implements Format {
  private groups = FIRST_GROUPS;
  private readonly subscribers = new Subscribers();

  constructor(private readonly link: FormatContext) {}

  receive(bytes: Uint8Array, { port }: UdpEndpoint): string | undefined {
    if (bytes.length <= HEADER_BYTES) return 'too short for an X-Plane message';
    const tag = asciiOf(bytes.subarray(0, 4));
    switch (tag) {
      case 'DATA':
        return this.writeGroups(bytes);
      case 'DSEL':
      case 'USEL':
        return this.selectGroups(tag, bytes);
      case 'DREF':
        return this.writeDataref(bytes);
      case 'RREF':
        return this.subscribe(bytes, port);
      case 'RPOS':
        return this.setPositionRate(bytes, port);
      case 'CMND':
        return this.command(textAt(bytes, HEADER_BYTES));
      default:
        return `unknown message ${quoted(tag)}`;
    }
  }

  tick(isDue: (rateHz: number) => boolean): void {
    const { link, groups } = this;
    if (groups.length > 0 && isDue(DATA_RATE_HZ)) link.send(dataPacket(groups, link.flight));
    this.subscribers.tick(link, isDue);
  }

  /** Reads only the slots that can be written: QGroundControl leaves the others uninitialised. */
  private writeGroups(bytes: Uint8Array): string | undefined {
    if (!holdsRecords(bytes, DATA_RECORD_BYTES)) return wrongLength('DATA', bytes);
    const view = viewOf(bytes);
    const writes: [WritableVariable, number][] = [];
    for (let start = HEADER_BYTES; start < bytes.length; start += DATA_RECORD_BYTES) {
      DATA_GROUPS.get(view.getInt32(start, true))?.forEach((variable, slot) => {
        if (!variable || !isWritable(variable)) return;
        writes.push([variable, view.getFloat32(start + 4 + 4 * slot, true)]);
      });
    }
    if (writes.length === 0) return 'DATA with no writable group';
    if (!writes.every(([, value]) => Number.isFinite(value))) return 'DATA that is not finite';
    for (const [variable, value] of writes) {
      if (value !== NO_VALUE) this.link.write(variable, value);
    }
    return undefined;
  }

  private selectGroups(tag: 'DSEL' | 'USEL', bytes: Uint8Array): string | undefined {
    if (!holdsRecords(bytes, 4)) return wrongLength(tag, bytes);
    const view = viewOf(bytes);
    const named = new Set<number>();
    for (let at = HEADER_BYTES; at < bytes.length; at += 4) named.add(view.getInt32(at, true));
    const known = [...DATA_GROUPS.keys()];
    if (!known.some((group) => named.has(group))) return `${tag} with no known group`;
    this.groups = known.filter((group) =>
      named.has(group) ? tag === 'DSEL' : this.groups.includes(group),
    );
    return undefined;
  }

  private writeDataref(bytes: Uint8Array): string | undefined {
    if (bytes.length !== DREF_BYTES) return wrongLength('DREF', bytes);
    const value = viewOf(bytes).getFloat32(HEADER_BYTES, true);
    const name = textAt(bytes, HEADER_BYTES + 4);
    const variable = DATAREFS.get(name);
    if (!variable || !isWritable(variable)) return `${quoted(name)} is not a writable dataref`;
    if (!Number.isFinite(value)) return `${quoted(name)} is not a finite number`;
    this.link.write(variable, value);
    return undefined;
  }

  private subscribe(bytes: Uint8Array, port: number): string | undefined {
    if (bytes.length !== RREF_BYTES) return wrongLength('RREF', bytes);
    const view = viewOf(bytes);
    const rateHz = view.getInt32(HEADER_BYTES, true);
    const id = view.getInt32(HEADER_BYTES + 4, true);
    if (rateHz < 0) return 'RREF at a negative rate';
    if (rateHz === 0) return this.subscribers.unsubscribe(port, id);
    const name = textAt(bytes, HEADER_BYTES + 8);
    const read =
      name === PAUSED_DATAREF ? () => Number(this.link.isStandingStill) : DATAREFS.get(name)?.read;
    if (!read) return `${quoted(name)} is not a known dataref`;
    return this.subscribers.subscribe(port, { id, rateHz, read });
  }

  private setPositionRate(bytes: Uint8Array, port: number): string | undefined {
    const rateHz = parseDecimal(textAt(bytes, HEADER_BYTES));
    if (!(rateHz >= 0 && Number.isFinite(rateHz))) return 'RPOS without a rate';
    this.subscribers.setPositionRate(port, Math.min(rateHz, DATA_RATE_HZ));
    return undefined;
  }

  private command(name: string): string | undefined {
    const command = COMMANDS.get(name);
    command?.(this.link);
    return command ? undefined : `${quoted(name)} is not a known command`;
  }
}

export const xplaneFormat = (link: FormatContext): Format => new XPlane(link);
