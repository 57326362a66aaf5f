import { cameraProjectionMatrix, cameraViewMatrix, vec4 } from 'three/tsl';
import {
  AdditiveBlending,
  DoubleSide,
  Mesh,
  NodeMaterial,
  type BufferGeometry,
} from 'three/webgpu';
import type { Vec3, Vec4 } from './Environment';

/** The order of drawing. Whatever is not listed is opaque and comes first. */
export const LAYER = { sky: 1, pavement: 2, lights: 3, rain: 4 };

export const toClip = (positionM: Vec3): Vec4 =>
  cameraProjectionMatrix.mul(cameraViewMatrix.mul(vec4(positionM, 1)));

interface Drawing {
  /** A share of the screen's white, with its coverage. */
  color: Vec4;
  /** The clip position, where the geometry's own is not used. */
  vertex?: Vec4;
  layer?: number;
  blend?: 'over' | 'add';
}

/** A mesh that never moves, drawn by the given nodes alone. */
export function createMesh(geometry: BufferGeometry, drawing: Drawing): Mesh {
  const material = new NodeMaterial();
  material.fragmentNode = drawing.color;
  material.vertexNode = drawing.vertex ?? null;
  if (drawing.layer) {
    material.depthWrite = false;
    material.side = DoubleSide;
    material.forceSinglePass = true;
  }
  material.transparent = drawing.blend !== undefined;
  if (drawing.blend === 'add') material.blending = AdditiveBlending;
  const mesh = new Mesh(geometry, material);
  mesh.renderOrder = drawing.layer ?? 0;
  mesh.frustumCulled = false;
  mesh.matrixAutoUpdate = false;
  return mesh;
}
