import type { Readings } from '../instruments/readings';

type Attitude = Pick<Readings, 'rollRad' | 'pitchRad' | 'yawRad'>;

/** Whatever is abeam or behind is put far off the screen, on the side where it lies. */
const LEAST_AHEAD = 0.05;

/** How far below the boresight an elevation lies, before the picture is banked. */
export function elevationYPt(focalPt: number, pitchRad: number, elevationRad: number): number {
  const belowRad = pitchRad - elevationRad;
  return (focalPt * Math.sin(belowRad)) / Math.max(Math.cos(belowRad), LEAST_AHEAD);
}

/** Where a direction, right of the runway heading and above the horizon, lies from the boresight. */
export function project(focalPt: number, attitude: Attitude, yawRad: number, elevationRad: number) {
  const { rollRad, pitchRad } = attitude;
  const level = Math.cos(elevationRad) * Math.cos(yawRad - attitude.yawRad);
  const right = Math.cos(elevationRad) * Math.sin(yawRad - attitude.yawRad);
  const up = Math.sin(elevationRad);
  const ahead = level * Math.cos(pitchRad) + up * Math.sin(pitchRad);
  const down = level * Math.sin(pitchRad) - up * Math.cos(pitchRad);
  const scale = focalPt / Math.max(ahead, LEAST_AHEAD);
  return {
    xPt: scale * (right * Math.cos(rollRad) + down * Math.sin(rollRad)),
    yPt: scale * (down * Math.cos(rollRad) - right * Math.sin(rollRad)),
  };
}
