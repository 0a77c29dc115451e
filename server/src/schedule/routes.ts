import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { dateSchema } from '../http/schemas.js';
import { listAssignments, listBlocks } from './blockQueries.js';
import type { ServicePeriod } from './calendarQueries.js';
import { assignmentSchema, blockSchema, tripSchema } from './schemas.js';
import { listTrips, omitRepeatedShapes } from './tripQueries.js';

const periodQuerySchema = z.object({
  date: dateSchema
    .optional()
    .describe('A service date. Default: today, and what is still running from earlier dates'),
});

function toServicePeriod({ date }: { date?: string }): ServicePeriod {
  return date ? { date } : { nowMs: Date.now() };
}

export const scheduleRoutes = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlocks',
    summary: 'The blocks that have trips, by service date and name',
    access: 'user',
    query: periodQuerySchema,
    response: z.array(blockSchema),
    handle: ({ query, withTransaction }) =>
      withTransaction((transaction) => listBlocks(transaction, toServicePeriod(query))),
  }),
  defineRoute({
    method: 'get',
    path: '/trips',
    operationId: 'listTrips',
    summary: "A block's trips, by start time",
    access: 'user',
    query: periodQuerySchema.extend({
      block: z.string().min(1),
      shapes: z
        .enum(['all', 'first'])
        .default('all')
        .describe('With `first`, only the first trip of each patternId carries its shape'),
    }),
    response: z.array(tripSchema),
    async handle({ query, withTransaction }) {
      const trips = await withTransaction((transaction) =>
        listTrips(transaction, query.block, toServicePeriod(query)),
      );
      return query.shapes === 'first' ? omitRepeatedShapes(trips) : trips;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/assignments',
    operationId: 'listAssignments',
    summary: "The caller's assignments, newest first",
    access: 'driver',
    query: periodQuerySchema,
    response: z.array(assignmentSchema),
    handle: ({ query, caller, withTransaction }) =>
      withTransaction((transaction) =>
        listAssignments(transaction, caller.userId, toServicePeriod(query)),
      ),
  }),
];
