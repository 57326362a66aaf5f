import { execFile } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { FSS, fss } from '../support/fss';

let root;
const inFolder = (name) => join(root, 'Scripts', name);
const textOf = (path) => fs.readFileSync(path, 'utf8');

function script(source, name = 'main.lua') {
  fs.writeFileSync(inFolder(name), source);
  return inFolder(name);
}
const fly = (path) => fss('fly', '--seconds', '1', '--script', path).results[0];

beforeEach(() => {
  root = fs.mkdtempSync(join(tmpdir(), 'fss-script-'));
  fs.mkdirSync(inFolder('data'), { recursive: true });
});
afterEach(() => fs.rmSync(root, { recursive: true }));

it('check passes a sound script without running it', () => {
  expect(fss('check', script('io.open("ran", "w")'))).toMatchObject({ status: 0, stderr: '' });
  expect(fs.existsSync(inFolder('ran'))).toBe(false);
});

it.each([['check'], ['fly', '--script']])(
  '%s refuses a syntax error as FILE:LINE: message',
  (...command) => {
    const path = script('x = 1\nx = = 2\n');
    const stderr = `${path}:2: unexpected symbol near '='\n`;
    expect(fss(...command, path)).toMatchObject({ status: 1, stdout: '', stderr });
  },
);

it('an endless loop is stopped, and the autopilot lands', () => {
  const path = script('function step()\n  while true do end\nend');
  const [result] = fss('fly', '--nm', '1', '--script', path).results;
  expect(result).toMatchObject({ outcome: 'landed', script: 'stopped' });
  expect(result.console[0]).toContain(`${path}:2: step() overran`);
});

it('a script reads and writes files beside it', () => {
  fs.writeFileSync(inFolder('data/in.txt'), 'é\n');
  const path = script(`local log = io.open("out.txt", "w"):write(io.open("data/in.txt"):read("L"))
    function step() log:write(".") end`);
  expect(fly(path)).toMatchObject({ script: 'running', console: [] });
  expect(textOf(inFolder('out.txt'))).toBe(`é\n${'.'.repeat(240)}`);
});

it('no path or link leads out of the folder, or onto a script', () => {
  const outside = join(root, 'outside.txt');
  fs.writeFileSync(outside, 'kept');
  const other = script('-- kept', 'other.lua');
  fs.symlinkSync(outside, inFolder('file-link'));
  fs.symlinkSync(root, inFolder('folder-link'));
  fs.symlinkSync(join(root, 'new.txt'), inFolder('dangling-link'));
  fs.symlinkSync(other, inFolder('script-link'));
  fs.linkSync(other, inFolder('hard-link'));
  const escapes = [
    outside,
    '../outside.txt',
    'file-link',
    'folder-link/outside.txt',
    'folder-link/new.txt',
    'dangling-link',
  ];
  const scripts = ['main.txt', 'other.lua', 'script-link', 'hard-link'];
  const source = [
    ...escapes.map((path) => `assert(not io.open("${path}"))`),
    ...[...escapes, ...scripts].map((path) => `assert(not io.open("${path}", "a"))`),
  ].join('\n');

  const result = fly(script(source, 'main.txt'));
  expect(result.script).toBe('running');
  expect(result.console[0]).toMatch(/main.txt:1: sandbox: .* outside the Scripts folder/);
  expect(fs.readdirSync(root).sort()).toEqual(['Scripts', 'outside.txt']);
  expect([textOf(outside), textOf(other)]).toEqual(['kept', '-- kept']);
});

it('a datagram reaches an allowed port, and only an allowed one', async () => {
  const socket = createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  const { port } = socket.address();
  const path = script(`udp.send("127.0.0.1", ${port}, "hello")`);
  expect(fly(path).console[0]).toMatch(/not permitted/);

  const received = once(socket, 'message');
  await promisify(execFile)('node', [
    FSS,
    'fly',
    '--seconds',
    '1',
    '--script',
    path,
    '--allow-port',
    `${port}`,
  ]);
  expect(String((await received)[0])).toBe('hello');
  socket.close();
});
