import { clamp } from '../../utils/math';

/** The handle's detents: up, 15° for take-off and approach, and 35° for landing. */
export const FLAP_DETENTS = [0, 15 / 35, 1] as const;
export const FULL_FLAPS_DEG = 35;

/** The one set of controls that the aircraft obeys. */
export const createControls = () => ({
  // From -1 to 1, positive nose up, roll right and nose right. These three spring back: each step
  // fills them from the pilot's stick, so whoever else wants them must write them on every step.
  elevator: 0,
  aileron: 0,
  /** It also steers the nose wheel. */
  rudder: 0,

  // The levers stay where the last hand left them, so the pilot takes over without a jump.
  /** From -1 to 1, positive nose up. The rest run from 0 to 1. */
  trim: 0,
  throttleLeft: 0,
  throttleRight: 0,
  /** 1 stops a propeller edge-on, and its engine with it. */
  featherLeft: 0,
  featherRight: 0,
  flaps: 0,
  /** 1 is down. */
  gear: 0,
  brake: 0,
});

export type Controls = ReturnType<typeof createControls>;

export function limitControls(controls: Controls): void {
  controls.elevator = clamp(controls.elevator, -1, 1);
  controls.aileron = clamp(controls.aileron, -1, 1);
  controls.rudder = clamp(controls.rudder, -1, 1);
  controls.trim = clamp(controls.trim, -1, 1);
  controls.throttleLeft = clamp(controls.throttleLeft, 0, 1);
  controls.throttleRight = clamp(controls.throttleRight, 0, 1);
  controls.flaps = clamp(controls.flaps, 0, 1);
  controls.brake = clamp(controls.brake, 0, 1);
}

/** `from` moved toward `to` by no more than `most`. */
export const moveToward = (from: number, to: number, most: number): number =>
  to > from + most ? from + most : to < from - most ? from - most : to;
