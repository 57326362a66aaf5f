import { linspace } from '../../../utils/math';
import { unlessFaulty } from '../designFault';
import { GasTurbine } from './GasTurbine';
import type { JetInput } from './jetDesign';
import type { JetPerformance, OperatingPoint } from './performance';

const THROTTLES = linspace(100, 55, 10).map((percent) => Math.round(percent) / 100);

export interface JetAnalysis {
  design: OperatingPoint;
  /** From full throttle down, leaving out the settings at which the engine cannot run. */
  offDesign: (JetPerformance & { throttle: number })[];
}

export function analyseJet(input: JetInput): JetAnalysis {
  const engine = new GasTurbine(input);
  const offDesign = THROTTLES.flatMap((throttle) => {
    const point = unlessFaulty(() => engine.at(input.offDesign, throttle));
    return point ? { throttle, ...point.performance } : [];
  });
  return { design: engine.design, offDesign };
}
