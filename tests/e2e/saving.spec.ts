import { expect, test } from '@playwright/test';
import { button, field, tap } from './support/locators';
import { untilStored } from './support/stored';

test.use({ viewport: { width: 390, height: 844 } });

const COPIES = 200;

/** Runs in the page: copies the one script and the one airfoil, as "Copy 0" and up. */
async function copyRecords(copies) {
  const result = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  for (const { name } of await indexedDB.databases()) {
    const database = await result(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    const store = database.transaction(storeName, 'readwrite').objectStore(storeName);
    const key = (await result(store.getAllKeys())).find((each) => /^(script|airfoil)/.test(each));
    if (!key) continue;
    const { version, data } = JSON.parse(await result(store.get(key)));
    for (let i = 0; i < copies; i++) {
      const copy = { ...data, id: crypto.randomUUID(), name: `Copy ${i}` };
      const text = JSON.stringify({ version, data: copy });
      await result(store.put(text, key.replace(data.id, copy.id)));
    }
  }
}

async function expectEveryCopy(page, path) {
  await page.goto(path);
  await page.mouse.move(200, 400);
  const seen = new Set();
  const scrollOn = async () => {
    for (const name of await page.getByText(/^Copy \d+$/).allInnerTexts()) seen.add(name);
    await page.mouse.wheel(0, 700);
    return seen.size;
  };
  await expect.poll(scrollOn, { intervals: [100] }).toBe(COPIES);
  await expect(page.getByRole('alert')).toHaveCount(0);
}

/** Kills the page's process, and opens the app again. */
async function kill(page, devTools) {
  const crashed = page.waitForEvent('crash');
  devTools.send('Page.crash').catch(() => undefined);
  await crashed;
  return page.context().newPage();
}

test('200 scripts and 200 designs open whole after the app is killed while saving', async ({
  page,
  context,
}) => {
  await page.goto('/script');
  await tap(page, 'New');
  await field(page, 'Script source').fill('-- before');
  await untilStored(page, '-- before');
  await page.goto('/labs/airfoil');
  await tap(page, 'New', 'Analyse');
  await expect(page.getByText('Stall angle')).toBeVisible();
  await tap(page, 'Save');
  await untilStored(page, 'NACA 2412');
  await page.evaluate(copyRecords, COPIES);

  let devTools = await context.newCDPSession(page);
  await page.goto('/script');
  await tap(page, 'New script');
  await field(page, 'Script source').fill('-- after');
  await tap(page, 'Check');
  page = await kill(page, devTools);

  devTools = await context.newCDPSession(page);
  await page.goto('/labs/airfoil');
  await page
    .getByRole('button', { name: /^Copy \d+$/ })
    .first()
    .click();
  const edited = page.url();
  await field(page, 'Reynolds number').fill('1000000');
  await tap(page, 'Save');
  page = await kill(page, devTools);

  await page.goto(edited);
  await expect(field(page, 'Reynolds number')).toHaveValue(/^[13]000000$/);
  await expectEveryCopy(page, '/labs/airfoil');
  await expectEveryCopy(page, '/script');
  await button(page, 'New script').click();
  await expect(field(page, 'Script source')).toHaveValue(/^-- (before|after)$/);
});
