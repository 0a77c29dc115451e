import compression from 'compression';
import cors from 'cors';
import express, { type Express, type RequestHandler } from 'express';
import { strictTransportSecurity, xContentTypeOptions } from 'helmet';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Dependencies } from './dependencies.js';
import { HEALTH_PATH } from './health/routes.js';
import { createEncryptionCheck } from './http/encryption.js';
import { createErrorHandler, ProblemError } from './http/problem.js';
import { registerRoute } from './http/registerRoute.js';
import { routes } from './routes.js';

const CORS_PREFLIGHT_MAX_AGE_S = 7200;

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxies);

  // A vehicle gets a response every 5 s on a metered link, so no header is sent without need.
  // The rest of Helmet's headers protect HTML pages, and this server has none.
  app.disable('x-powered-by');
  app.disable('etag');
  app.use(createRequestLogger(logger), xContentTypeOptions(), disableCaching);
  if (config.requiresTls) app.use(createTlsGuard(config), strictTransportSecurity());
  if (config.corsOrigins.length > 0) {
    const exposedHeaders = ['ETag', 'Retry-After'];
    app.use(cors({ origin: config.corsOrigins, exposedHeaders, maxAge: CORS_PREFLIGHT_MAX_AGE_S }));
  }
  app.use(compression());

  for (const route of routes) registerRoute(app, route, dependencies);

  app.use((request) => {
    throw new ProblemError(404, 'not_found', `No route matches ${request.method} ${request.path}.`);
  });
  app.use(createErrorHandler(logger));
  return app;
}

/** Logs no header, query string or body: they hold tokens, passwords and positions. */
function createRequestLogger(logger: Logger): RequestHandler {
  return ({ method, path }, response, next) => {
    const startedAtMs = performance.now();
    response.on('finish', () => {
      const status = response.statusCode;
      const durationMs = Math.round(performance.now() - startedAtMs);
      logger[status < 400 ? 'debug' : 'info']({ method, path, status, durationMs }, 'Request');
    });
    next();
  };
}

const disableCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Exempts the health check, which a load balancer calls directly. */
function createTlsGuard({ trustedProxies }: Config): RequestHandler {
  const isEncrypted = createEncryptionCheck(trustedProxies);
  return (request, _response, next) => {
    if (!isEncrypted(request) && request.path !== HEALTH_PATH) {
      throw new ProblemError(403, 'tls_required', 'This server accepts only HTTPS.');
    }
    next();
  };
}
