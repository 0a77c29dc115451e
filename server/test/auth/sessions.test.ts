import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { revokeSessions } from '../../src/auth/sessions.js';
import { users } from '../../src/auth/tables.js';
import { createTokens } from '../../src/auth/tokens.js';
import {
  createTestAgency,
  createTestUser,
  TEST_PASSWORD,
  type TestUser,
} from '../support/fixtures.js';
import { openSocket } from '../support/socket.js';
import { useTestServer } from '../support/testServer.js';

const NEW_PASSWORD = 'a brand new password';
const server = await useTestServer();
const agency = await createTestAgency(server);

function refresh({ refreshToken }: { refreshToken: string }) {
  return server.request().post('/auth/refresh').send({ refreshToken });
}

function logOut({ refreshToken }: { refreshToken: string }) {
  return server.request().post('/auth/logout').send({ refreshToken });
}

function logIn({ employeeId }: TestUser, password = TEST_PASSWORD) {
  return server.request().post('/auth/login').send({ employeeId, password });
}

function changePassword(user: TestUser, body: object) {
  return server.request(user).post('/auth/password').send(body);
}

function disableUser({ id }: TestUser) {
  return server.database.withAgency(agency.id, async (transaction) => {
    await transaction.update(users).set({ isActive: false }).where(eq(users.id, id));
    await revokeSessions(transaction, id);
  });
}

function advanceClockPastAccessTokenExpiry() {
  vi.setSystemTime(Date.now() + 16 * 60 * 1000);
  onTestFinished(() => void vi.useRealTimers());
}

describe('tokens', () => {
  test('an expired access token is refused, and refreshing replaces it', async () => {
    const driver = await createTestUser(server, agency.id);
    await server.request(driver).get('/agency').expect(200);
    advanceClockPastAccessTokenExpiry();

    await server.request(driver).get('/agency').expect(401);
    const { body: session } = await refresh(driver).expect(200);
    await server.request(session).get('/agency').expect(200);
  });

  test('a refresh token does not work as an access token', async () => {
    const { refreshToken } = await createTestUser(server, agency.id);

    await server.request({ accessToken: refreshToken }).get('/agency').expect(401);
  });

  test('a token signed with another secret is refused', async () => {
    const driver = await createTestUser(server, agency.id);
    const claims = await server.tokens.verifyRefreshToken(driver.refreshToken);
    const foreignTokens = await (await createTokens('another secret')).signTokenPair(claims);

    await server.request(foreignTokens).get('/agency').expect(401);
  });

  test('a lost refresh response keeps the session', async () => {
    const driver = await createTestUser(server, agency.id);
    await refresh(driver).expect(200);

    const { body: session } = await refresh(driver).expect(200);

    await refresh(session).expect(200);
  });

  test('of two concurrent refreshes, either result works', async () => {
    const driver = await createTestUser(server, agency.id);

    const [first, second] = await Promise.all([refresh(driver), refresh(driver)]);

    await refresh(first.body).expect(200);
    await refresh(second.body).expect(200);
  });

  test('reusing a refresh token after its successor was used ends the session', async () => {
    const driver = await createTestUser(server, agency.id);
    const second = await refresh(driver);
    const third = await refresh(second.body);

    await refresh(driver).expect(401);

    await refresh(third.body).expect(401);
  });

  test('logout ends that session only', async () => {
    const driver = await createTestUser(server, agency.id);
    const { body: otherSession } = await logIn(driver);

    await logOut(driver).expect(204);

    await server.request(driver).get('/agency').expect(401);
    await refresh(otherSession).expect(200);
  });

  test('logout can be repeated', async () => {
    const driver = await createTestUser(server, agency.id);
    await logOut(driver);

    await logOut(driver).expect(204);
  });
});

describe('passwords', () => {
  test('a temporary password is replaced without currentPassword', async () => {
    const driver = await createTestUser(server, agency.id, { mustSetPassword: true });

    const { body } = await changePassword(driver, { newPassword: NEW_PASSWORD }).expect(200);

    expect(body.mustSetPassword).toBe(false);
    await logIn(driver, NEW_PASSWORD).expect(200);
    await logIn(driver, TEST_PASSWORD).expect(401);
  });

  test.each([undefined, 'wrong'])('currentPassword %s is refused', async (currentPassword) => {
    const driver = await createTestUser(server, agency.id);

    const { body } = await changePassword(driver, { newPassword: NEW_PASSWORD, currentPassword });

    expect(body.code).toBe('wrong_current_password');
  });

  test.each([
    ['too short', 'invalid_request'],
    [TEST_PASSWORD, 'password_unchanged'],
  ])('newPassword "%s" is refused with %s', async (newPassword, code) => {
    const driver = await createTestUser(server, agency.id, { mustSetPassword: true });

    expect((await changePassword(driver, { newPassword })).body.code).toBe(code);
  });

  test('a change ends the earlier sessions and starts a new one', async () => {
    const driver = await createTestUser(server, agency.id);
    const request = { newPassword: NEW_PASSWORD, currentPassword: TEST_PASSWORD };

    const { body: session } = await changePassword(driver, request).expect(200);

    await refresh(driver).expect(401);
    await refresh(session).expect(200);
  });
});

describe('a disabled account', () => {
  test('gets 403 on its next request and on refresh', async () => {
    const driver = await createTestUser(server, agency.id);

    await disableUser(driver);

    expect((await server.request(driver).get('/agency')).body.code).toBe('account_disabled');
    expect((await refresh(driver)).body.code).toBe('account_disabled');
  });

  test('has its socket closed with 4403', async () => {
    const driver = await createTestUser(server, agency.id);
    const socket = await openSocket(server, driver);

    await disableUser(driver);

    expect(await socket.closeCode).toBe(4403);
  });
});

describe('a socket', () => {
  test('with a bad token is closed with 4401', async () => {
    const socket = await openSocket(server, { accessToken: 'invalid' });

    expect(await socket.closeCode).toBe(4401);
  });

  test('with a temporary password is closed with 4401', async () => {
    const driver = await createTestUser(server, agency.id, { mustSetPassword: true });

    expect(await (await openSocket(server, driver)).closeCode).toBe(4401);
  });

  test('is closed with 4401 by logout', async () => {
    const driver = await createTestUser(server, agency.id);
    const socket = await openSocket(server, driver);

    await logOut(driver);

    expect(await socket.closeCode).toBe(4401);
  });

  test('outlives its access token', async () => {
    const socket = await openSocket(server, await createTestUser(server, agency.id));
    advanceClockPastAccessTokenExpiry();

    socket.send({ type: 'alert', data: {} });

    expect(await socket.takeEvent('ack')).toMatchObject({ requestType: 'alert' });
  });
});
