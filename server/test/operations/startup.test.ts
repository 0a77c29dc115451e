import { describe, expect, onTestFinished, test } from 'vitest';
import { loadConfig } from '../../src/config.js';
import { createLogger } from '../../src/logger.js';
import { startServer } from '../../src/server.js';
import { TEST_JWT_SECRET } from '../support/fixtures.js';
import { createTemporaryDatabase } from '../support/postgres.js';
import { spawnServer } from '../support/serverProcess.js';
import { startDatabaseProxy } from '../support/tcpProxy.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();
const settings = {
  DATABASE_URL: server.config.databaseUrl,
  JWT_SECRET: TEST_JWT_SECRET,
  PORT: '0',
};
const production = { NODE_ENV: 'production', TRUSTED_PROXIES: 'loopback' };

async function startWith(overrides: NodeJS.ProcessEnv) {
  return startServer(loadConfig({ ...settings, ...overrides }), createLogger('silent'));
}

describe('start-up fails and names the setting', () => {
  test.each([
    [{ DATABASE_URL: '' }, 'DATABASE_URL is not set'],
    [{ DATABASE_URL: 'localhost' }, 'DATABASE_URL must be a postgres:// URL'],
    [{ JWT_SECRET: '' }, 'JWT_SECRET is not set'],
    [{ PORT: 'http' }, 'PORT must be a number'],
    [{ PORT: new URL(server.url).port }, 'Cannot listen on HOST and PORT'],
    [{ TRUSTED_PROXIES: 'true' }, 'TRUSTED_PROXIES must list'],
    [{ CORS_ORIGINS: 'https://example.org/' }, 'CORS_ORIGINS must list'],
    [{ TLS_CERT_FILE: 'cert.pem' }, 'TLS_CERT_FILE and TLS_KEY_FILE must be set together'],
    [{ TLS_CERT_FILE: 'missing', TLS_KEY_FILE: 'missing' }, 'Cannot load TLS_CERT_FILE'],
    [{ NODE_ENV: 'production' }, 'Production requires TLS'],
    [{ ...production, JWT_SECRET: 'changeme' }, 'JWT_SECRET is too weak'],
    [{ ...production, JWT_SECRET: 'secret'.repeat(10) }, 'JWT_SECRET is too weak'],
  ])('with %o', async (overrides, message) => {
    await expect(startWith(overrides)).rejects.toThrow(message);
  });

  test('with a database that is not migrated', async () => {
    const emptyDatabase = await createTemporaryDatabase();
    onTestFinished(emptyDatabase.drop);

    await expect(startWith({ DATABASE_URL: emptyDatabase.url })).rejects.toThrow('is not migrated');
  });
});

test('outside production the server listens on loopback by default', () => {
  expect(loadConfig(settings).host).toBe('127.0.0.1');
});

test('an unreachable database ends the process with one line', async () => {
  const proxy = await startDatabaseProxy(settings.DATABASE_URL);
  await proxy.stop();

  const { exitCode, stderr } = await spawnServer({ DATABASE_URL: proxy.url }).exit;

  expect(exitCode).toBe(1);
  expect(stderr).toMatch(/^Cannot connect to the database at DATABASE_URL: .*ECONNREFUSED.*\n$/);
});
