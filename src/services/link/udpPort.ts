import { messageOf } from '../../utils/errors';

export interface UdpEndpoint {
  address: string;
  port: number;
}

export type DatagramListener = (bytes: Uint8Array, sender: UdpEndpoint) => void;

/** One user's sockets: a script's, or the UDP host's. */
export interface UdpPort {
  /**
   * Never throws, and owns `bytes` from here on. It leaves from the first port listened on,
   * if there is one, so that answers come back there.
   */
  send(host: string, port: number, bytes: Uint8Array): void;
  /** Resolves once the port is open, and rejects with a message for the user if it cannot be. */
  listen(port: number, onDatagram: DatagramListener): Promise<void>;
  /** Nothing is delivered or reported after this call. Its ports may be listened on again at once. */
  close(): Promise<void>;
}

/** `onSendFailed` hears of each failed send, but not of the same failure twice running. */
export type OpenUdpPort = (onSendFailed: (message: string) => void) => UdpPort;

/** What a platform supplies. */
interface BoundSocket {
  send(to: UdpEndpoint, bytes: Uint8Array, done: (error?: Error | null) => void): void;
  close(): Promise<void>;
}
export type BindSocket = (port: number, onDatagram: DatagramListener) => Promise<BoundSocket>;

const ANY_FREE_PORT = 0;
/** Sends wait while a socket opens, which on Android lasts until the user answers a prompt. */
const MAX_UNSENT = 10_000;

export function udpPortsOver(bind: BindSocket): OpenUdpPort {
  // Closing is asynchronous, and iOS refuses to bind a port until it has finished.
  let allClosed = Promise.resolve();

  return (onSendFailed) => {
    const sockets: Promise<BoundSocket>[] = [];
    const listeners = new Map<number, { onDatagram: DatagramListener; bound: Promise<unknown> }>();
    let outlet: Promise<BoundSocket> | undefined;
    let unsent = 0;
    let lastFailure = '';
    let closed = false;

    function open(port: number): Promise<BoundSocket> {
      const deliver: DatagramListener = (bytes, sender) =>
        listeners.get(port)?.onDatagram(bytes, sender);
      const socket = allClosed.then(() => bind(port, deliver));
      sockets.push(socket);
      return socket;
    }

    function reportFailure(to: UdpEndpoint, error: unknown) {
      const failure = `Cannot send to ${to.address}:${to.port}: ${messageOf(error)}`;
      if (!closed && failure !== lastFailure) onSendFailed(failure);
      lastFailure = failure;
    }

    return {
      send(address, port, bytes) {
        const to = { address, port };
        if (closed) return;
        if (unsent >= MAX_UNSENT) return reportFailure(to, 'too many datagrams are waiting');
        const done = (error?: unknown) => {
          unsent--;
          if (error) reportFailure(to, error);
        };
        unsent++;
        outlet ??= open(ANY_FREE_PORT);
        outlet.then((socket) => socket.send(to, bytes, done)).catch(done);
      },

      async listen(port, onDatagram) {
        if (closed) return;
        const bound = listeners.get(port)?.bound ?? open(port);
        if (listeners.size === 0) outlet = sockets.at(-1);
        listeners.set(port, { onDatagram, bound });
        await bound.catch((error: unknown) => {
          throw new Error(`Cannot listen on UDP port ${port}: ${messageOf(error)}`);
        });
      },

      close() {
        closed = true;
        listeners.clear();
        const closing = sockets.splice(0).map((socket) => socket.then((open) => open.close()));
        return (allClosed = Promise.allSettled([allClosed, ...closing]).then(() => {}));
      },
    };
  };
}
