import { describe, expect, test } from 'vitest';
import { checklistItems } from '../../src/checklists/tables.js';
import { createTestUser, createTestVehicle } from '../support/fixtures.js';
import { buildInspection, DAY_S, FAILED_BRAKES, getInstant } from '../support/records.js';
import { createRunningScenario, createScenario } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

function buildFailedInspection(shiftId: string) {
  return buildInspection(shiftId, { results: [FAILED_BRAKES], passed: false });
}

describe('a failed critical item', () => {
  test("takes the vehicle out of service and tells the agency's other drivers", async () => {
    const { sync, shift, vehicle, agency } = await createRunningScenario(server);
    const socket = await openSocket(server, await createTestUser(server, agency.id));

    const { state } = await sync([buildFailedInspection(shift.id)]);

    expect(state.outOfServiceVehicleIds).toEqual([vehicle.id]);
    expect((await socket.takeEvent('vehicle_status')).data).toEqual({
      vehicleId: vehicle.id,
      status: 'out_of_service',
    });
  });

  test('counts even if the record says that it passed', async () => {
    const { sync, shift, vehicle } = await createRunningScenario(server);

    const { state } = await sync([buildInspection(shift.id, { results: [FAILED_BRAKES] })]);

    expect(state.outOfServiceVehicleIds).toEqual([vehicle.id]);
  });

  test('is not cleared by a later pass', async () => {
    const { sync, shift, vehicle } = await createRunningScenario(server);

    const { state } = await sync([buildFailedInspection(shift.id), buildInspection(shift.id)]);

    expect(state.outOfServiceVehicleIds).toEqual([vehicle.id]);
  });

  test('is cleared by dispatch, which the driver hears at once', async () => {
    const { sync, shift, vehicle, driver, postAsDispatcher } = await createRunningScenario(server);
    await sync([buildFailedInspection(shift.id)]);
    const socket = await openSocket(server, driver);

    await postAsDispatcher(`/dispatch/vehicles/${vehicle.id}/clear`);

    expect((await socket.takeEvent('vehicle_status')).data.status).toBe('in_service');
  });

  test('stays cleared when its upload is replayed', async () => {
    const { sync, shift, vehicle, postAsDispatcher } = await createRunningScenario(server);
    const inspection = buildFailedInspection(shift.id);
    await sync([inspection]);
    await postAsDispatcher(`/dispatch/vehicles/${vehicle.id}/clear`);

    const { state } = await sync([inspection]);

    expect(state.outOfServiceVehicleIds).toEqual([]);
  });
});

test('a failed item that is not critical is a defect of a vehicle that stays in service', async () => {
  const { sync, shift, getAsDriver } = await createRunningScenario(server);
  const wipers = { itemId: 'wipers', label: 'Wipers', note: 'Streaks', critical: false };

  await sync([buildInspection(shift.id, { results: [{ ...FAILED_BRAKES, ...wipers }] })]);

  expect(await getAsDriver('/vehicles')).toMatchObject([
    { status: 'in_service', defects: [wipers] },
  ]);
});

test.each([
  ['an older inspection that uploads late', [0, -3600], 1],
  ['an earlier inspection from a fast clock', [DAY_S, 60], 2],
])('the last odometer reading ignores %s', async (_, offsetsS, expectedOdometer) => {
  const { sync, shift, getAsDriver } = await createRunningScenario(server);

  await sync(
    offsetsS.map((offsetS, index) =>
      buildInspection(shift.id, { odometer: index + 1, submittedAt: getInstant(offsetS) }),
    ),
  );

  expect(await getAsDriver('/vehicles')).toMatchObject([{ lastOdometer: expectedOdometer }]);
});

test('a vehicle is in use for other drivers only', async () => {
  const { agency, getAsDriver } = await createRunningScenario(server);
  const colleague = await createTestUser(server, agency.id);

  const { body: colleagueView } = await server.request(colleague).get('/vehicles');

  expect(colleagueView).toMatchObject([{ isInUse: true }]);
  expect(await getAsDriver('/vehicles')).toMatchObject([{ isInUse: false }]);
});

test("a checklist has its vehicle type's items, in order", async () => {
  const { agency, vehicle, getAsDriver } = await createScenario(server);
  const otherVehicle = await createTestVehicle(server, agency.id);
  await server.database.withAgency(agency.id, (transaction) =>
    transaction.insert(checklistItems).values([
      { vehicleTypeId: vehicle.typeId, label: 'Horn', critical: false, order: 2 },
      { vehicleTypeId: vehicle.typeId, label: 'Tires', critical: true, order: 1 },
      { vehicleTypeId: otherVehicle.typeId, label: 'Pantograph', critical: true, order: 1 },
    ]),
  );

  const items = await getAsDriver(`/checklists?vehicleType=${vehicle.typeId}`);

  expect(items).toMatchObject([{ label: 'Tires' }, { label: 'Horn' }]);
});
