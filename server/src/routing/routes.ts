import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { ProblemError, requireFound } from '../http/problem.js';
import { defineRoute } from '../http/route.js';
import { findTripPattern } from '../schedule/tripQueries.js';
import { findOpenShiftVehicleTypeId } from '../shifts/queries.js';
import { findVehicleType, getLargestVehicle } from './queries.js';
import { baseMapSchema, directionsSchema, guidanceSchema, routeQuerySchema } from './schemas.js';

export const routingRoutes = [
  defineRoute({
    method: 'get',
    path: '/trips/{id}/guidance',
    operationId: 'getTripGuidance',
    summary: "Turn-by-turn steps along a trip's published route",
    access: 'user',
    params: z.object({ id: z.string() }),
    response: guidanceSchema,
    async handle({ params, caller, withTransaction, dependencies: { routing } }) {
      const { pattern, vehicle } = await withTransaction(async (transaction) => ({
        pattern: requireFound(await findTripPattern(transaction, params.id), `Trip ${params.id}`),
        vehicle: await getLargestVehicle(transaction),
      }));
      return routing.getGuidance(caller.agencyId, pattern, vehicle);
    },
  }),

  defineRoute({
    method: 'get',
    path: '/route',
    operationId: 'getRoute',
    summary: 'Directions between two points that the vehicle fits',
    access: 'user',
    query: routeQuerySchema,
    response: directionsSchema,
    async handle({ query, caller, withTransaction, dependencies: { routing } }) {
      const { vehicleType, from, to, heading, toHeading } = query;
      const vehicle = await withTransaction(async (transaction) => {
        const typeId =
          vehicleType ?? (await findOpenShiftVehicleTypeId(transaction, caller.userId));
        if (!typeId) return getLargestVehicle(transaction);
        return requireFound(await findVehicleType(transaction, typeId), `Vehicle type ${typeId}`);
      });
      return routing.getDirections(caller.agencyId, {
        from: { point: from, heading },
        to: { point: to, heading: toHeading },
        vehicle,
      });
    },
  }),

  defineRoute({
    method: 'get',
    path: '/map',
    operationId: 'getBaseMap',
    summary: "The agency's base map",
    access: 'user',
    customResponses: {
      200: {
        description: 'The base map, with an ETag',
        content: { 'application/geo+json': { schema: baseMapSchema } },
      },
      304: { description: 'The map that If-None-Match names is current' },
    },
    async handle({ caller, request, response, dependencies: { routing } }) {
      const map = await routing.findMap(caller.agencyId);
      if (!map)
        throw new ProblemError(404, 'not_found', 'No map has been imported for this agency.');

      const acceptsGzip = request.acceptsEncodings('gzip') !== false;
      const filePath = acceptsGzip ? map.compressedBaseMapPath : map.baseMapPath;
      response
        .vary('Accept-Encoding')
        .set({ ETag: `W/"${map.id}"`, 'Cache-Control': 'private, no-cache' });
      // Not request.fresh, which is false whenever fetch has added Cache-Control: no-cache.
      if (request.headers['if-none-match']?.includes(map.id)) {
        response.status(304).end();
        return;
      }
      const content = await readFile(filePath);
      if (acceptsGzip) response.set('Content-Encoding', 'gzip');
      response.type('application/geo+json').send(content);
    },
  }),
];
