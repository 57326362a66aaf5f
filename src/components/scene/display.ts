import {
  exp,
  interleavedGradientNoise,
  max,
  min,
  mix,
  screenCoordinate,
  sRGBTransferOETF,
  texture,
  vec3,
  vec4,
} from 'three/tsl';
import { NodeMaterial, QuadMesh, type Texture } from 'three/webgpu';
import type { Vec3 } from './Environment';

/** Below this the picture is linear; above it, it rolls off toward white. */
const KNEE = 0.55;
/** A picture seen small and dim needs more contrast than the scene had, to look the same. */
const CONTRAST = 1.15;
const MID_GREY = 0.3;

/** Scales the three channels together, so that a red light stays red however bright it is. */
function toneMap(exposed: Vec3): Vec3 {
  const peak = max(max(exposed.r, exposed.g), exposed.b).max(1e-6);
  const over = peak
    .sub(KNEE)
    .max(0)
    .div(1 - KNEE);
  const shown = min(peak, KNEE).add(over.div(over.add(1)).mul(1 - KNEE));
  const hue = exposed.div(peak);
  // Pale colours burn out to white, as they do for the eye. Signal colours hardly do.
  const paleness = min(min(hue.r, hue.g), hue.b);
  const burnt = exp(over.mul(paleness.mul(-0.22).sub(0.004))).oneMinus();
  return mix(hue, vec3(1), burnt).mul(shown);
}

/** The last pass: from high dynamic range to the screen, dithered so that fog shows no bands. */
export function createDisplay(exposed: Texture): QuadMesh {
  const contrasty = texture(exposed).rgb.max(1e-6).div(MID_GREY).pow(vec3(CONTRAST)).mul(MID_GREY);
  const encoded = sRGBTransferOETF(toneMap(contrasty)) as Vec3;
  const dither = interleavedGradientNoise(screenCoordinate).sub(0.5).div(255);
  const material = new NodeMaterial();
  material.fragmentNode = vec4(encoded.add(dither), 1);
  material.depthTest = material.depthWrite = false;
  return new QuadMesh(material);
}
