import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { MAX_FAILURES_PER_ACCOUNT } from '../../src/auth/attemptLimiter.js';
import { hashPassword } from '../../src/auth/credentials.js';
import { createTestAgency, createTestUser, TEST_PASSWORD } from '../support/fixtures.js';
import { startTestServer, useTestServer, type TestServer } from '../support/testServer.js';

const server = await useTestServer({ TRUSTED_PROXIES: 'loopback' });
const agency = await createTestAgency(server);

function logIn(credentials: object, address = '192.0.2.1', target: TestServer = server) {
  return target
    .request()
    .post('/auth/login')
    .set('X-Forwarded-For', address)
    .send({ password: TEST_PASSWORD, ...credentials });
}

function failLogins(employeeId: string, count = MAX_FAILURES_PER_ACCOUNT, address?: string) {
  const credentials = { employeeId, password: 'wrong' };
  return Promise.all(Array.from({ length: count }, () => logIn(credentials, address)));
}

async function createUsersInSeparateAgencies(agencyCount: number) {
  const employeeId = randomUUID();
  const agencyCodes = [];
  while (agencyCodes.length < agencyCount) {
    const { id, code } = await createTestAgency(server);
    await createTestUser(server, id, { employeeId });
    agencyCodes.push(code);
  }
  return { employeeId, agencyCodes };
}

test('login returns the user, the agency and a working access token', async () => {
  const { id, employeeId, displayName } = await createTestUser(server, agency.id);

  const { body } = await logIn({ employeeId }).expect(200);

  expect(body.user).toEqual({ id, agencyId: agency.id, employeeId, displayName, role: 'driver' });
  await server.request(body).get('/agency').expect(200, body.agency);
});

test('passwords are hashed with argon2id', async () => {
  expect(await hashPassword(TEST_PASSWORD)).toMatch(/^\$argon2id\$/);
});

test('an employee ID is compared trimmed and case-insensitively', async () => {
  await createTestUser(server, agency.id, { employeeId: 'Émile7' });

  await logIn({ employeeId: '  éMILE7 ' }).expect(200);
});

test('an unknown ID and a wrong password get the same 401', async () => {
  const { employeeId } = await createTestUser(server, agency.id);

  const wrongPassword = await logIn({ employeeId, password: 'wrong' }).expect(401);

  await logIn({ employeeId: 'nobody' }).expect(401, wrongPassword.body);
});

test('a disabled account is revealed only to the right password', async () => {
  const { employeeId } = await createTestUser(server, agency.id, { isActive: false });

  expect((await logIn({ employeeId, password: 'wrong' })).body.code).toBe('invalid_credentials');
  expect((await logIn({ employeeId }).expect(403)).body.code).toBe('account_disabled');
});

test('the password selects the account when two agencies use the ID', async () => {
  const { employeeId } = await createUsersInSeparateAgencies(1);
  const passwordHash = await hashPassword('another password');
  await createTestUser(server, agency.id, { employeeId, passwordHash });

  const { body } = await logIn({ employeeId, password: 'another password' }).expect(200);

  expect(body.agency.id).toBe(agency.id);
});

test('credentials that match in two agencies need the agency code', async () => {
  const { employeeId, agencyCodes } = await createUsersInSeparateAgencies(2);

  const ambiguous = await logIn({ employeeId }).expect(409);
  const selected = await logIn({ employeeId, agencyCode: agencyCodes[1]?.toUpperCase() });

  expect(ambiguous.body.code).toBe('agency_code_required');
  expect(selected.body.agency.code).toBe(agencyCodes[1]);
});

test('an ID that more than five agencies use needs the agency code, whatever the password', async () => {
  const { employeeId } = await createUsersInSeparateAgencies(6);

  await logIn({ employeeId, password: 'wrong' }).expect(409);
});

test('parallel guesses cannot exceed the failure limit', async () => {
  const { employeeId } = await createTestUser(server, agency.id);

  const responses = await failLogins(employeeId, 2 * MAX_FAILURES_PER_ACCOUNT);

  expect(responses.filter(({ status }) => status === 401)).toHaveLength(MAX_FAILURES_PER_ACCOUNT);
});

test('past the limit even the right password gets 429 with Retry-After', async () => {
  const { employeeId } = await createTestUser(server, agency.id);
  await failLogins(employeeId);

  await logIn({ employeeId }).expect(429).expect('Retry-After', /^\d+$/);
});

test("a stranger's failures do not lock the driver out", async () => {
  const { employeeId } = await createTestUser(server, agency.id);
  await failLogins(employeeId);

  await logIn({ employeeId }, '192.0.2.2').expect(200);
});

test("one driver's failures do not lock out a colleague at the same depot", async () => {
  const colleague = await createTestUser(server, agency.id);
  await failLogins((await createTestUser(server, agency.id)).employeeId);

  await logIn({ employeeId: colleague.employeeId }).expect(200);
});

test('successful logins are not limited', async () => {
  const { employeeId } = await createTestUser(server, agency.id);

  for (let count = 0; count <= MAX_FAILURES_PER_ACCOUNT; count++) {
    await logIn({ employeeId }).expect(200);
  }
});

test('another server on the same database applies the same limit', async ({ onTestFinished }) => {
  const { employeeId } = await createTestUser(server, agency.id);
  const otherServer = await startTestServer({
    DATABASE_URL: server.config.databaseUrl,
    TRUSTED_PROXIES: 'loopback',
  });
  onTestFinished(otherServer.stop);
  await failLogins(employeeId);

  await logIn({ employeeId }, '192.0.2.1', otherServer).expect(429);
});

test('the addresses of one IPv6 network share a limit', async () => {
  const { employeeId } = await createTestUser(server, agency.id);
  await failLogins(employeeId, MAX_FAILURES_PER_ACCOUNT, '2001:db8:0:1::1');

  await logIn({ employeeId }, '2001:db8:0:1:ffff::2').expect(429);
});

test.each([
  ['another IPv6 network', '2001:db8:0:1::1', '2001:db8:0:2::1'],
  ['another IPv4-mapped address', '::ffff:192.0.2.1', '::ffff:192.0.2.2'],
])('failures from %s do not lock the driver out', async (_, strangerAddress, driverAddress) => {
  const { employeeId } = await createTestUser(server, agency.id);
  await failLogins(employeeId, MAX_FAILURES_PER_ACCOUNT, strangerAddress);

  await logIn({ employeeId }, driverAddress).expect(200);
});

test("password changes are limited, since login's 409 compares each with another agency's", async () => {
  let session: { accessToken: string } = await createTestUser(server, agency.id);
  let currentPassword = TEST_PASSWORD;
  function changePassword(newPassword: string) {
    return server.request(session).post('/auth/password').send({ currentPassword, newPassword });
  }
  for (let count = 0; count < MAX_FAILURES_PER_ACCOUNT; count++) {
    const newPassword = randomUUID();
    session = (await changePassword(newPassword).expect(200)).body;
    currentPassword = newPassword;
  }

  await changePassword(randomUUID()).expect(429);
});

test('a token check, which an alert needs, does not wait behind queued password hashes', async () => {
  const { refreshToken } = await createTestUser(server, agency.id);
  const hashCount = 40;
  let finishedHashCount = 0;
  const hashes = Array.from({ length: hashCount }, async () => {
    await hashPassword(TEST_PASSWORD);
    finishedHashCount += 1;
  });

  await server.tokens.verifyRefreshToken(refreshToken);

  expect(finishedHashCount).toBeLessThan(hashCount / 2);
  await Promise.all(hashes);
});
