import { risingRoot } from '../../../utils/rootFinding';
import { DesignFault } from '../designFault';
import { correctedFlow, duct, expand, idealWork, throatOf, type Stream } from './components';
import { core, fanSection, intake, type Core, type GasPath, type Intake } from './gasPath';
import type { Fan, FlightCondition, JetInput, Stages } from './jetDesign';
import { checkCore, exhaust, type OperatingPoint } from './performance';

/** A free turbine behind the core, which leaves the nozzle this pressure ratio at the design point. */
interface PowerTurbine {
  efficiency: number;
  nozzlePressureRatio: number;
}

const TOLERANCE = 1e-6;

/** The value, near `guess`, at which `mismatch` rises through zero. */
function match(mismatch: (value: number) => number, guess: number): number {
  const search = { guess: 1, stride: 0.02, min: 0.02, max: 3, tolerance: TOLERANCE };
  const scale = risingRoot((trial) => mismatch(trial * guess), search);
  if (scale === undefined) throw new DesignFault('The engine cannot sustain itself here.');
  return scale * guess;
}

const throatAreaM2 = (stream: Stream, kgS: number, { ambient }: Intake) =>
  kgS / throatOf(stream, ambient.totalPa).fluxKgSM2;

/**
 * An engine sized at its design point. Elsewhere its efficiencies, its throat areas and the
 * corrected flows of its choked turbines stay as they were there, and the spools find the work at
 * which every flow fits. An afterburner's nozzle opens just enough to leave that match alone.
 */
export class GasTurbine {
  readonly design: OperatingPoint;
  private readonly stages: Stages;
  private readonly sized: GasPath;
  private readonly designJKg = { fan: 0, booster: 0, compressor: 0 };
  private readonly coreThroatM2: number;
  private readonly bypassThroatM2: number;

  constructor(
    private readonly input: Omit<JetInput, 'offDesign'>,
    private readonly powerTurbine?: PowerTurbine,
  ) {
    this.stages = input.stages;
    const sized = (this.sized = this.size());
    const { front, jetPipe, coreKgS } = sized;
    this.design = this.exhaust(sized);
    this.coreThroatM2 = throatAreaM2(jetPipe, coreKgS * jetPipe.mass, sized);
    this.bypassThroatM2 = front
      ? throatAreaM2(front.bypass, coreKgS * sized.bypassRatio, sized)
      : 0;
  }

  /**
   * `throttle` is the share of the highest turbine inlet temperature allowed. That is the
   * design's, or less in air colder than the design's, where the spools would overspeed.
   */
  at(condition: FlightCondition, throttle = 1): OperatingPoint {
    const { fan, inletRecovery, turbineInletK } = this.stages;
    const inlet = intake(condition, inletRecovery);
    const heat = throttle * Math.min(1, inlet.face.totalK / this.sized.face.totalK);
    const burnerK = heat * turbineInletK;
    if (fan) return this.exhaust(this.matchTurbofan(inlet, burnerK, fan));
    if (!this.powerTurbine) return this.exhaust(this.matchTurbojet(inlet, burnerK));
    return this.exhaust(this.matchTurboshaft(inlet, burnerK, this.powerTurbine));
  }

  private exhaust(path: GasPath): OperatingPoint {
    const { afterburnerK, turbineInletK } = this.stages;
    const reheatK = (afterburnerK * path.burnerExit.totalK) / turbineInletK;
    return exhaust(path, this.stages, this.input.afterburner ? reheatK : undefined);
  }

  private size(): GasPath {
    const { stages, designJKg: work, powerTurbine } = this;
    const { fan, ductLoss } = stages;
    const inlet = intake(this.input.designPoint, stages.inletRecovery);
    let front;
    if (fan) {
      work.fan = idealWork(inlet.face, fan.pressureRatio) / fan.efficiency;
      const { fanExit } = fanSection(inlet.face, fan, ductLoss, work.fan, 0);
      work.booster = idealWork(fanExit, fan.boosterRatio) / fan.boosterEfficiency;
      front = fanSection(inlet.face, fan, ductLoss, work.fan, work.booster);
    }
    const coreInlet = front?.compressorInlet ?? inlet.face;
    work.compressor = idealWork(coreInlet, stages.compressorRatio) / stages.compressorEfficiency;
    const hot = core(coreInlet, stages, work.compressor, stages.turbineInletK);
    const bypassRatio = fan?.bypassRatio ?? 0;
    const coreKgS = stages.airflowKgS / (1 + bypassRatio);
    const path = { ...inlet, ...hot, front, jetPipe: hot.exit, coreKgS, bypassRatio, shaftJKg: 0 };
    if (fan) return { ...path, jetPipe: this.driveFan(hot, fan, 1, bypassRatio) };
    if (!powerTurbine) return path;
    checkCore(path);
    return this.driveShaft(path, powerTurbine.efficiency, powerTurbine.nozzlePressureRatio);
  }

  /** The fan and booster share a shaft, so both do the same share, `load`, of their design work. */
  private driveFan({ exit }: Core, fan: Fan, load: number, bypassRatio: number): Stream {
    const work = load * (this.designJKg.fan * (1 + bypassRatio) + this.designJKg.booster);
    return duct(expand(exit, work, fan.turbineEfficiency), this.stages.ductLoss);
  }

  private driveShaft(path: GasPath, efficiency: number, nozzlePressureRatio: number): GasPath {
    const { exit, ambient } = path;
    const ideal = idealWork(exit, (nozzlePressureRatio * ambient.totalPa) / exit.totalPa);
    const shaftJKg = -ideal * efficiency * exit.mass;
    if (shaftJKg <= 0) {
      throw new DesignFault(
        'The compressor leaves no work for the power turbine. Raise the turbine inlet temperature.',
      );
    }
    return { ...path, shaftJKg, jetPipe: expand(exit, shaftJKg, efficiency) };
  }

  private coreFlowKgS({ burnerExit }: Core): number {
    return (this.sized.coreKgS * correctedFlow(this.sized.burnerExit)) / correctedFlow(burnerExit);
  }

  /** By what share a flow exceeds what the core nozzle passes. */
  private nozzleExcess(jetPipe: Stream, coreKgS: number, { ambient }: Intake): number {
    const passedKgS = this.coreThroatM2 * throatOf(jetPipe, ambient.totalPa).fluxKgSM2;
    return 1 - passedKgS / (coreKgS * jetPipe.mass);
  }

  /** The core at the compressor work that zeroes `mismatch`. */
  private matchCore(inlet: Stream, burnerK: number, mismatch: (hot: Core) => number): Core {
    const guessJKg = (this.designJKg.compressor * burnerK) / this.stages.turbineInletK;
    const run = (workJKg: number) => core(inlet, this.stages, workJKg, burnerK);
    return run(match((workJKg) => mismatch(run(workJKg)), guessJKg));
  }

  /** The core whose flow fits the choked turbine behind it. */
  private matchGasGenerator(inlet: Stream, burnerK: number): Core {
    const flowRatio = (hot: Core) => correctedFlow(hot.exit) / correctedFlow(hot.burnerExit);
    const designRatio = flowRatio(this.sized);
    return this.matchCore(inlet, burnerK, (hot) => Math.log(flowRatio(hot) / designRatio));
  }

  private pathOf(inlet: Intake, hot: Core): GasPath {
    const coreKgS = this.coreFlowKgS(hot);
    return { ...inlet, ...hot, jetPipe: hot.exit, coreKgS, bypassRatio: 0, shaftJKg: 0 };
  }

  private matchTurbojet(inlet: Intake, burnerK: number): GasPath {
    const excess = (hot: Core) => this.nozzleExcess(hot.exit, this.coreFlowKgS(hot), inlet);
    return this.pathOf(inlet, this.matchCore(inlet.face, burnerK, excess));
  }

  private matchTurboshaft(inlet: Intake, burnerK: number, turbine: PowerTurbine): GasPath {
    const path = this.pathOf(inlet, this.matchGasGenerator(inlet.face, burnerK));
    const run = (ratio: number) => this.driveShaft(path, turbine.efficiency, ratio);
    const room = (ratio: number) => -this.nozzleExcess(run(ratio).jetPipe, path.coreKgS, inlet);
    return run(match(room, turbine.nozzlePressureRatio));
  }

  private matchTurbofan(inlet: Intake, burnerK: number, fan: Fan): GasPath {
    const { designJKg, stages } = this;
    const run = (load: number): GasPath => {
      const front = fanSection(
        inlet.face,
        fan,
        stages.ductLoss,
        load * designJKg.fan,
        load * designJKg.booster,
      );
      const path = this.pathOf(inlet, this.matchGasGenerator(front.compressorInlet, burnerK));
      const bypassKgS = this.bypassThroatM2 / throatAreaM2(front.bypass, 1, inlet);
      path.front = front;
      path.bypassRatio = Math.max(0, bypassKgS / path.coreKgS);
      path.jetPipe = this.driveFan(path, fan, load, path.bypassRatio);
      return path;
    };
    const excess = (path: GasPath) => this.nozzleExcess(path.jetPipe, path.coreKgS, inlet);
    return run(match((load) => excess(run(load)), burnerK / stages.turbineInletK));
  }
}
