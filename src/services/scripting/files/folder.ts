import type { Bytes } from '../wire';

/** A flat folder on the device. */
export interface Folder {
  list(): Promise<string[]>;
  read(name: string): Promise<Bytes>;
  /** If it is interrupted, the file is afterwards either the old one or the new one. */
  replace(name: string, bytes: Bytes): Promise<void>;
  append(name: string, bytes: Bytes): Promise<void>;
  remove(name: string): Promise<void>;
}
