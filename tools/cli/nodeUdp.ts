import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { udpPortsOver, type OpenUdpPort } from '../../src/services/link/udpPort';

/** UDP ports on one interface of this computer, such as 127.0.0.1, or on all with 0.0.0.0. */
export const nodeUdp = (localAddress: string): OpenUdpPort =>
  udpPortsOver(async (port, onDatagram) => {
    const socket = createSocket('udp4', onDatagram);
    await once(socket.bind(port, localAddress), 'listening').catch((error: unknown) => {
      socket.close();
      throw error;
    });
    // Closing drops whatever is still queued.
    let lastSend = Promise.resolve();
    return {
      send(to, bytes, done) {
        lastSend = new Promise<Error | null>((resolve) =>
          socket.send(bytes, to.port, to.address, resolve),
        ).then(done, done);
      },
      async close() {
        await lastSend;
        await once(socket.close(), 'close');
      },
    };
  });
