import { requireText } from '../csv/cells.js';
import { readCsvRows, type CsvColumns, type CsvFile, type CsvRow } from '../csv/readCsvRows.js';

type RowGroup = [CsvRow, ...CsvRow[]];

/**
 * Yields the rows that share a value of `keyColumn`, each group as soon as it is complete.
 *
 * GTFS allows rows in any order, so a first pass counts each group's rows. A file that keeps its
 * groups together, as nearly all do, then needs memory for one group only.
 */
export async function* readRowGroups(
  file: CsvFile,
  columns: CsvColumns,
  keyColumn: string,
): AsyncGenerator<RowGroup> {
  const rowCounts = new Map<string, number>();
  for await (const row of readCsvRows(file, columns)) {
    const key = requireText(row, keyColumn);
    rowCounts.set(key, (rowCounts.get(key) ?? 0) + 1);
  }

  const incompleteGroups = new Map<string, RowGroup>();
  for await (const row of readCsvRows(file, columns)) {
    const key = requireText(row, keyColumn);
    let group = incompleteGroups.get(key);
    if (group) group.push(row);
    else incompleteGroups.set(key, (group = [row]));

    if (group.length === rowCounts.get(key)) {
      incompleteGroups.delete(key);
      yield group;
    }
  }
}
