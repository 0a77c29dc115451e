import getPort from 'get-port';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Agency } from '@/api/types';

import { DEMO_AGENCY } from '../demo/agencyDescription';
import { writeDemoAgencyFiles } from '../demo/writeDemoAgencyFiles';
import { DISPATCHER } from './logins';
import { createDatabase, dropDatabase, getDatabaseUrl } from './postgres';
import { seedAgency, seedUser, type Stack } from './seedAgency';
import {
  assertServerPackagesInstalled,
  runAdminCommand,
  startServerProcess,
} from './serverCommands';

export interface DemoStack extends Stack {
  agency: Agency;
}

const LOCAL_START_HOUR = 8;

/** The zone in which it is now morning, so that no test runs into the end of the service day. */
function getMorningTimezone(): string {
  const offsetHours = ((LOCAL_START_HOUR - new Date().getUTCHours() + 36) % 24) - 12;
  // The Etc zones have the opposite sign of their UTC offset.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/**
 * Starts the real server on a free port and a database of its own, with the demo agency and its
 * dispatcher. `stop` removes all of it.
 */
export async function startTemporaryStack({ corsOrigins = [] as string[] } = {}) {
  assertServerPackagesInstalled();
  const databaseName = `runcard_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'runcard-'));
  const storage = { databaseUrl: getDatabaseUrl(databaseName), dataDirectory };
  const timezone = getMorningTimezone();
  let server: Awaited<ReturnType<typeof startServerProcess>> | undefined;

  async function stop(): Promise<void> {
    await server?.stop();
    await dropDatabase(databaseName);
    await rm(dataDirectory, { recursive: true, force: true });
  }

  try {
    const [files] = await Promise.all([
      writeDemoAgencyFiles(path.join(dataDirectory, 'demo'), timezone),
      runAdminCommand(storage, ['migrate']),
    ]);
    await seedAgency(storage, { ...DEMO_AGENCY, ...files, timezone });
    const jwtSecret = randomBytes(32).toString('hex');
    server = await startServerProcess(storage, { port: await getPort(), jwtSecret, corsOrigins });
    const runningStack = { ...storage, serverUrl: server.serverUrl };
    const { agency } = await seedUser(runningStack, {
      ...DISPATCHER,
      agencyCode: DEMO_AGENCY.code,
      role: 'dispatcher',
    });
    const stack: DemoStack = { ...runningStack, agency };
    return { stack, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
