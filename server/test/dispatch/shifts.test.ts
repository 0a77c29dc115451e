import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  buildCountEvent,
  buildIncident,
  buildInspection,
  buildSample,
  buildShift,
  buildTripRun,
  FAILED_BRAKES,
} from '../support/records.js';
import { createRunningScenario, createScenario } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

test("a shift's summary totals its own events, net of undos", async () => {
  const { sync, shift, vehicle, tripRun, getAsDispatcher } = await createRunningScenario(server);
  const completedRun = buildTripRun(shift.id, { status: 'completed' });
  await sync([
    completedRun,
    buildTripRun(shift.id, { status: 'abandoned' }),
    buildCountEvent(tripRun.id),
    buildCountEvent(completedRun.data.id),
    buildCountEvent(tripRun.id, { kind: 'alight' }),
    buildCountEvent(tripRun.id, { kind: 'fare', fareCode: 'reduced' }),
    buildCountEvent(tripRun.id, { kind: 'fare', fareCode: 'full' }),
    buildCountEvent(tripRun.id, { kind: 'fare', fareCode: 'full', delta: -1 }),
    buildIncident(shift.id),
    buildShift(vehicle.id),
  ]);

  const [laterShift, workedShift] = await getAsDispatcher('/dispatch/shifts');

  expect(laterShift.summary).toEqual({
    trips: 0,
    boardings: 0,
    alightings: 0,
    fares: [],
    reports: 0,
  });
  expect(workedShift.summary).toEqual({
    trips: 2,
    boardings: 2,
    alightings: 1,
    fares: [
      { code: 'full', count: 0 },
      { code: 'reduced', count: 1 },
    ],
    reports: 1,
  });
});

test('a list is filtered, then paged, newest first', async () => {
  const { sync, vehicle, getAsDispatcher } = await createScenario(server);
  const openShifts = [buildShift(vehicle.id), buildShift(vehicle.id), buildShift(vehicle.id)];
  await sync([...openShifts, buildShift(vehicle.id, { status: 'ended' })]);

  const page = await getAsDispatcher('/dispatch/shifts?state=open&limit=1&offset=2');

  expect(page).toMatchObject([{ id: openShifts[0]?.data.id }]);
});

test('closing a shift reaches the driver by socket, by sync and with the next position', async () => {
  const { driver, shift, sync, postPositions, postAsDispatcher } =
    await createRunningScenario(server);
  const socket = await openSocket(server, driver);

  const { closedAt } = await postAsDispatcher(`/dispatch/shifts/${shift.id}/close`);

  expect((await socket.takeEvent('shift_closed')).data).toEqual({ shiftId: shift.id, closedAt });
  expect((await sync([])).state.shiftClosedAt).toBe(closedAt);
  expect((await postPositions([buildSample()])).shiftClosedAt).toBe(closedAt);
});

test('a later upload does not reopen a closed shift', async () => {
  const { shift, sync, postAsDispatcher, getAsDispatcher } = await createRunningScenario(server);
  await postAsDispatcher(`/dispatch/shifts/${shift.id}/close`);

  await sync([{ type: 'shift', data: { ...shift, revision: 2 } }]);

  expect((await getAsDispatcher(`/dispatch/shifts/${shift.id}`)).status).toBe('ended');
});

test('the largest incident is announced on the socket and read in full by its ID', async () => {
  const { dispatcher, shift, sync, getAsDispatcher } = await createRunningScenario(server);
  const socket = await openSocket(server, dispatcher);
  const photoIds = Array.from({ length: 6 }, () => randomUUID());
  const incident = buildIncident(shift.id, { description: '\u0001'.repeat(2000), photoIds });

  await sync([incident]);

  const { data } = await socket.takeEvent('incident');
  expect(await getAsDispatcher(`/dispatch/incidents/${data.id}`)).toMatchObject(incident.data);
});

test('a long inspection is announced on the socket and read in full by its ID', async () => {
  const { dispatcher, shift, sync, getAsDispatcher } = await createRunningScenario(server);
  const socket = await openSocket(server, dispatcher);
  const results = Array(300).fill(FAILED_BRAKES);
  const inspection = buildInspection(shift.id, { results, passed: false });

  await sync([inspection]);

  const { data } = await socket.takeEvent('inspection');
  expect(await getAsDispatcher(`/dispatch/inspections/${data.id}`)).toMatchObject(inspection.data);
});
