import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Agency } from '../../src/agencies/schemas.js';
import { runCli } from '../../src/cli/runCli.js';
import { createTestUser } from './fixtures.js';
import { writeGtfsZip, type GtfsFiles } from './gtfsFeed.js';
import type { TestServer } from './testServer.js';

/** Runs an admin command in this process, on the test server's database. */
export async function runAdmin(
  { config }: Pick<TestServer, 'config'>,
  args: string[],
  environment: NodeJS.ProcessEnv = {},
) {
  let stdout = '';
  let stderr = '';
  const exitCode = await runCli(args, {
    environment: {
      DATABASE_URL: config.databaseUrl,
      DATA_DIRECTORY: config.dataDirectory,
      ...environment,
    },
    writeOutput: (text) => (stdout += text),
    writeError: (text) => (stderr += text),
  });
  return { exitCode, stdout, stderr };
}

/** Returns the command's --json result, and throws its error message if it fails. */
export async function runAdminJson(server: TestServer, args: string[]) {
  const { exitCode, stdout } = await runAdmin(server, [...args, '--json']);
  const result = JSON.parse(stdout);
  if (exitCode !== 0) throw new Error(result.error);
  return result;
}

/** Creates an agency as an administrator does, with a signed-in driver to read the results. */
export async function createAdministeredAgency(server: TestServer) {
  const agency: Agency = await runAdminJson(server, [
    'create-agency',
    ...['--code', crypto.randomUUID(), '--name', 'Test Transit'],
    ...['--timezone', 'America/Los_Angeles'],
  ]);
  const driver = await createTestUser(server, agency.id, { employeeId: '0042' });
  const directory = await mkdtemp(path.join(server.config.dataDirectory, 'files-'));

  function run(command: string, ...args: string[]) {
    return runAdminJson(server, [command, '--agency', agency.code, ...args]);
  }

  return {
    agency,
    driver,
    directory,
    run,
    async importGtfs(overrides?: GtfsFiles) {
      return run('import-gtfs', await writeGtfsZip(directory, overrides));
    },
    async importCsv(command: string, content: string[] | Buffer, ...args: string[]) {
      const csvPath = path.join(directory, 'sheet.csv');
      await writeFile(csvPath, Array.isArray(content) ? content.join('\n') : content);
      return run(command, csvPath, ...args);
    },
    async get<Body>(url: string): Promise<Body> {
      return (await server.request(driver).get(url).expect(200)).body;
    },
  };
}
