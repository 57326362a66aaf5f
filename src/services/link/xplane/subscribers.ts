import type { FormatContext } from '../format';
import { MAX_VALUES_PER_RREF, rposPacket, rrefPacket, type Subscription } from './packets';

const MAX_CLIENTS = 8;
const MAX_SUBSCRIPTIONS = 500;

interface Client {
  datarefs: Map<number, Subscription>;
  positionRateHz: number;
}

/** The programs on the host that asked for RREF or RPOS, each known by the port it asked from. */
export class Subscribers {
  private readonly clients = new Map<number, Client>();

  /** Returns the reason if it is refused. */
  subscribe(port: number, subscription: Subscription): string | undefined {
    const { datarefs } = this.clientAt(port);
    datarefs.delete(subscription.id);
    if (datarefs.size >= MAX_SUBSCRIPTIONS) return `over ${MAX_SUBSCRIPTIONS} RREF subscriptions`;
    datarefs.set(subscription.id, subscription);
    return undefined;
  }

  unsubscribe(port: number, id: number): undefined {
    this.clients.get(port)?.datarefs.delete(id);
  }

  setPositionRate(port: number, rateHz: number): void {
    this.clientAt(port).positionRateHz = rateHz;
  }

  tick(link: FormatContext, isDue: (rateHz: number) => boolean): void {
    this.clients.forEach(({ datarefs, positionRateHz }, port) => {
      if (isDue(positionRateHz)) link.send(rposPacket(link.flight), port);
      const due = [...datarefs.values()].filter(({ rateHz }) => isDue(rateHz));
      for (let i = 0; i < due.length; i += MAX_VALUES_PER_RREF) {
        link.send(rrefPacket(due.slice(i, i + MAX_VALUES_PER_RREF), link.flight), port);
      }
    });
  }

  /** A restarted program asks from a new port without a goodbye, so the longest silent gives way. */
  private clientAt(port: number): Client {
    const { clients } = this;
    const client = clients.get(port) ?? { datarefs: new Map(), positionRateHz: 0 };
    clients.delete(port);
    if (clients.size >= MAX_CLIENTS) clients.delete([...clients.keys()][0]);
    clients.set(port, client);
    return client;
  }
}
