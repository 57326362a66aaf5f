import { exp, float, max, mix, smoothstep, step, varying, vec2, vec3, vec4 } from 'three/tsl';
import type { Mesh } from 'three/webgpu';
import type { Environment, Float, Vec2, Vec3, Vec4 } from './Environment';
import { opticalDepth, rayTo } from './extinction';
import { createMesh, LAYER, toClip } from './materials';
import type { Quads } from './Quads';

/** One lamp for each square of a batch. */
export interface Lamps {
  positionM: Vec3;
  /** Toward the eye. */
  candela: Float;
  /** With its strongest channel at 1. */
  color: Vec3;
  /** The core's brightness on screen, as a multiple of a lamp's that is as easily seen. */
  emphasis: Float;
  /** How much of a halo it has. Lamps in a tight row share one between them. */
  halo: Float;
  /** How many lamps like it fall on the same point of the screen. */
  crowd: Float;
}

const LENS_RADIUS_M = 0.045;
const CORE_SIGMA_PT = 0.34;
/** A Gaussian any narrower than this would flicker as it crossed pixels. */
const STEADY_SIGMA_PX = 0.6;
const MAX_HALO_PT = 56;

/**
 * Allard's law gives each lamp's light at the eye, as a multiple of the faintest that can be seen.
 * A screen spans far less than the eye, so brightness and size both grow as a root of that.
 */
export function appearance(env: Environment, lamps: Lamps) {
  const ray = rayTo(env, lamps.positionM);
  const depth = opticalDepth(env, ray).total;
  const lux = lamps.candela.mul(exp(depth.negate())).div(ray.lengthM.pow2());
  const fogginess = smoothstep(0.3, 4, depth);
  // Lamps that merge are seen as one brighter lamp, and each draws its part. In fog the farther
  // ones have faded, so they lend the nearest no range.
  const seen = lux
    .mul(mix(lamps.crowd, 1, fogginess))
    .div(env.thresholdLux)
    .max(1e-6);
  const gate = smoothstep(0.55, 1.25, seen).div(lamps.crowd.pow(1.25));
  const justSeen = env.backgroundShare.mul(mix(0.45, 1.1, fogginess)).add(0.2);
  const peak = justSeen
    .mul(seen.pow(mix(0.38, 0.45, fogginess)))
    .mul(lamps.emphasis)
    .min(7)
    .mul(gate);
  return { ray, fogginess, seen, gate, justSeen, peak };
}

/**
 * A sprite's corner, `offsetPt` from the lamp. The sprite stands as far toward the eye as keeps
 * the ground under it from cutting it off; whatever is nearer than that still hides it.
 */
export function spriteCorner(
  env: Environment,
  positionM: Vec3,
  offsetPt: Vec2,
  reachPt: Float,
): Vec4 {
  const fromEyeM = positionM.sub(env.eyeM);
  const dropM = fromEyeM.y.abs().max(1.5);
  const groundAtRim = dropM.div(dropM.add(fromEyeM.length().mul(reachPt).div(env.focalPt)));
  const clip = toClip(env.eyeM.add(fromEyeM.mul(groundAtRim.mul(0.9))));
  return vec4(clip.xy.add(offsetPt.mul(2).div(env.viewPt).mul(clip.w)), clip.zw);
}

/** Point lights as a sharp core in a halo that grows with fog. An unseen light draws nothing. */
export function createLightSprites(env: Environment, quads: Quads, lamps: Lamps): Mesh {
  const { ray, fogginess, seen, gate, justSeen, peak } = appearance(env, lamps);
  const decades = seen
    .log2()
    .max(0)
    .mul(Math.LOG10E * Math.LN2);

  const darkness = exp(env.backgroundShare.mul(-9));
  const lensPt = env.focalPt.mul(LENS_RADIUS_M).div(ray.lengthM);
  const sigmaPt = vec2(
    decades
      .mul(mix(darkness.mul(0.02).add(0.025), 0.07, fogginess))
      .add(CORE_SIGMA_PT)
      .add(fogginess.mul(0.14)),
    lensPt,
  ).length();
  const steadySigmaPt = max(sigmaPt, float(STEADY_SIGMA_PX).div(env.pixelsPerPt));
  const corePeak = peak.mul(sigmaPt.div(steadySigmaPt).pow2());

  const glarePt = decades
    .pow2()
    .mul(mix(0.45, 1.1, darkness))
    .add(lensPt.mul(6));
  const fogPt = decades.add(0.8).mul(mix(13, 20, darkness));
  const haloPt = mix(glarePt, fogPt, fogginess).mul(lamps.halo.sqrt()).min(MAX_HALO_PT);
  const haloPeak = justSeen
    .mul(seen.pow(0.25))
    .mul(mix(0.085, 0.11, fogginess))
    .mul(lamps.halo.mul(lamps.emphasis).min(4).mul(gate));

  const radiusPt = max(haloPt, steadySigmaPt.mul(3.3)).mul(step(1e-4, gate));
  const offsetPt = quads.corner.mul(radiusPt);

  const corner = varying(quads.corner);
  const shape = varying(vec3(corePeak, haloPeak, radiusPt.div(steadySigmaPt).pow2().mul(-0.5)));
  const radiusSquared = corner.dot(corner);
  const core = exp(radiusSquared.mul(shape.z)).mul(shape.x);
  const halo = radiusSquared.mul(90).add(1).pow(-0.75).mul(shape.y);
  const fadeToRim = radiusSquared.oneMinus().max(0).pow2();
  const color = varying(lamps.color);
  // A real lamp outshines the daylight around it. Here its core displaces some, to keep its hue.
  const displaced = color.oneMinus().mul(core.min(1).mul(env.backgroundShare).mul(0.5));
  return createMesh(quads.geometry, {
    color: vec4(color.mul(core.add(halo)).sub(displaced).mul(fadeToRim), 1),
    vertex: spriteCorner(env, lamps.positionM, offsetPt, radiusPt),
    layer: LAYER.lights,
    blend: 'add',
  });
}
