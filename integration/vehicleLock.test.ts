import { describe, expect, test } from 'vitest';

import { useServer } from './support/useServer';

const server = await useServer();

const getTripBlocker = (terminal) =>
  terminal.getServices().inspections.store.getState().tripBlocker;

describe('brakes that fail offline', () => {
  async function failBrakesOffline() {
    const terminal = await server.createTerminal();
    await terminal.startShift();
    terminal.setOffline();
    await terminal.submitInspection('pre', 'brakes');
    return terminal;
  }

  test('block trips at once', async () => {
    const terminal = await failBrakesOffline();

    expect(await terminal.getServices().trip.startTrip(null)).toBe('vehicle_locked');
  });

  test('block the next driver on that tablet, although the server never heard of them', async () => {
    const terminal = await failBrakesOffline();
    await terminal.getApp().session.endSession('session_expired');
    await terminal.getApp().waitUntilSettled();
    terminal.setOnline();

    await terminal.signIn(await server.createDriver());
    await terminal.getServices().sync.uploadNow();

    expect(await terminal.startFirstTrip()).toBe('vehicle_locked');
  });

  test('stay locked after the inspection is uploaded', async () => {
    const terminal = await failBrakesOffline();

    terminal.setOnline();
    await terminal.getServices().sync.uploadNow();

    expect(getTripBlocker(terminal)).toBe('vehicle_locked');
  });

  test('unlock when dispatch clears the vehicle', async () => {
    const terminal = await failBrakesOffline();
    terminal.setOnline();
    await expect.poll(terminal.countUnsentRows).toBe(0);

    await server.dispatch.POST('/dispatch/vehicles/{id}/clear', {
      params: { path: { id: terminal.vehicle.id } },
    });

    await expect.poll(() => getTripBlocker(terminal)).toBeNull();
  });
});

test('a failed item that is not critical blocks nothing', async () => {
  const terminal = await server.createTerminal();
  await terminal.startShift();

  await terminal.submitInspection('pre', 'Interior');

  expect(terminal.getServices().inspections.store.getState()).toMatchObject({
    pre: { results: expect.arrayContaining([expect.objectContaining({ result: 'fail' })]) },
    tripBlocker: null,
  });
});

test('a double tap on Submit stores one inspection', async () => {
  const terminal = await server.createTerminal();
  await terminal.startShift();

  await Promise.all([terminal.submitInspection('pre'), terminal.submitInspection('pre')]);

  expect(terminal.device.disk.countRows('inspections')).toBe(1);
});
