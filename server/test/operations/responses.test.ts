import { expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { callOperation, createPopulatedAgency, operations } from '../support/operations.js';
import { buildSample } from '../support/records.js';
import { useTestServer } from '../support/testServer.js';

/** Their inputs here cannot succeed: they need a map, or end the session that the others use. */
const EXCLUDED_OPERATION_IDS = ['getRoute', 'getTripGuidance', 'getBaseMap', 'changePassword'];

const server = await useTestServer();
const { driver, dispatcher, shift, inputs, postPositions } = await createPopulatedAgency(server);

test.each(operations.filter(({ operationId }) => !EXCLUDED_OPERATION_IDS.includes(operationId)))(
  '$method $path answers with its documented fields and no others',
  async (operation) => {
    const { operationId, access } = operation;
    const schema = routes.find((route) => route.operationId === operationId)?.response;
    const user = access === 'dispatcher' ? dispatcher : driver;

    const { ok, body } = await callOperation(server, operation, user, inputs[operationId]);

    expect(ok).toBe(true);
    if (schema) expect(schema.parse(body)).toEqual(body);
  },
);

test('a large response is compressed', async () => {
  await postPositions(Array.from({ length: 20 }, () => buildSample()));

  await server
    .request(dispatcher)
    .get(`/dispatch/shifts/${shift.id}/positions`)
    .expect('Content-Encoding', 'gzip');
});
