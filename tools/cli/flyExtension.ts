import type { Command, OptionValues } from 'commander';
import type { Flight } from '../../src/services/flight/flight';
import type { SimConditions } from '../../src/services/weather/conditions';

/** An extension's part in one run. */
export interface FlyAttachment {
  /** Fields to add to the run's line of JSON. */
  result?(): object;
  /** Called after `result`, and also when the run fails. */
  close?(): void | Promise<void>;
}

/** Adds a script or a link to `fss fly`. The event loop is served throughout a run that has one. */
export interface FlyExtension {
  addOptions(command: Command): void;
  /**
   * Called before each run's first step, with the flight on final and its autopilot engaged.
   * Resolves with nothing when the options do not ask for this extension.
   */
  attach(
    flight: Flight,
    options: OptionValues,
    conditions: SimConditions,
  ): Promise<FlyAttachment | undefined>;
}
