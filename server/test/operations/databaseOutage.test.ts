import { afterAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { createTemporaryDatabase, executeOnCluster } from '../support/postgres.js';
import { buildAlert } from '../support/records.js';
import { createScenario } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { startDatabaseProxy } from '../support/tcpProxy.js';
import { startTestServer } from '../support/testServer.js';

const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
afterAll(temporaryDatabase.drop);

async function startProxiedServer() {
  const proxy = await startDatabaseProxy(temporaryDatabase.url);
  const server = await startTestServer({ DATABASE_URL: proxy.url }, createLogger('silent'));
  onTestFinished(async () => {
    await server.stop();
    await proxy.stop();
  });
  return { proxy, server, ...(await createScenario(server)) };
}

test('requests get 503 while PostgreSQL is down, and succeed when it is back', async () => {
  const { proxy, server, driver } = await startProxiedServer();

  await proxy.stop();
  await server.request().get('/health').expect(503);
  const { body } = await server.request(driver).get('/agency');
  await proxy.restart();

  expect(body.code).toBe('database_unavailable');
  await server.request(driver).get('/agency').expect(200);
});

test('an alert on a socket is answered with retry while PostgreSQL is down', async () => {
  const { proxy, server, driver, shift } = await startProxiedServer();
  const socket = await openSocket(server, driver);
  socket.send({ type: 'ping' });
  await socket.takeEvent('pong');

  await proxy.stop();
  socket.send(buildAlert(shift));

  expect((await socket.takeEvent('ack')).data.status).toBe('retry');
});

test('after an outage, sockets are told to reconnect and LISTEN works again', async () => {
  const { proxy, server, dispatcher, shift, sync } = await startProxiedServer();
  const socketBefore = await openSocket(server, dispatcher);
  socketBefore.send({ type: 'ping' });
  await socketBefore.takeEvent('pong');

  await proxy.stop();
  await proxy.restart();

  expect(await socketBefore.closeCode).toBe(1012);
  const socketAfter = await openSocket(server, dispatcher);
  socketAfter.send({ type: 'ping' });
  await socketAfter.takeEvent('pong');
  await sync([buildAlert(shift)]);
  expect((await socketAfter.takeEvent('alert')).data.status).toBe('raised');
});

test('the server survives the termination of its backends in the middle of a transaction', async () => {
  const { server, agency, driver } = await startProxiedServer();

  const interrupted = server.database.withAgency(agency.id, () =>
    executeOnCluster(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity
       where datname = '${temporaryDatabase.name}'`,
    ),
  );

  await expect(interrupted).rejects.toThrow();
  await vi.waitFor(() => server.request(driver).get('/agency').expect(200), { timeout: 10_000 });
});
