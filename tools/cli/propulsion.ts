import type { Command } from 'commander';

export function addPropulsionCommands(program: Command): void {
  void program;
}
