/** Koschmieder's law: contrast falls to 5 % over the visibility, so extinction is 3 / V. */
export const KOSCHMIEDER = 3;

/** What "10 km or more" is drawn as. */
export const CLEAR_VISIBILITY_M = 60_000;

/** The visibility setting holds up to this height above the threshold: above the whole final. */
export const HAZE_TOP_M = 1200;

/** The state of the sky and air that decides what is seen. Every field can be blended. */
export interface Air {
  sunElevationDeg: number;
  /** To the right of the runway heading. */
  sunBearingDeg: number;
  /** Extinction above the ground fog. */
  hazePerM: number;
  /** Extinction inside it: never less than `hazePerM`, and equal to it when there is no fog. */
  fogPerM: number;
  fogTopM: number;
  /** The optical depth of the rain cloud above the haze. */
  cloudDepth: number;
}
