import { messageOf } from '../../../utils/errors';
import type { Bytes } from '../wire';
import type { Folder } from './folder';
import { confinedPath, Refusal } from './paths';

export const QUOTA_BYTES = 4_000_000;
const MOST_FILES = 100;
const SAVE_DELAY_MS = 500;

export const overQuota = () =>
  new Refusal(`the files would pass their ${QUOTA_BYTES / 1e6} MB quota`);

export interface Disk extends Pick<Folder, 'replace' | 'append'> {
  /** The one name under which the file is kept. Throws if the disk's own rules refuse it. */
  locate(path: string, forWriting: boolean): string;
  /** The file as it was found, if there is one. Each name is asked for once. */
  load(name: string): Bytes | undefined;
}

interface File {
  bytes: Bytes;
  /** How much of it is on disk unchanged, or undefined if the file there must be replaced. */
  savedLength?: number;
}

/**
 * The files that scripts read and write. Lua's io is synchronous and a phone's disk is not, so they
 * are held in memory and saved behind the script's back.
 */
export class DataFiles {
  private readonly files = new Map<string, File>();
  private usedBytes = 0;
  private saving = Promise.resolve();
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly disk: Disk,
    private readonly onSaveFailed: (message: string) => void,
  ) {}

  /** Opens as C's fopen does for "r", "w" and "a". Returns the name for the other methods. */
  open(path: string, kind: string, forWriting: boolean): string {
    const name = this.disk.locate(confinedPath(path, forWriting), forWriting);
    if (!this.files.has(name)) {
      const bytes = this.disk.load(name);
      if (bytes === undefined && kind === 'r') throw new Error('No such file or directory');
      if (this.files.size >= MOST_FILES) throw new Refusal(`there are already ${MOST_FILES} files`);
      this.reserve(bytes?.length ?? 0);
      this.files.set(name, { bytes: bytes ?? '', savedLength: bytes?.length });
    }
    if (kind === 'w') {
      this.usedBytes -= this.read(name).length;
      Object.assign(this.file(name), { bytes: '', savedLength: undefined });
    }
    if (forWriting) this.saveSoon();
    return name;
  }

  read(name: string): Bytes {
    return this.file(name).bytes;
  }

  /** Returns the position after what was written. */
  write(name: string, at: number, bytes: Bytes): number {
    const file = this.file(name);
    const end = at + bytes.length;
    if (bytes === '') return at;
    this.reserve(Math.max(0, end - file.bytes.length));
    if (at < file.bytes.length) {
      file.bytes = file.bytes.slice(0, at) + bytes + file.bytes.slice(end);
      file.savedLength = undefined;
    } else {
      file.bytes += '\0'.repeat(at - file.bytes.length) + bytes;
    }
    this.saveSoon();
    return end;
  }

  sizes(): { name: string; sizeBytes: number }[] {
    return [...this.files].map(([name, { bytes }]) => ({ name, sizeBytes: bytes.length }));
  }

  /** Drops a file from memory, after which its owner may remove it from the disk. */
  forget(name: string): Promise<void> {
    this.usedBytes -= this.files.get(name)?.bytes.length ?? 0;
    this.files.delete(name);
    return this.saving;
  }

  /** Resolves once everything written so far has been saved, or its failure reported. */
  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    return (this.saving = this.saving.then(async () => {
      for (const [name, file] of this.files) await this.save(name, file);
    }));
  }

  private file(name: string): File {
    const file = this.files.get(name);
    if (!file) throw new Error(`${name} has been deleted`);
    return file;
  }

  private reserve(bytes: number): void {
    if (this.usedBytes + bytes > QUOTA_BYTES) throw overQuota();
    this.usedBytes += bytes;
  }

  private saveSoon(): void {
    this.timer ??= setTimeout(() => void this.flush(), SAVE_DELAY_MS);
  }

  private async save(name: string, file: File): Promise<void> {
    const { bytes, savedLength } = file;
    if (savedLength === bytes.length) return;
    file.savedLength = bytes.length;
    try {
      if (savedLength === undefined) await this.disk.replace(name, bytes);
      else await this.disk.append(name, bytes.slice(savedLength));
    } catch (error) {
      file.savedLength = undefined;
      this.onSaveFailed(`${name} could not be saved: ${messageOf(error)}`);
    }
  }
}

/** Reads a whole folder up front, which the quota keeps small. */
export async function openDataFiles(folder: Folder, onSaveFailed: (message: string) => void) {
  const found = new Map<string, Bytes>();
  for (const name of await folder.list()) found.set(name, await folder.read(name));
  const files = new DataFiles(
    {
      replace: folder.replace,
      append: folder.append,
      load: (name) => found.get(name),
      locate(path) {
        if (path.includes('/')) throw new Error('No such file or directory');
        return path;
      },
    },
    onSaveFailed,
  );
  for (const name of found.keys()) files.open(name, 'r', false);
  found.clear();
  return files;
}
