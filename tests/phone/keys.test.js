import { Platform } from 'react-native';
import { emitFromNative, installNativeModule } from './support/nativeModules';

installNativeModule('RNKeyEvent', {});
const { listenForLetter } = require('../../src/services/platform/keys');

test.each(['ios', 'android'])('on %s, h and H count once each, and only while listening', (os) => {
  jest.replaceProperty(Platform, 'OS', os);
  const onPress = jest.fn();
  const stop = listenForLetter('h', onPress);
  emitFromNative('onKeyDown', { pressedKey: 'h' });
  for (const pressedKey of ['h', 'H', 'j', '\0']) emitFromNative('onKeyUp', { pressedKey });
  stop();
  emitFromNative('onKeyUp', { pressedKey: 'h' });
  expect(onPress).toHaveBeenCalledTimes(2);
});
