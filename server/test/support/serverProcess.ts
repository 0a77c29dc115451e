import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { TEST_JWT_SECRET } from './fixtures.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Runs the server's entry point in a child process, on a loopback port. */
export function spawnServer(environment: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { JWT_SECRET: TEST_JWT_SECRET, HOST: '127.0.0.1', PORT: '0', ...environment },
  });
  const logLines = createInterface(child.stdout);
  const exit = Promise.all([once(child, 'exit'), text(child.stderr)]).then(([[code], stderr]) => ({
    exitCode: code as number | null,
    stderr,
  }));
  return { child, logLines, exit };
}

export async function startServerProcess(environment: NodeJS.ProcessEnv) {
  const { child, logLines, exit } = spawnServer(environment);
  const [firstLine] = await Promise.race([
    once(logLines, 'line'),
    exit.then(({ stderr }) => Promise.reject(new Error(`The server exited: ${stderr}`))),
  ]);
  return {
    url: `http://127.0.0.1:${JSON.parse(firstLine).port}`,
    /** Sends SIGTERM and waits for the exit. */
    stop() {
      child.kill('SIGTERM');
      return exit;
    },
  };
}
