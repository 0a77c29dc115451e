import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { shifts } from '../../src/shifts/tables.js';
import { buildAlert, getInstant } from '../support/records.js';
import { createRunningScenario, createScenario } from '../support/scenario.js';
import { startServerProcess } from '../support/serverProcess.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

test('an alert that overtakes its shift reaches dispatch with position, driver and vehicle', async () => {
  const { driver, dispatcher, vehicle, shift } = await createScenario(server);
  const dispatcherSocket = await openSocket(server, dispatcher);
  const alert = buildAlert(shift, { tripRunId: randomUUID() });

  (await openSocket(server, driver)).send(alert);

  expect((await dispatcherSocket.takeEvent('alert')).data).toMatchObject({
    id: alert.data.id,
    status: 'raised',
    lat: alert.data.lat,
    lon: alert.data.lon,
    driverName: driver.displayName,
    fleetNumber: vehicle.fleetNumber,
  });
});

test('an alert is stored by the time it is acknowledged on the socket', async () => {
  const { driver, shift, getAsDispatcher } = await createScenario(server);
  const socket = await openSocket(server, driver);

  socket.send(buildAlert(shift));

  expect((await socket.takeEvent('ack')).data.status).toBe('accepted');
  expect(await getAsDispatcher('/dispatch/alerts')).toHaveLength(1);
});

test('an alert sent by socket and by HTTP at once is stored once', async () => {
  const { driver, shift, sync, getAsDispatcher } = await createScenario(server);
  const socket = await openSocket(server, driver);
  const alert = buildAlert(shift);

  socket.send(alert);
  await Promise.all([sync([alert]), socket.takeEvent('ack')]);

  expect(await getAsDispatcher('/dispatch/alerts')).toHaveLength(1);
});

test('an alert reaches a dispatcher on another server process', async () => {
  const { dispatcher, shift, sync } = await createScenario(server);
  const otherServer = await startServerProcess({ DATABASE_URL: server.config.databaseUrl });
  onTestFinished(async () => void (await otherServer.stop()));
  const socket = await openSocket(otherServer, dispatcher);
  const alert = buildAlert(shift);

  await sync([alert]);

  expect((await socket.takeEvent('alert')).data.id).toBe(alert.data.id);
});

test.each([null, 999])('an alert with latitude %s is stored without it', async (lat) => {
  const { shift, sync, getAsDispatcher } = await createScenario(server);

  await sync([buildAlert(shift, { lat })]);

  expect(await getAsDispatcher('/dispatch/alerts')).toMatchObject([{ lat: null }]);
});

test('no rate limit refuses alerts, even after the failed logins of their driver', async () => {
  const { driver, shift, sync } = await createScenario(server);
  const credentials = { employeeId: driver.employeeId, password: 'wrong' };
  await Promise.all(
    Array.from({ length: 12 }, () => server.request().post('/auth/login').send(credentials)),
  );

  const responses = await Promise.all(Array.from({ length: 50 }, () => sync([buildAlert(shift)])));

  expect(responses.flatMap(({ statuses }) => statuses)).toEqual(Array(50).fill('accepted'));
});

test('an alert does not wait for an upload that is writing its shift', async () => {
  const { agency, shift, sync } = await createRunningScenario(server);

  const { statuses } = await server.database.withAgency(agency.id, async (transaction) => {
    await transaction.update(shifts).set({ revision: 2 }).where(eq(shifts.id, shift.id));
    return sync([buildAlert(shift)]);
  });

  expect(statuses).toEqual(['accepted']);
});

test('a cancel that arrives first stores the alert, and the late alert does not reopen it', async () => {
  const { driver, shift, sync } = await createScenario(server);
  const socket = await openSocket(server, driver);
  const alert = buildAlert(shift);
  socket.send({ type: 'alert_cancel', data: { ...alert.data, cancelledAt: getInstant() } });
  await socket.takeEvent('ack');

  const { state } = await sync([alert]);

  expect(state.alerts).toMatchObject([{ id: alert.data.id, status: 'cancelled' }]);
});

test('a cancel reaches dispatch', async () => {
  const { dispatcher, shift, sync } = await createScenario(server);
  const alert = buildAlert(shift);
  await sync([alert]);
  const socket = await openSocket(server, dispatcher);
  await socket.takeEvent('alert');

  await sync([buildAlert(shift, { ...alert.data, cancelledAt: getInstant() })]);

  expect((await socket.takeEvent('alert')).data.status).toBe('cancelled');
});

test.each([
  ['acknowledge', 'acknowledged'],
  ['resolve', 'resolved'],
])('%s reaches the driver and survives a retry of the alert', async (action, status) => {
  const { driver, shift, sync, postAsDispatcher } = await createScenario(server);
  const alert = buildAlert(shift);
  await sync([alert]);
  const socket = await openSocket(server, driver);

  await postAsDispatcher(`/dispatch/alerts/${alert.data.id}/${action}`);

  expect((await socket.takeEvent('alert_status')).data.status).toBe(status);
  expect((await sync([alert])).state.alerts).toMatchObject([{ status }]);
});

test('a dispatcher who connects gets every open alert and no closed one', async () => {
  const { dispatcher, shift, sync, postAsDispatcher } = await createScenario(server);
  const [raised, acknowledged, resolved] = [
    buildAlert(shift),
    buildAlert(shift),
    buildAlert(shift),
  ];
  await sync([raised, acknowledged, resolved, buildAlert(shift, { cancelledAt: getInstant() })]);
  await postAsDispatcher(`/dispatch/alerts/${acknowledged.data.id}/acknowledge`);
  await postAsDispatcher(`/dispatch/alerts/${resolved.data.id}/resolve`);

  const socket = await openSocket(server, dispatcher);
  socket.send({ type: 'ping' });
  await socket.takeEvent('pong');

  expect(socket.events).toMatchObject([
    { type: 'alert', data: { id: raised.data.id } },
    { type: 'alert', data: { id: acknowledged.data.id } },
  ]);
});
