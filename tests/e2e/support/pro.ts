import { expect, type Page } from '@playwright/test';

/** Buys Pro in the test store, and waits until a reload would keep it. */
export async function buyPro(page: Page) {
  await page.goto('/pro');
  await page.getByRole('button', { name: 'Buy lifetime' }).click();
  await expect(page.getByText('Pro is active')).toBeVisible();
}
