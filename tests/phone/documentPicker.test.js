import { Buffer } from 'buffer';
import { installNativeModule } from './support/nativeModules';

const picker = installNativeModule('RNDocumentPicker', {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
});
const files = new Map();
installNativeModule('ReactNativeFs', {
  getConstants: () => ({}),
  stat: async (path) => ({ size: files.get(path).length }),
  readFile: async (path) => files.get(path).toString('base64'),
  unlink: async (path) => files.delete(path),
});
const { pickTextFile } = require('../../src/services/platform/documentPicker');

function offer(bytes, size) {
  picker.pick.mockResolvedValue([{ uri: 'content://drive/7', name: 'göe 187.dat', size }]);
  picker.keepLocalCopy.mockReset().mockImplementation(async () => {
    files.set('/My Cache/picked', bytes);
    return [{ status: 'success', localUri: 'file:///My%20Cache/picked' }];
  });
}

test('a picked file is read even if it is not UTF-8, and its copy is removed', async () => {
  offer(Buffer.from('G\xd6E\n1 0', 'latin1'), 7);
  expect(await pickTextFile(1e6)).toEqual({ name: 'göe 187.dat', text: 'G\uFFFDE\n1 0' });
  expect(files.size).toBe(0);
});

test('a file that is too large is refused before it is copied', async () => {
  offer(Buffer.alloc(0), 2e6);
  await expect(pickTextFile(1e6)).rejects.toThrow('larger than 1 MB');
  expect(picker.keepLocalCopy).not.toHaveBeenCalled();
});

test('a file of unknown size is measured before it is read', async () => {
  offer(Buffer.alloc(1e6 + 1), null);
  await expect(pickTextFile(1e6)).rejects.toThrow('larger than 1 MB');
  expect(files.size).toBe(0);
});

test('a failed copy names its cause', async () => {
  offer(Buffer.alloc(0), 1);
  picker.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'offline' }]);
  await expect(pickTextFile(1e6)).rejects.toThrow('could not be read: offline');
});

test('cancelling the picker is not an error', async () => {
  picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickTextFile(1e6)).toBeUndefined();
});
