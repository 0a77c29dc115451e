import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { createApp } from './app.js';
import type { Config } from './config.js';
import { connectDatabase } from './database/database.js';
import { assertDatabaseMigrated } from './database/migrations.js';
import { createDependencies, type Dependencies } from './dependencies.js';

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  stop(): Promise<void>;
}

export async function startServer(config: Config, logger: Logger): Promise<RunningServer> {
  const database = await connectDatabase(config.databaseUrl, config.databasePoolSize);
  await assertDatabaseMigrated(database);
  const dependencies = await createDependencies(config, database, logger);
  const server = http.createServer(createApp(dependencies)).listen(config.port, config.host);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    dependencies,
    async stop() {
      await once(server.close(), 'close');
      await database.close();
    },
  };
}
