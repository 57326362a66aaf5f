import { RepeatWrapping, Texture, type ColorSpace } from 'three/webgpu';
import { decodeImage } from '../../../services/platform/decodeImage';

/** The ground is seen at a few degrees, so it needs all the anisotropy that there is. */
const ANISOTROPY = 16;

export async function loadTexture(
  file: Promise<ArrayBuffer>,
  colorSpace: ColorSpace,
): Promise<Texture> {
  const texture = new Texture(await decodeImage(await file));
  texture.colorSpace = colorSpace;
  texture.flipY = false;
  texture.anisotropy = ANISOTROPY;
  texture.needsUpdate = true;
  // Once on the graphics processor, the pixels would only hold on to memory.
  texture.onUpdate = () => texture.image.close();
  return texture;
}

export function repeating(texture: Texture): Texture {
  texture.wrapS = texture.wrapT = RepeatWrapping;
  return texture;
}
