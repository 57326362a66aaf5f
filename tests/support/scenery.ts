import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';
import { contains, FILES, RECORD_GROUPS } from '../../src/services/airport/scenery/format';
import { decodeTile } from '../../tools/scenery/encode';
import { readFolder } from '../../tools/scenery/folder';
import { colourGrid, maskGrid, pixelIndexAt, TILES } from '../../tools/scenery/tiles';

export function scratchFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'scenery-'));
  afterAll(() => rmSync(dir, { recursive: true }));
  return dir;
}

/** Runs what `npm run scenery` runs. It insists on a source, so the real addresses are never called. */
export function startBake(out, ...args) {
  if (!args.some((arg) => ['--dem', '--imagery', '--stac'].includes(arg)))
    throw new Error('Name a source.');
  let child;
  const done = new Promise((resolve) => {
    const command = ['--import', 'tsx', 'tools/scenery/main.ts', '--out', out, ...args];
    child = execFile('node', command, (error, stdout, stderr) =>
      resolve({ status: error?.code ?? error?.signal ?? 0, stdout, stderr }),
    );
  });
  return { child, done };
}

/** A loopback server. A route is a file's bytes, served by range, or a handler. */
export async function serve(routes) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray()).toString();
    requests.push({ url: request.url, range: request.headers.range, body });
    const route = routes[new URL(request.url, 'http://127.0.0.1').pathname];
    if (typeof route === 'function') return route(response, request);
    if (!route) return response.writeHead(404).end();
    sendRange(route, request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => {
    server.closeAllConnections();
    server.close();
  };
  return { origin: `http://127.0.0.1:${server.address().port}`, requests, close };
}

export function sendRange(file, request, response) {
  const [start, wantedEnd] = request.headers.range.match(/\d+/g).map(Number);
  const end = Math.min(wantedEnd, file.length - 1);
  response.writeHead(206, { 'content-range': `bytes ${start}-${end}/${file.length}` });
  response.end(file.subarray(start, end + 1));
}

export const stacItem = (date, square, cloudPercent, href) => ({
  properties: {
    datetime: `${date}T15:59:01Z`,
    'grid:code': `MGRS-${square}`,
    'eo:cloud_cover': cloudPercent,
  },
  assets: { visual: { href } },
});

/** Looks things up in a scenery folder, at the finest tile that holds a place. */
export async function inspect(dir) {
  const files = readFolder(dir);
  const tiles = await Promise.all(TILES.map((tile) => decodeTile(files, tile)));
  const pixel = (picture, gridOf) => (at) => {
    const pictures = tiles.find(({ tile }) => contains(tile.bounds, ...at));
    const start = 4 * pixelIndexAt(gridOf(pictures.tile), at);
    return [...pictures[picture].subarray(start, start + 3)];
  };
  const maskAt = pixel('mask', maskGrid);
  return {
    bytes: [...files.values()].reduce((sum, { length }) => sum + length, 0),
    colourAt: pixel('colour', colourGrid),
    isWater: (at) => maskAt(at)[0] > 127,
    isBuiltUp: (at) => maskAt(at)[1] > 127,
    isLamplit: (at) => maskAt(at)[2] > 25,
    records(kind) {
      const all = new Int16Array(new Uint8Array(files.get(FILES[kind])).buffer);
      const fields = 4 * RECORD_GROUPS[kind];
      return Array.from({ length: all.length / fields }, (_, i) => [
        ...all.subarray(fields * i, fields * (i + 1)),
      ]);
    },
  };
}
