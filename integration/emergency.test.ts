import { describe, expect, test, vi } from 'vitest';

import { getAlertPhase } from '@/services/emergency/emergency';

import { expireAccessToken } from './support/expireAccessToken';
import { useServer } from './support/useServer';

const DELIVERY_LIMIT = { timeout: 3_000 };
const server = await useServer();

const getAlert = (terminal) => terminal.getServices().emergency.store.getState().alert;
const getPhase = (terminal) => getAlertPhase(getAlert(terminal));

async function startConnectedShift() {
  const terminal = await server.createTerminal();
  await terminal.startFirstTrip();
  await expect.poll(terminal.network.hasOpenSocket).toBe(true);
  return terminal;
}

/** Raises an alert, and returns it as a dispatcher on another server process received it. */
async function raiseAndReceive(terminal) {
  const dispatcher = await server.connectDispatcher();
  void terminal.getServices().emergency.raiseAlert();
  const { id } = getAlert(terminal).record;
  const findAlert = () =>
    dispatcher.events.find(({ type, data }) => type === 'alert' && data.id === id);
  return (await vi.waitUntil(findAlert, DELIVERY_LIMIT)).data;
}

describe('an SOS reaches dispatch within 3 s', () => {
  test('with the coordinates of the last fix', async () => {
    const terminal = await startConnectedShift();
    await terminal.device.deliverFixes(
      terminal.createFixes(1, () => ({ lat: 51.11, lon: -106.61 })),
    );

    expect(await raiseAndReceive(terminal)).toMatchObject({ lat: 51.11, lon: -106.61 });
  });

  test('behind a 10,000-record backlog and a stalled photo', async () => {
    const terminal = await startConnectedShift();
    terminal.network.silenceSockets();
    terminal.network.state.chooseFault = ({ data }) =>
      String(data).includes('"type":"alert"') ? 'none' : 'stall';
    await terminal.fileReport(1);
    await terminal.getServices().counts.addBoarding();
    terminal.device.disk.querySql(
      `with recursive copies(n) as (select 1 union all select n + 1 from copies where n < 10000)
       insert into outbox (driver_id, shift_id, item_id, type, record)
       select driver_id, shift_id, item_id || n, type, record from outbox, copies
       where type = 'count_event'`,
    );

    expect(await raiseAndReceive(terminal)).toMatchObject({ status: 'raised' });
  });

  test('with a half-open socket', async () => {
    const terminal = await startConnectedShift();
    terminal.network.silenceSockets();

    expect(await raiseAndReceive(terminal)).toMatchObject({ status: 'raised' });
  });

  test('by socket alone', async () => {
    const terminal = await startConnectedShift();
    terminal.network.state.chooseFault = () => 'stall';

    expect(await raiseAndReceive(terminal)).toMatchObject({ status: 'raised' });
  });

  test('with an expired access token and no socket', async () => {
    const terminal = await startConnectedShift();
    terminal.network.silenceSockets();
    await expireAccessToken(terminal);

    expect(await raiseAndReceive(terminal)).toMatchObject({ status: 'raised' });
  });

  test('with no GPS fix', async () => {
    const terminal = await startConnectedShift();

    expect(await raiseAndReceive(terminal)).toMatchObject({ lat: null, lon: null });
  });

  test('before its shift is uploaded', async () => {
    const terminal = await server.createTerminal();
    terminal.network.state.chooseFault = ({ data }) =>
      String(data).includes('"type":"shift"') ? 'stall' : 'none';
    await terminal.startShift();

    expect(await raiseAndReceive(terminal)).toMatchObject({ shiftId: terminal.getShiftId() });
  });

  test('when the disk is full, which the driver is shown', async () => {
    const terminal = await startConnectedShift();
    terminal.device.disk.state.isFull = true;

    expect(await raiseAndReceive(terminal)).toMatchObject({ status: 'raised' });
    expect(terminal.getApp().storageStore.getState().hasWriteFailed).toBe(true);
  });
});

describe('an alert', () => {
  test('is stored once although it goes by socket and HTTP', async () => {
    const terminal = await startConnectedShift();

    await terminal.getServices().emergency.raiseAlert();

    await expect.poll(terminal.countUnsentRows).toBe(0);
    expect(await server.countRows('alerts', 'shift_id', terminal.getShiftId())).toBe(1);
  });

  test('raised offline is delivered after a restart', async () => {
    const terminal = await startConnectedShift();
    terminal.setOffline();
    await terminal.getServices().emergency.raiseAlert();
    await terminal.restartApp();
    expect(getPhase(terminal)).toBe('not_delivered');

    terminal.network.setOutage('none');

    await expect.poll(() => getPhase(terminal)).toBe('delivered');
  });

  test('cancelled offline reaches dispatch as a cancelled alert', async () => {
    const terminal = await startConnectedShift();
    terminal.setOffline();
    await terminal.getServices().emergency.raiseAlert();
    await terminal.getServices().emergency.cancelAlert();

    terminal.setOnline();

    await expect.poll(() => getPhase(terminal)).toBe('cancelled');
    const { data: alerts } = await server.dispatch.GET('/dispatch/alerts', {
      params: { query: { shiftId: terminal.getShiftId() } },
    });
    expect(alerts).toMatchObject([{ status: 'cancelled' }]);
  });

  test('resolved while the app was offline shows as resolved after reconnecting', async () => {
    const terminal = await startConnectedShift();
    const { id } = await raiseAndReceive(terminal);
    terminal.setOffline();
    await server.dispatch.POST('/dispatch/alerts/{id}/resolve', { params: { path: { id } } });

    terminal.setOnline();

    await expect.poll(() => getPhase(terminal)).toBe('resolved');
  });
});

test('an alert whose cancel was sent but not stored shows as cancelled after a restart', async () => {
  const terminal = await startConnectedShift();
  await terminal.getServices().emergency.raiseAlert();
  await expect.poll(terminal.countUnsentRows).toBe(0);
  terminal.device.disk.state.isFull = true;
  await terminal.getServices().emergency.cancelAlert();
  await expect.poll(() => getPhase(terminal)).toBe('cancelled');

  await terminal.restartApp();

  await expect.poll(() => getPhase(terminal)).toBe('cancelled');
});

describe('an alert that is still open from the previous shift', () => {
  async function startNextShift(terminal) {
    await terminal.submitInspection('post');
    await terminal.getServices().shift.endShift();
    await terminal.startShift();
  }

  test('is no longer shown once it is delivered', async () => {
    const terminal = await startConnectedShift();
    await terminal.getServices().emergency.raiseAlert();
    await expect.poll(() => getPhase(terminal)).toBe('delivered');

    await startNextShift(terminal);

    expect(getAlert(terminal)).toBeNull();
  });

  test('does not keep SOS from raising a new one', async () => {
    const terminal = await startConnectedShift();
    terminal.setOffline();
    await terminal.getServices().emergency.raiseAlert();
    await startNextShift(terminal);
    terminal.setOnline();

    expect(await raiseAndReceive(terminal)).toMatchObject({ shiftId: terminal.getShiftId() });
  });
});
