import { createAssignment } from '../../assignments/queries.js';
import { normalizeEmployeeId } from '../../auth/credentials.js';
import type { Transaction } from '../../database/database.js';
import { listBlocks } from '../../schedule/blockQueries.js';
import type { Block } from '../../schedule/schemas.js';
import { getText } from '../csv/cells.js';
import type { CsvRow } from '../csv/readCsvRows.js';
import { createCellError } from '../inputError.js';
import { requireCleanText, toMatchKey } from './cells.js';
import { inferDateOrder, requireDate, type DateOrder } from './dates.js';
import { EMPLOYEE_ID_ALIASES, listUsersByEmployeeId } from './importDrivers.js';
import { readSpreadsheet } from './readSpreadsheet.js';

const COLUMNS = {
  required: ['employee_id', 'date', 'block'],
  aliases: { ...EMPLOYEE_ID_ALIASES, service_date: 'date', block_id: 'block' },
};

/** Adds the file's assignments to those that exist, and notifies the drivers of new ones. */
export async function importAssignments(
  transaction: Transaction,
  path: string,
  givenDateOrder?: DateOrder,
) {
  const dateOrder =
    givenDateOrder ??
    inferDateOrder(await readSpreadsheet(path, COLUMNS, (row) => getText(row, 'date')));
  const users = await listUsersByEmployeeId(transaction);
  const blocksByDate = new Map<string, Block[]>();

  const assignments = await readSpreadsheet(path, COLUMNS, async (row) => {
    const employeeId = requireCleanText(row, 'employee_id');
    const driver = users.get(normalizeEmployeeId(employeeId));
    if (driver?.role !== 'driver') {
      const problem = `no driver has the ID "${employeeId}". Check its leading zeros, or run import-drivers first.`;
      throw createCellError(row, 'employee_id', problem);
    }
    const date = requireDate(row, 'date', dateOrder);
    const blocks = blocksByDate.get(date) ?? (await listBlocks(transaction, { date }));
    blocksByDate.set(date, blocks);
    return { driverId: driver.id, serviceDate: date, blockId: requireBlock(row, blocks, date).id };
  });

  let createdCount = 0;
  for (const assignment of assignments) {
    if ((await createAssignment(transaction, assignment)).isNew) createdCount += 1;
  }
  const dates = [...blocksByDate.keys()].sort();
  return {
    createdCount,
    unchangedCount: assignments.length - createdCount,
    firstDate: dates[0],
    lastDate: dates.at(-1),
  };
}

/** The cell holds a block's ID, the name that drivers see, or the number of a route. */
function requireBlock(row: CsvRow, blocks: Block[], date: string): Block {
  if (blocks.length === 0) {
    throw createCellError(row, 'date', `the imported schedule has no service on ${date}.`);
  }
  const text = requireCleanText(row, 'block');
  const exactMatch = blocks.find((block) => block.id === text);
  if (exactMatch) return exactMatch;

  const keys = [text, `Route ${text}`].map(toMatchKey);
  const matches = blocks.filter(
    ({ id, name }) => toMatchKey(id) === toMatchKey(text) || keys.includes(toMatchKey(name)),
  );
  const [match, otherMatch] = matches;
  if (match && !otherMatch) return match;

  const problem = match
    ? `"${text}" matches several blocks. Use one of these IDs: ${matches.map(({ id }) => id).join(', ')}.`
    : `no block "${text}" runs on ${date}. list-blocks --date ${date} shows those that do.`;
  throw createCellError(row, 'block', problem);
}
