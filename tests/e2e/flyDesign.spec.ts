import { expect, test, type Page } from '@playwright/test';
import { buyPro } from './support/pro';
import { untilStored } from './support/stored';
import { button, field } from './support/locators';

async function save(page: Page, key: string) {
  await button(page, 'Save').click();
  await untilStored(page, key);
}

async function saveParts(page: Page) {
  await page.goto('/labs/airfoil/a');
  await save(page, 'airfoils/a');
  await page.goto('/labs/wing/w');
  await button(page, 'Analyse').click();
  await expect(page.getByText('Lift slope')).toBeVisible({ timeout: 120_000 });
  await save(page, 'wings/w');
  await page.goto('/labs/engine/weak');
  await field(page, 'Name').fill('Feeble');
  await button(page, 'Rocket').click();
  await field(page, 'Vacuum thrust (lbf)').fill('20');
  await save(page, 'engines/weak');
  await page.goto('/labs/engine/e');
  await save(page, 'engines/e');
}

async function openDesigns(page: Page) {
  await button(page, 'Aircraft').click();
  await button(page, 'Lab design').click();
}

async function goTo(page: Page, ...buttons: string[]) {
  for (const name of buttons) await button(page, name).last().click();
}

test('without Pro, a lab design opens the paywall', async ({ page }) => {
  await page.goto('/fly?paused=true');
  await openDesigns(page);
  await expect(button(page, 'Buy lifetime')).toBeVisible();
  await expect(button(page, 'Lab design')).toBeHidden();
});

test('a design flies a scenario, and flies in Fly until a part is deleted', async ({ page }) => {
  await buyPro(page);
  await saveParts(page);

  await page.goto('/labs');
  await button(page, 'Scenarios').click();
  await openDesigns(page);
  await button(page, 'Feeble').click();
  await expect(page.getByRole('alert')).toContainText('each engine must give');
  await expect(button(page, 'Fly this design')).toBeDisabled();
  await goTo(page, 'Engine', 'Fly this design');
  await expect(button(page, 'Aircraft')).toContainText('Wing with Engine');
  await goTo(page, 'Run');
  await expect(page.getByRole('img', { name: 'Altitude' })).toBeVisible({ timeout: 120_000 });

  await page.goto('/fly?paused=true');
  await openDesigns(page);
  await goTo(page, 'Fly this design');
  await goTo(page, 'Menu', 'Labs', 'Engine');
  await goTo(page, 'Delete Engine', 'Delete');
  await expect(page.getByRole('alert')).toHaveText(
    /engine has been deleted.*back on the light twin/,
  );
});
