import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './tools/chromium';

const port = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  // Software rendering takes every core, and some flights run in real time.
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 844, height: 390 },
    actionTimeout: 90_000,
    launchOptions: chromiumOptions(),
  },
  webServer: { command: `node dist/cli/fss.mjs serve --port ${port}`, port },
});
