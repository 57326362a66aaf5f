import { Buffer } from 'buffer';
import { Data3DTexture, HalfFloatType, LinearFilter } from 'three/webgpu';
import skyView from '../../../assets/sky/skyView.json';
import { DAYLIGHT_ROWS } from '../../services/weather/daylight';

export const SKY_VIEW_SIZE = [skyView.columns, skyView.rows, DAYLIGHT_ROWS] as const;

/** The clear sky's luminance per lux of skylight, by bearing from the sun, height and sun height. */
export function createSkyViewTexture(): Data3DTexture {
  const bytes = Buffer.from(skyView.rgbaHalfFloats, 'base64');
  const halfFloats = new Uint16Array(bytes.buffer, bytes.byteOffset, bytes.length / 2);
  const texture = new Data3DTexture(halfFloats, ...SKY_VIEW_SIZE);
  texture.type = HalfFloatType;
  texture.minFilter = texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}
