import { once } from 'node:events';
import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeArrayBuffer } from 'geotiff';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { readFolder, writeFolder } from '../../../tools/scenery/folder';
import { BUNDLED_SCENERY_DIR } from '../../../tools/scenery/sceneryFolder';
import { scratchFolder, sendRange, serve, startBake } from '../../support/scenery';

const dir = scratchFolder();
const out = join(dir, 'tiles', 'scenery');
cpSync(BUNDLED_SCENERY_DIR, out, { recursive: true });
const before = readFolder(out);

function expectUntouched() {
  const after = readFolder(out);
  expect([...before].filter(([name, content]) => !after.get(name)?.equals(content))).toEqual([]);
  expect(readdirSync(join(dir, 'tiles'))).toEqual(['scenery']);
}

const dem = Buffer.from(
  writeArrayBuffer(new Float32Array(300 * 300).fill(33), {
    width: 300,
    height: 300,
    GeographicTypeGeoKey: 4326,
    ModelPixelScale: [0.001, 0.001, 0],
    ModelTiepoint: [0, 0, 0, -73.9, 45.6, 0],
  }),
);
const asksForPixels = ({ headers }) => Number(headers.range.split('-')[1]) > 100_000;
const server = await serve({
  '/dem.tif': dem,
  '/busy': (response) => response.writeHead(503).end(),
  '/portal': (response) => response.end('<html>Sign in</html>'),
  '/cut.tif': (response, request) =>
    asksForPixels(request) ? response.destroy() : sendRange(dem, request, response),
  '/stalled.tif': () => {},
});
afterAll(server.close);

const file = (name, content) => {
  writeFileSync(join(dir, name), content);
  return join(dir, name);
};
const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
  .tiff()
  .toBuffer();

describe('a bake that fails', () => {
  it.concurrent.each([
    ['a missing file', '--dem', join(dir, 'gone.tif'), /^gone\.tif: no such file/],
    [
      'a file of another kind',
      '--dem',
      file('notes.tif', 'heights to follow'),
      /^notes\.tif: it is not a TIFF/,
    ],
    [
      'a download that was cut short',
      '--dem',
      file('half.tif', dem.subarray(0, 90_000)),
      /^half\.tif: it is cut short/,
    ],
    ['a picture with no place', '--imagery', file('photo.tif', photo), /names no projection/],
    [
      'heights given as imagery',
      '--imagery',
      `${server.origin}/dem.tif`,
      /needs red, green and blue/,
    ],
    ['a wrong address', '--dem', `${server.origin}/gone.tif?key=secret`, /gone\.tif: HTTP 404/],
    ['a dropped connection', '--dem', `${server.origin}/cut.tif`, /cut\.tif: fetch failed \(.+\)/],
    ['a busy catalogue', '--stac', `${server.origin}/busy`, /busy: HTTP 503/],
    ['a web page for a catalogue', '--stac', `${server.origin}/portal`, /portal: .*JSON/],
  ])('on %s names the cause and leaves the tiles whole', async (_, option, source, cause) => {
    const { status, stdout, stderr } = await startBake(out, option, source).done;
    expect(stderr).toMatch(cause);
    expect(stderr.trim().split('\n')).toHaveLength(1);
    expect(stdout + stderr).not.toContain('secret');
    expect(status).toBe(1);
    expectUntouched();
  });

  it('on Ctrl-C says so and leaves the tiles whole', async () => {
    const { child, done } = startBake(out, '--dem', `${server.origin}/stalled.tif`);
    await once(child.stdout, 'data');
    child.kill('SIGINT');
    expect(await done).toMatchObject({
      status: 130,
      stderr: expect.stringContaining('Interrupted'),
    });
    expectUntouched();
  });

  it('part way through writing leaves the tiles whole', () => {
    const unwritable = new Map([
      ['manifest.json', Buffer.from('{}')],
      ['no/such/folder', Buffer.from('')],
    ]);
    expect(() => writeFolder(out, unwritable)).toThrow('ENOENT');
    expectUntouched();
  });

  it('refuses to replace a folder of other files', async () => {
    mkdirSync(join(dir, 'letters'));
    const letter = file('letters/to-mum.txt', 'Dear Mum');
    const { stderr } = await startBake(join(dir, 'letters'), '--dem', `${server.origin}/dem.tif`)
      .done;
    expect(stderr).toContain('to-mum.txt, which is not scenery');
    expect(readFileSync(letter, 'utf8')).toBe('Dear Mum');
  });
});
