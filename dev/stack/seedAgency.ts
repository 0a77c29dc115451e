import {
  createAnonymousClient,
  logIn,
  requireData,
  type Credentials,
} from '../dispatch/typedClient';
import { DEMO_PASSWORD } from './logins';
import { queryDatabase } from './postgres';
import { runAdminCommand, type ServerStorage } from './serverCommands';

/** A running server and its state. It is plain data, so it can be passed to another process. */
export interface Stack extends ServerStorage {
  serverUrl: string;
}

export interface AgencySource {
  code: string;
  name: string;
  timezone: string;
  gtfsPath?: string;
  mapPath?: string;
  vehiclesPath?: string;
}

interface NewUser {
  agencyCode: string;
  role: 'driver' | 'dispatcher';
  employeeId: string;
  name: string;
}

/** Fictional: 555-01xx numbers are reserved. */
const DISPATCH_PHONE = '+1 306 555 0142';

/** Creates the agency unless it exists, then imports its files. */
export async function seedAgency(storage: ServerStorage, source: AgencySource): Promise<void> {
  const { code, name, timezone, gtfsPath, mapPath, vehiclesPath } = source;
  const matches = await queryDatabase(storage.databaseUrl, 'select from agencies where code = $1', [
    code,
  ]);
  if (matches.length === 0) {
    await runAdminCommand(storage, [
      ...['create-agency', '--code', code, '--name', name, '--timezone', timezone],
      ...['--dispatch-phone', DISPATCH_PHONE],
    ]);
  }
  const imports = {
    'import-gtfs': gtfsPath,
    'import-map': mapPath,
    'import-vehicles': vehiclesPath,
  };
  await Promise.all(
    Object.entries(imports).map(
      ([command, filePath]) =>
        filePath && runAdminCommand(storage, [command, '--agency', code, filePath]),
    ),
  );
}

/** Creates the account, or resets its password if it exists. */
export async function issueTemporaryPassword(stack: Stack, user: NewUser): Promise<string> {
  const { agencyCode, role, employeeId, name } = user;
  const matches = await queryDatabase(
    stack.databaseUrl,
    `select from users join agencies on agencies.id = users.agency_id
     where agencies.code = $1 and users.employee_id = $2`,
    [agencyCode, employeeId],
  );
  const command =
    matches.length === 0 ? ['create-user', '--role', role, '--name', name] : ['reset-password'];
  const { temporaryPassword } = await runAdminCommand<{ temporaryPassword: string }>(stack, [
    ...command,
    ...['--agency', agencyCode, '--employee-id', employeeId],
  ]);
  return temporaryPassword;
}

/** Replaces a temporary password with `DEMO_PASSWORD`, as a first sign-in does. */
export async function setDemoPassword(serverUrl: string, temporaryCredentials: Credentials) {
  const { accessToken } = await logIn(serverUrl, temporaryCredentials);
  return requireData(
    createAnonymousClient(serverUrl).POST('/auth/password', {
      headers: { Authorization: `Bearer ${accessToken}` },
      body: { newPassword: DEMO_PASSWORD },
    }),
  );
}

/** Makes the account sign in with `DEMO_PASSWORD`. One that already does keeps its sessions. */
export async function seedUser(stack: Stack, user: NewUser) {
  const session = await logIn(stack.serverUrl, { ...user, password: DEMO_PASSWORD }).catch(
    () => null,
  );
  if (session) return session;
  const password = await issueTemporaryPassword(stack, user);
  return setDemoPassword(stack.serverUrl, { ...user, password });
}
