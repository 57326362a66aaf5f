import { basename } from 'node:path';
import { messageOf } from '../../../src/utils/errors';

const TIMEOUT_MS = 120_000;

/** What a path or a URL may end in, such as `#scale=31.6&offset=-50`. */
export const SCALING = /#((?:scale|offset)=.*)/;

export const isUrl = (location: string): boolean => /^https?:\/\//i.test(location);

/** This goes into the app, so it leaves out a path's folders and a URL's password and query. */
export function publicName(location: string): string {
  if (!isUrl(location)) return basename(location.replace(SCALING, ''));
  const { origin, pathname } = new URL(location);
  return origin + pathname;
}

/** Runs a step, and puts the name of its source before any error. */
export async function naming<T>(location: string, step: () => Promise<T>): Promise<T> {
  try {
    return await step();
  } catch (error) {
    const cause = error instanceof Error && error.cause ? ` (${messageOf(error.cause)})` : '';
    throw new Error(`${publicName(location)}: ${messageOf(error)}${cause}`, { cause: error });
  }
}

export async function fetchOk(url: string, request: RequestInit): Promise<Response> {
  const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok) throw new Error(`HTTP ${response.status} ${response.statusText}`);
  return response;
}
