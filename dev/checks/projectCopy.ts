import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { EXPO_ENVIRONMENT } from '../stack/expoCli';
import { ROOT_DIRECTORY } from '../stack/paths';

/** A release bundle cannot be exported without an address. The checks never contact it. */
const SERVER_URL = 'https://runcard.invalid';
const LINKED_PATHS = ['node_modules', 'server/node_modules'];
const SKIPPED_PATHS = [...LINKED_PATHS, '.git', 'android', 'ios', 'dev/.data', 'server/data'];

export async function withTemporaryDirectory<Result>(
  work: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'runcard-check-'));
  try {
    return await work(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Runs `work` on a copy of the working tree, so that a check never changes the real one. */
export function withProjectCopy<Result>(work: (directory: string) => Promise<Result>) {
  return withTemporaryDirectory(async (directory) => {
    await cp(ROOT_DIRECTORY, directory, {
      recursive: true,
      filter: (source) => !SKIPPED_PATHS.includes(path.relative(ROOT_DIRECTORY, source)),
    });
    for (const linkedPath of LINKED_PATHS) {
      await symlink(path.join(ROOT_DIRECTORY, linkedPath), path.join(directory, linkedPath));
    }
    return work(directory);
  });
}

/** Returns the command's standard output. Rejects with its error output if it fails. */
export async function runCommand(directory: string, command: string, args: string[]) {
  const env = { ...process.env, ...EXPO_ENVIRONMENT, CI: '1', RUNCARD_SERVER_URL: SERVER_URL };
  const { stdout } = await promisify(execFile)(command, args, { cwd: directory, env });
  return stdout;
}

/** Prints the problems that `findProblems` returns, and fails the process if there are any. */
export function runCheck(findProblems: () => Promise<string[]>, successMessage: string): void {
  void findProblems().then((problems) => {
    console.log(problems.length === 0 ? successMessage : problems.join('\n'));
    process.exitCode = problems.length === 0 ? 0 : 1;
  });
}
