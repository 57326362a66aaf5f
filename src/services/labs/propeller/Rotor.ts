import { interpolate } from '../../../utils/math';
import { risingRoot, rootBetween } from '../../../utils/rootFinding';
import { RAD_PER_DEG } from '../../../utils/units';
import { SEA_LEVEL, type Air } from '../../flight/atmosphere';
import { DesignFault } from '../designFault';
import { dragCoefficient, liftCoefficient, liftSlope, ZERO_LIFT_RAD } from './bladeSection';
import type { PropellerInput } from './propellerDesign';

const ELEMENT_COUNT = 20;
const REFERENCE_RADIUS = 0.75;

/** Lengths are fractions of the tip radius. */
interface BladeElement {
  r: number;
  width: number;
  chord: number;
  /** From the plane of rotation to the section's zero-lift line. */
  zeroLiftRad: number;
  solidity: number;
  /** Prandtl's tip-loss exponent, times the sine of the inflow angle. */
  tipDistance: number;
}

export interface RotorLoad {
  thrustN: number;
  powerW: number;
}

/** Sutherland's law. */
const viscosityPaS = (t: number) => (1.458e-6 * t ** 1.5) / (t + 110.4);

/** Narrower towards the tip, where the loading changes fastest. */
function cutBlade({ blades, sections }: PropellerInput): BladeElement[] {
  const radii = sections.map(({ r }) => r);
  const chords = sections.map(({ chord }) => chord);
  const pitches = sections.map(({ pitchDeg }) => pitchDeg * RAD_PER_DEG);
  const [root, tip] = [radii[0], radii[radii.length - 1]];
  const radiusAt = (i: number) =>
    root + (tip - root) * Math.sin((Math.PI / 2) * (i / ELEMENT_COUNT));
  return Array.from({ length: ELEMENT_COUNT }, (_, i) => {
    const r = radiusAt(i + 0.5);
    const chord = interpolate(radii, chords, r);
    return {
      r,
      width: radiusAt(i + 1) - radiusAt(i),
      chord,
      zeroLiftRad: interpolate(radii, pitches, r) - ZERO_LIFT_RAD,
      solidity: (blades * chord) / (2 * Math.PI * r),
      tipDistance: (blades * (1 - r)) / (2 * r),
    };
  });
}

/**
 * The inflow angle at which the blade's lift equals the momentum given to its annulus. It always
 * lies between the undisturbed angle and the angle of no lift, at any speed from rest up.
 */
function inflowRad(element: BladeElement, freeRad: number, zeroLiftRad: number, slope: number) {
  const imbalance = (phi: number) => {
    const sine = Math.abs(Math.sin(phi));
    const tipLoss = (2 / Math.PI) * Math.acos(Math.exp(-element.tipDistance / sine));
    const lift = element.solidity * liftCoefficient(zeroLiftRad - phi, slope);
    return 4 * tipLoss * sine * Math.sin(phi - freeRad) - lift * Math.cos(phi - freeRad);
  };
  return rootBetween(imbalance, freeRad, zeroLiftRad, 1e-7);
}

/** A propeller at its own rpm, by blade-element momentum theory with Prandtl's tip loss. */
export class Rotor {
  private readonly elements: BladeElement[];
  private readonly tipSpeedMs: number;
  /** The zero-lift angle at three-quarters of the radius, which stands for the whole blade. */
  readonly referenceRad: number;

  constructor(private readonly design: PropellerInput) {
    this.elements = cutBlade(design);
    this.tipSpeedMs = (Math.PI * design.diameterM * design.rpm) / 60;
    const tipMach = this.tipSpeedMs / SEA_LEVEL.soundSpeedMs;
    if (tipMach >= 1) {
      throw new DesignFault(
        `The blade tips are supersonic at rest (Mach ${tipMach.toFixed(2)}). Lower the rpm or the diameter.`,
      );
    }
    if (this.elements.every(({ chord }) => chord === 0)) {
      throw new DesignFault('The blades have no area. Give the sections a chord.');
    }
    this.referenceRad = interpolate(
      this.elements.map(({ r }) => r),
      this.elements.map(({ zeroLiftRad }) => zeroLiftRad),
      REFERENCE_RADIUS,
    );
  }

  /** With the whole blade turned `pitchChangeRad` coarser than drawn. */
  load(air: Air, speedMs: number, pitchChangeRad = 0): RotorLoad {
    const radiusM = this.design.diameterM / 2;
    const reynoldsPerMs = (air.densityKgM3 * radiusM) / viscosityPaS(air.temperatureK);
    let thrust = 0;
    let power = 0;
    for (const element of this.elements) {
      const turningMs = this.tipSpeedMs * element.r;
      const freeMs = Math.hypot(speedMs, turningMs);
      const freeRad = Math.atan2(speedMs, turningMs);
      const mach = freeMs / air.soundSpeedMs;
      const slope = liftSlope(mach);
      const zeroLiftRad = element.zeroLiftRad + pitchChangeRad;
      const phi = inflowRad(element, freeRad, zeroLiftRad, slope);
      const localMs = freeMs * Math.cos(phi - freeRad);
      const reynolds = reynoldsPerMs * localMs * element.chord;
      const lift = liftCoefficient(zeroLiftRad - phi, slope);
      const drag = dragCoefficient(zeroLiftRad - phi, slope, reynolds, mach);
      const weight = localMs * localMs * element.chord * element.width;
      thrust += weight * (lift * Math.cos(phi) - drag * Math.sin(phi));
      power += weight * (lift * Math.sin(phi) + drag * Math.cos(phi)) * turningMs;
    }
    const scale = (air.densityKgM3 / 2) * this.design.blades * radiusM ** 2;
    return { thrustN: scale * thrust, powerW: scale * power };
  }

  /** The thrust when a governor sets the pitch that absorbs `powerW`. */
  governedThrustN(air: Air, speedMs: number, powerW: number): number {
    const freeRad = Math.atan2(speedMs, REFERENCE_RADIUS * this.tipSpeedMs);
    const unloadedRad = freeRad - this.referenceRad;
    const excess = (pitchRad: number) => this.load(air, speedMs, pitchRad).powerW / powerW - 1;
    const search = {
      guess: unloadedRad + 0.15,
      stride: 0.08,
      min: unloadedRad - 0.1,
      max: unloadedRad + 0.8,
      tolerance: 1e-4,
    };
    const pitchRad = risingRoot(excess, search);
    if (pitchRad !== undefined) return this.load(air, speedMs, pitchRad).thrustN;
    throw new DesignFault(
      excess(search.guess) > 0
        ? 'The engine is too weak to turn the propeller at its rpm. Lower the rpm or the diameter.'
        : 'The propeller is too small to absorb the power. Add blades, diameter or rpm.',
    );
  }
}
