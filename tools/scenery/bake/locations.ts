import { basename } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { messageOf } from '../../../src/utils/errors';

const TIMEOUT_MS = 120_000;
const RETRY_AFTER_MS = 500;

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
  const attempt = () => fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
  // A server may have closed the last connection while a tile was being worked on.
  const response = await attempt().catch(() => setTimeout(RETRY_AFTER_MS).then(attempt));
  if (!response.ok) throw new Error(`HTTP ${response.status} ${response.statusText}`);
  return response;
}
