import { z } from 'zod';
import { messageOf } from '../../utils/errors';

export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** One kind of saved thing. A record is `{version, data}` under the key `<name>/<id>`. */
export interface RecordKind<Data = unknown> {
  name: string;
  /** What a message calls one record, such as "airfoil". */
  label: string;
  schema: z.ZodType<Data>;
  /** `migrations[0]` turns version 1 into version 2, and so on. */
  migrations?: ((older: unknown) => unknown)[];
}

const SET_ASIDE = 'set-aside/';
const envelopeSchema = z.object({ version: z.number().int().min(1), data: z.unknown() });
const versionOf = (kind: RecordKind) => 1 + (kind.migrations?.length ?? 0);

function decode(kind: RecordKind, text: string): { data: unknown } | { fault: string } {
  try {
    const { version, data } = envelopeSchema.parse(JSON.parse(text));
    if (version > versionOf(kind)) return { fault: 'comes from a newer version of the app' };
    const pending = kind.migrations?.slice(version - 1) ?? [];
    return { data: kind.schema.parse(pending.reduce((older, migrate) => migrate(older), data)) };
  } catch {
    return { fault: 'is damaged' };
  }
}

/** Versioned, validated records. One that cannot be opened is kept, and never written over. */
export class RecordStore {
  /** Keys that hold something we could neither open nor move. */
  private readonly guarded = new Set<string>();
  private listed = false;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly report: (message: string) => void,
  ) {}

  /** Every record that opens, by id, for each kind in turn. */
  async load(kinds: RecordKind[]): Promise<Map<string, unknown>[]> {
    let keys: string[] = [];
    try {
      keys = await this.storage.getAllKeys();
      this.listed = true;
    } catch (error) {
      this.report(`Saved data could not be opened: ${messageOf(error)}`);
    }
    return Promise.all(kinds.map((kind) => this.loadKind(kind, keys)));
  }

  /** Saves a record, or deletes it when `data` is undefined. Resolves with whether it worked. */
  async write(kind: RecordKind, id: string, data: unknown): Promise<boolean> {
    const key = `${kind.name}/${id}`;
    try {
      if (!this.listed || this.guarded.has(key)) {
        throw new Error('what is stored could not be read. Restart the app to try again.');
      }
      if (data === undefined) await this.storage.removeItem(key);
      else {
        const record = { version: versionOf(kind), data: kind.schema.parse(data) };
        await this.storage.setItem(key, JSON.stringify(record));
      }
      return true;
    } catch (error) {
      this.report(`Your ${kind.label} could not be saved: ${messageOf(error)}`);
      return false;
    }
  }

  private async loadKind(kind: RecordKind, keys: string[]): Promise<Map<string, unknown>> {
    const records = new Map<string, unknown>();
    const prefix = `${kind.name}/`;
    const open = async (key: string) => {
      try {
        const text = (await this.storage.getItem(key)) ?? '';
        const decoded = decode(kind, text);
        if ('data' in decoded) return void records.set(key.slice(prefix.length), decoded.data);
        await this.move(key, `${SET_ASIDE}${key}@${Date.now()}`, text);
        this.report(`A saved ${kind.label} ${decoded.fault}, so it was set aside untouched.`);
      } catch (error) {
        this.guarded.add(key);
        this.report(`A saved ${kind.label} could not be opened: ${messageOf(error)}`);
      }
    };
    const own = keys.filter((key) => key.startsWith(prefix));
    await Promise.all(own.map(open));
    for (const asideKey of keys.filter((key) => key.startsWith(SET_ASIDE + prefix))) {
      const key = asideKey.slice(SET_ASIDE.length, asideKey.lastIndexOf('@'));
      if (own.includes(key) || !(await this.bringBack(kind, asideKey, key))) continue;
      own.push(key);
      await open(key);
    }
    return records;
  }

  /** What an older version of the app set aside returns once this version can read it. */
  private async bringBack(kind: RecordKind, asideKey: string, key: string): Promise<boolean> {
    try {
      const text = (await this.storage.getItem(asideKey)) ?? '';
      if ('fault' in decode(kind, text)) return false;
      await this.move(asideKey, key, text);
      return true;
    } catch {
      // It stays set aside, and the next start tries again.
      return false;
    }
  }

  private async move(fromKey: string, toKey: string, text: string): Promise<void> {
    await this.storage.setItem(toKey, text);
    await this.storage.removeItem(fromKey);
  }
}
