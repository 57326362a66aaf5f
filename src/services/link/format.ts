import type { Flight } from '../flight/flight';
import type { UdpEndpoint } from './udpPort';
import type { WritableVariable } from './linkVariables';

/** What a format may do to the simulator. */
export interface FormatContext {
  readonly flight: Flight;
  readonly isStandingStill: boolean;
  /** To a port of the host: the configured one unless another is given. */
  send(bytes: Uint8Array, port?: number): void;
  write(variable: WritableVariable, value: number): void;
  togglePause(): void;
}

export interface Format {
  /** Obeys a whole datagram, or none of it. In that case it returns the reason. */
  receive(bytes: Uint8Array, sender: UdpEndpoint): string | undefined;
  /** Sends whatever is due. */
  tick(isDue: (rateHz: number) => boolean): void;
}

/** Every name in both formats is ASCII, and this is one native call on Hermes. */
export const asciiOf = (bytes: Uint8Array): string =>
  Reflect.apply(String.fromCharCode, null, bytes);

/** A name from a datagram, fit to show in a reason. */
export const quoted = (name: string): string => JSON.stringify(name.slice(0, 100));
