import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { getShift } from '../shifts/queries.js';
import { listCountEvents, listTripRuns } from './queries.js';
import { dispatchCountEventSchema, dispatchTripRunSchema } from './schemas.js';

export const tripRunRoutes = [
  defineRoute({
    method: 'get',
    path: '/dispatch/shifts/{id}/trip-runs',
    operationId: 'listTripRuns',
    summary: "A shift's trip runs with their stop events, oldest first",
    access: 'dispatcher',
    params: idParamsSchema,
    response: z.array(dispatchTripRunSchema),
    handle: ({ withTransaction, params }) =>
      withTransaction(async (transaction) => {
        const shift = await getShift(transaction, params.id);
        return listTripRuns(transaction, shift.id);
      }),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/shifts/{id}/counts',
    operationId: 'listCountEvents',
    summary: "A shift's boarding, alighting and fare events, oldest first",
    access: 'dispatcher',
    params: idParamsSchema,
    response: z.array(dispatchCountEventSchema),
    handle: ({ withTransaction, params }) =>
      withTransaction(async (transaction) => {
        const shift = await getShift(transaction, params.id);
        return listCountEvents(transaction, shift.id);
      }),
  }),
];
