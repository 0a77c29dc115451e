import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createTestTerminal } from '@/dev/fakes/testTerminal';

import { createCommitLog } from './support/commitLog';
import { expireAccessToken } from './support/expireAccessToken';
import { useServer } from './support/useServer';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 12);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const server = await useServer();

const DRIVER_ACTIONS = {
  drive: (terminal) => terminal.getServices().location.recordFixes(terminal.createTripFixes(400)),
  board: (terminal) => terminal.getServices().counts.addBoarding(),
  fare: (terminal) => terminal.getServices().counts.addFare('full'),
  undo: (terminal) => terminal.getServices().counts.undoLastCount(),
  skipStop: (terminal) => terminal.getServices().trip.skipStop(),
  undoSkip: (terminal) => terminal.getServices().trip.undoStopTap(),
  message: (terminal) => terminal.getServices().messages.sendMessage('Running late'),
  report: (terminal) => terminal.fileReport(2),
  raiseAlert: (terminal) => terminal.getServices().emergency.raiseAlert(),
  cancelAlert: (terminal) => terminal.getServices().emergency.cancelAlert(),
  async nextTrip(terminal) {
    const { trip, schedule } = terminal.getServices();
    await trip.endTrip();
    await trip.startTrip(schedule.store.getState().trips[1]?.id ?? null);
  },
};

const EVENTS = {
  none: () => {},
  wait: () => sleep(15),
  retry: (terminal) => terminal.device.reportNetwork(true),
  expireToken: expireAccessToken,
  dropSockets: (terminal) => terminal.network.dropSockets(),
  restartApp: (terminal) => terminal.restartApp(),
  restartServer: () => server.restart(),
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(DRIVER_ACTIONS)),
  event: fc.constantFrom('wait', 'wait', 'retry', 'retry', ...Object.keys(EVENTS)),
  // When set, the app is killed after this many microtasks of the action.
  killAfterTicks: fc.oneof({ arbitrary: fc.constant(null), weight: 5 }, fc.nat(150)),
});
const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'drop_request',
  'drop_response',
  'duplicate',
  { status: 500, code: 'internal_error' },
);

/** The server's columns for each record type, under the record's own field names. */
const SERVER_ROWS = {
  shift: ['shifts', 'status', 'revision'],
  inspection: ['inspections', 'kind'],
  trip_run: ['trip_runs', 'status', 'revision'],
  stop_event: ['stop_events', 'revision', 'arrivedAt', 'departedAt'],
  count_event: ['count_events', 'kind', 'delta'],
  message: ['messages', 'body'],
  incident: ['incidents', 'photoIds'],
  alert: ['alerts'],
  photo: ['photos'],
  position: ['positions'],
};

async function runStep(terminal, { action, event, killAfterTicks }) {
  const work = DRIVER_ACTIONS[action](terminal);
  if (killAfterTicks === null) await work;
  else {
    for (let tick = 0; tick < killAfterTicks; tick += 1) await Promise.resolve();
    await terminal.restartApp();
  }
  await EVENTS[event](terminal);
  await yieldToEventLoop();
}

async function expectRecordsOnServer(records, [table, ...fields]) {
  const toColumn = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  const columns = ['id', ...fields].map((field) => `${toColumn(field)} as "${field}"`);
  const rows = await server.queryRows(
    `select ${columns} from ${table} where id = any($1) order by id`,
    [records.map(({ id }) => id)],
  );
  const expectedRows = records
    .map((record) => Object.fromEntries(['id', ...fields].map((field) => [field, record[field]])))
    .sort((left, right) => (left.id < right.id ? -1 : 1));
  expect(JSON.parse(JSON.stringify(rows)), table).toEqual(expectedRows);
}

async function simulateShift(steps, faults) {
  const terminal = await createTestTerminal(server);
  const readFinalRecords = createCommitLog(terminal.device.disk);
  try {
    await terminal.getServices().schedule.prefetchBlock(terminal.block);
    let requestCount = 0;
    terminal.network.state.chooseFault = () => faults[requestCount++ % faults.length];
    await terminal.startFirstTrip();
    for (const step of steps) await runStep(terminal, step);
    await terminal.getServices().trip.endTrip();
    await terminal.submitInspection('post');
    expect(await terminal.getServices().shift.endShift()).toBe('ended');

    terminal.setOnline();

    await expect.poll(terminal.countUnsentRows).toBe(0);
    for (const [type, serverRows] of Object.entries(SERVER_ROWS)) {
      await expectRecordsOnServer(readFinalRecords(type), serverRows);
    }
    const cancelledAlerts = readFinalRecords('alert').filter((alert) => alert.cancelledAt);
    await expectRecordsOnServer(
      cancelledAlerts.map(({ id }) => ({ id })),
      ['(select * from alerts where cancelled_at is not null) as cancelled'],
    );
  } finally {
    terminal.device.killApp();
  }
}

test(
  'every committed record reaches the server exactly once, in its final state',
  { timeout: RUN_COUNT * 30_000 },
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { minLength: 10, maxLength: 30 }),
        fc.array(faultArbitrary, { minLength: 5, maxLength: 20 }),
        simulateShift,
      ),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    ),
);
