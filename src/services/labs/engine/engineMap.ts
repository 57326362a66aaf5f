import { M_PER_FT } from '../../../utils/units';
import { standardAtmosphere } from '../../flight/atmosphere';
import { DesignFault, unlessFaulty } from '../designFault';
import type { FlightCondition } from '../jet/jetDesign';
import { DEFAULT_PROPELLER, type PropellerInput } from '../propeller/propellerDesign';
import { Rotor } from '../propeller/Rotor';
import type { EngineInput, EngineOutput, EngineType, MapPoint } from './engineDesign';
import { pistonAt } from './piston';
import { rocketOf } from './rocket';
import { turbineOf } from './turbine';

/** Full throttle at a flight condition. It throws a `DesignFault` where the engine cannot run. */
export type Powerplant = (condition: FlightCondition) => EngineOutput;

interface Envelope {
  altitudesM: number[];
  machs: number[];
}

const envelope = (altitudeStepFt: number, machStep: number): Envelope => ({
  altitudesM: Array.from({ length: 5 }, (_, i) => Math.round(i * altitudeStepFt * M_PER_FT)),
  machs: Array.from({ length: 10 }, (_, i) => Math.round(i * machStep * 100) / 100),
});

export const ENVELOPES: Record<EngineType, Envelope> = {
  piston: envelope(5000, 0.05),
  turboprop: envelope(7500, 0.07),
  turbojet: envelope(10000, 0.2),
  turbofan: envelope(10000, 0.1),
  electric: envelope(5000, 0.05),
  rocket: envelope(20000, 0.5),
};

/** Adds the thrust of a constant-speed propeller that absorbs the shaft's power. */
function driving(
  propeller: PropellerInput,
  shaft: (condition: FlightCondition) => EngineOutput & { shaftW: number },
): Powerplant {
  const rotor = new Rotor(propeller);
  return (condition) => {
    const output = shaft(condition);
    const air = standardAtmosphere(condition.altM);
    const speedMs = condition.mach * air.soundSpeedMs;
    const thrustN = output.thrustN + rotor.governedThrustN(air, speedMs, output.shaftW);
    if (thrustN <= 0) {
      throw new DesignFault('The blades’ drag takes all the power. Lower the rpm or the diameter.');
    }
    return { ...output, thrustN };
  };
}

/** `propeller` replaces the engine's own, which has the Propeller lab's default blade. */
export function powerplantOf(
  { type, params }: EngineInput,
  propeller?: PropellerInput,
): Powerplant {
  if (type === 'rocket') {
    const rocket = rocketOf(params);
    return ({ altM }) => rocket(altM);
  }
  if (type === 'turbojet' || type === 'turbofan') {
    const turbine = turbineOf(params);
    return (condition) => {
      const { thrustN, fuelKgS } = turbine(condition);
      return { thrustN, fuelKgS };
    };
  }
  const fitted = propeller ?? { ...DEFAULT_PROPELLER, ...params.propeller };
  if (type === 'turboprop') return driving(fitted, turbineOf(params));
  if (type === 'piston')
    return driving(fitted, ({ altM }) => ({ thrustN: 0, ...pistonAt(params, altM) }));
  const { powerW, efficiency } = params;
  return driving(fitted, () => ({
    thrustN: 0,
    fuelKgS: 0,
    shaftW: powerW,
    drawnW: powerW / efficiency,
  }));
}

/** Leaves out the points at which the engine cannot run, but it must run at rest at sea level. */
export function mapEngine(input: EngineInput): MapPoint[] {
  const powerplant = powerplantOf(input);
  powerplant({ altM: 0, mach: 0 });
  const { altitudesM, machs } = ENVELOPES[input.type];
  return altitudesM.flatMap((altM) =>
    machs.flatMap(
      (mach) => unlessFaulty(() => ({ altM, mach, ...powerplant({ altM, mach }) })) ?? [],
    ),
  );
}
