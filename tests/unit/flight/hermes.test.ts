import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { transformSync } from '@babel/core';
import { build } from 'vite';
import { expect, it } from 'vitest';
import { land } from './hermesLanding';

const BINARIES = { 'linux x64': 'linux64-bin', 'darwin x64': 'osx-bin', 'darwin arm64': 'osx-bin' };
const folder = BINARIES[`${process.platform} ${process.arch}`];
const SCRIPT = '.cache/hermes/landing.js';

/** This release of Hermes has no classes and no block scope, so Babel lowers them first. */
async function writeScript() {
  const lib = { entry: 'tests/unit/flight/hermesLanding.ts', formats: ['iife'], name: 'landing' };
  const [{ output }] = await build({
    configFile: false,
    logLevel: 'error',
    build: { lib, write: false, minify: false },
  });
  const { code } = transformSync(`${output[0].code}\nprint(JSON.stringify(landing.land()));`, {
    configFile: false,
    filename: SCRIPT,
    sourceType: 'script',
    presets: [
      [
        '@react-native/babel-preset',
        {
          unstable_transformProfile: 'default',
          enableBabelRuntime: false,
          disableImportExportTransform: true,
          dev: false,
        },
      ],
    ],
  });
  mkdirSync('.cache/hermes', { recursive: true });
  writeFileSync(SCRIPT, code);
}

it.runIf(folder)('flies the same landing on the Hermes VM as under Node', async () => {
  await writeScript();
  const hermes = `node_modules/hermes-engine-cli/${folder}/hermes`;
  const got = JSON.parse(execFileSync(hermes, ['-O', '-w', SCRIPT], { encoding: 'utf8' }));

  const { touchdown } = land();
  expect(got.outcome).toBe('landed');
  for (const name of ['sinkFpm', 'distanceM', 'offsetM', 'iasKt']) {
    expect(got.touchdown[name]).toBeCloseTo(touchdown[name], 3);
  }
});
