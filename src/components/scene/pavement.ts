import { exp, float, fwidth, mix, smoothstep, texture, varying, vec2, vec3, vec4 } from 'three/tsl';
import type { Mesh } from 'three/webgpu';
import { pavementStrips, type Finish } from '../../services/airport/pavement';
import {
  RUNWAY_LENGTH_M,
  RUNWAY_SLOPE,
  THRESHOLD_ELEVATION_M,
} from '../../services/airport/runway';
import type { Environment, Float, Vec2, Vec3 } from './Environment';
import { createMesh, LAYER, toClip } from './materials';
import { Quads } from './Quads';
import { shadeSurface } from './surface';

/** Linear reflectance, then how strongly joints and patches show. */
const FINISHES: Record<Finish, number[]> = {
  runway: [0.165, 0.162, 0.155, 1],
  shoulder: [0.09, 0.089, 0.087, 0.35],
  taxiway: [0.19, 0.183, 0.17, 0.6],
  apron: [0.27, 0.26, 0.24, 0.7],
  gravel: [0.15, 0.14, 0.11, 0],
  white: [0.74, 0.73, 0.7, 0.15],
  yellow: [0.62, 0.42, 0.04, 0.15],
};
const RUBBER_ALBEDO = vec3(0.028, 0.028, 0.03);
const SLAB_M = 6.1;

/** The share of a pixel, `footprint` wide and centred at `at`, that lies within ± `half`. */
const coverage = (at: Vec2, half: Vec2, footprint: Vec2): Vec2 =>
  at
    .add(footprint.mul(0.5))
    .min(half)
    .sub(at.sub(footprint.mul(0.5)).max(half.negate()))
    .max(0)
    .div(footprint);

/** Concrete slabs, each a little different, with sealed joints between them. */
function slabShade(env: Environment, placeM: Vec2): Float {
  const slab = placeM.div(SLAB_M);
  const footprint = fwidth(slab).max(1e-5);
  const joint = coverage(slab.add(0.5).fract().sub(0.5), vec2(0.003), footprint);
  // Once slabs are smaller than a pixel, only the long paving lanes still differ.
  const resolved = smoothstep(0.25, 0.9, footprint).oneMinus();
  const toneOf = (cell: Vec2) =>
    texture(env.noise, cell.floor().add(0.5).div(256)).level(float(0)).g.sub(0.5);
  const slabTone = toneOf(slab).mul(resolved.x).mul(resolved.y);
  const laneTone = toneOf(vec2(7, slab.y)).mul(resolved.y);
  return slabTone.mul(0.16).add(laneTone.mul(0.14)).sub(joint.dot(resolved).mul(0.75));
}

/** Tyre marks lie on each side of the centreline, thickest just past each aiming point. */
function rubber(env: Environment, placeM: Vec2): Float {
  const fromEndM = placeM.x.min(placeM.x.negate().add(RUNWAY_LENGTH_M));
  const zone = smoothstep(110, 380, fromEndM).mul(smoothstep(520, 1250, fromEndM).oneMinus());
  const tracks = exp(placeM.y.abs().sub(4).div(4.6).pow2().negate());
  const skids = texture(env.noise, placeM.div(vec2(9000, 55))).g;
  const smears = texture(env.noise, placeM.div(vec2(1300, 22))).r;
  const marks = smoothstep(0.2, 0.85, skids.mul(0.55).add(smears.mul(0.45)));
  return tracks.mul(zone.mul(0.95).add(0.16)).mul(marks.mul(0.75).add(0.35)).min(0.92);
}

function wornAlbedo(env: Environment, placeM: Vec2, albedo: Vec3, jointed: Float): Vec3 {
  const stains = texture(env.noise, placeM.div(vec2(260, 70))).r.sub(0.5);
  const blotches = texture(env.noise, placeM.div(vec2(17, 9))).r.sub(0.5);
  const grain = texture(env.noise, placeM.div(7)).g.sub(0.5);
  const shade = stains
    .mul(0.4)
    .add(blotches.mul(0.2))
    .add(grain.mul(0.3))
    .add(slabShade(env, placeM).mul(jointed));
  // Paint is renewed more often than the pavement is cleaned.
  return mix(
    albedo.mul(shade.add(1)),
    RUBBER_ALBEDO,
    rubber(env, placeM).mul(jointed.mul(0.3).add(0.7)),
  );
}

/**
 * Every strip of pavement and paint, laid one over another in a single draw. Each works out how
 * much of a pixel it covers, so a marking stays crisp and steady however flat it is seen.
 */
export function createPavement(env: Environment): Mesh {
  const quads = Quads.of(pavementStrips(), ({ from, to, finish, widthM }) => [
    [...from, ...to],
    FINISHES[finish],
    [widthM, 0, 0, 0],
  ]);
  const [ends, stripFinish, width] = quads.groups;
  const axisM = ends.zw.sub(ends.xy);
  const along = axisM.normalize();
  const across = vec2(along.y.negate(), along.x);
  const halfM = vec2(axisM.length(), width.x).mul(0.5);
  const placeOf = (localM: Vec2) =>
    mix(ends.xy, ends.zw, 0.5).add(along.mul(localM.x)).add(across.mul(localM.y));
  const inScene = (placeM: Vec2) =>
    vec3(
      placeM.y,
      placeM.x.clamp(0, RUNWAY_LENGTH_M).mul(RUNWAY_SLOPE).add(THRESHOLD_ELEVATION_M),
      placeM.x.negate(),
    );

  // Each quad grows by a pixel's footprint, so that a strip thinner than a pixel is not skipped.
  const toCornerM = inScene(placeOf(quads.corner.mul(halfM))).sub(env.eyeM);
  const heightM = env.eyeM.y.sub(inScene(vec2(env.eyeM.z.negate(), 0)).y).max(1);
  const pixelM = toCornerM.length().div(env.focalPt.mul(env.pixelsPerPt));
  const sight = vec2(toCornerM.z.negate(), toCornerM.x).div(heightM);
  const stretch = vec2(sight.dot(along), sight.dot(across)).abs().add(1);
  const localM = quads.corner.mul(halfM.add(stretch.mul(pixelM).mul(0.6).min(150)));
  const cornerM = inScene(placeOf(localM));

  const at = varying(localM);
  const covered = coverage(at, varying(halfM), fwidth(at).max(1e-4));
  const positionM = varying(cornerM);
  const finish = varying(stripFinish);
  const placeM = vec2(positionM.z.negate(), positionM.x);
  const puddles = texture(env.noise, placeM.div(vec2(90, 30))).r;
  const color = shadeSurface(env, {
    albedo: wornAlbedo(env, placeM, finish.rgb, finish.a).mul(env.wetness.mul(-0.5).add(1)),
    positionM,
    gloss: env.wetness.mul(puddles.mul(0.5).add(0.1)),
  });

  // Drawn a little toward the eye, it keeps its place on screen and never fights the ground.
  const lifted = mix(cornerM, env.eyeM, float(0.25).div(heightM).add(0.004));
  return createMesh(quads.geometry, {
    color: vec4(color, covered.x.mul(covered.y)),
    vertex: toClip(lifted),
    layer: LAYER.pavement,
    blend: 'over',
  });
}
