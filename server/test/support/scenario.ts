import type { LiveVehicle } from '../../src/liveVehicles/schemas.js';
import type { SyncResult } from '../../src/sync/results.js';
import type { SyncState } from '../../src/sync/schemas.js';
import { createTestAgency, createTestUser, createTestVehicle, type TestUser } from './fixtures.js';
import { buildShift, buildTripRun, getInstant } from './records.js';
import type { TestServer } from './testServer.js';

export type Scenario = Awaited<ReturnType<typeof createScenario>>;

/** A new agency with a driver, a dispatcher, a vehicle, and a shift that is not yet uploaded. */
export async function createScenario(server: TestServer) {
  const agency = await createTestAgency(server);
  const driver = await createTestUser(server, agency.id);
  const dispatcher = await createTestUser(server, agency.id, { role: 'dispatcher' });
  const vehicle = await createTestVehicle(server, agency.id);
  const shift = buildShift(vehicle.id).data;

  async function sync(records: unknown[], user: TestUser = driver) {
    const request = server.request(user).post('/sync').send({ shiftId: shift.id, records });
    const body: { results: SyncResult[]; state: SyncState } = (await request.expect(200)).body;
    return { ...body, statuses: body.results.map(({ status }) => status) };
  }

  async function getAsDispatcher(path: string) {
    return (await server.request(dispatcher).get(path).expect(200)).body;
  }

  return {
    agency,
    driver,
    dispatcher,
    vehicle,
    shift,
    sync,
    getAsDispatcher,
    async postAsDispatcher(path: string, body?: object) {
      return (await server.request(dispatcher).post(path).send(body).expect(200)).body;
    },
    async getAsDriver(path: string) {
      return (await server.request(driver).get(path).expect(200)).body;
    },
    async postPositions(samples: unknown[], sentAt = getInstant()) {
      const request = server.request(driver).post('/positions').send({ shift, sentAt, samples });
      return (await request.expect(200)).body;
    },
    async getLiveVehicle(): Promise<LiveVehicle> {
      return (await getAsDispatcher('/dispatch/vehicles'))[0];
    },
  };
}

/** A scenario whose shift and running trip are on the server. */
export async function createRunningScenario(server: TestServer) {
  const scenario = await createScenario(server);
  const tripRun = buildTripRun(scenario.shift.id);
  await scenario.sync([{ type: 'shift', data: scenario.shift }, tripRun]);
  return { ...scenario, tripRun: tripRun.data };
}
