import { messageOf } from '../../../utils/errors';
import type { ThrustMap } from '../../flight/aircraft';
import { DesignFault, unlessFaulty } from '../designFault';
import type { Engine, EngineType } from '../engine/engineDesign';
import { ENVELOPES, powerplantOf, type Powerplant } from '../engine/engineMap';
import { GasTurbine } from '../jet/GasTurbine';
import type { JetCycle } from '../jet/jetDesign';
import type { Propeller } from '../propeller/propellerDesign';

/** How quickly thrust follows the throttle. */
const LAG_S: Record<EngineType, number> = {
  piston: 0.4,
  turboprop: 0.8,
  turbojet: 1.2,
  turbofan: 1.2,
  electric: 0.2,
  rocket: 0.2,
};

export const takesPropeller = (engine: Engine | JetCycle): boolean =>
  'params' in engine && 'propeller' in engine.params;

function jetPowerplant(jet: JetCycle): Powerplant {
  const turbine = new GasTurbine(jet);
  return (condition) => turbine.at(condition).performance;
}

function mapThrust(engine: Engine | JetCycle, propeller?: Propeller): ThrustMap {
  const isJet = 'stages' in engine;
  const type = isJet ? (engine.stages.fan ? 'turbofan' : 'turbojet') : engine.type;
  const powerplant = isJet ? jetPowerplant(engine) : powerplantOf(engine, propeller);
  powerplant({ altM: 0, mach: 0 });
  const { altitudesM, machs } = ENVELOPES[type];
  const thrustN = altitudesM.map((altM) =>
    machs.map((mach) => unlessFaulty(() => powerplant({ altM, mach }).thrustN) ?? 0),
  );
  return { kind: 'map', altM: altitudesM, mach: machs, thrustN, lagS: LAG_S[type] };
}

/** Full-throttle thrust as the labs compute it, and none where the engine cannot run. */
export function thrustMapOf(engine: Engine | JetCycle, propeller?: Propeller): ThrustMap {
  try {
    return mapThrust(engine, propeller);
  } catch (error) {
    throw new DesignFault(`“${engine.name}” does not run. ${messageOf(error)}`);
  }
}
