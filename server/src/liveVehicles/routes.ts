import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { getLiveVehiclesJson } from './queries.js';
import { liveVehicleSchema } from './schemas.js';

export const liveVehicleRoutes = [
  defineRoute({
    method: 'get',
    path: '/dispatch/vehicles',
    operationId: 'listLiveVehicles',
    summary: 'Vehicles on an open shift, with position age, trip, deviation and load',
    access: 'dispatcher',
    customResponses: {
      200: {
        description: 'Success',
        content: { 'application/json': { schema: z.array(liveVehicleSchema) } },
      },
    },
    async handle({ withTransaction, response }) {
      response.type('json').send(await withTransaction(getLiveVehiclesJson));
    },
  }),
];
