import { z } from 'zod';
import { defineRoute } from '../http/route.js';
import { idParamsSchema } from '../http/schemas.js';
import { listVehicles, setVehicleStatus } from './queries.js';
import { vehicleSchema, vehicleStateSchema } from './schemas.js';

export const vehicleRoutes = [
  defineRoute({
    method: 'get',
    path: '/vehicles',
    operationId: 'listVehicles',
    summary: "The agency's fleet, by fleet number",
    access: 'user',
    response: z.array(vehicleSchema),
    handle: ({ withTransaction, caller }) =>
      withTransaction((transaction) => listVehicles(transaction, caller.userId)),
  }),
  defineRoute({
    method: 'post',
    path: '/dispatch/vehicles/{id}/clear',
    operationId: 'clearVehicle',
    summary: 'Return a vehicle to service',
    access: 'dispatcher',
    params: idParamsSchema,
    response: vehicleStateSchema,
    handle: ({ withTransaction, params }) =>
      withTransaction((transaction) => setVehicleStatus(transaction, params.id, 'in_service')),
  }),
];
