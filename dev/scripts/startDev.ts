import { Command } from 'commander';
import { createHash, randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { DEMO_AGENCY } from '../demo/agencyDescription';
import { writeDemoAgencyFiles } from '../demo/writeDemoAgencyFiles';
import { extendCalendar, readFeedAgency } from '../stack/extendCalendar';
import { DEMO_BLOCK_ID } from '../stack/logins';
import { DEV_DATA_DIRECTORY } from '../stack/paths';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../stack/postgres';
import { seedAgency, type AgencySource } from '../stack/seedAgency';
import { seedDemoLogins } from '../stack/seedDemoLogins';
import {
  assertServerPackagesInstalled,
  runAdminCommand,
  startServerProcess,
} from '../stack/serverCommands';
import { findMetroPorts, getPreviewUrl, runMetroServers } from './runMetroServers';
import { runScript } from './runScript';
import { requireServerPort, SERVER_HOST } from './serverPort';

interface DevOptions {
  gtfs?: string;
  map?: string;
  reset?: boolean;
}

function resolveFilePath(filePath: string): string {
  // npm runs a script in the repository root, wherever it was typed.
  const absolutePath = path.resolve(process.env.INIT_CWD ?? '.', filePath);
  if (!existsSync(absolutePath)) throw new Error(`${absolutePath} does not exist.`);
  return absolutePath;
}

/** Each feed has a database of its own, because the logins are the same in all of them. */
function getDatabaseName({ gtfs }: DevOptions): string {
  if (!gtfs) return 'runcard_dev';
  return `runcard_dev_${createHash('sha256').update(gtfs).digest('hex').slice(0, 8)}`;
}

async function writeAgencyFiles(options: DevOptions, directory: string): Promise<AgencySource> {
  const demoFiles = await writeDemoAgencyFiles(directory);
  if (!options.gtfs) return { ...DEMO_AGENCY, ...demoFiles };

  const feed = await readFile(options.gtfs);
  const agency = readFeedAgency(feed);
  const gtfsPath = path.join(directory, 'extended-gtfs.zip');
  await writeFile(gtfsPath, extendCalendar(feed, Date.now()));
  const { vehiclesPath } = demoFiles;
  return { code: 'dev', ...agency, gtfsPath, mapPath: options.map, vehiclesPath };
}

/** Kept between runs, because a new secret signs every device out. */
async function loadJwtSecret(dataDirectory: string): Promise<string> {
  const secretPath = path.join(dataDirectory, 'jwt-secret');
  if (!existsSync(secretPath)) {
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}

async function startDev(): Promise<void> {
  const options = new Command('npm run dev --')
    .description('Starts the server, Metro for the phone, and the browser preview.')
    .option('--gtfs <FEED.zip>', 'run on a real agency instead of the demo one', resolveFilePath)
    .option('--map <MAP.osm.pbf>', "the real agency's streets", resolveFilePath)
    .option('--reset', 'drop the development database first')
    .parse()
    .opts<DevOptions>();
  if (options.map && !options.gtfs) throw new Error('--map requires --gtfs.');
  assertServerPackagesInstalled();
  const port = await requireServerPort();
  const metroPorts = await findMetroPorts();

  const databaseName = getDatabaseName(options);
  const dataDirectory = path.join(DEV_DATA_DIRECTORY, databaseName);
  const storage = { databaseUrl: getDatabaseUrl(databaseName), dataDirectory };
  if (options.reset) {
    await dropDatabase(databaseName);
    await rm(dataDirectory, { recursive: true, force: true });
  }
  await createDatabase(databaseName);
  await mkdir(dataDirectory, { recursive: true });
  console.log(`Migrating the database ${databaseName}…`);
  await runAdminCommand(storage, ['migrate']);

  const agency = await writeAgencyFiles(options, path.join(dataDirectory, 'sources'));
  console.log(`Importing ${agency.name}…`);
  await seedAgency(storage, agency);

  console.log('Starting the server…');
  const { serverUrl, stop } = await startServerProcess(storage, {
    port,
    host: SERVER_HOST,
    jwtSecret: await loadJwtSecret(dataDirectory),
    corsOrigins: [getPreviewUrl(metroPorts), `http://127.0.0.1:${metroPorts.previewPort}`],
  });
  const blockId = options.gtfs ? undefined : DEMO_BLOCK_ID;
  const logins = await seedDemoLogins({ ...storage, serverUrl }, agency.code, blockId);
  await runMetroServers(metroPorts, { serverUrl, serverKind: 'real', ...logins });
  await stop();
}

runScript(startDev);
