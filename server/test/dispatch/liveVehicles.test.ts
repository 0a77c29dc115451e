import { expect, test } from 'vitest';
import { liveVehicleSchema } from '../../src/liveVehicles/schemas.js';
import {
  buildCountEvent,
  buildSample,
  buildStopEvent,
  buildTripRun,
  getInstant,
} from '../support/records.js';
import { createRunningScenario } from '../support/scenario.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

test('a live vehicle has its documented fields and no others', async () => {
  const { getLiveVehicle, postPositions } = await createRunningScenario(server);
  const sample = buildSample();
  await postPositions([sample]);

  const liveVehicle = await getLiveVehicle();

  expect(liveVehicleSchema.parse(liveVehicle)).toEqual(liveVehicle);
  expect(liveVehicle.position?.recordedAt).toBe(sample.recordedAt);
});

test('a vehicle that has sent no position is listed', async () => {
  const { getLiveVehicle, vehicle, driver } = await createRunningScenario(server);

  expect(await getLiveVehicle()).toMatchObject({
    fleetNumber: vehicle.fleetNumber,
    driverName: driver.displayName,
    position: null,
    trip: { routeShortName: '4', headsign: 'Harbor', onBoard: 0, deviationS: null },
  });
});

test("a silent vehicle shows its position's age", async () => {
  const { getLiveVehicle, postPositions } = await createRunningScenario(server);

  await postPositions([buildSample({ recordedAt: getInstant(-900), speedMps: null })]);

  expect((await getLiveVehicle()).position?.ageS).toBeCloseTo(900, -2);
});

test('the load counts boardings, alightings and undos, and no fares', async () => {
  const { getLiveVehicle, sync, tripRun } = await createRunningScenario(server);

  await sync([
    ...Array.from({ length: 4 }, () => buildCountEvent(tripRun.id)),
    buildCountEvent(tripRun.id, { delta: -1 }),
    buildCountEvent(tripRun.id, { kind: 'alight' }),
    buildCountEvent(tripRun.id, { kind: 'fare', fareCode: 'full' }),
  ]);

  expect((await getLiveVehicle()).trip?.onBoard).toBe(2);
});

test('the load is never negative', async () => {
  const { getLiveVehicle, sync, tripRun } = await createRunningScenario(server);

  await sync([buildCountEvent(tripRun.id, { kind: 'alight' })]);

  expect((await getLiveVehicle()).trip?.onBoard).toBe(0);
});

test('the deviation is that of the last stop served, not of a skipped one', async () => {
  const { getLiveVehicle, sync, tripRun } = await createRunningScenario(server);

  await sync([
    buildStopEvent(tripRun.id, { seq: 2, departedAt: '2026-03-02T08:07:00Z' }),
    buildStopEvent(tripRun.id, { seq: 1, departedAt: '2026-03-02T08:02:00Z' }),
    buildStopEvent(tripRun.id, { seq: 3, arrivedAt: null }),
  ]);

  expect((await getLiveVehicle()).trip?.deviationS).toBe(420);
});

test('a withdrawn departure withdraws its deviation', async () => {
  const { getLiveVehicle, sync, tripRun } = await createRunningScenario(server);
  const departure = buildStopEvent(tripRun.id);
  const withdrawal = { ...departure.data, departedAt: null, revision: 2 };

  await sync([departure, buildStopEvent(tripRun.id, withdrawal)]);

  expect((await getLiveVehicle()).trip?.deviationS).toBeNull();
});

test('a vehicle between trips has no trip', async () => {
  const { getLiveVehicle, sync, shift, tripRun } = await createRunningScenario(server);

  await sync([buildTripRun(shift.id, { ...tripRun, status: 'completed', revision: 2 })]);

  expect((await getLiveVehicle()).trip).toBeNull();
});

test('a vehicle whose shift has ended is not listed', async () => {
  const { getAsDispatcher, sync, shift } = await createRunningScenario(server);

  await sync([{ type: 'shift', data: { ...shift, status: 'ended', revision: 2 } }]);

  expect(await getAsDispatcher('/dispatch/vehicles')).toEqual([]);
});
