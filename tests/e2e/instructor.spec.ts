import { expect, test } from '@playwright/test';
import { viewGeometryFor } from '../../src/components/scene/viewGeometry';
import { Flight } from '../../src/services/flight/flight';
import { LIGHT_SYSTEMS } from '../../src/services/weather/conditions';
import { centreOf, expectLit, framesPass, hud, reading, withoutView } from './support/cockpit';
import { button, tap } from './support/locators';
import { untilStored } from './support/stored';

test.beforeEach(({ page }) => withoutView(page));

const toggle = (page, name) => page.getByRole('switch', { name, exact: true });

async function slide(page, name, end) {
  const slider = page.getByRole('slider', { name, exact: true });
  await slider.hover();
  await page.mouse.down();
  const { x, y, width } = await slider.boundingBox();
  await page.mouse.move(end === 'max' ? x + width : x, y + 22, { steps: 3 });
  await page.mouse.up();
  return slider;
}

test('acceptance 8: the HUD button shows the HUD, then the H key hides it', async ({ page }) => {
  await page.goto('/fly');
  await expectLit(page, 'HUD', false);
  await button(page, 'HUD').click();
  await expect(hud(page)).toBeVisible();
  await page.keyboard.press('h');
  await expect(hud(page)).toBeHidden();

  await button(page, 'Instructor').click();
  await toggle(page, 'Head-up display').click();
  await expect(hud(page)).toBeVisible();
  await expectLit(page, 'HUD');
});

for (const size of [
  { width: 844, height: 390 },
  { width: 390, height: 844 },
]) {
  test(`the HUD is drawn on the horizon and the aiming point at ${size.width} wide`, async ({
    page,
  }) => {
    await page.setViewportSize(size);
    await page.goto('/fly?nm=1&paused=true&hud=true&windDir=327&windKt=10');
    const conditions = { windDir: 327, windKt: 10, gustKt: 0, wetRunway: false };
    const { pitchRad, yawRad } = new Flight({ conditions, start: { kind: 'final', nm: 1 } }).state;
    const { focalPt, boresightYPt } = viewGeometryFor(size);
    const horizonPt = boresightYPt + focalPt * Math.tan(pitchRad);
    await expect
      .poll(() => centreOf(page.getByTestId('hud-flight-path')))
      .toEqual({
        x: expect.closeTo(size.width / 2 - focalPt * Math.tan(yawRad), -0.3),
        y: expect.closeTo(horizonPt + (focalPt * Math.tan(Math.PI / 60)) / Math.cos(yawRad), -0.3),
      });
    expect((await centreOf(page.getByTestId('hud-horizon'))).y).toBeCloseTo(horizonPt, -0.3);
  });
}

test('the HUD calls minimums and names the modes', async ({ page }) => {
  await page.goto('/fly?nm=0.14&mode=autopilot&paused=true&hud=true');
  await expect(hud(page)).toContainText('MINIMUMS');
  await expect(hud(page)).toContainText('LOC GS');
  await expect(hud(page)).toContainText('HDG 237');
});

test('each slider reaches both ends of its range, and the storm still flies', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.goto('/fly?nm=10&mode=autopilot&hud=true');
  await button(page, 'Instructor').click();
  for (const [name, ...ends] of [
    ['Time of day', ['min', '00:00'], ['max', '23:59']],
    ['Visibility', ['max', '10 km or more'], ['min', '50 m']],
    ['Fog top', ['min', '16 ft'], ['max', '984 ft']],
    ['RVR in the fog', ['max', '2000 m'], ['min', '50 m']],
    ['Wind from', ['min', '000°'], ['max', '359°']],
    ['Wind speed', ['min', '0 kt'], ['max', '50 kt']],
    ['Gusts', ['min', '+0 kt'], ['max', '+30 kt']],
  ]) {
    for (const [end, text] of ends)
      await expect(await slide(page, name, end)).toHaveAttribute('aria-valuetext', text);
  }
  await expectLit(page, 'Day', false);
  await expect(toggle(page, 'Ground fog')).toBeChecked();

  await button(page, '5 NM').click();
  await expect.poll(() => reading(page, 'dme')).toBeLessThan(5);
  expect(await page.locator('#root').innerHTML()).not.toMatch(/NaN|Infinity/);
  expect(errors).toEqual([]);
});

test('the switches change the conditions, and a preset leaves them alone', async ({ page }) => {
  await page.goto('/fly?conditions=cat2');
  await button(page, 'Instructor').click();
  await button(page, '1').click();
  await expectLit(page, 'CAT II fog', false);
  await expect(page.getByText('RVR 350 m')).toBeHidden();
  await button(page, 'Heavy').click();
  await toggle(page, 'Wet runway').click();
  for (const failure of await page.getByRole('switch', { name: /failed$/ }).all())
    await failure.click();
  await button(page, 'Night').click();
  await untilStored(page, '"timeOfDay":1320');
  await untilStored(page, '"rain":3,"wetRunway":true');
  await untilStored(page, JSON.stringify(LIGHT_SYSTEMS));
});

test('Settings: metric units reach the cockpit, and the HUD default holds at the next launch', async ({
  page,
}) => {
  await page.goto('/settings');
  await button(page, 'Metric').click();
  await toggle(page, 'Start with the HUD on').click();
  await untilStored(page, '"hudDefault":true');
  await page.goto('/fly');
  await expect(hud(page)).toBeVisible();
  await expect(page.getByTestId('airspeed')).toHaveText('172');
  await expect(page.getByTestId('dme')).toHaveText('5.6 km');
});

test('the H key does nothing on another screen, and About has its notices', async ({ page }) => {
  await page.goto('/fly');
  await tap(page, 'Menu', 'Settings', 'About');
  await expect(page.getByText('The real runway 24R at Montreal-Trudeau is CAT I')).toBeVisible();
  await expect(page.getByText('engineering estimates, not certified data')).toBeVisible();
  await expect(page.getByText(/^In use: /)).toBeVisible();
  await page.keyboard.press('h');
  await framesPass(page);
  await expect(page.locator('[aria-label="Head-up display"]')).toHaveCount(0);
});
