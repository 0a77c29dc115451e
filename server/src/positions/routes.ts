import { z } from 'zod';
import { ProblemError } from '../http/problem.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { getShift } from '../shifts/queries.js';
import { RecordError } from '../sync/recordError.js';
import { createInvalidResult, type SyncResult } from '../sync/results.js';
import { selectLiveSample } from './liveSample.js';
import { listPositions } from './queries.js';
import {
  dispatchPositionSchema,
  positionSampleSchema,
  positionsEnvelopeSchema,
  positionsRequestSchema,
  positionsResponseSchema,
  type PositionSample,
} from './schemas.js';

export const positionRoutes = [
  defineRoute({
    method: 'post',
    path: '/positions',
    operationId: 'uploadPositions',
    summary: 'Upload position samples; repeating a sample is safe',
    access: 'driver',
    body: positionsEnvelopeSchema,
    documentedBody: positionsRequestSchema,
    maxBodyBytes: 512 * 1024,
    response: positionsResponseSchema,
    async handle({ dependencies, caller, body }) {
      const { shift } = body;
      const { samples, rejected } = validateSamples(body.samples);
      const liveSample = selectLiveSample(samples, Date.parse(body.sentAt), Date.now());
      const { shiftClosedAt, hasLivePositionMoved } = await dependencies
        .writePositions(caller.agencyId, { driverId: caller.userId, shift, samples, liveSample })
        .catch(rethrowShiftError);

      if (liveSample && hasLivePositionMoved) {
        const { id, clockOffsetS, ...position } = liveSample;
        const update = { shiftId: shift.id, vehicleId: shift.vehicleId, ...position };
        dependencies.positionPublisher.enqueue(caller.agencyId, update);
      }
      return { shiftClosedAt: shiftClosedAt?.toISOString() ?? null, rejected };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/shifts/{id}/positions',
    operationId: 'listPositions',
    summary: "A shift's position samples, by the device's time",
    access: 'dispatcher',
    params: idParamsSchema,
    response: z.array(dispatchPositionSchema),
    handle: ({ withTransaction, params }) =>
      withTransaction(async (transaction) => {
        const shift = await getShift(transaction, params.id);
        return listPositions(transaction, shift.id);
      }),
  }),
];

function validateSamples(inputs: unknown[]) {
  const samples: PositionSample[] = [];
  const rejected: SyncResult[] = [];
  for (const input of inputs) {
    const result = positionSampleSchema.safeParse(input);
    if (result.success) samples.push(result.data);
    else rejected.push(createInvalidResult(input, result.error));
  }
  return { samples, rejected };
}

function rethrowShiftError(error: unknown): never {
  if (!(error instanceof RecordError)) throw error;
  throw new ProblemError(400, 'invalid_request', error.message);
}
