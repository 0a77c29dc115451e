import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { listLiveVehicles } from './queries.js';
import { liveVehicleSchema } from './schemas.js';

export const liveVehicleRoutes = [
  defineRoute({
    method: 'get',
    path: '/dispatch/vehicles',
    operationId: 'listLiveVehicles',
    summary: 'Vehicles on an open shift, with position age, trip, deviation and load',
    access: 'dispatcher',
    response: z.array(liveVehicleSchema),
    handle: ({ withTransaction }) => withTransaction(listLiveVehicles),
  }),
];
