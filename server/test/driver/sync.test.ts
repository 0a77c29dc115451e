import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestUser } from '../support/fixtures.js';
import {
  buildAlert,
  buildCountEvent,
  buildIncident,
  buildInspection,
  buildMessage,
  buildSample,
  buildShift,
  buildStopEvent,
  buildTripRun,
  getInstant,
} from '../support/records.js';
import { createRunningScenario, createScenario } from '../support/scenario.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

test('a shift and its children are accepted in one batch', async () => {
  const { sync, shift } = await createScenario(server);
  const tripRun = buildTripRun(shift.id);
  const records = [{ type: 'shift', data: shift }, tripRun, buildCountEvent(tripRun.data.id)];

  const { results } = await sync(records);

  expect(results).toEqual(
    records.map(({ data }) => ({ id: data.id, status: 'accepted', reason: null })),
  );
});

test('a batch sent three times at once is stored once', async () => {
  const { sync, shift, getAsDispatcher, getLiveVehicle } = await createScenario(server);
  const tripRun = buildTripRun(shift.id);
  const records = [
    { type: 'shift', data: shift },
    tripRun,
    ...Array.from({ length: 60 }, () => buildCountEvent(tripRun.data.id)),
    buildMessage(shift.id),
    buildIncident(shift.id),
  ];

  await Promise.all([sync(records), sync(records), sync(records)]);

  const { summary } = await getAsDispatcher(`/dispatch/shifts/${shift.id}`);
  expect(summary).toMatchObject({ boardings: 60, reports: 1 });
  expect((await getLiveVehicle()).trip?.onBoard).toBe(60);
  expect(await getAsDispatcher('/dispatch/messages')).toHaveLength(1);
});

test('a count event costs one database round trip', async () => {
  const { sync, tripRun } = await createRunningScenario(server);
  const records = Array.from({ length: 100 }, () => buildCountEvent(tripRun.id));
  const querySpy = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => querySpy.mockRestore());

  await sync(records);

  expect(querySpy.mock.calls.length).toBeLessThan(1.5 * records.length);
});

test("a count event for another driver's trip run is rejected and changes no load", async () => {
  const { sync, agency, tripRun, getLiveVehicle } = await createRunningScenario(server);
  const colleague = await createTestUser(server, agency.id);

  const { statuses } = await sync([buildCountEvent(tripRun.id)], colleague);

  expect(statuses).toEqual(['rejected']);
  expect((await getLiveVehicle()).trip?.onBoard).toBe(0);
});

test.each([
  [
    'a NUL character',
    (shiftId: string) => buildMessage(shiftId, { body: 'a\0b' }),
    /^Invalid value in: body\.$/,
  ],
  ['an unknown vehicle', () => buildShift(randomUUID()), /vehicle/],
  ['a number out of range', (id: string) => buildInspection(id, { odometer: 2 ** 31 }), /odometer/],
  ['year 0', (id: string) => buildMessage(id, { sentAt: '0000-01-01T00:00:00Z' }), /sentAt/],
  ['a fare without a code', (id: string) => buildCountEvent(id, { kind: 'fare' }), /fareCode/],
  ['an unknown type', () => ({ type: 'constructor', data: {} }), /kind of record/],
  ['no envelope', () => null, /kind of record/],
])('record 2 of 5 has %s: the other four arrive', async (_, buildInvalidRecord, reason) => {
  const { sync, shift, tripRun, getAsDispatcher } = await createRunningScenario(server);
  const records: unknown[] = Array.from({ length: 4 }, () => buildCountEvent(tripRun.id));

  const { results, statuses } = await sync(records.toSpliced(1, 0, buildInvalidRecord(shift.id)));

  expect(statuses).toEqual(['accepted', 'rejected', 'accepted', 'accepted', 'accepted']);
  expect(results[1]?.reason).toMatch(reason);
  expect(await getAsDispatcher(`/dispatch/shifts/${shift.id}/counts`)).toHaveLength(4);
});

test('text cut in the middle of an emoji is accepted', async () => {
  const { sync, shift, getAsDispatcher } = await createRunningScenario(server);

  await sync([buildMessage(shift.id, { body: 'Late 🚌'.slice(0, -1) })]);

  expect(await getAsDispatcher('/dispatch/messages')).toMatchObject([{ body: 'Late \uFFFD' }]);
});

test('a record whose parent has not arrived is retried, not rejected', async () => {
  const { sync, shift } = await createScenario(server);
  const tripRun = buildTripRun(shift.id);

  const { statuses } = await sync([
    tripRun,
    buildStopEvent(tripRun.data.id),
    buildCountEvent(tripRun.data.id),
    buildInspection(shift.id),
    buildMessage(shift.id),
    buildIncident(shift.id),
  ]);

  expect(statuses).toEqual(Array(6).fill('retry'));
});

test('an old revision of a shift does not overwrite a newer one', async () => {
  const { sync, shift, getAsDriver } = await createScenario(server);
  await sync([{ type: 'shift', data: { ...shift, status: 'ended', revision: 2 } }]);

  const { statuses } = await sync([{ type: 'shift', data: shift }]);

  expect(statuses).toEqual(['accepted']);
  expect(await getAsDriver('/shifts')).toMatchObject([{ status: 'ended', revision: 2 }]);
});

test('old revisions of a trip run and a stop event do not overwrite newer ones', async () => {
  const { sync, shift, tripRun, getAsDispatcher } = await createRunningScenario(server);
  const stopEvent = buildStopEvent(tripRun.id);
  await sync([
    buildTripRun(shift.id, { ...tripRun, status: 'completed', revision: 2 }),
    buildStopEvent(tripRun.id, { ...stopEvent.data, departedAt: null, revision: 2 }),
  ]);

  await sync([{ type: 'trip_run', data: tripRun }, stopEvent]);

  expect(await getAsDispatcher(`/dispatch/shifts/${shift.id}/trip-runs`)).toMatchObject([
    { status: 'completed', stopEvents: [{ departedAt: null }] },
  ]);
});

test("a record is stored with the device's wrong time and the server's receipt time", async () => {
  const { sync, shift, getAsDispatcher } = await createRunningScenario(server);
  const occurredAt = '1970-01-01T00:00:05.000Z';

  await sync([buildIncident(shift.id, { occurredAt })]);

  expect(await getAsDispatcher(`/dispatch/incidents?since=${getInstant(-3600)}`)).toMatchObject([
    { occurredAt },
  ]);
});

test('a shift that dispatch closed still accepts all queued work', async () => {
  const scenario = await createRunningScenario(server);
  const { sync, shift } = scenario;
  await scenario.postAsDispatcher(`/dispatch/shifts/${shift.id}/close`);
  const tripRun = buildTripRun(shift.id);

  const { statuses } = await sync([
    tripRun,
    buildStopEvent(tripRun.data.id),
    buildCountEvent(tripRun.data.id),
    buildMessage(shift.id),
    buildIncident(shift.id),
    buildAlert(shift),
    buildInspection(shift.id, { kind: 'post' }),
    { type: 'shift', data: { ...shift, status: 'post_trip', revision: 2 } },
  ]);
  await scenario.postPositions([buildSample()]);

  expect(statuses).toEqual(Array(8).fill('accepted'));
  expect(await scenario.getAsDispatcher(`/dispatch/shifts/${shift.id}/positions`)).toHaveLength(1);
});

test('concurrent batches that lock rows in opposite orders are all accepted', async () => {
  const { sync, shift } = await createScenario(server);
  await sync([{ type: 'shift', data: shift }]);
  const tripRuns = Array.from({ length: 20 }, () => buildTripRun(shift.id));

  const responses = await Promise.all([sync(tripRuns), sync([...tripRuns].reverse())]);

  const statuses = responses.flatMap(({ results }) => results.map(({ status }) => status));
  expect(statuses).toEqual(Array(40).fill('accepted'));
});
