import { installStorage } from './support/nativeModules';

const stored = installStorage();
const { persist } = require('../../src/redux/persistence');
const { settings } = require('../../src/redux/settings');
const { createStore, storedSlices } = require('../../src/redux/store');
const { deviceStorage } = require('../../src/services/platform/storage');

test('a setting goes through AsyncStorage and is there at the next launch', async () => {
  jest.useFakeTimers();
  const first = createStore();
  const flush = await persist(first, storedSlices, deviceStorage);
  first.dispatch(settings.changed({ hudDefault: true }));
  await flush();
  expect(stored.size).toBe(1);

  const second = createStore();
  await persist(second, storedSlices, deviceStorage);
  expect(second.getState().settings.hudDefault).toBe(true);
});
