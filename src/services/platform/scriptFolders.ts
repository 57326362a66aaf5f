import * as fs from '@dr.pogodin/react-native-fs';
import type { Folder } from '../scripting/files/folder';

// iOS will not move a file over another, so a save takes four steps. The draft is renamed once it
// is complete, and a complete draft that is found later finishes its journey.
const PARTIAL = '.partial-';
const COMPLETE = '.complete-';

/** The library's "ascii" is one character for each byte. */
const BYTES = 'ascii';

function folderAt(root: string): Folder {
  const pathOf = (name: string) => `${root}/${name}`;

  async function unlink(name: string) {
    if (await fs.exists(pathOf(name))) await fs.unlink(pathOf(name));
  }

  async function putInPlace(name: string) {
    await unlink(name);
    await fs.moveFile(pathOf(COMPLETE + name), pathOf(name));
  }

  async function finishSaving(name: string) {
    if (await fs.exists(pathOf(COMPLETE + name))) await putInPlace(name);
  }

  return {
    async list() {
      await fs.mkdir(root);
      for (const name of await fs.readdir(root)) {
        if (name.startsWith(PARTIAL)) await unlink(name);
        if (name.startsWith(COMPLETE)) await putInPlace(name.slice(COMPLETE.length));
      }
      return (await fs.readdir(root)).filter((name) => !name.startsWith('.'));
    },
    read: (name) => fs.readFile(pathOf(name), BYTES),
    async replace(name, bytes) {
      await finishSaving(name);
      await fs.writeFile(pathOf(PARTIAL + name), bytes, BYTES);
      await fs.moveFile(pathOf(PARTIAL + name), pathOf(COMPLETE + name));
      await putInPlace(name);
    },
    append: (name, bytes) => fs.appendFile(pathOf(name), bytes, BYTES),
    async remove(name) {
      await unlink(COMPLETE + name);
      await unlink(name);
    },
  };
}

const SCRIPTS = `${fs.DocumentDirectoryPath}/Scripts`;

/** What scripts read and write. */
export const dataFolder = folderAt(SCRIPTS);
/** The scripts themselves, where no script can reach. */
export const savedScriptsFolder = folderAt(`${SCRIPTS}/.saved`);
