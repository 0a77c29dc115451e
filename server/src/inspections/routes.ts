import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { getInspection, listInspections } from './queries.js';
import { dispatchInspectionSchema, inspectionListQuerySchema } from './schemas.js';

export const inspectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/dispatch/inspections',
    operationId: 'listInspections',
    summary: 'Inspections, newest first',
    access: 'dispatcher',
    query: inspectionListQuerySchema,
    response: z.array(dispatchInspectionSchema),
    handle: ({ withTransaction, query }) =>
      withTransaction((transaction) => listInspections(transaction, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/dispatch/inspections/{id}',
    operationId: 'getInspection',
    summary: 'One inspection',
    access: 'dispatcher',
    params: idParamsSchema,
    response: dispatchInspectionSchema,
    handle: ({ withTransaction, params }) =>
      withTransaction((transaction) => getInspection(transaction, params.id)),
  }),
];
