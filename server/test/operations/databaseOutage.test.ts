import { afterAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { LISTENER_APPLICATION_NAME } from '../../src/realtime/listener.js';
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

/** Ends the LISTEN connection and refuses new ones, as a full PostgreSQL does. The pool works on. */
async function blockListener() {
  const { name } = temporaryDatabase;
  await executeOnCluster(`alter database "${name}" allow_connections false`);
  onTestFinished(async () => {
    await executeOnCluster(`alter database "${name}" allow_connections true`);
  });
  await executeOnCluster(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = '${name}' and application_name = '${LISTENER_APPLICATION_NAME}'`,
  );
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
  const { proxy, server, driver, dispatcher, shift, sync } = await startProxiedServer();
  const socketBefore = await openSocket(server, driver);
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

test("a dispatcher's socket closes when LISTEN is lost, since it would miss alerts", async () => {
  const { server, dispatcher } = await startProxiedServer();
  const socket = await openSocket(server, dispatcher);
  socket.send({ type: 'ping' });
  await socket.takeEvent('pong');

  await blockListener();

  expect(await socket.closeCode).toBe(1012);
});

test("a dispatcher's new socket is refused until LISTEN is restored", async () => {
  const { server, dispatcher } = await startProxiedServer();
  await blockListener();

  const socket = await openSocket(server, dispatcher);

  expect(await socket.closeCode).toBeOneOf([1012, 1013]);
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
