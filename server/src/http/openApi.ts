import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import type { z } from 'zod';
import { problemSchema } from './problem.js';
import type { Route } from './route.js';

/** `extraSchemas` become components although no route uses them. */
export function createOpenApiDocument(routes: Route[], extraSchemas: z.ZodType[]) {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'accessToken', {
    type: 'http',
    scheme: 'bearer',
    bearerFormat: 'JWT',
  });
  for (const route of routes) registry.registerPath(describeRoute(route));

  return new OpenApiGeneratorV31([...registry.definitions, ...extraSchemas]).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Runcard API',
      version: '1.0.0',
      description:
        'The WebSocket at /ws?token= carries JSON frames: ClientEvent from the client, and DriverEvent or DispatcherEvent from the server.',
    },
  });
}

function describeRoute(route: Route): RouteConfig {
  const bodySchema = route.documentedBody ?? route.body;
  const bodyContentType = route.bodyContentType ?? 'application/json';
  return {
    method: route.method,
    path: route.path,
    operationId: route.operationId,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ accessToken: [] }],
    'x-access': route.access,
    request: {
      params: route.params,
      query: route.query,
      body: bodySchema && {
        required: true,
        content: { [bodyContentType]: { schema: bodySchema } },
      },
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Failure',
        content: { 'application/problem+json': { schema: problemSchema } },
      },
    },
  };
}

function describeSuccess({ response, customResponses }: Route): RouteConfig['responses'] {
  if (customResponses) return customResponses;
  if (!response) return { 204: { description: 'Success' } };
  return { 200: { description: 'Success', content: { 'application/json': { schema: response } } } };
}
