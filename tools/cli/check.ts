import type { Command } from 'commander';
import { printJson } from './io';

export function addCheckCommand(program: Command): void {
  program
    .command('check')
    .description("Check a Lua script's syntax without running it.")
    .argument('<file.lua>')
    .action(async (path: string) => {
      const { openLuaFile } = await import('./luaFile');
      await openLuaFile(path);
      printJson({ ok: true });
    });
}
