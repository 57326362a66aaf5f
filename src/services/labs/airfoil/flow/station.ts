import {
  amplification,
  laminarDissipation,
  laminarEnergyShape,
  laminarFriction,
  LOCUS_A,
  LOCUS_B,
  turbulentEnergyShape,
  turbulentFriction,
  wallDissipationShare,
} from './closure';
import type { Freestream } from './freestream';

export type Regime = 'laminar' | 'turbulent' | 'wake';

// The four unknowns of a station. Logarithms keep each in its range and make changes relative.
/** ln θ */
export const THETA = 0;
/** ln (Hk − 1) */
export const SHAPE = 1;
/** ln of the incompressible edge speed */
export const SPEED = 2;
/** The amplification exponent N while laminar, then ln √Cτ. */
export const TURBULENCE = 3;
export const UNKNOWNS = 4;

const LAG_CONSTANT = 5.6;
/** A wake's dissipation length is longer than a wall layer's by the inverse of this. */
const WAKE_LENGTH_RATIO = 0.9;

/** The boundary layer at one place: its unknowns, and the terms of its equations that follow. */
export class Station {
  readonly state = new Float64Array(UNKNOWNS);
  /** The distance downstream, from any origin. */
  arc = NaN;

  theta = NaN;
  hk = NaN;
  /** δ* / θ, without the dead air. */
  shape = NaN;
  speed = NaN;
  massDefect = NaN;
  edgeSpeed = NaN;
  logEdgeSpeed = NaN;
  logEnergyShape = NaN;
  equilibriumShear = NaN;
  /** d ln θ = momentumSource ds / ue − momentumFactor d ln ue, and likewise for ln H*. */
  momentumFactor = NaN;
  momentumSource = NaN;
  energyFactor = NaN;
  energySource = NaN;
  /** dN/ds while laminar, then d ln (ue √Cτ) / ds. */
  turbulenceRate = NaN;

  private machSquared = NaN;
  private logReTheta = NaN;
  private friction = NaN;
  private energyShape = NaN;
  private dissipation = NaN;

  constructor(
    readonly regime: Regime,
    private readonly air: Freestream,
    /** The thickness of the dead air behind a blunt trailing edge. */
    private readonly deadAir: number,
  ) {}

  /** Brings every term up to date with `state`. */
  evaluate(): void {
    this.evaluateEdge();
    if (this.regime === 'laminar') this.closeLaminar();
    else this.closeTurbulent();
    const { theta, edgeSpeed, machSquared, energyShape } = this;
    const wholeShape = this.shape + this.deadAir / theta;
    const densityShape = machSquared * (0.064 / (this.hk - 0.8) + 0.251);
    this.massDefect = this.speed * wholeShape * theta;
    this.logEnergyShape = Math.log(energyShape);
    this.momentumFactor = 2 + wholeShape - machSquared;
    this.momentumSource = (edgeSpeed * this.friction) / (2 * theta);
    this.energyFactor = (2 * densityShape) / energyShape + 1 - wholeShape;
    this.energySource = (edgeSpeed * this.dissipation) / theta - this.momentumSource;
  }

  private evaluateEdge(): void {
    const { state, air } = this;
    this.theta = Math.exp(state[THETA]);
    this.shape = this.hk = 1 + Math.exp(state[SHAPE]);
    this.edgeSpeed = this.speed = Math.exp(state[SPEED]);
    this.logEdgeSpeed = state[SPEED];
    this.logReTheta = air.logReynolds + state[THETA] + state[SPEED];
    this.machSquared = 0;
    if (air.machSquared === 0) return;

    const edgeSpeed = (this.edgeSpeed = air.edgeSpeed(this.speed));
    const temperature = air.temperature(edgeSpeed);
    this.machSquared = (air.machSquared * edgeSpeed * edgeSpeed) / temperature;
    this.logEdgeSpeed = Math.log(edgeSpeed);
    // Density goes as T^2.5 and viscosity as T^0.76.
    this.logReTheta += this.logEdgeSpeed - state[SPEED] + 1.74 * Math.log(temperature);
    // Whitfield's relation.
    this.shape = this.hk * (1 + 0.113 * this.machSquared) + 0.29 * this.machSquared;
  }

  private closeLaminar(): void {
    const { hk, logReTheta } = this;
    const reTheta = Math.exp(logReTheta);
    this.energyShape = laminarEnergyShape(hk);
    this.friction = laminarFriction(hk, reTheta);
    this.dissipation = laminarDissipation(hk, reTheta);
    this.turbulenceRate = amplification(hk, logReTheta) / this.theta;
  }

  private closeTurbulent(): void {
    const { hk, shape, logReTheta, machSquared } = this;
    const onWall = this.regime === 'turbulent';
    const reTheta = Math.exp(logReTheta);
    const shear = Math.exp(this.state[TURBULENCE]);
    const energyShape = (this.energyShape =
      (turbulentEnergyShape(hk, reTheta, logReTheta) + 0.028 * machSquared) /
      (1 + 0.014 * machSquared));
    const slip = Math.min(
      (energyShape / 2) * (1 - (hk - 1) / (LOCUS_B * shape)),
      onWall ? 0.98 : 0.99995,
    );
    const outerDissipation = (0.995 - slip) * (shear * shear + (0.15 * (0.995 - slip)) / reTheta);
    if (onWall) {
      const heating = Math.sqrt(1 + 0.2 * machSquared);
      const friction = turbulentFriction(hk, logReTheta - 0.1 * machSquared) / heating;
      const wallDissipation = (friction / 2) * slip * wallDissipationShare(hk, logReTheta);
      const dissipation = (2 * (wallDissipation + outerDissipation)) / energyShape;
      this.friction = Math.max(friction, laminarFriction(hk, reTheta));
      this.dissipation = Math.max(dissipation, laminarDissipation(hk, reTheta));
    } else {
      this.friction = 0;
      this.dissipation = (4 * outerDissipation) / energyShape;
    }
    const defect = (onWall ? Math.max(hk - 1 - 18 / reTheta, 0.01) : hk - 1) / (LOCUS_A * hk);
    this.closeLag(shear, slip, defect, onWall ? 1 : WAKE_LENGTH_RATIO);
  }

  /** Green's lag equation: the shear stress trails its equilibrium value by a few thicknesses. */
  private closeLag(shear: number, slip: number, defect: number, lengthRatio: number): void {
    const { hk, shape, theta } = this;
    this.equilibriumShear =
      defect * Math.sqrt((this.energyShape * (hk - 1)) / (2 * LOCUS_B * (1 - slip) * shape));
    const thickness = theta * Math.min(3.15 + 1.72 / (hk - 1) + shape, 12);
    const lag = (LAG_CONSTANT * 4) / (3 * (1 + slip));
    const relaxation = (lag * (this.equilibriumShear - lengthRatio * shear)) / (2 * thickness);
    const locus = defect / lengthRatio;
    const equilibriumGradient = (this.friction / 2 - locus * locus) / (LOCUS_B * shape * theta);
    this.turbulenceRate = relaxation + equilibriumGradient;
  }
}
