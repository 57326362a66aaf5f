import { spawnSync } from 'node:child_process';

export const FSS = 'dist/cli/fss.mjs';

/** Runs the built command. `results` holds each line of standard output, parsed. */
export function fss(...args) {
  const { status, stdout, stderr } = spawnSync('node', [FSS, ...args], { encoding: 'utf8' });
  return {
    status,
    stdout,
    stderr,
    get results() {
      return stdout
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line));
    },
  };
}
