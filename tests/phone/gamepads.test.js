import { PermissionsAndroid, Platform } from 'react-native';
import { emitFromNative, installNativeModule, nativeEvent } from './support/nativeModules';

const system = installNativeModule('NativeGamepad', {
  watch: jest.fn(),
  unwatch: jest.fn(),
  onPad: nativeEvent(),
  onPadGone: nativeEvent(),
});

const STEAM = { id: 'F0:0D', name: 'SteamController' };
let nearby = [];
const bluetooth = installNativeModule('BlePlx', {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  createClient: jest.fn(),
  state: jest.fn(async () => 'PoweredOn'),
  connectedDevices: async () => [],
  startDeviceScan: jest.fn(async () =>
    nearby.forEach((device) => emitFromNative('ScanEvent', [null, device])),
  ),
  stopDeviceScan: jest.fn(async () => {}),
  isDeviceConnected: async () => false,
  connectToDevice: jest.fn(async () => STEAM),
  discoverAllServicesAndCharacteristicsForDevice: async () => STEAM,
  servicesForDevice: async () => [],
  writeCharacteristicForDevice: jest.fn(async () => ({})),
  monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
});

const { findSteamController, gamepads } = require('../../src/services/platform/gamepads');

let pads;
const watch = () => gamepads.watch((now) => (pads = now));

afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

test("the system's pads arrive by standard names, only while watched, and Bluetooth stays off", () => {
  const stops = [watch(), watch()];
  system.onPad.emit({ id: '4', name: 'DualSense', inputs: { AXIS_X: 0.5 } });
  system.onPad.emit({ id: '4', name: 'DualSense', inputs: { KEYCODE_BUTTON_SELECT: 1 } });
  expect(pads).toEqual([
    { id: '4', name: 'DualSense', inputs: { 'Left stick X': 0.5, Select: 1 } },
  ]);
  system.onPadGone.emit('4');
  expect(pads).toEqual([]);
  stops.forEach((stop) => stop());
  expect(system.watch).toHaveBeenCalledTimes(1);
  expect(system.unwatch).toHaveBeenCalledTimes(1);
  expect(bluetooth.createClient).not.toHaveBeenCalled();
});

test('a Steam Controller is found, set up and read, until its link drops', async () => {
  nearby = [{ id: 'AA', name: 'Kettle' }, STEAM];
  let stop = watch();
  await findSteamController();
  expect(bluetooth.connectToDevice.mock.calls.map(([id]) => id)).toEqual([STEAM.id]);
  expect(bluetooth.stopDeviceScan).toHaveBeenCalled();
  expect(bluetooth.writeCharacteristicForDevice).toHaveBeenCalledTimes(2);

  const transaction = bluetooth.monitorCharacteristicForDevice.mock.lastCall[3];
  const value = Buffer.from('c08400ff7f0000', 'hex').toString('base64');
  emitFromNative('ReadEvent', [null, { value }, transaction]);
  stop();
  stop = watch();
  expect(pads).toMatchObject([{ name: 'Steam Controller', inputs: { 'Left stick X': 1 } }]);

  emitFromNative('DisconnectionEvent', [null, STEAM]);
  expect(pads).toEqual([]);
  stop();
});

test('a search that finds nothing stops scanning and says what to do', async () => {
  jest.useFakeTimers();
  nearby = [];
  const search = expect(findSteamController()).rejects.toThrow('holding Y');
  await jest.advanceTimersByTimeAsync(15_000);
  await search;
  expect(bluetooth.stopDeviceScan).toHaveBeenCalled();
});

test('with Bluetooth off, nothing is scanned', async () => {
  bluetooth.state.mockResolvedValueOnce('PoweredOff');
  await expect(findSteamController()).rejects.toThrow('Turn Bluetooth on');
  expect(bluetooth.startDeviceScan).not.toHaveBeenCalled();
});

test.each([
  [30, ['ACCESS_FINE_LOCATION']],
  [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('Android API %i is asked for %j, and a refusal is explained', async (version, names) => {
  const wanted = names.map((name) => `android.permission.${name}`);
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const ask = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [wanted[0]]: 'denied' });
  await expect(findSteamController()).rejects.toThrow('Allow Bluetooth');
  expect(ask).toHaveBeenCalledWith(wanted);
});
