import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';

/** A file of `assets/bundled`, which ships as Android's asset root and in the iOS main bundle. */
export async function readBundledAsset(path: string): Promise<ArrayBuffer> {
  const base64 = await (Platform.OS === 'android'
    ? readFileAssets(path, 'base64')
    : readFile(`${MainBundlePath}/${path}`, 'base64'));
  // Without a JIT this is three times as fast as `Buffer.from`, and there are megabytes of it.
  return toByteArray(base64).buffer as ArrayBuffer;
}
