import type { Command } from 'commander';

export function addFlyCommand(program: Command): void {
  void program;
}
