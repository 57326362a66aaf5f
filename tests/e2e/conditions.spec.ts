import { expect, test } from '@playwright/test';
import { viewGeometryFor } from '../../src/components/scene/viewGeometry';
import { chromiumOptions } from '../../tools/chromium';
import { installProbe } from '../../tools/probe';
import { withoutView } from './support/cockpit';
import { lampColor, readPicture } from './support/picture';
import { button, tap } from './support/locators';

const VIEW = viewGeometryFor({ width: 844, height: 390 });
const CENTRE_PT = VIEW.widthPt / 2;

const screenshot = async (page) => readPicture(await page.screenshot());
const range = (from, to) => Array.from({ length: Math.floor(to - from) }, (_, i) => from + i);

async function openFly(page, query) {
  await page.goto(`/fly?paused=true&hud=false&${query}`);
  await expect(page.getByRole('img', { name: 'View from the cockpit' })).toHaveAttribute(
    'aria-busy',
    'false',
  );
}

/** The brightest point of each barrette up the middle of the view, nearest first. */
function barretteLevels(picture) {
  const levels = range(VIEW.boresightYPt, VIEW.heightPt - 2)
    .reverse()
    .map(
      (yPt) =>
        Math.max(...range(CENTRE_PT - 1, CENTRE_PT + 1).map((xPt) => picture.greyAt(xPt, yPt))) -
        picture.greyAt(330, yPt),
    );
  return levels.filter(
    (level, i) =>
      level > levels[i - 2] + 5 &&
      level > levels[i + 2] + 5 &&
      level >= levels[i - 1] &&
      level > levels[i + 1],
  );
}

test('acceptance 6: CAT II fog reads RVR 350 m, and the approach lights dim with distance', async ({
  page,
}) => {
  await openFly(page, 'nm=0.43&conditions=day');
  await button(page, 'CAT II fog').click();
  await expect(page.getByText('RVR 350 m', { exact: true })).toBeVisible();
  await expect(async () => {
    const levels = barretteLevels(await screenshot(page));
    expect(levels.length).toBeGreaterThanOrEqual(4);
    expect(levels.length).toBeLessThanOrEqual(8);
    expect(levels.at(-1)).toBeLessThan(levels[0] / 2);
  }).toPass({ timeout: 60_000 });
});

test('acceptance 7: on autopilot 1° below the glide path, the PAPI shows four red lights', async ({
  page,
}) => {
  await openFly(page, 'nm=0.6&belowDeg=1&mode=autopilot&conditions=night');
  await expect(button(page, 'Autopilot')).toHaveAttribute('aria-selected', 'true');
  const ptPerM = VIEW.focalPt / (0.6 * 1852 + 291);
  await expect(async () => {
    const picture = await screenshot(page);
    const rows = range(VIEW.boresightYPt, VIEW.heightPt).map((yPt) =>
      [45.5, 54.5, 63.5, 72.5]
        .map((leftM) => lampColor(picture.rgbAt(CENTRE_PT - leftM * ptPerM, yPt)))
        .join(''),
    );
    expect(rows).toContain('RRRR');
  }).toPass({ timeout: 60_000 });
});

for (const backend of ['webgpu', 'webgl2']) {
  test(`a switch on ${backend} builds and uploads nothing, and rapid taps end on the last`, async ({
    playwright,
    baseURL,
    viewport,
  }) => {
    const browser = await playwright.chromium.launch(chromiumOptions(backend));
    const page = await browser.newPage({ baseURL, viewport });
    await page.addInitScript(installProbe);
    await openFly(page, 'nm=1&conditions=day');
    const skyLevel = async () => (await screenshot(page)).greyAt(CENTRE_PT, 20);
    await expect.poll(skyLevel, { timeout: 90_000 }).toBeGreaterThan(120);
    const gpuWork = () => page.evaluate(() => [probe.gpuCreated, probe.textureUploads]);
    const before = await gpuWork();
    expect(Math.min(...before)).toBeGreaterThan(0);

    await tap(page, 'CAT II fog', 'Dusk', 'Day', 'Night');
    await expect.poll(skyLevel, { timeout: 90_000 }).toBeLessThan(30);
    expect(await gpuWork()).toEqual(before);
    await browser.close();
  });
}

test('a device without a GPU is told so, and keeps its instruments', async ({ page }) => {
  await withoutView(page);
  await page.goto('/fly');
  await expect(page.getByText('This device has no WebGPU')).toBeVisible();
  await button(page, 'Demo').click();
  await expect(button(page, 'Demo')).toHaveAttribute('aria-selected', 'true');
});
