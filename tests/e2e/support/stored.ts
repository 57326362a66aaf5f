import { expect, type Page } from '@playwright/test';

function storedKeys(): Promise<string[]> {
  return new Promise((resolve) => {
    const opening = indexedDB.open('flight-sim');
    opening.onsuccess = () => {
      const database = opening.result;
      const [name] = database.objectStoreNames;
      const listing = database.transaction(name).objectStore(name).getAllKeys();
      listing.onsuccess = () => resolve(listing.result.map(String));
    };
  });
}

/** Waits until a reload would find a record whose key starts so, such as `wings/`. */
export async function untilStored(page: Page, keyStart: string) {
  const isStored = async () =>
    (await page.evaluate(storedKeys)).some((key) => key.startsWith(keyStart));
  await expect.poll(isStored).toBe(true);
}
