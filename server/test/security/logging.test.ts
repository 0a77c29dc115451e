import { expect, test } from 'vitest';
import { createLogger } from '../../src/logger.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { buildAlert, buildSample, getInstant } from '../support/records.js';
import { createRunningScenario } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const POSITION = { lat: 48.858372, lon: 2.294481 };

let log = '';
const server = await useTestServer({}, createLogger('debug', { write: (line) => (log += line) }));
const { driver, shift } = await createRunningScenario(server);

test('requests are logged without tokens, passwords or positions', async () => {
  const credentials = { employeeId: driver.employeeId, password: TEST_PASSWORD };
  const coordinates = `${POSITION.lat},${POSITION.lon}`;

  await server.request().post('/auth/login').send(credentials);
  await server.request().post('/auth/login').type('json').send(`{"password":"${TEST_PASSWORD}"`);
  await server.request().post('/auth/refresh').send({ refreshToken: driver.refreshToken });
  await server.request(driver).get('/route').query({ from: coordinates, to: coordinates });
  await server.request().get(`/ws?token=${driver.accessToken}`);
  await openSocket(server, driver);

  expect(log).toContain('"path":"/route"');
  for (const secret of [TEST_PASSWORD, driver.accessToken, driver.refreshToken, POSITION.lat]) {
    expect(log).not.toContain(secret);
  }
});

test('failed queries are logged without their parameters or rows', async () => {
  await server.database.unscoped.$client.query(
    `alter table positions add constraint positions_fault check (false);
     alter table alerts add constraint alerts_fault check (false)`,
  );
  const socket = await openSocket(server, driver);
  const body = { shift, sentAt: getInstant(), samples: [buildSample(POSITION)] };

  await server.request(driver).post('/positions').send(body).expect(500);
  socket.send(buildAlert(shift, POSITION));
  await socket.takeEvent('ack');

  expect(log).toContain('positions_fault');
  expect(log).toContain('alerts_fault');
  expect(log).not.toContain(POSITION.lat);
});
