import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { buildAlert } from '../support/records.js';
import { createScenario } from '../support/scenario.js';
import { startServerProcess } from '../support/serverProcess.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();

test('SIGTERM finishes a request in progress, closes sockets with 1001 and exits with 0', async () => {
  const { driver, shift } = await createScenario(server);
  const serverProcess = await startServerProcess({ DATABASE_URL: server.config.databaseUrl });
  onTestFinished(async () => void (await serverProcess.stop()));
  const socket = await openSocket(serverProcess, driver);
  const request = http.request(`${serverProcess.url}/sync`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${driver.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');

  const exit = serverProcess.stop();
  const closeCode = await socket.closeCode;
  request.end(JSON.stringify({ records: [buildAlert(shift)] }));
  const [response] = await once(request, 'response');

  expect(await json(response)).toMatchObject({ results: [{ status: 'accepted' }] });
  expect(closeCode).toBe(1001);
  expect(await exit).toEqual({ exitCode: 0, stderr: '' });
});
