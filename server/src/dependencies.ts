import type { Logger } from 'pino';
import { createAttemptLimiter } from './auth/attemptLimiter.js';
import { createCallerLoader } from './auth/sessions.js';
import { createTokens } from './auth/tokens.js';
import type { Config } from './config.js';
import type { Database } from './database/database.js';
import { createPositionPublisher } from './positions/publisher.js';
import { createPositionWriter } from './positions/writer.js';
import { createRoutingService } from './routing/service.js';
import { loadRoutingEngine } from './routing/valhalla/engine.js';

export type Dependencies = Awaited<ReturnType<typeof createDependencies>>;

/** Creates what lives as long as the server and is shared by its handlers. */
export async function createDependencies(config: Config, database: Database, logger: Logger) {
  return {
    config,
    database,
    logger,
    tokens: await createTokens(config.jwtSecret),
    loadCaller: createCallerLoader(database),
    attemptLimiter: createAttemptLimiter(database),
    writePositions: createPositionWriter(database),
    positionPublisher: createPositionPublisher(database, logger),
    routing: await createRoutingService({
      dataDirectory: config.dataDirectory,
      logger,
      loadEngine: loadRoutingEngine,
    }),
  };
}
