import type { ScenarioFlight } from './scenarioFlight';
import type { ScenarioResult } from './scenarioRun';

const TICK_MS = 16;
/** A slow device runs below the time factor rather than stop answering. */
const SLICE_MS = 12;
const STRIDE_S = 0.1;
/** A longer gap is the app in the background, which is not caught up. */
const LONGEST_GAP_MS = 1000;

interface PaceListener {
  onFlown(): void;
  onDone(result: ScenarioResult): void;
  onError(error: unknown): void;
}

/** Flies at `timeFactor` times the clock's pace. Returns the function that pauses it. */
export function pace(flight: ScenarioFlight, timeFactor: number, listener: PaceListener) {
  let dueS = flight.timeS;
  let lastMs = Date.now();

  function tick() {
    const nowMs = Date.now();
    const mostS = (LONGEST_GAP_MS / 1000) * timeFactor;
    dueS = Math.min(dueS + (Math.max(nowMs - lastMs, 0) / 1000) * timeFactor, flight.timeS + mostS);
    lastMs = nowMs;
    try {
      do flight.flyUntil(Math.min(dueS, flight.timeS + STRIDE_S));
      while (!flight.result && flight.timeS < dueS && Date.now() < nowMs + SLICE_MS);
    } catch (error) {
      return listener.onError(error);
    }
    if (flight.result) return listener.onDone(flight.result);
    timer = setTimeout(tick, flight.timeS < dueS ? 0 : TICK_MS);
    listener.onFlown();
  }

  let timer = setTimeout(tick, TICK_MS);
  return () => clearTimeout(timer);
}
