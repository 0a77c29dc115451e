import { once } from 'node:events';
import http from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { MAX_FRAME_BYTES } from '../../src/realtime/socketServer.js';
import { buildCountEvent, buildSample, getInstant } from '../support/records.js';
import { createRunningScenario } from '../support/scenario.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const KIB = 1024;
const MIB = 1024 * KIB;
const server = await useTestServer();
const { driver, shift, tripRun } = await createRunningScenario(server);

test.each([
  ['POST', '/auth/login', 16 * KIB],
  ['POST', '/positions', 512 * KIB],
  ['POST', '/sync', 4 * MIB],
  ['PUT', `/photos/${shift.id}`, 5 * MIB],
])('%s %s refuses a body over %i bytes before it is sent', async (method, path, maxBytes) => {
  const headers = { Authorization: `Bearer ${driver.accessToken}`, 'Content-Length': maxBytes + 1 };
  const request = http.request(server.url + path, { method, headers });

  request.flushHeaders();
  const [response] = await once(request, 'response');
  request.destroy();

  expect(response.statusCode).toBe(413);
});

test('a compressed body is limited by its decompressed size', async () => {
  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
    body: gzipSync(JSON.stringify({ employeeId: 'a'.repeat(MIB) })),
  });

  expect(response.status).toBe(413);
});

test.each([
  [500, 200],
  [501, 400],
])('a sync batch of %i records gets %i', async (length, status) => {
  const records = Array.from({ length }, () => buildCountEvent(tripRun.id));

  await server.request(driver).post('/sync').send({ records }).expect(status);
});

test.each([
  [1000, 200],
  [1001, 400],
])('a position batch of %i samples gets %i', async (length, status) => {
  const samples = Array.from({ length }, () => buildSample({ tripRunId: tripRun.id }));

  await server
    .request(driver)
    .post('/positions')
    .send({ shift, sentAt: getInstant(), samples })
    .expect(status);
});

test('an oversized frame closes the socket with 1009', async () => {
  const socket = await openSocket(server, driver);

  socket.send({ type: 'message', data: 'a'.repeat(MAX_FRAME_BYTES) });

  expect(await socket.closeCode).toBe(1009);
});
