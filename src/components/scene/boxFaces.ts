import { step, vec3 } from 'three/tsl';
import type { Vec3 } from './Environment';
import type { Quads } from './Quads';

/** A box shows three faces at most, so only three are drawn. */
export const BOX_FACES = 3;

/** Makes a record's squares the faces of a cube, from -1 to 1, that are turned to the eye. */
export function boxFaces({ part, corner }: Quads, toEye: Vec3): { corner: Vec3; normal: Vec3 } {
  const axis = vec3(0, 1, 2).sub(part).abs().min(1).oneMinus();
  const side = step(vec3(0), toEye).mul(2).sub(1);
  const normal = axis.mul(side);
  return { corner: normal.add(normal.zxy.mul(corner.x)).add(axis.yzx.mul(corner.y)), normal };
}
