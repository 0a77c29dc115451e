import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { listAlerts, stampAlert } from './queries.js';
import { alertListQuerySchema, dispatchAlertSchema } from './schemas.js';

export const alertRoutes = [
  defineRoute({
    method: 'get',
    path: '/dispatch/alerts',
    operationId: 'listAlerts',
    summary: 'Emergency alerts, newest first',
    access: 'dispatcher',
    query: alertListQuerySchema,
    response: z.array(dispatchAlertSchema),
    handle: ({ withTransaction, query }) =>
      withTransaction((transaction) => listAlerts(transaction, query)),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/alerts/{id}/acknowledge',
    operationId: 'acknowledgeAlert',
    summary: 'Tell the driver that dispatch has seen the alert',
    access: 'dispatcher',
    params: idParamsSchema,
    response: dispatchAlertSchema,
    handle: ({ withTransaction, params }) =>
      withTransaction((transaction) => stampAlert(transaction, params.id, 'acknowledgedAt')),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/alerts/{id}/resolve',
    operationId: 'resolveAlert',
    summary: 'End the alert',
    access: 'dispatcher',
    params: idParamsSchema,
    response: dispatchAlertSchema,
    handle: ({ withTransaction, params }) =>
      withTransaction((transaction) => stampAlert(transaction, params.id, 'resolvedAt')),
  }),
];
