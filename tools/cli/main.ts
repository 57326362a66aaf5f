#!/usr/bin/env node
import { Command, CommanderError } from 'commander';
import { messageOf } from '../../src/utils/errors';
import { addAeroCommands } from './aero';
import { addCheckCommand } from './check';
import { addFlyCommand } from './fly';
import { addPropulsionCommands } from './propulsion';
import { addScenarioCommand } from './scenario';
import { addServeCommand } from './serve';

const program = new Command('fss')
  .description('Headless flights, script checks and lab results, as JSON.')
  .showSuggestionAfterError(false)
  .exitOverride();

addServeCommand(program);
addFlyCommand(program);
addCheckCommand(program);
addAeroCommands(program);
addPropulsionCommands(program);
addScenarioCommand(program);

program.parseAsync().catch((error: unknown) => {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode;
    return;
  }
  console.error(messageOf(error).replace(/\s*\n\s*/g, ' '));
  process.exitCode = 1;
});
