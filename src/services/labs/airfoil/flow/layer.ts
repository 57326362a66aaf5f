import { vectors } from '../../../../utils/linearSystems';
import { interpolate, smoothstep } from '../../../../utils/math';
import type { Point } from '../outline';
import type { Freestream } from './freestream';
import { arcLengthsOf, DEAD_AIR_GAPS, type Mesh } from './mesh';
import { SHAPE, SPEED, THETA, TURBULENCE } from './station';
import { Stencil } from './stencil';
import { Step } from './step';
import { Transition } from './transition';

/** Thin-airfoil theory's speed per mass defect at one node, times the panel length. */
const SURFACE_STIFFNESS = 1.15;
const WAKE_STIFFNESS = 0.5;

interface LayerNode {
  /** The distance from the first node of the surface, or of the wake. */
  readonly arc: number;
  readonly stiffness: number;
  /** In the wake, which is never laminar, this is `turbulent` again. */
  readonly laminar: Step;
  readonly turbulent: Step;
  /** Whichever of the two the last march took. */
  active: Step;
}

/** +1 where the air runs the way the nodes are numbered: underneath and in the wake. */
export type Side = -1 | 1;

function nodesAlong(points: Point[], stiffness: number, stepsAt: (arc: number) => Step[]) {
  const arcs = arcLengthsOf(points);
  return arcs.map((arc, i): LayerNode => {
    const [before, after] = [Math.max(i - 1, 0), Math.min(i + 1, arcs.length - 1)];
    const panelLength = (arcs[after] - arcs[before]) / (after - before);
    const [laminar, turbulent = laminar] = stepsAt(arc);
    return { arc, stiffness: stiffness / panelLength, laminar, turbulent, active: turbulent };
  });
}

/** Both boundary layers and the wake. Nodes, speeds and mass defects are as in `OuterFlow`. */
export class Layer {
  readonly nodes: LayerNode[];
  /** The index of the wake's first node. */
  readonly wakeStart: number;
  readonly speeds: Float64Array;
  readonly masses: Float64Array;
  /** The stagnation point lies between this node and the next. */
  stagnation: number;
  readonly atStagnation: Stencil;
  private readonly upperTransition: Transition;
  private readonly lowerTransition: Transition;
  private readonly surfaceArcs: number[];
  private readonly surfaceXs: number[];

  constructor(
    { surface, wake, gap }: Mesh,
    readonly air: Freestream,
  ) {
    this.nodes = [
      ...nodesAlong(surface, SURFACE_STIFFNESS, () => [
        new Step('laminar', air, 0),
        new Step('turbulent', air, 0),
      ]),
      ...nodesAlong(wake, WAKE_STIFFNESS, (arc) => [
        new Step('wake', air, gap * smoothstep(DEAD_AIR_GAPS * gap, 0, arc)),
      ]),
    ];
    this.wakeStart = surface.length;
    [this.speeds, this.masses] = vectors(2, this.nodes.length);
    this.stagnation = surface.length >> 1;
    this.atStagnation = new Stencil('laminar', air, 0);
    this.upperTransition = new Transition(air);
    this.lowerTransition = new Transition(air);
    this.surfaceArcs = arcLengthsOf(surface);
    this.surfaceXs = surface.map(({ x }) => x);
  }

  transitionOf(side: Side): Transition {
    return side < 0 ? this.upperTransition : this.lowerTransition;
  }

  /** After a Newton step with these forcings. */
  transitionX(side: Side, forcing: Float64Array): number {
    const transition = this.transitionOf(side);
    const { node, station } = transition;
    const shift = transition.shiftFor(this.nodes[node - side].active.change, side * forcing[node]);
    return Math.min(1, interpolate(this.surfaceArcs, this.surfaceXs, side * (station.arc + shift)));
  }

  /** Makes the next march guess each state from the one upstream. */
  forgetStates(): void {
    for (const { laminar, turbulent } of this.nodes) laminar.warm = turbulent.warm = false;
  }

  /** Writes the state of the two layers as one wake, each moved by `share` of its change. */
  joinAtTail(joined: Float64Array, share: number): void {
    let [theta, excessThickness, shear, speed] = [0, 0, 0, 0];
    for (let side = 0; side < 2; side++) {
      const { station, change } = this.nodes[side * (this.wakeStart - 1)].active;
      const { state } = station;
      const sideTheta = Math.exp(state[THETA] + share * change[THETA]);
      theta += sideTheta;
      excessThickness += sideTheta * Math.exp(state[SHAPE] + share * change[SHAPE]);
      shear += sideTheta * Math.exp(state[TURBULENCE] + share * change[TURBULENCE]);
      speed += Math.exp(state[SPEED] + share * change[SPEED]) / 2;
    }
    joined[THETA] = Math.log(theta);
    joined[SHAPE] = Math.log(excessThickness / theta);
    joined[SPEED] = Math.log(speed);
    joined[TURBULENCE] = Math.log(shear / theta);
  }
}
