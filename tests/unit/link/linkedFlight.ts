import { vi } from 'vitest';
import { Flight } from '../../../src/services/flight/flight';
import { HostLink } from '../../../src/services/link/hostLink';
import { recordingUdp } from '../../support/recordingUdp';

export const HOST = { address: '192.0.2.7', port: 49001, listenPort: 49000 };
export const CLIENT_PORT = 50123;
export const CRUISE = { kind: 'level', altM: 900, iasKt: 130 };

/** A flight linked to a host on the network in memory. */
export async function linkedFlight(format, start = CRUISE) {
  const network = recordingUdp();
  const flight = new Flight({ start });
  const listener = { onSendFailed: vi.fn(), onHandBack: vi.fn(), onPauseToggled: vi.fn() };
  const link = new HostLink(flight, { ...HOST, format }, network.open, listener);
  await link.open();
  return {
    network,
    flight,
    listener,
    link,
    fromHost: (bytes, port = CLIENT_PORT) =>
      network.inject(HOST.listenPort, bytes, { address: HOST.address, port }),
    /** Resolves with the datagrams sent in that time. */
    async fly(seconds) {
      for (let i = 0; i < Math.round(seconds * 240); i++) flight.step();
      await network.settled();
      return network.sent.splice(0);
    },
  };
}
