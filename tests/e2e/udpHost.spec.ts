import { expect, test } from '@playwright/test';
import { buyPro } from './support/pro';

test.use({ viewport: { width: 390, height: 844 } });

test('a link to the UDP host shows the paywall to a free user', async ({ page }) => {
  await page.goto('/settings/udp');
  await expect(page.getByRole('button', { name: 'Buy lifetime' })).toBeVisible();
  await expect(page.getByLabel('Host address')).toHaveCount(0);
});

test('the UDP host is off at first, refuses bad input and keeps good input', async ({ page }) => {
  await buyPro(page);
  await page.goto('/settings/udp');
  const link = page.getByRole('switch', { name: 'Link to the host' });
  await link.click();
  await expect(page.getByText('Give an IPv4 address')).toBeVisible();
  await page.getByLabel('Host address').fill(' 127.0.0.1 ');
  await page.getByLabel('Host port').fill('80');
  await link.click();
  await expect(page.getByText('At least 1024.')).toBeVisible();
  await expect(link).not.toBeChecked();

  await page.getByLabel('Host port').fill('50001');
  await page.getByRole('button', { name: 'X-Plane' }).click();
  await link.click();
  await expect(link).toBeChecked();
  await page.reload();
  await expect(link).toBeChecked();
  await expect(page.getByLabel('Host address')).toHaveValue('127.0.0.1');
  await expect(page.getByLabel('Host port')).toHaveValue('50001');

  await page.goto('/fly?paused=true');
  await expect(
    page.getByText('Cannot listen on UDP port 49000: a browser has no UDP'),
  ).toBeVisible();
});
