import { ReadingsFeed } from '../../components/instruments/readings';
import type { Aircraft } from '../../services/flight/aircraft';
import { Flight } from '../../services/flight/flight';
import type { Outcome } from '../../services/flight/landing';
import type { Start } from '../../services/flight/start';
import type { SimConditions } from '../../services/weather/conditions';
import { runwayVisualRangeM } from '../../services/weather/visibility';
import { messageOf } from '../../utils/errors';

export const FLY_MODES = ['demo', 'autopilot', 'hand'] as const;
export type FlyMode = (typeof FLY_MODES)[number];

/** All that React needs of a flight. It changes a few times in a landing. */
export interface FlyStatus {
  /** Undefined until the pilot has set off. */
  mode: FlyMode | undefined;
  paused: boolean;
  outcome: Outcome;
}

export interface FlyActions {
  chooseMode(mode: FlyMode): void;
  togglePause(): void;
}

interface Host {
  conditions(): SimConditions;
  /** A start was refused, and the flight is as it was. */
  onRefused(message: string): void;
}

/** Above this, an airport reports no runway visual range. */
export const HIGHEST_RVR_M = 2000;

const onFinal = (nm: number): Start => ({ kind: 'final', nm });

/** The flight on the Fly screen: who flies it, whether it is paused, and where Retry goes. */
export class FlightSession implements FlyActions {
  readonly flight = new Flight();
  readonly feed = new ReadingsFeed(this.flight);
  lastStart = onFinal(3);
  /** Counts the starts, so that a script can begin afresh with each. */
  starts = 0;
  private status: FlyStatus = { mode: undefined, paused: true, outcome: 'flying' };
  private readonly listeners = new Set<() => void>();
  private conditions: SimConditions | undefined;

  constructor(private readonly host: Host) {}

  getStatus = (): FlyStatus => this.status;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  frame(wallS: number): void {
    this.followConditions();
    if (!this.status.paused) this.flight.advance(wallS);
    this.feed.publish();
    this.update();
  }

  /** Demo always starts afresh. The others take over the flight as it is, unless it has ended. */
  chooseMode = (mode: FlyMode): void => {
    if (mode === 'demo') this.flyFrom(onFinal(this.demoNm()), mode);
    else if (this.flight.outcome === 'flying') this.handTo(mode);
    else this.flyFrom(this.lastStart, mode);
  };

  togglePause = (): void => {
    const { mode, paused } = this.status;
    if (mode) this.update({ paused: !paused });
    else this.handTo('hand');
  };

  pause = (): void => this.update({ paused: true });

  retry = (): void => void this.flyFrom(this.lastStart, this.status.mode ?? 'hand');

  /** Back to how the app opens: waiting on final. */
  reset(): void {
    this.flight.disconnectAutopilot();
    this.reposition(this.host.conditions().repositionNm);
    this.update({ mode: undefined, paused: true });
  }

  /** Keeps the mode and the pause. Returns whether the start could be flown. */
  reposition(nm: number, aircraft?: Aircraft): boolean {
    return this.restart(onFinal(nm), aircraft);
  }

  flyFrom(start: Start, mode: FlyMode, aircraft?: Aircraft): boolean {
    const started = this.restart(start, aircraft);
    if (started) this.handTo(mode);
    return started;
  }

  /** In fog there is nothing to watch until the last mile. */
  demoNm(): number {
    return runwayVisualRangeM(this.host.conditions()) <= HIGHEST_RVR_M ? 1 : 3;
  }

  private restart(start: Start, aircraft?: Aircraft): boolean {
    this.followConditions();
    this.flight.seed++;
    try {
      this.flight.start(start, aircraft);
    } catch (error) {
      this.host.onRefused(messageOf(error));
      return false;
    }
    this.lastStart = start;
    this.starts++;
    this.update();
    return true;
  }

  private handTo(mode: FlyMode): void {
    if (mode === 'hand') this.flight.disconnectAutopilot();
    else this.flight.engageAutopilot();
    this.update({ mode, paused: false });
  }

  private followConditions(): void {
    const conditions = this.host.conditions();
    if (conditions !== this.conditions) this.flight.setConditions((this.conditions = conditions));
  }

  /** The stick, a script or a UDP host may have changed who flies. */
  private update(changes?: Partial<FlyStatus>): void {
    const last = this.status;
    const next = { ...last, ...changes, outcome: this.flight.outcome };
    if (this.flight.autopilot.engaged) next.mode = next.mode === 'demo' ? 'demo' : 'autopilot';
    else if (next.mode) next.mode = 'hand';
    if (next.mode === last.mode && next.paused === last.paused && next.outcome === last.outcome)
      return;
    this.status = next;
    this.listeners.forEach((listener) => listener());
  }
}
