import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Logger } from 'pino';
import supertest from 'supertest';
import { afterAll, inject } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { TEST_JWT_SECRET } from './fixtures.js';
import { createTemporaryDatabase } from './postgres.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a server on a loopback port, with a database and a data directory of its own. */
export async function startTestServer(
  environment: NodeJS.ProcessEnv = {},
  logger: Logger = createLogger('error'),
) {
  const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'runcard-test-'));
  const config = loadConfig({
    DATABASE_URL: temporaryDatabase.url,
    DATABASE_POOL_SIZE: '4',
    DATA_DIRECTORY: dataDirectory,
    JWT_SECRET: TEST_JWT_SECRET,
    HOST: '127.0.0.1',
    PORT: '0',
    ...environment,
  });
  const server = await startServer(config, logger);
  const url = `http://127.0.0.1:${server.port}`;

  return {
    ...server.dependencies,
    url,
    /** A supertest agent, signed in as `user` if one is given. */
    request(user?: { accessToken: string }) {
      const agent = supertest.agent(url);
      return user ? agent.auth(user.accessToken, { type: 'bearer' }) : agent;
    },
    async stop() {
      await server.stop();
      await temporaryDatabase.drop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}

/** Await this at the top level of a test file. The server stops after the file's last test. */
export async function useTestServer(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options);
  afterAll(server.stop);
  return server;
}
