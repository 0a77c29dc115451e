import { expect, test } from 'vitest';
import { createAdministeredAgency } from '../support/adminCli.js';
import { createTestUser } from '../support/fixtures.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const serviceDate = '2026-11-02';
const server = await useTestServer();

async function createScheduledAgency() {
  const { agency, driver, importGtfs, get } = await createAdministeredAgency(server);
  await importGtfs();
  const dispatcher = await createTestUser(server, agency.id, { role: 'dispatcher' });
  const [block] = await get<{ id: string }[]>(`/blocks?date=${serviceDate}`);
  const request = { driverId: driver.id, blockId: block?.id, serviceDate };
  return {
    driver,
    dispatcher,
    request,
    assign: (overrides = {}) =>
      server
        .request(dispatcher)
        .post('/dispatch/assignments')
        .send({ ...request, ...overrides }),
    getDriverAssignments: () => get(`/assignments?date=${serviceDate}`),
  };
}

test("an assignment reaches the driver's socket and list", async () => {
  const { driver, request, assign, getDriverAssignments } = await createScheduledAgency();
  const socket = await openSocket(server, driver);

  const { body } = await assign().expect(200);

  const { data } = await socket.takeEvent('assignment');
  expect(data).toEqual({ blockId: request.blockId, serviceDate });
  expect(await getDriverAssignments()).toMatchObject([{ id: body.id }]);
});

test('assigning twice makes one assignment', async () => {
  const { dispatcher, assign } = await createScheduledAgency();

  await assign();
  const { body } = await assign();

  await server
    .request(dispatcher)
    .get(`/dispatch/assignments?date=${serviceDate}`)
    .expect(200, [body]);
});

test('a block that does not run on the date cannot be assigned', async () => {
  const { assign } = await createScheduledAgency();

  await assign({ serviceDate: '2019-01-01' }).expect(404);
});

test('a dispatcher cannot be assigned a block', async () => {
  const { dispatcher, assign } = await createScheduledAgency();

  await assign({ driverId: dispatcher.id }).expect(404);
});

test("a withdrawn assignment leaves the driver's list", async () => {
  const { dispatcher, assign, getDriverAssignments } = await createScheduledAgency();
  const { body } = await assign();

  await server.request(dispatcher).delete(`/dispatch/assignments/${body.id}`).expect(204);

  expect(await getDriverAssignments()).toEqual([]);
});

test("a withdrawal reaches the driver's socket", async () => {
  const { driver, dispatcher, request, assign } = await createScheduledAgency();
  const { body } = await assign();
  const socket = await openSocket(server, driver);

  await server.request(dispatcher).delete(`/dispatch/assignments/${body.id}`);

  const { data } = await socket.takeEvent('assignment');
  expect(data).toEqual({ blockId: request.blockId, serviceDate });
});
