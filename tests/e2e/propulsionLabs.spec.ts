import { expect, test, type Page } from '@playwright/test';
import { untilStored } from './support/stored';
import { button, field } from './support/locators';

test.use({ viewport: { width: 390, height: 844 } });

const chart = (page: Page, name: string) => page.getByRole('img', { name, exact: true });

async function openNew(page: Page, lab: string) {
  await page.goto('/labs');
  await button(page, lab).click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await button(page, 'New').click();
}

for (const [lab, chartTitle] of [
  ['Engine', 'Thrust map'],
  ['Jet', 'Temperature-entropy diagram'],
  ['Propeller', 'Efficiency'],
]) {
  test(`the ${lab} lab opens with results, saves for good and deletes`, async ({ page }) => {
    await openNew(page, lab);
    await expect(chart(page, chartTitle)).toBeVisible();
    await expect(page.getByText('engineering estimates').last()).toBeVisible();
    await field(page, 'Name').fill('Mine');
    await button(page, 'Save').click();
    await button(page, 'Back').click();
    await expect(button(page, 'Mine')).toBeVisible();

    await untilStored(page, `${lab.toLowerCase()}s/`);
    await page.reload();
    await button(page, 'Delete Mine').click();
    await button(page, 'Delete').click();
    await expect(page.getByText('Nothing saved yet')).toBeVisible();
  });
}

test('a field states its limit in its own unit, and a bad value is not saved', async ({ page }) => {
  await openNew(page, 'Propeller');
  await field(page, 'Diameter (ft)').fill('50');
  await expect(page.getByRole('alert')).toHaveText('At most 39.37.');
  await expect(button(page, 'Analyse')).toBeDisabled();
  await button(page, 'Save').click();
  await expect(page.getByText('Not saved')).toBeVisible();
  await button(page, 'Close').click();

  await field(page, 'Diameter (ft)').fill('6,5');
  await field(page, 'Speed (rpm)').fill('2,400');
  await expect(page.getByRole('alert')).toHaveText('Write 2400, or 2,4000 for a decimal.');
  await field(page, 'Speed (rpm)').fill('2400');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(page.getByText('3-blade, 6.50 ft, 2400 rpm')).toBeVisible();
});

test('edits are not lost without a question, by any way out', async ({ page }) => {
  await openNew(page, 'Engine');
  await field(page, 'Rated power (hp)').fill('300');
  await button(page, 'Rocket').click();
  await button(page, 'Piston').click();
  await page.goBack();
  await button(page, 'Cancel').click();
  await expect(field(page, 'Rated power (hp)')).toHaveValue('300');

  await button(page, 'Back').click();
  await button(page, 'Save and leave').click();
  await expect(page.getByText('Piston, 300 hp')).toBeVisible();

  await button(page, 'Engine').click();
  await field(page, 'Rated power (hp)').fill('200');
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await button(page, 'Engine').click();
  await expect(field(page, 'Rated power (hp)')).toHaveValue('300');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Labs' })).toBeVisible();
});

test('a jet that cannot work names the cause', async ({ page }) => {
  await openNew(page, 'Jet');
  await field(page, 'Turbine inlet (K)').fill('750');
  await expect(page.getByText('Net thrust').first()).toBeHidden();
  await button(page, 'Analyse').click();
  await expect(page.getByRole('alert')).toContainText('turbine cannot drive the fan');
});

test('the cutaway moves and follows the design', async ({ page }) => {
  await page.goto('/labs/jet/new');
  const still = await chart(page, 'Cutaway').innerHTML();
  await expect.poll(() => chart(page, 'Cutaway').innerHTML()).not.toBe(still);
  await button(page, 'Turbojet').click();
  await field(page, 'Compressor ratio').fill('20');
  await page.getByRole('switch', { name: 'Afterburner' }).click();
  await expect(page.getByText('Turbojet with afterburner: 10-stage compressor')).toBeVisible();
});
