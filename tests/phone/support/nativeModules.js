import { DeviceEventEmitter, NativeModules } from 'react-native';

/**
 * Stands in for a module's Kotlin or Swift side, for `NativeModules` and `TurboModuleRegistry`
 * alike. Call it before requiring the code under test.
 */
export function installNativeModule(name, methods) {
  NativeModules[name] = { addListener() {}, removeListeners() {}, ...methods };
  return NativeModules[name];
}

/** Raises an event as a legacy module does, for a `NativeEventEmitter` to hear. */
export const emitFromNative = (event, payload) => DeviceEventEmitter.emit(event, payload);

/** A TurboModule's `EventEmitter` property, with `emit` for the test to call. */
export function nativeEvent() {
  const listeners = new Set();
  const subscribe = (listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return Object.assign(subscribe, { emit: (value) => listeners.forEach((hear) => hear(value)) });
}

/** AsyncStorage's native side. Returns the stored text by key. */
export function installStorage() {
  const stored = new Map();
  installNativeModule('RNAsyncStorage', {
    getKeys: async () => [...stored.keys()],
    getValues: async (_, keys) => keys.map((key) => ({ key, value: stored.get(key) ?? null })),
    setValues: async (_, entries) => entries.forEach(({ key, value }) => stored.set(key, value)),
    removeValues: async (_, keys) => keys.forEach((key) => stored.delete(key)),
  });
  return stored;
}
