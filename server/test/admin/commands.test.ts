import { execFile } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { WebSocket } from 'ws';
import { commands } from '../../src/cli/commands.js';
import { createAdministeredAgency, runAdmin, runAdminJson } from '../support/adminCli.js';
import { TEST_PASSWORD } from '../support/fixtures.js';
import { writeGtfsZip } from '../support/gtfsFeed.js';
import { createTemporaryDatabase } from '../support/postgres.js';
import { useTestServer } from '../support/testServer.js';

const server = await useTestServer();
let admin: Awaited<ReturnType<typeof createAdministeredAgency>>;
beforeEach(async () => {
  admin = await createAdministeredAgency(server);
});

describe('the command line', () => {
  test.each(commands.map(({ name }) => name))('%s --help needs no database', async (name) => {
    const { exitCode, stdout } = await runAdmin(server, [name, '--help'], { DATABASE_URL: '' });

    expect({ exitCode, stdout }).toEqual({
      exitCode: 0,
      stdout: expect.stringContaining('--json'),
    });
  });

  test('a failed process prints one line and exits with 1', async () => {
    const args = ['--import', 'tsx', 'src/cli/main.ts', 'migrate'];

    await expect(promisify(execFile)(process.execPath, args, { env: {} })).rejects.toMatchObject({
      code: 1,
      stderr: 'error: DATABASE_URL is not set\n',
    });
  });

  test('an unknown agency code is answered with the known ones', async () => {
    await expect(runAdminJson(server, ['list-blocks', '--agency', 'typo'])).rejects.toThrow(
      admin.agency.code,
    );
  });

  test('a relative path starts at the directory in which npm was run', async () => {
    const fileName = path.basename(await writeGtfsZip(admin.directory));
    const args = ['import-gtfs', '--agency', admin.agency.code, fileName];

    expect(await runAdmin(server, args, { INIT_CWD: admin.directory })).toMatchObject({
      exitCode: 0,
    });
  });

  test('an empty database accepts commands only after migrate', async () => {
    const database = await createTemporaryDatabase();
    onTestFinished(database.drop);
    const run = (line: string) => runAdmin(server, line.split(' '), { DATABASE_URL: database.url });
    const createAgency = 'create-agency --code a --name A --timezone UTC';

    expect((await run(createAgency)).stderr).toContain('run the admin command "migrate"');
    await run('migrate');
    expect((await run(createAgency)).exitCode).toBe(0);
  });

  test("list-blocks prints times in the agency's zone", async () => {
    await admin.importGtfs();
    const args = ['list-blocks', '--agency', admin.agency.code, '--date', '2026-01-15'];

    expect((await runAdmin(server, args)).stdout).toContain(
      '12A  Block 12A  Thu 08:00  Thu 08:20  1',
    );
  });
});

describe('agencies', () => {
  test('a new agency has the default fare types', () => {
    expect(admin.agency.fareTypes.map(({ code }) => code)).toEqual([
      'full',
      'reduced',
      'pass',
      'free',
    ]);
  });

  test('a new agency has a checklist on which the brakes are critical', async () => {
    expect(await admin.get('/checklists')).toContainEqual(
      expect.objectContaining({ label: 'Service and parking brakes', critical: true }),
    );
  });

  test('a code cannot be used twice, in any letter case', async () => {
    const args = ['--code', admin.agency.code.toUpperCase(), '--name', 'B', '--timezone', 'UTC'];

    await expect(runAdminJson(server, ['create-agency', ...args])).rejects.toThrow('update-agency');
  });

  test('update-agency changes only the settings that it is given', async () => {
    await admin.run('update-agency', '--units', 'imperial', '--fare-types', 'Day pass,sr=Senior');

    expect(await admin.get('/agency')).toEqual({
      ...admin.agency,
      units: 'imperial',
      fareTypes: [
        { code: 'day_pass', label: 'Day pass' },
        { code: 'sr', label: 'Senior' },
      ],
    });
  });

  test('an empty --dispatch-phone removes the number', async () => {
    await admin.run('update-agency', '--dispatch-phone', '+1 (812) 555-0100');

    expect(await admin.run('update-agency', '--dispatch-phone', '')).toEqual(admin.agency);
  });

  test.each([
    ['--timezone', 'EST', 'IANA time zone'],
    ['--timezone', 'America/Springfield', 'IANA time zone'],
    ['--fare-types', 'Full,full', 'same code'],
    ['--dispatch-phone', 'radio', 'phone number'],
    ['--name', ' ', '1 to 200 characters'],
  ])('update-agency refuses %s "%s"', async (option, value, expectedMessage) => {
    await expect(admin.run('update-agency', option, value)).rejects.toThrow(expectedMessage);
  });
});

describe('users', () => {
  function logIn(employeeId: string, password: string) {
    const agencyCode = admin.agency.code;
    return server.request().post('/auth/login').send({ agencyCode, employeeId, password });
  }

  function createUser(employeeId: string) {
    return admin.run(
      'create-user',
      '--role',
      'driver',
      '--employee-id',
      employeeId,
      '--name',
      'Al',
    );
  }

  test('a new user signs in with the temporary password and must replace it', async () => {
    const { temporaryPassword } = await createUser('E7');

    const response = await logIn('e7', temporaryPassword).expect(200);

    expect(response.body.mustSetPassword).toBe(true);
  });

  test('an employee ID cannot be used twice, in any letter case', async () => {
    await createUser('E7');

    await expect(createUser('e7')).rejects.toThrow('already has an account');
  });

  test('a disabled user cannot sign in', async () => {
    await admin.run('disable-user', '--employee-id', '0042');

    await logIn('0042', TEST_PASSWORD).expect(403);
  });

  test('a re-enabled user can sign in, but their old session stays revoked', async () => {
    await admin.run('disable-user', '--employee-id', '0042');
    await admin.run('enable-user', '--employee-id', '0042');

    await logIn('0042', TEST_PASSWORD).expect(200);
    await server.request(admin.driver).get('/agency').expect(401);
  });

  test('reset-password replaces the password with a temporary one', async () => {
    const { temporaryPassword } = await admin.run('reset-password', '--employee-id', '0042');

    await logIn('0042', TEST_PASSWORD).expect(401);
    expect((await logIn('0042', temporaryPassword)).body.mustSetPassword).toBe(true);
  });

  test.each([
    ['disable-user', 4403],
    ['reset-password', 4401],
  ])("%s closes the user's socket with code %i", async (command, expectedCode) => {
    const socket = new WebSocket(`${server.url}/ws?token=${admin.driver.accessToken}`);
    await once(socket, 'open');
    socket.send(JSON.stringify({ type: 'ping' }));
    await once(socket, 'message');
    const closed = once(socket, 'close');

    await admin.run(command, '--employee-id', '0042');

    expect((await closed)[0]).toBe(expectedCode);
  });

  test("a command leaves another agency's user with the same ID alone", async () => {
    const otherAdmin = await createAdministeredAgency(server);

    await otherAdmin.run('disable-user', '--employee-id', '0042');

    await server.request(admin.driver).get('/agency').expect(200);
  });

  test('an unknown employee ID is an error', async () => {
    await expect(admin.run('disable-user', '--employee-id', '42')).rejects.toThrow('No user');
  });
});
