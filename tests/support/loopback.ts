import { createSocket } from 'node:dgram';
import { once } from 'node:events';

export const LOOPBACK = '127.0.0.1';

/** A real socket on a free loopback port, which keeps what it receives. */
export async function loopbackSocket(address = LOOPBACK) {
  const received = [];
  const socket = createSocket('udp4', (bytes, sender) => received.push({ bytes, sender }));
  await once(socket.bind(0, address), 'listening');
  return {
    socket,
    received,
    port: socket.address().port,
    send: (port, data) => new Promise((resolve) => socket.send(data, port, LOOPBACK, resolve)),
    close: () => once(socket.close(), 'close'),
  };
}

export async function freeUdpPort() {
  const { port, close } = await loopbackSocket();
  await close();
  return port;
}
