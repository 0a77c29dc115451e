import { isDeepStrictEqual } from 'node:util';
import { and, eq, notInArray, sql } from 'drizzle-orm';
import {
  checklistItems,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_LABEL_LENGTH,
} from '../../checklists/tables.js';
import type { Transaction } from '../../database/database.js';
import { vehicleTypes } from '../../vehicles/tables.js';
import type { CsvRow } from '../csv/readCsvRows.js';
import { createCellError } from '../inputError.js';
import { getChoice, requireCleanText, toMatchKey } from './cells.js';
import { readSpreadsheet } from './readSpreadsheet.js';

interface Item {
  label: string;
  critical: boolean;
}

interface Checklist {
  typeId: string;
  typeName: string;
  /** In file order, keyed by label without its letter case. */
  items: Map<string, Item>;
}

const COLUMNS = {
  required: ['vehicle_type', 'item', 'critical'],
  aliases: { type: 'vehicle_type', label: 'item', safety_critical: 'critical' },
};
const CRITICAL_SPELLINGS = {
  yes: ['y', 'true', 't', '1', 'x', '✓', 'critical'],
  no: ['n', 'false', 'f', '0', '-'],
};
const ALL_TYPES = 'all';

/** Replaces the checklist of each vehicle type that the file names. */
export async function importChecklist(transaction: Transaction, path: string) {
  const types = await transaction.select().from(vehicleTypes).orderBy(vehicleTypes.name);
  const checklists = types.map(({ id, name }): Checklist => ({
    typeId: id,
    typeName: name,
    items: new Map(),
  }));
  await readSpreadsheet(path, COLUMNS, (row) => {
    const item = {
      label: requireCleanText(row, 'item', MAX_CHECKLIST_LABEL_LENGTH),
      critical: getChoice(row, 'critical', CRITICAL_SPELLINGS) === 'yes',
    };
    for (const checklist of selectChecklists(row, checklists)) addItem(checklist, item, row);
  });

  const results = [];
  for (const checklist of checklists.filter(({ items }) => items.size > 0)) {
    const items = [...checklist.items.values()];
    results.push({
      vehicleType: checklist.typeName,
      itemCount: items.length,
      criticalCount: items.filter((item) => item.critical).length,
      isChanged: await replaceItems(transaction, checklist.typeId, items),
    });
  }
  return { checklists: results };
}

function selectChecklists(row: CsvRow, checklists: Checklist[]): Checklist[] {
  const typeName = requireCleanText(row, 'vehicle_type');
  const checklist = checklists.find(
    (candidate) => toMatchKey(candidate.typeName) === toMatchKey(typeName),
  );
  if (checklist) return [checklist];
  if (toMatchKey(typeName) === ALL_TYPES) return checklists;

  const typeNames = checklists.map((candidate) => `"${candidate.typeName}"`).join(', ');
  const problem =
    `no vehicle type is named "${typeName}". ` +
    `Use ${typeNames} or "${ALL_TYPES}", or run import-vehicles first.`;
  throw createCellError(row, 'vehicle_type', problem);
}

function addItem({ items, typeName }: Checklist, item: Item, row: CsvRow) {
  const key = toMatchKey(item.label);
  if (items.get(key)?.critical === !item.critical) {
    const problem = `an earlier line gives "${item.label}" the opposite value for "${typeName}".`;
    throw createCellError(row, 'critical', problem);
  }
  if (items.set(key, item).size > MAX_CHECKLIST_ITEM_COUNT) {
    const problem = `"${typeName}" has more than ${MAX_CHECKLIST_ITEM_COUNT} items.`;
    throw createCellError(row, 'item', problem);
  }
}

/** An item whose label is unchanged keeps its ID. Returns whether anything changed. */
async function replaceItems(transaction: Transaction, vehicleTypeId: string, items: Item[]) {
  const { label, critical, order } = checklistItems;
  const isOfType = eq(checklistItems.vehicleTypeId, vehicleTypeId);
  const storedItems = await transaction
    .select({ label, critical })
    .from(checklistItems)
    .where(isOfType)
    .orderBy(order);
  if (isDeepStrictEqual(storedItems, items)) return false;

  const labels = items.map((item) => item.label);
  await transaction.delete(checklistItems).where(and(isOfType, notInArray(label, labels)));
  await transaction
    .insert(checklistItems)
    .values(items.map((item, index) => ({ ...item, vehicleTypeId, order: index })))
    .onConflictDoUpdate({
      target: [checklistItems.agencyId, checklistItems.vehicleTypeId, label],
      set: { critical: sql`excluded.critical`, order: sql`excluded."order"` },
    });
  return true;
}
