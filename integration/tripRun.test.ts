import { describe, expect, test } from 'vitest';

import { completeDownloads } from '@/services/serverEvents';

import { useServer } from './support/useServer';

const server = await useServer();

const getTripState = (terminal) => terminal.getServices().trip.store.getState();

async function startTrip() {
  const terminal = await server.createTerminal();
  await terminal.startFirstTrip();
  return terminal;
}

async function driveTo(terminal, distanceAlongM) {
  const remainingM = distanceAlongM - getTripState(terminal).tracker.distanceAlongM;
  await terminal.device.deliverFixes(terminal.createTripFixes(remainingM));
}

async function driveToStop(terminal, stopIndex) {
  await driveTo(terminal, getTripState(terminal).run.route.stops[stopIndex].distanceAlongM + 10);
}

async function readUploaded(terminal, sql) {
  const runId = getTripState(terminal).runs.at(-1).id;
  await terminal.getServices().sync.uploadNow();
  return server.queryRows(sql, [runId]);
}

describe('a trip run', () => {
  test('to the last stop uploads an arrival at every stop', async () => {
    const terminal = await startTrip();
    const { stopTimes } = getTripState(terminal).run.trip;

    await driveToStop(terminal, stopTimes.length - 1);

    const arrivals = await readUploaded(
      terminal,
      'select seq from stop_events where trip_run_id = $1 and arrived_at is not null order by arrived_at',
    );
    expect(arrivals).toEqual(stopTimes.map(({ seq }) => ({ seq })));
  });

  test.each([
    { stopIndex: 2, status: 'abandoned' },
    { stopIndex: 12, status: 'completed' },
  ])('ended at stop index $stopIndex of 13 stops is $status', async ({ stopIndex, status }) => {
    const terminal = await startTrip();
    await driveToStop(terminal, stopIndex);

    await terminal.getServices().trip.endTrip();

    const runs = await readUploaded(terminal, 'select status from trip_runs where id = $1');
    expect(runs).toEqual([{ status }]);
  });

  test('has its shape although an earlier trip of the block carried it', async () => {
    const terminal = await startTrip();
    const { trip, schedule } = terminal.getServices();
    const firstShape = getTripState(terminal).run.trip.shape;
    await trip.endTrip();

    await trip.startTrip(schedule.store.getState().trips[5].id);

    expect(firstShape.length).toBeGreaterThan(1);
    expect(getTripState(terminal).run.trip.shape).toEqual(firstShape);
  });

  test('resumes after a restart with its stops and counts', async () => {
    const terminal = await startTrip();
    await driveToStop(terminal, 3);
    await terminal.getServices().counts.addBoarding();
    const { stopVisits } = getTripState(terminal).tracker;

    await terminal.restartApp();

    expect(getTripState(terminal).tracker.stopVisits).toEqual(stopVisits);
    expect(terminal.getServices().counts.store.getState().boardingCount).toBe(1);
  });

  test('withdraws a tapped arrival that is undone', async () => {
    const terminal = await startTrip();
    await terminal.getServices().trip.arriveAtStop(2);

    await terminal.getServices().trip.undoStopTap();

    const visits = await readUploaded(
      terminal,
      'select from stop_events where trip_run_id = $1 and coalesce(arrived_at, departed_at) is not null',
    );
    expect(visits).toEqual([]);
  });

  test('that started without guidance gets it when the server answers', async () => {
    const terminal = await server.createTerminal();
    terminal.network.state.chooseFault = ({ url }) =>
      url.endsWith('/guidance') ? 'drop_request' : 'none';
    await terminal.startFirstTrip();
    await driveToStop(terminal, 1);
    const getMode = () => terminal.getServices().guidance.store.getState().mode;
    expect(getMode()).toBe('unavailable');

    terminal.setOffline();
    terminal.setOnline();

    await expect.poll(getMode).toBe('route');
  });

  test('shows guidance that arrives before the first fix', async () => {
    const terminal = await server.createTerminal();
    terminal.network.state.chooseFault = ({ url }) =>
      url.endsWith('/guidance') ? 'drop_request' : 'none';
    await terminal.startFirstTrip();
    terminal.network.setOutage('none');

    await completeDownloads(terminal.getServices());

    expect(terminal.getServices().guidance.store.getState().mode).toBe('route');
  });

  test('is abandoned when its shift ends', async () => {
    const terminal = await startTrip();
    const runId = getTripState(terminal).run.id;
    await terminal.submitInspection('post');

    await terminal.getServices().shift.endShift();

    await terminal.getServices().sync.uploadNow();
    expect(await server.queryRows('select status from trip_runs where id = $1', [runId])).toEqual([
      { status: 'abandoned' },
    ]);
  });

  test('keeps tracking after one fix that is dated 50 s ahead', async () => {
    const terminal = await startTrip();
    await driveTo(terminal, 100);
    const [fix] = terminal.createTripFixes(10);
    await terminal.device.deliverFixes([{ ...fix, timestampMs: fix.timestampMs + 50_000 }]);

    await driveTo(terminal, 400);

    expect(getTripState(terminal).tracker.distanceAlongM).toBeGreaterThan(350);
  });

  test('after the post-trip inspection needs another one before the shift ends', async () => {
    const terminal = await startTrip();
    const { trip, shift } = terminal.getServices();
    await trip.endTrip();
    await terminal.submitInspection('post');

    await trip.startTrip(null);
    await trip.endTrip();

    expect(await shift.endShift()).toBe('inspection_required');
  });
});

describe('a count', () => {
  test('belongs to the stop that the bus last left', async () => {
    const terminal = await startTrip();
    const stop = getTripState(terminal).run.route.stops[1];
    await driveTo(terminal, stop.distanceAlongM + 120);

    await terminal.getServices().counts.addFare('reduced');

    expect(
      await readUploaded(terminal, 'select stop_id, seq from count_events where trip_run_id = $1'),
    ).toEqual([{ stop_id: stop.stopId, seq: stop.seq }]);
  });

  test('is undone by one event of −1, however often Undo is tapped', async () => {
    const terminal = await startTrip();
    const { counts } = terminal.getServices();
    await counts.addBoarding();

    await Promise.all([counts.undoLastCount(), counts.undoLastCount()]);

    expect(
      await readUploaded(
        terminal,
        'select delta from count_events where trip_run_id = $1 order by 1',
      ),
    ).toEqual([{ delta: -1 }, { delta: 1 }]);
  });

  test('is stored for each of 50 simultaneous taps', async () => {
    const terminal = await startTrip();
    const { counts } = terminal.getServices();

    await Promise.all(Array.from({ length: 50 }, counts.addBoarding));

    expect(counts.store.getState().boardingCount).toBe(50);
  });
});

describe('messages', () => {
  const sendFromDispatch = (terminal, body) =>
    server.dispatch.POST('/dispatch/messages', { body: { shiftId: terminal.getShiftId(), body } });

  test('missed while disconnected arrive after reconnecting', async () => {
    const terminal = await startTrip();
    await expect.poll(terminal.countUnsentRows).toBe(0);
    terminal.setOffline();
    await sendFromDispatch(terminal, 'Hold at Rail Station');

    terminal.setOnline();

    await expect
      .poll(() => terminal.getServices().messages.store.getState())
      .toMatchObject({ unreadCount: 1, thread: [{ body: 'Hold at Rail Station' }] });
  });

  test('are read aloud once during a trip', async () => {
    const terminal = await startTrip();
    await expect.poll(terminal.countUnsentRows).toBe(0);

    await sendFromDispatch(terminal, 'Hold at Rail Station');
    await terminal.getServices().sync.uploadNow();

    await expect
      .poll(() => terminal.device.spokenTexts.filter((text) => text.includes('dispatch')))
      .toEqual(['Message from dispatch. Hold at Rail Station']);
  });
});

describe('an assignment', () => {
  const assignBlock = ({ driver, block }, blockId) =>
    server.dispatch.POST('/dispatch/assignments', {
      body: { driverId: driver.id, blockId, serviceDate: block.serviceDate },
    });

  test('made while disconnected replaces the trip list', async () => {
    const terminal = await startTrip();
    terminal.setOffline();
    await assignBlock(terminal, '4A');

    terminal.setOnline();

    await expect
      .poll(() => terminal.getServices().schedule.store.getState().trips[0]?.route.shortName)
      .toBe('4');
  });

  test('is announced once when several requests return it', async () => {
    const terminal = await startTrip();
    const { assignments, scope } = terminal.getServices();
    const notices = [];
    scope.notices.subscribe((notice) => notices.push(notice));
    terminal.network.silenceSockets();
    await assignBlock(terminal, '4A');

    await Promise.all(Array.from({ length: 5 }, assignments.fetchAssignments));

    expect(notices).toEqual([{ type: 'assignment', blockName: 'Block 4A' }]);
  });
});
