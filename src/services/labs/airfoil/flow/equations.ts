import { SHAPE, THETA, TURBULENCE, type Station } from './station';

/** Transition comes when disturbances have grown by e^9, as in a quiet wind tunnel. */
export const CRITICAL_AMPLIFICATION = 9;
const UPWIND = 12;

/** Writes the errors of three equations between two stations. */
export type Equations = (from: Station, to: Station, errors: Float64Array) => void;

/** The trapezoid rule, leaning downstream where the shape changes too fast for it to be stable. */
function downstreamWeight(from: Station, to: Station): number {
  const change = (to.state[SHAPE] - from.state[SHAPE]) / to.hk;
  return 1 - 0.5 * Math.exp(-(to.regime === 'wake' ? 1 : UPWIND) * change * change);
}

function amplificationRate(from: Station, to: Station): number {
  const [before, after] = [from.turbulenceRate, to.turbulenceRate];
  const shortfall = CRITICAL_AMPLIFICATION - (from.state[TURBULENCE] + to.state[TURBULENCE]) / 2;
  const rate = Math.sqrt((before * before + after * after) / 2);
  if (shortfall > 1) return rate;
  // Without this push, N could level off at the threshold and leave transition undecided.
  return rate + (0.002 * Math.exp(-20 * Math.max(shortfall, 0))) / (from.theta + to.theta);
}

/** The integral momentum and kinetic energy equations, and that of amplification or shear lag. */
export const layerEquations: Equations = (from, to, errors) => {
  const length = to.arc - from.arc;
  const acceleration = to.logEdgeSpeed - from.logEdgeSpeed;
  // ∫ ds / ue for a linear ue, which stays exact up to the stagnation point.
  const logMeanSpeed = (to.edgeSpeed - from.edgeSpeed) / acceleration;
  const meanSpeed = (to.edgeSpeed + from.edgeSpeed) / 2;
  const time = length / (Math.abs(acceleration) > 1e-4 ? logMeanSpeed : meanSpeed);
  const after = downstreamWeight(from, to);
  const before = 1 - after;

  errors[0] =
    to.state[THETA] -
    from.state[THETA] +
    (acceleration * (from.momentumFactor + to.momentumFactor)) / 2 -
    (time * (from.momentumSource + to.momentumSource)) / 2;
  errors[1] =
    to.logEnergyShape -
    from.logEnergyShape +
    (acceleration * (from.energyFactor + to.energyFactor)) / 2 -
    time * (before * from.energySource + after * to.energySource);
  const growth =
    to.regime === 'laminar'
      ? length * amplificationRate(from, to)
      : length * (before * from.turbulenceRate + after * to.turbulenceRate) - acceleration;
  errors[2] = to.state[TURBULENCE] - from.state[TURBULENCE] - growth;
};

/** Where no profile of the closure's family fits, the upstream one is carried on. */
export const frozenShapeEquations: Equations = (from, to, errors) => {
  layerEquations(from, to, errors);
  errors[1] = to.state[SHAPE] - from.state[SHAPE];
};

/** The layer is that of `from`, whatever the speed. */
export const givenLayerEquations: Equations = (from, to, errors) => {
  errors[0] = to.state[THETA] - from.state[THETA];
  errors[1] = to.state[SHAPE] - from.state[SHAPE];
  errors[2] = to.state[TURBULENCE] - from.state[TURBULENCE];
};
