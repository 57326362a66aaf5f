import fc from 'fast-check';
import { PerspectiveCamera, Vector3 } from 'three/webgpu';
import { describe, expect, test } from 'vitest';
import { elevationYPt, project } from '../../../src/components/hud/projection';
import { NO_INSETS } from '../../../src/components/instruments/panelLayout';
import { placeCamera } from '../../../src/components/scene/eyeCamera';
import { viewGeometryFor } from '../../../src/components/scene/viewGeometry';
import { airfieldElevationM, GLIDE_PATH_ORIGIN_X_M } from '../../../src/services/airport/runway';
import { deg, wind } from '../../support/flying';
import { openCockpit } from './support';

const WINDOWS = [
  [844, 390, NO_INSETS],
  [844, 390, { top: 0, left: 47, right: 47, bottom: 21 }],
  [667, 375, NO_INSETS],
  [1180, 820, NO_INSETS],
  [390, 844, { top: 47, left: 0, right: 0, bottom: 34 }],
  [360, 640, NO_INSETS],
  [820, 1180, NO_INSETS],
];

/** Where the scene's own camera draws a point, from the boresight. */
function drawnAt(view, eye, xM, yM, altM) {
  const camera = new PerspectiveCamera();
  placeCamera(camera, eye, view);
  const { x, y } = new Vector3(yM, altM, -xM).project(camera);
  return { xPt: (x * view.widthPt) / 2, yPt: ((1 - y) * view.heightPt) / 2 - view.boresightYPt };
}

describe.each(WINDOWS)('in a window of %d by %d', (width, height, insets) => {
  const view = viewGeometryFor({ width, height }, insets);

  test('the glareshield cuts the view 15° below the horizon on approach', () => {
    const { pitchRad } = openCockpit().session.flight.state;
    const cutRad = Math.atan((view.heightPt - view.boresightYPt) / view.focalPt) - pitchRad;
    expect(deg(cutRad)).toBeCloseTo(15, 0);
    expect(view.boresightYPt).toBeGreaterThanOrEqual(insets.top + 44);
  });

  test('the field is 60° wide in landscape', () => {
    const fieldDeg = 2 * deg(Math.atan(width / 2 / view.focalPt));
    expect(fieldDeg).toBeCloseTo(width > height ? 60 : 42, 1);
  });

  test("the HUD's horizon lies on the scene's at any attitude", () => {
    const angle = (mostRad) => fc.double({ min: -mostRad, max: mostRad, noNaN: true });
    fc.assert(
      fc.property(
        angle(3.1),
        angle(0.6),
        angle(3.1),
        angle(0.5),
        (rollRad, pitchRad, yawRad, asideRad) => {
          const eye = { xM: 0, yM: 0, altM: 300, rollRad, pitchRad, yawRad };
          const bearingRad = yawRad + asideRad;
          const far = drawnAt(
            view,
            eye,
            1e5 * Math.cos(bearingRad),
            1e5 * Math.sin(bearingRad),
            300,
          );
          // The ladder is turned against the bank, so this is the point's depth in the ladder's frame.
          const depthPt = far.xPt * Math.sin(rollRad) + far.yPt * Math.cos(rollRad);
          expect(elevationYPt(view.focalPt, pitchRad, 0)).toBeCloseTo(depthPt, 3);
          expect(project(view.focalPt, eye, bearingRad, 0)).toEqual({
            xPt: expect.closeTo(far.xPt, 3),
            yPt: expect.closeTo(far.yPt, 3),
          });
        },
      ),
      { seed: 1 },
    );
  });

  test.each([0, 15, -15])(
    'the flight path vector is on the aiming point in a %d kt crosswind',
    (crossKt) => {
      const { session, play } = openCockpit(wind(5, crossKt));
      session.chooseMode('demo');
      play(60);
      const { readings } = session.feed;
      const vector = project(view.focalPt, readings, readings.trackRad, readings.pathRad);
      const aimXM = GLIDE_PATH_ORIGIN_X_M;
      const aim = drawnAt(view, session.flight.eyePose(), aimXM, 0, airfieldElevationM(aimXM));
      expect(
        deg(Math.hypot(vector.xPt - aim.xPt, vector.yPt - aim.yPt) / view.focalPt),
      ).toBeLessThan(0.15);
      expect(Math.abs(aim.xPt)).toBeLessThan(width / 2 - 20);
    },
  );
});
