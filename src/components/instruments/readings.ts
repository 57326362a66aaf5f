import { FULL_SCALE_DOTS } from '../../services/airport/ils';
import { RUNWAY_HEADING_MAGNETIC_DEG } from '../../services/airport/runway';
import type { Flight } from '../../services/flight/flight';
import type { FlightState } from '../../services/flight/state';
import { M_PER_FT, RAD_PER_DEG } from '../../utils/units';

const DECISION_HEIGHT_M = 100 * M_PER_FT;
const MINIMUMS_ENDS_M = 30 * M_PER_FT;
const GEAR_WARNING_HEIGHT_M = 400 * M_PER_FT;
/** At a walking pace the path has no direction to speak of, so it stays on the nose. */
const LEAST_TRACK_SPEED_MS = 2;

function callFor(state: FlightState): '' | 'STALL' | 'GEAR' | 'MINIMUMS' {
  const { radioHeightM } = state;
  if (state.onGround) return '';
  if (state.stallWarning) return 'STALL';
  if (state.climbMs >= 0) return '';
  if (state.gearPosition < 1 && radioHeightM < GEAR_WARNING_HEIGHT_M) return 'GEAR';
  return radioHeightM <= DECISION_HEIGHT_M && radioHeightM > MINIMUMS_ENDS_M ? 'MINIMUMS' : '';
}

/** What the instruments show of a flight. The attitude is the scene's, between the last two steps. */
export function readingsOf(flight: Flight) {
  const { state, controls, touch, pad, autopilot } = flight;
  const { rollRad, pitchRad, yawRad } = flight.eyePose();
  const moving = state.groundSpeedMs > LEAST_TRACK_SPEED_MS;
  return {
    rollRad,
    pitchRad,
    yawRad,
    headingDeg: RUNWAY_HEADING_MAGNETIC_DEG + yawRad / RAD_PER_DEG,
    /** The path over the ground: right of the runway heading, and above the horizon. */
    trackRad: moving ? Math.atan2(state.vyMs, state.vxMs) : yawRad,
    pathRad: Math.atan2(state.climbMs, Math.max(state.groundSpeedMs, LEAST_TRACK_SPEED_MS)),
    iasMs: state.iasMs,
    altM: state.altM,
    climbMs: state.climbMs,
    radioHeightM: state.radioHeightM,
    alphaRad: moving ? state.alphaRad : 0,
    loadG: state.normalG,
    hasLocalizer: state.localizerValid === 1,
    hasGlideslope: state.glideslopeValid === 1,
    /** Where the course and the path lie from the aircraft, as a share of full scale. */
    courseRight: -state.localizerDots / FULL_SCALE_DOTS,
    pathAbove: -state.glideslopeDots / FULL_SCALE_DOTS,
    dmeM: state.dmeM,
    gearPosition: state.gearPosition,
    flapPosition: state.flapPosition,
    call: callFor(state),
    autopilot,
    controls,
    /** Under the pilot's hand if there is one, else where an autopilot or a script holds it. */
    stickRoll: touch.roll || pad.roll || controls.aileron,
    stickPitch: touch.pitch || pad.pitch || controls.elevator,
    pedals: touch.yaw || pad.yaw || controls.rudder,
  };
}

export type Readings = ReturnType<typeof readingsOf>;
export type Reading<Value> = (readings: Readings) => Value;

/** Carries each frame's readings to the instruments, past React. */
export class ReadingsFeed {
  readings: Readings;
  private readonly listeners = new Set<(readings: Readings) => void>();

  constructor(private readonly flight: Flight) {
    this.readings = readingsOf(flight);
  }

  subscribe(listener: (readings: Readings) => void): () => void {
    this.listeners.add(listener);
    listener(this.readings);
    return () => void this.listeners.delete(listener);
  }

  publish(): void {
    const readings = (this.readings = readingsOf(this.flight));
    this.listeners.forEach((listener) => listener(readings));
  }
}
