import { attribute, sRGBTransferEOTF, vec3 } from 'three/tsl';
import {
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  type InstancedBufferGeometry,
} from 'three/webgpu';
import type { Vec3, Vec4 } from '../Environment';

const INT16_MAX = 32_767;

/** Makes each record of a scenery file an instance of `geometry`. Returns its groups of four. */
export function instancesFrom(
  geometry: InstancedBufferGeometry,
  file: ArrayBuffer,
  groups: number,
): Vec4[] {
  const records = new InstancedInterleavedBuffer(new Int16Array(file), 4 * groups);
  geometry.instanceCount = records.count;
  return Array.from({ length: groups }, (_, group) => {
    // Unless they are normalised, three widens 16-bit integers one by one in JavaScript.
    geometry.setAttribute(
      `group${group}`,
      new InterleavedBufferAttribute(records, 4, 4 * group, true),
    );
    return attribute<'vec4'>(`group${group}`, 'vec4').mul(INT16_MAX).round();
  });
}

/** Every record starts with x and y in metres, and an altitude in decimetres. */
export const scenePositionM = (place: Vec4): Vec3 =>
  vec3(place.y, place.z.mul(0.1), place.x.negate());

export const linearColour = (bytes: Vec4): Vec3 => sRGBTransferEOTF(bytes.rgb.div(255)) as Vec3;
