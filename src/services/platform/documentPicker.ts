import { readFile, stat, unlink } from '@dr.pogodin/react-native-fs';
import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { checkFileSize, type PickedFile } from './pickedFile';

async function readPicked(maxBytes: number): Promise<PickedFile> {
  const [picked] = await pick();
  const name = picked.name ?? 'The file';
  checkFileSize(name, picked.size ?? 0, maxBytes);
  // Android gives a content URI, perhaps to a cloud file of unknown size. A copy has a path and a size.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'picked' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`${name} could not be read: ${copy.copyError}`);
  const path = decodeURIComponent(copy.localUri);
  try {
    checkFileSize(name, (await stat(path)).size, maxBytes);
    return { name, text: await readFile(path, 'utf8') };
  } finally {
    await unlink(path);
  }
}

/** Asks the user for a text file. Undefined if they cancel. */
export async function pickTextFile(maxBytes: number): Promise<PickedFile | undefined> {
  try {
    return await readPicked(maxBytes);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
}
