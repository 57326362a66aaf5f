// The sections of NACA Reports 460 (four digits) and 537 (five digits).
import { cosineSpacing, joinSurfaces, type Outline } from './outline';

type MeanLine = (x: number) => { y: number; slope: number };

const POINTS_PER_SURFACE = 81;

/** Five-digit mean lines for a design lift of 0.3, by their second and third digits. */
const FIVE_DIGIT_LINES: Record<string, { joint: number; scale: number; reflex: number }> = {
  '10': { joint: 0.058, scale: 361.4, reflex: 0 },
  '20': { joint: 0.126, scale: 51.64, reflex: 0 },
  '30': { joint: 0.2025, scale: 15.957, reflex: 0 },
  '40': { joint: 0.29, scale: 6.643, reflex: 0 },
  '50': { joint: 0.391, scale: 3.23, reflex: 0 },
  '21': { joint: 0.13, scale: 51.99, reflex: 0.000764 },
  '31': { joint: 0.217, scale: 15.793, reflex: 0.00677 },
  '41': { joint: 0.318, scale: 6.52, reflex: 0.0303 },
  '51': { joint: 0.441, scale: 3.191, reflex: 0.1355 },
};

const halfThickness = (x: number, thickness: number) =>
  5 * thickness * (0.2969 * Math.sqrt(x) - x * (0.126 + x * (0.3516 - x * (0.2843 - x * 0.1015))));

function fourDigitMeanLine(code: string): MeanLine {
  const camber = Number(code[0]) / 100;
  const crest = Number(code[1]) / 10;
  if (camber > 0 && crest === 0) {
    throw new Error(`NACA ${code} has camber but no place for it: make the second digit 1 to 9.`);
  }
  return (x) => {
    const reach = x < crest ? crest : 1 - crest;
    const offset = (x - crest) / reach;
    return { y: camber * (1 - offset ** 2), slope: (-2 * camber * offset) / reach };
  };
}

function fiveDigitMeanLine(code: string): MeanLine {
  const line = FIVE_DIGIT_LINES[code.slice(1, 3)];
  if (!line) {
    throw new Error(
      `NACA ${code} has no mean line: the second and third digits must be 10, 20, 30, 40 or 50, ` +
        'or 21, 31, 41 or 51 for a reflexed section.',
    );
  }
  const { joint, reflex } = line;
  const scale = (line.scale / 6) * (Number(code[0]) / 2);
  const tilt = reflex * (1 - joint) ** 3 + joint ** 3;
  return (x) => {
    const cubic = x < joint ? 1 : reflex;
    return {
      y: scale * (cubic * (x - joint) ** 3 - tilt * x + joint ** 3),
      slope: scale * (3 * cubic * (x - joint) ** 2 - tilt),
    };
  };
}

/** Thickness is laid normal to the mean line, as the reports define it. */
export function nacaOutline(code: string): Outline {
  if (!/^\d{4,5}$/.test(code)) throw new Error('A NACA code has 4 or 5 digits, such as 2412.');
  const thickness = Number(code.slice(-2)) / 100;
  if (thickness === 0) throw new Error(`NACA ${code} has no thickness: it ends in 00.`);
  const meanLine = code.length === 4 ? fourDigitMeanLine(code) : fiveDigitMeanLine(code);
  const surface = (side: number) =>
    cosineSpacing(POINTS_PER_SURFACE).map((x) => {
      if (x === 0) return { x: 0, y: 0 };
      const { y, slope } = meanLine(x);
      const offset = (side * halfThickness(x, thickness)) / Math.hypot(1, slope);
      return { x: x - offset * slope, y: y + offset };
    });
  return joinSurfaces(surface(1), surface(-1));
}
