import type { Flight } from '../flight/flight';
import { STEPS_PER_S } from '../flight/state';
import type { Format, FormatContext } from './format';
import { HeldControls } from './heldControls';
import { jsonFormat } from './jsonFormat';
import type { WritableVariable } from './linkVariables';
import type { UdpHost } from './udpHost';
import type { OpenUdpPort, UdpEndpoint, UdpPort } from './udpPort';
import { xplaneFormat } from './xplane/xplaneFormat';

const FORMATS = { json: jsonFormat, xplane: xplaneFormat };

/** The link sends at 60 Hz at most. */
const STEPS_PER_TICK = 4;
const MAX_DATAGRAM_BYTES = 2048;
/** ArduPilot sends about 600 a second, and a cockpit display subscribes in one burst. */
const MAX_DATAGRAMS_PER_S = 2000;
const MAX_BURST = 1000;
/** A longer datagram counts as several. */
const BYTES_PER_DATAGRAM = 512;

export interface LinkTraffic {
  sent: number;
  received: number;
  ignored: number;
  /** Why the last ignored datagram was. */
  lastIgnored: string | null;
}

interface LinkListener {
  onSendFailed(message: string): void;
  /** The host was flying and has stopped. */
  onHandBack(): void;
  onPauseToggled?(): void;
}

/** Joins a flight to one outside host. It keeps time by the flight's steps. */
export class HostLink implements FormatContext {
  readonly traffic: LinkTraffic = { sent: 0, received: 0, ignored: 0, lastIgnored: null };
  isStandingStill = false;

  private readonly udp: UdpPort;
  private readonly format: Format;
  private readonly held = new HeldControls();
  private detach?: () => void;
  private isClosed = false;
  private nowStep = 0;
  private tickedStep = 0;
  private allowance = MAX_BURST;

  constructor(
    readonly flight: Flight,
    private readonly host: UdpHost,
    openUdpPort: OpenUdpPort,
    private readonly listener: LinkListener,
  ) {
    this.udp = openUdpPort(listener.onSendFailed);
    this.format = FORMATS[host.format](this);
  }

  /** Rejects, saying why, if it cannot listen. */
  async open(): Promise<void> {
    await this.udp.listen(this.host.listenPort, (bytes, sender) => this.receive(bytes, sender));
    if (this.isClosed) return;
    this.detach = this.flight.attach({
      role: 'udp',
      control: (flight) => this.held.apply(flight),
      observe: () => this.pass(1, false),
    });
  }

  /** Keeps the link alive for a time in which the flight is paused or over. */
  standStill(seconds: number): void {
    if (this.detach) this.pass(Math.round(seconds * STEPS_PER_S), true);
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.detach?.();
    this.detach = undefined;
    return this.udp.close();
  }

  send(bytes: Uint8Array, port = this.host.port): void {
    this.traffic.sent++;
    this.udp.send(this.host.address, port, bytes);
  }

  write(variable: WritableVariable, value: number): void {
    this.held.hold(variable, value, this.nowStep);
    // So that it reads back at once, even while paused.
    variable.write(this.flight, value);
  }

  togglePause(): void {
    this.listener.onPauseToggled?.();
  }

  private receive(bytes: Uint8Array, sender: UdpEndpoint): void {
    const refusal = this.screen(bytes, sender) ?? this.format.receive(bytes, sender);
    if (refusal === undefined) {
      this.traffic.received++;
    } else {
      this.traffic.ignored++;
      this.traffic.lastIgnored = refusal;
    }
  }

  /** Refuses what it can unread. A stranger spends none of the host's allowance. */
  private screen(bytes: Uint8Array, sender: UdpEndpoint): string | undefined {
    if (sender.address !== this.host.address) return `it came from ${sender.address}`;
    if (bytes.length > MAX_DATAGRAM_BYTES) return `over ${MAX_DATAGRAM_BYTES} bytes`;
    if (this.allowance < 1) return `over ${MAX_DATAGRAMS_PER_S} datagrams a second`;
    this.allowance -= Math.max(bytes.length / BYTES_PER_DATAGRAM, 1);
    return undefined;
  }

  private pass(steps: number, isStandingStill: boolean): void {
    this.nowStep += steps;
    const elapsedSteps = this.nowStep - this.tickedStep;
    if (elapsedSteps < STEPS_PER_TICK) return;
    this.isStandingStill = isStandingStill;
    const earned = (MAX_DATAGRAMS_PER_S * elapsedSteps) / STEPS_PER_S;
    this.allowance = Math.min(this.allowance + earned, MAX_BURST);

    const wasFlying = this.held.isFlying;
    this.held.lapse(this.nowStep);
    if (wasFlying && !this.held.isFlying) this.listener.onHandBack();

    this.format.tick(this.isDue);
    this.tickedStep = this.nowStep;
  }

  private readonly isDue = (rateHz: number): boolean =>
    Math.floor((this.nowStep * rateHz) / STEPS_PER_S) >
    Math.floor((this.tickedStep * rateHz) / STEPS_PER_S);
}
