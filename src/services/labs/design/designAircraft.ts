import { GRAVITY_MS2, MS_PER_KT } from '../../../utils/units';
import { aircraftSchema, type Aircraft, type Derivatives } from '../../flight/aircraft';
import { SEA_LEVEL } from '../../flight/atmosphere';
import { Flight } from '../../flight/flight';
import { LIGHT_TWIN } from '../../flight/lightTwin';
import { DesignFault } from '../designFault';
import type { Engine } from '../engine/engineDesign';
import type { JetCycle } from '../jet/jetDesign';
import type { Propeller } from '../propeller/propellerDesign';
import { areaM2Of, aspectRatioOf, type Wing, type WingResults } from '../wing/wing';
import { thrustMapOf } from './thrustMap';

interface DesignParts {
  wing: Wing;
  engine: Engine | JetCycle;
  /** In place of the engine's own. */
  propeller?: Propeller;
}

/** The share of the twin's coefficients that its own wing gives; the rest stays with the body. */
const TWIN_WING = { profileCd: 0.007, sectionCm: -0.01, dragInduced: 0.042 };
const APPROACH_OVER_STALL = 1.3;
const APPROACH_RANGE_KT = { min: 25, max: 250 };

/**
 * The wing is rigged at the twin's lift at zero angle of attack, and the tail grows with it, so
 * that the static margin and the other stability derivatives stay the twin's.
 */
function withWing(twin: Derivatives, wing: Wing, results: WingResults): Derivatives {
  const { clean } = LIGHT_TWIN.aerodynamics;
  const bodyDragM2 = (clean.dragMin - TWIN_WING.profileCd) * LIGHT_TWIN.wing.areaM2;
  const vortexDrag = 1 / (Math.PI * aspectRatioOf(wing) * results.spanEff);
  return {
    ...twin,
    liftAlpha: results.clAlphaPerRad,
    liftMax: results.clMax + twin.liftMax - clean.liftMax,
    dragMin: results.profileCd + bodyDragM2 / areaM2Of(wing) + twin.dragMin - clean.dragMin,
    dragInduced: vortexDrag + twin.dragInduced - TWIN_WING.dragInduced,
    pitchZero: twin.pitchZero + results.sectionCm - TWIN_WING.sectionCm,
    pitchAlpha: (twin.pitchAlpha * results.clAlphaPerRad) / twin.liftAlpha,
  };
}

function approachKtOf(wing: Wing, liftMax: number): number {
  const loadingPa = (LIGHT_TWIN.massKg * GRAVITY_MS2) / areaM2Of(wing);
  const stallKt = Math.sqrt((2 * loadingPa) / (SEA_LEVEL.densityKgM3 * liftMax)) / MS_PER_KT;
  const approachKt = Math.round(APPROACH_OVER_STALL * stallKt);
  const { min, max } = APPROACH_RANGE_KT;
  if (approachKt >= min && approachKt <= max) return approachKt;
  throw new DesignFault(
    `“${wing.name}” is too ${approachKt < min ? 'large' : 'small'} for the twin's weight: it would ` +
      `approach at ${approachKt} kt, and must do so between ${min} and ${max} kt.`,
  );
}

/**
 * The light twin's body, gear and mass, with a designed wing and a pair of designed engines.
 * Throws, saying why, if a part cannot work or the aircraft cannot be trimmed on final.
 */
export function designAircraft({ wing, engine, propeller }: DesignParts): Aircraft {
  const { results } = wing;
  if (!results)
    throw new DesignFault(`“${wing.name}” has no results. Analyse and save it in the Wing lab.`);
  const twin = LIGHT_TWIN;
  const areaM2 = areaM2Of(wing);
  const chordM = areaM2 / wing.spanM;
  const fullFlaps = withWing(twin.aerodynamics.fullFlaps, wing, results);
  const roll = twin.inertiaKgM2.roll * (wing.spanM / twin.wing.spanM) ** 2;
  const pitch = twin.inertiaKgM2.pitch * (chordM / twin.wing.chordM) ** 2;
  const parsed = aircraftSchema.safeParse({
    ...twin,
    name: `${wing.name} with ${engine.name}`,
    approachKt: approachKtOf(wing, fullFlaps.liftMax),
    inertiaKgM2: { roll, pitch, yaw: roll + pitch },
    wing: { areaM2, spanM: wing.spanM, chordM },
    aerodynamics: { clean: withWing(twin.aerodynamics.clean, wing, results), fullFlaps },
    gear: { ...twin.gear, drag: (twin.gear.drag * twin.wing.areaM2) / areaM2 },
    engine: thrustMapOf(engine, propeller),
  } satisfies Aircraft);
  if (!parsed.success) {
    const [{ path }] = parsed.error.issues;
    const cause =
      path[0] === 'engine'
        ? `“${engine.name}” is too powerful`
        : `“${wing.name}” is too extreme a shape`;
    throw new DesignFault(`${cause} for the flight model.`);
  }
  return new Flight({ aircraft: parsed.data }).aircraft;
}
