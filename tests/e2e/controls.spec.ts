import { expect, test } from '@playwright/test';
import { centreOf, expectLit, pad, reading, withoutView } from './support/cockpit';
import { button } from './support/locators';

test.beforeEach(({ page }) => withoutView(page));

async function knobOffset(page, name, knob) {
  const [well, at] = [await centreOf(pad(page, name)), await centreOf(page.getByTestId(knob))];
  return { x: at.x - well.x, y: at.y - well.y };
}

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('stick, rudder, throttle and a key all work at once', async ({ page }) => {
    await page.goto('/fly?nm=10&mode=autopilot');
    const browser = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
      browser.send('Input.dispatchTouchEvent', { type, touchPoints });
    const fingers = [];
    for (const name of ['Stick', 'Rudder', 'Left throttle']) {
      fingers.push({ id: fingers.length, ...(await centreOf(pad(page, name))) });
      await touch('touchStart', fingers);
    }
    const [stick, rudder, throttle] = fingers;
    stick.x += 14;
    stick.y += 10;
    rudder.x -= 20;
    throttle.y -= 80;
    await touch('touchMove', fingers);

    const expectHeld = async () => {
      await expect
        .poll(() => knobOffset(page, 'Stick', 'stick-knob'))
        .toEqual({ x: expect.closeTo(13, -0.7), y: expect.closeTo(9, -0.7) });
      await expect
        .poll(async () => (await knobOffset(page, 'Rudder', 'rudder-knob')).x)
        .toBeLessThan(-17);
    };
    await expectHeld();
    await expectLit(page, 'Hand-fly');
    throttle.y -= 1;
    await touch('touchMove', fingers);
    await expect(page.getByTestId('throttleRight')).toHaveText('100%');

    const fourth = { id: 3, ...(await centreOf(button(page, 'Gear'))) };
    await touch('touchStart', [...fingers, fourth]);
    await touch('touchEnd', [fourth]);
    await expectLit(page, 'Gear', false);
    await expectHeld();

    await touch('touchEnd', []);
    await expect
      .poll(async () => Math.abs((await knobOffset(page, 'Stick', 'stick-knob')).x))
      .toBeLessThan(1);
    await expect(page.getByTestId('throttleLeft')).toHaveText('100%');
  });
});

test('with a mouse: unlinked throttles, flaps, trim and brakes', async ({ page }) => {
  await page.goto('/fly?nm=10&mode=hand');
  await pad(page, 'Left throttle').click({ position: { x: 22, y: 4 } });
  await expect(page.getByTestId('throttleRight')).toHaveText('100%');
  await button(page, 'Link throttles').click();
  await pad(page, 'Right throttle').click({ position: { x: 22, y: 68 } });
  await expect(page.getByTestId('throttleRight')).toHaveText('50%');
  await expect(page.getByTestId('throttleLeft')).toHaveText('100%');

  await pad(page, 'Flaps').click();
  await expect(page.getByTestId('flaps')).toHaveText('15°');
  await button(page, 'Brakes').click();
  await expectLit(page, 'Brakes');

  const before = await centreOf(page.getByTestId('trim-mark'));
  const wheel = await centreOf(pad(page, 'Trim'));
  await page.mouse.move(wheel.x, wheel.y);
  await page.mouse.down();
  await page.mouse.move(wheel.x, wheel.y + 80, { steps: 4 });
  await page.mouse.up();
  await expect
    .poll(async () => (await centreOf(page.getByTestId('trim-mark'))).y - before.y)
    .toBeCloseTo(5, 0);
});

test('pulling the stick climbs', async ({ page }) => {
  await page.goto('/fly?nm=5&mode=hand');
  await pad(page, 'Stick').hover({ position: { x: 68, y: 110 } });
  await page.mouse.down();
  await expect.poll(() => reading(page, 'climb')).toBeGreaterThan(0);
});

test('the levers follow the autopilot', async ({ page }) => {
  await page.goto('/fly?nm=0&mode=autopilot');
  await expect(page.getByTestId('throttleLeft')).toHaveText('0%');
  await expectLit(page, 'Brakes');
});

test('the keys answer a keyboard', async ({ page }) => {
  await page.goto('/fly');
  await button(page, 'Night').press('Enter');
  await expectLit(page, 'Night');
});
