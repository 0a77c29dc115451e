import { stringify } from 'csv-stringify/sync';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { VEHICLES } from '@/dev/demo/agencyDescription';
import { runAdminCommand } from '@/dev/stack/serverCommands';
import type { DemoStack } from '@/dev/stack/temporaryStack';

/** A driver who has never signed in, and a vehicle that has never been used. */
export interface TestAccount {
  id: string;
  employeeId: string;
  displayName: string;
  temporaryPassword: string;
  fleetNumber: string;
}

const MAX_ACCOUNTS_PER_WORKER = 100;
/** Above the demo agency's own employee IDs and fleet numbers. */
const FIRST_NUMBER = 5001;
const DRIVER_NAMES = ['Dana Whitfield', 'Marcus Oyelaran', 'Priya Raman', 'Tomás Herrera'];

/** Returns a function that hands out accounts. Each admin command is a process, hence the batches. */
export function createAccountPool(stack: DemoStack, workerIndex: number) {
  let nextNumber = FIRST_NUMBER + workerIndex * MAX_ACCOUNTS_PER_WORKER;
  let accounts: TestAccount[] = [];

  async function importRows<Output>(command: string, rows: object[]): Promise<Output> {
    const csvPath = path.join(stack.dataDirectory, `${command}-${workerIndex}.csv`);
    await writeFile(csvPath, stringify(rows, { header: true }));
    return runAdminCommand<Output>(stack, [command, '--agency', stack.agency.code, csvPath]);
  }

  async function importBatch(): Promise<TestAccount[]> {
    const numbers = DRIVER_NAMES.map(() => String(nextNumber++));
    const [{ created }] = await Promise.all([
      importRows<{ created: Omit<TestAccount, 'fleetNumber'>[] }>(
        'import-drivers',
        numbers.map((number, index) => ({ employee_id: number, name: DRIVER_NAMES[index] })),
      ),
      importRows(
        'import-vehicles',
        numbers.map((number) => ({ ...VEHICLES[0], fleet_number: number })),
      ),
    ]);
    return created.map((driver) => ({ ...driver, fleetNumber: driver.employeeId }));
  }

  return async function takeAccount(): Promise<TestAccount> {
    if (accounts.length === 0) accounts = await importBatch();
    return accounts.shift()!;
  };
}
