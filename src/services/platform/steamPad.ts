import { Buffer } from 'buffer';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State, type Device } from 'react-native-ble-plx';
import type { Gamepad, PadSink, PadSource } from '../gamepad/gamepads';
import {
  createSteamDecoder,
  STEAM_COMMAND,
  STEAM_INPUT,
  STEAM_SERVICE,
  STEAM_SETUP_COMMANDS,
} from '../gamepad/steamProtocol';

const SCAN_MS = 15_000;
const ADVERTISED_NAME = 'SteamController';
const ANDROID_12 = 31;

/** Made on the first tap, because making it is what asks iOS for Bluetooth. */
let manager: BleManager | undefined;
let pad: Gamepad | undefined;
let sink: PadSink | undefined;

/** The connection outlasts the screens that watch it. */
export const steamPad: PadSource = (watcher) => {
  sink = watcher;
  if (pad) sink.report(pad);
  return () => (sink = undefined);
};

async function isPermitted(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const answers = await PermissionsAndroid.requestMultiple(
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION],
  );
  return Object.values(answers).every((answer) => answer === PermissionsAndroid.RESULTS.GRANTED);
}

const settledState = (bluetooth: BleManager) =>
  new Promise<State>((resolve) => {
    const subscription = bluetooth.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });

async function scan(bluetooth: BleManager): Promise<Device> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise<Device>((resolve, reject) => {
      const none = 'No Steam Controller was found. Turn it on while holding Y, and try again.';
      timer = setTimeout(() => reject(new Error(none)), SCAN_MS);
      // It does not advertise its own service, so it is known by name.
      bluetooth
        .startDeviceScan(null, null, (error, device) => {
          if (error) reject(error);
          else if (device && (device.localName ?? device.name) === ADVERTISED_NAME) resolve(device);
        })
        .catch(reject);
    });
  } finally {
    clearTimeout(timer);
    await bluetooth.stopDeviceScan();
  }
}

/** It fails only when the link has already dropped. */
const disconnect = (device: Device) => device.cancelConnection().catch(() => undefined);

function follow(device: Device): void {
  const decode = createSteamDecoder();
  const connected: Gamepad = { id: device.id, name: 'Steam Controller', inputs: {} };
  pad = connected;
  sink?.report(connected);
  const link = device.onDisconnected(() => {
    link.remove();
    pad = undefined;
    sink?.gone(device.id);
  });
  device.monitorCharacteristicForService(STEAM_SERVICE, STEAM_INPUT, (error, characteristic) => {
    if (error) return void disconnect(device);
    const inputs = decode(Buffer.from(characteristic?.value ?? '', 'base64'));
    if (!inputs) return;
    Object.assign(connected.inputs, inputs);
    sink?.report(connected);
  });
}

/** Finds a Steam Controller and connects to it, or throws what to do about it. */
export async function connectSteamPad(): Promise<void> {
  if (pad) return;
  const refused = "Allow Bluetooth for this app in the phone's settings, and try again.";
  if (!(await isPermitted())) throw new Error(refused);
  const bluetooth = (manager ??= new BleManager());
  const state = await settledState(bluetooth);
  if (state === State.Unauthorized) throw new Error(refused);
  if (state !== State.PoweredOn) throw new Error('Turn Bluetooth on, and try again.');

  const [known] = await bluetooth.connectedDevices([STEAM_SERVICE]);
  const device = await (known ?? (await scan(bluetooth))).connect({ timeout: SCAN_MS });
  try {
    await device.discoverAllServicesAndCharacteristics();
    for (const command of STEAM_SETUP_COMMANDS) {
      const value = Buffer.from(command).toString('base64');
      await device.writeCharacteristicWithResponseForService(STEAM_SERVICE, STEAM_COMMAND, value);
    }
  } catch (error) {
    // Left half connected, it would refuse the next try.
    await disconnect(device);
    throw error;
  }
  follow(device);
}
