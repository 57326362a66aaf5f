import type { Command } from 'commander';

export function addScenarioCommand(program: Command): void {
  void program;
}
