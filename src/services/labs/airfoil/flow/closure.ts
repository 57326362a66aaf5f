// The correlations of Drela and Giles, AIAA Journal 25 (10), 1987, with Drela's later refits as
// printed in Fidkowski, AIAA Journal 60 (5), 2022. `hk` is the kinematic shape factor, `reTheta`
// the Reynolds number of the momentum thickness, and dissipation is 2 CD / H*.
// Each fit works out its attached and separated forms before it chooses: a branch first taken at
// the stall would make a JIT compile the solver all over again.
import { smoothstep } from '../../../../utils/math';

/** The equilibrium locus G = A √(1 + B β). */
export const LOCUS_A = 6.7;
export const LOCUS_B = 0.75;
const LOG_200 = Math.log(200);

export function laminarEnergyShape(hk: number): number {
  const excess = hk - 4.35;
  const attached = (0.0111 - 0.0278 * excess) / (hk + 1) - 0.0002 * hk * hk;
  const separated = 0.015 / hk;
  return 1.528 + excess * excess * (excess < 0 ? attached : separated);
}

export function laminarFriction(hk: number, reTheta: number): number {
  const margin = 5.5 - hk;
  const reversal = 1 - 1 / (hk - 4.5);
  const attached = (0.0727 * margin * margin * margin) / (hk + 1);
  const separated = 0.015 * reversal * reversal;
  return ((margin > 0 ? attached : separated) - 0.07) / reTheta;
}

export function laminarDissipation(hk: number, reTheta: number): number {
  const margin = 4 - hk;
  const square = margin * margin;
  const attached = 0.00205 * square * margin * Math.sqrt(Math.abs(margin));
  const separated = -0.0016 / (1 + 0.02 * square);
  return (0.207 + square * (margin > 0 ? attached : separated)) / reTheta;
}

/** θ dN/ds: the growth of the most amplified Tollmien-Schlichting wave. */
export function amplification(hk: number, logReTheta: number): number {
  const inverse = 1 / (hk - 1);
  const onset = 2.492 * inverse ** 0.43 + 0.7 * (Math.tanh(14 * inverse - 9.24) + 1);
  const ramp = smoothstep(onset - 0.08, onset + 0.08, logReTheta / Math.LN10);
  if (ramp === 0) return 0;
  const dip = 3.87 * inverse - 2.52;
  const perReTheta = 0.028 * (hk - 1) - 0.0345 * Math.exp(-dip * dip);
  const reThetaGrowth =
    -0.05 + inverse * (2.7 - inverse * (5.5 - 3 * inverse)) + 0.1 * Math.exp(-20 * inverse);
  return ramp * perReTheta * reThetaGrowth;
}

export function turbulentEnergyShape(hk: number, reTheta: number, logReTheta: number): number {
  const separationHk = 3 + 400 / Math.max(reTheta, 400);
  const least = 1.5 + 4 / Math.max(reTheta, 200);
  const excess = hk - separationHk;
  const logRe = Math.max(logReTheta, LOG_200);
  const spread = excess + 4 / logRe;
  const attached = ((2 - least) * 1.5) / ((hk + 0.5) * (separationHk - 1) * (separationHk - 1));
  const separated = (0.007 * logRe) / (spread * spread) + 0.015 / hk;
  return least + excess * excess * (excess < 0 ? attached : separated);
}

/** Swafford's fit, for incompressible flow. */
export function turbulentFriction(hk: number, logReTheta: number): number {
  const decades = Math.max(logReTheta, 3) / Math.LN10;
  const attached = 0.3 * Math.exp(-1.33 * hk - (1.74 + 0.31 * hk) * Math.log(decades));
  return attached - 2.2e-4 / (1 + Math.exp(8 - hk / 0.4375));
}

/** The share of the wall layer's dissipation that is left as the profile becomes full. */
export const wallDissipationShare = (hk: number, logReTheta: number): number =>
  1 / (1 + Math.exp(((1 - hk) * Math.max(logReTheta, 1)) / 1.05));

/** √Cτ just after transition, as a share of its equilibrium value. */
export const startingShearShare = (hk: number): number => 1.8 * Math.exp(-3.3 / (hk - 1));
