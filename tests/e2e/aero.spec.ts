import { expect, test } from '@playwright/test';
import { nacaOutline } from '../../src/services/labs/airfoil/naca';
import { button, field, tap } from './support/locators';

const words = (page, text) => page.getByText(text).filter({ visible: true });
const chart = (page, name) => page.getByRole('img', { name });

async function importFile(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Import .dat');
  await (
    await chooser
  ).setFiles({ name: 'foil.dat', mimeType: 'text/plain', buffer: Buffer.from(text) });
}

test('acceptance 9: NACA 2412 is analysed, saved, listed and deleted', async ({ page }) => {
  await page.goto('/labs');
  await tap(page, 'Airfoil', 'New');
  await field(page, 'NACA code').fill('24');
  await expect(words(page, '4 or 5 digits')).toBeVisible();
  await expect(button(page, 'Analyse')).toBeDisabled();
  await field(page, 'NACA code').fill('2412');
  await tap(page, 'Analyse');
  await expect(words(page, 'Stall angle').locator('..')).toHaveText(/1[6-9](\.5)?°/);
  for (const name of ['CL against α', 'CL against CD', 'CM against α', 'Transition', 'Cp at 4°']) {
    await expect(chart(page, name)).toBeVisible();
  }
  await expect(words(page, 'engineering estimates')).toBeVisible();

  await tap(page, 'Save', 'Back');
  await expect(button(page, 'NACA 2412')).toContainText('stalls at');
  await page.reload();
  await tap(page, 'NACA 2412');
  await expect(chart(page, 'Cp at 4°')).toBeVisible();
  await tap(page, 'Back', 'Delete NACA 2412', 'Delete');
  await expect(words(page, 'Nothing saved yet')).toBeVisible();
});

test('acceptance 10: a .dat file of 5 points is rejected and nothing is saved', async ({
  page,
}) => {
  await page.goto('/labs/airfoil');
  await tap(page, 'New');
  await importFile(page, 'Five\n1 0\n0.3 0.1\n0 0\n0.3 -0.05\n1 0\n');
  await expect(page.getByRole('alert')).toContainText('has 5 points; an airfoil needs at least 10');
  await importFile(page, '0.5 0.1\n'.repeat(130_000));
  await expect(page.getByRole('alert')).toContainText('larger than 1 MB');
  await tap(page, 'Back');
  await expect(words(page, 'Nothing saved yet')).toBeVisible();
});

test('an imported file gives the airfoil its shape and name', async ({ page }) => {
  await page.goto('/labs/airfoil/imported');
  await importFile(
    page,
    ['My  foil', ...nacaOutline('4415').map(({ x, y }) => `${x}\t${y}`)].join('\r\n'),
  );
  await expect(field(page, 'Name')).toHaveValue('My  foil');
  await expect(chart(page, '15.0 % thick, 4.0 % camber')).toBeVisible();
});

test('dragging a Bezier point reshapes the section and drops its results', async ({ page }) => {
  await page.goto('/labs/airfoil/drawn');
  await tap(page, 'Bezier');
  await field(page, 'To α (°)').fill('4');
  await tap(page, 'Analyse');
  await expect(words(page, 'no stall in this range')).toBeVisible();
  const handle = page.getByRole('group', { name: 'Bezier canvas' }).locator('circle').nth(1);
  await handle.scrollIntoViewIfNeeded();
  const { x, y } = await handle.boundingBox();
  await page.mouse.move(x + 7, y + 7);
  await page.mouse.down();
  await page.mouse.move(x + 7, y - 23, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => Math.round(y - (await handle.boundingBox()).y)).toBe(30);
  await expect(words(page, /1[3-5]\.\d % thick/)).toBeVisible();
  await expect(chart(page, 'CL against α')).toHaveCount(0);
});

test('points appear as they are solved, and Cancel stops the analysis', async ({ page }) => {
  await page.goto('/labs/airfoil/slow');
  // With a clock that leaps, each slice of the job is one step long, and there are thousands.
  await page.evaluate(() => {
    let nowMs = Date.now();
    Date.now = () => (nowMs += 10);
  });
  await field(page, 'Step (°)').fill('0.1');
  await field(page, 'From α (°)').fill('-30');
  await tap(page, 'Analyse');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await expect(chart(page, 'CL against α')).toBeVisible();
  await tap(page, 'Cancel');
  await expect(words(page, 'Cancelled')).toBeVisible();
  await expect(words(page, 'Stall angle')).toHaveCount(0);
});

test('supersonic flow is said to be beyond the method', async ({ page }) => {
  await page.goto('/labs/airfoil/fast');
  await field(page, 'Mach number').fill('0.85');
  await tap(page, 'Analyse');
  await expect(words(page, /supersonic flow.*beyond this method: -6° to 20°/)).toBeVisible();
});

test('deleting its airfoil asks first, and leaves a wing invalid until it has another', async ({
  page,
}) => {
  await page.goto('/labs');
  await tap(page, 'Wing', 'New', 'Add NACA 2412');
  await field(page, 'Tip chord (ft)').fill('9');
  await expect(words(page, 'cannot be longer than the root')).toBeVisible();
  await field(page, 'Tip chord (ft)').fill('3.5');
  await tap(page, 'Analyse');
  await expect(words(page, /4\.6\d\d per rad/)).toBeVisible();
  await expect(chart(page, 'Spanwise lift')).toBeVisible();
  await tap(page, 'Save', 'Back', 'Back', 'Airfoil', 'Delete NACA 2412');
  await expect(words(page, 'The wing “Wing” uses it')).toBeVisible();
  await tap(page, 'Delete', 'Back', 'Wing');
  await expect(words(page, 'Invalid: its airfoil was deleted')).toBeVisible();

  await tap(page, 'Wing');
  await expect(button(page, 'Analyse')).toBeDisabled();
  await expect(chart(page, 'Spanwise lift')).toHaveCount(0);
  await tap(page, 'Add NACA 2412', 'Analyse');
  await expect(chart(page, 'Spanwise lift')).toBeVisible();
  await tap(page, 'Save', 'Back');
  await expect(button(page, 'Wing')).toContainText('CLmax 1.5');
});
