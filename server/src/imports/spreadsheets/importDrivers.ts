import { eq } from 'drizzle-orm';
import { normalizeEmployeeId } from '../../auth/credentials.js';
import { MAX_DISPLAY_NAME_LENGTH, MAX_EMPLOYEE_ID_LENGTH, users } from '../../auth/tables.js';
import type { Transaction } from '../../database/database.js';
import { createAccount } from '../accounts.js';
import { createValueError } from '../csv/cells.js';
import { createCellError } from '../inputError.js';
import { requireCleanText } from './cells.js';
import { readSpreadsheet } from './readSpreadsheet.js';
import { createConflictCheck, createLeadingZeroCheck } from './rowChecks.js';

export const EMPLOYEE_ID_ALIASES = {
  employee_number: 'employee_id',
  employee_no: 'employee_id',
  driver_id: 'employee_id',
};
const COLUMNS = {
  required: ['employee_id', 'name'],
  aliases: { ...EMPLOYEE_ID_ALIASES, full_name: 'name', driver_name: 'name' },
};
const PROGRESS_INTERVAL_ACCOUNT_COUNT = 200;

/** Creates the file's new drivers and renames its known ones. Changes no password or status. */
export async function importDrivers(
  transaction: Transaction,
  path: string,
  reportProgress: (message: string) => void,
) {
  const storedUsers = await listUsersByEmployeeId(transaction);
  const drivers = await readDrivers(path, storedUsers);
  const created = [];
  let updatedCount = 0;

  for (const { employeeId, displayName } of drivers) {
    const user = storedUsers.get(normalizeEmployeeId(employeeId));
    if (!user) {
      created.push(await createAccount(transaction, { employeeId, displayName, role: 'driver' }));
      if (created.length % PROGRESS_INTERVAL_ACCOUNT_COUNT === 0) {
        reportProgress(`Prepared ${created.length} accounts`);
      }
    } else if (user.displayName !== displayName) {
      await transaction.update(users).set({ displayName }).where(eq(users.id, user.id));
      updatedCount += 1;
    }
  }

  const unchangedCount = drivers.length - created.length - updatedCount;
  return { createdCount: created.length, updatedCount, unchangedCount, created };
}

/** The keys are normalized employee IDs. */
export async function listUsersByEmployeeId(transaction: Transaction) {
  const rows = await transaction.select().from(users);
  return new Map(rows.map((user) => [user.normalizedEmployeeId, user]));
}

async function readDrivers(path: string, storedUsers: Map<string, typeof users.$inferSelect>) {
  const assertNoConflict = createConflictCheck('employee_id');
  const drivers = await readSpreadsheet(path, COLUMNS, (row) => {
    const employeeId = requireCleanText(row, 'employee_id', MAX_EMPLOYEE_ID_LENGTH);
    const displayName = requireCleanText(row, 'name', MAX_DISPLAY_NAME_LENGTH);
    // Keeps a row such as "Total,120" from becoming an account.
    if (!/\p{L}/u.test(displayName)) throw createValueError(row, 'name', "a person's name");
    const key = normalizeEmployeeId(employeeId);
    assertNoConflict(row, employeeId, displayName);
    if (storedUsers.get(key)?.role === 'dispatcher') {
      throw createCellError(row, 'employee_id', `"${employeeId}" belongs to a dispatcher.`);
    }
    return { row, key, employeeId, displayName };
  });

  const assertZerosIntact = createLeadingZeroCheck(
    'employee_id',
    [...storedUsers.values()].map((user) => user.employeeId),
    drivers.map((driver) => driver.employeeId),
  );
  for (const { row, key, employeeId } of drivers) {
    if (!storedUsers.has(key)) assertZerosIntact(row, employeeId);
  }
  return [...new Map(drivers.map((driver) => [driver.key, driver])).values()];
}
