import type { SimConditions } from '../../services/weather/conditions';
import { OutlookTransition } from '../../services/weather/outlook';
import type { EyePose } from './eyeCamera';
import type { FlightScene } from './FlightScene';
import { RenderScale } from './RenderScale';
import type { ViewGeometry } from './viewGeometry';

/** A phone drops its surface in the background, so even a still picture is drawn again. */
const REFRESH_MS = 2000;

/** Decides when to draw and how finely. A picture that has not changed costs no battery. */
export class ScenePainter {
  private readonly transition: OutlookTransition;
  private readonly scale: RenderScale;
  private readonly drawn = { xM: NaN, yM: NaN, altM: NaN, yawRad: NaN, timeS: NaN, atMs: 0 };
  private drawnView?: ViewGeometry;
  private lastFrameMs = Date.now();
  private wasFlying = false;

  constructor(
    private readonly scene: Pick<FlightScene, 'show' | 'draw'>,
    private readonly present: () => void,
    private conditions: SimConditions,
    screenPixelsPerPt: number,
  ) {
    this.transition = new OutlookTransition(conditions);
    this.scale = new RenderScale(screenPixelsPerPt);
    scene.show(this.transition.current);
  }

  paint(eye: EyePose, timeS: number, view: ViewGeometry, conditions: SimConditions): void {
    const { drawn, transition, scale } = this;
    const nowMs = Date.now();
    const wallS = Math.max(0, nowMs - this.lastFrameMs) / 1000;
    this.lastFrameMs = nowMs;

    if (conditions !== this.conditions) transition.aimAt((this.conditions = conditions));
    const easing = transition.advance(wallS);
    if (easing) this.scene.show(transition.current);

    const flying = timeS !== drawn.timeS;
    const moved =
      eye.xM !== drawn.xM ||
      eye.yM !== drawn.yM ||
      eye.altM !== drawn.altM ||
      eye.yawRad !== drawn.yawRad;
    // The first frame of a pause is drawn too, which puts out a flash that was caught alight.
    const stale = this.wasFlying || view !== this.drawnView || nowMs - drawn.atMs > REFRESH_MS;
    if (flying && this.wasFlying) scale.recordFrame(wallS);
    this.wasFlying = flying;
    if (!(easing || flying || moved || stale)) return;

    this.scene.draw(eye, timeS, view, scale.pixelsPerPt);
    this.present();
    drawn.xM = eye.xM;
    drawn.yM = eye.yM;
    drawn.altM = eye.altM;
    drawn.yawRad = eye.yawRad;
    drawn.timeS = timeS;
    drawn.atMs = nowMs;
    this.drawnView = view;
  }
}
