import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { Command } from 'commander';
import { integerIn } from './io';

const LOOPBACK = '127.0.0.1';

export function addServeCommand(program: Command): void {
  program
    .command('serve')
    .description('serve the built web app on loopback')
    .option('--port <n>', 'TCP port, or 0 for any free one', integerIn(0, 65535), 8080)
    .action(async ({ port }: { port: number }) => {
      // Importing node:http loads WebAssembly on Node 22, which would stop every command under --jitless.
      const { createServer } = await import('node:http');
      const { default: sirv } = await import('sirv');
      const webRoot = fileURLToPath(new URL(/* @vite-ignore */ '../web', import.meta.url));
      const server = createServer(sirv(webRoot, { single: true, dev: true, etag: true }));
      await once(server.listen(port, LOOPBACK), 'listening');
      console.log(`Serving http://${LOOPBACK}:${(server.address() as AddressInfo).port}/`);
    });
}
