import { FlightSession } from '../../../src/screens/fly/FlightSession';
import { DEFAULT_CONDITIONS } from '../../../src/services/weather/conditions';

export const FRAME_S = 1 / 30;

/** A session as the Fly screen opens it, played frame by frame. */
export function openCockpit(initial = {}) {
  let conditions = { ...DEFAULT_CONDITIONS, ...initial };
  const refusals = [];
  const session = new FlightSession({
    conditions: () => conditions,
    onRefused: (message) => refusals.push(message),
  });
  session.reset();
  return {
    session,
    refusals,
    change: (changes) => (conditions = { ...conditions, ...changes }),
    play(seconds, afterFrame?) {
      for (let i = 0; i < seconds / FRAME_S && session.getStatus().outcome === 'flying'; i++) {
        session.frame(FRAME_S);
        afterFrame?.(session.feed.readings);
      }
    },
  };
}
