import { RAD_PER_DEG } from '../../utils/units';

/** A point on a dial, clockwise from twelve o'clock. */
export const onDial = (angleDeg: number, radius: number) => ({
  x: radius * Math.sin(angleDeg * RAD_PER_DEG),
  y: -radius * Math.cos(angleDeg * RAD_PER_DEG),
});

function pathPoint(angleDeg: number, radius: number): string {
  const { x, y } = onDial(angleDeg, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export const ticksPath = (anglesDeg: number[], fromRadius: number, toRadius: number): string =>
  anglesDeg.map((deg) => `M${pathPoint(deg, fromRadius)}L${pathPoint(deg, toRadius)}`).join('');

export const arcPath = (fromDeg: number, toDeg: number, radius: number): string =>
  `M${pathPoint(fromDeg, radius)}A${radius} ${radius} 0 ${toDeg - fromDeg > 180 ? 1 : 0} 1 ` +
  pathPoint(toDeg, radius);

export const circlePath = (x: number, y: number, radius: number): string =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;

/** From `first` to `last`, both included. */
export const steps = (first: number, last: number, step: number): number[] =>
  Array.from({ length: Math.floor((last - first) / step + 1e-9) + 1 }, (_, i) => first + i * step);

export const BANK_MARKS_DEG = [-60, -30, -20, -10, 0, 10, 20, 30, 60];
