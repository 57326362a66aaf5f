import { lstatSync, readFileSync, realpathSync, statSync } from 'node:fs';
import { appendFile, rename, writeFile } from 'node:fs/promises';
import { basename, dirname, join, relative } from 'node:path';
import { overQuota, QUOTA_BYTES, type Disk } from '../../src/services/scripting/files/dataFiles';
import { confinedPath, outsideFolder, Refusal } from '../../src/services/scripting/files/paths';

const linkStats = (path: string) => lstatSync(path, { throwIfNoEntry: false });

/** Where a path leads once every link is followed. Its last part need not exist yet. */
function resolved(path: string): string {
  try {
    return linkStats(path) ? realpathSync(path) : join(realpathSync(dirname(path)), basename(path));
  } catch {
    throw new Error('No such file or directory');
  }
}

/** The folder that holds a script, as its Scripts folder. */
export function diskBeside(scriptPath: string): Disk {
  const root = realpathSync(dirname(scriptPath));
  const script = realpathSync(scriptPath);

  return {
    locate(path, forWriting) {
      const target = resolved(join(root, path));
      if (relative(root, target).startsWith('..')) throw outsideFolder();
      const stats = linkStats(target);
      if (stats && !stats.isFile()) throw new Error('Not a regular file');
      if (forWriting && target === script) throw new Refusal('scripts are read-only');
      if (forWriting && stats && stats.nlink > 1) throw new Refusal('it is linked to another file');
      return confinedPath(relative(root, target), forWriting);
    },
    load(name) {
      const stats = statSync(join(root, name), { throwIfNoEntry: false });
      if (stats && stats.size > QUOTA_BYTES) throw overQuota();
      return stats && readFileSync(join(root, name), 'latin1');
    },
    async replace(name, bytes) {
      const target = join(root, name);
      const draft = join(dirname(target), `.${basename(target)}.${process.pid}`);
      await writeFile(draft, bytes, {
        encoding: 'latin1',
        flag: 'wx',
        mode: linkStats(target)?.mode,
      });
      await rename(draft, target);
    },
    append: (name, bytes) => appendFile(join(root, name), bytes, 'latin1'),
  };
}
