import { resolve } from 'node:path';
import { Command, CommanderError } from 'commander';
import { loadStorageConfig } from '../config.js';
import { connectDatabase } from '../database/database.js';
import { describeError } from '../database/errors.js';
import { assertDatabaseMigrated } from '../database/migrations.js';
import type { AdminCommand } from './command.js';
import { commands } from './commands.js';

interface Terminal {
  environment: NodeJS.ProcessEnv;
  writeOutput(text: string): void;
  writeError(text: string): void;
}

/** Runs one admin command and returns the process's exit code. */
export async function runCli(args: string[], terminal: Terminal): Promise<number> {
  try {
    await createProgram(terminal).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    const isCommanderError = error instanceof CommanderError;
    if (isCommanderError && error.exitCode === 0) return 0;
    // Commander has already printed its own errors.
    if (!isCommanderError) terminal.writeError(`error: ${describeError(error)}\n`);
    if (args.includes('--json')) {
      terminal.writeOutput(formatJson({ error: describeError(error).replace(/^error: /, '') }));
    }
    return 1;
  }
}

function createProgram(terminal: Terminal): Command {
  const program = new Command('admin')
    .description('Sets up agencies in the database at DATABASE_URL.')
    .configureOutput({ writeOut: terminal.writeOutput, writeErr: terminal.writeError })
    .showHelpAfterError('Add --help for usage.')
    .exitOverride();

  for (const definition of commands) {
    const command = program.command(definition.name).description(definition.summary);
    if (definition.fileArgument) command.addArgument(definition.fileArgument);
    for (const option of definition.options ?? []) command.addOption(option);
    if (definition.details) command.addHelpText('after', `\n${definition.details}`);
    command
      .option('--json', 'print the result as JSON')
      .action(() => runCommand(definition, command, terminal));
  }
  return program;
}

async function runCommand(definition: AdminCommand, command: Command, terminal: Terminal) {
  const { databaseUrl, dataDirectory } = loadStorageConfig(terminal.environment);
  const options = command.opts<{ json?: boolean }>();
  // npm runs a script in the package's directory; INIT_CWD is where the user typed the command.
  const path = resolve(terminal.environment.INIT_CWD ?? '', command.args[0] ?? '');
  const reportProgress = (message: string) => terminal.writeError(`${message}\n`);

  const database = await connectDatabase(databaseUrl);
  try {
    if (!definition.allowsUnmigratedDatabase) await assertDatabaseMigrated(database);
    const result = await definition.run({ database, dataDirectory, options, path, reportProgress });
    terminal.writeOutput(
      options.json ? formatJson(result) : `${definition.formatResult(result).join('\n')}\n`,
    );
  } finally {
    await database.close();
  }
}

function formatJson(value: unknown): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}
