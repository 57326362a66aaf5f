import { RAD_PER_DEG } from '../../../utils/units';
import type { FlightState } from '../../flight/state';
import { levelAt, TEST_ALT_M, type Manoeuvre, type Scenario } from './scenario';
import type { Figures } from './scenarioRun';
import type { TestPilot } from './testPilot';

const LEAD_IN_S = 3;
export const ICE_BUILD_UP_S = 60;
/** The stall is plain once the angle of attack is this far past that of the most lift. */
const BREAK_RAD = 4 * RAD_PER_DEG;
/** An aircraft whose elevator cannot stall it only sinks. */
const MUSHING_ALT_M = TEST_ALT_M - 100;
const RECOVERY_OVER_STALL = 1.3;
const CLIMB_AWAY_S = 8;

/** The speed at which the wing's present lift coefficient would carry the aircraft at 1 g. */
function oneGSpeedMs({ iasMs, normalG, axialG, alphaRad }: FlightState): number {
  const liftG = normalG * Math.cos(alphaRad) + axialG * Math.sin(alphaRad);
  return liftG > 0 ? iasMs / Math.sqrt(liftG) : Infinity;
}

function* stallAndRecover(pilot: TestPilot, figures: Figures): Manoeuvre {
  const { state } = pilot.flight;
  const peak = { speedMs: Infinity, alphaRad: Infinity, altM: state.altM };
  while (state.alphaRad < peak.alphaRad + BREAK_RAD && state.altM > MUSHING_ALT_M) {
    pilot.setPower(0);
    pilot.holdAltitudeIntoStall(TEST_ALT_M);
    pilot.keepStraight();
    yield;
    if (state.stallWarning) figures.warningSpeedMs ??= state.iasMs;
    if (oneGSpeedMs(state) < peak.speedMs) {
      peak.speedMs = oneGSpeedMs(state);
      peak.alphaRad = state.alphaRad;
      peak.altM = state.altM;
    }
  }
  figures.stallSpeedMs = peak.speedMs;
  figures.stallAoaDeg = peak.alphaRad / RAD_PER_DEG;

  pilot.takeControls();
  let stalledAtS = state.timeS;
  while (state.timeS < stalledAtS + CLIMB_AWAY_S) {
    pilot.setPower(1);
    pilot.holdSpeedWithPitch(RECOVERY_OVER_STALL * peak.speedMs);
    pilot.keepStraight();
    yield;
    if (state.stallWarning) stalledAtS = state.timeS;
    figures.heightLostM = Math.max(figures.heightLostM ?? 0, peak.altM - state.altM);
  }
}

function flyLevel(pilot: TestPilot): void {
  pilot.holdAltitude(TEST_ALT_M);
  pilot.keepStraight();
}

export const stallEntry: Scenario = {
  start: levelAt(1.15),
  limitS: 240,
  *fly(pilot, figures) {
    while (pilot.flight.state.timeS < LEAD_IN_S) yield flyLevel(pilot);
    yield* stallAndRecover(pilot, figures);
  },
};

export const icing: Scenario = {
  start: levelAt(1.6),
  limitS: 300,
  *fly(pilot, figures) {
    const { state, failures } = pilot.flight;
    const cleanSpeedMs = state.iasMs;
    while (state.timeS < ICE_BUILD_UP_S) {
      yield flyLevel(pilot);
      failures.ice = Math.min(state.timeS / ICE_BUILD_UP_S, 1);
    }
    figures.speedLostMs = cleanSpeedMs - state.iasMs;
    yield* stallAndRecover(pilot, figures);
  },
};
