import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../auth/tables.js';
import { requireFound } from '../http/problem.js';
import { defineRoute } from '../http/route.js';
import { dateSchema, idParamsSchema } from '../http/schemas.js';
import { findBlock } from '../schedule/blockQueries.js';
import { createAssignment, deleteAssignment, listAssignmentsByDate } from './queries.js';
import { assignmentRequestSchema, dispatchAssignmentSchema } from './schemas.js';

export const assignmentRoutes = [
  defineRoute({
    method: 'get',
    path: '/dispatch/assignments',
    operationId: 'listAssignmentsByDate',
    summary: "Every driver's assignments for a service date, newest first",
    access: 'dispatcher',
    query: z.object({ date: dateSchema }),
    response: z.array(dispatchAssignmentSchema),
    handle: ({ withTransaction, query }) =>
      withTransaction((transaction) => listAssignmentsByDate(transaction, query.date)),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/assignments',
    operationId: 'createAssignment',
    summary: 'Assign a block to a driver; repeating it is safe',
    access: 'dispatcher',
    body: assignmentRequestSchema,
    response: dispatchAssignmentSchema,
    handle: ({ withTransaction, body }) =>
      withTransaction(async (transaction) => {
        const { driverId, blockId, serviceDate } = body;
        const [driver] = await transaction
          .select({ id: users.id })
          .from(users)
          .where(and(eq(users.id, driverId), eq(users.role, 'driver')));
        requireFound(driver, `Driver ${driverId}`);
        const block = await findBlock(transaction, blockId, serviceDate);
        requireFound(block, `Block ${blockId} on ${serviceDate}`);

        const { isNew, ...assignment } = await createAssignment(transaction, body);
        return assignment;
      }),
  }),
  defineRoute({
    method: 'delete',
    path: '/dispatch/assignments/{id}',
    operationId: 'deleteAssignment',
    summary: 'Withdraw an assignment',
    access: 'dispatcher',
    params: idParamsSchema,
    handle: ({ withTransaction, params }) =>
      withTransaction((transaction) => deleteAssignment(transaction, params.id)),
  }),
];
