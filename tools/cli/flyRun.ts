import { setImmediate, setTimeout } from 'node:timers/promises';
import { Flight } from '../../src/services/flight/flight';
import { STEPS_PER_S } from '../../src/services/flight/state';
import {
  DEFAULT_CONDITIONS,
  PRESETS,
  type PresetName,
  type SimConditions,
} from '../../src/services/weather/conditions';
import { readSceneryFolder } from '../scenery/sceneryFolder';
import type { FlyAttachment, FlyExtension } from './flyExtension';
import { openTrace } from './flyTrace';
import { printJson, startCpuClock } from './io';

export interface FlyOptions {
  nm: number;
  belowDeg: number;
  conditions: PresetName;
  windDir: number;
  windKt: number;
  gustKt: number;
  wet: boolean;
  seed: number;
  runs: number;
  seconds?: number;
  realtime: boolean;
  trace?: string;
}

/** Ends a run that never lands. */
const DEFAULT_LIMIT_S = 3600;
const STEPS_BETWEEN_EVENTS = 24;
const REALTIME_TICK_MS = 4;
/** In real time, a longer hold-up is dropped and not caught up. */
const MOST_STEPS_BEHIND = STEPS_PER_S / 4;

const conditionsOf = (options: FlyOptions): SimConditions => ({
  ...DEFAULT_CONDITIONS,
  ...PRESETS[options.conditions],
  windDir: options.windDir % 360,
  windKt: options.windKt,
  gustKt: options.gustKt,
  wetRunway: options.wet,
});

/** Flies on for `steps`, or to the flight's end. Returns how many it flew. */
function flySteps(flight: Flight, steps: number): number {
  let flown = 0;
  for (; flown < steps && flight.outcome === 'flying'; flown++) flight.step();
  return flown;
}

/** Flies in slices, serving the event loop while `nextSlice` says how long the next one is. */
async function flySliced(flight: Flight, steps: number, nextSlice: () => Promise<number>) {
  let flown = 0;
  while (flown < steps && flight.outcome === 'flying') {
    flown += flySteps(flight, Math.min(await nextSlice(), steps - flown));
  }
  return flown;
}

function realtimeSlices(): () => Promise<number> {
  const clockSteps = () => Math.floor((performance.now() / 1000) * STEPS_PER_S);
  let last = clockSteps();
  return async () => {
    await setTimeout(REALTIME_TICK_MS);
    const due = clockSteps() - last;
    last += due;
    return Math.min(due, MOST_STEPS_BEHIND);
  };
}

function flyToEnd(flight: Flight, options: FlyOptions, hasAttachments: boolean) {
  const steps = Math.round((options.seconds ?? DEFAULT_LIMIT_S) * STEPS_PER_S);
  if (options.realtime) return flySliced(flight, steps, realtimeSlices());
  if (hasAttachments) return flySliced(flight, steps, () => setImmediate(STEPS_BETWEEN_EVENTS));
  return flySteps(flight, steps);
}

export async function flyRuns(options: FlyOptions, extensions: FlyExtension[]): Promise<void> {
  const conditions = conditionsOf(options);
  const start = { kind: 'final', nm: options.nm, belowDeg: options.belowDeg } as const;
  const { groundElevationM: ground } = await readSceneryFolder();
  const trace = options.trace === undefined ? undefined : openTrace(options.trace);

  for (let seed = options.seed; seed < options.seed + options.runs; seed++) {
    const attachments: FlyAttachment[] = [];
    try {
      const flight = new Flight({ conditions, ground, seed, start });
      flight.engageAutopilot();
      for (const extension of extensions) {
        const attachment = await extension.attach(flight, options, conditions);
        if (attachment) attachments.push(attachment);
      }
      trace?.follow(flight);
      const cpuS = startCpuClock();
      const steps = await flyToEnd(flight, options, attachments.length > 0);
      const outcome = flight.outcome === 'gear-up' ? 'crashed' : flight.outcome;
      const result = { seed, ...flight.report, outcome, steps, cpuS: cpuS() };
      printJson(Object.assign(result, ...attachments.map((attachment) => attachment.result?.())));
    } finally {
      for (const attachment of attachments) await attachment.close?.();
    }
  }
  trace?.close();
}
