import { test as baseTest, expect } from '@playwright/test';
import type { QueryResultRow } from 'pg';

import { queryDatabase } from '@/dev/stack/postgres';
import { runAdminCommand } from '@/dev/stack/serverCommands';

import { createAccountPool, type TestAccount } from './accounts';
import { createDevice, openDevicePage, type Device } from './device';
import { connectDispatcher, type Dispatcher } from './dispatcher';
import { createDriver, type Driver } from './driver';
import { readEnvironment, type TestEnvironment } from './environment';

interface TestFixtures {
  account: TestAccount;
  device: Device;
  driver: Driver;
  dispatcher: Dispatcher;
  /** Runs SQL on the server's database, as its owner. */
  queryPostgres<Row extends QueryResultRow>(sql: string, params?: unknown[]): Promise<Row[]>;
  /** Runs an admin command on the demo agency, such as `runAdmin('disable-user', ...)`. */
  runAdmin<Output>(command: string, ...args: string[]): Promise<Output>;
}

interface WorkerFixtures {
  environment: TestEnvironment;
  takeAccount(): Promise<TestAccount>;
}

/** `page` is a clean install of the app on Sign in. An uncaught error in it fails the test. */
export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
  environment: [({}, provide) => provide(readEnvironment()), { scope: 'worker' }],
  takeAccount: [
    ({ environment }, provide, { workerIndex }) =>
      provide(createAccountPool(environment.stack, workerIndex)),
    { scope: 'worker' },
  ],

  async page({ page, environment }, provide) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await openDevicePage(page, environment);
    await provide(page);
    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },

  account: async ({ takeAccount }, provide) => provide(await takeAccount()),
  device: ({ page }, provide) => provide(createDevice(page)),
  driver: ({ page, device, account, dispatcher, environment }, provide) =>
    provide(createDriver({ page, device, account, dispatcher, stack: environment.stack })),

  async dispatcher({ environment, account }, provide) {
    const dispatcher = await connectDispatcher(environment.stack.serverUrl, account.id);
    await provide(dispatcher);
    dispatcher.disconnect();
  },

  queryPostgres: ({ environment: { stack } }, provide) =>
    provide((sql, params) => queryDatabase(stack.databaseUrl, sql, params)),
  runAdmin: ({ environment: { stack } }, provide) =>
    provide((command, ...args) =>
      runAdminCommand(stack, [command, '--agency', stack.agency.code, ...args]),
    ),
});

export { expect };
