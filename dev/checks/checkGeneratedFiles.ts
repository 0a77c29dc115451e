// Runs each generator in a copy of the working tree, and fails if that changes a generated file.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../stack/paths';
import { runCheck, runCommand, withProjectCopy } from './projectCopy';

/** drizzle-kit exits with 0 even when it fails or needs an answer, so its output is checked too. */
const NO_SCHEMA_CHANGES = 'No schema changes';

const GENERATORS = [
  {
    npmArgs: ['run', 'generate:api'],
    filePaths: ['server/openapi.json', 'api/schema.generated.ts'],
    expectedOutput: '',
  },
  {
    npmArgs: ['run', 'generate:migrations'],
    filePaths: ['database/migrations.generated.ts'],
    expectedOutput: NO_SCHEMA_CHANGES,
  },
  {
    npmArgs: ['--prefix', 'server', 'run', 'generate:migrations'],
    filePaths: ['server/migrations/meta/_journal.json'],
    expectedOutput: NO_SCHEMA_CHANGES,
  },
];

async function findStaleFiles(copyDirectory: string): Promise<string[]> {
  const problems: string[] = [];
  for (const { npmArgs, filePaths, expectedOutput } of GENERATORS) {
    const output = await runCommand(copyDirectory, 'npm', npmArgs);
    for (const filePath of filePaths) {
      const current = await readFile(path.join(ROOT_DIRECTORY, filePath));
      const regenerated = await readFile(path.join(copyDirectory, filePath));
      if (!current.equals(regenerated) || !output.includes(expectedOutput)) {
        problems.push(`${filePath} is stale. Run \`npm ${npmArgs.join(' ')}\`.`);
      }
    }
  }
  return problems;
}

runCheck(() => withProjectCopy(findStaleFiles), 'Generated files are up to date.');
