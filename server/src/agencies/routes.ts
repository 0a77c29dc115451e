import { defineRoute } from '../http/route.js';
import { getAgency } from './queries.js';
import { agencySchema } from './schemas.js';

export const agencyRoutes = [
  defineRoute({
    method: 'get',
    path: '/agency',
    operationId: 'getAgency',
    summary: "The caller's agency, with its fare types",
    access: 'user',
    response: agencySchema,
    handle: ({ withTransaction }) => withTransaction(getAgency),
  }),
];
