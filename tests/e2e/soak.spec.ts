import { expect, test } from '@playwright/test';
import { chromiumOptions } from '../../tools/chromium';
import { installProbe } from '../../tools/probe';
import { tap } from './support/locators';

test.use({ launchOptions: chromiumOptions('webgpu'), viewport: { width: 640, height: 360 } });

/** The longest frame that the flight takes whole. */
const FRAME_MS = 250;
const ROUNDS = 10;

async function flyFor(page, seconds) {
  const last = (await page.evaluate(() => probe.frameMs.length)) + (seconds * 1000) / FRAME_MS;
  await page.waitForFunction((count) => probe.frameMs.length >= count, last, {
    timeout: 0,
    polling: 100,
  });
}

/** Three minutes of flight, through every preset, a reposition, a script and every destination. */
async function round(page) {
  await tap(page, 'Aircraft', 'Light twin', 'Instructor', '10 NM', 'Instructor', 'Autopilot');
  for (const preset of ['Dusk', 'Night', 'CAT II fog', 'Day']) {
    await tap(page, preset, 'HUD');
    await flyFor(page, 30);
  }
  await tap(page, 'Menu', 'Labs', 'Menu', 'Settings', 'Menu', 'Script', 'Overlays', 'Run');
  await flyFor(page, 60);
}

test('30 minutes of flying keep memory and the GPU flat, and call no other origin', async ({
  page,
  baseURL,
}) => {
  test.setTimeout(25 * 60_000);
  const origins = new Set();
  const errors = [];
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  page.on('pageerror', (error) => errors.push(error.message));
  await page.addInitScript(installProbe, FRAME_MS);
  await page.goto('/');

  const devTools = await page.context().newCDPSession(page);
  const held = [];
  for (let i = 0; i < ROUNDS; i++) {
    await round(page);
    await devTools.send('HeapProfiler.collectGarbage');
    const { usedSize, backingStorageSize } = await devTools.send('Runtime.getHeapUsage');
    const gpuObjects = await page.evaluate(() => probe.gpuCreated - probe.gpuDestroyed);
    held.push({ megabytes: (usedSize + backingStorageSize) / 1e6, gpuObjects });
  }
  console.log(held.map(({ megabytes }) => megabytes.toFixed(1)).join(' '), 'MB');

  // The first rounds open each screen and compile the code that they run.
  const [settled, last] = [held[2], held.at(-1)];
  expect(last.gpuObjects).toBe(settled.gpuObjects);
  expect(last.megabytes).toBeLessThan(1.05 * settled.megabytes);
  expect([...origins]).toEqual([baseURL]);
  expect(errors).toEqual([]);
});
