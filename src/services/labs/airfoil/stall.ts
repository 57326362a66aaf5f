import type { PolarPoint } from './airfoil';

interface PeakLift {
  /** Null for an empty polar. */
  clMax: number | null;
  /** Null unless lift rises to its peak and falls again within the polar. */
  stallDeg: number | null;
}

export function peakLiftOf(polar: PolarPoint[]): PeakLift {
  if (polar.length === 0) return { clMax: null, stallDeg: null };
  const peak = polar.reduce((best, { cl }, i) => (cl > polar[best].cl ? i : best), 0);
  const inside = peak > 0 && peak < polar.length - 1;
  return { clMax: polar[peak].cl, stallDeg: inside ? polar[peak].alphaDeg : null };
}
