import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { socketEventSchemas } from '../src/realtime/schemas.js';
import { routes } from '../src/routes.js';

const document = createOpenApiDocument(routes, socketEventSchemas);
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
