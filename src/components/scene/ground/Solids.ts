import { sRGBTransferEOTF, vec3 } from 'three/tsl';
import type { Mesh } from 'three/webgpu';
import type { Environment, Vec3, Vec4 } from '../Environment';
import { Quads } from '../Quads';

/** No building reaches farther than this from its centre. */
const MARGIN_M = 400;

/** The records of a scenery file, which run from the greatest x to the least. */
export class Solids extends Quads {
  private readonly fields: Int16Array;

  constructor(file: ArrayBuffer, groupCount: number, parts?: number) {
    const fields = new Int16Array(file);
    super(fields, groupCount, parts);
    this.fields = fields;
  }

  /** Makes their mesh draw only those in sight, and none while `strength` is zero. */
  drawnInSight({ sight }: Environment, mesh: Mesh, strength = { value: 1 }): Mesh {
    mesh.onBeforeRender = () =>
      this.drawOnly(
        this.countBeyond(sight.maxXM + MARGIN_M),
        strength.value > 0 ? this.countBeyond(sight.minXM - MARGIN_M) : 0,
      );
    return mesh;
  }

  private countBeyond(xM: number): number {
    const fieldsPerRecord = 4 * this.groups.length;
    let low = 0;
    let high = this.count;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.fields[middle * fieldsPerRecord] > xM) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}

/** Every record starts with x and y in metres, and an altitude in decimetres. */
export const scenePositionM = (place: Vec4): Vec3 =>
  vec3(place.y, place.z.mul(0.1), place.x.negate());

export const linearColour = (bytes: Vec4): Vec3 => sRGBTransferEOTF(bytes.rgb.div(255)) as Vec3;
