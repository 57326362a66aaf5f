import { expect } from '@playwright/test';

async function storedText() {
  const result = (request) =>
    new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  const found = [];
  for (const { name } of await indexedDB.databases()) {
    const database = await result(indexedDB.open(name));
    const [storeName] = database.objectStoreNames;
    const store = database.transaction(storeName).objectStore(storeName);
    found.push(await Promise.all([result(store.getAllKeys()), result(store.getAll())]));
    database.close();
  }
  return found.join();
}

/** Waits until a reload would find this text in a saved record, or in its key. */
export const untilStored = (page, text) =>
  expect.poll(() => page.evaluate(storedText)).toContain(text);
