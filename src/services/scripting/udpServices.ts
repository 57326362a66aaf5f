import { Buffer } from 'buffer';
import { z } from 'zod';
import { messageOf } from '../../utils/errors';
import type { OpenUdpPort, UdpEndpoint } from '../link/udpPort';
import { argument } from './arguments';
import type { ScriptConsole } from './console';
import { portSchema, type PortDirection } from './portPermission';
import type { Services } from './sandbox';

const MOST_WAITING = 1024;
const MOST_SENT_PER_CALL = 16;
/** A loop that drains a burst is thereby spread over several steps. */
const MOST_RECEIVED_PER_CALL = 4;
const LARGEST_DATAGRAM_BYTES = 65_507;

const hostSchema = z.string().regex(/^[\w.-]{1,253}$/, 'must be an IPv4 address or a host name');
const dataSchema = z.string().max(LARGEST_DATAGRAM_BYTES);

interface Datagram {
  bytes: Uint8Array;
  sender: UdpEndpoint;
}

export interface UdpAccess {
  open: OpenUdpPort;
  permits(port: number, direction: PortDirection): boolean;
}

/** `udp`. Datagrams leave only once the call that sent them has ended well. */
export function udpServices({ open, permits }: UdpAccess, console: ScriptConsole) {
  const warn = (text: string) => console.add({ kind: 'warning', text });
  const udp = open(warn);
  const inboxes = new Map<number, Datagram[]>();
  const outbox: { host: string; port: number; data: string }[] = [];
  let received = 0;

  function permitted(value: unknown, direction: PortDirection): number {
    const port = argument('UDP port', portSchema, value);
    if (permits(port, direction)) return port;
    throw new Error(`sandbox: UDP port ${port} is not permitted to ${direction}`);
  }

  function inboxOf(port: number) {
    const known = inboxes.get(port);
    if (known) return known;
    const inbox: Datagram[] = [];
    inboxes.set(port, inbox);
    udp
      .listen(port, (bytes, sender) => {
        if (inbox.push({ bytes, sender }) > MOST_WAITING) inbox.shift();
      })
      .catch((error: unknown) => warn(messageOf(error)));
    return inbox;
  }

  const services: Services = {
    'udp.send'(host, port, data) {
      const datagram = {
        host: argument('udp.send host', hostSchema, host),
        port: permitted(port, 'send'),
        data: argument('udp.send data', dataSchema, data),
      };
      if (outbox.length === MOST_SENT_PER_CALL) {
        throw new Error(`udp.send: at most ${MOST_SENT_PER_CALL} datagrams in one step`);
      }
      outbox.push(datagram);
    },
    'udp.receive'(port) {
      const inbox = inboxOf(permitted(port, 'receive'));
      const datagram = received < MOST_RECEIVED_PER_CALL ? inbox.shift() : undefined;
      if (!datagram) return [];
      received++;
      const { bytes, sender } = datagram;
      return [Buffer.from(bytes).toString('latin1'), sender.address, sender.port];
    },
  };

  return {
    services,
    finishCall(succeeded: boolean) {
      for (let i = 0; succeeded && i < outbox.length; i++) {
        udp.send(outbox[i].host, outbox[i].port, Buffer.from(outbox[i].data, 'latin1'));
      }
      outbox.length = received = 0;
    },
    close: () => udp.close(),
  };
}
