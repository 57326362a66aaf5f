import {
  HalfFloatType,
  LinearSRGBColorSpace,
  PerspectiveCamera,
  RenderTarget,
  Scene,
  type Material,
  type Mesh,
  type WebGPURenderer,
} from 'three/webgpu';
import { airfieldLights } from '../../services/airport/lights';
import { FLASH_PERIOD_S } from '../../services/airport/photometry';
import type { Outlook } from '../../services/weather/outlook';
import { createAirfieldLights } from './airfieldLights';
import { createDisplay } from './display';
import { Environment } from './Environment';
import { placeCamera, type EyePose } from './eyeCamera';
import { createFixtures } from './fixtures';
import { createGround, type Ground } from './ground/createGround';
import { LANDING_LIGHT_DIP_RAD } from './landingLight';
import { createPavement } from './pavement';
import { createRain } from './rain';
import { limitSight } from './sight';
import { createSky } from './sky';
import type { ViewGeometry } from './viewGeometry';

/** Shaders hold time in single precision, so the clock wraps, on a whole number of flashes. */
const CLOCK_WRAP_S = 240 * FLASH_PERIOD_S;
/** Anything faster between two frames was a reposition. */
const FASTEST_EYE_MS = 400;

/** The whole view from the cockpit. Everything is built once; a frame only writes numbers. */
export class FlightScene {
  private readonly scene = new Scene();
  private readonly camera = new PerspectiveCamera();
  private readonly exposed = new RenderTarget(1, 1, { type: HalfFloatType, samples: 4 });
  private readonly display = createDisplay(this.exposed.texture);
  private readonly rain;
  private readonly meshes: Mesh[];
  private lastTimeS = 0;

  static async create(renderer: WebGPURenderer): Promise<FlightScene> {
    const env = new Environment();
    return new FlightScene(renderer, env, await createGround(env));
  }

  private constructor(
    private readonly renderer: WebGPURenderer,
    private readonly env: Environment,
    private readonly ground: Ground,
  ) {
    // The display pass encodes for the screen itself, which spares three a pass of its own.
    renderer.outputColorSpace = LinearSRGBColorSpace;
    this.camera.coordinateSystem = renderer.coordinateSystem;
    this.scene.matrixWorldAutoUpdate = false;
    const lights = airfieldLights();
    this.rain = createRain(env);
    this.meshes = [
      ...ground.meshes,
      createFixtures(env, lights),
      createSky(env),
      createPavement(env),
      ...createAirfieldLights(env, lights),
      this.rain.mesh,
    ];
    this.scene.add(...this.meshes);
  }

  show(outlook: Outlook): void {
    this.env.show(outlook);
  }

  draw(eye: EyePose, flightTimeS: number, view: ViewGeometry, pixelsPerPt: number): void {
    const { renderer, camera } = this;
    this.resize(view, pixelsPerPt);
    placeCamera(camera, eye, view);
    this.follow(flightTimeS);
    limitSight(this.env, eye, view);

    renderer.setRenderTarget(this.exposed);
    renderer.render(this.scene, camera);
    renderer.setRenderTarget(null);
    this.display.render(renderer);
  }

  dispose(): void {
    for (const { geometry } of this.meshes) geometry.dispose();
    for (const { material } of [...this.meshes, this.display]) (material as Material).dispose();
    for (const owned of [...this.ground.textures, this.env, this.exposed]) owned.dispose();
  }

  private resize({ widthPt, heightPt, focalPt }: ViewGeometry, pixelsPerPt: number): void {
    const widthPx = Math.max(1, Math.round(widthPt * pixelsPerPt));
    const heightPx = Math.max(1, Math.round(heightPt * pixelsPerPt));
    if (widthPx !== this.exposed.width || heightPx !== this.exposed.height) {
      this.exposed.setSize(widthPx, heightPx);
      this.renderer.setSize(widthPx, heightPx, false);
    }
    this.env.viewPt.value.set(widthPt, heightPt);
    this.env.focalPt.value = focalPt;
    this.env.pixelsPerPt.value = pixelsPerPt;
  }

  private follow(flightTimeS: number): void {
    const { env, camera } = this;
    const frameS = Math.max(0, flightTimeS - this.lastTimeS);
    this.lastTimeS = flightTimeS;
    if (frameS > 0) {
      const velocityMs = this.rain.eyeVelocityMs;
      velocityMs.subVectors(camera.position, env.eyeM.value).divideScalar(frameS);
      if (velocityMs.length() > FASTEST_EYE_MS) velocityMs.setScalar(0);
    }
    env.timeS.value = flightTimeS % CLOCK_WRAP_S;
    env.frameS.value = frameS;
    env.eyeM.value.copy(camera.position);
    env.beamDirection.value
      .set(0, -Math.sin(LANDING_LIGHT_DIP_RAD), -Math.cos(LANDING_LIGHT_DIP_RAD))
      .applyQuaternion(camera.quaternion);
  }
}
