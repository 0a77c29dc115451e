import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { shiftRecordListQuerySchema } from '../shifts/schemas.js';
import { getIncident, listIncidents } from './queries.js';
import { dispatchIncidentSchema } from './schemas.js';

export const incidentRoutes = [
  defineRoute({
    method: 'get',
    path: '/dispatch/incidents',
    operationId: 'listIncidents',
    summary: 'Incident reports, newest first',
    access: 'dispatcher',
    query: shiftRecordListQuerySchema,
    response: z.array(dispatchIncidentSchema),
    handle: ({ withTransaction, query }) =>
      withTransaction((transaction) => listIncidents(transaction, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/incidents/{id}',
    operationId: 'getIncident',
    summary: 'One incident report',
    access: 'dispatcher',
    params: idParamsSchema,
    response: dispatchIncidentSchema,
    handle: ({ withTransaction, params }) =>
      withTransaction((transaction) => getIncident(transaction, params.id)),
  }),
];
