import { expect, test } from '@playwright/test';
import { buyPro } from './support/pro';
import { button } from './support/locators';

const RIGHT_STICK_X = 2;
const SELECT = 8;

/** Chromium has no virtual pad, so one stands behind `navigator.getGamepads`. */
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    let pad = null;
    let onRead = () => {};
    navigator.getGamepads = () => (onRead(), [pad, null, null, null]);
    window.setPad = (state) => {
      pad = state && {
        id: 'Test pad',
        mapping: 'standard',
        timestamp: (pad?.timestamp ?? 0) + 1,
        axes: Object.assign([0, 0, 0, 0], state.axes),
        buttons: Array.from({ length: 17 }, (_, i) => ({ value: Number(state.held === i) })),
      };
    };
    window.padRead = () => new Promise((resolve) => (onRead = resolve));
  }),
);

const setPad = (page, state) =>
  page.evaluate((next) => (window.setPad(next), window.padRead()), state);

async function press(page, held) {
  await setPad(page, { held });
  await setPad(page, {});
}

test('a pad shows its live axes, and a mapping made by moving it is saved', async ({ page }) => {
  await buyPro(page);
  await page.goto('/settings/controllers');
  await expect(page.getByText('No controller is connected')).toBeVisible();
  await setPad(page, { axes: [0.5] });
  await expect(page.getByRole('group', { name: 'Test pad' })).toContainText('Left stick X50 %');

  await button(page, 'Roll').click();
  await button(page, 'Assign').click();
  await expect(page.getByText('Move a stick to the right.')).toBeVisible();
  await setPad(page, { axes: { 0: 0.5, [RIGHT_STICK_X]: -1 } });
  await expect(page.getByRole('switch', { name: 'Invert' })).toBeChecked();

  await page.waitForTimeout(1500);
  await page.reload();
  await expect(button(page, 'Roll')).toContainText('Right stick X, inverted');
  await expect(button(page, 'Rudder')).toContainText('Not assigned');
});

test('a pad connected in mid-flight restarts nothing, and works the HUD and the stick', async ({
  page,
}) => {
  await buyPro(page);
  await page.goto('/fly?nm=5&mode=autopilot&hud=false');
  await expect(button(page, 'Autopilot')).toHaveAttribute('aria-selected', 'true');

  await setPad(page, {});
  await press(page, SELECT);
  await expect(button(page, 'HUD')).toHaveAttribute('aria-selected', 'true');
  await expect(button(page, 'Autopilot')).toHaveAttribute('aria-selected', 'true');

  await setPad(page, { axes: [0.8] });
  await expect(button(page, 'Hand-fly')).toHaveAttribute('aria-selected', 'true');
});

test('without Pro, a pad does nothing', async ({ page }) => {
  await page.goto('/fly?nm=5&mode=autopilot&hud=false');
  await expect(button(page, 'Autopilot')).toHaveAttribute('aria-selected', 'true');
  await page.evaluate((held) => window.setPad({ held, axes: [1] }), SELECT);
  await page.waitForTimeout(2000);
  await expect(button(page, 'HUD')).toHaveAttribute('aria-selected', 'false');
  await expect(button(page, 'Autopilot')).toHaveAttribute('aria-selected', 'true');
});
