import { expect, test } from '@playwright/test';
import { button } from './support/locators';

test.use({ viewport: { width: 390, height: 844 } });

const savedRuns = (page) => page.getByRole('button', { name: /^(?!Delete).* run(: \w+)?$/ });

async function run(page, scenario, aircraft?) {
  await button(page, scenario).click();
  if (aircraft) {
    await button(page, 'Aircraft').click();
    await button(page, aircraft).click();
  }
  await button(page, 'Run').click();
}

test('acceptance 12: offline, stall entry at ×10 is plotted and saved', async ({
  page,
  context,
}) => {
  await page.goto('/labs');
  await expect(button(page, 'Scenarios')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Scenarios').click();
  await expect(page.getByText('×10', { exact: true })).toBeVisible();
  await run(page, 'Stall entry');

  await expect(page.getByText('Stall speed at 1 g')).toBeVisible();
  await expect(page.getByText(/^7\d kt$/).first()).toBeVisible();
  await expect(page.getByText(/engineering estimates/).filter({ visible: true })).toBeVisible();
  for (const name of ['Altitude', 'Airspeed', 'Angle of attack', 'Load factor']) {
    const line = page.getByRole('img', { name, exact: true }).locator('path').last();
    await expect(line).toHaveAttribute('d', /(L[^L]+){200}/);
  }
  await button(page, 'Back').click();
  await expect(savedRuns(page)).toHaveCount(1);

  await context.setOffline(false);
  await page.reload();
  await expect(savedRuns(page)).toContainText('Light twin · ×10');
  await button(page, 'Delete Stall entry run').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No runs yet')).toBeVisible();
});

test('a stopped run is not saved, and the climb challenge gives its verdict', async ({ page }) => {
  await page.goto('/labs/scenarios');
  await run(page, 'Climb challenge');
  await expect(page.getByRole('img', { name: 'Altitude' })).toBeVisible();
  await button(page, 'Stop').click();
  await expect(page.getByText('No runs yet')).toBeVisible();

  await button(page, 'Run').click();
  await expect(page.getByText('Passed', { exact: true })).toBeVisible({ timeout: 120_000 });
  await button(page, 'Back').click();
  await expect(savedRuns(page)).toHaveText(/Climb challenge run: passed/);
});

test('a script flies a scenario', async ({ page }) => {
  await page.goto('/labs/scenarios');
  await run(page, 'Gusts', 'Altitude hold');
  await expect(page.getByText('Highest load')).toBeVisible({ timeout: 120_000 });
  await button(page, 'Back').click();
  await expect(savedRuns(page)).toContainText('Altitude hold');
});
