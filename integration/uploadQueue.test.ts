import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { useServer } from './support/useServer';

const server = await useServer();

describe('during an outage', () => {
  test('all 720 samples of an hour of 503s arrive after a restart', async () => {
    const terminal = await server.createTerminal();
    await terminal.startShift();
    terminal.network.setOutage({ status: 503, code: 'database_unavailable' });
    for (let minute = 0; minute < 60; minute += 1) {
      await terminal.device.deliverFixes(terminal.createFixes(60));
    }

    terminal.device.killApp();
    terminal.network.setOutage('none');
    await terminal.restartApp();

    await expect
      .poll(() => server.countRows('positions', 'shift_id', terminal.getShiftId()))
      .toBe(720);
  });

  test('a message and a report with two photos are two waiting items', async () => {
    const terminal = await server.createTerminal();
    await terminal.startFirstTrip();
    await expect.poll(terminal.countUnsentRows).toBe(0);
    terminal.setOffline();

    await terminal.getServices().messages.sendMessage('Detour');
    await terminal.fileReport(2);
    await terminal.device.deliverFixes(terminal.createTripFixes(500));

    expect(terminal.getServices().sync.store.getState()).toMatchObject({
      isOnline: false,
      waitingItemCount: 2,
    });
  });

  test('a whole shift can start and end, and uploads afterwards', async () => {
    const terminal = await server.createTerminal();
    await terminal.getServices().schedule.prefetchBlock(terminal.block);
    terminal.setOffline();
    expect(await terminal.startFirstTrip()).toBe('started');
    const shiftId = terminal.getShiftId();
    await terminal.getServices().trip.endTrip();
    await terminal.submitInspection('post');
    await terminal.getServices().shift.endShift();

    terminal.setOnline();

    await expect
      .poll(() => server.queryRows('select status from shifts where id = $1', [shiftId]))
      .toEqual([{ status: 'ended' }]);
  });

  test('the newest position is uploaded first', async () => {
    const terminal = await server.createTerminal();
    await terminal.startShift();
    terminal.setOffline();
    await terminal.device.deliverFixes(terminal.createFixes(3000));
    await terminal.device.deliverFixes(terminal.createFixes(5, () => ({ lat: 51.2 })));
    let batchCount = 0;
    terminal.network.state.chooseFault = ({ url }) =>
      url === '/positions' && ++batchCount > 1 ? 'stall' : 'none';

    terminal.device.reportNetwork(true);

    await expect
      .poll(() =>
        server.queryRows('select lat from live_positions where shift_id = $1', [
          terminal.getShiftId(),
        ]),
      )
      .toEqual([{ lat: 51.2 }]);
  });
});

describe.each([
  {
    fault: 'a NUL character',
    createRecord: (shiftId, sentAt) => ({
      type: 'message',
      data: { id: randomUUID(), shiftId, body: 'a\0b', sentAt },
    }),
  },
  {
    fault: 'an unknown vehicle',
    createRecord: (_shiftId, startedAt) => ({
      type: 'shift',
      data: {
        id: randomUUID(),
        vehicleId: randomUUID(),
        blockId: null,
        startedAt,
        endedAt: null,
        status: 'pre_trip',
        revision: 1,
      },
    }),
  },
  {
    fault: 'a number out of range',
    createRecord: (shiftId, submittedAt) => ({
      type: 'inspection',
      data: {
        id: randomUUID(),
        shiftId,
        kind: 'pre',
        odometer: 1e12,
        energyPct: 50,
        results: [],
        submittedAt,
        passed: true,
      },
    }),
  },
])('when record 2 of 5 has $fault', ({ createRecord }) => {
  async function uploadFiveRecords() {
    const terminal = await server.createTerminal();
    await terminal.startShift();
    const shiftId = terminal.getShiftId();
    const { messages, scope, sync } = terminal.getServices();
    terminal.setOffline();
    await messages.sendMessage('1');
    const record = createRecord(shiftId, new Date().toISOString());
    await scope.outbox.commit(async () => [{ shiftId, itemId: record.data.id, record }]);
    for (const body of ['3', '4', '5']) await messages.sendMessage(body);
    terminal.setOnline();
    await sync.uploadNow();
    return { shiftId, sync, record };
  }

  test('the other four arrive', async () => {
    const { shiftId } = await uploadFiveRecords();

    expect(await server.countRows('messages', 'shift_id', shiftId)).toBe(4);
  });

  test('the driver sees the rejected one with its reason', async () => {
    const { sync, record } = await uploadFiveRecords();

    expect(sync.store.getState().groups).toEqual([
      { type: record.type, rowCount: 1, rejectionReason: expect.stringMatching(/\w/) },
    ]);
  });
});

describe('a shift that dispatch closes', () => {
  async function closeShiftWhileOffline() {
    const terminal = await server.createTerminal();
    await terminal.startFirstTrip();
    await expect.poll(terminal.countUnsentRows).toBe(0);
    const runId = terminal.getServices().trip.store.getState().run.id;
    terminal.setOffline();
    await terminal.getServices().counts.addBoarding();
    await server.dispatch.POST('/dispatch/shifts/{id}/close', {
      params: { path: { id: terminal.getShiftId() } },
    });
    terminal.setOnline();
    return { terminal, runId };
  }

  test('still accepts its queued work', async () => {
    const { runId } = await closeShiftWhileOffline();

    await expect.poll(() => server.countRows('count_events', 'trip_run_id', runId)).toBe(1);
  });

  test('stops location', async () => {
    const { terminal } = await closeShiftWhileOffline();

    await expect.poll(() => terminal.device.state.isLocating).toBe(false);
  });
});

describe('a wrong clock', () => {
  const WEEK_MS = 7 * 24 * 3_600_000;
  const readLivePosition = (shiftId) =>
    server.queryRows(
      `select lat, abs(extract(epoch from position_at - now())) < 120 as "isRecent"
       from live_positions where shift_id = $1`,
      [shiftId],
    );

  test('a fix dated 1,024 weeks early is stored and leaves the live position alone', async () => {
    const terminal = await server.createTerminal();
    await terminal.startShift();
    await terminal.device.deliverFixes(terminal.createFixes(1, () => ({ lat: 51.1 })));
    const misdated = { lat: 40, timestampMs: Date.now() - 1024 * WEEK_MS };

    await terminal.device.deliverFixes(terminal.createFixes(1, () => misdated));
    await terminal.getServices().sync.uploadNow();

    expect(await server.countRows('positions', 'shift_id', terminal.getShiftId())).toBe(2);
    expect(await readLivePosition(terminal.getShiftId())).toEqual([{ lat: 51.1, isRecent: true }]);
  });

  test('the live position keeps moving after a clock that was a day ahead is corrected', async () => {
    const terminal = await server.createTerminal();
    terminal.device.state.clockOffsetMs = 24 * 3_600_000;
    await terminal.startShift();
    await terminal.device.deliverFixes(terminal.createFixes(1, () => ({ lat: 51.1 })));

    terminal.device.state.clockOffsetMs = 0;
    await terminal.device.deliverFixes(terminal.createFixes(1, () => ({ lat: 51.2 })));

    await expect
      .poll(() => readLivePosition(terminal.getShiftId()))
      .toEqual([{ lat: 51.2, isRecent: true }]);
  });
});

describe('pruning', () => {
  async function workShiftWithReport(terminal) {
    await terminal.startShift();
    await terminal.device.deliverFixes(terminal.createFixes(20));
    await terminal.fileReport(1);
    await terminal.submitInspection('post');
    await terminal.getServices().shift.endShift();
  }
  const countPhotoFiles = ({ device }) =>
    [...device.disk.files.keys()].filter((name) => name.endsWith('.jpg')).length;

  test('deletes an uploaded shift with its photos', async () => {
    const terminal = await server.createTerminal();
    await workShiftWithReport(terminal);
    await expect.poll(terminal.countUnsentRows).toBe(0);

    await terminal.restartApp();

    expect(terminal.device.disk.countRows('shifts')).toBe(0);
    expect(countPhotoFiles(terminal)).toBe(0);
  });

  test('keeps an unsent shift with its photos', async () => {
    const terminal = await server.createTerminal();
    terminal.setOffline();
    await workShiftWithReport(terminal);
    const unsentRowCount = terminal.countUnsentRows();

    await terminal.restartApp();

    expect(terminal.countUnsentRows()).toBe(unsentRowCount);
    expect(countPhotoFiles(terminal)).toBe(1);
  });
});
