import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import { installNativeModule } from './support/nativeModules';

const bundled = (path) => readFileSync(`assets/bundled/${path}`);
const native = installNativeModule('ReactNativeFs', {
  getConstants: () => ({ MainBundlePath: '/FlightSim.app' }),
  readFile: jest.fn(async (path) =>
    bundled(path.replace('/FlightSim.app/', '')).toString('base64'),
  ),
  readFileAssets: jest.fn(async (path) => bundled(path).toString('base64')),
});
const { loadScenery } = require('../../src/services/airport/scenery/loadScenery');
const { readBundledAsset } = require('../../src/services/platform/bundledAssets');

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'readFile', '/FlightSim.app/scenery/grain.webp'],
  ['android', 'readFileAssets', 'scenery/grain.webp'],
])('%s reads a bundled file byte for byte', async (system, method, path) => {
  jest.replaceProperty(Platform, 'OS', system);
  const bytes = Buffer.from(await readBundledAsset('scenery/grain.webp'));
  expect(bytes.equals(bundled('scenery/grain.webp'))).toBe(true);
  expect(native[method]).toHaveBeenLastCalledWith(path);
});

test('the scenery is read once, and again only after a failure', async () => {
  native.readFile.mockRejectedValueOnce(new Error('busy'));
  await expect(loadScenery()).rejects.toThrow('busy');
  const scenery = await loadScenery();
  expect(scenery.groundElevationM(-9530, -6600)).toBeGreaterThan(220);
  expect(await loadScenery()).toBe(scenery);
});
