import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { ProblemError, requireFound } from '../http/problem.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { assertValidJpeg } from './jpeg.js';
import { jpegSchema } from './schemas.js';
import { photos } from './tables.js';

const JPEG_CONTENT_TYPE = 'image/jpeg';

export const photoRoutes = [
  defineRoute({
    method: 'put',
    path: '/photos/{id}',
    operationId: 'uploadPhoto',
    summary: 'Upload a JPEG of at most 1600 px per edge and 5 MiB; the first upload of an ID stays',
    access: 'driver',
    params: idParamsSchema,
    body: jpegSchema,
    bodyContentType: JPEG_CONTENT_TYPE,
    maxBodyBytes: 5 * 1024 * 1024,
    async handle({ withTransaction, caller, params, body }) {
      await assertValidJpeg(body);
      await withTransaction((transaction) =>
        savePhoto(transaction, caller.userId, params.id, body),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/photos/{id}',
    operationId: 'getPhoto',
    summary: 'A photo of an incident or an inspection; 404 until it has been uploaded',
    access: 'dispatcher',
    params: idParamsSchema,
    customResponses: {
      200: { description: 'Success', content: { [JPEG_CONTENT_TYPE]: { schema: jpegSchema } } },
    },
    async handle({ withTransaction, params, response }) {
      const [photo] = await withTransaction((transaction) =>
        transaction.select().from(photos).where(eq(photos.id, params.id)),
      );
      const { jpeg } = requireFound(photo, `Photo ${params.id}`);
      response.type(JPEG_CONTENT_TYPE).send(jpeg);
    },
  }),
];

async function savePhoto(transaction: Transaction, driverId: string, id: string, jpeg: Buffer) {
  await transaction.insert(photos).values({ id, driverId, jpeg }).onConflictDoNothing();
  if (!(await transaction.$count(photos, and(eq(photos.id, id), eq(photos.driverId, driverId))))) {
    throw new ProblemError(403, 'forbidden', `Photo ${id} belongs to another driver.`);
  }
}
