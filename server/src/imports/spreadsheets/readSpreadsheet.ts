import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { readCsvRows, type CsvColumns, type CsvRow } from '../csv/readCsvRows.js';
import { InputError } from '../inputError.js';

const MAX_FILE_BYTES = 20 * 1024 ** 2;
const MAX_REPORTED_ERRORS = 20;

/**
 * Parses every row of a CSV file. Throws one error that lists the faulty rows, so that an
 * administrator can correct them in one sitting.
 */
export async function readSpreadsheet<T>(
  path: string,
  columns: CsvColumns,
  parseRow: (row: CsvRow) => T | Promise<T>,
): Promise<T[]> {
  await validateFile(path);
  const file = { name: basename(path), openStream: async () => createReadStream(path) };

  const records: T[] = [];
  const errorMessages: string[] = [];
  for await (const row of readCsvRows(file, columns)) {
    try {
      records.push(await parseRow(row));
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      if (errorMessages.push(error.message) === MAX_REPORTED_ERRORS) break;
    }
  }

  if (errorMessages.length > 0) throw new InputError(errorMessages.join('\n'));
  if (records.length === 0) throw new InputError(`${file.name} has no rows below its header.`);
  return records;
}

async function validateFile(path: string) {
  if (/\.(xlsx?|ods|numbers)$/i.test(path)) {
    throw new InputError(`${path} is a workbook. Save the sheet as "CSV UTF-8" and import that.`);
  }
  const { size } = await stat(path).catch((error: Error) => {
    throw new InputError(`${path} cannot be read: ${error.message}`);
  });
  if (size > MAX_FILE_BYTES) throw new InputError(`${path} is larger than the limit of 20 MiB.`);
}
