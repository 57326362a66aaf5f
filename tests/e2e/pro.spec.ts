import { expect, test } from '@playwright/test';
import { buyPro } from './support/pro';
import { tap } from './support/locators';

const heading = (page, name) => page.getByRole('heading', { name, exact: true }).first();

test('acceptance 11: a free user taps UDP host, meets the paywall, and a test purchase unlocks it', async ({
  page,
}) => {
  await page.goto('/settings');
  await tap(page, 'UDP host');
  await expect(page.getByText('test store, no charge')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Yearly' })).toContainText('7-day free trial');
  await tap(page, 'Start free trial');
  await expect(heading(page, 'UDP host')).toBeVisible();

  await page.reload();
  await expect(heading(page, 'UDP host')).toBeVisible();
  await page.goto('/pro');
  await expect(page.getByText(/Pro is active: yearly plan. The free trial ends/)).toBeVisible();
});

test('a link does not get past the paywall, and an expiry locks again', async ({ page }) => {
  await buyPro(page);
  await tap(page, 'Expire Pro');
  await expect(page.getByRole('button', { name: 'Buy monthly' })).toBeVisible();
  for (const path of ['/settings/udp', '/settings/controllers']) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Buy monthly' })).toBeVisible();
  }
});

test('cancelling changes nothing, an unreachable store offers a retry, and pending waits', async ({
  page,
}) => {
  await page.goto('/pro');
  await tap(page, 'Cancel');
  await tap(page, 'Buy monthly');

  await tap(page, 'Fail');
  await tap(page, 'Buy monthly');
  await expect(page.getByRole('alert')).toHaveText('The store could not be reached.');
  await expect(page.getByRole('button', { name: 'Restore' })).toBeEnabled();

  await tap(page, 'Pending');
  await tap(page, 'Try again');
  await expect(page.getByRole('status')).toContainText('pending');
  await tap(page, 'Approve pending');
  await expect(page.getByRole('status')).toHaveText(['Pro is active: monthly plan.']);
});
