import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildImage } from '../support/records.js';
import { createScenario } from '../support/scenario.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();
const { driver, getAsDispatcher } = await createScenario(server);
const jpeg = await buildImage(1600, 200).jpeg().toBuffer();

function putPhoto(bytes: Buffer, id = randomUUID()) {
  return server.request(driver).put(`/photos/${id}`).type('image/jpeg').send(bytes);
}

test('dispatch downloads the bytes that the driver uploaded', async () => {
  const id = randomUUID();

  await putPhoto(jpeg, id).expect(204);

  expect(jpeg.equals(await getAsDispatcher(`/dispatch/photos/${id}`))).toBe(true);
});

test('a second upload of an ID succeeds and changes nothing', async () => {
  const id = randomUUID();
  await putPhoto(jpeg, id);

  await putPhoto(await buildImage().jpeg().toBuffer(), id).expect(204);

  expect(jpeg.equals(await getAsDispatcher(`/dispatch/photos/${id}`))).toBe(true);
});

test.each([
  ['half a JPEG', jpeg.subarray(0, jpeg.length / 2)],
  ['a JPEG without its last bytes', jpeg.subarray(0, -10)],
  ['a JPEG signature alone', jpeg.subarray(0, 3)],
  ['a PNG', await buildImage().png().toBuffer()],
  ['a JPEG of 1601 px', await buildImage(8, 1601).jpeg().toBuffer()],
])('%s is refused', async (_, bytes) => {
  const response = await putPhoto(bytes).expect(422);

  expect(response.body.code).toBe('invalid_photo');
});

test('another content type is refused', async () => {
  await server.request(driver).put(`/photos/${randomUUID()}`).send({}).expect(415);
});
