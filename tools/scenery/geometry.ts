import { runwayFrame } from '../../src/services/airport/runway';

/** x and y in the runway frame, in metres. */
export type Point = [number, number];

export function place(latDeg: number, lonDeg: number): Point {
  const { xM, yM } = runwayFrame.toLocal({ latDeg, lonDeg });
  return [xM, yM];
}
