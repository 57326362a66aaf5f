import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { chromium } from '@playwright/test';
import sirv from 'sirv';
import { chromiumOptions, type Backend } from '../chromium';
import type { Shot } from './shot';

/** Opens a page that holds the app's scene alone, for drawing single frames. */
export async function openStage(backend: Backend) {
  const { build } = await import('vite');
  const outDir = resolve('.cache/stage');
  await build({
    configFile: 'vite.config.mts',
    root: 'tools/gallery/page',
    publicDir: resolve('assets/bundled'),
    logLevel: 'error',
    build: { outDir },
  });
  const server = createServer(sirv(outDir));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const browser = await chromium.launch(chromiumOptions(backend));
  const page = await browser.newPage();
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (line) => line.type() === 'error' && errors.push(line.text()));
  await page.goto(`http://127.0.0.1:${(server.address() as AddressInfo).port}/`);
  const opened = await page.evaluate(async () => (await stage).backend);
  if (opened !== backend) throw new Error(`Asked for ${backend}, but Chromium gave ${opened}.`);

  return {
    async draw(shot: Shot) {
      const { png, ...cost } = await page.evaluate(async (s) => (await stage).draw(s), shot);
      if (errors.length > 0) throw new Error(errors.join('\n'));
      return { ...cost, png: Buffer.from(png.slice(png.indexOf(',')), 'base64') };
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
