import { describe, expect, test } from 'vitest';

import { runAdminCommand } from '@/dev/stack/serverCommands';
import { checkSignOut } from '@/services/driverLifecycle';

import { expireAccessToken } from './support/expireAccessToken';
import { useServer } from './support/useServer';

const server = await useServer();

const runUserCommand = (command, { employeeId }) =>
  runAdminCommand(server.stack, [command, '--agency', 'riverton', '--employee-id', employeeId]);

describe('token refresh', () => {
  test('three simultaneous 401s cause one refresh', async () => {
    const terminal = await server.createTerminal();
    await expireAccessToken(terminal);
    const { api } = terminal.getServices().scope;

    const results = await Promise.all([api.getAgency(), api.getVehicles(), api.getBlocks()]);

    expect(results.map((result) => result.isOk)).toEqual([true, true, true]);
    expect(terminal.network.countRequests('/auth/refresh')).toBe(1);
  });

  test('a lost refresh response keeps the session', async () => {
    const terminal = await server.createTerminal();
    await expireAccessToken(terminal);
    const { api } = terminal.getServices().scope;
    terminal.network.state.chooseFault = ({ url }) =>
      url === '/auth/refresh' ? 'drop_response' : 'none';
    await api.getAgency();

    terminal.network.setOutage('none');

    expect(await api.getAgency()).toMatchObject({ isOk: true });
  });
});

describe('start-up', () => {
  test('a locked keychain neither signs the driver out nor stops location', async () => {
    const terminal = await server.createTerminal();
    await terminal.startShift();
    terminal.device.disk.state.isKeychainLocked = true;
    await terminal.restartApp();
    await terminal.device.deliverFixes(terminal.createFixes(1));
    expect(terminal.device.state.isLocating).toBe(true);

    terminal.device.disk.state.isKeychainLocked = false;
    await terminal.device.deliverFixes(terminal.createFixes(1));

    expect(await server.countRows('positions', 'shift_id', terminal.getShiftId())).toBe(1);
  });

  test('a keychain that survived a reinstall is cleared', async () => {
    const previous = await server.createTerminal();
    const terminal = await server.createTerminal();
    terminal.device.killApp();
    terminal.device.disk.querySql('delete from settings');
    terminal.device.disk.state.session = previous.device.disk.state.session;

    await terminal.restartApp();

    expect(terminal.getApp().session.store.getState().status).toBe('signed_out');
    expect(terminal.device.disk.state.session).toBeNull();
  });
});

describe('a driver disabled mid-shift', () => {
  async function disableWithQueuedMessage() {
    const terminal = await server.createTerminal();
    await terminal.startShift();
    const shiftId = terminal.getShiftId();
    terminal.setOffline();
    await terminal.getServices().messages.sendMessage('Running late');
    await runUserCommand('disable-user', terminal.driver);
    terminal.setOnline();
    await expect
      .poll(() => terminal.getApp().session.store.getState())
      .toEqual({ status: 'signed_out', reason: 'account_disabled' });
    await terminal.getApp().waitUntilSettled();
    return { terminal, shiftId };
  }

  test('is no longer located', async () => {
    const { terminal } = await disableWithQueuedMessage();

    expect(terminal.device.state.isLocating).toBe(false);
  });

  test('uploads the queue after being enabled again', async () => {
    const { terminal, shiftId } = await disableWithQueuedMessage();

    await runUserCommand('enable-user', terminal.driver);
    await terminal.signIn(terminal.driver);

    await expect.poll(() => server.countRows('messages', 'shift_id', shiftId)).toBe(1);
  });

  test('leaves nothing that a second driver sees or sends', async () => {
    const { terminal, shiftId } = await disableWithQueuedMessage();

    await terminal.signIn(await server.createDriver());
    const { sync, shift, messages } = terminal.getServices();
    await sync.retryAll();

    expect(shift.getShift()).toBeNull();
    expect(messages.store.getState().thread).toEqual([]);
    expect(sync.store.getState().groups).toEqual([]);
    expect(await server.countRows('messages', 'shift_id', shiftId)).toBe(0);
  });
});

test("a previous driver's late response does not let a temporary password in", async () => {
  const terminal = await server.createTerminal();
  const { session } = terminal.getApp();
  const { agency } = session.getSession();
  const newDriver = await server.createDriver();
  await server.queryRows('update users set must_set_password = true where id = $1', [newDriver.id]);
  await session.signOut();
  await terminal.signIn(newDriver);

  await session.updateAgency(agency);

  expect(session.store.getState().status).toBe('must_set_password');
});

describe('sign-out', () => {
  async function endShiftOffline(work) {
    const terminal = await server.createTerminal();
    await terminal.startShift();
    terminal.setOffline();
    await work(terminal);
    await terminal.submitInspection('post');
    await terminal.getServices().shift.endShift();
    return terminal.getServices();
  }

  test('is refused during a shift', async () => {
    const terminal = await server.createTerminal();
    await terminal.startShift();

    expect(await checkSignOut(terminal.getServices())).toBe('shift_open');
  });

  test('is refused when a shift starts while the queue uploads', async () => {
    const terminal = await server.createTerminal();
    const services = terminal.getServices();

    const [check] = await Promise.all([
      checkSignOut(services),
      services.shift.startShift(terminal.vehicle, null),
    ]);

    expect(check).toBe('shift_open');
  });

  test('is refused while an alert is unsent', async () => {
    const services = await endShiftOffline(({ getServices }) =>
      getServices().emergency.raiseAlert(),
    );

    expect(await checkSignOut(services)).toBe('alert_unsent');
  });

  test('is refused while a failed critical inspection is unsent', async () => {
    const services = await endShiftOffline((terminal) =>
      terminal.submitInspection('pre', 'brakes'),
    );

    expect(await checkSignOut(services)).toBe('inspection_unsent');
  });

  test('reports other unsent items', async () => {
    const services = await endShiftOffline((terminal) => terminal.fileReport(0));

    expect(await checkSignOut(services)).toBe('items_unsent');
  });
});
