import { installNativeModule } from './nativeModules';

/**
 * react-native-fs's native side, with iOS's refusal to move a file over another.
 * `files` holds base64 by path. After `changesLeft` changes, the next is cut short as by a crash.
 */
export function installFileSystem() {
  const files = new Map();
  const disk = { files, changesLeft: Infinity };
  const read = (path) => files.get(path) ?? fail(`ENOENT: ${path}`);
  const change =
    (apply, onCrash) =>
    async (...args) => {
      if (disk.changesLeft-- > 0) return void apply(...args);
      if (disk.changesLeft === -1) onCrash?.(...args);
      fail('the app was ended');
    };
  const bytesOf = (base64) => Buffer.from(base64, 'base64');

  installNativeModule('ReactNativeFs', {
    getConstants: () => ({ DocumentDirectoryPath: '/Documents', FileTypeRegular: 0 }),
    mkdir: async () => {},
    exists: async (path) => files.has(path),
    readFile: async (path) => read(path),
    readDir: async (folder) =>
      [...files.keys()]
        .filter((path) => path.slice(0, path.lastIndexOf('/')) === folder)
        .map((path) => ({ path, name: path.slice(folder.length + 1), type: 0 })),
    writeFile: change(
      (path, base64) => files.set(path, base64),
      (path, base64) => files.set(path, base64.slice(0, 8)),
    ),
    appendFile: change((path, base64) =>
      files.set(path, Buffer.concat([bytesOf(read(path)), bytesOf(base64)]).toString('base64')),
    ),
    moveFile: change((from, to) => {
      if (files.has(to)) fail(`EEXIST: ${to}`);
      files.set(to, read(from)).delete(from);
    }),
    unlink: change((path) => files.delete(path) || fail(`ENOENT: ${path}`)),
  });
  return disk;
}

function fail(message) {
  throw new Error(message);
}
