import { bytesOf } from '../wire';

const LONGEST_NAME_BYTES = 100;
/** No control character or broken UTF-8, and no colon, after which Android reads a path as a URI. */
const ORDINARY_NAME = /^[ -9;-~\u00A0-\uFFFC]+$/;

/** A path or a write that the sandbox does not allow, as against an ordinary file error. */
export class Refusal extends Error {}

export const outsideFolder = () => new Refusal('it is outside the Scripts folder');

/** The path in its plain form, relative to the Scripts folder. Throws if a script may not use it. */
export function confinedPath(path: string, forWriting: boolean): string {
  if (/^([\\/~]|[a-z]+:)/i.test(path)) throw outsideFolder();
  const names: string[] = [];
  for (const name of path.split(/[\\/]/)) {
    if (name === '..' && names.pop() === undefined) throw outsideFolder();
    if (name !== '..' && name !== '.' && name !== '') names.push(name);
  }
  if (names.some((name) => name.startsWith('.'))) throw new Refusal('hidden files are off limits');
  const isOrdinary = (name: string) =>
    ORDINARY_NAME.test(name) && bytesOf(name).length <= LONGEST_NAME_BYTES;
  if (names.length === 0 || !names.every(isOrdinary)) throw new Refusal('it is not a file name');
  const confined = names.join('/');
  if (forWriting && /\.lua[. ]*$/i.test(confined)) throw new Refusal('scripts are read-only');
  return confined;
}
