import type { Mesh } from './mesh';
import type { Station } from './station';

/** Integrates pressures that vary linearly along each panel. */
export function liftAndMoment(mesh: Mesh, pressures: number[], alphaRad: number) {
  const { surface, quarterChord } = mesh;
  let [forceX, forceY, cm] = [0, 0, 0];
  surface.forEach((from, i) => {
    const next = (i + 1) % surface.length;
    const to = surface[next];
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const mean = (pressures[i] + pressures[next]) / 2;
    const arm = (from.x + dx / 2 - quarterChord.x) * dx + (from.y + dy / 2 - quarterChord.y) * dy;
    forceX -= mean * dy;
    forceY += mean * dx;
    cm -= mean * arm + ((pressures[next] - pressures[i]) * (dx * dx + dy * dy)) / 12;
  });
  return { cl: forceY * Math.cos(alphaRad) - forceX * Math.sin(alphaRad), cm };
}

/** Squire and Young's formula carries the wake's momentum defect to infinity. */
export function dragOf(wakeEnd: Station): number {
  wakeEnd.evaluate();
  return 2 * wakeEnd.theta * wakeEnd.edgeSpeed ** ((5 + wakeEnd.shape) / 2);
}
