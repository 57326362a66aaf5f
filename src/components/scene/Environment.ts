import { renderGroup, uniform, uniformArray } from 'three/tsl';
import { Vector2, Vector3, type Node } from 'three/webgpu';
import { LIGHT_SYSTEMS } from '../../services/weather/conditions';
import { illuminate } from '../../services/weather/illumination';
import type { Outlook } from '../../services/weather/outlook';
import { thresholdLux } from '../../services/weather/visibility';
import { RAD_PER_DEG } from '../../utils/units';
import { createNoiseTexture } from './noise';
import { createSkyViewTexture } from './skyView';

// The scene's axes are three's: X is the runway frame's y, Y is altitude, and Z is minus x.

export type Float = Node<'float'>;
export type Vec2 = Node<'vec2'>;
export type Vec3 = Node<'vec3'>;
export type Vec4 = Node<'vec4'>;

const number = () => uniform(0).setGroup(renderGroup);
const vector = () => uniform(new Vector3()).setGroup(renderGroup);

/**
 * All that changes in the picture. Shaders read these, so a change of conditions writes a few
 * numbers and builds nothing.
 */
export class Environment {
  readonly noise = createNoiseTexture();
  readonly skyView = createSkyViewTexture();

  /** Along the runway, the stretch of ground on which anything can be seen. */
  readonly sight = { minXM: 0, maxXM: 0 };

  readonly eyeM = vector();
  /** Where the landing light points. */
  readonly beamDirection = vector();
  readonly viewPt = uniform(new Vector2()).setGroup(renderGroup);
  readonly focalPt = number();
  readonly pixelsPerPt = number();
  /** The flight's clock, and how far it moved since the last frame. */
  readonly timeS = number();
  readonly frameS = number();

  readonly sunDirection = vector();
  readonly skyViewRow = number();
  readonly clearSunLux = vector();
  readonly clearSkyLux = vector();
  readonly cirrusLux = vector();
  readonly sunOnFogLux = vector();
  readonly sunOnGroundLux = vector();
  readonly diffuseLux = vector();

  readonly hazePerM = number();
  /** What the ground fog adds to the haze. */
  readonly fogExtraPerM = number();
  readonly fogTopM = number();
  readonly cloudDepth = number();
  readonly murk = number();
  readonly murkCdM2 = vector();
  readonly fogCdM2 = vector();
  readonly rain = number();
  readonly wetness = number();

  readonly cityLights = number();
  readonly lightShares = uniformArray<'float'>(LIGHT_SYSTEMS.map(() => 0)).setGroup(renderGroup);
  readonly thresholdLux = number();
  /** How bright the lights' background is on screen. */
  readonly backgroundShare = number();
  readonly exposurePerCdM2 = number();

  show({ air, lightShares, rain, wetness }: Outlook): void {
    const light = illuminate(air);
    this.sunDirection.value.setFromSphericalCoords(
      1,
      (90 - air.sunElevationDeg) * RAD_PER_DEG,
      (180 - air.sunBearingDeg) * RAD_PER_DEG,
    );
    this.skyViewRow.value = light.daylight.row;
    this.clearSunLux.value.set(...light.daylight.sunLux).multiplyScalar(light.skyExposure);
    this.clearSkyLux.value.set(...light.daylight.skyLux).multiplyScalar(light.skyExposure);
    this.cirrusLux.value.set(...light.daylight.cirrusLux).multiplyScalar(light.skyExposure);
    this.sunOnFogLux.value.set(...light.sunOnFogLux);
    this.sunOnGroundLux.value.set(...light.sunOnGroundLux);
    this.diffuseLux.value.set(...light.diffuseLux);

    this.hazePerM.value = air.hazePerM;
    this.fogExtraPerM.value = Math.max(0, air.fogPerM - air.hazePerM);
    this.fogTopM.value = air.fogTopM;
    this.cloudDepth.value = air.cloudDepth;
    this.murk.value = light.murk;
    this.murkCdM2.value.set(...light.murkCdM2);
    this.fogCdM2.value.set(...light.fogCdM2);
    this.rain.value = rain;
    this.wetness.value = wetness;

    this.cityLights.value = light.cityLights;
    this.lightShares.array = lightShares;
    this.thresholdLux.value = thresholdLux(light.backgroundCdM2);
    this.backgroundShare.value = light.backgroundCdM2 * light.exposurePerCdM2;
    this.exposurePerCdM2.value = light.exposurePerCdM2;
  }

  dispose(): void {
    this.noise.dispose();
    this.skyView.dispose();
  }
}
