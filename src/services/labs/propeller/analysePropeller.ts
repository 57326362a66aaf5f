import { clamp } from '../../../utils/math';
import { SEA_LEVEL } from '../../flight/atmosphere';
import { DesignFault } from '../designFault';
import type { CurvePoint, PropellerInput } from './propellerDesign';
import { Rotor, type RotorLoad } from './Rotor';

const STEPS = [0.01, 0.02, 0.05, 0.1, 0.2, 0.5];
const USUAL_POINTS = 70;
const MAX_POINTS = 150;

export interface PropellerAnalysis {
  /** At sea level, from rest until the air drives the propeller. */
  curve: CurvePoint[];
  /** The same points with their dimensions. */
  loads: (RotorLoad & { speedMs: number })[];
}

export function analysePropeller(design: PropellerInput): PropellerAnalysis {
  const rotor = new Rotor(design);
  const advanceMs = (design.rpm / 60) * design.diameterM;
  const unitThrustN = SEA_LEVEL.densityKgM3 * (advanceMs * design.diameterM) ** 2;
  const noLiftJ = 0.75 * Math.PI * Math.tan(clamp(rotor.referenceRad, 0, 1.45));
  const step = STEPS.find((size) => size * USUAL_POINTS > noLiftJ) ?? 1;

  const analysis: PropellerAnalysis = { curve: [], loads: [] };
  for (let i = 0; i < MAX_POINTS; i++) {
    const J = Math.round(i * step * 100) / 100;
    const speedMs = J * advanceMs;
    const load = rotor.load(SEA_LEVEL, speedMs);
    const ct = load.thrustN / unitThrustN;
    const cp = load.powerW / (unitThrustN * advanceMs);
    if (i === 0 && ct <= 0) {
      throw new DesignFault('The blades make no forward thrust at rest. Check their pitch.');
    }
    analysis.curve.push({ J, eta: ct > 0 && cp > 0 ? (J * ct) / cp : 0, ct, cp });
    analysis.loads.push({ speedMs, ...load });
    // A very fine blade never drives its shaft, and is followed until it brakes as hard as it pulled.
    if (cp < 0 || ct < -analysis.curve[0].ct) break;
  }
  return analysis;
}
