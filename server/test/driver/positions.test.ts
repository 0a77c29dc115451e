import { describe, expect, test } from 'vitest';
import { selectLiveSample } from '../../src/positions/liveSample.js';
import type { ShiftRecord } from '../../src/shifts/schemas.js';
import { createTestUser } from '../support/fixtures.js';
import { buildSample, buildShift, DAY_S, getInstant } from '../support/records.js';
import { createRunningScenario, createScenario } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const GPS_ROLLOVER_S = 1024 * 7 * DAY_S;
const server = await useTestServer();

function buildSampleAt(lat: number, offsetS: number) {
  return buildSample({ lat, recordedAt: getInstant(offsetS) });
}

test('positions that overtake their shift create it', async () => {
  const { postPositions, getAsDispatcher, shift } = await createScenario(server);
  const sample = buildSample();

  await postPositions([sample]);

  expect(await getAsDispatcher(`/dispatch/shifts/${shift.id}/positions`)).toMatchObject([sample]);
});

test('a repeated sample is stored once', async () => {
  const { postPositions, getAsDispatcher, shift } = await createScenario(server);
  const sample = buildSample();

  await Promise.all([postPositions([sample, sample]), postPositions([sample])]);

  expect(await getAsDispatcher(`/dispatch/shifts/${shift.id}/positions`)).toHaveLength(1);
});

test('uploads that share a statement each get their own result', async () => {
  const { agency, driver, vehicle, shift, getAsDispatcher } = await createRunningScenario(server);
  const colleague = await createTestUser(server, agency.id);
  function write(driverId: string, uploadShift: ShiftRecord, offsetS: number) {
    const samples = [buildSampleAt(1, offsetS)];
    const liveSample = selectLiveSample(samples, Date.now(), Date.now());
    return server.writePositions(agency.id, { driverId, shift: uploadShift, samples, liveSample });
  }

  const results = await Promise.allSettled([
    write(driver.id, shift, -60),
    write(colleague.id, shift, 0),
    write(driver.id, shift, -5),
    write(colleague.id, buildShift(vehicle.id).data, 0),
  ]);

  expect(results).toMatchObject([
    { value: { hasLivePositionMoved: false } },
    { reason: { message: 'This shift belongs to another driver.' } },
    { value: { hasLivePositionMoved: true } },
    { value: { hasLivePositionMoved: true } },
  ]);
  expect(await getAsDispatcher(`/dispatch/shifts/${shift.id}/positions`)).toHaveLength(2);
});

test('an invalid sample is reported and the rest are stored', async () => {
  const { postPositions, getAsDispatcher, shift } = await createScenario(server);
  const invalidSample = buildSample({ lat: 91 });

  const { rejected } = await postPositions([buildSample(), invalidSample, buildSample()]);

  expect(rejected).toMatchObject([{ id: invalidSample.id, status: 'rejected' }]);
  expect(await getAsDispatcher(`/dispatch/shifts/${shift.id}/positions`)).toHaveLength(2);
});

test('a later revision of the embedded shift updates it', async () => {
  const { postPositions, getLiveVehicle, driver, shift } = await createScenario(server);
  await postPositions([buildSample()]);
  const laterShift = { ...shift, status: 'post_trip', revision: 2 };

  await server
    .request(driver)
    .post('/positions')
    .send({ shift: laterShift, sentAt: getInstant(), samples: [buildSample()] })
    .expect(200);

  expect((await getLiveVehicle()).shiftStatus).toBe('post_trip');
});

test("a dispatcher's socket gets the newest sample of a batch", async () => {
  const { postPositions, dispatcher, vehicle } = await createScenario(server);
  const socket = await openSocket(server, dispatcher);

  await postPositions([buildSampleAt(1, -10), buildSampleAt(3, 0), buildSampleAt(2, -5)]);

  expect((await socket.takeEvent('position')).data).toMatchObject({
    vehicleId: vehicle.id,
    lat: 3,
  });
});

test('the exchange for one sample is small enough for 8 hours to stay under 10 MB', async () => {
  const { driver, shift } = await createScenario(server);
  const body = JSON.stringify({ shift, sentAt: getInstant(), samples: [buildSample()] });

  const response = await server.request(driver).post('/positions').type('json').send(body);

  const exchange = [driver.accessToken, body, JSON.stringify(response.headers), response.text];
  expect(exchange.join('').length).toBeLessThan(1000);
});

describe('the live position', () => {
  test('does not move backwards when a backlog arrives', async () => {
    const { postPositions, getLiveVehicle } = await createScenario(server);
    await postPositions([buildSampleAt(1, 0)]);

    await postPositions([buildSampleAt(2, -600)]);

    expect((await getLiveVehicle()).position?.lat).toBe(1);
  });

  test('does not move backwards when a request was delayed on its way', async () => {
    const { postPositions, getLiveVehicle } = await createScenario(server);
    await postPositions([buildSampleAt(1, -2)]);

    await postPositions([buildSampleAt(2, -20)], getInstant(-20));

    expect((await getLiveVehicle()).position?.lat).toBe(1);
  });

  test.each([
    ['1,024 weeks early', -GPS_ROLLOVER_S],
    ['a day in the future', DAY_S],
  ])('ignores a fix dated %s, which is stored', async (_, offsetS) => {
    const { postPositions, getLiveVehicle, getAsDispatcher, shift } = await createScenario(server);
    await postPositions([buildSampleAt(1, -10)]);

    await postPositions([buildSampleAt(2, offsetS)]);
    const afterWrongFix = await getLiveVehicle();
    await postPositions([buildSampleAt(3, 0)]);

    expect(afterWrongFix.position?.lat).toBe(1);
    expect((await getLiveVehicle()).position?.lat).toBe(3);
    expect(await getAsDispatcher(`/dispatch/shifts/${shift.id}/positions`)).toHaveLength(3);
  });

  describe.each([
    ['a day ahead', DAY_S],
    ['a day behind', -DAY_S],
  ])('with a device clock %s', (_, clockErrorS) => {
    test.each([
      ['that clock', clockErrorS],
      ['GPS time', 0],
    ])('has the true age when fixes are dated by %s', async (_, fixErrorS) => {
      const { postPositions, getLiveVehicle } = await createScenario(server);

      await postPositions([buildSampleAt(1, fixErrorS - 600)], getInstant(clockErrorS));

      expect((await getLiveVehicle()).position?.ageS).toBeCloseTo(600, -2);
    });

    test('keeps moving after the clock is corrected', async () => {
      const { postPositions, getLiveVehicle } = await createScenario(server);
      await postPositions([buildSampleAt(1, clockErrorS - 30)], getInstant(clockErrorS));

      await postPositions([buildSampleAt(2, 0)]);

      expect((await getLiveVehicle()).position?.lat).toBe(2);
    });
  });

  test('is not replaced by a backlog that a fast clock makes look current', async () => {
    const { postPositions, getLiveVehicle } = await createScenario(server);
    await postPositions([buildSampleAt(1, 3600 - 30)], getInstant(3600));

    await postPositions([buildSampleAt(2, 0)], getInstant(3600));

    expect((await getLiveVehicle()).position?.lat).toBe(1);
  });
});
