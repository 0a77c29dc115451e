import { z } from 'zod';
import type { Transaction } from '../database/database.js';
import { pageQuerySchema } from '../http/pagination.js';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { closeShift, getShift, listShifts } from './queries.js';
import { dispatchShiftSchema, shiftListQuerySchema, shiftSchema, type Shift } from './schemas.js';
import { loadShiftSummaries } from './summary.js';

export const shiftRoutes = [
  defineRoute({
    method: 'get',
    path: '/shifts',
    operationId: 'listOwnShifts',
    summary: "The caller's shifts, newest first",
    access: 'driver',
    query: pageQuerySchema,
    response: z.array(shiftSchema),
    handle: ({ withTransaction, caller, query }) =>
      withTransaction((transaction) =>
        listShifts(transaction, { ...query, driverId: caller.userId }),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/shifts',
    operationId: 'listShifts',
    summary: 'Shifts with their summaries, newest first',
    access: 'dispatcher',
    query: shiftListQuerySchema,
    response: z.array(dispatchShiftSchema),
    handle: ({ withTransaction, query }) =>
      withTransaction(async (transaction) => {
        const shifts = await listShifts(transaction, query);
        const shiftIds = shifts.map(({ id }) => id);
        const getSummary = await loadShiftSummaries(transaction, shiftIds);
        return shifts.map((shift) => ({ ...shift, summary: getSummary(shift.id) }));
      }),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/shifts/{id}',
    operationId: 'getShift',
    summary: 'One shift with its summary',
    access: 'dispatcher',
    params: idParamsSchema,
    response: dispatchShiftSchema,
    handle: ({ withTransaction, params }) =>
      withTransaction(async (transaction) =>
        addSummary(transaction, await getShift(transaction, params.id)),
      ),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/shifts/{id}/close',
    operationId: 'closeShift',
    summary: 'Close a shift that its driver left open; the app stops sending its location',
    access: 'dispatcher',
    params: idParamsSchema,
    response: dispatchShiftSchema,
    handle: ({ withTransaction, params }) =>
      withTransaction(async (transaction) =>
        addSummary(transaction, await closeShift(transaction, params.id)),
      ),
  }),
];

async function addSummary(transaction: Transaction, shift: Shift) {
  const getSummary = await loadShiftSummaries(transaction, [shift.id]);
  return { ...shift, summary: getSummary(shift.id) };
}
