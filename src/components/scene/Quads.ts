import { float, int, ivec2, textureLoad, vec2, vertexIndex } from 'three/tsl';
import { BufferAttribute, BufferGeometry, DataTexture, FloatType, RGBAFormat } from 'three/webgpu';
import type { Float, Vec2, Vec4 } from './Environment';

const RECORDS_PER_ROW = 256;
const INDICES_PER_QUAD = 6;
const EMPTY_TRIANGLE_INDICES = 3;

function quadIndices(quadCount: number): Uint32Array {
  const indices = new Uint32Array(INDICES_PER_QUAD * quadCount + EMPTY_TRIANGLE_INDICES);
  for (let at = 0, corner = 0; corner < 4 * quadCount; corner += 4) {
    indices[at++] = corner;
    indices[at++] = corner + 1;
    indices[at++] = corner + 2;
    indices[at++] = corner + 2;
    indices[at++] = corner + 1;
    indices[at++] = corner + 3;
  }
  return indices;
}

/**
 * Many small things in one draw, each a record that makes one or more squares. The vertex shader
 * reads its record from a texture: instances this small leave a GPU mostly idle, and a software
 * renderer takes several times as long over them.
 */
export class Quads {
  readonly geometry = new BufferGeometry();
  readonly count: number;
  /** From -1 to 1 across the square. */
  readonly corner: Vec2;
  /** Which of its record's squares this is. */
  readonly part: Float;
  /** The record's numbers, in groups of four. */
  readonly groups: Vec4[];

  constructor(
    records: ArrayLike<number>,
    groupCount: number,
    private readonly parts = 1,
  ) {
    this.count = records.length / (4 * groupCount);
    const [width, height] = [
      RECORDS_PER_ROW * groupCount,
      Math.floor(this.count / RECORDS_PER_ROW) + 1,
    ];
    const texels = new Float32Array(4 * width * height);
    texels.set(records);
    const table = new DataTexture(texels, width, height, RGBAFormat, FloatType);
    table.needsUpdate = true;
    this.geometry.setIndex(new BufferAttribute(quadIndices(this.count * parts), 1));
    this.geometry.addEventListener('dispose', () => table.dispose());

    const vertex = int(vertexIndex);
    const record = vertex.div(4 * parts);
    this.corner = vec2(float(vertex.mod(2)), float(vertex.div(2).mod(2)))
      .mul(2)
      .sub(1);
    this.part = float(vertex.div(4).mod(parts));
    const first = ivec2(record.mod(RECORDS_PER_ROW).mul(groupCount), record.div(RECORDS_PER_ROW));
    this.groups = Array.from({ length: groupCount }, (_, i) =>
      textureLoad(table, first.add(ivec2(i, 0))),
    );
  }

  static of<Item>(items: Item[], groupsOf: (item: Item) => number[][], parts?: number): Quads {
    const records = items.map(groupsOf);
    return new Quads(records.flat(2), records[0].length, parts);
  }

  /** An empty batch still draws one empty triangle, or its pipeline would be built in mid-flight. */
  drawOnly(from: number, to: number): void {
    const perRecord = INDICES_PER_QUAD * this.parts;
    if (to > from) this.geometry.setDrawRange(from * perRecord, (to - from) * perRecord);
    else this.geometry.setDrawRange(this.count * perRecord, EMPTY_TRIANGLE_INDICES);
  }
}
