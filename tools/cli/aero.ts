import type { Command } from 'commander';

export function addAeroCommands(program: Command): void {
  void program;
}
