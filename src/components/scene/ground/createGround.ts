import { vec3, vec4 } from 'three/tsl';
import { PlaneGeometry, type Mesh, type Texture } from 'three/webgpu';
import type { Environment } from '../Environment';
import { createMesh } from '../materials';
import { shadeSurface } from '../surface';

/** The scene adds the meshes, and disposes of them and of the textures. */
export interface Ground {
  meshes: Mesh[];
  textures: Texture[];
}

export async function createGround(env: Environment): Promise<Ground> {
  const geometry = new PlaneGeometry(120_000, 120_000, 40, 40)
    .rotateX(-Math.PI / 2)
    .translate(0, 29, 0);
  const color = vec4(shadeSurface(env, { albedo: vec3(0.1, 0.105, 0.05) }), 1);
  return { meshes: [createMesh(geometry, { color })], textures: [] };
}
