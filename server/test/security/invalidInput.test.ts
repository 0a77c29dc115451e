import fc from 'fast-check';
import { expect, test } from 'vitest';
import { callOperation, createPopulatedAgency, operations } from '../support/operations.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const SEED = 20_270_110;
const server = await useTestServer();
const { driver, dispatcher, inputs, records, sync } = await createPopulatedAgency(server);

/** Values that are valid JSON and that PostgreSQL refuses, or nearly does. */
const edgeValue = fc.constantFrom<unknown>(
  ...[null, '', '\0', '\ud83d', '\\u0000', "'", '{"', '__proto__', 'x'.repeat(1000)],
  ...[-1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, 5e-324],
  ...['0000-01-01T00:00:00Z', '0001-01-01T00:00:00Z', '9999-12-31T23:59:59.9999999Z'],
  ...['2026-02-30T00:00:00Z', '0000-01-01', '0001-01-01', '9999-12-31'],
);
const anyValue = fc.oneof(
  { weight: 3, arbitrary: edgeValue },
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
);

/** `valid` with one value replaced, at any depth, so that the rest still passes validation. */
function mutate(valid: unknown): fc.Arbitrary<unknown> {
  if (typeof valid !== 'object' || valid === null) return anyValue;
  const mutations = Object.entries(valid).map(([key, value]) =>
    mutate(value).map((replacement) =>
      Object.assign(Array.isArray(valid) ? [...valid] : { ...valid }, { [key]: replacement }),
    ),
  );
  return fc.oneof(anyValue, ...mutations);
}

/** Sets `id` afresh, so that the record is inserted and not skipped as a retry. */
function withNewId(record: (typeof records)[number]) {
  return fc.uuid().chain((id) => mutate({ ...record, data: { ...record.data, id } }));
}

test.each(operations)('$method $path answers no input with 500', async (operation) => {
  const user = operation.access === 'dispatcher' ? dispatcher : driver;
  const { id, query, body } = inputs[operation.operationId] ?? {};
  const urlText = anyValue.map((value) => JSON.stringify(value).replaceAll('"', ''));
  const queryKeys = [...Object.keys(query ?? {}), 'since', 'offset', 'afterCursor'];
  const input = fc.record({
    id: fc.oneof(fc.constant(id), urlText, fc.constant('\0')),
    query: fc
      .tuple(fc.constantFrom(...queryKeys), fc.oneof(urlText, fc.constant('\0')))
      .map(([key, value]) => ({ ...query, [key]: value })),
    body: Buffer.isBuffer(body)
      ? fc.uint8Array().map((bytes) => Buffer.concat([body.subarray(0, 200), bytes]))
      : mutate(body).map((value) => (body ? Object(value) : undefined)),
  });

  await fc.assert(
    fc.asyncProperty(input, async (mutatedInput) => {
      const response = await callOperation(server, operation, user, mutatedInput);
      expect(response.status).not.toBe(500);
    }),
    { seed: SEED, numRuns: body ? 100 : 25 },
  );
});

test.each(records)('every mutation of a $type record gets a result', async (record) => {
  await fc.assert(
    fc.asyncProperty(fc.array(withNewId(record), { minLength: 40 }), async (batch) => {
      expect((await sync(batch)).results).toHaveLength(batch.length);
    }),
    { seed: SEED, numRuns: 8 },
  );
});

test.each([
  ['malformed JSON', '{"records":'],
  ['a JSON scalar', '7'],
])('%s gets 400', async (_, body) => {
  await server.request(driver).post('/sync').type('json').send(body).expect(400);
});

test('a malformed percent escape in a path gets 400', async () => {
  await server.request(dispatcher).get('/dispatch/shifts/%E0%A4%A').expect(400);
});

test('a frame that is no client event closes the socket with 1008', async () => {
  const socket = await openSocket(server, driver);

  socket.send({ type: 'unknown' });

  expect(await socket.closeCode).toBe(1008);
});
