import type { Layer, Side } from './layer';
import { SHAPE, SPEED, THETA, UNKNOWNS } from './station';
import { NUDGE } from './stencil';

const NO_CHANGE = new Float64Array(UNKNOWNS);

/** The last march made linear: how the whole layer answers a change in each node's forcing. */
export class Response {
  readonly speeds: Float64Array;
  readonly masses: Float64Array;
  private readonly joined = new Float64Array(UNKNOWNS);

  constructor(private readonly layer: Layer) {
    this.speeds = new Float64Array(layer.nodes.length);
    this.masses = new Float64Array(layer.nodes.length);
  }

  /** Also sets each step's `change`. `correcting` adds the corrections that the march left. */
  to(forcing: Float64Array, correcting: boolean): void {
    const { nodes, stagnation, wakeStart } = this.layer;
    this.sweep(stagnation, 0, -1, NO_CHANGE, forcing, correcting);
    this.sweep(stagnation + 1, wakeStart - 1, 1, NO_CHANGE, forcing, correcting);
    const joined = this.join();
    // The wake's first node has no law. Its forcing takes up the mismatch that Kutta's condition ends.
    this.speeds[wakeStart] += forcing[wakeStart];
    this.sweep(wakeStart + 1, nodes.length - 1, 1, joined, forcing, correcting);
  }

  private join(): Float64Array {
    const { layer, joined } = this;
    const first = layer.nodes[layer.wakeStart].active;
    const { station, change } = first;
    const nudged = first.nudged();
    layer.joinAtTail(joined, NUDGE);
    let massChange = 0;
    for (let i = 0; i < UNKNOWNS; i++) {
      change[i] = (joined[i] - station.state[i]) / NUDGE;
      massChange += (change[i] * (nudged[i].massDefect - station.massDefect)) / NUDGE;
    }
    this.speeds[layer.wakeStart] = station.speed * change[SPEED];
    this.masses[layer.wakeStart] = massChange;
    return change;
  }

  private sweep(
    first: number,
    last: number,
    side: Side,
    inflow: Float64Array,
    forcing: Float64Array,
    correcting: boolean,
  ): void {
    const { layer, speeds, masses } = this;
    let upstream = inflow;
    for (let i = first; i !== last + side; i += side) {
      const { linear, change, remainder } = layer.nodes[i].active;
      const { massGains } = linear;
      linear.respond(upstream, side * forcing[i], change);
      if (correcting) for (let k = 0; k < UNKNOWNS; k++) change[k] += remainder[k];
      speeds[i] = layer.speeds[i] * change[SPEED];
      masses[i] =
        layer.masses[i] *
        (massGains[THETA] * change[THETA] +
          massGains[SHAPE] * change[SHAPE] +
          massGains[SPEED] * change[SPEED]);
      upstream = change;
    }
  }
}
