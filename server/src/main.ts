import { loadConfig } from './config.js';
import { describeError } from './database/errors.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

try {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, logger);
  logger.info({ port: server.port }, 'Listening');

  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.once(signal, async () => {
      logger.info({ signal }, 'Draining');
      await server.stop();
      process.exit(0);
    });
  }
} catch (error) {
  console.error(describeError(error));
  process.exit(1);
}
