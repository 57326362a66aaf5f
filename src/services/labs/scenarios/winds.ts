import { M_PER_FT, MS_PER_FPM, RAD_PER_DEG } from '../../../utils/units';
import { levelAt, windFrom, type Scenario } from './scenario';

export const GUSTS = { windKt: 20, gustKt: 15, lastS: 60 } as const;
export const CROSSWIND_KT = 15;

const GUSTS_ALT_M = 1000 * M_PER_FT;
/** As a multiple of the approach speed. */
const GUSTS_SPEED = 1.4;
/** The crab is read here, before the autopilot starts to take it out. */
const CRAB_HEIGHT_M = 50 * M_PER_FT;

export const gusts: Scenario = {
  start: levelAt(GUSTS_SPEED, GUSTS_ALT_M),
  wind: windFrom(0, GUSTS.windKt, GUSTS.gustKt),
  triesControlLaws: true,
  limitS: Infinity,
  *fly(pilot, figures) {
    const { state } = pilot.flight;
    const speedMs = GUSTS_SPEED * pilot.approachSpeedMs;
    while (state.timeS < GUSTS.lastS) {
      pilot.holdAltitude(GUSTS_ALT_M);
      pilot.holdSpeedWithPower(speedMs);
      yield pilot.keepStraight();
      figures.mostG = Math.max(figures.mostG ?? 1, state.normalG);
      figures.leastG = Math.min(figures.leastG ?? 1, state.normalG);
      figures.speedErrorMs = Math.max(figures.speedErrorMs ?? 0, Math.abs(state.iasMs - speedMs));
      figures.heightErrorM = Math.max(
        figures.heightErrorM ?? 0,
        Math.abs(state.altM - GUSTS_ALT_M),
      );
    }
  },
};

export const crosswindLanding: Scenario = {
  start: () => ({ kind: 'final', nm: 1.5 }),
  wind: windFrom(90, CROSSWIND_KT, 0),
  autoland: true,
  limitS: 400,
  *fly({ flight }, figures) {
    const { state } = flight;
    while (state.radioHeightM > CRAB_HEIGHT_M) yield;
    figures.crabDeg = state.yawRad / RAD_PER_DEG;
    while (!flight.report.touchdown) yield;
    const { sinkFpm, distanceM, offsetM } = flight.report.touchdown;
    figures.sinkMs = sinkFpm * MS_PER_FPM;
    figures.touchdownDistanceM = distanceM;
    figures.offsetM = offsetM;
    while (flight.outcome !== 'landed') yield;
    figures.rolloutM = state.xM - distanceM;
  },
};
