import { udpPortsOver } from '../../src/services/link/udpPort';

/**
 * A network in memory, under the product's own `UdpPort`: it records what is sent and injects what
 * is received. As on iOS, a port stays taken until its close has finished.
 * Sockets open and send asynchronously, so await `settled()` before looking.
 */
export function recordingUdp() {
  const listeners = new Map();
  const network = {
    /** `{ address, port, bytes, fromPort }` for each datagram, oldest first. */
    sent: [],
    /** Set it to a message to make sends fail. */
    sendError: undefined,
    listeningPorts: () => [...listeners.keys()],
    inject(port, data, sender = { address: '127.0.0.1', port: 40000 }) {
      listeners.get(port)?.(Buffer.from(data), sender);
    },
    settled: () => new Promise((resolve) => setImmediate(resolve)),
    open: udpPortsOver(async (fromPort, onDatagram) => {
      if (listeners.has(fromPort)) throw new Error('address already in use');
      if (fromPort !== 0) listeners.set(fromPort, onDatagram);
      return {
        send(to, bytes, done) {
          if (network.sendError) return done(new Error(network.sendError));
          network.sent.push({ ...to, bytes: Buffer.from(bytes), fromPort });
          done();
        },
        async close() {
          for (let turn = 0; turn < 10; turn++) await Promise.resolve();
          listeners.delete(fromPort);
        },
      };
    }),
  };
  return network;
}
