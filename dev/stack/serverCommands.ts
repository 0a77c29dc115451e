import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { SERVER_DIRECTORY } from './paths';

/** Where one server keeps its state. */
export interface ServerStorage {
  databaseUrl: string;
  dataDirectory: string;
}

interface ServerOptions {
  port: number;
  /** Default: loopback only. */
  host?: string;
  jwtSecret: string;
  corsOrigins: string[];
}

const HEALTH_POLL_INTERVAL_MS = 100;
const START_TIMEOUT_MS = 90_000;

export function assertServerPackagesInstalled(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/express'))) {
    throw new Error("The server's packages are not installed. Run `npm ci --prefix server`.");
  }
}

function getProcessOptions({ databaseUrl, dataDirectory }: ServerStorage, settings = {}) {
  const storageSettings = { DATABASE_URL: databaseUrl, DATA_DIRECTORY: dataDirectory };
  return {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, NODE_ENV: 'development' as const, ...storageSettings, ...settings },
  };
}

/** Runs `npm run admin -- ...args --json` and returns its output. */
export async function runAdminCommand<Output = unknown>(
  storage: ServerStorage,
  args: string[],
): Promise<Output> {
  try {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/cli/main.ts', ...args, '--json'],
      getProcessOptions(storage),
    );
    return JSON.parse(stdout) as Output;
  } catch (error) {
    const { stdout, stderr, message } = error as Error & { stdout?: string; stderr?: string };
    const reason = stdout?.trim() || stderr?.trim() || message;
    throw new Error(`The admin command ${args[0]} failed: ${reason}`, { cause: error });
  }
}

/** Starts the real server in a process of its own, and resolves when `/health` answers. */
export async function startServerProcess(storage: ServerStorage, options: ServerOptions) {
  const serverUrl = `http://127.0.0.1:${options.port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    ...getProcessOptions(storage, {
      PORT: options.port,
      HOST: options.host,
      JWT_SECRET: options.jwtSecret,
      CORS_ORIGINS: options.corsOrigins.join(),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
    }),
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const exited = once(child, 'exit');
  const killChild = () => child.kill();
  process.once('exit', killChild);

  async function stop(): Promise<void> {
    process.off('exit', killChild);
    killChild();
    await exited;
  }

  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (child.exitCode === null && Date.now() < deadlineMs) {
    const response = await fetch(`${serverUrl}/health`).catch(() => null);
    if (response?.ok) return { serverUrl, stop };
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  await stop();
  throw new Error(`The server did not start on port ${options.port}.`);
}
