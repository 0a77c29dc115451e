import { isDeepStrictEqual } from 'node:util';
import type { CsvRow } from '../csv/readCsvRows.js';
import { createCellError } from '../inputError.js';
import { toMatchKey } from './cells.js';

/** Returns a check that allows a row to be repeated exactly, but not with other values. */
export function createConflictCheck(column: string) {
  const firstRows = new Map<string, { line: number; values: unknown }>();

  return function assertNoConflict(row: CsvRow, id: string, values: unknown): void {
    const key = toMatchKey(id);
    const first = firstRows.get(key) ?? { line: row.line, values };
    firstRows.set(key, first);
    if (!isDeepStrictEqual(first.values, values)) {
      throw createCellError(
        row,
        column,
        `"${id}" is also on line ${first.line}, with other values.`,
      );
    }
  };
}

/**
 * Opening a CSV file in a spreadsheet turns 0042 into 42. Returns a check that keeps such a file
 * from creating a second record beside the real one. A file that lists both spellings means both.
 */
export function createLeadingZeroCheck(column: string, storedIds: string[], fileIds: string[]) {
  const stripZeros = (id: string) => toMatchKey(id).replace(/^0+/, '');
  const fileKeys = new Set(fileIds.map(toMatchKey));
  const unlistedIds = storedIds.filter((id) => !fileKeys.has(toMatchKey(id)));
  const unlistedIdsByDigits = new Map(unlistedIds.map((id) => [stripZeros(id), id]));

  return function assertZerosIntact(row: CsvRow, newId: string): void {
    const storedId = unlistedIdsByDigits.get(stripZeros(newId));
    if (storedId === undefined) return;
    const problem =
      `"${newId}" differs from the existing "${storedId}" only in leading zeros. ` +
      'Format the column as text and restore them, or list both if they are different.';
    throw createCellError(row, column, problem);
  };
}
