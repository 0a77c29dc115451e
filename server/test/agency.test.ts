import { expect, test } from 'vitest';
import { createTestAgency, createTestUser } from './support/fixtures.js';
import { useTestServer } from './support/testServer.js';

const server = await useTestServer();

test("GET /agency returns the caller's agency and no other", async () => {
  await createTestAgency(server);
  const agency = await createTestAgency(server, { dispatchPhone: '+1 555 0100' });
  const driver = await createTestUser(server, agency.id);

  await server.request(driver).get('/agency').expect(200, agency);
});

test('an unknown route answers with a problem document', async () => {
  const response = await server.request().get('/unknown');

  expect(response.type).toBe('application/problem+json');
  expect(response.body).toMatchObject({ status: 404, title: 'Not Found', code: 'not_found' });
});
