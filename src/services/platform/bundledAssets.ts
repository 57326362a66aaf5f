import { MainBundlePath, readFile, readFileAssets } from '@dr.pogodin/react-native-fs';
import { Buffer } from 'buffer';
import { Platform } from 'react-native';

/** A file of `assets/bundled`, which ships as Android's asset root and in the iOS main bundle. */
export async function readBundledAsset(path: string): Promise<ArrayBuffer> {
  const base64 = await (Platform.OS === 'android'
    ? readFileAssets(path, 'base64')
    : readFile(`${MainBundlePath}/${path}`, 'base64'));
  return new Uint8Array(Buffer.from(base64, 'base64')).buffer;
}
