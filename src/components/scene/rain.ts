import { mix, renderGroup, smoothstep, step, uniform, varying, vec2, vec3, vec4 } from 'three/tsl';
import { Vector3, type Mesh } from 'three/webgpu';
import { CONDITION_RANGES } from '../../services/weather/conditions';
import { seededRandom } from '../../utils/random';
import type { Environment } from './Environment';
import { rayTo } from './extinction';
import { landingLightLux } from './landingLight';
import { createMesh, LAYER, toClip } from './materials';
import { Quads } from './Quads';

const DROPS = 4000;
/** The drops fill a cube ahead of the eye, and wrap around as it moves. */
const CUBE_M = 24;
const FALL_MS = 7;
/** The eye smears a moving drop over about this long. */
const PERSISTENCE_S = 0.022;

export interface Rain {
  mesh: Mesh;
  /** The eye's velocity in the scene, which slants the streaks. */
  eyeVelocityMs: Vector3;
}

export function createRain(env: Environment): Rain {
  const eyeVelocityMs = uniform(new Vector3()).setGroup(renderGroup);
  const random = seededRandom(3);
  const quads = new Quads(Float32Array.from({ length: 4 * DROPS }, random), 1);
  const [drop] = quads.groups;

  const centreM = env.eyeM.add(env.beamDirection.mul(CUBE_M / 2 + 3));
  const fallenM = vec3(0, env.timeS.mul(FALL_MS), 0);
  const inCube = drop.xyz.sub(centreM.add(fallenM).div(CUBE_M)).fract().sub(0.5);
  const headM = centreM.add(inCube.mul(CUBE_M));
  const tailM = headM.add(eyeVelocityMs.add(vec3(0, FALL_MS, 0)).mul(PERSISTENCE_S));

  const [head, tail] = [toClip(headM), toClip(tailM)];
  const along = tail.xy.div(tail.w).sub(head.xy.div(head.w)).mul(env.viewPt).add(1e-6).normalize();
  const ahead = step(1, head.w);
  const end = mix(head, tail, quads.corner.y.mul(0.5).add(0.5));
  const asidePt = vec2(along.y.negate(), along.x).mul(quads.corner.x.mul(ahead).mul(1.2));
  const vertex = vec4(end.xy.add(asidePt.mul(2).div(env.viewPt).mul(end.w)), end.zw);

  // A drop is a lens full of sky, and it sparkles in the landing light.
  const ray = rayTo(env, headM);
  const cdM2 = env.murkCdM2.mul(1.45).add(landingLightLux(env, ray).mul(0.004));
  const nearness = smoothstep(4, CUBE_M, ray.lengthM).oneMinus().mul(0.3).add(0.07);
  const paint = varying(vec4(cdM2.mul(env.exposurePerCdM2).min(1.2), nearness));
  const fade = varying(quads.corner).pow2().oneMinus().max(0);
  const color = vec4(paint.rgb, paint.a.mul(fade.x.pow2()).mul(fade.y));
  const mesh = createMesh(quads.geometry, { color, vertex, layer: LAYER.rain, blend: 'over' });
  mesh.onBeforeRender = () =>
    quads.drawOnly(0, Math.round((DROPS * env.rain.value) / CONDITION_RANGES.rain.max));
  return { mesh, eyeVelocityMs: eyeVelocityMs.value };
}
