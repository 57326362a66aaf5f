import { expect, test } from '@playwright/test';
import { airfieldLights, EDGE_SPACING_M } from '../../src/services/airport/lights';
import { DEFAULT_CONDITIONS, LIGHT_SYSTEMS, PRESETS } from '../../src/services/weather/conditions';
import { eyeOnFinal, eyeOnRunway, LANDSCAPE } from '../../tools/gallery/shot';
import { openStage } from '../../tools/gallery/stage';
import { lampColor, largestDifference, project, readPicture } from './support/picture';

const LIGHTS = airfieldLights();
const PIXELS_PER_PT = 2;
/** A light counts as seen once it stands this many levels out of its background. */
const SEEN_LEVELS = 8;
const AT_200_FT = eyeOnFinal(-872);
const AT_100_FT = eyeOnFinal(-291);
const AT_1_NM = eyeOnFinal(-1852);
const NIGHT_FOG = { ...PRESETS.cat2, timeOfDay: PRESETS.night.timeOfDay };

const only = (...kept) => ({
  failedLights: LIGHT_SYSTEMS.filter((system) => !kept.includes(system)),
});
const lightsOf = (...systems) => LIGHTS.filter(({ system }) => systems.includes(system));
const meanLevel = ({ data }) => data.reduce((sum, level) => sum + level, 0) / data.length;

for (const backend of ['webgpu', 'webgl2']) {
  test.describe(`the view on ${backend}`, () => {
    let stage;
    test.beforeAll(async () => {
      stage = await openStage(backend);
    });
    test.afterAll(() => stage.close());

    const draw = (eye, conditions, frame = {}) =>
      stage.draw({
        eye,
        conditions: { ...DEFAULT_CONDITIONS, ...conditions },
        view: LANDSCAPE,
        pixelsPerPt: PIXELS_PER_PT,
        fromS: 0,
        toS: 0,
        ...frame,
      });
    const look = async (...shot) => readPicture((await draw(...shot)).png, PIXELS_PER_PT);
    const standout = (picture, eye, light) => picture.standoutAt(project(light, eye, LANDSCAPE));
    const seenAmong = (picture, eye, lights) =>
      lights.filter((light) => light.xM > eye.xM && standout(picture, eye, light) > SEEN_LEVELS);
    const farthestXM = (lights) => Math.max(...lights.map(({ xM }) => xM));

    for (const time of ['day', 'night']) {
      test(`the last edge light seen by ${time} is within one spacing of the RVR`, async () => {
        for (const rvrM of [200, 350, 800]) {
          const eye = eyeOnRunway(400);
          const fog = { groundFog: true, rvrM, lightStep: 5, ...only('edge') };
          const picture = await look(eye, { ...PRESETS[time], ...fog });
          const edge = lightsOf('edge').filter(({ yM }) => Math.abs(yM) < 40);
          const rangeM = farthestXM(seenAmong(picture, eye, edge)) - eye.xM;
          expect(Math.abs(rangeM - rvrM), `${rangeM} m for RVR ${rvrM}`).toBeLessThanOrEqual(
            EDGE_SPACING_M,
          );
        }
      });
    }

    test('CAT II shows a few barrettes at 200 ft, and the threshold but no PAPI at 100 ft', async () => {
      const steady = LIGHTS.filter(({ system }) => system !== 'flashers');
      const high = seenAmong(await look(AT_200_FT, PRESETS.cat2), AT_200_FT, steady);
      expect(Math.abs(farthestXM(high) + 500)).toBeLessThanOrEqual(40);

      const low = seenAmong(await look(AT_100_FT, PRESETS.cat2), AT_100_FT, steady);
      expect(farthestXM(low)).toBeGreaterThanOrEqual(0);
      expect(farthestXM(low)).toBeLessThanOrEqual(90);
      expect(low.map(({ system }) => system)).not.toContain('papi');
    });

    test('the PAPI shows four distinct lamps at 1 NM, in the colours of five angles', async () => {
      const expected = { 2: 'RRRR', 2.65: 'RRRW', 3: 'RRWW', 3.35: 'RWWW', 4: 'WWWW' };
      for (const time of ['day', 'night']) {
        for (const [angleDeg, colors] of Object.entries(expected)) {
          const eye = eyeOnFinal(-1852, Number(angleDeg));
          const picture = await look(eye, PRESETS[time]);
          const units = lightsOf('papi').map((unit) => project(unit, eye, LANDSCAPE));
          expect(units.map(({ xPt, yPt }) => lampColor(picture.rgbAt(xPt, yPt))).join('')).toBe(
            colors,
          );
          units.slice(1).forEach(({ xPt, yPt }, i) => {
            const redAt = (atPt) => picture.rgbAt(atPt, yPt)[0];
            const dimmerLamp = Math.min(redAt(xPt), redAt(units[i].xPt));
            expect(redAt((xPt + units[i].xPt) / 2)).toBeLessThan(dimmerLamp - 30);
          });
        }
      }
    });

    test('at 5 NM the PAPI units are spread 3 pt apart, in their true colours', async () => {
      const eye = eyeOnFinal(-9260);
      const picture = await look(eye, { ...PRESETS.night, lightStep: 5 });
      const [inner] = lightsOf('papi');
      const edge = project({ ...inner, yM: -30.5 }, eye, LANDSCAPE);
      const colors = [5, 8, 11, 14].map((outPt) =>
        lampColor(picture.rgbAt(edge.xPt - outPt, edge.yPt)),
      );
      expect(colors.join('')).toBe('RRWW');
    });

    test('lights hidden by fog add nothing, so no sprite shows as a square', async () => {
      for (const fog of [PRESETS.cat2, NIGHT_FOG]) {
        const [lit, dark] = [await look(AT_1_NM, fog), await look(AT_1_NM, { ...fog, ...only() })];
        expect(largestDifference(lit, dark)).toBe(0);
      }
    });

    test('CAT II fog shows no horizon and no bands', async () => {
      for (const eye of [eyeOnFinal(-9260), AT_1_NM, AT_200_FT]) {
        const picture = await look(eye, PRESETS.cat2);
        const rows = Array.from(
          { length: LANDSCAPE.heightPt },
          (_, yPt) =>
            Array.from({ length: 100 }, (__, xPt) => picture.greyAt(xPt, yPt)).reduce(
              (a, b) => a + b,
            ) / 100,
        );
        const steps = rows.slice(1).map((grey, i) => Math.abs(grey - rows[i]));
        expect(Math.max(...steps)).toBeLessThan(0.6);
      }
    });

    test('a shallow layer is seen from above, under a clear sky', async () => {
      const picture = await look(AT_1_NM, { ...PRESETS.day, groundFog: true, fogTopM: 30 });
      const [skyRed, , skyBlue] = picture.rgbAt(800, 60);
      const [fogRed, , fogBlue] = picture.rgbAt(800, 250);
      expect(skyBlue - skyRed).toBeGreaterThan(40);
      expect(Math.abs(fogBlue - fogRed)).toBeLessThan(20);
      expect(fogRed).toBeGreaterThan(150);
    });

    test('each flasher fires once a cycle, in order, at any frame rate', async () => {
      const eye = eyeOnFinal(-1200);
      const flashers = lightsOf('flashers');
      const conditions = { ...PRESETS.day, visibilityM: 5000, ...only('flashers') };
      // Magnified, so that neighbours stand clear of each other.
      const view = { ...LANDSCAPE, focalPt: 2500, boresightYPt: -230 };
      const dark = await look(eye, conditions, { view });
      const gain = (picture, place) => picture.standoutAt(place) - dark.standoutAt(place);
      for (const frameS of [0.07, 0.125]) {
        const order = [];
        for (let fromS = 0.995; fromS + frameS < 1.496; fromS += frameS) {
          const picture = await look(eye, conditions, { view, fromS, toS: fromS + frameS });
          const lit = flashers.filter((lamp) => gain(picture, project(lamp, eye, view)) > 12);
          order.push(...lit.map(({ xM }) => xM).sort((a, b) => a - b));
        }
        expect(order).toEqual(flashers.map(({ xM }) => xM).sort((a, b) => a - b));
      }
    });

    test('a runway 10 NM away does not shimmer as it crosses pixels', async () => {
      const totals = [];
      for (const shiftPx of [0, 0.25, 0.5, 0.75]) {
        const eye = {
          ...eyeOnFinal(-18_520),
          yawRad: shiftPx / (PIXELS_PER_PT * LANDSCAPE.focalPt),
        };
        const lit = await look(eye, { ...PRESETS.night, ...only('approach') });
        const dark = await look(eye, { ...PRESETS.night, ...only() });
        totals.push(
          lit.data.reduce((sum, level, i) => sum + level ** 2.2 - dark.data[i] ** 2.2, 0),
        );
      }
      expect(Math.min(...totals)).toBeGreaterThan(0.9 * Math.max(...totals));
    });

    test('each failure switch puts out its own system, and each step dims the lights', async () => {
      const night = { ...PRESETS.night, lightStep: 4 };
      const wholeCycle = { fromS: 1, toS: 1.5 };
      const eye = eyeOnFinal(-1000);
      const dark = await look(eye, { ...night, ...only() }, wholeCycle);
      for (const system of LIGHT_SYSTEMS) {
        const lit = await look(eye, { ...night, ...only(system) }, wholeCycle);
        expect(largestDifference(lit, dark), system).toBeGreaterThan(60);
      }
      const levels = [];
      for (const lightStep of [1, 2, 3, 4, 5])
        levels.push(meanLevel(await look(eye, { ...night, lightStep })));
      levels.slice(1).forEach((level, i) => expect(level).toBeGreaterThan(levels[i]));
    });

    test('time, visibility, rain and a wet runway each change the picture', async () => {
      const eye = eyeOnRunway(100);
      const [day, dusk, night] = [
        await look(eye, PRESETS.day),
        await look(eye, PRESETS.dusk),
        await look(eye, PRESETS.night),
      ];
      expect(meanLevel(day)).toBeGreaterThan(meanLevel(dusk) + 20);
      expect(meanLevel(dusk)).toBeGreaterThan(meanLevel(night) + 20);
      const [glowRed, , glowBlue] = dusk.rgbAt(780, 115);
      expect(glowRed).toBeGreaterThan(glowBlue + 60);

      const hazy = await look(eye, { ...PRESETS.day, visibilityM: 300 });
      const skyOverGrass = ({ greyAt }) => Math.abs(greyAt(560, 130) - greyAt(560, 143));
      expect(skyOverGrass(hazy)).toBeLessThan(4);
      expect(skyOverGrass(day)).toBeGreaterThan(30);

      const wet = await look(eye, { ...PRESETS.day, wetRunway: true });
      expect(wet.greyAt(600, 325)).toBeLessThan(day.greyAt(600, 325) - 5);

      const drops = async (rain) => {
        const [before, after] = [
          await look(eye, { ...PRESETS.day, ...only(), rain }, { fromS: 1, toS: 1.02 }),
          await look(eye, { ...PRESETS.day, ...only(), rain }, { fromS: 2, toS: 2.02 }),
        ];
        return before.data.filter((level, i) => Math.abs(level - after.data[i]) > 4).length;
      };
      const counts = [await drops(0), await drops(1), await drops(3)];
      expect(counts[0]).toBe(0);
      expect(counts[1]).toBeGreaterThan(1000);
      expect(counts[2]).toBeGreaterThan(1.5 * counts[1]);
    });

    test('the landing light shows on the pavement and in night fog', async () => {
      const pavement = await look(eyeOnRunway(1500), { ...PRESETS.night, ...only() });
      expect(pavement.greyAt(450, 175)).toBeGreaterThan(pavement.greyAt(820, 175) + 25);
      const fog = await look(AT_1_NM, { ...NIGHT_FOG, fogTopM: 200 });
      expect(fog.greyAt(422, 170)).toBeGreaterThan(fog.greyAt(20, 170) + 15);
    });

    test('a frame stays within 30 draw calls and 250,000 triangles', async () => {
      const { drawCalls, triangles } = await draw(eyeOnFinal(-18_520), {
        ...PRESETS.night,
        rain: 3,
      });
      expect(drawCalls).toBeLessThanOrEqual(30);
      expect(triangles).toBeLessThanOrEqual(250_000);
    });
  });
}
