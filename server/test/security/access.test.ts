import { describe, expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { createTestUser, type TestUser } from '../support/fixtures.js';
import {
  callOperation,
  createPopulatedAgency,
  operations,
  type Operation,
} from '../support/operations.js';
import { buildAlert, buildMessage, buildSample } from '../support/records.js';
import { createRunningScenario } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const server = await useTestServer();
const owner = await createPopulatedAgency(server);
const outsider = await createRunningScenario(server);
const colleague = await createTestUser(server, owner.agency.id);

const protectedOperations = operations.filter(({ access }) => access !== 'public');
const driverOperations = operations.filter(({ access }) => access === 'driver');
const dispatcherOperations = operations.filter(({ access }) => access === 'dispatcher');

function callWithOwnerIds(operation: Operation, user: TestUser | undefined) {
  return callOperation(server, operation, user, owner.inputs[operation.operationId]);
}

/** Every row of the owner's agency in every table, as text. */
async function dumpOwnerRows(): Promise<string> {
  const pool = server.database.unscoped.$client;
  const { rows: tables } = await pool.query(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name = 'agency_id'`,
  );
  const selects = tables.map(
    ({ table_name }) => `select t::text from ${table_name} t where agency_id = $1`,
  );
  const { rows } = await pool.query(`${selects.join(' union all ')} order by 1`, [owner.agency.id]);
  return JSON.stringify(rows);
}

/** Calls the operation as a user who has no right to the owner's records. */
async function expectNoAccess(operation: Operation, user: TestUser) {
  const rowsBefore = await dumpOwnerRows();

  const response = await callWithOwnerIds(operation, user);

  // A refusal and a sync result repeat the ID that was sent, which reveals nothing.
  const { results = [], ...content } = response.ok ? response.body : {};
  const returnedIds = JSON.stringify(content).match(UUID_PATTERN) ?? [];
  expect(response.status).not.toBe(500);
  expect(response.type).not.toBe('image/jpeg');
  expect(returnedIds.filter((id) => rowsBefore.includes(id))).toEqual([]);
  expect(results).not.toContainEqual(expect.objectContaining({ status: 'accepted' }));
  expect(await dumpOwnerRows()).toBe(rowsBefore);
}

test('openapi.json lists every route, and each has an input here', () => {
  const operationIds = operations.map(({ operationId }) => operationId).sort();

  expect(routes.map(({ operationId }) => operationId).sort()).toEqual(operationIds);
  expect(Object.keys(owner.inputs).sort()).toEqual(operationIds);
});

test('only the health check and the session routes are public', () => {
  const publicPaths = operations
    .filter(({ access }) => access === 'public')
    .map(({ path }) => path);

  expect(publicPaths).toEqual(['/health', '/auth/login', '/auth/refresh', '/auth/logout']);
});

test('exactly the routes under /dispatch require the dispatcher role', () => {
  expect(operations.filter(({ path }) => path.startsWith('/dispatch/'))).toEqual(
    dispatcherOperations,
  );
});

describe('with no token', () => {
  test.each(protectedOperations)('$method $path answers 401', async (operation) => {
    await callWithOwnerIds(operation, undefined).expect(401);
  });
});

describe('with the wrong role', () => {
  test.each([...driverOperations, ...dispatcherOperations])(
    '$method $path answers 403',
    async (operation) => {
      const user = operation.access === 'driver' ? owner.dispatcher : owner.driver;

      await callWithOwnerIds(operation, user).expect(403);
    },
  );
});

describe('with a temporary password', async () => {
  const newUser = await createTestUser(server, owner.agency.id, { mustSetPassword: true });

  test.each(protectedOperations.filter(({ path }) => path !== '/auth/password'))(
    '$method $path demands a new one',
    async (operation) => {
      const { body } = await callWithOwnerIds(operation, newUser);

      expect(body.code).toBe('password_change_required');
    },
  );
});

describe("with another driver's IDs", () => {
  test.each(driverOperations)('$method $path reads and changes nothing', (operation) =>
    expectNoAccess(operation, colleague),
  );

  test("records cannot be moved to the caller's own shift or trip run", async () => {
    const intruder = await createTestUser(server, owner.agency.id);
    const [shiftId, tripRunId] = [crypto.randomUUID(), crypto.randomUUID()];
    const shift = { ...owner.shift, id: shiftId };
    const tripRun = { ...owner.tripRun, id: tripRunId, shiftId };
    const ownRecords = [
      { type: 'shift', data: shift },
      { type: 'trip_run', data: tripRun },
    ];
    await owner.sync(ownRecords, intruder);
    const changes = { shift, shiftId, tripRunId, revision: 99, cancelledAt: shift.startedAt };
    const records = owner.records.map(({ type, data }) => ({
      type,
      data: { ...data, ...changes },
    }));
    const rowsBefore = await dumpOwnerRows();

    const { statuses } = await owner.sync(records, intruder);

    expect(statuses).toEqual(records.map(() => 'rejected'));
    expect(await dumpOwnerRows()).toBe(rowsBefore);
  });
});

describe("with another agency's IDs", () => {
  test.each(protectedOperations)('$method $path reads and changes nothing', async (operation) => {
    const { driver, dispatcher } = await createRunningScenario(server);

    await expectNoAccess(operation, operation.access === 'dispatcher' ? dispatcher : driver);
  });
});

test("acceptance check 11: a driver from agency A who queries agency B's shifts gets none", async () => {
  const driver = await createTestUser(server, outsider.agency.id);
  const query = { agencyId: owner.agency.id, driverId: owner.driver.id };

  await server.request(driver).get('/shifts').query(query).expect(200, []);
  await server.request(driver).get(`/dispatch/shifts/${owner.shift.id}`).expect(403);
  expect(await owner.getAsDriver('/shifts')).toHaveLength(1);
});

test("a shift's events reach neither another driver nor another agency", async () => {
  const { agency, dispatcher, shift, sync, postPositions } = await createRunningScenario(server);
  const dispatcherSocket = await openSocket(server, dispatcher);
  const otherSockets = [
    await openSocket(server, await createTestUser(server, agency.id)),
    await openSocket(server, outsider.dispatcher),
  ];

  await sync([buildAlert(shift), buildMessage(shift.id)]);
  await postPositions([buildSample()]);

  await dispatcherSocket.takeEvent('position');
  for (const socket of otherSockets) {
    socket.send({ type: 'ping' });
    await socket.takeEvent('pong');
    expect(socket.events).toEqual([]);
  }
});

test("a dispatcher's socket cannot raise an alert", async () => {
  const socket = await openSocket(server, owner.dispatcher);

  socket.send(buildAlert(owner.shift));

  expect(await socket.closeCode).toBe(1008);
});
