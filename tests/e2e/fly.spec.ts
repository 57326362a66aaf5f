import { expect, test } from '@playwright/test';
import { installProbe } from '../../tools/probe';
import { centreOf, expectLit, framesPass, pad, reading, withoutView } from './support/cockpit';
import { button, tap } from './support/locators';
import { untilStored } from './support/stored';

test('a newcomer is pointed to Demo, which sets the view moving', async ({ page }) => {
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  await page.setViewportSize({ width: 640, height: 360 });
  await page.goto('/');
  await expect(page.getByText('Tap Demo to watch a landing')).toBeVisible();
  const view = page.getByRole('img', { name: 'View from the cockpit' });
  await expect(view).toHaveAttribute('aria-busy', 'false', { timeout: 120_000 });
  await expect(view).toHaveText('');
  const runway = () => page.screenshot({ clip: { x: 220, y: 110, width: 200, height: 120 } });
  const before = await runway();
  await button(page, 'Demo').click();
  await expect(page.getByTestId('dme')).toHaveText(/^2/, { timeout: 90_000 });
  expect((await runway()).equals(before)).toBe(false);
  expect(errors).toEqual([]);
});

test.describe('on instruments alone', () => {
  test.beforeEach(({ page }) => withoutView(page));

  test('Demo flies the ILS in fog to the landing card, and Retry flies it again', async ({
    page,
  }) => {
    await page.addInitScript(() => {
      const request = requestAnimationFrame;
      window.requestAnimationFrame = (callback) => request((nowMs) => callback(5 * nowMs));
    });
    await page.goto('/');
    await button(page, 'CAT II fog').click();
    await expect(page.getByText('RVR 350 m')).toBeVisible();
    await button(page, 'Demo').click();
    const card = page.getByRole('dialog', { name: 'Landing summary' });
    await expect(card).toContainText('Landed on 24R', { timeout: 180_000 });
    await expect(card).toContainText(
      /Sink rate\d+ fpm.*threshold\d+ ft past.*offset.*height\d+ ftBounces0/,
    );
    await expect(page.getByTestId('autopilot-modes')).toContainText('ROLLOUT');
    await button(page, 'Retry').click();
    await expect(card).toBeHidden();
    await expectLit(page, 'Demo');
  });

  test('a crash is named, and Home opens the menu over a fresh start', async ({ page }) => {
    await page.goto('/fly?nm=0.3&mode=hand');
    await pad(page, 'Stick').hover({ position: { x: 68, y: 4 } });
    await page.mouse.down();
    await expect(page.getByRole('heading', { name: 'Crash' })).toBeVisible();
    await page.mouse.up();
    await button(page, 'Home').click();
    await expect(button(page, 'Settings')).toBeInViewport();
    await expect(page.getByTestId('dme')).toHaveText('3.0 NM');
  });

  test('the last of rapid taps wins, disturbs nothing and survives a restart', async ({ page }) => {
    await page.goto('/fly?nm=2&paused=true');
    await tap(page, 'Night', 'CAT II fog', 'Day', 'Dusk');
    await expectLit(page, 'Dusk');
    await expectLit(page, 'Day', false);
    await expect(page.getByTestId('dme')).toHaveText('2.0 NM');
    await untilStored(page, '"timeOfDay":1005');
    await page.reload();
    await expectLit(page, 'Dusk');
  });

  test('leaving for another screen pauses, and the link is not followed again', async ({
    page,
  }) => {
    await page.goto('/fly?nm=5&mode=autopilot');
    await expect(page.getByTestId('dme')).toHaveText(/^4/);
    await tap(page, 'Menu', 'Settings');
    const altitude = await page.getByTestId('altitude').textContent();
    await page.getByRole('button', { name: 'Menu' }).click();
    await button(page, 'Fly').click();
    await expectLit(page, 'Pause');
    await framesPass(page, 120);
    await expect(page.getByTestId('altitude')).toHaveText(altitude);
    expect(await reading(page, 'dme')).toBeLessThan(5);
  });

  test('going to the background pauses', async ({ page }) => {
    await page.goto('/fly?mode=autopilot');
    await expectLit(page, 'Pause', false);
    await page.evaluate(() => {
      Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
      document.dispatchEvent(new Event('visibilitychange'));
    });
    await expectLit(page, 'Pause');
  });

  test('below the path, the glideslope needle is high and the autopilot holds height', async ({
    page,
  }) => {
    await page.goto('/fly?nm=4&belowDeg=1&mode=autopilot');
    await expect(page.getByTestId('autopilot-modes')).toHaveText('SPEED LOC ALT');
    const dial = await centreOf(page.getByRole('img', { name: 'ILS and heading' }));
    await expect
      .poll(async () => (await centreOf(page.getByTestId('glideslope'))).y)
      .toBeLessThan(dial.y - 20);
  });

  test('a bad link says what is wrong and changes nothing', async ({ page }) => {
    await page.goto('/fly?conditions=night&windKt=900');
    await expect(page.getByRole('alert')).toContainText('windKt');
    await expectLit(page, 'Day');
  });

  test('frames cause no React render', async ({ page }) => {
    await page.addInitScript(installProbe);
    await page.goto('/fly?nm=5&mode=autopilot&hud=true');
    await expect(page.getByTestId('dme')).toHaveText(/^4/);
    const [commits, altitude] = [
      await page.evaluate('probe.reactCommits'),
      await reading(page, 'altitude'),
    ];
    await expect.poll(() => reading(page, 'altitude')).toBeLessThan(altitude - 10);
    expect(commits).toBeGreaterThan(0);
    expect(await page.evaluate('probe.reactCommits')).toBe(commits);
  });

  const NAMES = [
    'Menu',
    'Demo',
    'Autopilot',
    'Hand-fly',
    'Pause',
    'Aircraft',
    'Day',
    'Dusk',
    'Night',
    'CAT II fog',
    'HUD',
    'Instructor',
    'Gear',
    'Brakes',
    'Link throttles',
  ];
  const PADS = ['Stick', 'Rudder', 'Left throttle', 'Right throttle', 'Flaps', 'Trim'];

  for (const [width, height, top, side, bottom] of [
    [844, 390, 0, 47, 21],
    [390, 844, 47, 0, 34],
    [667, 375, 0, 0, 0],
    [640, 360, 0, 0, 0],
    [568, 320, 0, 0, 0],
    [360, 640, 24, 0, 0],
    [1180, 820, 24, 0, 20],
    [820, 1180, 24, 0, 20],
  ]) {
    test(`at ${width} by ${height}, every control is 44 pt, apart and in the safe area`, async ({
      page,
    }) => {
      await page.setViewportSize({ width, height });
      const browser = await page.context().newCDPSession(page);
      await browser.send('Emulation.setSafeAreaInsetsOverride', {
        insets: { top, left: side, right: side, bottom },
      });
      await page.goto('/fly');
      await expect
        .poll(async () => (await button(page, 'Menu').boundingBox()).x)
        .toBeGreaterThan(side);
      const controls = [
        ...NAMES.map((name) => button(page, name)),
        ...PADS.map((name) => pad(page, name)),
      ];
      const boxes = await Promise.all(controls.map((control) => control.boundingBox()));
      boxes.forEach((box, i) => {
        const name = [...NAMES, ...PADS][i];
        expect(Math.min(box.width, box.height), name).toBeGreaterThanOrEqual(44);
        const margins = [
          box.x - side,
          box.y - top,
          width - side - box.x - box.width,
          height - bottom - box.y - box.height,
        ];
        expect(Math.min(...margins), name).toBeGreaterThanOrEqual(0);
        const overlaps = (other) =>
          Math.abs(2 * (box.x - other.x) + box.width - other.width) < box.width + other.width - 1 &&
          Math.abs(2 * (box.y - other.y) + box.height - other.height) <
            box.height + other.height - 1;
        expect(boxes.filter(overlaps), name).toEqual([box]);
      });
    });
  }
});
